import { type ComponentRef, type ReactElement, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { sizes, spacing, useTheme } from '../theme';
import { useFieldStyles, useInputTextStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  /** The accessible name and the default placeholder; defaults to "Search". */
  label?: string;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A search input with a clear button. Other props go to TextInput. */
export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fieldStyles = useFieldStyles();
  const textStyle = useInputTextStyle();
  const [isFocused, setIsFocused] = useState(false);
  const accessibleName = label ?? t('common.search');

  return (
    <View style={[fieldStyles.box, styles.box, isFocused && fieldStyles.focused]}>
      <Icon name="search-outline" color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={accessibleName}
        placeholder={accessibleName}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, textStyle]}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          size={20}
          color="textMuted"
          label={t('common.field.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
