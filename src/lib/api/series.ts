import type { Mutation, Schemas } from './endpoints';
import type { QueryState } from './queryState';
import { useApiQuery } from './useApiQuery';

export type Series = Schemas['SeriesRead'];
export type SeriesType = Schemas['SeriesType'];

function applySeriesMutation(seriesList: Series[], mutation: Mutation): Series[] {
  if (mutation.endpoint !== 'POST /series' || seriesList.some(({ id }) => id === mutation.body.id))
    return seriesList;
  return [...seriesList, { recordingAllowed: false, ...mutation.body }];
}

/** The series that the member belongs to; all of them for an admin. */
export function useSeriesList(): QueryState<Series[]> {
  return useApiQuery('GET /series', {}, { applyMutation: applySeriesMutation });
}
