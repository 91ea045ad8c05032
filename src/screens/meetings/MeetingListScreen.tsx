import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  ListScreen,
  QueryPlaceholder,
  RowGroupItem,
  SectionHeader,
  SegmentedControl,
  StaleNotice,
} from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { type MeetingSummary, useMeetingList } from '../../lib/api/meetings';
import { useSeriesList } from '../../lib/api/series';
import { toZonedTime } from '../../lib/dates';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { MeetingRow } from './MeetingRow';

const PERIODS = ['upcoming', 'past'] as const;

type ListEntry = { key: string } & (
  | { type: 'month'; title: string }
  | { type: 'meeting'; meeting: MeetingSummary; isFirst: boolean; isLast: boolean }
);

function groupByMonth(meetings: MeetingSummary[], timeZone: string): ListEntry[] {
  const months = meetings.map(({ startsAt }) => toZonedTime(startsAt, timeZone).format('MMMM YYYY'));
  return meetings.flatMap((meeting, index): ListEntry[] => {
    const month = months[index] ?? '';
    const isFirst = month !== months[index - 1];
    const row = {
      type: 'meeting',
      key: meeting.id,
      meeting,
      isFirst,
      isLast: month !== months[index + 1],
    } as const;
    return isFirst ? [{ type: 'month', key: month, title: month }, row] : [row];
  });
}

export function MeetingListScreen({ navigation }: ScreenProps<'MeetingList'>): ReactElement {
  const { t } = useTranslation();
  const { isLeader, timeZone } = useCurrentMember();
  const [period, setPeriod] = useState<(typeof PERIODS)[number]>('upcoming');
  const [seriesId, setSeriesId] = useState<string>();
  const seriesList = useSeriesList().data ?? [];
  const query = useMeetingList(period, { seriesId });

  const toolbar = (
    <>
      <SegmentedControl
        options={PERIODS.map((value) => ({ value, label: t(`meetings.list.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {seriesList.length > 1 && (
        <ChipRow>
          {[{ id: undefined, name: t('meetings.list.allSeries') }, ...seriesList].map(({ id, name }) => (
            <Chip
              key={id ?? 'all'}
              role="radio"
              label={name}
              isSelected={id === seriesId}
              onPress={() => setSeriesId(id)}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
  const empty = query.data ? (
    <EmptyState
      icon="calendar-outline"
      title={t(`meetings.list.empty.${period}`)}
      message={t(`meetings.list.empty.${period}Message`)}
    />
  ) : (
    <QueryPlaceholder query={query} />
  );

  return (
    <ListScreen
      toolbar={toolbar}
      header={(query.isOffline || query.error) && <StaleNotice query={query} />}
      empty={empty}
      floatingButton={
        isLeader && (
          <FloatingButton
            label={t('meetings.new')}
            onPress={() => navigation.navigate('MeetingEditor', { seriesId })}
          />
        )
      }
      data={groupByMonth(query.data ?? [], timeZone)}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      renderItem={({ item, index }) =>
        item.type === 'month' ? (
          <View style={index > 0 && styles.laterMonth}>
            <SectionHeader title={item.title} />
          </View>
        ) : (
          <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
            <MeetingRow meeting={item.meeting} isPast={period === 'past'} />
          </RowGroupItem>
        )
      }
      onEndReached={query.loadMore}
      isLoadingMore={query.isLoadingMore}
      onRefresh={query.refetch}
    />
  );
}

const styles = StyleSheet.create({
  laterMonth: { paddingTop: spacing.md },
});
