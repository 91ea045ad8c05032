import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { Checkbox, Icon, Pill, Text, Touchable } from '../../components';
import type { AgendaItem } from '../../lib/api/agenda';
import { formatDuration } from '../../lib/dates';
import { createStyles, radius, sizes, spacing } from '../../theme';
import type { ItemControls } from './useItemControls';

interface AgendaItemRowProps {
  item: AgendaItem;
  index: number;
  isLast: boolean;
  isCurrent: boolean;
  /** Shown before the meeting starts. From then on, the row has a checkbox instead. */
  plannedTime: string | null;
  presenterName?: string;
  controls: ItemControls;
  onPress: () => void;
}

export function AgendaItemRow({
  item,
  index,
  isLast,
  isCurrent,
  plannedTime,
  presenterName,
  controls,
  onPress,
}: AgendaItemRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, minutes, notes, done, elapsedSec, origin, offRecord } = item;
  const canEdit = controls.canEdit(item);
  const length =
    done && elapsedSec > 0
      ? t('agenda.row.tookTime', { duration: formatDuration(elapsedSec), count: minutes })
      : t('agenda.minutesShort', { count: minutes });
  const isCarriedOver = origin === 'unfinished' || origin === 'futureTopic';
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: t('agenda.row.moveUp') }] : []),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('agenda.row.moveDown') }]),
  ];

  return (
    <View testID="agenda-item" style={[styles.row, isCurrent && styles.current]}>
      {!plannedTime && (
        <View style={styles.checkbox}>
          <Checkbox
            label={t('agenda.row.done', { title })}
            isChecked={done}
            isDisabled={!canEdit}
            onChange={(isDone) => controls.setDone(item, isDone)}
          />
        </View>
      )}
      <Touchable
        onPress={() => onPress()}
        accessibilityActions={canEdit ? moveActions : undefined}
        onAccessibilityAction={({ nativeEvent }) =>
          controls.moveTo(item, index + (nativeEvent.actionName === 'moveUp' ? -1 : 1))
        }
        style={[styles.body, !plannedTime && styles.afterCheckbox]}
      >
        <Text variant="title" color={done ? 'textMuted' : 'text'}>
          {title}
        </Text>
        <Text variant="secondary">
          {plannedTime && (
            <Text variant="label" color="primary">
              {`${plannedTime} · `}
            </Text>
          )}
          {[length, presenterName].filter(Boolean).join(' · ')}
        </Text>
        {notes ? (
          <Text variant="caption" numberOfLines={2}>
            {notes}
          </Text>
        ) : null}
        {(isCurrent || isCarriedOver || offRecord) && (
          <View style={styles.pills}>
            {isCurrent && <Pill label={t('agenda.row.current')} tint="council" icon="play" />}
            {isCarriedOver && (
              <Pill
                label={t(origin === 'unfinished' ? 'agenda.row.carriedOver' : 'agenda.row.futureTopic')}
                tint="warning"
                icon="return-down-forward"
              />
            )}
            {offRecord && <Pill label={t('agenda.row.offRecord')} icon="mic-off-outline" />}
          </View>
        )}
      </Touchable>
      {canEdit && (
        <Sortable.Handle style={styles.handle}>
          <View testID="drag-handle">
            <Icon name="reorder-three" size={26} color="textMuted" />
          </View>
        </Sortable.Handle>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  current: { borderColor: colors.primary },
  checkbox: { justifyContent: 'center', paddingLeft: spacing.sm },
  body: { flex: 1, gap: 2, paddingVertical: spacing.md, paddingLeft: spacing.lg, paddingRight: spacing.sm },
  afterCheckbox: { paddingLeft: spacing.xs },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: spacing.xs },
  handle: { alignItems: 'center', justifyContent: 'center', width: sizes.control },
}));
