import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../../locales';
import { createTaskQueue } from '../../createTaskQueue';
import type { NotificationService, Reminder } from '../types';

const CHANNEL_ID = 'reminders';

/** iOS discards pending notifications beyond this count. */
const MAX_SCHEDULED_COUNT = 64;

async function createAndroidChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('common.appName'),
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
}

function selectUpcomingReminders(reminders: Reminder[]) {
  return reminders
    .filter((reminder) => reminder.fireAt.getTime() > Date.now())
    .sort((first, second) => first.fireAt.getTime() - second.fireAt.getTime())
    .slice(0, MAX_SCHEDULED_COUNT);
}

async function replaceScheduled(reminders: Reminder[]) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (!(await Notifications.getPermissionsAsync()).granted) {
    return;
  }
  await createAndroidChannel();
  for (const { id, title, body, fireAt, url } of selectUpcomingReminders(reminders)) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { url }, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  }
}

async function showNotification({ id, title, body, url }: Omit<Reminder, 'fireAt'>) {
  if ((await Notifications.getPermissionsAsync()).granted) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { url }, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  }
}

function subscribeToOpen(listener: (url: string) => void) {
  let lastResponseKey: string | undefined;

  function handleResponse({ notification }: Notifications.NotificationResponse) {
    Notifications.clearLastNotificationResponse();
    // The response that launched the app can arrive both as the last response and as an event.
    const responseKey = `${notification.request.identifier}:${notification.date}`;
    const url = notification.request.content.data?.url;
    if (responseKey !== lastResponseKey && typeof url === 'string') {
      lastResponseKey = responseKey;
      listener(url);
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createNotifications(): NotificationService {
  const enqueue = createTaskQueue();

  // Without a handler, a reminder that fires in the foreground is dropped. A sound would be recorded.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    async requestPermission() {
      // Android 13 shows the permission prompt only once a channel exists.
      await createAndroidChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    replaceScheduled: (reminders) => enqueue(() => replaceScheduled(reminders)),
    show: showNotification,
    subscribeToOpen,
  };
}
