import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { createNetwork } from './network';

function subscribeListener() {
  const listener = jest.fn();
  createNetwork('https://api.test').subscribe(listener);
  return listener;
}

function emitState(state: { isConnected: boolean | null; isInternetReachable?: boolean }) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
}

test('the reachability probe goes to the API', () => {
  createNetwork('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.test/health/live' }),
  );
});

test.each([
  ['an unreachable server', { isConnected: true, isInternetReachable: false }],
  ['an unknown connection', { isConnected: null }],
])('%s counts as online', (_name, state) => {
  const listener = subscribeListener();
  emitState(state);

  expect(listener).toHaveBeenCalledWith(true);
});

test('only changes are reported', () => {
  const listener = subscribeListener();
  [true, true, false, false, true].forEach((isConnected) => emitState({ isConnected }));

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('the state is refreshed on return to the foreground', () => {
  subscribeListener();
  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
