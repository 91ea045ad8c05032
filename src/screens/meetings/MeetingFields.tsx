import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, FormGroup, RowGroup, SwitchRow, TextField, TimeField } from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';
import { useCurrentMember } from '../../lib/api/me';
import { getTimeZoneLabel } from '../settings/timeZoneLabels';

/** `date` (YYYY-MM-DD) and `time` (HH:mm) are in the organization's time zone. */
export interface MeetingValues {
  title: string;
  date: string;
  time: string;
  location: string;
  recordingEnabled: boolean;
}

interface MeetingFieldsProps {
  values: MeetingValues;
  onChange: (changes: Partial<MeetingValues>) => void;
  isSubmitted: boolean;
  isRecordingAllowed: boolean;
  seriesFields?: ReactNode;
  repetitionField?: ReactNode;
  dateNotice?: ReactNode;
  footnote?: string;
}

/** The fields that creating and editing a meeting share. */
export function MeetingFields({
  values,
  onChange,
  isSubmitted,
  isRecordingAllowed,
  seriesFields,
  repetitionField,
  dateNotice,
  footnote,
}: MeetingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCurrentMember();
  const isDeviceInOtherZone = Intl.DateTimeFormat().resolvedOptions().timeZone !== timeZone;

  return (
    <>
      <FormGroup title={t('meetings.editor.what')}>
        {seriesFields}
        <TextField
          label={t('meetings.editor.title')}
          value={values.title}
          onChangeText={(title) => onChange({ title })}
          maxLength={MAX_LENGTH.title}
          error={isSubmitted && !values.title.trim() ? t('meetings.editor.titleRequired') : null}
        />
      </FormGroup>
      <FormGroup title={t('meetings.editor.when')} footnote={footnote}>
        <DateField
          label={t('meetings.editor.date')}
          value={values.date}
          onChange={(date) => date && onChange({ date })}
        />
        {dateNotice}
        <TimeField
          label={t('meetings.editor.time')}
          hint={
            isDeviceInOtherZone
              ? t('meetings.editor.timeZoneHint', { zone: getTimeZoneLabel(timeZone) })
              : undefined
          }
          value={values.time}
          onChange={(time) => onChange({ time })}
        />
        {repetitionField}
        <TextField
          label={t('meetings.editor.location')}
          placeholder={t('meetings.editor.locationPlaceholder')}
          value={values.location}
          onChangeText={(location) => onChange({ location })}
          maxLength={MAX_LENGTH.title}
        />
      </FormGroup>
      {isRecordingAllowed && (
        <MeetingRecordingSwitch
          value={values.recordingEnabled}
          onChange={(recordingEnabled) => onChange({ recordingEnabled })}
        />
      )}
    </>
  );
}

export function MeetingRecordingSwitch(props: {
  value: boolean;
  onChange: (value: boolean) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchRow
        {...props}
        icon="mic-outline"
        title={t('meetings.editor.recording')}
        subtitle={t('meetings.editor.recordingHint')}
      />
    </RowGroup>
  );
}
