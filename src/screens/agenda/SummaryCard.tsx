import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { formatInstant } from '../../lib/dates';
import { createStyles, spacing } from '../../theme';
import { MeetingDateTile } from '../meetings/MeetingDateTile';
import { describeAgendaLength, getPlannedTime } from './timing';

export function SummaryCard({ agenda }: { agenda: Agenda }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { timeZone } = useCurrentMember();
  const { meeting, items } = agenda;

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
      </View>
      {items.length > 0 && (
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
