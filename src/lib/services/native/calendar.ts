// The current API opens the form only on a calendar object, and getting one needs calendar access.
import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarService } from '../types';

/** The event form needs no permission on Android, or on iOS from version 17. */
async function ensureFormPermission() {
  if (Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < 17) {
    return (await requestCalendarPermissionsAsync()).granted;
  }
  return true;
}

export const calendar: CalendarService = {
  async addEvent({ title, startsAt, endsAt, location }) {
    if (!(await ensureFormPermission())) {
      return false;
    }
    const { action } = await createEventInCalendarAsync({
      title,
      location,
      startDate: startsAt,
      endDate: endsAt,
    });
    return action === CalendarDialogResultActions.saved || action === CalendarDialogResultActions.done;
  },
};
