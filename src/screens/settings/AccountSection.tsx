import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, Notice, RowGroup, Section } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useMembers } from '../../lib/api/members';
import { useOfflineState } from '../../lib/offline/hooks';
import { useLocalRecordings, useRecorder } from '../../lib/recording/hooks';
import { useSignOut } from '../../lib/session/UserSessionContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { DeleteAccountDialog } from './DeleteAccountDialog';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const [dialog, setDialog] = useState<'signOut' | 'deletion' | null>(null);
  const closeDialog = () => setDialog(null);

  async function openDeletionDialog() {
    // Whether the organization goes too depends on who has an account at this moment.
    await members.refetch();
    setDialog('deletion');
  }

  return (
    <Section title={t('settings.sections.account')}>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          tint="neutral"
          title={t('settings.signOut.label')}
          hasChevron={false}
          onPress={() => setDialog('signOut')}
        />
        <ListRow
          icon="trash-outline"
          isDestructive
          title={t('settings.deletion.label')}
          hasChevron={false}
          onPress={openDeletionDialog}
        />
      </RowGroup>
      {dialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {dialog === 'deletion' && <MemberDeletionDialog onClose={closeDialog} />}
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

function MemberDeletionDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { member, organization, isAdmin } = useCurrentMember();
  const otherUsers = (useMembers().data ?? []).filter(
    ({ id, active, hasAccount }) => id !== member.id && active && hasAccount,
  );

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
