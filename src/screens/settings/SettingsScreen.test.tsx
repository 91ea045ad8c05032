import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import type { Member } from '../../lib/api/members';
import { RecorderProvider } from '../../lib/recording/RecorderProvider';
import { createErrorHandler, type FakeHandlers } from '../../testing/fakeApi';
import { buildMember, buildMembership, OTHER_MEMBER_ID } from '../../testing/fixtures';
import { renderScreen } from '../../testing/renderScreen';
import { AppLock } from '../auth/AppLock';
import { SettingsScreen } from './SettingsScreen';

function Providers({ children }: { children: ReactNode }) {
  return (
    <RecorderProvider>
      <AppLock>{children}</AppLock>
    </RecorderProvider>
  );
}

async function renderSettings(role: Member['role'], handlers: FakeHandlers = {}) {
  const result = await renderScreen(SettingsScreen, { role, handlers, wrapper: Providers });
  await screen.findByText('1 series');
  return result;
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

test('says that the app is an independent tool', async () => {
  await renderSettings('member');

  expect(screen.getByText(/independent tool/)).toBeOnTheScreen();
});

test('hides administration from a leader', async () => {
  await renderSettings('leader');

  expect(screen.queryByRole('button', { name: /Invites|Activity log|Export|Keep recordings/ })).toBeNull();
});

test('warns before signing out with an unsent change', async () => {
  const { session, setOnline } = await renderSettings('leader');
  await setOnline(false);
  await act(async () =>
    session.queue.enqueue(
      { endpoint: 'POST /members', body: { id: 'new', displayName: 'Sam' } },
      { label: 'Add' },
    ),
  );

  await pressButton('Sign out');

  expect(screen.getByText('1 change hasn’t been sent.')).toBeOnTheScreen();
});

test('warns that a shorter retention deletes past audio', async () => {
  await renderSettings('admin');

  await pressButton(/Keep recordings/);
  await fireEvent.press(screen.getByRole('radio', { name: 'Only until approval' }));

  expect(screen.getByText(/Older audio is deleted/)).toBeOnTheScreen();
});

test('saves the retention', async () => {
  const { api } = await renderSettings('admin', { 'PATCH /orgs/{org_id}': buildMembership().organization });

  await pressButton(/Keep recordings/);
  await fireEvent.press(screen.getByRole('radio', { name: '30 days after approval' }));
  await pressButton('Save');

  await waitFor(() => expect(screen.queryByRole('radio')).toBeNull());
  expect(api.getRequests('PATCH /orgs/{org_id}')).toMatchObject([{ body: { retentionDays: 30 } }]);
});

test('keeps a typed name when saving fails', async () => {
  await renderSettings('member');

  await pressButton(/Daniel Okafor/);
  await fireEvent.changeText(screen.getByLabelText('Your name'), 'Dan Okafor');
  await pressButton('Save');

  expect(await screen.findByText(/Can’t reach Councilbook/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Dan Okafor')).toBeOnTheScreen();
});

test('explains that the app lock needs a screen lock', async () => {
  const { services } = await renderSettings('member');
  services.deviceLock.isAvailable.mockResolvedValue(false);

  await fireEvent(screen.getByRole('switch', { name: 'Lock the app' }), 'valueChange', true);

  expect(await screen.findByText('Set a screen lock first')).toBeOnTheScreen();
});

test('sends the last admin to Members instead of deleting the account', async () => {
  const { onNavigate } = await renderSettings('admin');

  await pressButton('Delete account');
  await pressButton('Open Members');

  expect(onNavigate).toHaveBeenCalledWith('Members', undefined);
});

test('requires the organization’s name from its sole user', async () => {
  await renderSettings('admin', {
    'GET /members': [buildMember({ role: 'admin' }), buildMember({ id: OTHER_MEMBER_ID, hasAccount: false })],
  });

  await pressButton('Delete account');
  expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled();
  await fireEvent.changeText(screen.getByLabelText('Type the organization’s name'), 'cedar ridge ward');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeEnabled();
});

test('does not offer deletion from a member list that could not be refreshed', async () => {
  const { api } = await renderSettings('leader');
  api.setHandlers({ 'GET /members': createErrorHandler(503, 'unavailable') });

  await pressButton('Delete account');

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete my account' })).toBeNull();
});
