import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, useDiscardGuard } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useMeetingActions } from '../../lib/api/meetings';
import { findSchedule, useSaveSchedule, useSchedules } from '../../lib/api/schedules';
import type { Series } from '../../lib/api/series';
import { addDays, fromZonedTime } from '../../lib/dates';
import { useEnqueueMutation } from '../../lib/offline/hooks';
import { useServices } from '../../lib/services/ServicesContext';
import { useToday } from '../../lib/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MeetingFields, type MeetingValues } from './MeetingFields';
import { DEFAULT_TIME, formatWeekday, getWeekday, getWeekOfMonth, type Repetition } from './recurrence';
import { RepetitionField } from './RepetitionField';
import { SameDayNotice } from './SameDayNotice';
import { chooseSeriesOfType, type SeriesChoice, SeriesFields } from './SeriesFields';

interface NewMeetingFormProps {
  seriesList: readonly Series[];
  initialSeriesId?: string;
}

export function NewMeetingForm({ seriesList, initialSeriesId }: NewMeetingFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { ids, haptics } = useServices();
  const { member, organization, timeZone } = useCurrentMember();
  const { createMeeting } = useMeetingActions();
  const saveSchedule = useSaveSchedule();
  const enqueueMutation = useEnqueueMutation();
  const schedules = useSchedules().data;

  const today = useToday();
  const [series, setSeries] = useState<SeriesChoice>(
    () =>
      seriesList.find(({ id }) => id === initialSeriesId) ??
      seriesList.find(({ type }) => type === 'council') ??
      seriesList[0] ??
      chooseSeriesOfType(seriesList, 'council', organization.unitType),
  );
  const [edits, setEdits] = useState<Partial<MeetingValues>>({});
  const [repetition, setRepetition] = useState<Repetition>('never');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(Object.keys(edits).length > 0);

  const { recurrence, standingItems } = findSchedule(schedules, series.id ?? '');
  const isRecordingAllowed = seriesList.some(
    ({ id, recordingAllowed }) => id === series.id && recordingAllowed,
  );
  const canRepeat = series.id === null || (schedules !== undefined && !recurrence);
  const isRepeating = canRepeat && repetition !== 'never';
  // A field follows the chosen series until the user edits it.
  const values: MeetingValues = {
    title: series.name,
    date: addDays(today, 7 - getWeekday(today)),
    time: recurrence?.localTime.slice(0, 5) ?? DEFAULT_TIME,
    location: recurrence?.location ?? '',
    recordingEnabled: recurrence?.recordingEnabled ?? false,
    ...edits,
  };
  const weekday = getWeekday(values.date);
  const weekOfMonth = getWeekOfMonth(values.date);

  function createSeries(): string {
    const body = {
      id: ids.createUuid(),
      name: series.name.trim(),
      type: series.type,
      memberIds: [member.id],
    };
    enqueueMutation(
      { endpoint: 'POST /series', body },
      { label: t('meetings.sync.createSeries'), text: body.name },
    );
    return body.id;
  }

  function saveMeeting(status: 'draft' | 'scheduled') {
    setIsSubmitted(true);
    if (!values.title.trim() || !series.name.trim()) return;
    const seriesId = series.id ?? createSeries();
    const settings = {
      location: values.location.trim(),
      recordingEnabled: isRecordingAllowed && values.recordingEnabled,
    };
    const startsAt = fromZonedTime(values.date, values.time, timeZone);
    const meetingId = createMeeting(
      { ...settings, seriesId, title: values.title.trim(), startsAt, status },
      standingItems,
    );
    if (isRepeating) {
      const timing = {
        frequency: repetition,
        weekday,
        weeksOfMonth: [weekOfMonth],
        localTime: values.time,
        startsOn: values.date,
      };
      saveSchedule({ seriesId, standingItems, recurrence: { ...settings, ...timing } });
    }
    haptics.confirm();
    allowLeaving();
    navigation.replace('Meeting', { meetingId });
  }

  const monthlyHint = t('meetings.schedule.monthlyHint', {
    week: t(`meetings.schedule.week.${weekOfMonth}`),
    weekday: formatWeekday(weekday),
  });

  return (
    <Screen footer={<Button label={t('common.save')} onPress={() => saveMeeting('scheduled')} />}>
      <MeetingFields
        values={values}
        onChange={(changes) => setEdits({ ...edits, ...changes })}
        isSubmitted={isSubmitted}
        isRecordingAllowed={isRecordingAllowed}
        seriesFields={
          <SeriesFields
            seriesList={seriesList}
            value={series}
            onChange={setSeries}
            isSubmitted={isSubmitted}
          />
        }
        dateNotice={series.id && <SameDayNotice seriesId={series.id} date={values.date} />}
        repetitionField={
          canRepeat && (
            <RepetitionField
              value={repetition}
              onChange={setRepetition}
              hint={repetition === 'monthly' ? monthlyHint : undefined}
            />
          )
        }
      />
      {!isRepeating && (
        <Button label={t('meetings.editor.saveDraft')} variant="text" onPress={() => saveMeeting('draft')} />
      )}
      {discardDialog}
    </Screen>
  );
}
