import { type Series, useSeriesList } from '../../lib/api/series';

export function useMeetingSeries({ seriesId }: { seriesId: string }): Series | undefined {
  return useSeriesList().data?.find(({ id }) => id === seriesId);
}
