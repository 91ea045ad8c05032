import { type ComponentRef, type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { spacing, useTheme } from '../theme';
import { Field, type FieldProps, useFieldStyles, useInputTextStyle } from './Field';

interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A labelled text input. Other props go to TextInput. */
export function TextField({
  label,
  error,
  hint,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const textStyle = useInputTextStyle();
  const [isFocused, setIsFocused] = useState(false);
  const isReadOnly = inputProps.readOnly || inputProps.editable === false;

  return (
    <Field label={label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          styles.input,
          textStyle,
          inputProps.multiline && styles.multiline,
          isReadOnly && fieldStyles.readOnly,
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  multiline: { minHeight: 104, maxHeight: 240, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
