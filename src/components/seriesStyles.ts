import type { SeriesType } from '../lib/api/series';
import type { TintName } from '../theme';
import type { IconName } from './Icon';

export const SERIES_STYLES: Record<SeriesType, { tint: TintName; icon: IconName }> = {
  council: { tint: 'council', icon: 'people-outline' },
  presidency: { tint: 'success', icon: 'ribbon-outline' },
  sacrament: { tint: 'sacrament', icon: 'musical-notes-outline' },
  other: { tint: 'neutral', icon: 'calendar-outline' },
};

export const SERIES_TYPES = Object.keys(SERIES_STYLES) as SeriesType[];
