import { useEffect } from 'react';

import { cacheSlice } from '../../lib/offline/slices';
import { useServices } from '../../lib/services/ServicesContext';
import { useUserSession } from '../../lib/session/UserSessionContext';

/** Drops an organization's cached responses and reminders once the account is known to have left it. */
export function useMembershipLossCleanup(hasNoMembership: boolean): void {
  const { queryClient, store } = useUserSession();
  const { notifications, crashReporter } = useServices();

  useEffect(() => {
    if (!hasNoMembership) return;
    store.dispatch(cacheSlice.actions.clearConfirmed());
    queryClient.removeQueries({
      predicate: ({ queryKey: [endpoint] }) => endpoint !== 'GET /me' && endpoint !== 'GET /time-zones',
    });
    notifications.replaceScheduled([]).catch(crashReporter.reportError);
  }, [hasNoMembership, queryClient, store, notifications, crashReporter]);
}
