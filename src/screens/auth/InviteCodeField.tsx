import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field } from '../../components';
import { parseInviteCode } from '../../lib/api/invites';
import { CodeCells } from './CodeCells';

interface InviteCodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  error?: string | null;
}

/** One transparent input lies over the cells, so that paste and screen readers work as in any field. */
export function InviteCodeField({ value, onChange, error }: InviteCodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const label = t('auth.onboarding.code');

  return (
    <Field label={label} hint={t('auth.onboarding.codeHint')} error={error}>
      <View>
        <CodeCells code={value} isFocused={isFocused} hasError={Boolean(error)} />
        <TextInput
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(parseInviteCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          caretHidden
          selectTextOnFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
