import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen } from '../../components';

export function LeadersOnlyState(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon="lock-closed-outline"
        tint="neutral"
        title={t('meetings.editor.leadersOnly.title')}
        message={t('meetings.editor.leadersOnly.message')}
      />
    </Screen>
  );
}
