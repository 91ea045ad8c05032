import { useEffect, useRef } from 'react';

import { useCurrentMember } from '../api/me';
import { useSeriesList } from '../api/series';
import { useUserSession } from '../session/UserSessionContext';
import { cacheSlice } from './slices';

/** Drops every cached response when the member's role changes or they leave a series. */
export function useAccessLossCleanup(): void {
  const { queryClient, store } = useUserSession();
  const { role } = useCurrentMember().member;
  const seriesList = useSeriesList().data;
  const previousAccess = useRef({ role, seriesList });

  useEffect(() => {
    const previous = previousAccess.current;
    previousAccess.current = { role, seriesList };
    const hasLeftSeries = previous.seriesList?.some(({ id }) =>
      seriesList?.every((series) => series.id !== id),
    );
    if (previous.role === role && !hasLeftSeries) return;

    store.dispatch(cacheSlice.actions.clearConfirmed());
    void queryClient.resetQueries({
      predicate: ({ queryKey: [endpoint] }) => endpoint !== 'GET /me' && endpoint !== 'GET /series',
    });
  }, [role, seriesList, queryClient, store]);
}
