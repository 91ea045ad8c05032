import { getPersonKey, getPositionKey, type RosterEntry } from '../../lib/callings/roster';
import { groupByKey } from '../../lib/groupByKey';
import {
  type Calling,
  getLatestDate,
  IN_PROGRESS_STATUSES,
  isCurrent,
  isInProgress,
} from '../../lib/callings/steps';
import { matchesQuery } from '../../lib/textFilter';
import { i18n } from '../../locales';

export type Row =
  | { type: 'calling'; key: string; calling: Calling }
  | { type: 'vacancy'; key: string; entry: RosterEntry }
  | { type: 'person' | 'position'; key: string; callings: [Calling, ...Calling[]] };

export interface ListSection {
  title: string;
  rows: Row[];
}

export type ListItem =
  | { type: 'header'; key: string; title: string; isFirst: boolean }
  | (Row & { isFirst: boolean; isLast: boolean });

function buildCallingRow(calling: Calling): Row {
  return { type: 'calling', key: calling.id, calling };
}

function groupByUnit(roster: readonly RosterEntry[]) {
  return [...groupByKey(roster, ({ unit }) => unit.toLowerCase()).values()];
}

export function buildCurrentSections(roster: readonly RosterEntry[]): ListSection[] {
  return groupByUnit(roster).map((entries) => ({
    title: entries[0].unit,
    rows: entries.flatMap((entry): Row[] =>
      entry.isVacant
        ? [{ type: 'vacancy', key: getPositionKey(entry), entry }]
        : entry.holders.map(buildCallingRow),
    ),
  }));
}

/** Groups by what each calling waits for, longest wait first. */
export function buildProgressSections(callings: readonly Calling[]): ListSection[] {
  const sorted = [...callings].sort((first, second) =>
    getLatestDate(first).localeCompare(getLatestDate(second)),
  );
  const stepSections = [...IN_PROGRESS_STATUSES, 'sustained' as const].map((status) => ({
    title: i18n.t(`callings.list.waiting.${status}`),
    rows: sorted
      .filter((calling) => calling.status === status && isAwaitingStep(calling))
      .map(buildCallingRow),
  }));
  const releases = sorted.filter((calling) => isCurrent(calling) && calling.plannedReleaseDate);
  return [
    ...stepSections,
    { title: i18n.t('callings.list.plannedReleases'), rows: releases.map(buildCallingRow) },
  ];
}

/** A calling that was entered as already held has no earlier step, and waits for nothing. */
function isAwaitingStep(calling: Calling): boolean {
  return isInProgress(calling) || (calling.extendedAt !== null && calling.plannedReleaseDate === null);
}

export function buildPersonSections(callings: readonly Calling[]): ListSection[] {
  const sorted = [...callings].sort((first, second) => first.memberName.localeCompare(second.memberName));
  const rows = [...groupByKey(sorted, getPersonKey)].map(([key, group]): Row => ({
    type: 'person',
    key,
    callings: group,
  }));
  return [{ title: i18n.t('callings.list.people'), rows }];
}

export function buildPositionSections(
  callings: readonly Calling[],
  roster: readonly RosterEntry[],
): ListSection[] {
  const callingsByPosition = groupByKey(callings, getPositionKey);
  return groupByUnit(roster).map((entries) => ({
    title: entries[0].unit,
    rows: entries.map(getPositionKey).flatMap((key): Row[] => {
      const group = callingsByPosition.get(key);
      return group ? [{ type: 'position', key, callings: group }] : [];
    }),
  }));
}

function getSearchText(row: Row): string {
  const describeCalling = ({ memberName, position, unit }: Calling) => `${memberName} ${position} ${unit}`;
  if (row.type === 'vacancy') return `${row.entry.position} ${row.entry.unit}`;
  return row.type === 'calling' ? describeCalling(row.calling) : row.callings.map(describeCalling).join(' ');
}

/** Flattens the rows that match into the items of a virtualized list, without empty sections. */
export function buildListItems(
  sections: readonly ListSection[],
  query: string,
  rowType?: Row['type'],
): ListItem[] {
  return sections
    .map(({ title, rows }) => ({
      title,
      rows: rows.filter(
        (row) => row.type === (rowType ?? row.type) && matchesQuery(getSearchText(row), query),
      ),
    }))
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ title, rows }, sectionIndex): ListItem[] => [
      { type: 'header', key: `header:${title}`, title, isFirst: sectionIndex === 0 },
      ...rows.map((row, index) => ({ ...row, isFirst: index === 0, isLast: index === rows.length - 1 })),
    ]);
}
