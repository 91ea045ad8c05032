import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../components';
import { useMembers } from '../../lib/api/members';
import { useSeriesList } from '../../lib/api/series';
import { useAppNavigation } from '../../navigation/useAppNavigation';

/** A new admin's steps after the first meeting. Each disappears once it is done. */
export function SetupSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const members = useMembers().data;
  const seriesList = useSeriesList().data ?? [];
  const isOnlyAccount = members?.filter(({ hasAccount }) => hasAccount).length === 1;
  const unsharedSeries = seriesList.every(({ memberIds }) => memberIds.length <= 1)
    ? seriesList[0]
    : undefined;
  if (!isOnlyAccount && !unsharedSeries) return null;

  return (
    <Section title={t('home.setup.title')}>
      <RowGroup>
        {isOnlyAccount && (
          <ListRow
            icon="person-add-outline"
            title={t('home.setup.invite')}
            subtitle={t('home.setup.inviteHint')}
            onPress={() => navigation.navigate('Invites')}
          />
        )}
        {unsharedSeries && (
          <ListRow
            icon="people-outline"
            title={t('home.setup.addPeople', { name: unsharedSeries.name })}
            subtitle={t('home.setup.addPeopleHint')}
            onPress={() => navigation.navigate('SeriesEditor', { seriesId: unsharedSeries.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
