import { getPositionKey, type Position } from '../callings/roster';
import { type Calling, type CallingStatus, listTakenSteps, setStepDate } from '../callings/steps';
import type { Mutation, Schemas } from './endpoints';

/** `orgId` and `changedAt` stay empty until the server answers; no screen shows them. */
function buildCalling(body: Schemas['CallingCreate']): Calling {
  return {
    orgId: '',
    changedAt: '',
    memberId: null,
    proposedAt: null,
    approvedAt: null,
    extendedAt: null,
    sustainedAt: null,
    setApartAt: null,
    releasedAt: null,
    declinedAt: null,
    withdrawnAt: null,
    sustainedMeetingId: null,
    releasedMeetingId: null,
    plannedReleaseDate: null,
    ...body,
    memberName: body.memberName ?? '',
    status: listTakenSteps(body).at(-1)?.status ?? 'proposed',
  };
}

function takeStep(calling: Calling, status: CallingStatus, date: string): Calling {
  return setStepDate(calling, status, calling[`${status}At`] ?? date);
}

function undoStep(calling: Calling, status: CallingStatus): Calling {
  if (calling.status !== status) return calling;
  return {
    ...setStepDate(calling, status, null),
    ...(status === 'sustained' && { sustainedMeetingId: null, plannedReleaseDate: null }),
    ...(status === 'released' && { releasedMeetingId: null }),
  };
}

function announceCalling(calling: Calling, meetingId: string, body: Schemas['WardBusinessCreate']): Calling {
  if (body.releasedCallingIds.includes(calling.id) && !calling.releasedAt) {
    return { ...takeStep(calling, 'released', body.date), releasedMeetingId: meetingId };
  }
  if (body.sustainedCallingIds.includes(calling.id) && !calling.sustainedAt) {
    return { ...takeStep(calling, 'sustained', body.date), sustainedMeetingId: meetingId };
  }
  return calling;
}

export function applyCallingMutation(callings: Calling[], mutation: Mutation): Calling[] {
  const updateCalling = (id: string, update: (calling: Calling) => Calling) =>
    callings.map((calling) => (calling.id === id ? update(calling) : calling));

  switch (mutation.endpoint) {
    case 'POST /callings':
      return callings.some(({ id }) => id === mutation.body.id)
        ? callings
        : [...callings, buildCalling(mutation.body)];
    case 'PATCH /callings/{calling_id}':
      return updateCalling(mutation.path.calling_id, (calling) => ({ ...calling, ...mutation.body }));
    case 'DELETE /callings/{calling_id}':
      return callings.filter(({ id }) => id !== mutation.path.calling_id);
    case 'POST /callings/{calling_id}/steps':
      return updateCalling(mutation.path.calling_id, (calling) =>
        takeStep(calling, mutation.body.status, mutation.body.date),
      );
    case 'DELETE /callings/{calling_id}/steps/{status}':
      return updateCalling(mutation.path.calling_id, (calling) => undoStep(calling, mutation.path.status));
    case 'PUT /callings/{calling_id}/planned-release':
      return updateCalling(mutation.path.calling_id, (calling) => ({
        ...calling,
        plannedReleaseDate: mutation.body.releaseDate,
      }));
    case 'DELETE /callings/{calling_id}/planned-release':
      return updateCalling(mutation.path.calling_id, (calling) => ({ ...calling, plannedReleaseDate: null }));
    case 'POST /programmes/{meeting_id}/ward-business':
      return callings.map((calling) => announceCalling(calling, mutation.path.meeting_id, mutation.body));
    default:
      return callings;
  }
}

export function applyPositionMutation(positions: Position[], mutation: Mutation): Position[] {
  if (mutation.endpoint !== 'PUT /positions') return positions;
  const isSame = (position: Position) => getPositionKey(position) === getPositionKey(mutation.body);
  return positions.some(isSame)
    ? positions.map((position) => (isSame(position) ? mutation.body : position))
    : [...positions, mutation.body];
}
