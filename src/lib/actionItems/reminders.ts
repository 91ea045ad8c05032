import { useQuery, useQueryClient } from '@tanstack/react-query';

import { i18n } from '../../locales';
import { fromZonedTime } from '../dates';
import { useServices } from '../services/ServicesContext';
import type { Reminder } from '../services/types';
import { useUserSession } from '../session/UserSessionContext';
import type { ActionItem } from './rules';

/** In the organization's time zone. */
const REMINDER_TIME = '09:00';

/** Returns one reminder per due date. It has no item's title, because a lock screen is not private. */
export function buildReminders(
  items: readonly ActionItem[],
  timeZone: string,
  urlPrefix: string,
): Reminder[] {
  const dueDates = new Set(items.flatMap(({ dueDate }) => dueDate ?? []));
  return [...dueDates].map((dueDate) => {
    const itemIds = items.filter((item) => item.dueDate === dueDate).map(({ id }) => id);
    return {
      id: `due-${dueDate}`,
      title: i18n.t('actions.reminders.title', { count: itemIds.length }),
      body: i18n.t('actions.reminders.body'),
      fireAt: new Date(fromZonedTime(dueDate, REMINDER_TIME, timeZone)),
      url: urlPrefix + (itemIds.length === 1 ? `actions/${itemIds[0]}` : 'actions'),
    };
  });
}

interface ReminderPreference {
  /** Undefined until the stored value is read. */
  isEnabled: boolean | undefined;
  saveEnabled(isEnabled: boolean): Promise<void>;
}

/** Whether this account has opted in to reminders on this phone. */
export function useReminderPreference(): ReminderPreference {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  const storageKey = `reminders.${useUserSession().accountId}`;
  const { data } = useQuery({
    queryKey: [storageKey],
    queryFn: async () => (await storage.getItem(storageKey)) !== null,
    networkMode: 'always',
    meta: { isPersisted: false },
  });
  return {
    isEnabled: data,
    async saveEnabled(isEnabled) {
      await (isEnabled ? storage.setItem(storageKey, 'true') : storage.removeItem(storageKey));
      await queryClient.invalidateQueries({ queryKey: [storageKey] });
    },
  };
}
