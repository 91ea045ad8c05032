import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ConfirmDialog,
  ListRow,
  Pill,
  QueryPlaceholder,
  RowGroup,
  Screen,
  Section,
  StaleNotice,
} from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import { useCurrentMember } from '../../lib/api/me';
import { type Member, useCountOpenItems, useMembers } from '../../lib/api/members';
import type { Series } from '../../lib/api/series';
import { useApiMutation } from '../../lib/api/useApiMutation';
import type { ScreenProps } from '../../navigation/types';
import { type Handover, HandoverSheet } from './HandoverSheet';
import { MemberSeriesSection } from './MemberSeriesSection';
import { MemberSheet } from './MemberSheet';
import { NewInviteSheet } from './NewInviteSheet';
import { RolePill } from './RolePill';

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>): ReactElement {
  const query = useMembers();
  const member = query.data?.find(({ id, isAnonymized }) => id === route.params.memberId && !isAnonymized);

  return (
    <Screen onRefresh={query.refetch}>
      <StaleNotice query={query} />
      {member ? (
        <MemberDetail member={member} />
      ) : (
        <QueryPlaceholder query={{ ...query, isHidden: query.isHidden || query.data !== undefined }} />
      )}
    </Screen>
  );
}

function MemberDetail({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const isOwnProfile = useCurrentMember().member.id === member.id;
  const countOpenItems = useCountOpenItems();
  const [overlay, setOverlay] = useState<'editor' | 'invite' | 'activation' | null>(null);
  const [handover, setHandover] = useState<Handover | null>(null);
  const closeOverlay = () => setOverlay(null);
  const openItemCount = countOpenItems(member.id);

  function offerHandover(series?: Series) {
    const itemCount = countOpenItems(member.id, series?.id);
    if (itemCount > 0) setHandover({ memberId: member.id, itemCount, series });
  }

  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.displayName} size={52} />}
          title={member.displayName}
          subtitle={member.email}
        >
          {member.hasAccount ? (
            <RolePill role={member.role} />
          ) : (
            <Pill label={t('settings.member.noAccount')} />
          )}
          {!member.active && <Pill label={t('settings.members.deactivated')} tint="warning" />}
        </ListRow>
        <ListRow
          icon="create-outline"
          title={member.hasAccount ? t('settings.member.editRole') : t('settings.member.editEmail')}
          onPress={() => setOverlay('editor')}
        />
        {member.active && !member.hasAccount && (
          <ListRow
            icon="mail-outline"
            title={t('settings.member.invite')}
            subtitle={t('settings.member.inviteHint')}
            onPress={() => setOverlay('invite')}
          />
        )}
        {openItemCount > 0 && (
          <ListRow
            icon="swap-horizontal-outline"
            title={t('settings.handover.title')}
            subtitle={t('settings.handover.itemCount', { count: openItemCount })}
            onPress={() => offerHandover()}
          />
        )}
      </RowGroup>
      {member.active && <MemberSeriesSection member={member} onRemoved={offerHandover} />}
      {!isOwnProfile && (
        <Section footnote={member.active ? t('settings.member.deactivationNote') : undefined}>
          <RowGroup>
            <ListRow
              icon={member.active ? 'person-remove-outline' : 'refresh-outline'}
              isDestructive={member.active}
              title={member.active ? t('settings.deactivation.label') : t('settings.reactivation.label')}
              hasChevron={false}
              onPress={() => setOverlay('activation')}
            />
          </RowGroup>
        </Section>
      )}
      {overlay === 'editor' && <MemberSheet member={member} onClose={closeOverlay} />}
      {overlay === 'invite' && <NewInviteSheet member={member} onClose={closeOverlay} />}
      {overlay === 'activation' && (
        <ActivationDialog member={member} onDeactivated={() => offerHandover()} onClose={closeOverlay} />
      )}
      {handover && <HandoverSheet handover={handover} onClose={() => setHandover(null)} />}
    </>
  );
}

interface ActivationDialogProps {
  member: Member;
  onDeactivated: () => void;
  onClose: () => void;
}

function ActivationDialog({ member, onDeactivated, onClose }: ActivationDialogProps): ReactElement {
  const { t } = useTranslation();
  const update = useApiMutation('PATCH /members/{member_id}');
  // `member.active` changes while the dialog is still open.
  const [isDeactivating] = useState(member.active);
  const textKey = isDeactivating ? 'settings.deactivation' : 'settings.reactivation';

  function finishChange() {
    onClose();
    if (isDeactivating) onDeactivated();
  }

  return (
    <ConfirmDialog
      icon={isDeactivating ? 'person-remove-outline' : 'refresh-outline'}
      title={t(`${textKey}.title`, { name: member.displayName })}
      message={t(`${textKey}.message`)}
      confirmLabel={t(`${textKey}.label`)}
      isDestructive={isDeactivating}
      isPending={update.isPending}
      error={update.error && getErrorMessage(update.error)}
      onConfirm={() =>
        update.mutate(
          { path: { member_id: member.id }, body: { active: !isDeactivating } },
          { onSuccess: finishChange },
        )
      }
      onCancel={onClose}
    />
  );
}
