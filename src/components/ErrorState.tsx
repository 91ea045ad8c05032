import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  onRetry?: () => void;
  isRetrying?: boolean;
}

/** Says what failed, and offers Retry. */
export function ErrorState({
  title,
  message,
  icon = 'cloud-offline-outline',
  onRetry,
  isRetrying,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <EmptyState
      icon={icon}
      tint="danger"
      title={title}
      message={message}
      action={
        onRetry && { label: t('common.retry'), icon: 'refresh', isPending: isRetrying, onPress: onRetry }
      }
    />
  );
}
