import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  DateField,
  DropdownField,
  Field,
  MemberField,
  Notice,
  Sheet,
  TextField,
  useSnackbar,
} from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import {
  type DraftEntry,
  type DraftEntryChanges,
  type NewDraftEntry,
  useDraftEntryMutations,
} from '../../lib/api/draftEntries';
import { MAX_LENGTH } from '../../lib/api/limits';
import { useMembers } from '../../lib/api/members';
import { useServices } from '../../lib/services/ServicesContext';
import { useMeetingSeries } from '../meetings/useMeetingSeries';
import { ENTRY_KINDS, getMaxTextLength, hasActiveAssignee } from './entryRules';

const FIELD_NAMES = ['kind', 'text', 'agendaItemId', 'assigneeId', 'dueDate'] as const;

type EntryValues = Pick<DraftEntry, (typeof FIELD_NAMES)[number]>;

/** A stored entry to edit, or the starting values of a new one. */
export type EditorSubject = DraftEntry | Omit<NewDraftEntry, 'meetingId'>;

interface EntryEditorSheetProps {
  agenda: Agenda;
  subject: EditorSubject;
  onClose: () => void;
}

function getInitialValues(subject: EditorSubject): EntryValues {
  const { kind, text = '', agendaItemId = null, assigneeId = null, dueDate = null } = subject;
  return { kind, text, agendaItemId, assigneeId, dueDate };
}

/** Saving also accepts the entry. */
export function EntryEditorSheet({ agenda, subject, onClose }: EntryEditorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showMessage } = useSnackbar();
  const { createEntry, updateEntry } = useDraftEntryMutations();
  const members = useMembers().data;
  const series = useMeetingSeries(agenda.meeting);
  const initialValues = getInitialValues(subject);
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const isStored = 'id' in subject;
  const isApproved = agenda.meeting.status === 'approved';
  const isActionItem = values.kind === 'actionItem';
  const text = values.text.trim();
  const changedNames = FIELD_NAMES.filter((name) => values[name] !== initialValues[name]);
  const maxTextLength = getMaxTextLength(values.kind);
  const textError =
    (text === '' && t('review.editor.textRequired')) ||
    (text.length > maxTextLength && t('review.editor.textTooLong', { count: maxTextLength })) ||
    null;
  const assigneeError =
    isActionItem && !hasActiveAssignee(values.assigneeId, members)
      ? t('review.editor.assigneeRequired')
      : null;

  function changeValues(changes: Partial<EntryValues>) {
    setValues((current) => ({ ...current, ...changes }));
  }

  function saveEntry() {
    setIsSubmitted(true);
    if (textError || assigneeError) return;
    const savedValues = { ...values, text };
    if (isStored) {
      // Sending only the changed fields keeps another leader's edit of the others.
      const changes: DraftEntryChanges = Object.fromEntries(
        changedNames.map((name) => [name, savedValues[name]]),
      );
      const isEdited = subject.review === 'edited' || changedNames.includes('text');
      updateEntry(subject.id, { ...changes, review: isEdited ? 'edited' : 'accepted' });
    } else {
      createEntry({ ...subject, ...savedValues, meetingId: agenda.meeting.id, review: 'accepted' });
      showMessage(t('review.editor.added'));
    }
    haptics.confirm();
    onClose();
  }

  return (
    <Sheet
      title={isStored ? t('review.editor.editTitle') : t(`review.add.${values.kind}`)}
      hasUnsavedChanges={changedNames.length > 0}
      onClose={onClose}
      footer={
        <Button
          label={t(isStored ? 'review.editor.saveAndAccept' : 'review.editor.add')}
          isDisabled={isApproved}
          onPress={saveEntry}
        />
      }
    >
      {isApproved && (
        <Notice
          tint="warning"
          icon="lock-closed-outline"
          title={t('review.editor.approvedTitle')}
          message={t('review.editor.approvedMessage')}
        />
      )}
      <TextField
        label={t('review.editor.text')}
        value={values.text}
        onChangeText={(nextText) => changeValues({ text: nextText })}
        error={isSubmitted ? textError : null}
        maxLength={MAX_LENGTH.longText}
        autoFocus={initialValues.text === ''}
        multiline
      />
      {isActionItem && (
        <>
          <MemberField
            label={t('review.editor.assignee')}
            value={values.assigneeId}
            onChange={(assigneeId) => changeValues({ assigneeId })}
            preferredIds={series?.memberIds}
            placeholder={t('review.chooseAssignee')}
            error={isSubmitted ? assigneeError : null}
          />
          <DateField
            label={t('review.editor.dueDate')}
            value={values.dueDate}
            onChange={(dueDate) => changeValues({ dueDate })}
            isClearable
          />
        </>
      )}
      {values.kind !== 'summary' && (
        <>
          <Field label={t('review.editor.kind')}>
            <ChipRow isWrapping>
              {ENTRY_KINDS.filter((kind) => kind !== 'summary').map((kind) => (
                <Chip
                  key={kind}
                  role="radio"
                  label={t(`review.kind.${kind}`)}
                  isSelected={kind === values.kind}
                  onPress={() => changeValues({ kind })}
                />
              ))}
            </ChipRow>
          </Field>
          {agenda.items.length > 0 && (
            <DropdownField
              label={t('review.editor.agendaItem')}
              options={agenda.items.map((item) => ({ value: item.id, label: item.title }))}
              value={values.agendaItemId}
              onChange={(agendaItemId) => changeValues({ agendaItemId })}
              onClear={() => changeValues({ agendaItemId: null })}
              placeholder={t('review.editor.noAgendaItem')}
              isSearchable={false}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
