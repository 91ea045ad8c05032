import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { Linking } from 'react-native';

import type { Services } from '../lib/services/types';
import { TABS } from './tabs';

export const APP_URL_PREFIX = 'councilbook://';

/** Opens links from mail and taps on reminders. The tab's root stays beneath, so Back has a target. */
export function createLinking({ notifications }: Services): LinkingOptions<ParamListBase> {
  const screens = TABS.map((tab) => {
    const paths = tab.routes.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]);
    return [tab.name, { initialRouteName: tab.rootRoute, screens: Object.fromEntries(paths) }];
  });
  return {
    prefixes: [APP_URL_PREFIX],
    config: { screens: Object.fromEntries(screens) },
    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromNotifications = notifications.subscribeToOpen(listener);
      return () => {
        subscription.remove();
        unsubscribeFromNotifications();
      };
    },
  };
}
