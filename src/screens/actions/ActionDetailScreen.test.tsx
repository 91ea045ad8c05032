import { fireEvent, screen } from '@testing-library/react-native';

import type { ActionItem } from '../../lib/actionItems/rules';
import { buildActionItem, buildActionItemHandlers } from '../../testing/actionItemFixtures';
import { createErrorHandler, type FakeHandlers } from '../../testing/fakeApi';
import { buildMember, CURRENT_MEMBER_ID, OTHER_MEMBER_ID } from '../../testing/fixtures';
import { renderScreen } from '../../testing/renderScreen';
import { ActionDetailScreen } from './ActionDetailScreen';

function renderDetail(
  overrides: Partial<ActionItem> = {},
  { role = 'leader', handlers }: { role?: 'leader' | 'member'; handlers?: FakeHandlers } = {},
) {
  const item = buildActionItem(overrides);
  return renderScreen(ActionDetailScreen, {
    role,
    params: { actionItemId: item.id },
    handlers: { ...buildActionItemHandlers([item]), ...handlers },
  });
}

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('links to the source meeting', async () => {
  const { onNavigate } = await renderDetail({
    meetingId: 'meeting-1',
    meetingTitle: 'Ward Council',
    meetingStartsAt: '2027-01-03T15:00:00Z',
  });
  await pressButton(/Ward Council/);
  expect(onNavigate).toHaveBeenCalledWith('Meeting', { meetingId: 'meeting-1' });
});

test('shows a note in place of a hidden meeting', async () => {
  await renderDetail({ meetingId: 'meeting-1' }, { role: 'member' });
  expect(await screen.findByText('A private meeting')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /private meeting/ })).toBeNull();
});

test('a member cannot change the status of another member’s item', async () => {
  await renderDetail({ assigneeId: OTHER_MEMBER_ID }, { role: 'member' });
  expect(await screen.findByText('Only Maria Santos or a leader can change the status.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Mark done' })).toBeNull();
});

test('cancelling without a reason is refused', async () => {
  const { getQueuedMutations } = await renderDetail();
  await pressButton('Cancel this action item');
  await pressButton('Cancel action item');
  expect(screen.getByText('Give a reason, so that the others know why.')).toBeOnTheScreen();
  expect(getQueuedMutations()).toEqual([]);
});

test('cancelling shows the status and the reason before they are sent', async () => {
  await renderDetail();
  await pressButton('Cancel this action item');
  await fireEvent.changeText(screen.getByLabelText('Why is it being cancelled?'), 'The stake booked it');
  await pressButton('Cancel action item');
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  expect(screen.getByText('The stake booked it')).toBeOnTheScreen();
});

test('a new comment shows although the earlier ones could not be loaded', async () => {
  await renderDetail(
    { commentCount: 2 },
    { handlers: { 'GET /comments': createErrorHandler(503, 'unavailable') } },
  );
  await pressButton('Add a comment');
  await fireEvent.changeText(screen.getByLabelText('Comment'), 'Left a message');
  await pressButton('Post');
  expect(screen.getByText('Left a message')).toBeOnTheScreen();
  expect(screen.getByText('Couldn’t load the comments.')).toBeOnTheScreen();
});

test('an author deletes their comment after confirming', async () => {
  const comment = {
    id: 'comment-1',
    actionItemId: 'item-hall',
    authorId: CURRENT_MEMBER_ID,
    body: 'Left a message',
    isCancellation: false,
    createdAt: '2027-01-04T15:00:00Z',
  };
  await renderDetail(
    { commentCount: 1 },
    { handlers: { 'GET /comments': { items: [comment], nextCursor: null } } },
  );
  await pressButton('Edit your comment');
  await pressButton('Delete comment');
  await pressButton('Delete');
  expect(screen.queryByText('Left a message')).toBeNull();
});

test('the assigner shares an item with someone who has no account', async () => {
  const members = [
    buildMember(),
    buildMember({ id: 'member-don', displayName: 'Don Whitaker', hasAccount: false }),
  ];
  const { services } = await renderDetail(
    { assigneeId: 'member-don', assignedBy: CURRENT_MEMBER_ID, dueDate: '2027-01-17' },
    { handlers: { 'GET /members': members } },
  );
  await pressButton('Send to Don Whitaker');
  expect(services.sharing.shareText).toHaveBeenCalledWith(
    'Don Whitaker, here is your assignment: Reserve the hall\nDue Sunday, January 17',
  );
});

test('a hidden item says who may see it', async () => {
  await renderDetail(
    {},
    { handlers: { 'GET /action-items/{action_item_id}': createErrorHandler(403, 'not_visible') } },
  );
  expect(await screen.findByText(/only for its assignee/)).toBeOnTheScreen();
});
