import type { UserSession } from '../session/userSession';
import type { ReadEndpoint, RequestOf } from './endpoints';
import { hasErrorCode } from './errors';

/** What the query cache holds for one response. */
export interface Snapshot<Body> {
  /** Null when the record is hidden or missing, so that no cached copy outlives the access to it. */
  body: Body | null;
  etag: string | null;
  /** The response reflects every confirmed mutation up to this sequence number. */
  sequence: number;
}

export async function fetchSnapshot<Body>(
  { api, store }: UserSession,
  endpoint: ReadEndpoint,
  request: { path?: object; query?: object },
  previous?: Snapshot<Body>,
): Promise<Snapshot<Body>> {
  const sequence = store.getState().cache.lastSequence;
  try {
    const headers = previous?.etag ? { 'If-None-Match': previous.etag } : undefined;
    const response = await api.sendRequest(endpoint, request, { headers });
    if (response.status === 304 && previous) return { ...previous, sequence };
    return { body: response.data, etag: response.headers.etag ?? null, sequence };
  } catch (error) {
    if (hasErrorCode(error, 'not_visible') || hasErrorCode(error, 'forbidden')) {
      return { body: null, etag: null, sequence };
    }
    throw error;
  }
}

/** The options that `useApiQuery` and `queryClient.prefetchQuery` share. */
export function buildQueryOptions<E extends ReadEndpoint, Body>(
  session: UserSession,
  endpoint: E,
  request: RequestOf<E>,
): { queryKey: [E, RequestOf<E>]; queryFn: () => Promise<Snapshot<Body>> } {
  const queryKey: [E, RequestOf<E>] = [endpoint, request];
  return {
    queryKey,
    queryFn: () =>
      fetchSnapshot(
        session,
        endpoint,
        request as object,
        session.queryClient.getQueryData<Snapshot<Body>>(queryKey as unknown[]),
      ),
  };
}
