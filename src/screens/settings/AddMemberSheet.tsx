import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormGroup, Sheet, useSnackbar } from '../../components';
import { useAddMember } from '../../lib/api/members';
import { NameField } from './NameField';

export function AddMemberSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const addMember = useAddMember();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = text.trim();

  function saveMember() {
    setIsSubmitted(true);
    if (!name) return;
    addMember(name);
    showMessage(t('settings.members.added', { name }));
    onClose();
  }

  return (
    <Sheet
      title={t('settings.members.addName')}
      hasUnsavedChanges={Boolean(name)}
      onClose={onClose}
      footer={<Button label={t('common.add')} onPress={saveMember} />}
    >
      <FormGroup>
        <NameField
          label={t('settings.member.name')}
          hint={t('settings.members.addNameHint')}
          autoFocus
          value={text}
          onChangeText={setText}
          isSubmitted={isSubmitted}
          onSubmitEditing={saveMember}
        />
      </FormGroup>
    </Sheet>
  );
}
