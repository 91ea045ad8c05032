import type { AppStateStatus } from 'react-native';

import { ValueStore } from '../../lib/recording/ValueStore';
import type { Services } from '../../lib/services/types';
import { i18n } from '../../locales';

/** A shorter absence, such as a visit to the share sheet, needs no unlocking. */
export const GRACE_PERIOD_MS = 60_000;

interface AppLockState {
  isEnabled: boolean;
  /** 'covered' hides the content in the background, and lifts by itself within the grace period. */
  status: 'loading' | 'unlocked' | 'covered' | 'locked';
  wasEverUnlocked: boolean;
}

export function getLockStorageKey(accountId: string): string {
  return `appLock.${accountId}`;
}

/** The device lock's preference and state. */
export class AppLockController {
  readonly state = new ValueStore<AppLockState>({
    isEnabled: false,
    status: 'loading',
    wasEverUnlocked: false,
  });
  private readonly storageKey: string;
  private coveredAt = 0;
  private isAuthenticating = false;

  constructor(
    private readonly services: Services,
    accountId: string,
  ) {
    this.storageKey = getLockStorageKey(accountId);
  }

  async loadPreference(): Promise<void> {
    // An unreadable preference locks the app.
    const isEnabled = await this.services.secureStore.getItem(this.storageKey).then(Boolean, () => true);
    this.updateState({ isEnabled, status: isEnabled ? 'locked' : 'unlocked' });
    if (isEnabled) await this.unlock();
  }

  handleAppState = (appState: AppStateStatus): void => {
    const { isEnabled, status } = this.state.getValue();
    // Android's passcode prompt is another activity, which sends the app to the background.
    if (!isEnabled || this.isAuthenticating) return;
    if (appState === 'background' && status === 'unlocked') {
      this.coveredAt = Date.now();
      this.updateState({ status: 'covered' });
    } else if (appState === 'active' && status === 'covered') {
      const absenceMs = Date.now() - this.coveredAt;
      const isWithinGracePeriod = absenceMs >= 0 && absenceMs < GRACE_PERIOD_MS;
      this.updateState({ status: isWithinGracePeriod ? 'unlocked' : 'locked' });
      if (!isWithinGracePeriod) void this.unlock();
    }
  };

  unlock = async (): Promise<void> => {
    if (await this.verifyOwner()) this.updateState({ status: 'unlocked' });
  };

  /** Changes nothing unless the phone's owner confirms. */
  async setEnabled(isEnabled: boolean): Promise<void> {
    if (!(await this.verifyOwner())) return;
    const { secureStore } = this.services;
    await (isEnabled ? secureStore.setItem(this.storageKey, 'on') : secureStore.removeItem(this.storageKey));
    this.updateState({ isEnabled });
  }

  /** True also on a phone whose passcode was removed, which only its owner can do. */
  private async verifyOwner(): Promise<boolean> {
    if (this.isAuthenticating) return false;
    const { deviceLock, crashReporter } = this.services;
    this.isAuthenticating = true;
    try {
      return !(await deviceLock.isAvailable()) || (await deviceLock.authenticate(i18n.t('auth.lock.prompt')));
    } catch (error) {
      crashReporter.reportError(error);
      return false;
    } finally {
      this.isAuthenticating = false;
    }
  }

  private updateState(changes: Partial<AppLockState>): void {
    const state = { ...this.state.getValue(), ...changes };
    this.state.setValue({ ...state, wasEverUnlocked: state.wasEverUnlocked || state.status === 'unlocked' });
  }
}
