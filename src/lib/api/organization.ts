import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getToday } from '../dates';
import { useServices } from '../services/ServicesContext';
import { useUserSession } from '../session/UserSessionContext';
import type { Schemas } from './endpoints';
import { useCurrentMember } from './me';
import type { QueryState } from './queryState';
import { type ListState, useApiList } from './useApiList';
import { useApiQuery } from './useApiQuery';

export type UnitType = Schemas['UnitType'];
export type AuditEvent = Schemas['AuditEventRead'];

export const UNIT_TYPES: UnitType[] = ['ward', 'branch', 'stake'];

export function useTimeZones(): QueryState<string[]> {
  return useApiQuery('GET /time-zones', {}, { isPersisted: false, staleTimeMs: Infinity });
}

export function useAuditEvents(): ListState<AuditEvent> {
  return useApiList('GET /audit-events', {});
}

/** Fetches the organization's records and opens the share sheet with them as one JSON file. */
export function useRecordExport(): UseMutationResult<void, Error, void> {
  const { api, queue } = useUserSession();
  const { sharing } = useServices();
  const { organization, timeZone } = useCurrentMember();
  return useMutation({
    networkMode: 'always',
    async mutationFn() {
      await queue.flush();
      const records = await api.call('POST /orgs/{org_id}/export', { path: { org_id: organization.id } });
      await sharing.shareFile({
        fileName: `councilbook-${getToday(timeZone)}.json`,
        mimeType: 'application/json',
        content: JSON.stringify(records),
      });
    },
  });
}
