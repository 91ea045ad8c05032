import { act, screen, userEvent } from '@testing-library/react-native';

import type { UserSession } from '../../lib/session/userSession';
import { createErrorHandler } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { SyncStatus } from './SyncStatus';

function enqueueEdit({ queue }: UserSession) {
  const mutation = { endpoint: 'POST /members', body: { id: 'a', displayName: 'Ana' } } as const;
  return act(async () => queue.enqueue(mutation, { label: 'Add a person', text: 'Ana' }));
}

test('the offline pill counts the waiting changes', async () => {
  const { session, setOnline } = await renderScreen(SyncStatus);
  await setOnline(false);

  await enqueueEdit(session);

  expect(screen.getByRole('button', { name: 'Offline · 1 change waiting' })).toBeOnTheScreen();
});

test('a refused edit shows its text and the reason', async () => {
  const handlers = { 'POST /members': createErrorHandler(409, 'meeting_approved') };
  await enqueueEdit((await renderScreen(SyncStatus, { handlers })).session);

  await userEvent.press(await screen.findByRole('button', { name: '1 change wasn’t saved' }));

  expect(screen.getByText('Ana')).toBeOnTheScreen();
  expect(screen.getByText(/minutes have been approved/)).toBeOnTheScreen();
});
