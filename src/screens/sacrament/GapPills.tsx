import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';
import { listGaps, type Programme } from '../../lib/sacrament/programme';

/** What a Sunday still lacks, or that it is ready. */
export function GapPills({ programme }: { programme: Programme }): ReactNode {
  const { t } = useTranslation();
  const gaps = listGaps(programme);

  if (!programme.parts.some(({ kind }) => kind))
    return <Pill label={t('sacrament.gaps.everything')} tint="warning" />;
  if (gaps.length === 0) return <Pill label={t('sacrament.gaps.none')} tint="success" icon="checkmark" />;
  return gaps.map(({ type, count }) => (
    <Pill key={type} label={t(`sacrament.gaps.${type}`, { count })} tint="warning" />
  ));
}
