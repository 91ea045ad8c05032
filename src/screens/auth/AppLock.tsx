import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { AppState, StyleSheet, View } from 'react-native';

import { useStoreValue } from '../../lib/recording/ValueStore';
import { useServices } from '../../lib/services/ServicesContext';
import { useUserSession } from '../../lib/session/UserSessionContext';
import { AppLockController } from './AppLockController';
import { InviteLinkDialog } from './InviteLinkDialog';
import { LockScreen } from './LockScreen';

interface AppLockSetting {
  isEnabled: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

const AppLockContext = createContext<AppLockSetting | null>(null);

/** Mounts `children` at the first unlock. After that it only covers them, so nothing loses its state. */
export function AppLock({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const { accountId } = useUserSession();
  const [controller] = useState(() => new AppLockController(services, accountId));
  const { isEnabled, status, wasEverUnlocked } = useStoreValue(controller.state);
  const isCovered = status === 'covered' || status === 'locked';

  useEffect(() => {
    void controller.loadPreference();
    const subscription = AppState.addEventListener('change', controller.handleAppState);
    return () => subscription.remove();
  }, [controller]);

  useEffect(() => {
    if (!isEnabled) return;
    const { deviceLock, crashReporter } = services;
    deviceLock.setAppSwitcherHidden(true).catch(crashReporter.reportError);
    return () => void deviceLock.setAppSwitcherHidden(false).catch(crashReporter.reportError);
  }, [isEnabled, services]);

  return (
    <AppLockContext value={{ isEnabled, setEnabled: (value) => controller.setEnabled(value) }}>
      <View aria-hidden={isCovered} style={styles.content}>
        {wasEverUnlocked && children}
      </View>
      {status === 'unlocked' && <InviteLinkDialog />}
      {isCovered && <LockScreen onUnlock={controller.unlock} />}
    </AppLockContext>
  );
}

export function useAppLockSetting(): AppLockSetting {
  const setting = use(AppLockContext);
  if (!setting) throw new Error('useAppLockSetting requires an AppLock ancestor');
  return setting;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
