import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAccessState, Screen } from '../../components';

export function LeadersOnlyState(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <NoAccessState
        title={t('meetings.editor.leadersOnly.title')}
        message={t('meetings.editor.leadersOnly.message')}
      />
    </Screen>
  );
}
