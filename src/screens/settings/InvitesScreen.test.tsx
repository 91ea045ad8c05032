import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Invite } from '../../lib/api/invites';
import type { FakeHandlers } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { InvitesScreen } from './InvitesScreen';
import { restrictToAdmin } from './restrictToAdmin';

const INVITE: Invite = {
  id: 'invite-1',
  code: 'K7M2QX',
  url: 'https://example.org/open/invite/K7M2QX',
  role: 'leader',
  memberId: null,
  email: null,
  expiresAt: '2027-01-18T18:00:00Z',
  isExpired: false,
};

function renderInvites(items: Invite[], handlers: FakeHandlers = {}) {
  return renderScreen(InvitesScreen, {
    role: 'admin',
    handlers: { 'GET /invites': { items, nextCursor: null }, ...handlers },
  });
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('shares the code with its link and expiry date', async () => {
  const { services } = await renderInvites([INVITE]);

  await pressButton(/K7M2QX/);
  await pressButton('Share code');

  await waitFor(() =>
    expect(services.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/code K7M2QX.*open\/invite\/K7M2QX.*Monday, January 18/),
    ),
  );
});

test('does not offer to share an expired code', async () => {
  await renderInvites([{ ...INVITE, isExpired: true }]);

  await pressButton(/K7M2QX/);

  expect(screen.queryByRole('button', { name: 'Share code' })).toBeNull();
});

test('does not create an invite for a malformed address', async () => {
  const { api } = await renderInvites([]);

  await pressButton('New invite');
  await fireEvent.changeText(screen.getByLabelText('Email (optional)'), 'sam@example');
  await pressButton('Create and email code');

  expect(screen.getByText('Enter an address like name@example.org.')).toBeOnTheScreen();
  expect(api.getRequests('POST /invites')).toEqual([]);
});

test('removes a revoked invite from the list', async () => {
  const { api } = await renderInvites([INVITE], { 'DELETE /invites/{invite_id}': () => undefined });
  await pressButton(/K7M2QX/);
  api.setHandlers({ 'GET /invites': { items: [], nextCursor: null } });

  await pressButton('Revoke invite');
  await pressButton('Revoke');

  expect(await screen.findByText('No open invites')).toBeOnTheScreen();
});

test('tells a leader that the screen is for admins', async () => {
  await renderScreen(restrictToAdmin(InvitesScreen), { role: 'leader' });

  expect(screen.getByText('Only admins can open this')).toBeOnTheScreen();
});
