import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { AuthPage } from '../auth/AuthPage';

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <AuthPage title={t('sync.storageError.title')} message={t('sync.storageError.message')}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </AuthPage>
  );
}
