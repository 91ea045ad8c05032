import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useInviteLink } from './InviteLinkProvider';

/** Explains why an invite link has no effect for someone who already has an organization. */
export function InviteLinkDialog(): ReactElement | null {
  const { t } = useTranslation();
  const { code, clearCode } = useInviteLink();
  const { organization } = useCurrentMember();
  if (!code) return null;

  return (
    <Dialog
      icon="mail-open-outline"
      title={t('auth.inviteLink.title', { name: organization.name })}
      message={t('auth.inviteLink.message')}
      onClose={clearCode}
      footer={<Button label={t('common.close')} onPress={clearCode} />}
    />
  );
}
