import { fireEvent, screen } from '@testing-library/react-native';

import { buildMember, buildSeries } from '../../testing/fixtures';
import { renderScreen } from '../../testing/renderScreen';
import { MeetingAudience } from './MeetingAudience';

test('names the series’ members with accounts, and the admins', async () => {
  await renderScreen(() => <MeetingAudience seriesId="series-council" />, {
    handlers: {
      'GET /series': [buildSeries({ memberIds: ['inside', 'nonuser', 'deactivated'] })],
      'GET /members': [
        buildMember({ id: 'inside', displayName: 'Person inside' }),
        buildMember({ id: 'admin', displayName: 'Person admin', role: 'admin' }),
        buildMember({ id: 'outside', displayName: 'Person outside' }),
        buildMember({ id: 'nonuser', displayName: 'Person nonuser', hasAccount: false }),
        buildMember({ id: 'deactivated', displayName: 'Person deactivated', active: false }),
      ],
    },
  });

  await fireEvent.press(await screen.findByRole('button', { name: /Who can see this/ }));

  expect(screen.getAllByText(/^Person/).map(({ props }) => props.children)).toEqual([
    'Person inside',
    'Person admin',
  ]);
});

test('leads an admin to the series’ members', async () => {
  const { onNavigate } = await renderScreen(() => <MeetingAudience seriesId="series-council" />, {
    role: 'admin',
  });
  await fireEvent.press(await screen.findByRole('button', { name: /Who can see this/ }));

  await fireEvent.press(screen.getByRole('button', { name: 'Choose who attends' }));

  expect(onNavigate).toHaveBeenCalledWith('SeriesEditor', { seriesId: 'series-council' });
});
