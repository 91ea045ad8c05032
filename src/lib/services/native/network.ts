import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { NetworkService } from '../types';

export function createNetwork(apiUrl: string): NetworkService {
  // NetInfo's default reachability probe goes to a Google host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    subscribe(listener) {
      let lastIsOnline: boolean | undefined;
      const unsubscribeFromNetInfo = NetInfo.addEventListener(({ isConnected }) => {
        // An unknown state (null) counts as online, so that requests are attempted.
        const isOnline = isConnected !== false;
        if (isOnline !== lastIsOnline) {
          lastIsOnline = isOnline;
          listener(isOnline);
        }
      });
      // iOS delivers no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') {
          void NetInfo.refresh();
        }
      });
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
