import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '../lib/services/ServicesContext';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps {
  /** A date as `YYYY-MM-DD`. */
  value: string | null;
  /** Receives `null` only when `isClearable` is set. */
  onChange: (value: string | null) => void;
  /** The earliest selectable date, as `YYYY-MM-DD`. */
  minimumDate?: string;
  isClearable?: boolean;
  isDisabled?: boolean;
  placeholder?: string;
}

/** A field that opens the platform's date picker. */
export function DateField({
  value,
  onChange,
  minimumDate,
  isClearable = false,
  placeholder,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { DatePicker } = useServices().datePicker;
  const [initialDate, setInitialDate] = useState<Date | null>(null);

  function openPicker() {
    const date = dayjs(value ?? undefined);
    setInitialDate((minimumDate && date.isBefore(minimumDate) ? dayjs(minimumDate) : date).toDate());
  }

  function confirmDate(date: Date) {
    setInitialDate(null);
    onChange(dayjs(date).format('YYYY-MM-DD'));
  }

  return (
    <View>
      <PickerField
        {...fieldProps}
        icon="calendar-outline"
        trailingIcon="chevron-down"
        value={value && dayjs(value).format('ddd, MMM D, YYYY')}
        placeholder={placeholder ?? t('common.field.chooseDate')}
        onPress={openPicker}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {initialDate && (
        <DatePicker
          mode="date"
          value={initialDate}
          minimumDate={minimumDate ? dayjs(minimumDate).toDate() : undefined}
          onConfirm={confirmDate}
          onCancel={() => setInitialDate(null)}
        />
      )}
    </View>
  );
}
