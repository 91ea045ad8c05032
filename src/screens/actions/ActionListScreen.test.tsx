import { fireEvent, screen } from '@testing-library/react-native';

import type { ActionItem } from '../../lib/actionItems/rules';
import { buildActionItem, buildActionItemHandlers, getDateFromToday } from '../../testing/actionItemFixtures';
import { createErrorHandler } from '../../testing/fakeApi';
import { CURRENT_MEMBER_ID, OTHER_MEMBER_ID } from '../../testing/fixtures';
import { renderScreen } from '../../testing/renderScreen';
import { ActionListScreen } from './ActionListScreen';

function renderList(items: ActionItem[], role: 'leader' | 'member' = 'leader') {
  return renderScreen(ActionListScreen, { role, handlers: buildActionItemHandlers(items) });
}

async function completeItem() {
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Done: Reserve the hall' }));
}

test('groups the items by due date', async () => {
  await renderList(
    [30, -2, 3].map((dayCount) =>
      buildActionItem({ id: `${dayCount}`, dueDate: getDateFromToday(dayCount) }),
    ),
  );
  await screen.findByText('2 days overdue');
  expect(screen.getAllByRole('heading').map(({ props }) => props.children)).toEqual([
    'Overdue',
    'This week',
    'Later',
  ]);
});

test('counts the unfinished items of each scope', async () => {
  const delegated = buildActionItem({
    id: 'delegated',
    assigneeId: OTHER_MEMBER_ID,
    assignedBy: CURRENT_MEMBER_ID,
  });
  await renderList([buildActionItem(), delegated, buildActionItem({ id: 'done', status: 'done' })]);
  for (const name of ['Mine 1', 'Assigned by me 1', 'All 2']) {
    expect(await screen.findByRole('tab', { name })).toBeOnTheScreen();
  }
});

test('a member has no All filter and never requests it', async () => {
  const { api } = await renderList([buildActionItem()], 'member');
  await screen.findByText('Reserve the hall');
  expect(screen.queryByRole('tab', { name: /^All/ })).toBeNull();
  expect(api.getRequests('GET /action-items').map(({ query }) => query.scope)).not.toContain('all');
});

test('an item completed offline moves to Done', async () => {
  const { setOnline } = await renderList([buildActionItem()]);
  await screen.findByText('Reserve the hall');
  await setOnline(false);
  await completeItem();
  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('radio', { name: 'Done 1' }));
  expect(await screen.findByRole('checkbox', { name: 'Done: Reserve the hall' })).toBeChecked();
});

test('undo restores the previous status', async () => {
  const { getQueuedMutations } = await renderList([buildActionItem({ status: 'inProgress' })]);
  await completeItem();
  await fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(getQueuedMutations()).toMatchObject([
    { body: { status: 'done' } },
    { body: { status: 'inProgress' } },
  ]);
});

test('the In progress filter reads every page of unfinished items', async () => {
  const started = buildActionItem({ id: 'started', title: 'Order chairs', status: 'inProgress' });
  await renderScreen(ActionListScreen, {
    handlers: {
      'GET /action-items': ({ query }) =>
        query.cursor
          ? { items: [started], nextCursor: null }
          : { items: [buildActionItem()], nextCursor: 'next' },
    },
  });
  await fireEvent.press(await screen.findByRole('radio', { name: /^In progress/ }));
  expect(await screen.findByText('Order chairs')).toBeOnTheScreen();
});

test('a failed load offers Retry', async () => {
  await renderScreen(ActionListScreen, {
    handlers: { 'GET /action-items': createErrorHandler(503, 'unavailable') },
  });
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
