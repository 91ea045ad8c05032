import { useSyncExternalStore } from 'react';

import { useCurrentMember } from './api/me';
import { getToday } from './dates';

const CHECK_INTERVAL_MS = 30_000;

function subscribeToClock(listener: () => void) {
  const interval = setInterval(listener, CHECK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** The organization's date as YYYY-MM-DD. The component renders again after midnight. */
export function useToday(): string {
  const { timeZone } = useCurrentMember();
  return useSyncExternalStore(subscribeToClock, () => getToday(timeZone));
}
