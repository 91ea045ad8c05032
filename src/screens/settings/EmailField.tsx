import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';

interface EmailFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  /** Shows the error of a malformed address. */
  isSubmitted: boolean;
  isRequired?: boolean;
}

/** Catches typing mistakes. The server decides what is a valid address. */
export function isEmailAcceptable(text: string, isRequired = false): boolean {
  return text.trim() ? /^[^\s@]+@[^\s@]+\.[^\s@.]+$/.test(text.trim()) : !isRequired;
}

export function EmailField({ isSubmitted, isRequired, ...fieldProps }: EmailFieldProps): ReactElement {
  const { t } = useTranslation();
  const hasError = isSubmitted && !isEmailAcceptable(fieldProps.value, isRequired);
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_LENGTH.email}
      error={hasError ? t('settings.emailInvalid') : null}
      {...fieldProps}
    />
  );
}
