import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowGroup } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useMembers } from '../../lib/api/members';
import { useSeriesList } from '../../lib/api/series';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AudienceSheet, getAudience } from './AudienceSheet';

/** A row that says who can see a meeting of the series, and opens their names. */
export function MeetingAudience({ seriesId }: { seriesId: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isAdmin } = useCurrentMember();
  const members = useMembers().data;
  const series = useSeriesList().data?.find(({ id }) => id === seriesId);
  const [isOpen, setIsOpen] = useState(false);
  if (!series || !members) return null;

  const { seriesMembers, otherAdmins } = getAudience(series, members);

  function openSeriesEditor() {
    setIsOpen(false);
    navigation.navigate('SeriesEditor', { seriesId });
  }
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
      {isOpen && (
        <AudienceSheet
          series={series}
          footer={
            isAdmin && (
              <Button
                variant="secondary"
                icon="people-outline"
                label={t('settings.audience.edit')}
                onPress={openSeriesEditor}
              />
            )
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
