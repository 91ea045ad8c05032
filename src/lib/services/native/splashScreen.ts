import * as SplashScreen from 'expo-splash-screen';

import type { SplashScreenService } from '../types';

/** Holds the splash screen until `hide`. Must be called before the first render. */
export function createSplashScreen(): SplashScreenService {
  void SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
}
