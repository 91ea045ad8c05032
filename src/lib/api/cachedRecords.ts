import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { ReadEndpoint, RequestOf, ResponseOf, Schemas } from './endpoints';
import type { Snapshot } from './snapshots';

export interface CachedRecord<Value> {
  value: Value;
  /** As in `Snapshot`. */
  sequence: number;
  updatedAt: number;
}

export type CachedMeeting = Schemas['MeetingSummary'] & { minutesText?: string | null };

/** Returns each cached response of `endpoint`, and each page of a list. A null `value` was a 403. */
export function listCachedResponses<E extends ReadEndpoint>(
  queryClient: QueryClient,
  endpoint: E,
): (CachedRecord<ResponseOf<E> | null> & { request: RequestOf<E> })[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [endpoint] })
    .flatMap(({ queryKey, state }) => {
      const data = state.data as Snapshot<ResponseOf<E>> | InfiniteData<Snapshot<ResponseOf<E>>> | undefined;
      if (!data) return [];
      return ('pages' in data ? data.pages : [data]).map(({ body, sequence }) => ({
        value: body,
        sequence,
        updatedAt: state.dataUpdatedAt,
        request: queryKey[1] as RequestOf<E>,
      }));
    });
}

/** Merges the copies of each record from the oldest to the newest. A null `value` drops the older copies. */
function mergeCopies<Value>(
  copies: (CachedRecord<Value | null> & { id: string })[],
): Map<string, CachedRecord<Value>> {
  const records = new Map<string, CachedRecord<Value>>();
  for (const { id, value, sequence, updatedAt } of copies.sort((a, b) => a.updatedAt - b.updatedAt)) {
    if (value === null) records.delete(id);
    else records.set(id, { value: { ...records.get(id)?.value, ...value }, sequence, updatedAt });
  }
  return records;
}

export function getCachedActionItems(
  queryClient: QueryClient,
): Map<string, CachedRecord<Schemas['ActionItemRead']>> {
  return mergeCopies([
    ...listCachedResponses(queryClient, 'GET /action-items').flatMap(
      (page) => page.value?.items.map((value) => ({ ...page, id: value.id, value })) ?? [],
    ),
    ...listCachedResponses(queryClient, 'GET /action-items/{action_item_id}').map((response) => ({
      ...response,
      id: response.request.path.action_item_id,
    })),
  ]);
}

export function getCachedMeetings(queryClient: QueryClient): Map<string, CachedRecord<CachedMeeting>> {
  return mergeCopies<CachedMeeting>([
    ...listCachedResponses(queryClient, 'GET /meetings').flatMap(
      (page) => page.value?.items.map((value) => ({ ...page, id: value.id, value })) ?? [],
    ),
    ...listCachedResponses(queryClient, 'GET /meetings/{meeting_id}').map((response) => ({
      ...response,
      id: response.request.path.meeting_id,
    })),
    ...listCachedResponses(queryClient, 'GET /meetings/{meeting_id}/agenda').map((response) => ({
      ...response,
      id: response.request.path.meeting_id,
      value: response.value?.meeting ?? null,
    })),
  ]);
}
