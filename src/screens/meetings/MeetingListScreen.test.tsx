import { fireEvent, screen } from '@testing-library/react-native';

import { buildSeries } from '../../testing/fixtures';
import { buildMeeting } from '../../testing/meetingFixtures';
import { renderScreen } from '../../testing/renderScreen';
import { MeetingListScreen } from './MeetingListScreen';

const items = [
  buildMeeting({ id: 'missed', title: 'Missed council', startsAt: '2020-01-05T15:00:00Z' }),
  buildMeeting({ id: 'council', title: 'Next council', startsAt: '2099-01-04T15:00:00Z' }),
  buildMeeting({
    id: 'bishopric',
    title: 'Next bishopric',
    startsAt: '2099-01-06T15:00:00Z',
    seriesId: 'series-bishopric',
  }),
];

async function renderList() {
  const context = await renderScreen(MeetingListScreen, {
    handlers: {
      'GET /series': [buildSeries(), buildSeries({ id: 'series-bishopric', name: 'Bishopric' })],
      'GET /meetings': { items, nextCursor: null },
    },
  });
  await screen.findByText('Next council');
  return context;
}

test('the series filter works offline', async () => {
  const { setOnline } = await renderList();
  await setOnline(false);
  await fireEvent.press(screen.getByRole('radio', { name: 'Bishopric' }));
  expect(screen.getByText('Next bishopric')).toBeOnTheScreen();
  expect(screen.queryByText('Next council')).toBeNull();
});

test('a past meeting that never started says so', async () => {
  await renderList();
  await fireEvent.press(screen.getByRole('tab', { name: 'Past' }));
  expect(await screen.findByRole('button', { name: /Missed council.*Never started/ })).toBeOnTheScreen();
});
