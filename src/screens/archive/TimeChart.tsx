import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';

import { Text } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import { createStyles, radius, spacing } from '../../theme';

const BAR_HEIGHT = 7;

/** A pair of bars for each agenda item: its planned minutes, and the minutes that it took. */
export function TimeChart({ items }: { items: Agenda['items'] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const rows = items
    .filter(({ elapsedSec }) => elapsedSec > 0)
    .map(({ id, title, minutes, elapsedSec }) => ({
      id,
      title,
      planned: minutes,
      actual: Math.max(1, Math.round(elapsedSec / 60)),
    }));
  if (rows.length === 0) return <Text variant="secondary">{t('archive.analysis.notTimed')}</Text>;

  const longestMinutes = Math.max(...rows.flatMap(({ planned, actual }) => [planned, actual]));
  const getWidth = (minutes: number): DimensionValue => `${(100 * minutes) / longestMinutes}%`;
  const totalActual = rows.reduce((sum, { actual }) => sum + actual, 0);
  const difference = totalActual - rows.reduce((sum, { planned }) => sum + planned, 0);
  const outcome = difference === 0 ? 'onTime' : difference > 0 ? 'over' : 'under';

  return (
    <View style={styles.chart}>
      <Text variant="secondary">
        {t(`archive.analysis.${outcome}`, { actual: totalActual, count: Math.abs(difference) })}
      </Text>
      {rows.map(({ id, title, planned, actual }) => (
        <View
          key={id}
          accessible
          role="img"
          aria-label={t('archive.analysis.itemLabel', { title, planned, actual })}
          style={styles.row}
        >
          <View style={styles.labels}>
            <Text variant="chip" color="text" style={styles.title}>
              {title}
            </Text>
            <Text variant="caption" color={actual > planned ? 'warning' : 'textMuted'}>
              {t('archive.analysis.itemTime', { planned, actual })}
            </Text>
          </View>
          <View style={[styles.bar, styles.planned, { width: getWidth(planned) }]} />
          <View
            style={[
              styles.bar,
              actual > planned ? styles.overrun : styles.actual,
              { width: getWidth(actual) },
            ]}
          />
        </View>
      ))}
      <View aria-hidden style={styles.legend}>
        {(['planned', 'actual', 'overrun'] as const).map((series) => (
          <View key={series} style={styles.legendItem}>
            <View style={[styles.bar, styles.swatch, styles[series]]} />
            <Text variant="caption">{t(`archive.analysis.${series}`)}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chart: { gap: spacing.md },
  row: { gap: 3 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radius.pill },
  planned: { borderWidth: 1, borderColor: colors.outline },
  actual: { backgroundColor: colors.primary },
  overrun: { backgroundColor: colors.warning },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: spacing.lg },
}));
