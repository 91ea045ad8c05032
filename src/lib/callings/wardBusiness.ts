import type { Calling } from './steps';
import { isCurrent } from './steps';

export interface BusinessItem {
  action: 'release' | 'sustain';
  calling: Calling;
  /** False while it is confidential. */
  isAnnounced: boolean;
}

/**
 * Returns a meeting's releases, then its sustainings. It is derived for each viewer from the
 * callings that the server lets them see, and is never stored with the meeting.
 */
export function listWardBusiness(
  callings: readonly Calling[],
  meetingId: string,
  meetingDate: string,
): BusinessItem[] {
  const isDue = (date: string | null) => date !== null && date <= meetingDate;
  const sorted = [...callings].sort(
    (first, second) => first.unit.localeCompare(second.unit) || first.position.localeCompare(second.position),
  );
  const releases = sorted
    .filter(
      (calling) =>
        calling.releasedMeetingId === meetingId || (isCurrent(calling) && isDue(calling.plannedReleaseDate)),
    )
    .map((calling): BusinessItem => ({ action: 'release', calling, isAnnounced: !isCurrent(calling) }));
  const sustainings = sorted
    .filter(
      (calling) =>
        calling.sustainedMeetingId === meetingId ||
        (calling.status === 'extended' && isDue(calling.extendedAt)),
    )
    .map((calling): BusinessItem => ({
      action: 'sustain',
      calling,
      isAnnounced: calling.status !== 'extended',
    }));
  return [...releases, ...sustainings];
}

/**
 * True when a past meeting had business and none of it was confirmed. A calling that was extended
 * on `meetingDate` does not count, because that usually happens after the meeting.
 */
export function hasUnconfirmedBusiness(
  callings: readonly Calling[],
  meetingId: string,
  meetingDate: string,
): boolean {
  const items = listWardBusiness(callings, meetingId, meetingDate);
  if (items.some(({ isAnnounced }) => isAnnounced)) return false;
  return items.some(({ action, calling }) => action === 'release' || calling.extendedAt !== meetingDate);
}
