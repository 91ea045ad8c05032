import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, getErrorMessage } from '../lib/api/errors';
import type { QueryState } from '../lib/api/queryState';
import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { NoAccessState } from './NoAccessState';
import { Skeleton } from './Skeleton';

interface QueryPlaceholderProps {
  query: QueryState<unknown>;
  /** Says who may see the record. */
  noAccessMessage?: string;
}

/** What a screen shows while `query.data` is undefined: no access, offline, an error or a skeleton. */
export function QueryPlaceholder({ query, noAccessMessage }: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();

  if (query.isHidden) {
    const message = noAccessMessage ?? t('sync.noAccess.message');
    return <NoAccessState title={t('sync.noAccess.title')} message={message} />;
  }
  if (query.isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tint="warning"
        title={t('sync.notCached.title')}
        message={t('sync.notCached.message')}
      />
    );
  }
  // The user types no input of these reads, so this error means a malformed id in a deep link.
  if (query.error instanceof ApiError && query.error.code === 'invalid_input') {
    return (
      <EmptyState
        icon="unlink-outline"
        tint="neutral"
        title={t('sync.brokenLink.title')}
        message={t('sync.brokenLink.message')}
      />
    );
  }
  if (query.error) {
    return (
      <ErrorState
        title={t('sync.loadFailed')}
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
        isRetrying={query.isFetching}
      />
    );
  }
  return <Skeleton />;
}
