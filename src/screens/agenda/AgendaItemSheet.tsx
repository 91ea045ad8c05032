import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup, Sheet, SwitchRow, TextField } from '../../components';
import {
  type Agenda,
  type AgendaItem,
  ITEM_MINUTES,
  useAgendaItemActions,
  useLiveActions,
} from '../../lib/api/agenda';
import { MAX_LENGTH } from '../../lib/api/limits';
import { useCurrentMember } from '../../lib/api/me';
import { getChangedFields, hasChangedFields } from '../../lib/getChangedFields';
import { useServices } from '../../lib/services/ServicesContext';
import { useMeetingSeries } from '../meetings/useMeetingSeries';
import { ItemFields } from './ItemFields';
import { useItemControls } from './useItemControls';

interface AgendaItemSheetProps {
  agenda: Agenda;
  /** The item as it was when the sheet opened, so that no poll changes the form. Omitted for a new item. */
  item?: AgendaItem;
  isNotesOnly?: boolean;
  onClose: () => void;
}

function toFormValues(item?: AgendaItem) {
  const {
    title = '',
    presenterId = null,
    minutes = ITEM_MINUTES.default,
    notes = '',
    offRecord = false,
  } = item ?? {};
  return { title, presenterId, minutes, notes, offRecord };
}

export function AgendaItemSheet({
  agenda,
  item,
  isNotesOnly = false,
  onClose,
}: AgendaItemSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { addItem, updateItem } = useAgendaItemActions();
  const series = useMeetingSeries(agenda.meeting);
  const initialValues = toFormValues(item);
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasChanges = hasChangedFields(initialValues, values);

  /** Returns false when the form is invalid, and stays open. */
  function saveAndClose(): boolean {
    setIsSubmitted(true);
    const fields = { ...values, title: values.title.trim() };
    if (!fields.title) return false;
    if (!item) addItem(agenda.meeting.id, fields);
    else if (hasChanges) updateItem(item, getChangedFields(initialValues, fields));
    haptics.confirm();
    onClose();
    return true;
  }

  return (
    <Sheet
      title={item && isNotesOnly ? item.title : t(item ? 'agenda.item.editTitle' : 'agenda.item.newTitle')}
      onClose={onClose}
      hasUnsavedChanges={hasChanges}
      footer={<Button label={t('common.save')} onPress={saveAndClose} />}
    >
      {!isNotesOnly && (
        <ItemFields
          values={values}
          onChange={(changes) => setValues({ ...values, ...changes })}
          isSubmitted={isSubmitted}
          isNew={!item}
          seriesMemberIds={series?.memberIds}
        />
      )}
      <TextField
        label={t('agenda.item.notes')}
        hint={values.offRecord ? undefined : t('agenda.item.notesHint')}
        value={values.notes}
        onChangeText={(notes) => setValues({ ...values, notes })}
        maxLength={MAX_LENGTH.longText}
        autoFocus={isNotesOnly}
        multiline
      />
      <RowGroup>
        <SwitchRow
          icon="mic-off-outline"
          tint="neutral"
          title={t('agenda.row.offRecord')}
          subtitle={t('agenda.item.offRecordHint')}
          value={values.offRecord}
          onChange={(offRecord) => setValues({ ...values, offRecord })}
        />
      </RowGroup>
      {item && !isNotesOnly && <ItemActions agenda={agenda} item={item} saveAndClose={saveAndClose} />}
    </Sheet>
  );
}

function ItemActions({
  agenda,
  item,
  saveAndClose,
}: {
  agenda: Agenda;
  item: AgendaItem;
  saveAndClose: () => boolean;
}) {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const controls = useItemControls(agenda);
  const { changeCurrentItem } = useLiveActions(agenda);
  const { meeting, items } = agenda;
  const index = items.findIndex(({ id }) => id === item.id);
  if (index < 0) return null;

  return (
    <RowGroup>
      {isLeader && meeting.status === 'live' && meeting.currentItemId !== item.id && (
        <ListRow
          icon="play"
          title={t('agenda.item.goTo')}
          hasChevron={false}
          onPress={() => saveAndClose() && changeCurrentItem(item.id)}
        />
      )}
      {index > 0 && (
        <ListRow
          icon="arrow-up"
          title={t('agenda.row.moveUp')}
          hasChevron={false}
          onPress={() => saveAndClose() && controls.moveTo(item, index - 1)}
        />
      )}
      {index < items.length - 1 && (
        <ListRow
          icon="arrow-down"
          title={t('agenda.row.moveDown')}
          hasChevron={false}
          onPress={() => saveAndClose() && controls.moveTo(item, index + 1)}
        />
      )}
      <ListRow
        icon="trash-outline"
        title={t('agenda.item.remove')}
        isDestructive
        onPress={() => saveAndClose() && controls.removeWithUndo(item)}
      />
    </RowGroup>
  );
}
