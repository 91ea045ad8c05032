import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ConfirmDialog, Text, useSnackbar } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import type { DraftEntry } from '../../lib/api/draftEntries';
import { getErrorMessage } from '../../lib/api/errors';
import { useCurrentMember } from '../../lib/api/me';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { useIsOnline } from '../../lib/offline/hooks';
import { useServices } from '../../lib/services/ServicesContext';
import { spacing } from '../../theme';
import { hasActionItem } from './entryRules';

interface ApprovalBarProps {
  meeting: Agenda['meeting'];
  entries: DraftEntry[];
  hasAudio: boolean;
  onShowNext: () => void;
}

/** "Approve minutes", with the reason when it is unavailable. */
export function ApprovalBar({ meeting, entries, hasAudio, onShowNext }: ApprovalBarProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showMessage } = useSnackbar();
  const { retentionDays } = useCurrentMember().organization;
  const isOnline = useIsOnline();
  const approval = useApiMutation('POST /meetings/{meeting_id}/approve');
  const [isConfirming, setIsConfirming] = useState(false);

  const pendingCount = entries.filter(({ review }) => review === 'pending').length;
  const blockingReason =
    (pendingCount > 0 && t('review.approval.pending', { count: pendingCount })) ||
    (meeting.status === 'processing' && t('review.approval.waitingForRecording')) ||
    (!isOnline && t('review.approval.offline')) ||
    null;
  const consequences = [
    t('review.approval.message'),
    !meeting.reopenedAt && entries.some(hasActionItem) && t('review.approval.mail'),
    hasAudio && t('review.approval.audio', { count: retentionDays }),
  ];

  function openDialog() {
    approval.reset();
    setIsConfirming(true);
  }

  // The approved meeting replaces this component, so mutate's own callbacks would not run.
  function approveMinutes() {
    approval.mutateAsync({ path: { meeting_id: meeting.id } }).then(
      () => {
        haptics.confirm();
        showMessage(t('review.approval.done'));
        setIsConfirming(false);
      },
      () => undefined,
    );
  }

  return (
    <>
      <View style={styles.status}>
        <Text
          variant="chip"
          aria-live="polite"
          color={blockingReason ? 'warning' : 'success'}
          style={styles.reason}
        >
          {blockingReason ?? t('review.approval.ready')}
        </Text>
        {pendingCount > 0 && (
          <View style={styles.showNext}>
            <Button
              label={t('review.approval.showNext')}
              variant="text"
              size="compact"
              onPress={onShowNext}
            />
          </View>
        )}
      </View>
      <Button label={t('review.approval.button')} isDisabled={blockingReason !== null} onPress={openDialog} />
      {isConfirming && (
        <ConfirmDialog
          icon="ribbon-outline"
          tint="success"
          title={t('review.approval.title')}
          message={consequences.filter(Boolean).join(' ')}
          confirmLabel={t('review.approval.confirm')}
          isPending={approval.isPending}
          error={approval.error && getErrorMessage(approval.error)}
          onConfirm={approveMinutes}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  reason: { flex: 1 },
  // The margins keep the button's 44-point target from making the bar taller.
  showNext: { marginVertical: -spacing.md, marginRight: -spacing.sm },
});
