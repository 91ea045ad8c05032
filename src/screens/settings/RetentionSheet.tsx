import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, RadioRow, RowGroup, Text } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { FormSheet } from './FormSheet';

const RETENTION_DAY_COUNTS = [0, 7, 30, 90, 180, 365];

export function RetentionSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organization } = useCurrentMember();
  const update = useApiMutation('PATCH /orgs/{org_id}');
  const [retentionDays, setRetentionDays] = useState(organization.retentionDays);
  const dayCounts = [...new Set([...RETENTION_DAY_COUNTS, organization.retentionDays])].sort(
    (first, second) => first - second,
  );

  return (
    <FormSheet
      title={t('settings.retention.title')}
      mutation={update}
      onSubmit={() =>
        update.mutate({ path: { org_id: organization.id }, body: { retentionDays } }, { onSuccess: onClose })
      }
      onClose={onClose}
    >
      {retentionDays < organization.retentionDays ? (
        <Notice tint="warning" message={t('settings.retention.shorterWarning')} />
      ) : (
        <Text color="textSecondary">{t('settings.retention.message')}</Text>
      )}
      <RowGroup role="radiogroup" aria-label={t('settings.retention.title')}>
        {dayCounts.map((count) => (
          <RadioRow
            key={count}
            title={t('settings.retention.period', { count })}
            isSelected={count === retentionDays}
            onPress={() => setRetentionDays(count)}
          />
        ))}
      </RowGroup>
    </FormSheet>
  );
}
