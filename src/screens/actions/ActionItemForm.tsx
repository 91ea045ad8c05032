import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  DateField,
  FormGroup,
  MemberField,
  Screen,
  TextField,
  useDiscardGuard,
} from '../../components';
import type { ActionItemFields } from '../../lib/api/actionItems';
import { MAX_LENGTH } from '../../lib/api/limits';
import { useCurrentMember } from '../../lib/api/me';
import { useMembers } from '../../lib/api/members';
import { addDays } from '../../lib/dates';
import { useServices } from '../../lib/services/ServicesContext';
import { useToday } from '../../lib/useToday';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SourceMeetingField } from './SourceMeetingField';

export interface FormResult {
  fields: ActionItemFields;
  /** The fields that the user changed. Sending only these keeps someone else's edit of the others. */
  changes: Partial<ActionItemFields>;
  meetingId?: string;
}

interface ActionItemFormProps {
  initialFields: ActionItemFields;
  initialMeetingId?: string;
  /** Only a new item's meeting can be chosen. */
  isNew?: boolean;
  onSave: (result: FormResult) => void;
}

export function ActionItemForm({
  initialFields,
  initialMeetingId,
  isNew = false,
  onSave,
}: ActionItemFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { isLeader } = useCurrentMember();
  const today = useToday();
  const [changes, setChanges] = useState<Partial<ActionItemFields>>({});
  const [meetingId, setMeetingId] = useState(initialMeetingId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { title, assigneeId, dueDate } = { ...initialFields, ...changes };
  const hasChanges =
    title !== initialFields.title ||
    assigneeId !== initialFields.assigneeId ||
    dueDate !== initialFields.dueDate;
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges);
  const assignee = useMembers().data?.find(({ id }) => id === assigneeId);
  const dueDateShortcuts = [
    { label: t('actions.editor.tomorrow'), date: addDays(today, 1) },
    { label: t('actions.editor.sunday'), date: addDays(today, 7 - dayjs(today).day()) },
    { label: t('actions.editor.twoWeeks'), date: addDays(today, 14) },
  ];

  function saveForm() {
    setIsSubmitted(true);
    if (!title.trim()) return;
    if (isNew || hasChanges)
      onSave({ fields: { title: title.trim(), assigneeId, dueDate }, changes, meetingId });
    haptics.confirm();
    allowLeaving();
    navigation.goBack();
  }

  function getAssigneeHint() {
    if (!isLeader) return t('actions.editor.selfOnly');
    return assignee?.hasAccount === false ? t('actions.editor.noAccount') : undefined;
  }

  return (
    <Screen footer={<Button label={t('common.save')} onPress={saveForm} />}>
      <FormGroup>
        <TextField
          label={t('actions.editor.title')}
          placeholder={t('actions.editor.titlePlaceholder')}
          value={title}
          onChangeText={(text) => setChanges({ ...changes, title: text })}
          maxLength={MAX_LENGTH.title}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          autoFocus={isNew && !initialFields.title}
          error={isSubmitted && !title.trim() ? t('actions.editor.titleRequired') : null}
        />
        <MemberField
          label={t('actions.fields.assignee')}
          value={assigneeId}
          onChange={(memberId) => memberId && setChanges({ ...changes, assigneeId: memberId })}
          isDisabled={!isLeader}
          hint={getAssigneeHint()}
        />
        {isNew && <SourceMeetingField value={meetingId} onChange={setMeetingId} />}
      </FormGroup>
      <FormGroup>
        <DateField
          label={t('actions.fields.dueDate')}
          placeholder={t('actions.groups.undated')}
          value={dueDate}
          onChange={(date) => setChanges({ ...changes, dueDate: date })}
          isClearable
        />
        <ChipRow isWrapping>
          {dueDateShortcuts.map(({ label, date }) => (
            <Chip key={label} label={label} onPress={() => setChanges({ ...changes, dueDate: date })} />
          ))}
        </ChipRow>
      </FormGroup>
      {discardDialog}
    </Screen>
  );
}
