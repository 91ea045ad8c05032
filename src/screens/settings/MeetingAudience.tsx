import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '../../components';
import { useMembers } from '../../lib/api/members';
import { useSeriesList } from '../../lib/api/series';
import { AudienceSheet, getAudience } from './AudienceSheet';

/** A row that says who can see a meeting of the series, and opens their names. */
export function MeetingAudience({ seriesId }: { seriesId: string }): ReactElement | null {
  const { t } = useTranslation();
  const members = useMembers().data;
  const series = useSeriesList().data?.find(({ id }) => id === seriesId);
  const [isOpen, setIsOpen] = useState(false);
  if (!series || !members) return null;

  const { seriesMembers, otherAdmins } = getAudience(series, members);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="lock-closed-outline"
          tint="neutral"
          title={t('settings.audience.title')}
          subtitle={t('settings.audience.summary', {
            count: seriesMembers.length + otherAdmins.length,
            series: series.name,
          })}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <AudienceSheet series={series} onClose={() => setIsOpen(false)} />}
    </>
  );
}
