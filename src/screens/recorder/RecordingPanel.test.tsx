import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Meeting } from '../../lib/api/meetings';
import type { Recording } from '../../lib/api/recordings';
import { RecorderProvider } from '../../lib/recording/RecorderProvider';
import { buildSeries, OTHER_MEMBER_ID } from '../../testing/fixtures';
import { buildAgenda, buildAgendaItem, MEETING_ID } from '../../testing/meetingFixtures';
import { buildRecording } from '../../testing/recordingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { RecordingBar } from './RecordingBar';
import { RecordingPanel } from './RecordingPanel';

const OFF_RECORD_ITEM = buildAgendaItem({ id: 'welfare', offRecord: true });

interface PanelOptions {
  meeting?: Partial<Meeting>;
  recordings?: Recording[];
  role?: 'leader' | 'member';
  recordingAllowed?: boolean;
}

function PanelScreen() {
  return (
    <>
      <RecordingPanel meetingId={MEETING_ID} />
      <RecordingBar />
    </>
  );
}

function buildLiveAgenda(meeting: Partial<Meeting> = {}) {
  return buildAgenda({ status: 'live', recordingEnabled: true, ...meeting }, [OFF_RECORD_ITEM]);
}

function buildRemoteCapture(captureState: Recording['captureState']) {
  return buildRecording({ state: 'local', startedBy: OTHER_MEMBER_ID, captureState });
}

async function renderPanel({ meeting, recordings = [], role, recordingAllowed = true }: PanelOptions = {}) {
  const view = await renderScreen(PanelScreen, {
    role,
    wrapper: RecorderProvider,
    handlers: {
      'GET /series': [buildSeries({ recordingAllowed })],
      'GET /meetings/{meeting_id}/agenda': buildLiveAgenda(meeting),
      'GET /meetings/{meeting_id}/recordings': { items: recordings },
    },
  });
  await waitFor(() => expect(view.session.queryClient.isFetching()).toBe(0));

  async function changeMeeting(changes: Partial<Meeting>) {
    view.api.setHandlers({ 'GET /meetings/{meeting_id}/agenda': buildLiveAgenda(changes) });
    await act(() => view.session.queryClient.invalidateQueries());
  }
  return { ...view, changeMeeting };
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function startRecording() {
  await pressButton('Record');
  await pressButton('Everyone knows, start recording');
}

test.each<[string, PanelOptions]>([
  ['the series does not allow it', { recordingAllowed: false }],
  ['the meeting does not enable it', { meeting: { recordingEnabled: false } }],
  ['the meeting has not started', { meeting: { status: 'scheduled' } }],
  ['the current item is off the record', { meeting: { currentItemId: OFF_RECORD_ITEM.id } }],
  ['the user is a member', { role: 'member' }],
])('Record is absent when %s', async (_condition, options) => {
  await renderPanel(options);

  expect(screen.queryByRole('button', { name: 'Record' })).toBeNull();
});

test('the microphone stays off until the user confirms that everyone knows', async () => {
  const { services } = await renderPanel();

  await pressButton('Record');

  expect(screen.getByText('Does everyone know?')).toBeOnTheScreen();
  expect(services.microphone.requestPermission).not.toHaveBeenCalled();
});

test('confirming starts recording and opens the recorder', async () => {
  const { services, onNavigate } = await renderPanel();

  await startRecording();

  expect(services.microphone.isRunning()).toBe(true);
  expect(onNavigate).toHaveBeenCalledWith('Recorder', { meetingId: MEETING_ID });
});

test('a denied microphone links to the system settings', async () => {
  const { services, getQueuedMutations } = await renderPanel();
  services.microphone.requestPermission.mockResolvedValue(false);

  await startRecording();
  await pressButton('Open Settings');

  expect(services.systemSettings.open).toHaveBeenCalled();
  expect(getQueuedMutations()).toEqual([]);
});

test('a microphone that fails to start is explained', async () => {
  const { services } = await renderPanel();
  services.microphone.prepareChunk.mockRejectedValue(new Error('busy'));

  await startRecording();

  expect(await screen.findByText(/Recording couldn’t start/)).toBeOnTheScreen();
});

test('a member sees who is recording', async () => {
  await renderPanel({ role: 'member', recordings: [buildRemoteCapture('recording')] });

  expect(await screen.findByText('On Maria Santos’s phone.')).toBeOnTheScreen();
});

test.each([
  ['recording', 'Still recording'],
  ['paused', 'Off the record'],
] as const)(
  'during an off-record item, a phone that reports %s shows "%s"',
  async (captureState, expectedText) => {
    await renderPanel({
      meeting: { currentItemId: OFF_RECORD_ITEM.id },
      recordings: [buildRemoteCapture(captureState)],
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('an off-record item pauses the recorder, which then waits for Resume', async () => {
  const { services, changeMeeting } = await renderPanel();
  await startRecording();

  await changeMeeting({ currentItemId: OFF_RECORD_ITEM.id });
  expect(await screen.findByRole('button', { name: 'Recording paused' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Resume recording' })).toBeNull();
  await changeMeeting({ currentItemId: null });
  expect(services.microphone.isRunning()).toBe(false);
  await pressButton('Resume recording');

  expect(services.microphone.isRunning()).toBe(true);
});

test('ending the meeting stops the recorder', async () => {
  const { services, changeMeeting } = await renderPanel();
  await startRecording();

  await changeMeeting({ status: 'processing' });

  expect(await screen.findByRole('button', { name: 'Recording waiting to upload' })).toBeOnTheScreen();
  expect(services.microphone.isRunning()).toBe(false);
});

test('signing out stops the recorder and keeps its audio queued', async () => {
  const { services } = await renderPanel();
  await startRecording();

  await screen.unmount();

  await waitFor(() =>
    expect(services.storage.setItem).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining('"queued"'),
    ),
  );
  expect(services.microphone.isRunning()).toBe(false);
});
