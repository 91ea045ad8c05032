import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useUserSession } from '../session/UserSessionContext';
import type { RequestOf, ResponseOf, WriteEndpoint } from './endpoints';
import { hasErrorCode } from './errors';

export type ApiMutation<E extends WriteEndpoint> = UseMutationResult<ResponseOf<E>, Error, RequestOf<E>>;

/**
 * A write that needs the server's answer, such as an approval. It is sent after the queued edits,
 * and succeeds once the visible queries show its result. Ordinary edits use `useEnqueueMutation`.
 */
export function useApiMutation<E extends WriteEndpoint>(endpoint: E): ApiMutation<E> {
  const { api, queue, queryClient } = useUserSession();
  return useMutation({
    networkMode: 'always',
    async mutationFn(request: RequestOf<E>) {
      await queue.flush();
      return api.call(endpoint, request);
    },
    onSuccess: () => queryClient.invalidateQueries(),
    onError(error) {
      if (hasErrorCode(error, 'not_visible')) void queryClient.invalidateQueries();
    },
  });
}
