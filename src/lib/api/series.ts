import type { Schemas } from './endpoints';
import type { QueryState } from './queryState';
import { useApiQuery } from './useApiQuery';

export type Series = Schemas['SeriesRead'];
export type SeriesType = Schemas['SeriesType'];

/** The series that the member belongs to; all of them for an admin. */
export function useSeriesList(): QueryState<Series[]> {
  return useApiQuery('GET /series', {});
}
