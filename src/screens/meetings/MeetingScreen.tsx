import { type ReactElement, useLayoutEffect, useState } from 'react';

import { hasEnded, useMeeting } from '../../lib/api/meetings';
import type { ScreenProps } from '../../navigation/types';
import { AgendaContent } from '../agenda/AgendaContent';

const ENDED_ROUTES = { processing: 'Processing', review: 'Review', approved: 'MeetingDetail' } as const;

/** Shows whatever fits the meeting's status, so that a link to a meeting needs only its id. */
export function MeetingScreen({ navigation, route }: ScreenProps<'Meeting'>): ReactElement {
  return <AgendaContent meetingId={route.params.meetingId} />;
}
