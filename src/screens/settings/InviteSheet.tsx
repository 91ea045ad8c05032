import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  ConfirmDialog,
  ErrorNotice,
  ListRow,
  Notice,
  RowGroup,
  Sheet,
  Text,
} from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import type { Invite } from '../../lib/api/invites';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { formatInstant } from '../../lib/dates';
import { useServices } from '../../lib/services/ServicesContext';
import { CodeCells } from '../auth/CodeCells';
import { EmailField, isEmailAcceptable } from './EmailField';

interface InviteProps {
  invite: Invite;
  onClose: () => void;
}

/** Shows an invite's code, and shares, emails or revokes it. */
export function InviteSheet({ invite, onClose }: InviteProps): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { organization, timeZone } = useCurrentMember();
  const name = useGetMemberName()(invite.memberId);
  const [recipient, setRecipient] = useState(invite.email);
  const [dialog, setDialog] = useState<'email' | 'revocation' | null>(null);
  const closeDialog = () => setDialog(null);
  const { code, url, isExpired } = invite;
  const date = formatInstant(invite.expiresAt, timeZone, 'weekdayDate');
  const share = useMutation({
    networkMode: 'always',
    mutationFn: () =>
      sharing.shareText(
        t('settings.invites.shareText', { organization: organization.name, code, url, date }),
      ),
  });

  return (
    <Sheet
      title={name ? t('settings.invites.titleFor', { name }) : t('settings.invites.code')}
      onClose={onClose}
      footer={
        !isExpired && (
          <Button icon="share-outline" label={t('settings.invites.share')} onPress={() => share.mutate()} />
        )
      }
    >
      <Card>
        <View
          accessible
          role="img"
          aria-label={t('settings.invites.codeLabel', { code: [...code].join(' ') })}
        >
          <CodeCells code={code} />
        </View>
        <Text variant="secondary" align="center">
          {t(isExpired ? 'settings.invites.expiredNote' : 'settings.invites.validNote', {
            date,
            role: t(`common.roles.${invite.role}`),
          })}
        </Text>
      </Card>
      {recipient && !isExpired && (
        <Notice tint="success" icon="mail-outline" message={t('settings.invites.emailed', { recipient })} />
      )}
      <ErrorNotice error={share.error} />
      <RowGroup>
        {!isExpired && (
          <ListRow
            icon="mail-outline"
            title={t('settings.invites.email')}
            onPress={() => setDialog('email')}
          />
        )}
        <ListRow
          icon="close-circle-outline"
          isDestructive
          title={t('settings.invites.revoke')}
          hasChevron={false}
          onPress={() => setDialog('revocation')}
        />
      </RowGroup>
      {dialog === 'email' && <EmailDialog invite={invite} onSent={setRecipient} onClose={closeDialog} />}
      {dialog === 'revocation' && (
        <RevocationDialog invite={invite} onRevoked={onClose} onClose={closeDialog} />
      )}
    </Sheet>
  );
}

function EmailDialog({ invite, onSent, onClose }: InviteProps & { onSent: (email: string | null) => void }) {
  const { t } = useTranslation();
  const mailing = useApiMutation('POST /invites/{invite_id}/email');
  const [email, setEmail] = useState(invite.email ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function sendInvite() {
    setIsSubmitted(true);
    if (!isEmailAcceptable(email, true)) return;
    mailing.mutate(
      { path: { invite_id: invite.id }, body: { email: email.trim() } },
      {
        onSuccess(mailedInvite) {
          onSent(mailedInvite.email);
          onClose();
        },
      },
    );
  }

  return (
    <ConfirmDialog
      title={t('settings.invites.email')}
      confirmLabel={t('settings.invites.send')}
      isPending={mailing.isPending}
      error={mailing.error && getErrorMessage(mailing.error)}
      onConfirm={sendInvite}
      onCancel={onClose}
    >
      <EmailField
        label={t('settings.member.email')}
        isRequired
        autoFocus
        value={email}
        onChangeText={setEmail}
        isSubmitted={isSubmitted}
        onSubmitEditing={sendInvite}
      />
    </ConfirmDialog>
  );
}

function RevocationDialog({ invite, onRevoked, onClose }: InviteProps & { onRevoked: () => void }) {
  const { t } = useTranslation();
  const revocation = useApiMutation('DELETE /invites/{invite_id}');
  return (
    <ConfirmDialog
      icon="close-circle-outline"
      title={t('settings.invites.revokeTitle')}
      message={t('settings.invites.revokeMessage')}
      confirmLabel={t('settings.invites.revokeConfirm')}
      isDestructive
      isPending={revocation.isPending}
      error={revocation.error && getErrorMessage(revocation.error)}
      onConfirm={() => revocation.mutate({ path: { invite_id: invite.id } }, { onSuccess: onRevoked })}
      onCancel={onClose}
    />
  );
}
