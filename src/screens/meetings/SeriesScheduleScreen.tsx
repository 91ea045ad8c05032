import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  QueryPlaceholder,
  Screen,
  StaleNotice,
  Text,
  useDiscardGuard,
  useSnackbar,
} from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { findSchedule, type SeriesSchedule, useSaveSchedule, useSchedules } from '../../lib/api/schedules';
import { useSeriesList } from '../../lib/api/series';
import { useServices } from '../../lib/services/ServicesContext';
import { useToday } from '../../lib/useToday';
import type { ScreenProps } from '../../navigation/types';
import { LeadersOnlyState } from './LeadersOnlyState';
import { isRuleComplete, RecurrenceFields } from './RecurrenceFields';
import { StandingItemsSection } from './StandingItemsSection';

export function SeriesScheduleScreen({ navigation, route }: ScreenProps<'SeriesSchedule'>): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showMessage } = useSnackbar();
  const { isLeader } = useCurrentMember();
  const saveSchedule = useSaveSchedule();
  const seriesQuery = useSeriesList();
  const schedulesQuery = useSchedules();
  const today = useToday();
  const [edits, setEdits] = useState<Partial<SeriesSchedule> | null>(null);
  const { discardDialog, allowLeaving } = useDiscardGuard(edits !== null);
  const series = seriesQuery.data?.find(({ id }) => id === route.params.seriesId);

  if (!isLeader) return <LeadersOnlyState />;
  if (!series || !schedulesQuery.data) {
    return (
      <Screen>
        <QueryPlaceholder query={seriesQuery.data ? { ...schedulesQuery, isHidden: !series } : seriesQuery} />
      </Screen>
    );
  }

  const schedule = { ...findSchedule(schedulesQuery.data, series.id), ...edits };

  function submitSchedule() {
    if (edits) {
      saveSchedule(schedule);
      haptics.confirm();
      showMessage(t('meetings.schedule.saved'));
    }
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      footer={
        <Button
          label={t('common.save')}
          isDisabled={!isRuleComplete(schedule.recurrence)}
          onPress={submitSchedule}
        />
      }
    >
      <StaleNotice query={schedulesQuery} />
      <Text role="heading" variant="heading">
        {series.name}
      </Text>
      <RecurrenceFields
        rule={schedule.recurrence}
        onChange={(recurrence) => setEdits({ ...edits, recurrence })}
        today={today}
        isRecordingAllowed={series.recordingAllowed}
      />
      {series.type !== 'sacrament' && (
        <StandingItemsSection
          items={schedule.standingItems}
          onChange={(standingItems) => setEdits({ ...edits, standingItems })}
          seriesMemberIds={series.memberIds}
        />
      )}
      {discardDialog}
    </Screen>
  );
}
