import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryState } from '../lib/api/queryState';
import { formatAge } from '../lib/dates';
import { Notice } from './Notice';
import { Text } from './Text';

/** Above cached content: its age while offline, or Retry after a failed refresh. Otherwise nothing. */
export function StaleNotice({ query }: { query: QueryState<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  if (query.data === undefined || query.updatedAt === 0) return null;

  const message = t('sync.lastUpdated', { age: formatAge(query.updatedAt) });
  if (query.isOffline) {
    return (
      <Text variant="caption" color="textMuted" align="center">
        {message}
      </Text>
    );
  }
  if (!query.error) return null;
  return (
    <Notice
      tint="warning"
      icon="cloud-offline-outline"
      title={t('sync.refreshFailed')}
      message={message}
      action={{ label: t('common.retry'), onPress: query.refetch }}
    />
  );
}
