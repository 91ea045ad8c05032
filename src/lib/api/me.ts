import { createContext, use } from 'react';

import type { Schemas } from './endpoints';
import type { QueryState } from './queryState';
import { useApiQuery } from './useApiQuery';

export type Me = Schemas['MeRead'];
export type Membership = Schemas['Membership'];

export interface CurrentMember extends Membership {
  isAdmin: boolean;
  /** True for leaders and admins. */
  isLeader: boolean;
  timeZone: string;
}

export const MembershipContext = createContext<Membership | null>(null);

export function useMe(): QueryState<Me> {
  return useApiQuery('GET /me', {});
}

/** The signed-in member. The app uses the role only to hide what the server would refuse. */
export function useCurrentMember(): CurrentMember {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useCurrentMember requires a MembershipContext ancestor');
  const { member, organization } = membership;
  return {
    ...membership,
    isAdmin: member.role === 'admin',
    isLeader: member.role !== 'member',
    timeZone: organization.timeZone,
  };
}
