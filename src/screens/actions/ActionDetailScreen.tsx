import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  HeaderButton,
  ListRow,
  Notice,
  QueryPlaceholder,
  RowGroup,
  Screen,
  StaleNotice,
  Text,
  useSnackbar,
} from '../../components';
import { type ActionItem, canEdit, isOverdue, isUnfinished } from '../../lib/actionItems/rules';
import { useActionItem, useActionItemMutations } from '../../lib/api/actionItems';
import { getErrorMessage } from '../../lib/api/errors';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import type { QueryState } from '../../lib/api/queryState';
import { formatDate, formatInstant } from '../../lib/dates';
import { useServices } from '../../lib/services/ServicesContext';
import { useUserSession } from '../../lib/session/UserSessionContext';
import { useToday } from '../../lib/useToday';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../theme';
import { DuePill, StatusPill } from './ActionItemPills';
import { CommentSheet } from './CommentSheet';
import { CommentsSection } from './CommentsSection';
import { StatusButtons } from './StatusButtons';
import { useStatusControl } from './useStatusControl';

export function ActionDetailScreen({ navigation, route }: ScreenProps<'ActionDetail'>): ReactElement {
  const { t } = useTranslation();
  const { actionItemId } = route.params;
  const currentMember = useCurrentMember();
  const query = useActionItem(actionItemId);
  const isEditable = query.data !== undefined && canEdit(query.data, currentMember);

  useLayoutEffect(() => {
    const openEditor = () => navigation.navigate('ActionEditor', { actionItemId });
    navigation.setOptions({
      headerRight: () => isEditable && <HeaderButton label={t('common.edit')} onPress={openEditor} />,
    });
  }, [navigation, actionItemId, isEditable, t]);

  if (query.data) return <ActionDetail item={query.data} query={query} />;
  return (
    <Screen>
      <QueryPlaceholder query={query} noAccessMessage={t('actions.detail.noAccess')} />
    </Screen>
  );
}

function ActionDetail({ item, query }: { item: ActionItem; query: QueryState<ActionItem> }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const { queryClient } = useUserSession();
  const { showMessage } = useSnackbar();
  const currentMember = useCurrentMember();
  const today = useToday();
  const { cancelItem } = useActionItemMutations();
  const { isAllowed, hasAssigneeAccount } = useStatusControl(item);
  const name = useGetMemberName()(item.assigneeId) ?? '';
  const [isCancelling, setIsCancelling] = useState(false);
  const isOpen = isUnfinished(item.status);
  const canShare = isOpen && canEdit(item, currentMember) && item.assigneeId !== currentMember.member.id;

  function refreshItem() {
    void queryClient.invalidateQueries({ queryKey: ['GET /comments'] });
    return query.refetch();
  }

  function shareItem() {
    const message = item.dueDate
      ? t('actions.share.messageWithDate', {
          name,
          title: item.title,
          date: formatDate(item.dueDate, 'weekdayDate'),
        })
      : t('actions.share.message', { name, title: item.title });
    sharing.shareText(message).catch((error) => showMessage(getErrorMessage(error)));
  }

  return (
    <Screen onRefresh={refreshItem} footer={isAllowed && <StatusButtons item={item} />}>
      <StaleNotice query={query} />
      <Card tint={isOverdue(item, today) ? 'danger' : undefined}>
        <Text role="heading" variant="heading" selectable>
          {item.title}
        </Text>
        <View style={styles.pills}>
          <StatusPill status={item.status} />
          {isOpen && <DuePill item={item} today={today} />}
        </View>
      </Card>
      {canShare && !hasAssigneeAccount && (
        <Notice
          icon="share-outline"
          message={t('actions.share.noAccount', { name })}
          action={{ label: t('actions.share.send', { name }), onPress: shareItem }}
        />
      )}
      <ActionFacts item={item} />
      <CommentsSection item={item} />
      {!isAllowed && (
        <Text variant="caption" align="center">
          {t('actions.detail.readOnly', { name })}
        </Text>
      )}
      <View>
        {canShare && hasAssigneeAccount && (
          <Button
            variant="text"
            icon="share-outline"
            label={t('actions.share.send', { name })}
            onPress={shareItem}
          />
        )}
        {isAllowed && isOpen && (
          <Button
            variant="destructiveText"
            label={t('actions.cancel.open')}
            onPress={() => setIsCancelling(true)}
          />
        )}
      </View>
      {isCancelling && (
        <CommentSheet
          title={t('actions.cancel.title')}
          fieldLabel={t('actions.cancel.field')}
          submitLabel={t('actions.cancel.submit')}
          requiredMessage={t('actions.cancel.required')}
          isDestructive
          onSubmit={(reason) => cancelItem(item, reason)}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}

function ActionFacts({ item }: { item: ActionItem }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { timeZone } = useCurrentMember();
  const getMemberName = useGetMemberName();
  const { meetingId, meetingStartsAt, dueDate, finishedAt } = item;
  const assignerId = item.reassignedBy ?? item.assignedBy;

  return (
    <RowGroup>
      <ListRow
        icon="person-outline"
        tint="person"
        overline={t('actions.fields.assignee')}
        title={getMemberName(item.assigneeId)}
        subtitle={
          assignerId !== item.assigneeId &&
          t('actions.detail.assignedBy', { name: getMemberName(assignerId) ?? '' })
        }
      />
      <ListRow
        icon="flag-outline"
        overline={t('actions.fields.dueDate')}
        title={dueDate ? formatDate(dueDate, 'fullDate') : t('actions.groups.undated')}
        subtitle={
          finishedAt &&
          t(item.status === 'done' ? 'actions.detail.doneOn' : 'actions.detail.cancelledOn', {
            date: formatInstant(finishedAt, timeZone, 'date'),
          })
        }
      />
      {meetingId && meetingStartsAt && (
        <ListRow
          icon="calendar-outline"
          overline={t('actions.fields.meeting')}
          title={item.meetingTitle}
          subtitle={formatInstant(meetingStartsAt, timeZone, 'fullDate')}
          onPress={() => navigation.navigate('Meeting', { meetingId })}
        />
      )}
      {meetingId && !meetingStartsAt && (
        <ListRow
          icon="lock-closed-outline"
          tint="neutral"
          overline={t('actions.fields.meeting')}
          title={t('actions.detail.hiddenMeeting')}
          subtitle={t('actions.detail.hiddenMeetingNote')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
