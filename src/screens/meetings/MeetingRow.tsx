import type { ReactElement } from 'react';

import { ListRow } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import type { MeetingSummary } from '../../lib/api/meetings';
import { formatInstant } from '../../lib/dates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MeetingDateTile } from './MeetingDateTile';
import { MeetingStatusPill } from './MeetingStatusPill';

interface MeetingRowProps {
  meeting: MeetingSummary;
  /** True for a scheduled meeting whose day has passed. */
  wasNotHeld?: boolean;
}

export function MeetingRow({ meeting, wasNotHeld = false }: MeetingRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { timeZone } = useCurrentMember();
  const { id, title, startsAt, location, status } = meeting;
  const details = [
    formatInstant(startsAt, timeZone, 'shortDate'),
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
      {(status !== 'scheduled' || wasNotHeld) && (
        <MeetingStatusPill status={status === 'scheduled' ? 'notHeld' : status} />
      )}
    </ListRow>
  );
}
