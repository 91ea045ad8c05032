import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { MeetingStatus } from '../../lib/api/meetings';
import type { Recording } from '../../lib/api/recordings';
import { createErrorHandler } from '../../testing/fakeApi';
import { buildAgenda, MEETING_ID } from '../../testing/meetingFixtures';
import { buildRecording } from '../../testing/recordingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { RecordingList } from './RecordingList';

function ListScreen() {
  return <RecordingList meetingId={MEETING_ID} />;
}

async function renderList(recording: Partial<Recording> = {}, status: MeetingStatus = 'review') {
  const view = await renderScreen(ListScreen, {
    handlers: {
      'GET /meetings/{meeting_id}/agenda': buildAgenda({ status }),
      'GET /meetings/{meeting_id}/recordings': { items: [buildRecording(recording)] },
      'GET /recordings/{recording_id}/playback': { url: 'https://store.test/audio', expiresInSec: 900 },
      'DELETE /recordings/{recording_id}': () => undefined,
    },
  });
  await screen.findByText('Recording from 7:30 AM');
  return view;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test('a discarded recording offers to be used after all', async () => {
  await renderList({ state: 'discarded', canRetry: true });

  expect(await screen.findByRole('button', { name: 'Use this recording' })).toBeOnTheScreen();
});

test('Play opens the signed URL', async () => {
  const { services } = await renderList();

  await pressButton('Play');

  expect(services.playback.openPlayer).toHaveBeenCalledWith('https://store.test/audio', expect.anything());
});

test('a screen reader can move the position', async () => {
  await renderList();

  await fireEvent(screen.getByLabelText('Position'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByLabelText('Position')).toHaveAccessibilityValue({ text: '0:15 of 10:00' });
});

test('a failure to play is explained', async () => {
  const { api } = await renderList();
  api.setHandlers({ 'GET /recordings/{recording_id}/playback': createErrorHandler(410, 'audio_deleted') });

  await pressButton('Play');

  expect(await screen.findByText('The audio has been deleted.')).toBeOnTheScreen();
});

test('deleted audio has no player', async () => {
  await renderList({ hasAudio: false, isAudioDeleted: true }, 'approved');

  expect(screen.queryByRole('button', { name: 'Play' })).toBeNull();
});

test('kept audio shows its deletion date', async () => {
  await renderList({ deleteAfter: '2027-04-17T16:00:00Z' }, 'approved');

  expect(screen.getByText('The audio is kept until Apr 17, 2027.')).toBeOnTheScreen();
});

test('an approved meeting offers no deletion', async () => {
  await renderList({}, 'approved');

  expect(screen.queryByRole('button', { name: 'Recording options' })).toBeNull();
});

test.each([
  ['Delete the audio only', true],
  ['Delete recording', false],
])('"%s" sends keepTranscript=%s', async (action, keepTranscript) => {
  const { api } = await renderList();

  for (const name of ['Recording options', action, 'Delete']) await pressButton(name);

  expect(api.getRequests('DELETE /recordings/{recording_id}')).toMatchObject([{ query: { keepTranscript } }]);
});
