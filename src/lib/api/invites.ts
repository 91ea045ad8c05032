import type { Schemas } from './endpoints';
import { type ListState, useApiList } from './useApiList';

export type Invite = Schemas['InviteRead'];

export const INVITE_CODE_LENGTH = 6;

/** The unused invites, newest first. */
export function useInvites(): ListState<Invite> {
  return useApiList('GET /invites', {});
}

/** Returns the code in an invite link, or null for any other `text`. */
export function findLinkedCode(text: string): string | null {
  return /\binvite\/([a-z\d]{6})\b/i.exec(text)?.[1]?.toUpperCase() ?? null;
}

/** Returns the code in typed or pasted `text`, which may be a whole invitation with its link. */
export function parseInviteCode(text: string): string {
  const characters = text.toUpperCase().replace(/[^A-Z\d]/g, '');
  return findLinkedCode(text) ?? characters.slice(0, INVITE_CODE_LENGTH);
}
