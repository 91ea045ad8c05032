import { type Part, PART_KINDS, PART_RULES, type PartKind, type Programme } from '../sacrament/programme';
import type { Mutation, Schemas } from './endpoints';

const EMPTY_PART: Omit<Part, 'id'> = {
  kind: null,
  sundayKind: null,
  title: '',
  memberId: null,
  invitation: null,
  topic: '',
  hymnNumber: null,
  hymnTitle: '',
  minutes: 5,
  notes: '',
  offRecord: false,
  createdBy: null,
};

/** The server generates the parts, so they arrive with the first response. */
function buildCreatedProgramme(body: Schemas['ProgrammeCreate']): Programme {
  const status = body.kind === 'noMeeting' ? 'cancelled' : 'scheduled';
  return { location: '', kind: 'regular', theme: '', ...body, status, parts: [] };
}

function insertPart(programme: Programme, part: Part, index: number): Programme {
  const { parts } = programme;
  if (parts.some(({ id }) => id === part.id)) return programme;
  return {
    ...programme,
    parts: index < 0 ? [...parts, part] : [...parts.slice(0, index), part, ...parts.slice(index)],
  };
}

function addPart(programme: Programme, id: string, kind: PartKind): Programme {
  const laterKinds = PART_KINDS.slice(PART_KINDS.indexOf(kind) + 1);
  const index = programme.parts.findIndex(
    (part) => part.kind && !part.sundayKind && laterKinds.includes(part.kind),
  );
  const sundayKind = PART_RULES[kind].isKindSpecific ? programme.kind : null;
  return insertPart(programme, { ...EMPTY_PART, id, kind, sundayKind }, index);
}

function updatePart(programme: Programme, partId: string, changes: Partial<Part>): Programme {
  const parts = programme.parts.map((part) => {
    if (part.id !== partId) return part;
    const isNewPerson = changes.memberId !== undefined && changes.memberId !== part.memberId;
    return { ...part, ...(isNewPerson && { invitation: null }), ...changes };
  });
  return { ...programme, parts };
}

function movePart(programme: Programme, partId: string, afterId: string | null): Programme {
  const part = programme.parts.find(({ id }) => id === partId);
  if (!part) return programme;
  const parts = programme.parts.filter(({ id }) => id !== partId);
  return insertPart({ ...programme, parts }, part, parts.findIndex(({ id }) => id === afterId) + 1);
}

function updateProgramme(programme: Programme, changes: Schemas['ProgrammePatch']): Programme {
  const changed = { ...programme, ...changes };
  if (changed.kind === 'noMeeting') return { ...changed, status: 'cancelled' };
  return programme.status === 'cancelled' ? { ...changed, status: 'scheduled' } : changed;
}

/** Parts are agenda items, so the agenda's and the meeting's edits apply too. */
export function applyProgrammeMutation(programme: Programme, mutation: Mutation): Programme {
  if (mutation.path && 'meeting_id' in mutation.path && mutation.path.meeting_id !== programme.meetingId)
    return programme;

  switch (mutation.endpoint) {
    case 'PATCH /programmes/{meeting_id}':
      return updateProgramme(programme, mutation.body);
    case 'POST /programmes/{meeting_id}/parts':
      return addPart(programme, mutation.body.id, mutation.body.kind);
    case 'PATCH /programmes/{meeting_id}/parts/{part_id}':
      return updatePart(programme, mutation.path.part_id, mutation.body);
    case 'POST /agenda-items': {
      const { meetingId, presenterId = null, ...fields } = mutation.body;
      return meetingId === programme.meetingId
        ? insertPart(programme, { ...EMPTY_PART, ...fields, memberId: presenterId }, -1)
        : programme;
    }
    case 'PATCH /agenda-items/{item_id}': {
      const { presenterId, ...changes } = mutation.body;
      return updatePart(programme, mutation.path.item_id, {
        ...changes,
        ...(presenterId !== undefined && { memberId: presenterId }),
      });
    }
    case 'DELETE /agenda-items/{item_id}':
      return updatePart(programme, mutation.path.item_id, { isDeleted: true });
    case 'POST /agenda-items/{item_id}/restore':
      return updatePart(programme, mutation.path.item_id, { isDeleted: false });
    case 'POST /agenda-items/{item_id}/move':
      return movePart(programme, mutation.path.item_id, mutation.body.afterItemId);
    case 'PATCH /meetings/{meeting_id}':
      return { ...programme, ...mutation.body };
    case 'POST /meetings/{meeting_id}/cancel':
      return updateProgramme(programme, { kind: 'noMeeting' });
    case 'POST /meetings/{meeting_id}/start':
      return programme.status === 'scheduled' ? { ...programme, status: 'live' } : programme;
    default:
      return programme;
  }
}

export function applyProgrammeListMutation(programmes: Programme[], mutation: Mutation): Programme[] {
  if (mutation.endpoint !== 'POST /programmes')
    return programmes.map((programme) => applyProgrammeMutation(programme, mutation));
  const isListed = programmes.some(({ meetingId }) => meetingId === mutation.body.meetingId);
  return isListed ? programmes : [...programmes, buildCreatedProgramme(mutation.body)];
}
