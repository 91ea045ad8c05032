import { i18n } from '../../locales';
import { buildRoster, type Position, type PositionName, type RosterEntry } from '../callings/roster';
import type { Calling, CallingStatus } from '../callings/steps';
import { useEnqueueMutation } from '../offline/hooks';
import { useServices } from '../services/ServicesContext';
import { applyCallingMutation, applyPositionMutation } from './callingMutations';
import type { Mutation, Schemas } from './endpoints';
import type { QueryState } from './queryState';
import { MAX_PAGE_SIZE, useAllPages } from './useAllPages';
import { useApiList } from './useApiList';
import { useApiQuery } from './useApiQuery';

/** Every calling that the member may see, so that history and ward business work offline. */
export function useCallings(): QueryState<Calling[]> {
  return useAllPages(
    useApiList('GET /callings', { query: { limit: MAX_PAGE_SIZE } }, { applyMutation: applyCallingMutation }),
  );
}

export function useCalling(callingId: string | undefined): QueryState<Calling> {
  const query = useCallings();
  const data = query.data?.find(({ id }) => id === callingId);
  const isMissing = query.data !== undefined && !data && !query.isFetching;
  return { ...query, data, isHidden: query.isHidden || isMissing };
}

function usePositions(): QueryState<Position[]> {
  return useApiQuery('GET /positions', {}, { applyMutation: applyPositionMutation });
}

export function useRoster(): RosterEntry[] {
  const callings = useCallings().data ?? [];
  const positions = usePositions().data ?? [];
  return buildRoster(callings, positions);
}

interface CallingActions {
  /** Returns the new calling's id. */
  createCalling: (fields: Omit<Schemas['CallingCreate'], 'id'>) => string;
  updateCalling: (calling: Calling, changes: Schemas['CallingPatch']) => void;
  deleteCalling: (calling: Calling) => void;
  takeStep: (calling: Calling, status: CallingStatus, date: string) => void;
  undoStep: (calling: Calling, status: CallingStatus) => void;
  planRelease: (calling: Calling, releaseDate: string) => void;
  cancelRelease: (calling: Calling) => void;
  setPositionNeeded: (name: PositionName, isNeeded: boolean) => void;
}

/** Every action is queued, so it works offline. */
export function useCallingActions(): CallingActions {
  const { ids } = useServices();
  const enqueueMutation = useEnqueueMutation();

  function enqueueChange(subject: { memberName?: string | null; position: string }, mutation: Mutation) {
    const text = [subject.position, subject.memberName].filter(Boolean).join(': ');
    enqueueMutation(mutation, { label: i18n.t('callings.sync.change'), text });
  }
  const getPath = (calling: Calling) => ({ calling_id: calling.id });

  return {
    createCalling(fields) {
      const id = ids.createUuid();
      enqueueChange(fields, { endpoint: 'POST /callings', body: { id, ...fields } });
      return id;
    },
    updateCalling: (calling, body) =>
      enqueueChange(
        { ...calling, ...body },
        { endpoint: 'PATCH /callings/{calling_id}', path: getPath(calling), body },
      ),
    deleteCalling: (calling) =>
      enqueueChange(calling, { endpoint: 'DELETE /callings/{calling_id}', path: getPath(calling) }),
    takeStep: (calling, status, date) =>
      enqueueChange(calling, {
        endpoint: 'POST /callings/{calling_id}/steps',
        path: getPath(calling),
        body: { status, date },
      }),
    undoStep: (calling, status) =>
      enqueueChange(calling, {
        endpoint: 'DELETE /callings/{calling_id}/steps/{status}',
        path: { ...getPath(calling), status },
      }),
    planRelease: (calling, releaseDate) =>
      enqueueChange(calling, {
        endpoint: 'PUT /callings/{calling_id}/planned-release',
        path: getPath(calling),
        body: { releaseDate },
      }),
    cancelRelease: (calling) =>
      enqueueChange(calling, {
        endpoint: 'DELETE /callings/{calling_id}/planned-release',
        path: getPath(calling),
      }),
    setPositionNeeded: ({ unit, position }, isNeeded) =>
      enqueueChange({ position }, { endpoint: 'PUT /positions', body: { unit, position, isNeeded } }),
  };
}
