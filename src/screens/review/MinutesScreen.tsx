import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/types';
import { MeetingMinutes } from './MeetingMinutes';

export function MinutesScreen({ route }: ScreenProps<'Review' | 'MeetingDetail'>): ReactElement {
  return <MeetingMinutes meetingId={route.params.meetingId} />;
}
