import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Pill, Text } from '../../components';
import type { RosterEntry } from '../../lib/callings/roster';
import { type Calling, isCurrent } from '../../lib/callings/steps';
import { useToday } from '../../lib/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useTheme } from '../../theme';
import { formatPeriod, formatTimeServed, STATUS_TINTS } from './presentation';

export function StatusPill({ calling: { status } }: { calling: Calling }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`callings.status.${status}`)} tint={STATUS_TINTS[status]} />;
}

interface CallingRowProps {
  calling: Calling;
  /** A history omits the person or the position that all its rows share, and shows dates. */
  historyOf?: 'person' | 'position';
}

export function CallingRow({ calling, historyOf }: CallingRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const overlines = { person: calling.unit, position: undefined };
  const hasPlannedRelease = isCurrent(calling) && calling.plannedReleaseDate !== null;

  return (
    <ListRow
      overline={historyOf ? overlines[historyOf] : calling.position}
      title={historyOf === 'person' ? calling.position : calling.memberName}
      subtitle={
        !historyOf && calling.sustainedAt
          ? formatTimeServed(calling.sustainedAt, today)
          : formatPeriod(calling, today)
      }
      trailing={calling.status !== 'released' && !hasPlannedRelease && <StatusPill calling={calling} />}
      onPress={() => navigation.push('CallingDetail', { callingId: calling.id })}
    >
      {hasPlannedRelease && (
        <Pill label={t('callings.release.planned')} tint="warning" icon="lock-closed-outline" />
      )}
    </ListRow>
  );
}

export function VacancyRow({ entry: { unit, position, candidates } }: { entry: RosterEntry }): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const navigation = useAppNavigation();

  return (
    <View style={{ backgroundColor: tints.warning.background }}>
      <ListRow
        overline={position}
        title={
          <Text variant="title" tint="warning">
            {t('callings.vacant')}
          </Text>
        }
        subtitle={candidates
          .map(({ memberName, status }) => `${t(`callings.status.${status}`)}: ${memberName}`)
          .join('\n')}
        onPress={() => navigation.push('CallingPosition', { unit, position })}
      />
    </View>
  );
}
