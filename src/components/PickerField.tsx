import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface PickerFieldProps extends FieldProps {
  /** The text of the current choice. */
  value: string | null | undefined;
  onPress: () => void;
  /** Adds a clear button while there is a value. */
  onClear?: () => void;
  placeholder?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isDisabled?: boolean;
}

/** A field that shows a value and opens a picker. Its accessible name is "label, value". */
export function PickerField({
  value,
  onPress,
  onClear,
  placeholder,
  icon,
  trailingIcon = 'chevron-forward',
  isDisabled = false,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const fieldStyles = useFieldStyles();
  const { label, error } = fieldProps;
  const text = value || (placeholder ?? t('common.field.choose'));
  const canClear = onClear !== undefined && Boolean(value) && !isDisabled;

  function openPicker() {
    Keyboard.dismiss();
    onPress();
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
        <Touchable
          aria-label={t('common.field.labelWithValue', { label, value: text })}
          isDisabled={isDisabled}
          onPress={openPicker}
          style={[styles.button, canClear && styles.beforeClearButton]}
        >
          {icon && <Icon name={icon} color="primary" />}
          <Text color={value ? 'text' : 'textMuted'} style={fieldStyles.fill}>
            {text}
          </Text>
          {!canClear && !isDisabled && <Icon name={trailingIcon} size={18} color="textMuted" />}
        </Touchable>
        {canClear && (
          <IconButton
            icon="close-circle"
            size={20}
            color="textMuted"
            label={t('common.field.clear', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row' },
  // The box shows the disabled state, so the value stays at full opacity.
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    opacity: 1,
  },
  beforeClearButton: { paddingRight: 0 },
});
