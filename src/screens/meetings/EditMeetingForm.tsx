import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen, useDiscardGuard } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { type Meeting, useMeetingActions } from '../../lib/api/meetings';
import { DATE_FORMAT, fromZonedTime, toZonedTime } from '../../lib/dates';
import { getChangedFields, hasChangedFields } from '../../lib/getChangedFields';
import { useServices } from '../../lib/services/ServicesContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { MeetingFields, type MeetingValues } from './MeetingFields';
import { useMeetingSeries } from './useMeetingSeries';

function toFormValues(
  { title, startsAt, location, recordingEnabled }: Meeting,
  timeZone: string,
): MeetingValues {
  const start = toZonedTime(startsAt, timeZone);
  return { title, date: start.format(DATE_FORMAT), time: start.format('HH:mm'), location, recordingEnabled };
}

function toApiFields({ title, date, time, location, recordingEnabled }: MeetingValues, timeZone: string) {
  return {
    title: title.trim(),
    startsAt: fromZonedTime(date, time, timeZone),
    location: location.trim(),
    recordingEnabled,
  };
}

export function EditMeetingForm({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { timeZone } = useCurrentMember();
  const { updateMeeting } = useMeetingActions();
  const series = useMeetingSeries(meeting);
  const [initialValues] = useState(() => toFormValues(meeting, timeZone));
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasChanges = hasChangedFields(initialValues, values);
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges);

  function saveMeeting() {
    setIsSubmitted(true);
    if (!values.title.trim()) return;
    if (hasChanges) {
      updateMeeting(
        meeting,
        getChangedFields(toApiFields(initialValues, timeZone), toApiFields(values, timeZone)),
      );
      haptics.confirm();
    }
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen footer={<Button label={t('common.save')} onPress={saveMeeting} />}>
      <MeetingFields
        values={values}
        onChange={(changes) => setValues({ ...values, ...changes })}
        isSubmitted={isSubmitted}
        isRecordingAllowed={series?.recordingAllowed ?? false}
        footnote={t('meetings.editor.occurrenceHint')}
      />
      {discardDialog}
    </Screen>
  );
}
