import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Notice, Text } from '../../components';
import { AuthPage } from './AuthPage';

interface SignInScreenProps {
  wasRevoked: boolean;
  onSignIn: () => Promise<void>;
}

export function SignInScreen({ wasRevoked, onSignIn }: SignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<unknown>(null);

  async function signIn() {
    setIsPending(true);
    setError(null);
    await onSignIn().catch(setError);
    setIsPending(false);
  }

  return (
    <AuthPage title={t('common.appName')} message={t('auth.signIn.tagline')}>
      {wasRevoked && !error && <Notice tint="warning" message={t('auth.signIn.revoked')} />}
      <ErrorNotice error={error} />
      <Button
        label={error ? t('common.retry') : t('auth.signIn.button')}
        isPending={isPending}
        onPress={signIn}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('auth.signIn.independent')}
      </Text>
    </AuthPage>
  );
}
