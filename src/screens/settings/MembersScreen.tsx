import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionSheet,
  Avatar,
  EmptyState,
  FloatingButton,
  GroupedListScreen,
  ListRow,
  QueryPlaceholder,
  Screen,
  SearchField,
} from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { type Member, useMembers } from '../../lib/api/members';
import { useSeriesList } from '../../lib/api/series';
import { matchesQuery } from '../../lib/textFilter';
import type { ScreenProps } from '../../navigation/types';
import { AddMemberSheet } from './AddMemberSheet';
import { NewInviteSheet } from './NewInviteSheet';
import { RolePill } from './RolePill';

export function MembersScreen({ navigation }: ScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, isLeader } = useCurrentMember();
  const query = useMembers();
  const seriesList = useSeriesList().data;
  const [searchText, setSearchText] = useState('');
  const [overlay, setOverlay] = useState<'menu' | 'invite' | 'addition' | null>(null);
  const closeOverlay = () => setOverlay(null);

  if (!query.data) {
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const matches = query.data.filter(
    ({ displayName, email, isAnonymized }) =>
      !isAnonymized && matchesQuery(`${displayName} ${email ?? ''}`, searchText),
  );
  const activeMatches = matches.filter(({ active }) => active);
  const groups = [
    { title: t('settings.members.withAccount'), items: activeMatches.filter(({ hasAccount }) => hasAccount) },
    {
      title: t('settings.members.withoutAccount'),
      items: activeMatches.filter(({ hasAccount }) => !hasAccount),
    },
    { title: t('settings.members.deactivated'), items: matches.filter(({ active }) => isAdmin && !active) },
  ];

  function describeMember({ id, active, hasAccount, email }: Member) {
    if (!active || !hasAccount) return email;
    const names = seriesList?.filter(({ memberIds }) => memberIds.includes(id)).map(({ name }) => name);
    return names && (names.join(', ') || t('settings.members.inNoSeries'));
  }

  function renderMember(member: Member) {
    return (
      <ListRow
        leading={<Avatar name={member.displayName} />}
        title={member.displayName}
        subtitle={isAdmin && describeMember(member)}
        trailing={
          member.active && member.hasAccount && member.role !== 'member' && <RolePill role={member.role} />
        }
        onPress={isAdmin ? () => navigation.navigate('MemberDetail', { memberId: member.id }) : undefined}
      />
    );
  }

  return (
    <>
      <GroupedListScreen
        toolbar={
          <SearchField label={t('settings.members.search')} value={searchText} onChangeText={setSearchText} />
        }
        query={query}
        filterKey={searchText}
        groups={groups}
        showsCounts
        getKey={({ id }) => id}
        renderRow={renderMember}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('common.field.noMatches')}
            message={t('settings.members.noMatches')}
          />
        }
        floatingButton={
          isLeader && (
            <FloatingButton
              label={t('settings.members.add')}
              onPress={() => setOverlay(isAdmin ? 'menu' : 'addition')}
            />
          )
        }
      />
      {overlay === 'menu' && (
        <ActionSheet
          title={t('settings.members.add')}
          actions={[
            { icon: 'mail-outline', label: t('settings.member.invite'), onPress: () => setOverlay('invite') },
            {
              icon: 'person-add-outline',
              label: t('settings.members.addName'),
              onPress: () => setOverlay('addition'),
            },
            {
              icon: 'document-text-outline',
              label: t('settings.roster.title'),
              onPress: () => navigation.navigate('RosterImport'),
            },
          ]}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'invite' && <NewInviteSheet onClose={closeOverlay} />}
      {overlay === 'addition' && <AddMemberSheet onClose={closeOverlay} />}
    </>
  );
}
