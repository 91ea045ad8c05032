import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState, Screen } from '../../components';

export function StorageErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ErrorState
        icon="lock-closed-outline"
        title={t('sync.storageError.title')}
        message={t('sync.storageError.message')}
        onRetry={onRetry}
      />
    </Screen>
  );
}
