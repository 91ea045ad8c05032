import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Chip,
  ChipRow,
  ListRow,
  QueryPlaceholder,
  RowGroupItem,
  SearchField,
  Sheet,
} from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';
import { type Member, useAddMember, useMembers } from '../../lib/api/members';
import { useParticipation } from '../../lib/api/programmes';
import { useSeriesList } from '../../lib/api/series';
import { matchesQuery } from '../../lib/textFilter';
import { formatUsage } from './labels';

interface PersonPickerSheetProps {
  title: string;
  /** 'leader' shows no history, and lists the members of the sacrament series first. */
  activity: 'talk' | 'prayer' | 'leader';
  onSelect: (memberId: string) => void;
  onClose: () => void;
}

export function PersonPickerSheet({
  title,
  activity,
  onSelect,
  onClose,
}: PersonPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const addMember = useAddMember();
  const participation = useParticipation().data;
  const leaderIds = useSeriesList().data?.flatMap(({ type, memberIds }) =>
    type === 'sacrament' ? memberIds : [],
  );
  const [searchText, setSearchText] = useState('');
  const [order, setOrder] = useState<'name' | 'longestAgo'>('name');

  const usageById = new Map(
    participation?.filter((entry) => entry.activity === activity).map((entry) => [entry.memberId, entry]),
  );
  function getSortKey({ id }: Member): string {
    if (activity === 'leader') return leaderIds?.includes(id) ? '0' : '1';
    const usage = order === 'longestAgo' ? usageById.get(id) : undefined;
    return usage?.nextDate ?? usage?.lastDate ?? '';
  }
  const matches = (members.data ?? [])
    .filter(({ active, displayName }) => active && matchesQuery(displayName, searchText))
    .sort(
      (first, second) =>
        getSortKey(first).localeCompare(getSortKey(second)) ||
        first.displayName.localeCompare(second.displayName),
    );
  const name = searchText.trim();
  const isNewName =
    name !== '' && !matches.some(({ displayName }) => displayName.toLowerCase() === name.toLowerCase());

  function selectPerson(memberId: string) {
    onSelect(memberId);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} isScrollable={false}>
      <SearchField
        label={t('sacrament.people.search')}
        autoCapitalize="words"
        maxLength={MAX_LENGTH.name}
        value={searchText}
        onChangeText={setSearchText}
      />
      {activity !== 'leader' && (
        <ChipRow>
          {(['name', 'longestAgo'] as const).map((value) => (
            <Chip
              key={value}
              role="radio"
              label={t(`sacrament.people.order.${value}`)}
              isSelected={order === value}
              onPress={() => setOrder(value)}
            />
          ))}
        </ChipRow>
      )}
      {members.data ? (
        <FlashList
          // A new order starts at the top, and keeps the screen reader's order equal to the visible one.
          key={order}
          data={matches}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          renderItem={({ item, index }) => (
            <RowGroupItem isFirst={index === 0} isLast={!isNewName && index === matches.length - 1}>
              <ListRow
                leading={<Avatar name={item.displayName} />}
                title={item.displayName}
                subtitle={
                  activity !== 'leader' && participation && formatUsage(activity, usageById.get(item.id))
                }
                hasChevron={false}
                onPress={() => selectPerson(item.id)}
              />
            </RowGroupItem>
          )}
          ListFooterComponent={
            isNewName ? (
              <RowGroupItem isFirst={matches.length === 0} isLast>
                <ListRow
                  icon="person-add-outline"
                  title={t('common.field.create', { name })}
                  subtitle={t('sacrament.people.noAccountNeeded')}
                  hasChevron={false}
                  onPress={() => selectPerson(addMember(name))}
                />
              </RowGroupItem>
            ) : null
          }
        />
      ) : (
        <QueryPlaceholder query={members} />
      )}
    </Sheet>
  );
}
