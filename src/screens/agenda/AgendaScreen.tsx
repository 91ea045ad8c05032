import type { ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/types';
import { AgendaContent } from './AgendaContent';

export function AgendaScreen({ route }: ScreenProps<'Agenda'>): ReactElement {
  return <AgendaContent meetingId={route.params.meetingId} />;
}
