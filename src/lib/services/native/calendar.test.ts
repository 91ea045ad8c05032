import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { calendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  CalendarDialogResultActions: { saved: 'saved', done: 'done' },
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: false })),
}));

const event = { title: 'Council', location: 'Room 4', startsAt: new Date(1000), endsAt: new Date(2000) };

function mockPlatform(os: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', '17.0'],
  ['android', 34],
] as const)('%s %s opens the form without a permission prompt', async (os, version) => {
  mockPlatform(os, version);
  await calendar.addEvent(event);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Council',
    location: 'Room 4',
    startDate: event.startsAt,
    endDate: event.endsAt,
  });
});

test('a denied permission on iOS 16 resolves to false', async () => {
  mockPlatform('ios', '16.4');

  expect(await calendar.addEvent(event)).toBe(false);
});

test.each([
  ['saved', true],
  ['done', true],
  ['canceled', false],
])('the action "%s" resolves to %s', async (action, expectedResult) => {
  mockPlatform('ios', '18.0');
  (createEventInCalendarAsync as jest.Mock).mockResolvedValueOnce({ action });

  expect(await calendar.addEvent(event)).toBe(expectedResult);
});
