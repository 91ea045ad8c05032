import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components';
import type { Meeting } from '../../lib/api/meetings';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** Explains any status but scheduled and live. */
export function StatusNotice({ meeting: { id, status } }: { meeting: Meeting }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const action = {
    label: t('agenda.notice.openMinutes'),
    onPress: () => navigation.replace('Meeting', { meetingId: id }),
  };

  switch (status) {
    case 'draft':
      return <Notice tint="neutral" icon="create-outline" message={t('agenda.notice.draft')} />;
    case 'cancelled':
      return <Notice tint="warning" icon="close-circle-outline" message={t('agenda.notice.cancelled')} />;
    case 'processing':
    case 'review':
      return <Notice icon="checkmark-circle-outline" message={t('agenda.notice.ended')} action={action} />;
    case 'approved':
      return (
        <Notice
          tint="success"
          icon="lock-closed-outline"
          message={t('agenda.notice.approved')}
          action={action}
        />
      );
    default:
      return null;
  }
}
