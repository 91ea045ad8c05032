import { QueryClient } from '@tanstack/react-query';

import { buildActionItem } from '../../testing/actionItemFixtures';
import type { SearchResult } from '../api/search';
import { listCachedPassages } from './cachedPassages';
import { rankPassages } from './rankPassages';

const MEETING_REQUEST = { path: { meeting_id: 'meeting-1' } };

function createCache(status: string) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const meeting = {
    id: 'meeting-1',
    title: 'Ward Council',
    status,
    minutesText: 'We met. The boiler failed.',
  };
  const entries = [
    { id: 'kept', kind: 'decision', review: 'accepted', text: 'Replace the boiler' },
    { id: 'rejected', kind: 'decision', review: 'rejected', text: 'Repair the boiler' },
  ];
  queryClient.setQueryData(['GET /meetings/{meeting_id}/agenda', MEETING_REQUEST], { body: { meeting } });
  queryClient.setQueryData(['GET /meetings/{meeting_id}/draft-entries', MEETING_REQUEST], { body: entries });
  return queryClient;
}

function listSnippets(queryClient: QueryClient, query: string) {
  const groups = Object.values(rankPassages(listCachedPassages(queryClient, []), query));
  return groups.flatMap(({ items }) => items.map(({ snippet }) => snippet.text));
}

function searchTitles(titles: string[], query: string) {
  const items = titles.map((title) => buildActionItem({ id: title, title }));
  return rankPassages(listCachedPassages(new QueryClient(), items), query).actionItems.items;
}

function listHighlights({ snippet: { text, highlights } }: SearchResult) {
  return highlights.map(({ start, end }) => text.slice(start, end));
}

test('finds the minutes and kept decisions of an approved meeting', () => {
  expect(listSnippets(createCache('approved'), 'boiler')).toEqual([
    'The boiler failed.',
    'Replace the boiler',
  ]);
});

test('finds no minutes or decisions before approval', () => {
  expect(listSnippets(createCache('review'), 'boiler')).toEqual([]);
});

test('finds nothing of a meeting that the server has since refused', () => {
  const queryClient = createCache('approved');
  queryClient.setQueryData(['GET /meetings/{meeting_id}/agenda', MEETING_REQUEST], { body: null });
  expect(listSnippets(queryClient, 'boiler')).toEqual([]);
});

test('requires every word, in any order, ignoring accents', () => {
  expect(searchTitles(['Call José Núñez', 'Call Ruth'], 'nunez call').map(listHighlights)).toEqual([
    ['Call', 'Núñez'],
  ]);
});

test('ranks an exact match above a near one', () => {
  const results = searchTitles(['Order chains', 'Order chairs'], 'chairs');
  expect(results.map(({ snippet }) => snippet.text)).toEqual(['Order chairs', 'Order chains']);
});

test('cuts the text before a distant match and keeps its highlight', () => {
  const [result] = searchTitles([`${'and so on '.repeat(20)}budget`], 'budget');
  expect([result?.snippet.text[0], listHighlights(result!)]).toEqual(['…', ['budget']]);
});

test('punctuation alone finds nothing', () => {
  expect(searchTitles(['Order chairs!'], '!(')).toEqual([]);
});
