import type { Schemas } from '../api/endpoints';
import { groupByKey } from '../groupByKey';
import { type Calling, isCurrent, isInProgress } from './steps';

export type Position = Schemas['PositionRead'];
export type PositionName = Pick<Position, 'unit' | 'position'>;

/** One position of the organization, with the callings that the viewer may see. */
export interface RosterEntry extends PositionName {
  holders: Calling[];
  candidates: Calling[];
  isNeeded: boolean;
  isVacant: boolean;
}

export function getPositionKey({ unit, position }: PositionName): string {
  return `${unit}\n${position}`.toLowerCase();
}

export function getPersonKey({ memberId, memberName }: Pick<Calling, 'memberId' | 'memberName'>): string {
  return memberId ?? memberName.toLowerCase();
}

/**
 * Returns the usual positions in their customary order, then the organization's own.
 * Unless a leader decided otherwise, a position is needed once someone has held it.
 */
export function buildRoster(callings: readonly Calling[], positions: readonly Position[]): RosterEntry[] {
  const callingsByPosition = groupByKey(callings, getPositionKey);
  const ownPositions = callings
    .map(({ unit, position }) => ({ unit, position, isNeeded: null }))
    .sort((first, second) => getPositionKey(first).localeCompare(getPositionKey(second)));

  return [...groupByKey([...positions, ...ownPositions], getPositionKey)].map(([key, [setting]]) => {
    const related = callingsByPosition.get(key) ?? [];
    const holders = related
      .filter(isCurrent)
      .sort((first, second) => first.memberName.localeCompare(second.memberName));
    const isNeeded = setting.isNeeded ?? related.some((calling) => calling.sustainedAt !== null);
    return {
      ...setting,
      holders,
      candidates: related.filter(isInProgress),
      isNeeded,
      isVacant: isNeeded && holders.length === 0,
    };
  });
}
