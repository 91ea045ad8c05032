import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, IconButton, Text, useSnackbar } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { isPlanned } from '../../lib/api/meetings';
import { formatInstant } from '../../lib/dates';
import { useServices } from '../../lib/services/ServicesContext';
import { MINUTE_MS } from '../../lib/useServerTime';
import { createStyles, spacing } from '../../theme';
import { MeetingDateTile } from '../meetings/MeetingDateTile';
import { describeAgendaLength, getPlannedTime, sumMinutes } from './timing';

/** An agenda that is still being filled would otherwise block only a few minutes. */
const MIN_CALENDAR_MINUTES = 30;

export function SummaryCard({ agenda }: { agenda: Agenda }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useCurrentMember();
  const { calendar } = useServices();
  const { showMessage } = useSnackbar();
  const { meeting, items } = agenda;

  function addToCalendar() {
    const startsAt = new Date(meeting.startsAt);
    const endsAt = new Date(
      startsAt.getTime() + Math.max(MIN_CALENDAR_MINUTES, sumMinutes(items)) * MINUTE_MS,
    );
    calendar
      .addEvent({ title: meeting.title, location: meeting.location, startsAt, endsAt })
      .catch(() => showMessage(t('agenda.calendar.failed')));
  }

  return (
    <Card>
      <View style={styles.heading}>
        <MeetingDateTile meeting={meeting} />
        <View style={styles.text}>
          <Text variant="title">{formatInstant(meeting.startsAt, timeZone, 'weekdayDate')}</Text>
          <Text variant="secondary">
            {[formatInstant(meeting.startsAt, timeZone, 'time'), meeting.location]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        </View>
        {isPlanned(meeting) && (
          <View style={styles.calendarButton}>
            <IconButton icon="calendar-outline" label={t('agenda.calendar.add')} onPress={addToCalendar} />
          </View>
        )}
      </View>
      {items.length > 0 && meeting.status !== 'cancelled' && (
        <View style={styles.totals}>
          <Text variant="secondary">{describeAgendaLength(items)}</Text>
          <Text variant="label" color="primary">
            {t('agenda.endsAt', {
              time: formatInstant(meeting.endedAt ?? getPlannedTime(agenda), timeZone, 'time'),
              context: meeting.endedAt ? 'past' : undefined,
            })}
          </Text>
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  calendarButton: { marginHorizontal: -spacing.sm },
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
