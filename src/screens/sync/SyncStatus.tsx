import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflinePill } from '../../components';
import { useIsOnline, useOfflineState } from '../../lib/offline/hooks';
import { createStyles, spacing } from '../../theme';
import { SyncSheet } from './SyncSheet';

/** The pill above the tabs. It is absent while every edit is saved or on its way. */
export function SyncStatus(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const pendingCount = useOfflineState(({ queue }) => queue.pending.length);
  const refusedCount = useOfflineState(({ queue }) => queue.refused.length);
  const { isQueueStalled, hasStorageError } = useOfflineState(({ status }) => status);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function getLabel() {
    if (refusedCount > 0) return t('sync.pill.refused', { count: refusedCount });
    if (hasStorageError && pendingCount > 0) return t('sync.pill.storageFull');
    if (!isOnline) return t('sync.pill.offline', { count: pendingCount });
    return isQueueStalled && pendingCount > 0 ? t('sync.pill.stalled', { count: pendingCount }) : null;
  }
  const label = getLabel();

  return (
    <>
      {label && (
        <View style={styles.bar}>
          <OfflinePill
            label={label}
            icon={refusedCount > 0 ? 'alert-circle-outline' : undefined}
            onPress={() => setIsSheetOpen(true)}
          />
        </View>
      )}
      {isSheetOpen && <SyncSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: 2, backgroundColor: colors.page },
}));
