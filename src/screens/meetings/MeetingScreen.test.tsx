import { act, screen, waitFor } from '@testing-library/react-native';

import type { MeetingStatus } from '../../lib/api/meetings';
import { RecorderProvider } from '../../lib/recording/RecorderProvider';
import { buildAgenda, MEETING_ID } from '../../testing/meetingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { MeetingScreen } from './MeetingScreen';

const AGENDA_ENDPOINT = 'GET /meetings/{meeting_id}/agenda';

function renderMeeting(status: MeetingStatus) {
  return renderScreen(MeetingScreen, {
    params: { meetingId: MEETING_ID },
    wrapper: RecorderProvider,
    handlers: { [AGENDA_ENDPOINT]: buildAgenda({ status }), 'GET /meetings/{meeting_id}/draft-entries': [] },
  });
}

test('a meeting in review opens on its minutes', async () => {
  await renderMeeting('review');
  expect(await screen.findByRole('button', { name: /Approve minutes/ })).toBeOnTheScreen();
});

test('a processing meeting leads to its progress', async () => {
  const { onNavigate } = await renderMeeting('processing');
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('Processing', { meetingId: MEETING_ID }));
});

test('the agenda stays open when another leader ends the meeting', async () => {
  const { api, session } = await renderMeeting('live');
  await screen.findByRole('button', { name: 'Decision' });
  api.setHandlers({ [AGENDA_ENDPOINT]: buildAgenda({ status: 'review' }) });
  await act(() => session.queryClient.invalidateQueries());
  expect(await screen.findByText('This meeting has ended.')).toBeOnTheScreen();
});
