import type { NotificationService, Reminder } from '../../src/lib/services/types';

/** `setTimeout` fires at once when its delay exceeds a signed 32-bit integer. */
const MAX_DELAY_MS = 2 ** 31 - 1;

/** Shows reminders while the page is open, and lists them in `localStorage['dev.reminders']` for tests. */
export function createNotifications(): NotificationService {
  const listeners = new Set<(url: string) => void>();
  let timers: number[] = [];

  function showReminder({ id, title, body, url }: Omit<Reminder, 'fireAt'>) {
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => listeners.forEach((listener) => listener(url)));
  }

  return {
    requestPermission: async () => (await Notification.requestPermission()) === 'granted',
    async replaceScheduled(reminders) {
      localStorage.setItem('dev.reminders', JSON.stringify(reminders));
      timers.forEach((timer) => window.clearTimeout(timer));
      timers = reminders.flatMap((reminder) => {
        const delayMs = reminder.fireAt.getTime() - Date.now();
        return delayMs > 0 && delayMs <= MAX_DELAY_MS
          ? [window.setTimeout(showReminder, delayMs, reminder)]
          : [];
      });
    },
    show: async (notification) => showReminder(notification),
    subscribeToOpen(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
