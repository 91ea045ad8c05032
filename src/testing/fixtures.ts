import type { Me, Membership } from '../lib/api/me';
import type { Member } from '../lib/api/members';
import type { Series } from '../lib/api/series';

export const CURRENT_MEMBER_ID = 'member-daniel';
export const OTHER_MEMBER_ID = 'member-maria';
export const TIME_ZONE = 'America/Denver';

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: CURRENT_MEMBER_ID,
    displayName: 'Daniel Okafor',
    role: 'leader',
    active: true,
    hasAccount: true,
    isAnonymized: false,
    email: null,
    ...overrides,
  };
}

export function buildSeries(overrides: Partial<Series> = {}): Series {
  return {
    id: 'series-council',
    name: 'Ward Council',
    type: 'council',
    memberIds: [CURRENT_MEMBER_ID, OTHER_MEMBER_ID],
    recordingAllowed: true,
    ...overrides,
  };
}

export function buildMembership(role: Member['role'] = 'leader'): Membership {
  return {
    member: buildMember({ role }),
    organization: {
      id: 'org-1',
      name: 'Cedar Ridge Ward',
      unitType: 'ward',
      timeZone: TIME_ZONE,
      retentionDays: 90,
      createdAt: '2027-01-01T00:00:00Z',
    },
    receivesEmail: true,
  };
}

export function buildMe(overrides: Partial<Me> = {}): Me {
  return {
    accountId: 'account-1',
    email: 'daniel@example.org',
    isDeactivated: false,
    membership: buildMembership(),
    ...overrides,
  };
}
