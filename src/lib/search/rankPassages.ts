import Fuse, { type FuseResult } from 'fuse.js';

import { getResultKey, type SearchKind, type SearchResult, type SearchResults } from '../api/search';
import type { Passage } from './cachedPassages';

const MAX_GROUP_SIZE = 15;
/** The share of a word's letters that may be wrong: one, from five letters on. */
const MATCH_THRESHOLD = 0.2;
const LEADING_CONTEXT_LENGTH = 60;
const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;

function buildSnippet(
  { item: { text }, matches = [] }: FuseResult<Passage>,
  words: string[],
): SearchResult['snippet'] {
  // Fuse also reports single letters that a word shares with the text.
  const minLength = Math.max(2, Math.min(...words.map(({ length }) => length)) - 1);
  const ranges = matches
    .flatMap(({ indices }) => indices)
    .map(([start, lastIndex]) => ({ start, end: lastIndex + 1 }))
    .filter(({ start, end }) => end - start >= minLength)
    .sort((first, second) => first.start - second.start);
  const cutIndex = text.lastIndexOf(' ', (ranges[0]?.start ?? 0) - LEADING_CONTEXT_LENGTH);
  if (cutIndex <= 0) return { text, highlights: ranges };
  // The ellipsis replaces the space at `cutIndex`.
  return {
    text: `…${text.slice(cutIndex + 1)}`,
    highlights: ranges.map(({ start, end }) => ({ start: start - cutIndex, end: end - cutIndex })),
  };
}

/** Returns the passages that hold every word of `query`, allowing for typing errors, best first. */
export function rankPassages(passages: readonly Passage[], query: string): SearchResults {
  const words = query.match(WORD_PATTERN) ?? [];
  const fuse = new Fuse(passages, {
    keys: ['text'],
    threshold: MATCH_THRESHOLD,
    ignoreLocation: true,
    ignoreDiacritics: true,
    includeMatches: true,
  });
  const matches = words.length > 0 ? fuse.search({ $and: words.map((word) => ({ text: word })) }) : [];

  function buildGroup(kind: SearchKind) {
    const resultsByKey = new Map<string, SearchResult>();
    for (const match of matches.filter(({ item }) => item.result.kind === kind)) {
      const key = getResultKey(match.item.result);
      if (resultsByKey.size < MAX_GROUP_SIZE && !resultsByKey.has(key)) {
        resultsByKey.set(key, { ...match.item.result, snippet: buildSnippet(match, words) });
      }
    }
    return { items: [...resultsByKey.values()], hasMore: false };
  }

  return {
    meetings: buildGroup('meeting'),
    decisions: buildGroup('decision'),
    actionItems: buildGroup('actionItem'),
    transcripts: buildGroup('transcript'),
  };
}
