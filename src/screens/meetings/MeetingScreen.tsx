import { type ReactElement, useLayoutEffect, useState } from 'react';

import { hasEnded, type MeetingStatus, useMeeting } from '../../lib/api/meetings';
import type { ScreenProps } from '../../navigation/types';
import { AgendaContent } from '../agenda/AgendaContent';
import { MeetingMinutes } from '../review/MeetingMinutes';

/** Shows whatever fits the meeting's status, so that a link to a meeting needs only its id. */
export function MeetingScreen({ navigation, route }: ScreenProps<'Meeting'>): ReactElement {
  const { meetingId } = route.params;
  const { data: meeting, isFetching } = useMeeting(meetingId);
  // The view is fixed once the cached status is confirmed, so that a later poll never discards typed text.
  const [fixedStatus, setFixedStatus] = useState<MeetingStatus>();
  if (!fixedStatus && meeting && !isFetching) setFixedStatus(meeting.status);
  const status = fixedStatus ?? meeting?.status;

  useLayoutEffect(() => {
    if (fixedStatus === 'processing') navigation.replace('Processing', { meetingId });
  }, [fixedStatus, meetingId, navigation]);

  return status && hasEnded({ status }) ? (
    <MeetingMinutes meetingId={meetingId} />
  ) : (
    <AgendaContent meetingId={meetingId} />
  );
}
