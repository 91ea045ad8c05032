import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import {
  type DraftEntry,
  type EntryKind,
  type EntryReview,
  useDraftEntryMutations,
} from '../../lib/api/draftEntries';
import { useMembers } from '../../lib/api/members';
import { useServices } from '../../lib/services/ServicesContext';
import type { EditorSubject } from './EntryEditorSheet';
import { hasActionItem, isEntryComplete } from './entryRules';

export interface ReviewActions {
  /** Opens the editor for an entry that lacks its wording or assignee. */
  acceptEntry: (entry: DraftEntry) => void;
  /** Leaves incomplete entries pending. */
  acceptEntries: (entries: DraftEntry[]) => void;
  rejectEntries: (entries: DraftEntry[]) => void;
  undoReview: (entry: DraftEntry) => void;
  editEntry: (entry: DraftEntry) => void;
  addEntry: (kind: EntryKind) => void;
}

interface ReviewState {
  actions: ReviewActions;
  /** An entry of reopened minutes whose undo awaits confirmation, because it removes an assigned item. */
  withdrawnEntry: DraftEntry | null;
  confirmWithdrawal: () => void;
  cancelWithdrawal: () => void;
}

export function useReviewActions(
  meeting: Agenda['meeting'],
  openEditor: (subject: EditorSubject) => void,
): ReviewState {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showUndo } = useSnackbar();
  const { reviewEntries } = useDraftEntryMutations();
  const members = useMembers().data;
  const [withdrawnEntry, setWithdrawnEntry] = useState<DraftEntry | null>(null);

  function setReview(entries: DraftEntry[], review: EntryReview) {
    const entryIds = entries.map(({ id }) => id);
    reviewEntries(meeting.id, entryIds, review);
  }

  function acceptEntry(entry: DraftEntry) {
    if (!isEntryComplete(entry, members)) return openEditor(entry);
    setReview([entry], 'accepted');
    haptics.confirm();
  }

  function acceptEntries(entries: DraftEntry[]) {
    const completeEntries = entries.filter((entry) => isEntryComplete(entry, members));
    const acceptedCount = completeEntries.length;
    if (acceptedCount === 0) return entries[0] && openEditor(entries[0]);
    setReview(completeEntries, 'accepted');
    haptics.confirm();
    const message =
      acceptedCount === entries.length
        ? t('review.acceptedCount', { count: acceptedCount })
        : t('review.acceptedWithRest', { acceptedCount, count: entries.length - acceptedCount });
    showUndo(message, () => setReview(completeEntries, 'pending'));
  }

  function rejectEntries(entries: DraftEntry[]) {
    setReview(entries, 'rejected');
    showUndo(t('review.rejectedCount', { count: entries.length }), () => setReview(entries, 'pending'));
  }

  function undoReview(entry: DraftEntry) {
    if (meeting.reopenedAt && hasActionItem(entry)) setWithdrawnEntry(entry);
    else setReview([entry], 'pending');
  }

  function confirmWithdrawal() {
    if (withdrawnEntry) setReview([withdrawnEntry], 'pending');
    setWithdrawnEntry(null);
  }

  const actions: ReviewActions = {
    acceptEntry,
    acceptEntries,
    rejectEntries,
    undoReview,
    editEntry: openEditor,
    addEntry: (kind) => openEditor({ kind }),
  };
  return { actions, withdrawnEntry, confirmWithdrawal, cancelWithdrawal: () => setWithdrawnEntry(null) };
}
