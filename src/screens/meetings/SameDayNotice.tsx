import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useMeetingList } from '../../lib/api/meetings';
import { DATE_FORMAT, formatInstant, toZonedTime } from '../../lib/dates';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Warns that the series already has a meeting on `date` (YYYY-MM-DD), and offers to open that one. */
export function SameDayNotice({ seriesId, date }: { seriesId: string; date: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useCurrentMember();
  const meeting = useMeetingList('upcoming', { seriesId }).data?.find(
    ({ status, startsAt }) =>
      status !== 'cancelled' && toZonedTime(startsAt, timeZone).format(DATE_FORMAT) === date,
  );
  if (!meeting) return null;

  return (
    <Notice
      tint="warning"
      message={t('meetings.editor.sameDay', {
        title: meeting.title,
        time: formatInstant(meeting.startsAt, timeZone, 'time'),
      })}
      action={{
        label: t('meetings.editor.openSameDay'),
        onPress: () => navigation.replace('Meeting', { meetingId: meeting.id }),
      }}
    />
  );
}
