import { callDevApi } from '../support/devApi';
import { expect, openTab, test } from '../support/fixtures';
import {
  confirmRecording,
  denyMicrophone,
  getButton,
  simulateCall,
  startLiveMeeting,
  waitForElapsedSec,
} from '../support/recording';
import { captureLoadStates, captureScreen } from '../support/screenshots';

/** Each step of the fake processor, with the text that shows it has arrived. */
const PROCESSING_STEPS = [
  { name: 'waiting', step: { state: 'uploading' }, text: 'Waiting for the phone' },
  { name: 'queued', step: {}, text: 'Waiting to start' },
  { name: 'transcribing', step: {}, text: '62%' },
  { name: 'retrying', step: { state: 'transcribing', error: 'processing_failed' }, text: 'Trying again' },
  { name: 'failed', step: { state: 'failed', error: 'processing_failed' }, text: 'Something went wrong' },
  { name: 'discarded', step: { state: 'discarded' }, text: 'went ahead without' },
  { name: 'drafting', step: { state: 'drafting' }, text: 'Picking out decisions' },
  { name: 'ready', step: {}, text: 'The draft is ready' },
];

test('recorder', async ({ ward, openApp }) => {
  const meeting = await startLiveMeeting(ward);
  const page = await openApp(ward.people.bishop, meeting.url);
  await getButton(page, 'Record').click();
  await captureScreen(page, 'recorder-consent');
  await getButton(page, 'Everyone knows, start recording').click();
  await waitForElapsedSec(page, 4);
  await captureScreen(page, 'recorder-recording');

  await page.evaluate(() => localStorage.setItem('dev.freeBytes', '50000000'));
  await expect(page.getByText('Your phone is almost full').last()).toBeVisible();
  await captureScreen(page, 'recorder-low-storage');
  await page.evaluate(() => localStorage.removeItem('dev.freeBytes'));

  await simulateCall(page);
  await captureScreen(page, 'recorder-interrupted');
  await getButton(page, 'Resume').click();
  await getButton(page, 'Back to the agenda').click();
  await captureScreen(page, 'recorder-bar');

  await meeting.startOffRecordItem();
  await expect(getButton(page, 'Recording paused')).toBeVisible();
  await captureScreen(page, 'recorder-off-record');
  await meeting.startOpenItem();
  await getButton(page, 'Resume recording').click();
  await expect(getButton(page, 'Recording Ward Council')).toBeVisible();

  await page.goto('/');
  await expect(getButton(page, 'Unfinished recording found')).toBeVisible();
  await captureScreen(page, 'recorder-recovered-bar');
  await getButton(page, 'Unfinished recording found').click();
  await captureScreen(page, 'processing-recovered');

  await page.route('**/recordings/*/upload', (route) =>
    route.fulfill({
      status: 413,
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { error: 'audio_too_large' },
    }),
  );
  await getButton(page, 'Upload recording').click();
  await expect(page.getByText('couldn’t be uploaded')).toBeVisible();
  await captureScreen(page, 'processing-refused');

  await page.unrouteAll();
  await page.route('**/objects/*', () => undefined);
  await page.context().setOffline(true);
  await getButton(page, 'Retry').click();
  await captureScreen(page, 'processing-local');
  await page.context().setOffline(false);
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeVisible();
  await captureScreen(page, 'processing-uploading');
  await openTab(page, 'Search');
  await captureScreen(page, 'recorder-uploading-bar');
});

test('denied microphone', async ({ ward, openApp }) => {
  const page = await openApp(ward.people.bishop, (await startLiveMeeting(ward)).url);
  await denyMicrophone(page);
  await confirmRecording(page);
  await expect(getButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'recorder-denied');
});

test('what other viewers see', async ({ ward, openApp }) => {
  const meeting = await startLiveMeeting(ward);
  await meeting.createRecording();
  const page = await openApp(ward.people.councilMember, meeting.url);
  await expect(page.getByText('This meeting is being recorded')).toBeVisible();
  await captureScreen(page, 'recorder-viewer');
  await meeting.startOffRecordItem();
  await expect(page.getByText('Still recording')).toBeVisible();
  await captureScreen(page, 'recorder-still-recording');
});

test('processing', async ({ ward, openApp }) => {
  const meeting = await startLiveMeeting(ward);
  await meeting.end();
  const page = await openApp(ward.people.president, `${meeting.url}/processing`);
  await expect(page.getByText('No recordings')).toBeVisible();
  await captureScreen(page, 'processing-empty');

  const recordingId = await meeting.createRecording();
  for (const { name, step, text } of PROCESSING_STEPS) {
    await callDevApi('POST', `/recordings/${recordingId}/step`, step);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `processing-${name}`);
  }
  await captureLoadStates(page, 'processing', { hasNoAccessState: true });
});

test('processing without speech', async ({ ward, openApp }) => {
  const meeting = await startLiveMeeting(ward);
  await meeting.end();
  await callDevApi('POST', `/recordings/${await meeting.createRecording()}/step`, {
    state: 'ready',
    hasSpeech: false,
  });
  const page = await openApp(ward.people.bishop, `${meeting.url}/processing`);
  await expect(page.getByText('No speech was heard')).toBeVisible();
  await captureScreen(page, 'processing-no-speech');
});

test('player, deletion and late audio', async ({ ward, openApp }) => {
  const meeting = await startLiveMeeting(ward);
  await meeting.end();
  await meeting.uploadSpeech();
  const page = await openApp(ward.people.bishop, `${meeting.url}/review`);
  await page.getByRole('slider', { name: 'Position' }).click();
  await page.getByRole('group', { name: 'Audio player' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'recorder-player');
  await getButton(page, 'Recording options').click();
  await captureScreen(page, 'recorder-menu');
  await getButton(page, 'Delete recording').click();
  await captureScreen(page, 'recorder-delete');

  await meeting.acceptDraftEntries();
  await meeting.approve();
  await callDevApi('POST', `/recordings/${await meeting.createRecording()}/step`, { state: 'uploaded' });
  await page.goto(`${meeting.url}/processing`);
  await expect(page.getByText('An admin must reopen the meeting')).toBeVisible();
  await captureScreen(page, 'processing-late');
});
