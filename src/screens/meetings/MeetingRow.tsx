import type { ReactElement } from 'react';

import { ListRow } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import type { MeetingSummary } from '../../lib/api/meetings';
import { formatInstant } from '../../lib/dates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MeetingDateTile } from './MeetingDateTile';
import { MeetingStatusPill } from './MeetingStatusPill';
import { useMeetingSeries } from './useMeetingSeries';

interface MeetingRowProps {
  meeting: MeetingSummary;
  isPast?: boolean;
  /** The date tile has only the day. */
  showsMonth?: boolean;
}

export function MeetingRow({ meeting, isPast = false, showsMonth = true }: MeetingRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { timeZone } = useCurrentMember();
  const { id, title, startsAt, location, status } = meeting;
  // A sacrament meeting is usually conducted from paper, and never started in the app.
  const isSacrament = useMeetingSeries(meeting)?.type === 'sacrament';
  const details = [
    showsMonth && formatInstant(startsAt, timeZone, 'shortDate'),
    formatInstant(startsAt, timeZone, 'time'),
    location,
  ];

  return (
    <ListRow
      leading={<MeetingDateTile meeting={meeting} />}
      title={title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('Meeting', { meetingId: id })}
    >
      {(status !== 'scheduled' || (isPast && !isSacrament)) && (
        <MeetingStatusPill status={status === 'scheduled' ? 'neverStarted' : status} />
      )}
    </ListRow>
  );
}
