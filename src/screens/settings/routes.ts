import type { RouteDefinition } from '../../navigation/types';
import { AuditLogScreen } from './AuditLogScreen';
import { InvitesScreen } from './InvitesScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MembersScreen } from './MembersScreen';
import { restrictToAdmin } from './restrictToAdmin';
import { RosterImportScreen } from './RosterImportScreen';
import { SeriesEditorScreen } from './SeriesEditorScreen';
import { SeriesListScreen } from './SeriesListScreen';
import { SettingsScreen } from './SettingsScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    Settings: undefined;
    Members: undefined;
    MemberDetail: { memberId: string };
    RosterImport: undefined;
    Invites: undefined;
    SeriesList: undefined;
    SeriesEditor: { seriesId?: string } | undefined;
    AuditLog: undefined;
  }
}

export const settingsRoutes: RouteDefinition[] = [
  { name: 'Settings', component: SettingsScreen, titleKey: 'common.tabs.settings', path: 'settings' },
  { name: 'Members', component: MembersScreen, titleKey: 'settings.members.title', path: 'settings/members' },
  {
    name: 'MemberDetail',
    component: restrictToAdmin(MemberDetailScreen),
    titleKey: 'settings.member.title',
    path: 'settings/members/:memberId',
  },
  {
    name: 'RosterImport',
    component: restrictToAdmin(RosterImportScreen),
    titleKey: 'settings.roster.title',
    path: 'settings/roster',
  },
  {
    name: 'Invites',
    component: restrictToAdmin(InvitesScreen),
    titleKey: 'settings.invites.title',
    path: 'settings/invites',
  },
  {
    name: 'SeriesList',
    component: SeriesListScreen,
    titleKey: 'settings.series.title',
    path: 'settings/series',
  },
  {
    name: 'SeriesEditor',
    component: restrictToAdmin(SeriesEditorScreen),
    titleKey: 'settings.series.title',
    path: 'settings/series-editor/:seriesId?',
  },
  {
    name: 'AuditLog',
    component: restrictToAdmin(AuditLogScreen),
    titleKey: 'settings.audit.title',
    path: 'settings/activity',
  },
];
