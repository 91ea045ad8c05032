import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, SERIES_STYLES, Text } from '../../components';
import { useAgenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import type { MeetingSummary } from '../../lib/api/meetings';
import { countDays, DATE_FORMAT, formatInstant, toZonedTime } from '../../lib/dates';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { createStyles, spacing, useTheme } from '../../theme';
import { describeAgendaLength } from '../agenda/timing';
import { MeetingStatusPill } from '../meetings/MeetingStatusPill';
import { useMeetingSeries } from '../meetings/useMeetingSeries';

export function NextMeetingCard({
  meeting,
  today,
}: {
  meeting: MeetingSummary;
  today: string;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { tints } = useTheme();
  const navigation = useAppNavigation();
  const { timeZone } = useCurrentMember();
  const { tint } = SERIES_STYLES[useMeetingSeries(meeting)?.type ?? 'other'];
  const items = useAgenda(meeting.id).data?.items;
  const { id, title, startsAt, location, status } = meeting;
  const dayCount = countDays(today, toZonedTime(startsAt, timeZone).format(DATE_FORMAT));
  const relativeDay =
    [t('meetings.today'), t('meetings.tomorrow')][dayCount] ?? t('meetings.inDays', { count: dayCount });

  return (
    <Card style={styles.card} onPress={() => navigation.navigate('Meeting', { meetingId: id })}>
      <View style={[styles.row, styles.dateRow, { backgroundColor: tints[tint].background }]}>
        <Text variant="label" tint={tint}>
          {formatInstant(startsAt, timeZone, 'weekdayDate')}
        </Text>
        {status === 'live' ? (
          <MeetingStatusPill status="live" />
        ) : (
          <Text variant="chip" tint={tint} style={styles.relativeDay}>
            {relativeDay}
          </Text>
        )}
      </View>
      <View style={styles.body}>
        <Text variant="heading">{title}</Text>
        <Text variant="bodyStrong" color="textSecondary">
          {[formatInstant(startsAt, timeZone, 'time'), location].filter(Boolean).join(' · ')}
        </Text>
        {status === 'draft' && <MeetingStatusPill status="draft" />}
      </View>
      <View style={[styles.row, styles.footer]}>
        <Text variant="secondary">{items && describeAgendaLength(items)}</Text>
        <View style={styles.link}>
          <Text variant="label" color="primary">
            {t(status === 'live' ? 'home.join' : 'home.openAgenda')}
          </Text>
          <Icon name="chevron-forward" size={16} color="primary" />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
  dateRow: { paddingHorizontal: spacing.lg },
  relativeDay: {
    overflow: 'hidden',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 12,
    backgroundColor: colors.card,
  },
  body: { gap: spacing.xs, padding: spacing.lg },
  footer: { marginHorizontal: spacing.lg, borderTopWidth: 1, borderTopColor: colors.border },
  link: { flexDirection: 'row', alignItems: 'center', gap: 2 },
}));
