import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { useMe } from '../../lib/api/me';
import { createErrorHandler, type FakeHandlers } from '../../testing/fakeApi';
import { buildMe } from '../../testing/fixtures';
import { renderScreen } from '../../testing/renderScreen';
import { InviteLinkProvider } from './InviteLinkProvider';
import { OnboardingScreen } from './OnboardingScreen';

function Onboarding() {
  return <OnboardingScreen me={useMe()} />;
}

function renderOnboarding(handlers: FakeHandlers = {}) {
  return renderScreen(Onboarding, {
    wrapper: InviteLinkProvider,
    handlers: { 'GET /me': buildMe({ membership: null }), 'GET /time-zones': [], ...handlers },
  });
}

async function submitCode(code: string) {
  await fireEvent.changeText(await screen.findByLabelText('Invite code'), code);
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Sam Ortiz');
  await fireEvent.press(screen.getByRole('button', { name: 'Join' }));
}

beforeEach(() => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
});

test('does not send an incomplete code', async () => {
  const { api } = await renderOnboarding();

  await submitCode('K7M');

  expect(screen.getByText('Enter all six characters of your code.')).toBeOnTheScreen();
  expect(api.getRequests('POST /invites/redeem')).toEqual([]);
});

test.each([
  [409, 'invite_used', /already been used/],
  [410, 'invite_expired', /has expired/],
  [410, 'invite_revoked', /was withdrawn/],
  [429, 'rate_limited', /too many tries/],
])('explains a %i %s answer', async (status, code, message) => {
  await renderOnboarding({ 'POST /invites/redeem': createErrorHandler(status, code) });

  await submitCode('K7M2QX');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('fills in the code of the link that opened the app', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue('councilbook://invite/K7M2QX');

  await renderOnboarding();

  expect(await screen.findByDisplayValue('K7M2QX')).toBeOnTheScreen();
});

test('asks for both names before creating an organization', async () => {
  await renderOnboarding();

  await fireEvent.press(await screen.findByRole('tab', { name: 'Create new' }));
  await fireEvent.press(screen.getByRole('button', { name: 'Create organization' }));

  expect(await screen.findAllByText('Enter a name.')).toHaveLength(2);
});

test('offers Retry when the account cannot be loaded', async () => {
  const { api } = await renderOnboarding({ 'GET /me': createErrorHandler(503, 'unavailable') });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setHandlers({ 'GET /me': buildMe({ membership: null }) });

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Welcome')).toBeOnTheScreen();
});

describe('for a deactivated account', () => {
  const handlers: FakeHandlers = {
    'GET /me': buildMe({ membership: null, isDeactivated: true }),
    'DELETE /me': () => undefined,
  };

  test('offers to join another organization', async () => {
    await renderOnboarding(handlers);

    await fireEvent.press(await screen.findByRole('button', { name: 'Join another organization' }));

    expect(screen.getByLabelText('Invite code')).toBeOnTheScreen();
  });

  test('cancels the scheduled reminders', async () => {
    const { services } = await renderOnboarding(handlers);

    await screen.findByText('Your access has ended');

    expect(services.notifications.replaceScheduled).toHaveBeenCalledWith([]);
  });

  test('deletes the account and its data on the phone', async () => {
    const { signOut } = await renderOnboarding(handlers);

    await fireEvent.press(await screen.findByRole('button', { name: 'Delete account' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Delete my account' }));

    await waitFor(() => expect(signOut).toHaveBeenCalledWith({ isAccountDeleted: true }));
  });
});
