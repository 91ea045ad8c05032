import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../../theme';
import { applyMinimumDate } from '../applyMinimumDate';
import { DatePickerDialog } from '../DatePickerDialog';
import type { DatePickerProps } from '../types';

export function IosDatePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const range = applyMinimumDate({ mode, value, minimumDate });
  const [selectedValue, setSelectedValue] = useState(range.value);

  return (
    <DatePickerDialog mode={mode} onDone={() => onConfirm(selectedValue)} onCancel={onCancel}>
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={selectedValue}
        minimumDate={range.minimumDate}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
      />
    </DatePickerDialog>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
