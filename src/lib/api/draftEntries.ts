import { i18n } from '../../locales';
import { useEnqueueMutation } from '../offline/hooks';
import { useServices } from '../services/ServicesContext';
import type { Mutation, Schemas } from './endpoints';
import { useCurrentMember } from './me';
import type { QueryState } from './queryState';
import { useApiQuery } from './useApiQuery';

export type DraftEntry = Schemas['DraftEntryRead'];
export type EntryKind = DraftEntry['kind'];
export type EntryReview = DraftEntry['review'];
export type NewDraftEntry = Omit<Schemas['DraftEntryCreate'], 'id'>;
export type DraftEntryChanges = Schemas['DraftEntryPatch'];

/** True for an entry that belongs in the minutes. */
export function isEntryKept({ review }: DraftEntry): boolean {
  return review === 'accepted' || review === 'edited';
}

function buildEntry(body: Schemas['DraftEntryCreate'], createdBy: string): DraftEntry {
  return {
    text: '',
    review: 'pending',
    agendaItemId: null,
    recordingId: null,
    startSec: null,
    endSec: null,
    suggestedAssignee: null,
    suggestedDueDate: null,
    assigneeId: null,
    dueDate: null,
    markedAt: null,
    isModified: false,
    createdBy,
    ...body,
  };
}

/** `refetchKey` is the meeting's revision, which changes with every entry. */
export function useDraftEntries(
  meetingId: string,
  { refetchKey }: { refetchKey?: unknown } = {},
): QueryState<DraftEntry[]> {
  const memberId = useCurrentMember().member.id;

  function createFromMutation(mutation: Mutation) {
    const isCreation = mutation.endpoint === 'POST /draft-entries' && mutation.body.meetingId === meetingId;
    return isCreation ? [buildEntry(mutation.body, memberId)] : undefined;
  }

  function applyMutation(entries: DraftEntry[], mutation: Mutation): DraftEntry[] {
    switch (mutation.endpoint) {
      case 'POST /draft-entries':
        if (entries.some(({ id }) => id === mutation.body.id)) return entries;
        return [...entries, ...(createFromMutation(mutation) ?? [])];
      case 'PATCH /draft-entries/{entry_id}':
        return entries.map((entry) =>
          entry.id === mutation.path.entry_id ? { ...entry, ...mutation.body } : entry,
        );
      case 'PATCH /meetings/{meeting_id}/draft-entries':
        return entries.map((entry) =>
          mutation.body.entryIds.includes(entry.id) ? { ...entry, review: mutation.body.review } : entry,
        );
      case 'DELETE /draft-entries/{entry_id}':
        return entries.filter(({ id }) => id !== mutation.path.entry_id);
      default:
        return entries;
    }
  }

  return useApiQuery(
    'GET /meetings/{meeting_id}/draft-entries',
    { path: { meeting_id: meetingId } },
    { applyMutation, createFromMutation, refetchKey },
  );
}

interface DraftEntryMutations {
  /** Returns the new entry's id. A live mark sets `markedAt`, and may have no text. */
  createEntry: (entry: NewDraftEntry) => string;
  updateEntry: (entryId: string, changes: DraftEntryChanges) => void;
  reviewEntries: (meetingId: string, entryIds: string[], review: EntryReview) => void;
  deleteEntry: (entryId: string) => void;
}

/** Queued edits, which also work offline. */
export function useDraftEntryMutations(): DraftEntryMutations {
  const { ids } = useServices();
  const enqueueMutation = useEnqueueMutation();
  return {
    createEntry(entry) {
      const id = ids.createUuid();
      enqueueMutation(
        { endpoint: 'POST /draft-entries', body: { id, ...entry } },
        { label: i18n.t(`review.add.${entry.kind}`), text: entry.text },
      );
      return id;
    },
    updateEntry: (entryId, changes) =>
      enqueueMutation(
        { endpoint: 'PATCH /draft-entries/{entry_id}', path: { entry_id: entryId }, body: changes },
        { label: i18n.t('review.sync.update'), text: changes.text },
      ),
    reviewEntries: (meetingId, entryIds, review) =>
      enqueueMutation(
        {
          endpoint: 'PATCH /meetings/{meeting_id}/draft-entries',
          path: { meeting_id: meetingId },
          body: { entryIds, review },
        },
        { label: i18n.t('review.sync.review', { count: entryIds.length }) },
      ),
    deleteEntry: (entryId) =>
      enqueueMutation(
        { endpoint: 'DELETE /draft-entries/{entry_id}', path: { entry_id: entryId } },
        { label: i18n.t('review.sync.delete') },
      ),
  };
}
