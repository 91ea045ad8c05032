import type { IconName } from '../../components';
import type { Membership } from '../../lib/api/me';
import { formatDate } from '../../lib/dates';
import { getPartRule, type Part, type SundayKind } from '../../lib/sacrament/programme';
import { i18n } from '../../locales';

export type UnitType = Membership['organization']['unitType'];

export const SUNDAY_ICONS: Record<SundayKind, IconName> = {
  regular: 'mic-outline',
  fast: 'heart-outline',
  special: 'star-outline',
  noMeeting: 'moon-outline',
};

export function getPartLabel({ kind, title }: Pick<Part, 'kind' | 'title'>, unitType: UnitType): string {
  if (kind === 'wardBusiness') return i18n.t(`sacrament.business.title.${unitType}`);
  return kind ? i18n.t(`sacrament.parts.${kind}`) : title;
}

export function getPartIcon(part: Pick<Part, 'kind'>): IconName {
  const { person, hasHymn } = getPartRule(part);
  if (hasHymn) return 'musical-notes-outline';
  if (person) return person === 'talk' ? 'mic-outline' : 'person-outline';
  return 'list-outline';
}

/** Returns text such as "Last spoke Jan 3, 2027 · Planned for Feb 7". */
export function formatUsage(
  activity: 'talk' | 'prayer' | 'hymn',
  usage: { lastDate: string | null; nextDate: string | null } | undefined,
): string {
  const { lastDate, nextDate } = usage ?? {};
  if (!lastDate && !nextDate) return i18n.t(`sacrament.usage.${activity}.never`);
  return [
    lastDate && i18n.t(`sacrament.usage.${activity}.last`, { date: formatDate(lastDate, 'date') }),
    nextDate && i18n.t('sacrament.usage.next', { date: formatDate(nextDate, 'shortDate') }),
  ]
    .filter(Boolean)
    .join(' · ');
}
