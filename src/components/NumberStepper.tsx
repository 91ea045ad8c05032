import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NumberStepperProps extends FieldProps {
  value: number;
  onChange: (value: number) => void;
  min?: number;
  max?: number;
  step?: number;
  formatValue?: (value: number) => string;
  isDisabled?: boolean;
}

/** A number between `min` and `max`, changed with minus and plus buttons. */
export function NumberStepper({
  value,
  onChange,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
  isDisabled = false,
  ...fieldProps
}: NumberStepperProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { label, error } = fieldProps;

  function changeValue(difference: number) {
    const nextValue = Math.min(max, Math.max(min, value + difference));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <Field {...fieldProps}>
      <View
        style={[
          fieldStyles.box,
          styles.box,
          isDisabled && fieldStyles.readOnly,
          Boolean(error) && fieldStyles.invalid,
        ]}
      >
        <IconButton
          icon="remove"
          label={t('common.field.decrease', { label })}
          isDisabled={isDisabled || value <= min}
          onPress={() => changeValue(-step)}
        />
        <Text variant="title" align="center" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconButton
          icon="add"
          label={t('common.field.increase', { label })}
          isDisabled={isDisabled || value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  value: { flex: 1, paddingVertical: spacing.sm },
});
