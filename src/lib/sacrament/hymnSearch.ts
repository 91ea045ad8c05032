import type { Hymn } from '../api/hymns';
import { MAX_LENGTH } from '../api/limits';
import { matchesQuery } from '../textFilter';

export type HymnChoice = Pick<Hymn, 'number' | 'title'>;

export const HYMN_NUMBER_MAX_LENGTH = 4;

/** Reads "193", "193 I Stand All Amazed" or a title alone. */
export function parseHymnText(text: string): HymnChoice {
  const [, digits, title = ''] = /^#?([1-9]\d{0,3})(?:[\s.:·–-]+(.*))?$/s.exec(text.trim()) ?? [];
  return {
    number: digits ? Number(digits) : null,
    title: (digits ? title : text.trim()).slice(0, MAX_LENGTH.title),
  };
}

/** Returns the matches in numerical order. Digits match the start of a hymn's number. */
export function searchHymns(hymns: readonly Hymn[], text: string): Hymn[] {
  const { number, title } = parseHymnText(text);
  return hymns
    .filter(
      (hymn) => String(hymn.number ?? '').startsWith(String(number ?? '')) && matchesQuery(hymn.title, title),
    )
    .sort(
      (first, second) =>
        (first.number ?? Infinity) - (second.number ?? Infinity) || first.title.localeCompare(second.title),
    );
}
