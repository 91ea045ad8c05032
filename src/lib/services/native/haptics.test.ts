import { notificationAsync } from 'expo-haptics';

import { createHaptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test('confirm plays the success feedback', () => {
  createHaptics().confirm();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('confirm does nothing while disabled', () => {
  const haptics = createHaptics();
  haptics.setEnabled(false);
  haptics.confirm();

  expect(notificationAsync).not.toHaveBeenCalled();
});
