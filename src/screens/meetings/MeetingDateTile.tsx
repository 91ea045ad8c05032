import type { ReactElement } from 'react';

import { DateTile, SERIES_STYLES } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import type { MeetingSummary } from '../../lib/api/meetings';
import { toZonedTime } from '../../lib/dates';
import { useMeetingSeries } from './useMeetingSeries';

export function MeetingDateTile({ meeting }: { meeting: MeetingSummary }): ReactElement {
  const start = toZonedTime(meeting.startsAt, useCurrentMember().timeZone);
  const series = useMeetingSeries(meeting);
  const { tint } = SERIES_STYLES[series && meeting.status !== 'cancelled' ? series.type : 'other'];
  return <DateTile day={start.date()} weekday={start.format('ddd')} tint={tint} />;
}
