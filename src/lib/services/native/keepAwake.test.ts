import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { keepAwake } from './keepAwake';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));

test('activate passes its tag', async () => {
  await keepAwake.activate('recorder');

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('recorder');
});

test('deactivate resolves when the activity is gone', async () => {
  jest.mocked(deactivateKeepAwake).mockRejectedValue(new Error('no current activity'));

  await expect(keepAwake.deactivate('recorder')).resolves.toBeUndefined();
});
