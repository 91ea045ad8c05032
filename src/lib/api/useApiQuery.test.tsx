import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { Button, QueryPlaceholder, StaleNotice, Text } from '../../components';
import { createErrorHandler } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { useAddMember, useMembers } from './members';

function MemberNames() {
  const members = useMembers();
  const addMember = useAddMember();
  if (!members.data) return <QueryPlaceholder query={members} />;
  return (
    <>
      <StaleNotice query={members} />
      {members.data.map(({ id, displayName }) => (
        <Text key={id}>{displayName}</Text>
      ))}
      <Button label="Add" onPress={() => addMember('Ana')} />
    </>
  );
}

async function renderMemberNames() {
  const result = await renderScreen(MemberNames);
  await screen.findByText('Maria Santos');
  return { ...result, refetch: () => act(() => result.session.queryClient.invalidateQueries()) };
}

test('a pending edit stays visible through a refetch', async () => {
  const { refetch } = await renderMemberNames();
  await userEvent.press(screen.getByRole('button', { name: 'Add' }));

  await refetch();

  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('a confirmed edit stays visible when the refetch fails', async () => {
  const { api } = await renderMemberNames();
  api.setHandlers({ 'POST /members': () => ({}), 'GET /members': createErrorHandler(503, 'unavailable') });

  await userEvent.press(screen.getByRole('button', { name: 'Add' }));
  await screen.findByText('Couldn’t refresh');

  expect(screen.getByText('Ana')).toBeOnTheScreen();
});

test('a refused edit is rolled back', async () => {
  const { api, session } = await renderMemberNames();
  api.setHandlers({ 'POST /members': createErrorHandler(403, 'forbidden') });

  await userEvent.press(screen.getByRole('button', { name: 'Add' }));
  await waitFor(() => expect(session.store.getState().queue.refused).toHaveLength(1));

  expect(screen.queryByText('Ana')).not.toBeOnTheScreen();
});

test('a 503 keeps the cached content with Retry', async () => {
  const { api, refetch } = await renderMemberNames();
  api.setHandlers({ 'GET /members': createErrorHandler(503, 'unavailable') });

  await refetch();

  expect(screen.getByText('Maria Santos')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('a 403 removes the cached content', async () => {
  const { api, refetch } = await renderMemberNames();
  api.setHandlers({ 'GET /members': createErrorHandler(403, 'not_visible') });

  await refetch();

  expect(screen.queryByText('Maria Santos')).not.toBeOnTheScreen();
  expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
});
