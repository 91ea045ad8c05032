import { useEffect } from 'react';

import { buildReminders, useReminderPreference } from '../../lib/actionItems/reminders';
import { MY_UNFINISHED_ITEMS, useActionItems } from '../../lib/api/actionItems';
import { useCurrentMember } from '../../lib/api/me';
import { useServices } from '../../lib/services/ServicesContext';
import { APP_URL_PREFIX } from '../../navigation/linking';

/** Keeps the phone's scheduled notifications equal to the member's unfinished items. */
export function ReminderScheduler(): null {
  const { notifications, crashReporter } = useServices();
  const { timeZone } = useCurrentMember();
  const { isEnabled } = useReminderPreference();
  const items = useActionItems(MY_UNFINISHED_ITEMS).data;

  useEffect(() => {
    if (isEnabled === undefined || !items) return;
    const reminders = isEnabled ? buildReminders(items, timeZone, APP_URL_PREFIX) : [];
    notifications.replaceScheduled(reminders).catch(crashReporter.reportError);
  }, [isEnabled, items, timeZone, notifications, crashReporter]);

  return null;
}
