import { hide, preventAutoHideAsync } from 'expo-splash-screen';

import { createSplashScreen } from './splashScreen';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

test('the splash screen is held until hide is called', () => {
  const splashScreen = createSplashScreen();
  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();

  splashScreen.hide();
  expect(hide).toHaveBeenCalled();
});
