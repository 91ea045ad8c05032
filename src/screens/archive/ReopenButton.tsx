import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog } from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import { useApiMutation } from '../../lib/api/useApiMutation';

export function ReopenButton({ meetingId }: { meetingId: string }): ReactElement {
  const { t } = useTranslation();
  const reopening = useApiMutation('POST /meetings/{meeting_id}/reopen');
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog() {
    setIsConfirming(false);
    reopening.reset();
  }

  return (
    <>
      <Button
        label={t('archive.reopen.button')}
        icon="lock-open-outline"
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon="lock-open-outline"
          tint="warning"
          title={t('archive.reopen.title')}
          message={t('archive.reopen.message')}
          confirmLabel={t('archive.reopen.confirm')}
          isPending={reopening.isPending}
          error={reopening.error && getErrorMessage(reopening.error)}
          onConfirm={() => reopening.mutate({ path: { meeting_id: meetingId } }, { onSuccess: closeDialog })}
          onCancel={closeDialog}
        />
      )}
    </>
  );
}
