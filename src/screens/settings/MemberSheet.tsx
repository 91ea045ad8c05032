import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup, Notice } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import type { Member } from '../../lib/api/members';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { EmailField, isEmailAcceptable } from './EmailField';
import { FormSheet } from './FormSheet';
import { NameField } from './NameField';
import { RoleOptions } from './RoleOptions';

/** Edits a member's name, and their role or, without an account, their email address. */
export function MemberSheet({ member, onClose }: { member: Member; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const isOwnProfile = useCurrentMember().member.id === member.id;
  const update = useApiMutation('PATCH /members/{member_id}');
  const [initial] = useState(member);
  const [displayName, setDisplayName] = useState(initial.displayName);
  const [email, setEmail] = useState(initial.email ?? '');
  const [role, setRole] = useState(initial.role);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const changes = {
    ...(displayName !== initial.displayName && { displayName }),
    ...(email !== (initial.email ?? '') && { email: email.trim() || null }),
    ...(role !== initial.role && { role }),
  };

  function saveMember() {
    setIsSubmitted(true);
    if (!displayName.trim() || !isEmailAcceptable(email)) return;
    update.mutate({ path: { member_id: member.id }, body: changes }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t('settings.member.edit')}
      mutation={update}
      hasUnsavedChanges={Object.keys(changes).length > 0}
      onSubmit={saveMember}
      onClose={onClose}
    >
      <FormGroup>
        <NameField
          label={t('settings.member.name')}
          value={displayName}
          onChangeText={setDisplayName}
          isSubmitted={isSubmitted}
        />
        {!member.hasAccount && (
          <EmailField
            label={t('settings.member.optionalEmail')}
            hint={t('settings.member.emailHint')}
            value={email}
            onChangeText={setEmail}
            isSubmitted={isSubmitted}
          />
        )}
      </FormGroup>
      {member.hasAccount && <RoleOptions value={role} onChange={setRole} />}
      {isOwnProfile && role !== 'admin' && (
        <Notice tint="warning" message={t('settings.member.ownRoleWarning')} />
      )}
    </FormSheet>
  );
}
