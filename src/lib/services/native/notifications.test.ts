import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '../types';
import { createNotifications } from './notifications';

const mockScheduledIds = new Set<string>();

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledIds.clear(),
  scheduleNotificationAsync: async ({ identifier }: { identifier: string }) =>
    mockScheduledIds.add(identifier),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const URL = 'councilbook://actions';
const response = {
  notification: { date: 1, request: { identifier: 'reminder', content: { data: { url: URL } } } },
} as unknown as Notifications.NotificationResponse;

function createReminder(hoursFromNow: number): Reminder {
  const fireAt = new Date(Date.now() + hoursFromNow * 3_600_000);
  return { id: String(hoursFromNow), title: 'Title', body: 'Body', fireAt, url: URL };
}

function subscribeListener() {
  const listener = jest.fn();
  createNotifications().subscribeToOpen(listener);
  return listener;
}

function emitResponse() {
  jest.mocked(Notifications.addNotificationResponseReceivedListener).mock.lastCall?.[0](response);
}

beforeEach(() => jest.clearAllMocks());

test('requestPermission creates a channel on Android only', async () => {
  await createNotifications().requestPermission();

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('past reminders are not scheduled', async () => {
  await createNotifications().replaceScheduled([createReminder(-1), createReminder(1)]);

  expect([...mockScheduledIds]).toEqual(['1']);
});

test('only the earliest 64 reminders are scheduled', async () => {
  await createNotifications().replaceScheduled(
    Array.from({ length: 70 }, (_, index) => createReminder(70 - index)),
  );

  expect([...mockScheduledIds]).toEqual(Array.from({ length: 64 }, (_, index) => String(index + 1)));
});

test('of two overlapping calls, the last one wins', async () => {
  const { replaceScheduled } = createNotifications();
  await Promise.all([replaceScheduled([createReminder(1)]), replaceScheduled([createReminder(2)])]);

  expect([...mockScheduledIds]).toEqual(['2']);
});

test('nothing is scheduled without permission', async () => {
  (Notifications.getPermissionsAsync as jest.Mock).mockResolvedValueOnce({ granted: false });
  await createNotifications().replaceScheduled([createReminder(1)]);

  expect(mockScheduledIds.size).toBe(0);
});

test('a tap reports its URL', () => {
  const listener = subscribeListener();
  emitResponse();

  expect(listener).toHaveBeenCalledWith(URL);
});

test('the tap that launched the app is reported once', () => {
  jest.mocked(Notifications.getLastNotificationResponse).mockReturnValueOnce(response);
  const listener = subscribeListener();
  expect(listener).toHaveBeenCalledWith(URL);

  emitResponse();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('show presents a notification without cancelling the reminders', async () => {
  const notifications = createNotifications();
  await notifications.replaceScheduled([createReminder(1)]);

  await notifications.show({ id: 'recorder', title: 'Title', body: 'Body', url: URL });

  expect([...mockScheduledIds]).toEqual(['1', 'recorder']);
});
