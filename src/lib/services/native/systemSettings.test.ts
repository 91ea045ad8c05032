import { openSettings } from 'expo-linking';

import { systemSettings } from './systemSettings';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test("open shows the app's system settings", async () => {
  await systemSettings.open();

  expect(openSettings).toHaveBeenCalled();
});
