import * as Haptics from 'expo-haptics';

import type { HapticsService } from '../types';

export function createHaptics(): HapticsService {
  let isEnabled = true;
  return {
    confirm() {
      if (isEnabled) {
        // A device without a vibration motor must not fail the action being confirmed.
        Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => undefined);
      }
    },
    setEnabled(nextIsEnabled) {
      isEnabled = nextIsEnabled;
    },
  };
}
