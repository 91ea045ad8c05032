import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DropdownField } from '../../components';
import { getCachedMeetings } from '../../lib/api/cachedRecords';
import { useCurrentMember } from '../../lib/api/me';
import { useMeetingList } from '../../lib/api/meetings';
import { formatInstant } from '../../lib/dates';
import { useUserSession } from '../../lib/session/UserSessionContext';

const UPCOMING_MEETING_COUNT = 3;

interface SourceMeetingFieldProps {
  value: string | undefined;
  onChange: (meetingId: string | undefined) => void;
}

/** Picks one of the next or latest meetings. It is absent for a member who has no meetings. */
export function SourceMeetingField({ value, onChange }: SourceMeetingFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { timeZone } = useCurrentMember();
  const { queryClient } = useUserSession();
  const [initialMeeting] = useState(() =>
    value ? getCachedMeetings(queryClient).get(value)?.value : undefined,
  );
  const upcomingMeetings = useMeetingList('upcoming').data ?? [];
  const pastMeetings = useMeetingList('past').data ?? [];
  const meetings = [...upcomingMeetings.slice(0, UPCOMING_MEETING_COUNT).reverse(), ...pastMeetings].filter(
    ({ id, status }) => status !== 'cancelled' && id !== initialMeeting?.id,
  );
  const options = [...(initialMeeting ? [initialMeeting] : []), ...meetings].map(
    ({ id, title, startsAt }) => ({
      value: id,
      label: `${title} · ${formatInstant(startsAt, timeZone, 'shortDate')}`,
    }),
  );
  if (options.length === 0) return null;

  return (
    <DropdownField
      label={t('actions.fields.meeting')}
      placeholder={t('actions.editor.noMeeting')}
      hint={value ? t('actions.editor.meetingAudience') : t('actions.editor.privateAudience')}
      icon="calendar-outline"
      options={options}
      value={value}
      onChange={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}
