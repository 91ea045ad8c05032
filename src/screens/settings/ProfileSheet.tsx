import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { FormSheet } from './FormSheet';
import { NameField } from './NameField';

export function ProfileSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { member } = useCurrentMember();
  const update = useApiMutation('PATCH /me');
  const [displayName, setDisplayName] = useState(member.displayName);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function saveName() {
    setIsSubmitted(true);
    if (displayName.trim()) update.mutate({ body: { displayName } }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t('settings.profile.title')}
      mutation={update}
      hasUnsavedChanges={displayName !== member.displayName}
      onSubmit={saveName}
      onClose={onClose}
    >
      <FormGroup>
        <NameField
          label={t('settings.profile.name')}
          hint={t('settings.profile.nameHint')}
          autoComplete="name"
          value={displayName}
          onChangeText={setDisplayName}
          isSubmitted={isSubmitted}
          onSubmitEditing={saveName}
        />
      </FormGroup>
    </FormSheet>
  );
}
