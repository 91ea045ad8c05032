import Constants from 'expo-constants';

import { readBuildConfig } from './config';

jest.mock('expo-constants', () => ({ expoConfig: null }));

afterEach(() => jest.restoreAllMocks());

function setExtra(extra: Record<string, string>) {
  jest.replaceProperty(Constants, 'expoConfig', { name: 'Test', slug: 'test', version: '1.2.0', extra });
}

test('reads the API address and the version', () => {
  setExtra({ apiUrl: 'https://api.test' });

  expect(readBuildConfig()).toEqual({ apiUrl: 'https://api.test', appVersion: '1.2.0' });
});

test('a missing API address names API_URL', () => {
  setExtra({});

  expect(readBuildConfig).toThrow('API_URL');
});
