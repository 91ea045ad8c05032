import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';

import { applyMinimumDate } from '../../src/lib/services/applyMinimumDate';
import { DatePickerDialog } from '../../src/lib/services/DatePickerDialog';
import type { DatePickerProps } from '../../src/lib/services/types';
import { fonts, radius, sizes, spacing, typography, useTheme } from '../../src/theme';

const INPUT_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };
const INPUT_LABELS = { date: 'Date', time: 'Time' };

export function BrowserDatePicker({
  mode,
  value,
  minimumDate,
  onConfirm,
  onCancel,
}: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const range = applyMinimumDate({ mode, value, minimumDate });
  const [text, setText] = useState(dayjs(range.value).format(INPUT_FORMATS[mode]));

  const date = mode === 'date' ? text : dayjs(value).format(INPUT_FORMATS.date);
  const time = mode === 'time' ? text : dayjs(value).format(INPUT_FORMATS.time);
  const selectedValue = new Date(`${date}T${time}`);
  const isValid = dayjs(selectedValue).isValid() && !(range.minimumDate && selectedValue < range.minimumDate);

  return (
    <DatePickerDialog
      mode={mode}
      isDoneDisabled={!isValid}
      onDone={() => onConfirm(selectedValue)}
      onCancel={onCancel}
    >
      <input
        type={mode}
        aria-label={INPUT_LABELS[mode]}
        value={text}
        min={range.minimumDate && dayjs(range.minimumDate).format(INPUT_FORMATS.date)}
        onChange={(event) => setText(event.target.value)}
        style={{
          height: sizes.control,
          padding: `0 ${spacing.md}px`,
          border: `1px solid ${isValid ? colors.outline : colors.danger}`,
          borderRadius: radius.input,
          background: colors.card,
          color: colors.text,
          fontFamily: fonts.semibold,
          fontSize: typography.body.fontSize,
        }}
      />
    </DatePickerDialog>
  );
}
