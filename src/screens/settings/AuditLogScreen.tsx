import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  groupConsecutiveItems,
  GroupedListScreen,
  type IconName,
  ListRow,
} from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { type Role, useGetMemberName } from '../../lib/api/members';
import { type AuditEvent, useAuditEvents } from '../../lib/api/organization';
import { useSeriesList } from '../../lib/api/series';
import { formatInstant } from '../../lib/dates';
import type { TintName } from '../../theme';
import { getTimeZoneLabel } from './timeZoneLabels';

const ACTION_STYLES: Record<AuditEvent['action'], { icon: IconName; tint: TintName }> = {
  organizationCreated: { icon: 'flag-outline', tint: 'success' },
  organizationChanged: { icon: 'create-outline', tint: 'neutral' },
  retentionChanged: { icon: 'mic-outline', tint: 'neutral' },
  timeZoneChanged: { icon: 'globe-outline', tint: 'neutral' },
  recordsExported: { icon: 'download-outline', tint: 'warning' },
  inviteCreated: { icon: 'ticket-outline', tint: 'council' },
  inviteRevoked: { icon: 'ticket-outline', tint: 'neutral' },
  memberJoined: { icon: 'person-add-outline', tint: 'success' },
  memberDeactivated: { icon: 'person-remove-outline', tint: 'danger' },
  memberReactivated: { icon: 'refresh-outline', tint: 'success' },
  roleChanged: { icon: 'shield-checkmark-outline', tint: 'sacrament' },
  itemsHandedOver: { icon: 'swap-horizontal-outline', tint: 'council' },
  rosterImported: { icon: 'document-text-outline', tint: 'council' },
  accountDeleted: { icon: 'trash-outline', tint: 'danger' },
  seriesCreated: { icon: 'albums-outline', tint: 'council' },
  seriesDeleted: { icon: 'trash-outline', tint: 'danger' },
  seriesMemberAdded: { icon: 'people-outline', tint: 'council' },
  seriesMemberRemoved: { icon: 'people-outline', tint: 'neutral' },
  recordingAllowed: { icon: 'mic-outline', tint: 'warning' },
  recordingDisallowed: { icon: 'mic-off-outline', tint: 'neutral' },
  minutesApproved: { icon: 'checkmark-done-outline', tint: 'success' },
  minutesReopened: { icon: 'lock-open-outline', tint: 'warning' },
  recordingDeleted: { icon: 'trash-outline', tint: 'danger' },
};

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCurrentMember();
  const getMemberName = useGetMemberName();
  const seriesList = useSeriesList().data;
  const query = useAuditEvents();

  function describeEvent({ action, subjectId, meetingTitle, details }: AuditEvent): string {
    const seriesId = details.seriesId ?? subjectId;
    return t(`settings.audit.actions.${action}`, {
      name: getMemberName(subjectId) ?? t('settings.audit.someone'),
      assignee: getMemberName(String(details.assigneeId)),
      series: seriesList?.find(({ id }) => id === seriesId)?.name ?? t('settings.audit.deletedSeries'),
      meeting: meetingTitle ?? t('settings.audit.deletedMeeting'),
      role: details.role && t(`common.roles.${details.role as Role}`),
      timeZone: getTimeZoneLabel(String(details.timeZone)),
      count: Number(details.count ?? details.itemCount ?? details.retentionDays ?? 1),
    });
  }

  return (
    <GroupedListScreen
      query={query}
      groups={groupConsecutiveItems(query.data ?? [], ({ createdAt }) =>
        formatInstant(createdAt, timeZone, 'fullDate'),
      )}
      getKey={({ id }) => id}
      renderRow={(event) => (
        <ListRow
          {...ACTION_STYLES[event.action]}
          title={describeEvent(event)}
          subtitle={[getMemberName(event.actorId), formatInstant(event.createdAt, timeZone, 'time')]
            .filter(Boolean)
            .join(' · ')}
        />
      )}
      empty={
        <EmptyState
          icon="time-outline"
          title={t('settings.audit.emptyTitle')}
          message={t('settings.audit.emptyMessage')}
        />
      }
    />
  );
}
