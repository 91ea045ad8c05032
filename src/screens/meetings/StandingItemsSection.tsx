import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, ListRow, RowGroup, Section } from '../../components';
import { ITEM_MINUTES } from '../../lib/api/agenda';
import { useGetMemberName } from '../../lib/api/members';
import { MAX_STANDING_ITEM_COUNT, type StandingItem } from '../../lib/api/schedules';
import { useServices } from '../../lib/services/ServicesContext';
import { StandingItemSheet } from './StandingItemSheet';

const PRAYER_MINUTES = 2;

interface StandingItemsSectionProps {
  items: StandingItem[];
  onChange: (items: StandingItem[]) => void;
  seriesMemberIds: readonly string[];
}

export function StandingItemsSection({
  items,
  onChange,
  seriesMemberIds,
}: StandingItemsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { ids } = useServices();
  const getMemberName = useGetMemberName();
  const [editedItem, setEditedItem] = useState<StandingItem | null>(null);
  const isEditingExistingItem = items.some(({ id }) => id === editedItem?.id);

  function buildItem(fields: Partial<StandingItem> = {}): StandingItem {
    return {
      id: ids.createUuid(),
      title: '',
      presenterId: null,
      minutes: ITEM_MINUTES.default,
      isClosing: false,
      ...fields,
    };
  }

  function replaceItems(nextItems: StandingItem[]) {
    onChange([
      ...nextItems.filter(({ isClosing }) => !isClosing),
      ...nextItems.filter(({ isClosing }) => isClosing),
    ]);
    setEditedItem(null);
  }

  function saveItem(savedItem: StandingItem) {
    replaceItems(
      isEditingExistingItem
        ? items.map((item) => (item.id === savedItem.id ? savedItem : item))
        : [...items, savedItem],
    );
  }

  function moveItemUp(item: StandingItem, index: number) {
    const otherItems = items.filter((other) => other !== item);
    replaceItems([...otherItems.slice(0, index - 1), item, ...otherItems.slice(index - 1)]);
  }

  function addPrayers() {
    replaceItems([
      buildItem({ title: t('meetings.schedule.openingPrayer'), minutes: PRAYER_MINUTES }),
      buildItem({ title: t('meetings.schedule.closingPrayer'), minutes: PRAYER_MINUTES, isClosing: true }),
    ]);
  }

  function describeItem({ isClosing, minutes, presenterId }: StandingItem) {
    const placement = t(isClosing ? 'meetings.schedule.closing' : 'meetings.schedule.opening');
    return [placement, t('agenda.minutesShort', { count: minutes }), getMemberName(presenterId)]
      .filter(Boolean)
      .join(' · ');
  }

  return (
    <Section title={t('meetings.schedule.standingItems')} footnote={t('meetings.schedule.standingHint')}>
      <RowGroup>
        {items.map((item, index) => (
          <ListRow
            key={item.id}
            title={item.title}
            subtitle={describeItem(item)}
            hasChevron={false}
            onPress={() => setEditedItem(item)}
            trailingControl={
              items[index - 1]?.isClosing === item.isClosing && (
                <IconButton
                  icon="arrow-up"
                  label={t('meetings.schedule.moveUp', { title: item.title })}
                  onPress={() => moveItemUp(item, index)}
                />
              )
            }
          />
        ))}
        {items.length === 0 && (
          <ListRow
            icon="sparkles-outline"
            title={t('meetings.schedule.addPrayers')}
            hasChevron={false}
            onPress={addPrayers}
          />
        )}
        {items.length < MAX_STANDING_ITEM_COUNT && (
          <ListRow
            icon="add"
            title={t('meetings.schedule.addItem')}
            hasChevron={false}
            onPress={() => setEditedItem(buildItem())}
          />
        )}
      </RowGroup>
      {editedItem && (
        <StandingItemSheet
          item={editedItem}
          seriesMemberIds={seriesMemberIds}
          onSave={saveItem}
          onRemove={
            isEditingExistingItem
              ? () => replaceItems(items.filter(({ id }) => id !== editedItem.id))
              : undefined
          }
          onClose={() => setEditedItem(null)}
        />
      )}
    </Section>
  );
}
