import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Card, EmptyState, Pill, Text, useAnnouncement } from '../../components';
import { type Agenda, type AgendaItem, useLiveActions } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { useIsScreenFocused } from '../../lib/api/queryState';
import { useServices } from '../../lib/services/ServicesContext';
import { spacing, useIsLargeText } from '../../theme';
import { LiveTimer } from './LiveTimer';
import { getCurrentItem, getNextItem, getPreviousItem } from './timing';
import type { ItemControls } from './useItemControls';

const KEEP_AWAKE_TAG = 'live-agenda';
const MIN_REGULAR_HEIGHT = 720;

interface LivePanelProps {
  agenda: Agenda;
  controls: ItemControls;
  onEditNotes: (item: AgendaItem) => void;
  onEnd: () => void;
}

function useKeepAwake(isEnabled: boolean) {
  const { keepAwake } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    void keepAwake.activate(KEEP_AWAKE_TAG);
    return () => void keepAwake.deactivate(KEEP_AWAKE_TAG);
  }, [isEnabled, keepAwake]);
}

/** The current item with its timer, and the buttons that move the meeting on. */
export function LivePanel({ agenda, controls, onEditNotes, onEnd }: LivePanelProps): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const { changeCurrentItem } = useLiveActions(agenda);
  const isFocused = useIsScreenFocused();
  const { height } = useWindowDimensions();
  // Below the card, the main button would be outside the visible area.
  const isButtonFirst = useIsLargeText() || height < MIN_REGULAR_HEIGHT;
  const item = getCurrentItem(agenda);
  const nextItem = getNextItem(agenda);
  const previousItem = getPreviousItem(agenda);
  useAnnouncement(item?.title);
  useKeepAwake(isLeader && isFocused);

  function getMainAction() {
    if (item) {
      return {
        label: t(nextItem ? 'agenda.live.next' : 'agenda.live.finish'),
        onPress: () => controls.setDone(item, true),
      };
    }
    if (nextItem) return { label: t('agenda.live.next'), onPress: () => changeCurrentItem(nextItem.id) };
    return { label: t('agenda.end'), onPress: onEnd };
  }

  const mainButton = isLeader && <Button size="large" {...getMainAction()} />;

  return (
    <View style={styles.panel}>
      {isButtonFirst && mainButton}
      {item ? (
        <CurrentItemCard
          agenda={agenda}
          item={item}
          onEditNotes={controls.canEdit(item) ? () => onEditNotes(item) : undefined}
        />
      ) : (
        <Card>
          <EmptyState
            icon={nextItem ? 'pause' : 'checkmark-done'}
            tint={nextItem ? 'council' : 'success'}
            title={t(
              nextItem || agenda.items.length === 0 ? 'agenda.live.noCurrentItem' : 'agenda.live.allDone',
            )}
          />
        </Card>
      )}
      {!isButtonFirst && mainButton}
      <View style={styles.row}>
        <Text variant="secondary" style={styles.fill}>
          {nextItem && t('agenda.live.upNext', { title: nextItem.title })}
        </Text>
        {isLeader && previousItem && (
          <Button
            label={t('agenda.live.previous')}
            aria-label={t('agenda.live.previousLabel', { title: previousItem.title })}
            icon="arrow-undo"
            variant="text"
            size="compact"
            onPress={() => changeCurrentItem(previousItem.id)}
          />
        )}
      </View>
    </View>
  );
}

function CurrentItemCard({
  agenda,
  item,
  onEditNotes,
}: {
  agenda: Agenda;
  item: AgendaItem;
  onEditNotes?: () => void;
}) {
  const { t } = useTranslation();
  const presenterName = useGetMemberName()(item.presenterId);
  const position = t('agenda.live.now', {
    number: agenda.items.indexOf(item) + 1,
    count: agenda.items.length,
  });

  return (
    <Card aria-label={position}>
      <View style={styles.row}>
        <Text variant="sectionLabel" style={styles.fill}>
          {position}
        </Text>
        {onEditNotes && (
          <View style={styles.notesButton}>
            <Button
              label={t(item.notes ? 'agenda.live.editNotes' : 'agenda.live.addNotes')}
              icon="create-outline"
              variant="text"
              size="compact"
              onPress={onEditNotes}
            />
          </View>
        )}
      </View>
      <View>
        <Text role="heading" variant="display" numberOfLines={3}>
          {item.title}
        </Text>
        {presenterName && (
          <Text variant="header" color="link" numberOfLines={1}>
            {presenterName}
          </Text>
        )}
      </View>
      {item.offRecord && <Pill label={t('agenda.row.offRecord')} icon="mic-off-outline" />}
      {item.notes ? (
        <Text variant="secondary" numberOfLines={3}>
          {item.notes}
        </Text>
      ) : null}
      <LiveTimer agenda={agenda} item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  notesButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
