import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, DateField, MemberField, Sheet, TextField } from '../../components';
import { useDraftEntryMutations } from '../../lib/api/draftEntries';
import { MAX_LENGTH } from '../../lib/api/limits';
import { getChangedFields, hasChangedFields } from '../../lib/getChangedFields';
import type { Mark } from './Marks';

interface MarkSheetProps {
  /** As it was when the sheet opened. */
  mark: Mark;
  seriesMemberIds?: readonly string[];
  onClose: () => void;
}

export function MarkSheet({ mark, seriesMemberIds, onClose }: MarkSheetProps): ReactElement {
  const { t } = useTranslation();
  const { updateEntry, deleteEntry } = useDraftEntryMutations();
  const initialValues = { text: mark.text, assigneeId: mark.assigneeId, dueDate: mark.dueDate };
  const [values, setValues] = useState(initialValues);
  const hasChanges = hasChangedFields(initialValues, values);

  function saveMark() {
    if (hasChanges) updateEntry(mark.id, getChangedFields(initialValues, values));
    onClose();
  }

  function removeMark() {
    deleteEntry(mark.id);
    onClose();
  }

  return (
    <Sheet
      title={t(`agenda.marks.${mark.kind}`)}
      onClose={onClose}
      hasUnsavedChanges={hasChanges}
      footer={<Button label={t('common.save')} onPress={saveMark} />}
    >
      <TextField
        label={t(`agenda.marks.${mark.kind}Text`)}
        hint={t('agenda.marks.textHint')}
        value={values.text}
        onChangeText={(text) => setValues({ ...values, text })}
        maxLength={mark.kind === 'actionItem' ? MAX_LENGTH.title : MAX_LENGTH.longText}
        autoFocus={!mark.text}
        multiline
      />
      {mark.kind === 'actionItem' && (
        <>
          <MemberField
            label={t('agenda.marks.assignee')}
            value={values.assigneeId}
            onChange={(assigneeId) => setValues({ ...values, assigneeId })}
            preferredIds={seriesMemberIds}
            isClearable
          />
          <DateField
            label={t('agenda.marks.dueDate')}
            value={values.dueDate}
            onChange={(dueDate) => setValues({ ...values, dueDate })}
            isClearable
          />
        </>
      )}
      <Button
        label={t('common.remove')}
        icon="trash-outline"
        variant="destructiveText"
        onPress={removeMark}
      />
    </Sheet>
  );
}
