import './locales';

import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components';
import { ServicesProvider } from './lib/services/ServicesContext';
import type { Services } from './lib/services/types';
import { SessionController } from './lib/session/SessionController';
import { useDeviceStatus } from './lib/session/useDeviceStatus';
import { UserSessionProvider } from './lib/session/UserSessionContext';
import { InviteLinkProvider } from './screens/auth/InviteLinkProvider';
import { SignInScreen } from './screens/auth/SignInScreen';
import { StorageErrorScreen } from './screens/sync/StorageErrorScreen';
import { SignedInApp } from './SignedInApp';
import { fontAssets } from './theme';

export function App({ services }: { services: Services }): ReactElement | null {
  const [controller] = useState(() => new SessionController(services));
  const state = useSyncExternalStore(controller.subscribe, controller.getState);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = state.status !== 'loading' && (areFontsLoaded || fontError !== null);

  useDeviceStatus(services);

  useEffect(() => {
    void controller.restoreSession();
    return () => void controller.close();
  }, [controller]);

  useEffect(() => {
    if (isReady) services.splashScreen.hide();
  }, [isReady, services]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <StatusBar style="light" />
          <ErrorBoundary onError={services.crashReporter.reportError}>
            <InviteLinkProvider>
              {state.status === 'storageError' && <StorageErrorScreen onRetry={controller.restoreSession} />}
              {state.status === 'signedOut' && (
                <SignInScreen wasRevoked={state.wasRevoked} onSignIn={controller.signIn} />
              )}
              {state.status === 'signedIn' && (
                <UserSessionProvider session={state.session} signOut={controller.signOut}>
                  <SignedInApp />
                </UserSessionProvider>
              )}
            </InviteLinkProvider>
          </ErrorBoundary>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
