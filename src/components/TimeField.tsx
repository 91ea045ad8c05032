import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { useServices } from '../lib/services/ServicesContext';
import type { FieldProps } from './Field';
import { PickerField } from './PickerField';

/** A day without a daylight saving transition, so that every time of day exists. */
const REFERENCE_DATE = '2001-01-01';

interface TimeFieldProps extends FieldProps {
  /** A time of day as `HH:mm`. */
  value: string;
  onChange: (value: string) => void;
  isDisabled?: boolean;
}

/** A field that opens the platform's time picker. */
export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps): ReactElement {
  const { DatePicker } = useServices().datePicker;
  const [isOpen, setIsOpen] = useState(false);
  const time = dayjs(`${REFERENCE_DATE}T${value}`);

  function confirmTime(date: Date) {
    setIsOpen(false);
    onChange(dayjs(date).format('HH:mm'));
  }

  return (
    <View>
      <PickerField
        {...fieldProps}
        icon="time-outline"
        trailingIcon="chevron-down"
        value={time.format('h:mm A')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePicker
          mode="time"
          value={time.toDate()}
          onConfirm={confirmTime}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
