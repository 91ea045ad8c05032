import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Notice, PersonChip, Sheet, Text } from '../../components';
import type { AgendaItem } from '../../lib/api/agenda';
import { useGetMemberName } from '../../lib/api/members';

interface ItemDetailsSheetProps {
  item: AgendaItem;
  /** Why the item cannot be edited. */
  reason: string;
  onClose: () => void;
}

export function ItemDetailsSheet({ item, reason, onClose }: ItemDetailsSheetProps): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useGetMemberName();
  return (
    <Sheet title={t('agenda.item.editTitle')} onClose={onClose}>
      <Card>
        <Text variant="header">{item.title}</Text>
        <Text variant="secondary">{t('common.minuteCount', { count: item.minutes })}</Text>
        <PersonChip name={getMemberName(item.presenterId)} />
        {item.notes ? <Text selectable>{item.notes}</Text> : null}
      </Card>
      <Notice tint="neutral" icon="lock-closed-outline" message={reason} />
    </Sheet>
  );
}
