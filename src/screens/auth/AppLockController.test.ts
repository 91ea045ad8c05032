import { createFakeServices } from '../../testing/createFakeServices';
import { AppLockController, getLockStorageKey, GRACE_PERIOD_MS } from './AppLockController';

async function createController({ isEnabled = true, services = createFakeServices() } = {}) {
  if (isEnabled) await services.secureStore.setItem(getLockStorageKey('account-1'), 'on');
  const controller = new AppLockController(services, 'account-1');
  await controller.loadPreference();
  return { controller, services, getStatus: () => controller.state.getValue().status };
}

function createRefusingServices() {
  const services = createFakeServices();
  services.deviceLock.authenticate.mockResolvedValue(false);
  return services;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is off until the user turns it on', async () => {
  const { controller, getStatus } = await createController({ isEnabled: false });

  controller.handleAppState('background');

  expect(getStatus()).toBe('unlocked');
});

test('stays locked at launch when the prompt is cancelled', async () => {
  const { getStatus } = await createController({ services: createRefusingServices() });

  expect(getStatus()).toBe('locked');
});

test('locks when the preference cannot be read', async () => {
  const services = createRefusingServices();
  services.secureStore.getItem.mockRejectedValue(new Error('The keychain is locked'));

  const { getStatus } = await createController({ isEnabled: false, services });

  expect(getStatus()).toBe('locked');
});

test('opens on a phone whose passcode was removed', async () => {
  const services = createRefusingServices();
  services.deviceLock.isAvailable.mockResolvedValue(false);

  expect((await createController({ services })).getStatus()).toBe('unlocked');
});

test.each([
  [GRACE_PERIOD_MS - 1, 'unlocked'],
  [GRACE_PERIOD_MS, 'locked'],
  [-1, 'locked'],
])('after an absence of %i ms the status is %s', async (absenceMs, expected) => {
  const { controller, services, getStatus } = await createController();
  services.deviceLock.authenticate.mockResolvedValue(false);

  controller.handleAppState('background');
  jest.setSystemTime(Date.now() + absenceMs);
  controller.handleAppState('active');

  expect(getStatus()).toBe(expected);
});

test('a short absence does not open a locked app', async () => {
  const { controller, getStatus } = await createController({ services: createRefusingServices() });

  controller.handleAppState('background');
  controller.handleAppState('active');

  expect(getStatus()).toBe('locked');
});

test('stays on unless the owner confirms turning it off', async () => {
  const { controller, services } = await createController();
  services.deviceLock.authenticate.mockResolvedValue(false);

  await controller.setEnabled(false);

  expect(controller.state.getValue().isEnabled).toBe(true);
});
