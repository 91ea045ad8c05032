import { ids } from './ids';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));

test("createUuid uses the platform's secure generator", () => {
  expect(ids.createUuid()).toBe('native-uuid');
});
