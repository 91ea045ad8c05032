import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pill, ProgressBar, Text } from '../../components';
import type { Agenda, AgendaItem } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { formatDuration, formatInstant } from '../../lib/dates';
import { SECOND_MS, useServerTime } from '../../lib/useServerTime';
import { spacing } from '../../theme';
import { getElapsedSec, getPace } from './timing';

/** The only component of the agenda that re-renders every second. */
export function LiveTimer({ agenda, item }: { agenda: Agenda; item: AgendaItem }): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCurrentMember();
  const nowMs = useServerTime(SECOND_MS);
  const elapsedSec = getElapsedSec(agenda, item, nowMs);
  const progress = elapsedSec / (item.minutes * 60);
  const duration = formatDuration(elapsedSec);
  const { projectedEndMs, delayMinutes } = getPace(agenda, nowMs);
  const paceLabel = t(delayMinutes > 0 ? 'agenda.live.behind' : 'agenda.live.ahead', {
    count: Math.abs(delayMinutes),
  });

  return (
    <View style={styles.container}>
      <View style={styles.clock}>
        <Text
          role="timer"
          aria-label={t('agenda.live.timer', { duration })}
          variant="timer"
          color={progress > 1 ? 'danger' : 'link'}
        >
          {duration}
        </Text>
        <Text variant="secondary">{t('agenda.live.allotted', { count: item.minutes })}</Text>
      </View>
      <ProgressBar label={item.title} progress={progress} tint={progress > 1 ? 'danger' : 'council'} />
      <View style={styles.pace}>
        <Pill
          label={delayMinutes === 0 ? t('agenda.live.onTime') : paceLabel}
          tint={delayMinutes > 0 ? 'warning' : 'success'}
          icon="time-outline"
        />
        <Text variant="secondary">
          {t('agenda.live.projectedEnd', { time: formatInstant(projectedEndMs, timeZone, 'time') })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  clock: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  pace: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
