import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, RowGroup, Section } from '../../components';
import { useMembers } from '../../lib/api/members';
import { useSeriesList } from '../../lib/api/series';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const MAX_LEADER_COUNT = 3;

/** A new admin's steps after the first meeting. Each disappears once it is done. */
export function SetupSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const members = useMembers().data;
  const seriesList = useSeriesList().data;
  if (!members || !seriesList) return null;

  const isOnlyAccount = members.filter(({ hasAccount }) => hasAccount).length === 1;
  const unsharedSeries = seriesList.every(({ memberIds }) => memberIds.length <= 1)
    ? seriesList[0]
    : undefined;
  // An invite gives a role but no series, so a leader who has just joined sees no meeting.
  const leadersWithoutSeries = members.filter(
    ({ id, role, active, hasAccount }) =>
      role === 'leader' &&
      active &&
      hasAccount &&
      !seriesList.some(({ memberIds }) => memberIds.includes(id)),
  );
  if (!isOnlyAccount && !unsharedSeries && leadersWithoutSeries.length === 0) return null;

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
        {leadersWithoutSeries.slice(0, MAX_LEADER_COUNT).map(({ id, displayName }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} size={32} />}
            title={t('home.setup.addLeader', { name: displayName })}
            subtitle={t('home.setup.addLeaderHint')}
            onPress={() => navigation.navigate('MemberDetail', { memberId: id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
