import type { IconName } from '../../components';
import { type DraftEntry, type EntryKind, isEntryKept } from '../../lib/api/draftEntries';
import { MAX_LENGTH } from '../../lib/api/limits';
import type { Member } from '../../lib/api/members';
import type { TintName } from '../../theme';

/** In the order of the Review screen's sections. */
export const ENTRY_KINDS = ['summary', 'decision', 'topic', 'futureTopic', 'actionItem'] as const;

export const KIND_STYLES: Record<EntryKind, { icon: IconName; tint: TintName }> = {
  summary: { icon: 'document-text-outline', tint: 'neutral' },
  decision: { icon: 'checkmark-done-outline', tint: 'success' },
  topic: { icon: 'chatbubbles-outline', tint: 'neutral' },
  futureTopic: { icon: 'arrow-redo-outline', tint: 'sacrament' },
  actionItem: { icon: 'person-outline', tint: 'person' },
};

/** An action item or a future topic becomes the title of another record. */
export function getMaxTextLength(kind: EntryKind): number {
  return kind === 'actionItem' || kind === 'futureTopic' ? MAX_LENGTH.title : MAX_LENGTH.longText;
}

/** While `members` is unknown, any `assigneeId` passes and the server decides. */
export function hasActiveAssignee(
  assigneeId: string | null,
  members: readonly Member[] | undefined,
): boolean {
  return assigneeId !== null && !members?.some(({ id, active }) => id === assigneeId && !active);
}

/** True when `entry` can be accepted as it is. */
export function isEntryComplete(entry: DraftEntry, members: readonly Member[] | undefined): boolean {
  return entry.text !== '' && (entry.kind !== 'actionItem' || hasActiveAssignee(entry.assigneeId, members));
}

export function hasActionItem(entry: DraftEntry): boolean {
  return entry.kind === 'actionItem' && isEntryKept(entry);
}

/** Returns the text without the agenda item's title, with which a drafted entry may begin. */
export function removeTitlePrefix(text: string, itemTitle: string | undefined): string {
  const prefix = `${itemTitle}: `;
  return itemTitle && text.startsWith(prefix) ? text.slice(prefix.length) : text;
}
