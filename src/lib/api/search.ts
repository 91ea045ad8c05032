import type { Schemas } from './endpoints';
import type { QueryState } from './queryState';
import { useApiQuery } from './useApiQuery';

export type SearchKind = Schemas['SearchKind'];
export type SearchResult = Schemas['SearchResult'];
export type SearchResults = Schemas['SearchResults'];

export const MAX_QUERY_LENGTH = 200;
export const MIN_QUERY_LENGTH = 2;
const NEXT_PAGE_SIZE = 15;

/** Each kind's field of `SearchResults`, in display order. */
export const SEARCH_GROUPS = [
  { kind: 'meeting', name: 'meetings' },
  { kind: 'decision', name: 'decisions' },
  { kind: 'actionItem', name: 'actionItems' },
  { kind: 'transcript', name: 'transcripts' },
] as const;

export type SearchGroupDefinition = (typeof SEARCH_GROUPS)[number];

export function getResultKey({ kind, sourceId, startSec }: Omit<SearchResult, 'snippet'>): string {
  return `${kind}:${sourceId}:${startSec}`;
}

/** The first results of every group. Search terms and snippets stay off the phone's storage. */
export function useSearch(text: string): QueryState<SearchResults> {
  return useApiQuery(
    'GET /search',
    { query: { q: text } },
    { isPersisted: false, keepsPreviousData: true, staleTimeMs: 0 },
  );
}

export function useSearchPage(text: string, kind: SearchKind, offset: number): QueryState<SearchResults> {
  return useApiQuery(
    'GET /search',
    { query: { q: text, kind, offset, limit: NEXT_PAGE_SIZE } },
    { isPersisted: false },
  );
}
