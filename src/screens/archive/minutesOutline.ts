import type { Agenda } from '../../lib/api/agenda';
import { type DraftEntry, isEntryKept } from '../../lib/api/draftEntries';
import { i18n } from '../../locales';
import { removeTitlePrefix } from '../review/entryRules';

const BLOCK_KIND_ORDER = ['topic', 'decision', 'actionItem', 'futureTopic'] as const;

export interface MinutesBlock {
  key: string;
  title: string;
  presenterId: string | null;
  isReached: boolean;
  entries: DraftEntry[];
}

export interface MinutesOutline {
  summaries: DraftEntry[];
  blocks: MinutesBlock[];
  presentIds: string[];
  absentIds: string[];
}

/** Organizes the kept entries by agenda item, for the screen and for print. */
export function buildOutline(
  { items, attendance }: Agenda,
  entries: DraftEntry[],
  isSacrament: boolean,
): MinutesOutline {
  const keptEntries = entries.filter(isEntryKept);
  const orderedEntries = BLOCK_KIND_ORDER.flatMap((kind) =>
    keptEntries.filter((entry) => entry.kind === kind),
  );
  // A sacrament meeting follows its programme, whether or not anyone steps through it.
  const isProgressTracked = !isSacrament && items.some((item) => item.done);

  const blocks = items.map(({ id, title, presenterId, done, startedAt }): MinutesBlock => {
    const itemEntries = orderedEntries
      .filter(({ agendaItemId }) => agendaItemId === id)
      .map((entry) => ({ ...entry, text: removeTitlePrefix(entry.text, title) }))
      .filter(({ text }) => text !== title);
    const isReached = !isProgressTracked || done || startedAt !== null || itemEntries.length > 0;
    return { key: id, title, presenterId, isReached, entries: itemEntries };
  });
  const otherEntries = orderedEntries.filter((entry) => !items.some(({ id }) => id === entry.agendaItemId));
  if (otherEntries.length > 0) {
    const title = i18n.t('archive.minutes.otherBusiness');
    blocks.push({ key: 'other', title, presenterId: null, isReached: true, entries: otherEntries });
  }

  return {
    summaries: keptEntries.filter(({ kind }) => kind === 'summary'),
    blocks,
    presentIds: attendance.filter(({ present }) => present).map(({ memberId }) => memberId),
    absentIds: attendance.filter(({ present }) => !present).map(({ memberId }) => memberId),
  };
}
