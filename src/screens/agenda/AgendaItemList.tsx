import { type ComponentRef, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { Card, EmptyState } from '../../components';
import type { Agenda, AgendaItem } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { formatInstant } from '../../lib/dates';
import { spacing } from '../../theme';
import { AgendaItemRow } from './AgendaItemRow';
import { getPlannedTime } from './timing';
import type { ItemControls } from './useItemControls';

type ScrollRef = AnimatedRef<ComponentRef<typeof ScrollView>>;

interface AgendaItemListProps {
  agenda: Agenda;
  controls: ItemControls;
  /** The enclosing scroll view, which scrolls when an item is dragged to its edge. */
  scrollRef: ScrollRef;
  onOpenItem: (item: AgendaItem) => void;
}

export function AgendaItemList({
  agenda: latestAgenda,
  controls,
  scrollRef,
  onOpenItem,
}: AgendaItemListProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCurrentMember();
  const getMemberName = useGetMemberName();
  // Polled changes wait until the drag ends.
  const [agendaAtDragStart, setAgendaAtDragStart] = useState<Agenda | null>(null);
  const agenda = agendaAtDragStart ?? latestAgenda;
  const { meeting, items } = agenda;

  function finishDrag({ fromIndex, toIndex }: SortableGridDragEndParams<AgendaItem>) {
    const item = items[fromIndex];
    if (item && fromIndex !== toIndex) controls.moveTo(item, toIndex, items);
    setAgendaAtDragStart(null);
  }

  if (items.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="list-outline"
          title={t('agenda.empty.title')}
          message={controls.canAdd ? t('agenda.empty.message') : undefined}
        />
      </Card>
    );
  }
  return (
    <Sortable.Grid
      data={items}
      customHandle
      rowGap={spacing.sm}
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1.02}
      inactiveItemOpacity={0.8}
      enableActiveItemSnap={false}
      scrollableRef={scrollRef}
      onDragStart={() => setAgendaAtDragStart(latestAgenda)}
      onDragEnd={finishDrag}
      renderItem={({ item, index }) => (
        <AgendaItemRow
          item={item}
          index={index}
          isLast={index === items.length - 1}
          isCurrent={item.id === meeting.currentItemId}
          plannedTime={
            meeting.startedAt ? null : formatInstant(getPlannedTime(agenda, index), timeZone, 'time')
          }
          presenterName={getMemberName(item.presenterId)}
          controls={controls}
          onPress={() => onOpenItem(item)}
        />
      )}
    />
  );
}
