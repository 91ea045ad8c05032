import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  HeaderButton,
  ListScreen,
  Notice,
  QueryPlaceholder,
  Screen,
  SearchField,
  SegmentedControl,
  StaleNotice,
} from '../../components';
import { useCallings, useRoster } from '../../lib/api/callings';
import { useCurrentMember } from '../../lib/api/me';
import { useSeriesList } from '../../lib/api/series';
import { isCurrent } from '../../lib/callings/steps';
import type { ScreenProps } from '../../navigation/types';
import { CallingListItem } from './CallingListItem';
import {
  buildCurrentSections,
  buildListItems,
  buildPersonSections,
  buildPositionSections,
  buildProgressSections,
} from './listSections';

type Tab = 'current' | 'progress' | 'history';

export function CallingListScreen({ navigation }: ScreenProps<'CallingList'>): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const query = useCallings();
  const roster = useRoster();
  const hasPlanner = useSeriesList().data?.some(({ type }) => type === 'sacrament');
  const [tab, setTab] = useState<Tab>('current');
  const [searchText, setSearchText] = useState('');
  const [isVacantOnly, setIsVacantOnly] = useState(false);
  const [grouping, setGrouping] = useState<'person' | 'position'>('person');

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        hasPlanner && (
          <HeaderButton
            label={t('sacrament.planner.title')}
            icon="calendar-outline"
            onPress={() => navigation.navigate('SacramentPlanner')}
          />
        ),
    });
  }, [navigation, hasPlanner, t]);

  const callings = query.data;
  if (!callings)
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );

  const openEditor = () => navigation.navigate('CallingEditor');
  if (callings.length === 0) {
    return (
      <Screen onRefresh={query.refetch}>
        <StaleNotice query={query} />
        <EmptyState
          icon="ribbon-outline"
          title={t('callings.empty.title')}
          message={t(isLeader ? 'callings.empty.leader' : 'callings.empty.member')}
          action={isLeader ? { label: t('callings.list.add'), icon: 'add', onPress: openEditor } : undefined}
        />
      </Screen>
    );
  }

  const progressSections = buildProgressSections(callings);
  const sections = {
    current: () => buildCurrentSections(roster),
    progress: () => progressSections,
    history: () =>
      grouping === 'person' ? buildPersonSections(callings) : buildPositionSections(callings, roster),
  }[tab]();
  const progressCount = progressSections.flatMap(({ rows }) => rows).length;
  const tabs: Tab[] = isLeader ? ['current', 'progress', 'history'] : ['current', 'history'];
  const emptyKey = searchText
    ? 'noMatches'
    : tab === 'progress'
      ? 'noProgress'
      : isVacantOnly
        ? 'noVacancies'
        : 'noCurrent';

  return (
    <ListScreen
      data={buildListItems(sections, searchText, tab === 'current' && isVacantOnly ? 'vacancy' : undefined)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item }) => <CallingListItem item={item} />}
      onRefresh={query.refetch}
      floatingButton={isLeader && <FloatingButton label={t('callings.list.add')} onPress={openEditor} />}
      header={
        <>
          <SegmentedControl
            value={tab}
            onChange={setTab}
            options={tabs.map((value) => ({
              value,
              label: t(`callings.list.tabs.${value}`),
              count: value === 'progress' ? progressCount : undefined,
            }))}
          />
          <StaleNotice query={query} />
          <SearchField label={t('callings.list.search')} value={searchText} onChangeText={setSearchText} />
          {tab === 'current' && (
            <ChipRow>
              <Chip
                role="radio"
                label={t('callings.list.all', { count: callings.filter(isCurrent).length })}
                isSelected={!isVacantOnly}
                onPress={() => setIsVacantOnly(false)}
              />
              <Chip
                role="radio"
                label={t('callings.list.vacant', { count: roster.filter(({ isVacant }) => isVacant).length })}
                isSelected={isVacantOnly}
                onPress={() => setIsVacantOnly(true)}
              />
            </ChipRow>
          )}
          {tab === 'progress' && (
            <Notice tint="neutral" icon="lock-closed-outline" message={t('callings.list.confidential')} />
          )}
          {tab === 'history' && (
            <ChipRow>
              {(['person', 'position'] as const).map((value) => (
                <Chip
                  key={value}
                  role="radio"
                  label={t(`callings.list.by.${value}`)}
                  isSelected={grouping === value}
                  onPress={() => setGrouping(value)}
                />
              ))}
            </ChipRow>
          )}
        </>
      }
      empty={
        <EmptyState
          icon={searchText ? 'search-outline' : 'checkmark-done-outline'}
          title={t(`callings.empty.${emptyKey}.title`)}
          message={t(`callings.empty.${emptyKey}.message`)}
        />
      }
    />
  );
}
