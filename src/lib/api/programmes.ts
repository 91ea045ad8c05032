import { i18n } from '../../locales';
import type { BusinessItem } from '../callings/wardBusiness';
import { useEnqueueMutation } from '../offline/hooks';
import type { PartKind, Programme } from '../sacrament/programme';
import { useServices } from '../services/ServicesContext';
import { useAgenda } from './agenda';
import type { Mutation, Schemas } from './endpoints';
import { applyProgrammeListMutation, applyProgrammeMutation } from './programmeMutations';
import type { QueryState } from './queryState';
import { MAX_PAGE_SIZE, useAllPages } from './useAllPages';
import { useApiList } from './useApiList';
import { useApiQuery } from './useApiQuery';

export type Participation = Schemas['ParticipationRead'];
export type PartChanges = Schemas['PartPatch'];

/** The list reaches back to last Sunday, whose business may still need confirming. */
const PAST_DAY_COUNT = 7;

/** The coming programmes with their parts, so that each can be opened and printed offline. */
export function useProgrammes(): QueryState<Programme[]> {
  const query = { pastDayCount: PAST_DAY_COUNT, limit: MAX_PAGE_SIZE };
  return useAllPages(useApiList('GET /programmes', { query }, { applyMutation: applyProgrammeListMutation }));
}

/** Follows the agenda's revision. Uses the planner's copy while that is the newer or the only one. */
export function useProgramme(meetingId: string): QueryState<Programme> {
  const revision = useAgenda(meetingId).data?.meeting.revision;
  const list = useProgrammes();
  const query = useApiQuery(
    'GET /programmes/{meeting_id}',
    { path: { meeting_id: meetingId } },
    { applyMutation: applyProgrammeMutation, refetchKey: revision },
  );
  const listed = list.data?.find((programme) => programme.meetingId === meetingId);
  // A Sunday that the server has not received yet is hidden there, and listed here without parts.
  const isUnsent = listed?.parts.length === 0 && !query.data;
  if (listed && (isUnsent || list.updatedAt > query.updatedAt)) {
    return { ...query, data: listed, isHidden: false, updatedAt: list.updatedAt };
  }
  return query;
}

export function useParticipation(): QueryState<Participation[]> {
  return useApiQuery('GET /participation', {});
}

interface ProgrammeActions {
  /** Returns the new meeting's id. */
  planSunday: (fields: Omit<Schemas['ProgrammeCreate'], 'meetingId'>) => string;
  updateProgramme: (meetingId: string, changes: Schemas['ProgrammePatch']) => void;
  addPart: (meetingId: string, kind: PartKind) => void;
  updatePart: (meetingId: string, partId: string, changes: PartChanges) => void;
  confirmBusiness: (meetingId: string, items: readonly BusinessItem[], date: string) => void;
}

/** Every action is queued, so it works offline. */
export function useProgrammeActions(): ProgrammeActions {
  const { ids } = useServices();
  const enqueueMutation = useEnqueueMutation();

  function enqueueChange(mutation: Mutation, ...typedTexts: (string | undefined)[]) {
    const text = typedTexts.filter(Boolean).join('\n') || undefined;
    enqueueMutation(mutation, { label: i18n.t('sacrament.sync.programme'), text });
  }

  return {
    planSunday(fields) {
      const meetingId = ids.createUuid();
      enqueueChange({ endpoint: 'POST /programmes', body: { meetingId, ...fields } }, fields.theme);
      return meetingId;
    },
    updateProgramme: (meeting_id, body) =>
      enqueueChange({ endpoint: 'PATCH /programmes/{meeting_id}', path: { meeting_id }, body }, body.theme),
    addPart: (meeting_id, kind) =>
      enqueueChange({
        endpoint: 'POST /programmes/{meeting_id}/parts',
        path: { meeting_id },
        body: { id: ids.createUuid(), kind },
      }),
    updatePart: (meeting_id, part_id, body) =>
      enqueueChange(
        { endpoint: 'PATCH /programmes/{meeting_id}/parts/{part_id}', path: { meeting_id, part_id }, body },
        body.hymnTitle,
        body.topic,
        body.notes,
      ),
    confirmBusiness(meeting_id, items, date) {
      const listIds = (action: BusinessItem['action']) =>
        items.filter((item) => item.action === action).map(({ calling }) => calling.id);
      const body = { date, releasedCallingIds: listIds('release'), sustainedCallingIds: listIds('sustain') };
      enqueueMutation(
        { endpoint: 'POST /programmes/{meeting_id}/ward-business', path: { meeting_id }, body },
        { label: i18n.t('sacrament.sync.business') },
      );
    },
  };
}
