import { useActionItemOverlay } from '../api/actionItems';
import { getCachedActionItems } from '../api/cachedRecords';
import type { SearchResults } from '../api/search';
import { useOfflineState } from '../offline/hooks';
import { useUserSession } from '../session/UserSessionContext';
import { listCachedPassages } from './cachedPassages';
import { rankPassages } from './rankPassages';

/** Searches what this phone holds, including action items that are not sent yet. */
export function useCachedSearch(text: string): SearchResults {
  const { queryClient } = useUserSession();
  const overlay = useActionItemOverlay();
  const pendingEdits = useOfflineState(({ queue }) => queue.pending);
  const actionItems = pendingEdits.reduce(
    (items, { mutation }) => overlay.applyToList(items, mutation),
    [...getCachedActionItems(queryClient).values()].map(({ value }) => value),
  );
  return rankPassages(listCachedPassages(queryClient, actionItems), text);
}
