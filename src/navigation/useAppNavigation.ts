import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from './types';

/** Every tab's stack holds every screen, so Back always returns to where the user came from. */
export function useAppNavigation(): AppNavigation {
  return useNavigation() as unknown as AppNavigation;
}
