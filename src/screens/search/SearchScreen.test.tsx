import { fireEvent, screen } from '@testing-library/react-native';

import type { SearchResult, SearchResults } from '../../lib/api/search';
import { createErrorHandler, type FakeHandlers } from '../../testing/fakeApi';
import { renderScreen } from '../../testing/renderScreen';
import { SearchScreen } from './SearchScreen';

function buildTranscriptResults(text: string, { startSec = 95, hasMore = false } = {}): SearchResults {
  const emptyGroup = { items: [], hasMore: false };
  const result: SearchResult = {
    kind: 'transcript',
    sourceId: 'recording-1',
    snippet: { text, highlights: [] },
    meetingId: 'meeting-1',
    meetingTitle: 'Ward Council',
    meetingStartsAt: '2027-01-03T15:00:00Z',
    startSec,
    assigneeId: null,
    status: null,
  };
  return {
    meetings: emptyGroup,
    decisions: emptyGroup,
    actionItems: emptyGroup,
    transcripts: { items: [result], hasMore },
  };
}

async function renderSearch(handler: FakeHandlers['GET /search']) {
  const result = await renderScreen(SearchScreen, { handlers: { 'GET /search': handler } });
  await typeQuery('boiler');
  return result;
}

function typeQuery(text: string) {
  return fireEvent.changeText(screen.getByLabelText('Search'), text);
}

test('a transcript result opens at its moment', async () => {
  const { onNavigate } = await renderSearch(buildTranscriptResults('The boiler failed.'));
  await fireEvent.press(await screen.findByText('At 1:35'));
  expect(onNavigate).toHaveBeenCalledWith('Transcript', {
    meetingId: 'meeting-1',
    recordingId: 'recording-1',
    startSec: 95,
  });
});

test('Show more appends the next page of its group', async () => {
  await renderSearch(({ query }) =>
    query.offset === 1
      ? buildTranscriptResults('The boiler is fixed.', { startSec: 900 })
      : buildTranscriptResults('The boiler failed.', { hasMore: true }),
  );
  await fireEvent.press(await screen.findByRole('button', { name: 'Show more from transcripts' }));
  expect(await screen.findByText('The boiler is fixed.')).toBeOnTheScreen();
  expect(screen.getByText('The boiler failed.')).toBeOnTheScreen();
});

test('offline, an earlier result is found despite a typing error', async () => {
  const { setOnline } = await renderSearch(buildTranscriptResults('The boiler failed.'));
  await screen.findByText('The boiler failed.');
  await setOnline(false);
  await typeQuery('piano');
  await screen.findByText('No results for “piano”');
  await typeQuery('boiller');
  expect(await screen.findByText('The boiler failed.')).toBeOnTheScreen();
});

test('a failed search says that it covers only the phone', async () => {
  await renderSearch(createErrorHandler(503, 'unavailable'));
  expect(await screen.findByText('Searching only what’s saved on your phone')).toBeOnTheScreen();
});

test('a slow search keeps the previous results and shows a spinner', async () => {
  await renderSearch(({ query }) =>
    query.q === 'boiler' ? buildTranscriptResults('The boiler failed.') : new Promise(() => {}),
  );
  await screen.findByText('The boiler failed.');
  await typeQuery('boiler room');
  expect(await screen.findByRole('progressbar', {}, { timeout: 10_000 })).toBeOnTheScreen();
  expect(screen.getByText('The boiler failed.')).toBeOnTheScreen();
});
