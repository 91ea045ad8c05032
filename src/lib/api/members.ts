import { i18n } from '../../locales';
import { useEnqueueMutation } from '../offline/hooks';
import { useServices } from '../services/ServicesContext';
import type { Mutation, Schemas } from './endpoints';
import type { QueryState } from './queryState';
import { useApiQuery } from './useApiQuery';

export type Member = Schemas['MemberRead'];
export type Role = Schemas['Role'];

export const ROLES: Role[] = ['member', 'leader', 'admin'];

const MEMBERS_STALE_TIME_MS = 60_000;

function applyMemberMutation(members: Member[], mutation: Mutation): Member[] {
  if (mutation.endpoint !== 'POST /members' || members.some(({ id }) => id === mutation.body.id))
    return members;
  return [
    ...members,
    { ...mutation.body, role: 'member', active: true, hasAccount: false, isAnonymized: false, email: null },
  ];
}

/** Includes deactivated members, whose names past records still show. */
export function useMembers(): QueryState<Member[]> {
  return useApiQuery(
    'GET /members',
    {},
    { applyMutation: applyMemberMutation, staleTimeMs: MEMBERS_STALE_TIME_MS },
  );
}

/** Returns a lookup from a member's id to their name. */
export function useGetMemberName(): (memberId: string | null | undefined) => string | undefined {
  const members = useMembers().data;
  const namesById = new Map(members?.map((member) => [member.id, member.displayName]));
  return (memberId) => (memberId ? namesById.get(memberId) : undefined);
}

/** Returns a function that adds a member without an account, also offline, and returns their id. */
export function useAddMember(): (displayName: string) => string {
  const { ids } = useServices();
  const enqueueMutation = useEnqueueMutation();
  return (displayName) => {
    const id = ids.createUuid();
    enqueueMutation(
      { endpoint: 'POST /members', body: { id, displayName } },
      { label: i18n.t('sync.addMember'), text: displayName },
    );
    return id;
  };
}

/** For admins. Returns a count of a member's open action items, optionally within one series. */
export function useCountOpenItems(): (memberId: string, seriesId?: string) => number {
  const counts = useApiQuery('GET /open-item-counts', {}).data ?? [];
  return (memberId, seriesId) =>
    counts
      .filter((count) => count.memberId === memberId && (!seriesId || count.seriesId === seriesId))
      .reduce((total, { itemCount }) => total + itemCount, 0);
}
