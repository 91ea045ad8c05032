import type { ReactElement } from 'react';

import { useActionItems } from '../../lib/api/actionItems';
import { useAgenda } from '../../lib/api/agenda';
import { useDraftEntries } from '../../lib/api/draftEntries';
import type { MeetingSummary } from '../../lib/api/meetings';
import { useProgramme } from '../../lib/api/programmes';
import { useMeetingSeries } from '../meetings/useMeetingSeries';

const PREFETCHED_MEETING_COUNT = 4;
const MAX_PREFETCHED_MEETING_COUNT = 10;

/** Returns the next few of `meetings`, and the next one of each other series. */
export function selectPrefetchedMeetings(meetings: MeetingSummary[]): MeetingSummary[] {
  return meetings
    .filter(
      (meeting, index) =>
        index < PREFETCHED_MEETING_COUNT ||
        meetings.find(({ seriesId }) => seriesId === meeting.seriesId) === meeting,
    )
    .slice(0, MAX_PREFETCHED_MEETING_COUNT);
}

/** Keeps what a meeting needs in the cache, so that it can be run offline without having been opened. */
export function MeetingPrefetcher({ meeting }: { meeting: MeetingSummary }): ReactElement {
  const isSacrament = useMeetingSeries(meeting)?.type === 'sacrament';
  useAgenda(meeting.id);
  useDraftEntries(meeting.id);
  return isSacrament ? (
    <ProgrammePrefetcher meetingId={meeting.id} />
  ) : (
    <AssignmentPrefetcher seriesId={meeting.seriesId} />
  );
}

function ProgrammePrefetcher({ meetingId }: { meetingId: string }) {
  useProgramme(meetingId);
  return null;
}

function AssignmentPrefetcher({ seriesId }: { seriesId: string }) {
  useActionItems({ seriesId, status: 'unfinished' });
  return null;
}
