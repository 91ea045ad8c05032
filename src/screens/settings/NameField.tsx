import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';

interface NameFieldProps extends ComponentProps<typeof TextField> {
  value: string;
  /** Shows the error of a blank name. */
  isSubmitted: boolean;
}

/** A required name of a person, series or organization. */
export function NameField({ isSubmitted, ...fieldProps }: NameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      autoCapitalize="words"
      autoCorrect={false}
      maxLength={MAX_LENGTH.name}
      error={isSubmitted && !fieldProps.value.trim() ? t('settings.nameRequired') : null}
      {...fieldProps}
    />
  );
}
