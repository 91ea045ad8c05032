import { fireEvent, screen } from '@testing-library/react-native';

import { buildActionItem, buildActionItemHandlers, getDateFromToday } from '../../testing/actionItemFixtures';
import { CURRENT_MEMBER_ID, OTHER_MEMBER_ID } from '../../testing/fixtures';
import { renderScreen } from '../../testing/renderScreen';
import { ActionEditorScreen } from './ActionEditorScreen';

const existingItemOptions = {
  params: { actionItemId: 'item-hall' },
  handlers: buildActionItemHandlers([buildActionItem()]),
};

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('creates an item for the member, linked to the meeting it was opened from', async () => {
  const { getQueuedMutations } = await renderScreen(ActionEditorScreen, {
    params: { meetingId: 'meeting-1' },
  });
  await fireEvent.changeText(screen.getByLabelText('What needs to be done?'), ' Order chairs ');
  await pressButton('Tomorrow');
  await pressButton('Save');
  expect(getQueuedMutations()).toMatchObject([
    {
      body: {
        title: 'Order chairs',
        assigneeId: CURRENT_MEMBER_ID,
        meetingId: 'meeting-1',
        dueDate: getDateFromToday(1),
      },
    },
  ]);
});

test('a blank title is refused', async () => {
  const { getQueuedMutations } = await renderScreen(ActionEditorScreen);
  await pressButton('Save');
  expect(screen.getByText('Say what needs to be done.')).toBeOnTheScreen();
  expect(getQueuedMutations()).toEqual([]);
});

test('a member can assign only to themselves', async () => {
  await renderScreen(ActionEditorScreen, { role: 'member', params: { assigneeId: OTHER_MEMBER_ID } });
  expect(await screen.findByRole('button', { name: 'Assigned to, Daniel Okafor' })).toBeDisabled();
});

test('reassigning sends only the assignee', async () => {
  const { getQueuedMutations } = await renderScreen(ActionEditorScreen, existingItemOptions);
  await pressButton('Assigned to, Daniel Okafor');
  await fireEvent.press(await screen.findByRole('radio', { name: 'Maria Santos' }));
  await pressButton('Save');
  expect(getQueuedMutations().map(({ body }) => body)).toEqual([{ assigneeId: OTHER_MEMBER_ID }]);
});

test('a member cannot edit an item that someone else created', async () => {
  await renderScreen(ActionEditorScreen, { ...existingItemOptions, role: 'member' });
  expect(await screen.findByText('You can’t edit this')).toBeOnTheScreen();
});
