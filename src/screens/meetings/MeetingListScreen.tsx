import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  EmptyState,
  FloatingButton,
  groupConsecutiveItems,
  GroupedListScreen,
  SegmentedControl,
} from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useMeetingList } from '../../lib/api/meetings';
import { useSeriesList } from '../../lib/api/series';
import { toZonedTime } from '../../lib/dates';
import type { ScreenProps } from '../../navigation/types';
import { MeetingRow } from './MeetingRow';

const PERIODS = ['upcoming', 'past'] as const;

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
  const empty = (
    <EmptyState
      icon="calendar-outline"
      title={t(`meetings.list.empty.${period}`)}
      message={t(`meetings.list.empty.${period}Message`)}
    />
  );

  return (
    <GroupedListScreen
      toolbar={toolbar}
      query={query}
      filterKey={`${period} ${seriesId}`}
      empty={empty}
      floatingButton={
        isLeader && (
          <FloatingButton
            label={t('meetings.new')}
            onPress={() => navigation.navigate('MeetingEditor', { seriesId })}
          />
        )
      }
      groups={groupConsecutiveItems(query.data ?? [], ({ startsAt }) =>
        toZonedTime(startsAt, timeZone).format('MMMM YYYY'),
      )}
      getKey={({ id }) => id}
      renderRow={(meeting) => <MeetingRow meeting={meeting} isPast={period === 'past'} showsMonth={false} />}
    />
  );
}
