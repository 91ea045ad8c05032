import type { Segment } from '../../lib/api/transcripts';

export interface TranscriptLine {
  segmentIndex: number;
  segment: Segment;
  /** False while the previous line's speaker continues. */
  startsTurn: boolean;
  /** Set on the first line of an agenda item. */
  startedItemId: string | null;
}

/** Returns the lines that contain every word of `searchText`, ignoring case. */
export function listLines(segments: readonly Segment[], searchText: string): TranscriptLine[] {
  const words = searchText.toLowerCase().split(/\s+/).filter(Boolean);
  const lines: TranscriptLine[] = [];
  segments.forEach((segment, segmentIndex) => {
    const text = segment.text.toLowerCase();
    if (!words.every((word) => text.includes(word))) return;
    const previous = lines.at(-1)?.segment;
    const startedItemId = segment.agendaItemId === previous?.agendaItemId ? null : segment.agendaItemId;
    const startsTurn = words.length > 0 || startedItemId !== null || segment.speaker !== previous?.speaker;
    lines.push({ segmentIndex, segment, startsTurn, startedItemId });
  });
  return lines;
}

/** Returns the index of the last segment that starts at or before `positionSec`, or 0. */
export function findSegmentIndex(segments: readonly Segment[], positionSec: number): number {
  const nextIndex = segments.findIndex(({ startSec }) => startSec > positionSec);
  return Math.max(0, (nextIndex < 0 ? segments.length : nextIndex) - 1);
}
