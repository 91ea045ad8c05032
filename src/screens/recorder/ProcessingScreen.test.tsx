import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { MeetingStatus } from '../../lib/api/meetings';
import type { Recording } from '../../lib/api/recordings';
import { RecorderProvider } from '../../lib/recording/RecorderProvider';
import type { ScreenProps } from '../../navigation/types';
import { createFakeServices } from '../../testing/createFakeServices';
import { createErrorHandler, type FakeHandlers } from '../../testing/fakeApi';
import { OTHER_MEMBER_ID } from '../../testing/fixtures';
import { buildAgenda, MEETING_ID } from '../../testing/meetingFixtures';
import { buildRecording, RECORDING_ID, storeLocalRecording } from '../../testing/recordingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { ProcessingScreen } from './ProcessingScreen';
import { RecordingBar } from './RecordingBar';

const FAILED = { state: 'failed', error: 'processing_failed', hasSpeech: null, canRetry: true } as const;

type RenderOptions = Parameters<typeof renderScreen>[1] & { status?: MeetingStatus };

function ScreenWithBar(props: ScreenProps<'Processing'>) {
  return (
    <>
      <ProcessingScreen {...props} />
      <RecordingBar />
    </>
  );
}

function renderProcessing(
  recording: Partial<Recording>,
  { status = 'processing', ...options }: RenderOptions = {},
) {
  return renderScreen(ScreenWithBar, {
    params: { meetingId: MEETING_ID },
    wrapper: RecorderProvider,
    ...options,
    handlers: {
      'GET /meetings/{meeting_id}/agenda': buildAgenda({ status }),
      'GET /meetings/{meeting_id}/recordings': { items: [buildRecording(recording)] },
      ...options.handlers,
    },
  });
}

async function renderLocalRecording(status: 'capturing' | 'queued', handlers?: FakeHandlers) {
  const services = createFakeServices();
  await storeLocalRecording(services, { status });
  return renderProcessing({ state: 'local' }, { services, handlers });
}

async function pressButton(name: string) {
  await userEvent.press((await screen.findAllByRole('button', { name })).at(-1)!);
}

test.each<[Partial<Recording>, string, RegExp]>([
  [{ state: 'local', startedBy: OTHER_MEMBER_ID }, 'Uploading, current step', /Ask Maria Santos to open/],
  [{ state: 'uploaded' }, 'Transcribing, current step', /Waiting to start/],
  [{ state: 'transcribing', progressPercent: 62 }, 'Transcribing, current step', /62%/],
  [{ state: 'transcribing', error: 'processing_failed' }, 'Transcribing, current step', /Trying again/],
  [{ state: 'drafting' }, 'Drafting, current step', /Picking out decisions/],
  [{ state: 'ready' }, 'Ready, done', /draft is ready/],
  [{ state: 'ready', hasSpeech: false }, 'Ready, done', /No speech was heard/],
  [{ ...FAILED, error: 'audio_unreadable' }, 'Transcribing, failed', /no audio that can be read/],
])('%j shows "%s"', async (recording, expectedStep, expectedDetail) => {
  await renderProcessing(recording);

  expect(await screen.findByText(expectedDetail)).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: expectedStep })).toBeOnTheScreen();
});

test('Ready leads to the review', async () => {
  const { onNavigate } = await renderProcessing({}, { status: 'review' });

  await pressButton('Review minutes');

  expect(onNavigate).toHaveBeenCalledWith('Review', { meetingId: MEETING_ID });
});

test('Retry asks the server to process it again', async () => {
  const { api } = await renderProcessing(FAILED, {
    handlers: { 'POST /recordings/{recording_id}/retry': buildRecording() },
  });

  await pressButton('Retry');

  expect(api.getRequests('POST /recordings/{recording_id}/retry')).toHaveLength(1);
});

test('a member is led to read the draft', async () => {
  await renderProcessing({}, { role: 'member', status: 'review' });

  expect(await screen.findByRole('button', { name: 'Read the draft' })).toBeOnTheScreen();
});

test('a member is not offered Retry', async () => {
  await renderProcessing(FAILED, { role: 'member' });

  await screen.findByText(/Something went wrong/);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a leader can continue without a recording that has not arrived', async () => {
  const handlers = { 'POST /recordings/{recording_id}/discard': buildRecording() };
  const { api } = await renderProcessing({ state: 'local' }, { handlers });

  await pressButton('Don’t wait for this recording');
  await pressButton('Continue without it');

  expect(api.getRequests('POST /recordings/{recording_id}/discard')).toHaveLength(1);
});

test('offline, it says that the recording is saved on the phone', async () => {
  const { setOnline } = await renderLocalRecording('queued');

  await setOnline(false);

  expect(await screen.findByText(/It uploads when you’re back online/)).toBeOnTheScreen();
});

test('a recovered recording plays from the phone', async () => {
  const { services } = await renderLocalRecording('capturing');

  await pressButton('Listen');

  expect(services.playback.openPlayer).toHaveBeenCalledWith(`file:///${RECORDING_ID}.aac`, expect.anything());
});

test('deleting a recovered recording also tells the server not to wait for it', async () => {
  const { services, getQueuedMutations } = await renderLocalRecording('capturing');

  await pressButton('Delete from this phone');
  await pressButton('Delete');

  await waitFor(() => expect(services.audioFiles.files.size).toBe(0));
  expect(getQueuedMutations().at(-1)).toMatchObject({ endpoint: 'DELETE /recordings/{recording_id}' });
});

test('audio on the phone is shown after access to its meeting is lost', async () => {
  const refuse = createErrorHandler(403, 'not_visible');

  await renderLocalRecording('queued', {
    'GET /meetings/{meeting_id}/agenda': refuse,
    'GET /meetings/{meeting_id}/recordings': refuse,
    'POST /recordings': refuse,
  });

  expect(await screen.findByText(/no longer have access.*still on this phone/)).toBeOnTheScreen();
});

test('the uploader of late audio is told that an admin must reopen the meeting', async () => {
  const late = buildRecording({ state: 'uploaded', isAwaitingReopening: true });

  await renderLocalRecording('queued', {
    'GET /meetings/{meeting_id}/recordings': { items: [late] },
    'POST /recordings': () => late,
    'PUT /recordings/{recording_id}/upload': { missingParts: [] },
    'POST /recordings/{recording_id}/complete': late,
  });

  expect(await screen.findByRole('button', { name: 'Recording uploaded after approval' })).toBeOnTheScreen();
  expect(await screen.findByText(/An admin must reopen the meeting/)).toBeOnTheScreen();
});
