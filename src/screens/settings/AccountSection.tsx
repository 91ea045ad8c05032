import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, Notice, RowGroup, Section, useSnackbar } from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import { useCurrentMember } from '../../lib/api/me';
import type { Member } from '../../lib/api/members';
import { useOfflineState } from '../../lib/offline/hooks';
import { useLocalRecordings, useRecorder } from '../../lib/recording/hooks';
import { useSignOut, useUserSession } from '../../lib/session/UserSessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const { showMessage } = useSnackbar();
  const [isSigningOut, setIsSigningOut] = useState(false);
  // Whether the organization is deleted too depends on who has an account, so the cache is not used.
  const memberCheck = useMutation({
    networkMode: 'always',
    mutationFn: () => api.call('GET /members', {}),
    onError: (error) => showMessage(getErrorMessage(error)),
  });

  return (
    <Section title={t('settings.sections.account')}>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          tint="neutral"
          title={t('settings.signOut.label')}
          hasChevron={false}
          onPress={() => setIsSigningOut(true)}
        />
        <ListRow
          icon="trash-outline"
          isDestructive
          title={t('settings.deletion.label')}
          hasChevron={false}
          isDisabled={memberCheck.isPending}
          onPress={() => memberCheck.mutate()}
        />
      </RowGroup>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
      {memberCheck.data && <MemberDeletionDialog members={memberCheck.data} onClose={memberCheck.reset} />}
    </Section>
  );
}

function SignOutDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const changeCount = useOfflineState(({ queue }) => queue.pending.length);
  const recordingCount = useLocalRecordings().length;
  const { active: activeRecording } = useRecorder();
  const warnings = [
    activeRecording && t('settings.signOut.recordingActive'),
    changeCount > 0 && t('settings.signOut.unsentChanges', { count: changeCount }),
    recordingCount > 0 && t('settings.signOut.unsentRecordings', { count: recordingCount }),
  ].filter(Boolean);

  return (
    <ConfirmDialog
      icon="log-out-outline"
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      confirmLabel={warnings.length > 0 ? t('settings.signOut.confirmAnyway') : t('settings.signOut.label')}
      onConfirm={() => signOut()}
      onCancel={onClose}
    >
      {warnings.length > 0 && (
        <Notice tint="warning" title={warnings.join(' ')} message={t('settings.signOut.unsentNote')} />
      )}
    </ConfirmDialog>
  );
}

function MemberDeletionDialog({
  members,
  onClose,
}: {
  members: Member[];
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member, organization, isAdmin } = useCurrentMember();
  const otherUsers = members.filter(({ id, active, hasAccount }) => id !== member.id && active && hasAccount);

  function openMembers() {
    onClose();
    navigation.navigate('Members');
  }

  if (!isAdmin || otherUsers.some(({ role }) => role === 'admin')) {
    return <DeleteAccountDialog message={t('settings.deletion.message')} onClose={onClose} />;
  }
  if (otherUsers.length === 0) {
    return (
      <DeleteAccountDialog
        message={t('settings.deletion.soleUser')}
        organizationName={organization.name}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      icon="shield-checkmark-outline"
      title={t('settings.deletion.lastAdminTitle')}
      message={t('settings.deletion.lastAdminMessage', { name: organization.name })}
      confirmLabel={t('settings.deletion.chooseAdmin')}
      onConfirm={openMembers}
      onCancel={onClose}
    />
  );
}
