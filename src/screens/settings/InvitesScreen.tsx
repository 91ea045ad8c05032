import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, FloatingButton, GroupedListScreen, ListRow } from '../../components';
import { type Invite, useInvites } from '../../lib/api/invites';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { formatInstant } from '../../lib/dates';
import { InviteSheet } from './InviteSheet';
import { NewInviteSheet } from './NewInviteSheet';
import { RolePill } from './RolePill';

export function InvitesScreen(): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCurrentMember();
  const getMemberName = useGetMemberName();
  const query = useInvites();
  const [isCreating, setIsCreating] = useState(false);
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);
  const invites = query.data ?? [];
  const creationButton = { label: t('settings.invites.create'), onPress: () => setIsCreating(true) };

  function renderInvite(invite: Invite) {
    const { code, isExpired } = invite;
    const date = formatInstant(invite.expiresAt, timeZone, 'shortDate');
    return (
      <ListRow
        icon="ticket-outline"
        tint={isExpired ? 'neutral' : 'council'}
        title={getMemberName(invite.memberId) ?? invite.email ?? t('settings.invites.anyone')}
        subtitle={t(isExpired ? 'settings.invites.expiredRow' : 'settings.invites.validRow', { code, date })}
        trailing={<RolePill role={invite.role} />}
        onPress={() => setOpenInvite(invite)}
      />
    );
  }

  return (
    <>
      <GroupedListScreen
        query={query}
        groups={[
          { title: t('settings.invites.waiting'), items: invites.filter(({ isExpired }) => !isExpired) },
          { title: t('settings.invites.expired'), items: invites.filter(({ isExpired }) => isExpired) },
        ]}
        getKey={({ id }) => id}
        renderRow={renderInvite}
        empty={
          <EmptyState
            icon="person-add-outline"
            title={t('settings.invites.emptyTitle')}
            message={t('settings.invites.emptyMessage')}
            action={creationButton}
          />
        }
        floatingButton={invites.length > 0 && <FloatingButton {...creationButton} />}
      />
      {isCreating && <NewInviteSheet onClose={() => setIsCreating(false)} />}
      {openInvite && <InviteSheet invite={openInvite} onClose={() => setOpenInvite(null)} />}
    </>
  );
}
