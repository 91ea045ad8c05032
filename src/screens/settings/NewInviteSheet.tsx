import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DropdownField, FormGroup } from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';
import { type Member, type Role, useAddMember, useMembers } from '../../lib/api/members';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { EmailField, isEmailAcceptable } from './EmailField';
import { FormSheet } from './FormSheet';
import { InviteSheet } from './InviteSheet';
import { RoleOptions } from './RoleOptions';

interface NewInviteSheetProps {
  /** The member without an account to start with. */
  member?: Member;
  onClose: () => void;
}

/** Creates an invite, then shows its code. */
export function NewInviteSheet({ member, onClose }: NewInviteSheetProps): ReactElement {
  const { t } = useTranslation();
  const addMember = useAddMember();
  const candidates = (useMembers().data ?? []).filter(({ active, hasAccount }) => active && !hasAccount);
  const creation = useApiMutation('POST /invites');
  const [memberId, setMemberId] = useState(member?.id ?? null);
  const [typedEmail, setTypedEmail] = useState<string | null>(null);
  const [role, setRole] = useState<Role>('member');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const email = typedEmail ?? candidates.find(({ id }) => id === memberId)?.email ?? '';

  function createInvite() {
    setIsSubmitted(true);
    if (isEmailAcceptable(email)) creation.mutate({ body: { role, memberId, email: email.trim() || null } });
  }

  if (creation.data) return <InviteSheet invite={creation.data} onClose={onClose} />;

  return (
    <FormSheet
      title={t('settings.invites.create')}
      submitLabel={email.trim() ? t('settings.invites.createAndEmail') : t('settings.invites.createCode')}
      mutation={creation}
      hasUnsavedChanges={Boolean(typedEmail)}
      onSubmit={createInvite}
      onClose={onClose}
    >
      <FormGroup>
        <DropdownField
          label={t('settings.invites.person')}
          hint={t('settings.invites.personHint')}
          placeholder={t('settings.invites.personPlaceholder')}
          icon="person-outline"
          options={candidates.map(({ id, displayName }) => ({ value: id, label: displayName }))}
          value={memberId}
          onChange={setMemberId}
          onClear={() => setMemberId(null)}
          onCreate={(name) => setMemberId(addMember(name.slice(0, MAX_LENGTH.name)))}
        />
        <EmailField
          label={t('settings.member.optionalEmail')}
          value={email}
          onChangeText={setTypedEmail}
          isSubmitted={isSubmitted}
        />
      </FormGroup>
      <RoleOptions value={role} onChange={setRole} />
    </FormSheet>
  );
}
