import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Dialog, type DialogProps } from './Dialog';
import { Notice } from './Notice';

interface ConfirmDialogProps extends Omit<DialogProps, 'onClose' | 'footer'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
  isDestructive?: boolean;
  /** Shows a spinner on the confirm button and blocks cancelling. */
  isPending?: boolean;
  isConfirmDisabled?: boolean;
  /** Why the last attempt failed. */
  error?: string | null;
}

/** A dialog that asks before an action, open while it is mounted. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
  isDestructive = false,
  isPending = false,
  isConfirmDisabled,
  error,
  children,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function requestCancel() {
    if (!isPending) onCancel();
  }

  return (
    <Dialog
      tint={isDestructive ? 'danger' : 'council'}
      {...dialogProps}
      onClose={requestCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isPending={isPending}
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="text"
            isDisabled={isPending}
            onPress={onCancel}
          />
        </>
      }
    >
      {children}
      {error ? <Notice tint="danger" message={error} /> : null}
    </Dialog>
  );
}
