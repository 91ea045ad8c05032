import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  DateField,
  DropdownField,
  Field,
  FormGroup,
  TextField,
  TimeField,
} from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';
import type { RecurrenceRule } from '../../lib/api/schedules';
import { formatDate } from '../../lib/dates';
import { MeetingRecordingSwitch } from './MeetingFields';
import {
  DEFAULT_TIME,
  formatWeekday,
  listNextDates,
  type Repetition,
  type WeekOfMonth,
  WEEKS_OF_MONTH,
} from './recurrence';
import { RepetitionField } from './RepetitionField';

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];

interface RecurrenceFieldsProps {
  rule: RecurrenceRule | null;
  onChange: (rule: RecurrenceRule | null) => void;
  today: string;
  isRecordingAllowed: boolean;
}

export function isRuleComplete(rule: RecurrenceRule | null): boolean {
  return rule?.frequency !== 'monthly' || rule.weeksOfMonth.length > 0;
}

export function RecurrenceFields({
  rule,
  onChange,
  today,
  isRecordingAllowed,
}: RecurrenceFieldsProps): ReactElement {
  const { t } = useTranslation();
  const nextDates = rule ? listNextDates(rule, today).map((date) => formatDate(date, 'shortDate')) : [];

  function changeRepetition(frequency: Repetition) {
    if (frequency === 'never') return onChange(null);
    const defaults = {
      weekday: 0,
      localTime: DEFAULT_TIME,
      startsOn: today,
      location: '',
      recordingEnabled: false,
    };
    onChange({
      ...defaults,
      ...rule,
      frequency,
      weeksOfMonth: rule?.weeksOfMonth.length ? rule.weeksOfMonth : [1],
    });
  }

  return (
    <>
      <FormGroup title={t('meetings.editor.when')} footnote={t('meetings.schedule.changeHint')}>
        <RepetitionField
          value={rule?.frequency ?? 'never'}
          onChange={changeRepetition}
          hint={
            nextDates.length > 0
              ? t('meetings.schedule.nextDates', { dates: nextDates.join(', ') })
              : undefined
          }
        />
        {rule && <RuleFields rule={rule} onChange={(changes) => onChange({ ...rule, ...changes })} />}
      </FormGroup>
      {rule && isRecordingAllowed && (
        <MeetingRecordingSwitch
          value={rule.recordingEnabled}
          onChange={(recordingEnabled) => onChange({ ...rule, recordingEnabled })}
        />
      )}
    </>
  );
}

function RuleFields({
  rule,
  onChange,
}: {
  rule: RecurrenceRule;
  onChange: (changes: Partial<RecurrenceRule>) => void;
}) {
  const { t } = useTranslation();

  function toggleWeek(toggledWeek: WeekOfMonth) {
    const isSelected = (week: WeekOfMonth) => rule.weeksOfMonth.includes(week) !== (week === toggledWeek);
    onChange({ weeksOfMonth: WEEKS_OF_MONTH.filter(isSelected) });
  }

  return (
    <>
      {rule.frequency === 'monthly' && (
        <Field
          label={t('meetings.schedule.weeks')}
          error={isRuleComplete(rule) ? null : t('meetings.schedule.weeksRequired')}
        >
          <ChipRow isWrapping>
            {WEEKS_OF_MONTH.map((week) => (
              <Chip
                key={week}
                label={t(`meetings.schedule.week.${week}`)}
                isSelected={rule.weeksOfMonth.includes(week)}
                onPress={() => toggleWeek(week)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <DropdownField
        label={t('meetings.schedule.weekday')}
        icon="today-outline"
        isSearchable={false}
        options={WEEKDAYS.map((weekday) => ({ value: String(weekday), label: formatWeekday(weekday) }))}
        value={String(rule.weekday)}
        onChange={(weekday) => onChange({ weekday: Number(weekday) })}
      />
      <TimeField
        label={t('meetings.editor.time')}
        value={rule.localTime.slice(0, 5)}
        onChange={(localTime) => onChange({ localTime })}
      />
      <DateField
        label={t('meetings.schedule.startsOn')}
        value={rule.startsOn}
        onChange={(startsOn) => startsOn && onChange({ startsOn })}
      />
      <TextField
        label={t('meetings.editor.location')}
        placeholder={t('meetings.editor.locationPlaceholder')}
        value={rule.location}
        onChangeText={(location) => onChange({ location })}
        maxLength={MAX_LENGTH.title}
      />
    </>
  );
}
