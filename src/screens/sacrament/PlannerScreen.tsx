import dayjs from 'dayjs';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  HeaderButton,
  Notice,
  QueryPlaceholder,
  RowGroup,
  Screen,
  Section,
  StaleNotice,
} from '../../components';
import { useCallings } from '../../lib/api/callings';
import { useHymns } from '../../lib/api/hymns';
import { useCurrentMember } from '../../lib/api/me';
import { useParticipation, useProgrammes } from '../../lib/api/programmes';
import { useSeriesList } from '../../lib/api/series';
import { groupByKey } from '../../lib/groupByKey';
import { hasUnconfirmedBusiness } from '../../lib/callings/wardBusiness';
import { formatInstant } from '../../lib/dates';
import { useToday } from '../../lib/useToday';
import { listPlannerDays, type PlannerDay } from '../../lib/sacrament/planner';
import { getProgrammeDate, type Programme } from '../../lib/sacrament/programme';
import type { ScreenProps } from '../../navigation/types';
import { PlannerRow } from './PlannerRow';
import { PlanSundaySheet } from './PlanSundaySheet';

const WEEK_INCREMENT = 13;
const MAX_WEEK_COUNT = 52;

export function PlannerScreen({ navigation }: ScreenProps<'SacramentPlanner'>): ReactElement {
  const { t } = useTranslation();
  const { isLeader, isAdmin, timeZone } = useCurrentMember();
  const today = useToday();
  const query = useProgrammes();
  const seriesQuery = useSeriesList();
  const callings = useCallings().data ?? [];
  // Loaded here so that the pickers work offline later.
  useHymns();
  useParticipation();
  const [seriesId, setSeriesId] = useState<string>();
  const [weekCount, setWeekCount] = useState(WEEK_INCREMENT);
  const [plannedDate, setPlannedDate] = useState<string | null>(null);

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderButton
          label={t('sacrament.hymns.title')}
          icon="musical-notes-outline"
          onPress={() => navigation.navigate('HymnList')}
        />
      ),
    });
  }, [navigation, t]);

  if (!query.data || !seriesQuery.data)
    return (
      <Screen>
        <QueryPlaceholder query={query.data ? seriesQuery : query} />
      </Screen>
    );

  const sacramentSeries = seriesQuery.data.filter(({ type }) => type === 'sacrament');
  const series = sacramentSeries.find(({ id }) => id === seriesId) ?? sacramentSeries[0];
  if (!series) {
    return (
      <Screen>
        <EmptyState
          icon="calendar-outline"
          tint="sacrament"
          title={t('sacrament.planner.noSeries.title')}
          message={t(`sacrament.planner.noSeries.${isAdmin ? 'admin' : 'member'}`)}
          action={
            isAdmin
              ? {
                  label: t('sacrament.planner.noSeries.action'),
                  onPress: () => navigation.navigate('SeriesEditor', {}),
                }
              : undefined
          }
        />
      </Screen>
    );
  }

  const programmes = query.data.filter((programme) => programme.seriesId === series.id);
  const months = groupByKey(listPlannerDays(programmes, today, weekCount, timeZone), ({ date }) =>
    dayjs.utc(date).format('MMMM YYYY'),
  );
  const unconfirmed = programmes.findLast((programme) => {
    const date = getProgrammeDate(programme, timeZone);
    if (date >= today || programme.kind === 'noMeeting') return false;
    return hasUnconfirmedBusiness(callings, programme.meetingId, date);
  });

  const openProgramme = ({ meetingId }: Programme) => navigation.navigate('Programme', { meetingId });
  function getPressHandler({ date, programme }: PlannerDay) {
    if (programme) return () => openProgramme(programme);
    return isLeader ? () => setPlannedDate(date) : undefined;
  }

  return (
    <Screen onRefresh={query.refetch}>
      <StaleNotice query={query} />
      {sacramentSeries.length > 1 && (
        <ChipRow>
          {sacramentSeries.map(({ id, name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === series.id}
              onPress={() => setSeriesId(id)}
            />
          ))}
        </ChipRow>
      )}
      {unconfirmed && (
        <Notice
          tint="warning"
          message={t('sacrament.planner.unconfirmed', {
            date: formatInstant(unconfirmed.startsAt, timeZone, 'shortDate'),
          })}
          action={{
            label: t('sacrament.planner.openUnconfirmed'),
            onPress: () => openProgramme(unconfirmed),
          }}
        />
      )}
      {[...months].map(([month, days]) => (
        <Section key={month} title={month}>
          <RowGroup role="group" aria-label={month}>
            {days.map((day) => (
              <PlannerRow
                key={day.programme?.meetingId ?? day.date}
                day={day}
                onPress={getPressHandler(day)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      {weekCount < MAX_WEEK_COUNT && (
        <Button
          label={t('sacrament.planner.showMore')}
          variant="text"
          onPress={() => setWeekCount(weekCount + WEEK_INCREMENT)}
        />
      )}
      {plannedDate && (
        <PlanSundaySheet
          series={series}
          date={plannedDate}
          example={programmes.at(-1)}
          onClose={() => setPlannedDate(null)}
        />
      )}
    </Screen>
  );
}
