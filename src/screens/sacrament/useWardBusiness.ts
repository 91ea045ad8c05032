import { useCallings } from '../../lib/api/callings';
import { useCurrentMember } from '../../lib/api/me';
import type { QueryState } from '../../lib/api/queryState';
import { type BusinessItem, listWardBusiness } from '../../lib/callings/wardBusiness';
import { getProgrammeDate, type Programme } from '../../lib/sacrament/programme';

export function useWardBusiness(programme: Programme): QueryState<BusinessItem[]> {
  const { timeZone } = useCurrentMember();
  const query = useCallings();
  const meetingDate = getProgrammeDate(programme, timeZone);
  return { ...query, data: query.data && listWardBusiness(query.data, programme.meetingId, meetingDate) };
}
