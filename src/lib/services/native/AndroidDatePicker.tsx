import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { applyMinimumDate } from '../applyMinimumDate';
import type { DatePickerProps } from '../types';

/** Uses the imperative API: the library's component resets the selection whenever a callback prop changes. */
export function AndroidDatePicker({ mode, value, minimumDate, onConfirm, onCancel }: DatePickerProps): null {
  const confirmValue = useEffectEvent((selectedValue: Date) => onConfirm(selectedValue));
  const cancelSelection = useEffectEvent(() => onCancel());
  const getInitialRange = useEffectEvent(() => applyMinimumDate({ mode, value, minimumDate }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      ...getInitialRange(),
      onValueChange: (_event, selectedValue) => confirmValue(selectedValue),
      onDismiss: () => cancelSelection(),
      onError: () => cancelSelection(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
