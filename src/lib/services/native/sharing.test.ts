import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';
import { deleteStaleTemporaryFiles, DELETION_DELAY_MS } from './temporaryFiles';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.useFakeTimers();

async function shareCsvFile(fileName = 'callings.csv') {
  await sharing.shareFile({ fileName, mimeType: 'text/csv', content: 'a,b' });
  return new File(String(jest.mocked(shareAsync).mock.lastCall?.[0]));
}

test('shareText opens the share sheet', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });
  await sharing.shareText('ABC234');

  expect(share).toHaveBeenCalledWith({ message: 'ABC234' });
});

test('the file is still readable after the share sheet closes', async () => {
  const file = await shareCsvFile();

  expect(await file.text()).toBe('a,b');
});

test('the file is deleted after the delay', async () => {
  const file = await shareCsvFile();
  jest.advanceTimersByTime(DELETION_DELAY_MS);

  expect(file.exists).toBe(false);
});

test('a launch deletes only the files whose delay has passed', async () => {
  const staleFile = await shareCsvFile();
  const launchTimeMs = Date.now() + DELETION_DELAY_MS;
  jest.clearAllTimers();
  jest.setSystemTime(launchTimeMs);
  const recentFile = await shareCsvFile();
  deleteStaleTemporaryFiles();
  jest.advanceTimersByTime(1);

  expect([staleFile.exists, recentFile.exists]).toEqual([false, true]);
});

test.each([
  ['Réunion 1/10: #2.csv', 'Réunion 1-10- -2.csv'],
  [`${'a'.repeat(300)}.csv`, `${'a'.repeat(60)}.csv`],
])('file name %# is made valid', async (fileName, expectedName) => {
  expect((await shareCsvFile(fileName)).name).toBe(expectedName);
});
