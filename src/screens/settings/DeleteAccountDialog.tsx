import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, TextField } from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import { useServices } from '../../lib/services/ServicesContext';
import { useSignOut, useUserSession } from '../../lib/session/UserSessionContext';
import { getLockStorageKey } from '../auth/AppLockController';

interface DeleteAccountDialogProps {
  message: string;
  /** Set when the organization is deleted too. The user then has to type it. */
  organizationName?: string;
  onClose: () => void;
}

function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s'’]/g, '');
}

export function DeleteAccountDialog({
  message,
  organizationName,
  onClose,
}: DeleteAccountDialogProps): ReactElement {
  const { t } = useTranslation();
  const { api, accountId } = useUserSession();
  const { secureStore } = useServices();
  const signOut = useSignOut();
  const [typedName, setTypedName] = useState('');
  // useApiMutation would refetch with the deleted account's token, and the 401 would keep its unsent edits.
  const deletion = useMutation({
    networkMode: 'always',
    async mutationFn() {
      await api.call('DELETE /me', {});
      await signOut({ isAccountDeleted: true });
      await secureStore.removeItem(getLockStorageKey(accountId));
    },
  });

  return (
    <ConfirmDialog
      icon="trash-outline"
      title={
        organizationName
          ? t('settings.deletion.titleWithOrganization', { name: organizationName })
          : t('settings.deletion.title')
      }
      message={message}
      confirmLabel={organizationName ? t('settings.deletion.confirmAll') : t('settings.deletion.confirm')}
      isDestructive
      isPending={deletion.isPending}
      isConfirmDisabled={normalizeName(typedName) !== normalizeName(organizationName ?? '')}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      {organizationName ? (
        <TextField
          label={t('settings.deletion.typeName')}
          hint={organizationName}
          autoCorrect={false}
          value={typedName}
          onChangeText={setTypedName}
        />
      ) : null}
    </ConfirmDialog>
  );
}
