import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../components';
import { type ActionItem, isUnfinished } from '../../lib/actionItems/rules';
import { useStatusControl } from './useStatusControl';

export function StatusButtons({ item }: { item: ActionItem }): ReactElement {
  const { t } = useTranslation();
  const { setStatus } = useStatusControl(item);

  if (!isUnfinished(item.status)) {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('actions.detail.reopen')}
        onPress={() => setStatus('open')}
      />
    );
  }
  const otherStatus = item.status === 'open' ? 'inProgress' : 'open';
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t(`actions.detail.${otherStatus}`)}
        onPress={() => setStatus(otherStatus)}
      />
      <Button icon="checkmark" label={t('actions.detail.done')} onPress={() => setStatus('done')} />
    </ButtonRow>
  );
}
