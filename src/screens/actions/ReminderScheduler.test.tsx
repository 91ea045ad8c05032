import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildActionItem, buildActionItemHandlers } from '../../testing/actionItemFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { MyActionsSection } from './MyActionsSection';
import { ReminderScheduler } from './ReminderScheduler';
import { ReminderSettingsRows } from './ReminderSettingsRows';

function RemindersWithItems() {
  return (
    <>
      <ReminderScheduler />
      <ReminderSettingsRows />
      <MyActionsSection />
    </>
  );
}

async function renderReminders() {
  const handlers = buildActionItemHandlers([buildActionItem({ dueDate: '2099-01-15' })]);
  const { services } = await renderScreen(RemindersWithItems, { handlers });
  await screen.findByText('Reserve the hall');
  return services;
}

async function toggleReminders() {
  const toggle = screen.getByRole('switch', { name: 'Reminders on this phone' });
  await fireEvent(toggle, 'valueChange', !toggle.props.accessibilityState.checked);
}

test('nothing is scheduled or asked before opting in', async () => {
  const { notifications } = await renderReminders();
  expect(notifications.replaceScheduled).toHaveBeenLastCalledWith([]);
  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

test('opting in schedules a reminder without the title for 9 AM in the organization', async () => {
  const { notifications } = await renderReminders();
  await toggleReminders();
  await waitFor(() =>
    expect(notifications.replaceScheduled).toHaveBeenLastCalledWith([
      {
        id: 'due-2099-01-15',
        title: 'An action item is due today',
        body: 'Open Councilbook for the details.',
        fireAt: new Date('2099-01-15T16:00:00Z'),
        url: 'councilbook://actions/item-hall',
      },
    ]),
  );
});

test.each([
  ['opting out', toggleReminders],
  ['completing the item', () => fireEvent.press(screen.getByRole('checkbox'))],
])('%s removes the reminder', async (_name, performAction) => {
  const { notifications } = await renderReminders();
  await toggleReminders();
  await screen.findByRole('switch', { checked: true });
  await performAction();
  await waitFor(() => expect(notifications.replaceScheduled).toHaveBeenLastCalledWith([]));
});

test('a denied permission leads to the system settings', async () => {
  const { notifications, systemSettings } = await renderReminders();
  notifications.requestPermission.mockResolvedValue(false);
  await toggleReminders();
  await fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(systemSettings.open).toHaveBeenCalled();
});
