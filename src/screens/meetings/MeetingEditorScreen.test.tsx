import { fireEvent, screen } from '@testing-library/react-native';

import { buildSeries } from '../../testing/fixtures';
import { buildAgenda, buildMeeting, MEETING_ID } from '../../testing/meetingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { MeetingEditorScreen } from './MeetingEditorScreen';

async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

test('a new admin’s first meeting creates its series first', async () => {
  const { getQueuedMutations } = await renderScreen(MeetingEditorScreen, {
    role: 'admin',
    handlers: { 'GET /series': [] },
  });
  await pressButton('Save');
  expect(getQueuedMutations()).toMatchObject([
    { endpoint: 'POST /series', body: { name: 'Ward Council', type: 'council' } },
    { endpoint: 'POST /meetings', body: { title: 'Ward Council', status: 'scheduled' } },
  ]);
});

test('the type narrows the series, which names the meeting', async () => {
  const bishopric = buildSeries({ id: 'series-bishopric', name: 'Bishopric', type: 'presidency' });
  await renderScreen(MeetingEditorScreen, { handlers: { 'GET /series': [buildSeries(), bishopric] } });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Presidency' }));
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Bishopric');
});

test('saving leads to the new meeting', async () => {
  const { onNavigate } = await renderScreen(MeetingEditorScreen);
  await pressButton('Save as draft');
  expect(onNavigate).toHaveBeenCalledWith('Meeting', { meetingId: expect.any(String) });
});

test('a meeting needs a title', async () => {
  const { getQueuedMutations } = await renderScreen(MeetingEditorScreen);
  await fireEvent.changeText(await screen.findByLabelText('Title'), ' ');
  await pressButton('Save');
  expect(screen.getByText('Give the meeting a title.')).toBeOnTheScreen();
  expect(getQueuedMutations()).toEqual([]);
});

test('moving a meeting across daylight saving keeps its local time', async () => {
  const { getQueuedMutations } = await renderScreen(MeetingEditorScreen, {
    params: { meetingId: MEETING_ID },
    handlers: { 'GET /meetings/{meeting_id}/agenda': buildAgenda({ startsAt: '2027-03-07T16:00:00Z' }) },
  });
  await pressButton(/^Date/);
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2027, 2, 14));
  await pressButton('Save');
  expect(getQueuedMutations().map(({ body }) => body)).toEqual([{ startsAt: '2027-03-14T15:00:00.000Z' }]);
});

test('a leader in no series is told whom to ask', async () => {
  await renderScreen(MeetingEditorScreen, { handlers: { 'GET /series': [] } });
  expect(await screen.findByText(/Ask your admin to add you/)).toBeOnTheScreen();
});

test('a date on which the series already meets offers that meeting', async () => {
  const { onNavigate } = await renderScreen(MeetingEditorScreen, {
    handlers: {
      'GET /meetings': { items: [buildMeeting({ startsAt: '2099-01-12T02:00:00Z' })], nextCursor: null },
    },
  });
  await pressButton(/^Date/);
  await fireEvent(screen.getByTestId('date-picker'), 'confirm', new Date(2099, 0, 11));
  await pressButton('Open that meeting');
  expect(onNavigate).toHaveBeenCalledWith('Meeting', { meetingId: MEETING_ID });
});
