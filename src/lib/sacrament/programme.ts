import type { Schemas } from '../api/endpoints';
import { DATE_FORMAT, toZonedTime } from '../dates';

export type SundayKind = Schemas['SundayKind'];
export type PartKind = Schemas['PartKind'];
export type Invitation = Schemas['Invitation'];

export type Part = Schemas['PartRead'] & {
  /** Set while this phone's deletion is unsent, so that undo also works offline. */
  isDeleted?: boolean;
};

export interface Programme extends Omit<Schemas['ProgrammeRead'], 'parts'> {
  parts: Part[];
}

export const SUNDAY_KINDS: readonly SundayKind[] = ['regular', 'fast', 'special', 'noMeeting'];
export const INVITATIONS: readonly Invitation[] = ['invited', 'confirmed', 'declined'];

interface PartRule {
  person?: 'leader' | 'prayer' | 'talk';
  hasHymn?: boolean;
  hasTopic?: boolean;
  /** The part belongs to one kind of Sunday. */
  isKindSpecific?: boolean;
}

/** Declared in the customary order. */
export const PART_RULES: Record<PartKind, PartRule> = {
  conducting: { person: 'leader' },
  presiding: { person: 'leader' },
  openingHymn: { hasHymn: true },
  invocation: { person: 'prayer' },
  announcements: {},
  wardBusiness: {},
  sacramentHymn: { hasHymn: true },
  sacrament: {},
  speaker: { person: 'talk', hasTopic: true, isKindSpecific: true },
  intermediateMusic: { hasHymn: true, hasTopic: true, isKindSpecific: true },
  testimonies: { isKindSpecific: true },
  specialProgramme: { hasTopic: true, isKindSpecific: true },
  closingHymn: { hasHymn: true },
  benediction: { person: 'prayer' },
};
export const PART_KINDS = Object.keys(PART_RULES) as PartKind[];

export function getPartRule({ kind }: Pick<Part, 'kind'>): PartRule {
  return kind ? PART_RULES[kind] : {};
}

export function listActiveParts({ kind, parts }: Programme): Part[] {
  if (kind === 'noMeeting') return [];
  return parts.filter(({ sundayKind, isDeleted }) => !isDeleted && (sundayKind ?? kind) === kind);
}

export function getProgrammeDate({ startsAt }: Programme, timeZone: string): string {
  return toZonedTime(startsAt, timeZone).format(DATE_FORMAT);
}

export function hasStarted({ status }: Programme): boolean {
  return status !== 'draft' && status !== 'scheduled' && status !== 'cancelled';
}

/** Returns the person who will do the part: nobody if they declined. */
export function getAssigneeId({ memberId, invitation }: Part): string | null {
  return invitation === 'declined' ? null : memberId;
}

export function formatHymn(number: number | null, title: string): string {
  return [number, title].filter(Boolean).join(' · ');
}

/** True for a part that must be filled in before Sunday, and is not. Intermediate music is optional. */
export function isPartOpen(part: Part): boolean {
  const { person, hasHymn } = getPartRule(part);
  if (person) return getAssigneeId(part) === null;
  return Boolean(hasHymn) && part.kind !== 'intermediateMusic' && !part.hymnNumber && !part.hymnTitle;
}

export interface Gap {
  type: 'conducting' | 'presiding' | 'speaker' | 'unconfirmed' | 'hymn' | 'prayer';
  count: number;
}

/** Returns what the Sunday still lacks. */
export function listGaps(programme: Programme): Gap[] {
  const parts = listActiveParts(programme);
  const openParts = parts.filter(isPartOpen);
  const countOpen = (kind: PartKind) => openParts.filter((part) => part.kind === kind).length;
  const unconfirmed = parts.filter(
    (part) => part.kind === 'speaker' && !isPartOpen(part) && part.invitation !== 'confirmed',
  );
  const gaps: Gap[] = [
    { type: 'speaker', count: countOpen('speaker') },
    { type: 'unconfirmed', count: unconfirmed.length },
    { type: 'hymn', count: openParts.filter((part) => getPartRule(part).hasHymn).length },
    { type: 'prayer', count: countOpen('invocation') + countOpen('benediction') },
    { type: 'conducting', count: countOpen('conducting') },
    { type: 'presiding', count: countOpen('presiding') },
  ];
  return gaps.filter(({ count }) => count > 0);
}

/** Speakers and music can repeat. Any other part can be added again after it was removed. */
export function listAddableKinds(programme: Programme): PartKind[] {
  const presentKinds = listActiveParts(programme).map(({ kind }) => kind);
  const expectedKinds = PART_KINDS.filter(
    (kind) =>
      !PART_RULES[kind].isKindSpecific ||
      (kind === 'testimonies' && programme.kind === 'fast') ||
      (kind === 'specialProgramme' && programme.kind === 'special'),
  );
  const repeatableKinds: PartKind[] =
    programme.kind === 'fast' ? ['intermediateMusic'] : ['speaker', 'intermediateMusic'];
  return [...repeatableKinds, ...expectedKinds.filter((kind) => !presentKinds.includes(kind))];
}
