import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSnackbar } from '../../components';
import { type Agenda, type AgendaItem, useAgendaItemActions, useLiveActions } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { useServices } from '../../lib/services/ServicesContext';
import { getNextItem } from './timing';

export interface ItemControls {
  canAdd: boolean;
  canEdit(item: AgendaItem): boolean;
  /** `orderedItems` is the order that the user saw, if a poll has changed it since. */
  moveTo(item: AgendaItem, index: number, orderedItems?: readonly AgendaItem[]): void;
  removeWithUndo(item: AgendaItem): void;
  /** Finishing the current item also opens the next one, for those who run the meeting. */
  setDone(item: AgendaItem, isDone: boolean): void;
}

/** What the member may do with the items of `agenda`, with each action's feedback. */
export function useItemControls(agenda: Agenda): ItemControls {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showUndo } = useSnackbar();
  const { member, isLeader } = useCurrentMember();
  const actions = useAgendaItemActions();
  const { changeCurrentItem } = useLiveActions(agenda);
  const { meeting, items } = agenda;
  const isEditable = meeting.status !== 'approved' && meeting.status !== 'cancelled';

  return {
    canAdd: isEditable,
    canEdit: (item) => isEditable && (isLeader || item.createdBy === member.id),
    moveTo(item, index, orderedItems = items) {
      const otherItems = orderedItems.filter(({ id }) => id !== item.id);
      actions.moveItem(item, otherItems[index - 1]?.id ?? null);
      haptics.confirm();
      AccessibilityInfo.announceForAccessibility(
        t('agenda.row.moved', { title: item.title, number: index + 1 }),
      );
    },
    removeWithUndo(item) {
      const index = items.findIndex(({ id }) => id === item.id);
      actions.deleteItem(item);
      showUndo(t('agenda.row.removed', { title: item.title }), () =>
        actions.restoreItem(item, Math.max(0, index)),
      );
    },
    setDone(item, isDone) {
      haptics.confirm();
      if (isDone && isLeader && item.id === meeting.currentItemId) {
        changeCurrentItem(getNextItem(agenda)?.id ?? null, item.id);
      } else {
        actions.updateItem(item, { done: isDone });
      }
    },
  };
}
