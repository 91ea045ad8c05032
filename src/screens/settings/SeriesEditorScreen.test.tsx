import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeHandlers } from '../../testing/fakeApi';
import { buildSeries, CURRENT_MEMBER_ID, OTHER_MEMBER_ID } from '../../testing/fixtures';
import { renderScreen } from '../../testing/renderScreen';
import { SeriesEditorScreen } from './SeriesEditorScreen';

async function renderEditor(seriesId?: string, handlers: FakeHandlers = {}) {
  const result = await renderScreen(SeriesEditorScreen, {
    role: 'admin',
    params: { seriesId },
    handlers: { 'GET /open-item-counts': [], 'PATCH /series/{series_id}': buildSeries(), ...handlers },
  });
  await screen.findByRole('checkbox', { name: /Maria Santos/ });
  return result;
}

function pressSave() {
  return fireEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('queues a new series with its creator and without recording', async () => {
  const { getQueuedMutations } = await renderEditor();

  await fireEvent.changeText(screen.getByLabelText('Series name'), ' Youth Council ');
  await pressSave();

  expect(getQueuedMutations()).toMatchObject([
    { body: { name: 'Youth Council', memberIds: [CURRENT_MEMBER_ID], recordingAllowed: false } },
  ]);
});

test('requires a name', async () => {
  const { getQueuedMutations } = await renderEditor();

  await pressSave();

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(getQueuedMutations()).toEqual([]);
});

test('leaves recording off unless the admin confirms the policy', async () => {
  await renderEditor();

  await fireEvent(screen.getByRole('switch', { name: 'Allow recording' }), 'valueChange', true);
  await fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(screen.getByRole('switch', { name: 'Allow recording' })).not.toBeChecked();
});

test('sends only the changed fields', async () => {
  const { api, onNavigate } = await renderEditor('series-council');

  await fireEvent.changeText(screen.getByLabelText('Series name'), 'Branch Council');
  await pressSave();

  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith('GO_BACK'));
  expect(api.getRequests('PATCH /series/{series_id}')[0]?.body).toEqual({ name: 'Branch Council' });
});

test('offers a handover of only this series’ items', async () => {
  await renderEditor('series-council', {
    'GET /open-item-counts': [
      { memberId: OTHER_MEMBER_ID, seriesId: 'series-council', itemCount: 2 },
      { memberId: OTHER_MEMBER_ID, seriesId: null, itemCount: 5 },
    ],
  });

  await fireEvent.press(screen.getByRole('checkbox', { name: /Maria Santos/ }));
  await pressSave();

  expect(await screen.findByText(/Maria Santos has 2 open action items from Ward Council/)).toBeOnTheScreen();
});
