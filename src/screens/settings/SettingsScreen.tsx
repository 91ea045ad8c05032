import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, ListRow, RowGroup, Screen, Section, Text } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useMembers } from '../../lib/api/members';
import { useSeriesList } from '../../lib/api/series';
import { useIsOnline } from '../../lib/offline/hooks';
import { useServices } from '../../lib/services/ServicesContext';
import { useUserSession } from '../../lib/session/UserSessionContext';
import type { ScreenProps } from '../../navigation/types';
import { AccountSection } from './AccountSection';
import { AdministrationSection } from './AdministrationSection';
import { PreferencesSection } from './PreferencesSection';
import { ProfileSheet } from './ProfileSheet';
import { RolePill } from './RolePill';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { config } = useServices();
  const { queryClient } = useUserSession();
  const isOnline = useIsOnline();
  const { member, organization, isAdmin } = useCurrentMember();
  const memberCount = useMembers().data?.filter(({ active }) => active).length;
  const seriesCount = useSeriesList().data?.length;
  const [isEditingProfile, setIsEditingProfile] = useState(false);

  return (
    <Screen onRefresh={async () => isOnline && queryClient.invalidateQueries()}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.displayName} size={52} />}
          title={member.displayName}
          subtitle={member.email}
          onPress={() => setIsEditingProfile(true)}
        >
          <RolePill role={member.role} />
        </ListRow>
      </RowGroup>
      <Section title={organization.name}>
        <RowGroup>
          <ListRow
            icon="people-outline"
            title={t('settings.members.title')}
            subtitle={memberCount !== undefined && t('settings.personCount', { count: memberCount })}
            onPress={() => navigation.navigate('Members')}
          />
          {isAdmin && (
            <ListRow
              icon="person-add-outline"
              title={t('settings.invites.title')}
              subtitle={t('settings.invites.subtitle')}
              onPress={() => navigation.navigate('Invites')}
            />
          )}
          <ListRow
            icon="albums-outline"
            title={t('settings.series.title')}
            subtitle={seriesCount !== undefined && t('settings.series.count', { count: seriesCount })}
            onPress={() => navigation.navigate('SeriesList')}
          />
        </RowGroup>
      </Section>
      <PreferencesSection />
      {isAdmin && <AdministrationSection />}
      <AccountSection />
      <Section title={t('settings.sections.about')}>
        <Card>
          <Text variant="title">{t('settings.about.version', { version: config.appVersion })}</Text>
          <Text variant="secondary">{t('settings.about.independent')}</Text>
        </Card>
      </Section>
      {isEditingProfile && <ProfileSheet onClose={() => setIsEditingProfile(false)} />}
    </Screen>
  );
}
