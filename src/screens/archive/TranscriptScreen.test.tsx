import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { OTHER_MEMBER_ID } from '../../testing/fixtures';
import { buildAgenda, MEETING_ID } from '../../testing/meetingFixtures';
import {
  buildMinutesHandlers,
  buildTranscript,
  type MinutesRecords,
  RECORDING_ID,
} from '../../testing/minutesFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { TranscriptScreen } from './TranscriptScreen';

const TRANSCRIPT = buildTranscript(['Good morning.', 'We will serve chili.', 'Thank you all.']);

async function renderTranscript(records: MinutesRecords = {}, role: 'leader' | 'member' = 'leader') {
  const handlers = buildMinutesHandlers({ transcripts: [TRANSCRIPT], ...records });
  const rendered = await renderScreen(TranscriptScreen, {
    params: { meetingId: MEETING_ID },
    role,
    handlers,
  });
  await screen.findByText('Good morning.');
  return rendered;
}

test('tapping a line plays from it', async () => {
  const { services } = await renderTranscript();

  await userEvent.press(screen.getByText('We will serve chili.'));

  await waitFor(() => expect(services.playback.player.seekTo).toHaveBeenCalledWith(5));
});

test('the current line follows the player', async () => {
  const { services } = await renderTranscript();
  await userEvent.press(screen.getByText('We will serve chili.'));
  await waitFor(() => expect(services.playback.player.play).toHaveBeenCalled());

  await act(async () => services.playback.getListeners().onStatus({ positionSec: 11, isPlaying: true }));

  expect(screen.getByRole('button', { name: /Thank you all/ })).toHaveProp('aria-current', true);
});

test('searching keeps only the matching lines', async () => {
  await renderTranscript();

  await fireEvent.changeText(screen.getByLabelText('Find in transcript'), 'CHILI');

  expect(screen.getByText('We will serve chili.')).toBeOnTheScreen();
  expect(screen.queryByText('Good morning.')).toBeNull();
});

test('a named speaker appears on each of their lines', async () => {
  await renderTranscript();

  await userEvent.press(screen.getAllByRole('button', { name: 'Name Speaker 1' })[0]!);
  await fireEvent.changeText(screen.getByLabelText('Or a guest’s name'), 'President Hale');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getAllByText('President Hale')).toHaveLength(2);
});

test('a member sees speakers’ names and cannot change them', async () => {
  const speakerNames = [{ speaker: 'Speaker 2', memberId: OTHER_MEMBER_ID, guestName: null }];

  await renderTranscript({ transcripts: [{ ...TRANSCRIPT, speakerNames }] }, 'member');

  expect(await screen.findByText('Maria Santos')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Name / })).toBeNull();
});

test('a line becomes an entry that keeps its moment', async () => {
  const { getQueuedMutations } = await renderTranscript();

  await userEvent.press(screen.getByRole('button', { name: 'Add the line at 0:05 to the minutes' }));
  await userEvent.press(screen.getByRole('button', { name: 'Add to minutes' }));

  expect(getQueuedMutations()[0]?.body).toMatchObject({
    text: 'We will serve chili.',
    review: 'accepted',
    recordingId: RECORDING_ID,
    startSec: 5,
  });
});

test('approved minutes take no more lines', async () => {
  await renderTranscript({ agenda: buildAgenda({ status: 'approved' }) });

  expect(screen.queryByRole('button', { name: /^Add the line/ })).toBeNull();
});

test('a second recording has its own transcript', async () => {
  await renderTranscript({ transcripts: [TRANSCRIPT, buildTranscript(['After the break.'], 'recording-2')] });

  await userEvent.press(screen.getByRole('radio', { name: 'Recording 2' }));

  expect(screen.getByText('After the break.')).toBeOnTheScreen();
});

test('a meeting without a transcript says so', async () => {
  await renderScreen(TranscriptScreen, {
    params: { meetingId: MEETING_ID },
    handlers: buildMinutesHandlers({}),
  });

  expect(await screen.findByText('No transcript')).toBeOnTheScreen();
});

test('the stored cache holds the agenda and no transcript', async () => {
  const { session } = await renderTranscript();
  const getStoredCache = () => JSON.stringify(session.store.getState().cache);

  await waitFor(() => expect(getStoredCache()).toContain('Youth temple trip'), { timeout: 5000 });

  expect(getStoredCache()).not.toContain('chili');
});
