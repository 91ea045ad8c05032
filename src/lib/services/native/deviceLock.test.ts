import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceLock } from './deviceLock';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture');

test.each([
  ['a passcode alone', true, SecurityLevel.SECRET],
  ['no screen lock', false, SecurityLevel.NONE],
])('with %s, isAvailable is %s', async (_name, expectedResult, level) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);

  expect(await deviceLock.isAvailable()).toBe(expectedResult);
});

test('a cancelled prompt resolves to false', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error: 'user_cancel' });

  expect(await deviceLock.authenticate('Unlock')).toBe(false);
});

test.each([
  [
    true,
    { ios: ScreenCapture.enableAppSwitcherProtectionAsync, android: ScreenCapture.preventScreenCaptureAsync },
  ],
  [
    false,
    { ios: ScreenCapture.disableAppSwitcherProtectionAsync, android: ScreenCapture.allowScreenCaptureAsync },
  ],
])("setAppSwitcherHidden(%s) calls the platform's function", async (isHidden, expectedFunctions) => {
  await deviceLock.setAppSwitcherHidden(isHidden);

  expect(Platform.select<unknown>(expectedFunctions)).toHaveBeenCalled();
});
