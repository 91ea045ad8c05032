import { act, screen } from '@testing-library/react-native';
import { type ReactNode, useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { Text } from '../../components';
import { RecorderProvider, useRecordingControllers } from '../../lib/recording/RecorderProvider';
import { createFakeServices } from '../../testing/createFakeServices';
import { renderScreen } from '../../testing/renderScreen';
import { AppLock } from './AppLock';
import { getLockStorageKey } from './AppLockController';

const onUnmount = jest.fn();
const onRecorderReady = jest.fn();

function Minutes() {
  const { recorder } = useRecordingControllers();
  useEffect(() => {
    onRecorderReady(recorder);
    return onUnmount;
  }, [recorder]);
  return <Text>Confidential minutes</Text>;
}

function LockedApp({ children }: { children: ReactNode }) {
  return (
    <RecorderProvider>
      <AppLock>{children}</AppLock>
    </RecorderProvider>
  );
}

async function renderWithLock({ isOwner = true } = {}) {
  const services = createFakeServices();
  await services.secureStore.setItem(getLockStorageKey('account-1'), 'on');
  services.deviceLock.authenticate.mockResolvedValue(isOwner);
  await renderScreen(Minutes, { services, wrapper: LockedApp });
  await screen.findByText(isOwner ? 'Confidential minutes' : 'Councilbook is locked');
  return services;
}

function emitAppState(state: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => {
  jest.mocked(AppState.addEventListener).mockClear();
  onUnmount.mockClear();
});

test('renders no content before the first unlock', async () => {
  await renderWithLock({ isOwner: false });

  expect(screen.queryByText('Confidential minutes', { includeHiddenElements: true })).toBeNull();
});

test('hides the preview in the app switcher', async () => {
  const services = await renderWithLock();

  expect(services.deviceLock.setAppSwitcherHidden).toHaveBeenLastCalledWith(true);
});

test('covers the content in the background without unmounting it', async () => {
  await renderWithLock();

  await emitAppState('background');

  expect(screen.queryByText('Confidential minutes')).toBeNull();
  expect(onUnmount).not.toHaveBeenCalled();
});

test('keeps a recording running while it covers the app', async () => {
  await renderWithLock();
  const [recorder] = onRecorderReady.mock.lastCall;
  await act(() => recorder.start({ id: 'meeting-1', title: 'Ward Council' }));
  const activeRecording = recorder.active.getValue();

  await emitAppState('background');

  expect(screen.getByText('Locking doesn’t stop your recording.')).toBeOnTheScreen();
  expect(recorder.active.getValue()).toBe(activeRecording);
});
