import { act, screen, userEvent } from '@testing-library/react-native';
import { useEffect } from 'react';

import * as components from '../../components';
import { useRecorder } from '../../lib/recording/hooks';
import { RecorderProvider, useRecordingControllers } from '../../lib/recording/RecorderProvider';
import type { ScreenProps } from '../../navigation/types';
import { buildAgenda, MEETING_ID } from '../../testing/meetingFixtures';
import { MEETING } from '../../testing/recorderHarness';
import { renderScreen } from '../../testing/renderScreen';
import { RecorderScreen } from './RecorderScreen';

jest.mock('../../components', () => {
  const actual = jest.requireActual('../../components');
  return { ...actual, Screen: jest.fn(actual.Screen) };
});

function StartedRecorderScreen(props: ScreenProps<'Recorder'>) {
  const { recorder, store } = useRecordingControllers();
  const hasStarted = useRecorder().active !== null || store.getValue().length > 0;
  useEffect(() => void recorder.start(MEETING), [recorder]);
  return hasStarted && <RecorderScreen {...props} />;
}

async function renderRecorder() {
  const view = await renderScreen(StartedRecorderScreen, {
    params: { meetingId: MEETING_ID },
    wrapper: RecorderProvider,
    handlers: { 'GET /meetings/{meeting_id}/agenda': buildAgenda({ status: 'live' }) },
  });
  await screen.findByRole('button', { name: 'Pause' });
  const emitAudio = (durationSec: number, levelDb?: number) =>
    act(async () => view.services.microphone.emitAudio(durationSec, levelDb));
  return { ...view, emitAudio };
}

test('the timer and the meter follow the microphone without rendering the screen', async () => {
  const { emitAudio } = await renderRecorder();
  await emitAudio(1);
  jest.mocked(components.Screen).mockClear();

  await emitAudio(64, -10);

  expect(screen.getByText('1:05')).toBeOnTheScreen();
  expect(screen.getByLabelText('Microphone level')).toHaveAccessibilityValue({ now: 100 });
  expect(components.Screen).not.toHaveBeenCalled();
});

test('Pause turns the microphone off and offers Resume', async () => {
  const { services } = await renderRecorder();

  await userEvent.press(screen.getByRole('button', { name: 'Pause' }));

  expect(await screen.findByRole('button', { name: 'Resume' })).toBeEnabled();
  expect(services.microphone.isRunning()).toBe(false);
});

test('an interruption is explained', async () => {
  const { services } = await renderRecorder();

  await act(async () => services.microphone.emitEnd('interrupted'));

  expect(await screen.findByText(/A call or another app interrupted it/)).toBeOnTheScreen();
});

test('sustained silence shows a warning', async () => {
  const { emitAudio } = await renderRecorder();

  await emitAudio(1, -160);
  await emitAudio(30, -160);

  expect(screen.getByText('No sound is coming in')).toBeOnTheScreen();
});

test('Stop leads to the upload', async () => {
  const { onNavigate } = await renderRecorder();

  await userEvent.press(screen.getByRole('button', { name: 'Stop' }));

  expect(onNavigate).toHaveBeenCalledWith('Processing', { meetingId: MEETING_ID });
});
