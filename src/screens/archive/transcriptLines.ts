import type { Segment } from '../../lib/api/transcripts';
import { matchesQuery } from '../../lib/textFilter';

export interface TranscriptLine {
  segmentIndex: number;
  segment: Segment;
  /** False while the previous line's speaker continues. */
  startsTurn: boolean;
  /** Set on the first line of an agenda item. */
  startedItemId: string | null;
}

/** Returns the lines that contain every word of `searchText`, ignoring case, accents and apostrophes. */
export function listLines(segments: readonly Segment[], searchText: string): TranscriptLine[] {
  const isSearching = searchText.trim() !== '';
  const lines: TranscriptLine[] = [];
  segments.forEach((segment, segmentIndex) => {
    if (isSearching && !matchesQuery(segment.text, searchText)) return;
    const previous = lines.at(-1)?.segment;
    const startedItemId = segment.agendaItemId === previous?.agendaItemId ? null : segment.agendaItemId;
    const startsTurn = isSearching || startedItemId !== null || segment.speaker !== previous?.speaker;
    lines.push({ segmentIndex, segment, startsTurn, startedItemId });
  });
  return lines;
}

/** Returns the index of the last segment that starts at or before `positionSec`, or 0. */
export function findSegmentIndex(segments: readonly Segment[], positionSec: number): number {
  const nextIndex = segments.findIndex(({ startSec }) => startSec > positionSec);
  return Math.max(0, (nextIndex < 0 ? segments.length : nextIndex) - 1);
}
