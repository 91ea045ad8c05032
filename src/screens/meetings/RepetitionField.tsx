import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DropdownField } from '../../components';
import { type Repetition, REPETITIONS } from './recurrence';

interface RepetitionFieldProps {
  value: Repetition;
  onChange: (value: Repetition) => void;
  hint?: string;
}

export function RepetitionField(props: RepetitionFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <DropdownField
      {...props}
      label={t('meetings.schedule.repeats')}
      icon="repeat-outline"
      isSearchable={false}
      options={REPETITIONS.map((value) => ({ value, label: t(`meetings.schedule.frequency.${value}`) }))}
    />
  );
}
