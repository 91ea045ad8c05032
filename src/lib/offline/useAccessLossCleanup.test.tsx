import { act, waitFor } from '@testing-library/react-native';

import { buildSeries } from '../../testing/fixtures';
import { renderScreen } from '../../testing/renderScreen';
import { useAccessLossCleanup } from './useAccessLossCleanup';

const CACHED_KEY = ['GET /meetings', {}];

function Cleanup() {
  useAccessLossCleanup();
  return null;
}

async function getCachedDataAfterSeriesChange(seriesList: ReturnType<typeof buildSeries>[]) {
  const { api, session } = await renderScreen(Cleanup);
  await waitFor(() => expect(session.queryClient.getQueryData(['GET /series', {}])).toBeDefined());
  session.queryClient.setQueryData(CACHED_KEY, { body: 'cached' });
  api.setHandlers({ 'GET /series': seriesList });
  await act(() => session.queryClient.invalidateQueries());
  return session.queryClient.getQueryData(CACHED_KEY);
}

test('leaving a series drops the cache', async () => {
  expect(await getCachedDataAfterSeriesChange([])).toBeUndefined();
});

test('joining a series keeps the cache', async () => {
  expect(await getCachedDataAfterSeriesChange([buildSeries(), buildSeries({ id: 'other' })])).toBeDefined();
});
