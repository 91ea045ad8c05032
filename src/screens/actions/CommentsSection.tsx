import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  Button,
  ConfirmDialog,
  IconButton,
  Notice,
  Pill,
  RowGroup,
  Section,
  Skeleton,
  Text,
} from '../../components';
import type { ActionItem } from '../../lib/actionItems/rules';
import { type Comment, useCommentMutations, useComments } from '../../lib/api/comments';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { formatInstant } from '../../lib/dates';
import { spacing } from '../../theme';
import { CommentSheet } from './CommentSheet';

export function CommentsSection({ item }: { item: ActionItem }): ReactElement {
  const { t } = useTranslation();
  const list = useComments(item.id);
  const { addComment } = useCommentMutations();
  const [isAdding, setIsAdding] = useState(false);
  const isMissingComments = !list.data && item.commentCount > 0;

  function renderMissingComments() {
    if (list.isOffline) {
      return <Notice tint="neutral" icon="cloud-offline-outline" message={t('actions.comments.notCached')} />;
    }
    if (!list.error) return <Skeleton rowCount={1} />;
    const action = { label: t('common.retry'), onPress: list.refetch };
    return <Notice tint="warning" message={t('actions.comments.loadFailed')} action={action} />;
  }

  return (
    <Section title={t('actions.comments.title')}>
      {isMissingComments && renderMissingComments()}
      {list.hasMore && (
        <Button
          variant="text"
          label={t('actions.comments.showEarlier')}
          onPress={list.loadMore}
          isPending={list.isLoadingMore}
        />
      )}
      {list.comments.length > 0 && (
        <RowGroup>
          {[...list.comments].reverse().map((comment) => (
            <CommentRow key={comment.id} comment={comment} />
          ))}
        </RowGroup>
      )}
      <Button
        variant="secondary"
        icon="chatbubble-outline"
        label={t('actions.comments.add')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && (
        <CommentSheet
          title={t('actions.comments.add')}
          fieldLabel={t('actions.comments.field')}
          submitLabel={t('actions.comments.post')}
          onSubmit={(text) => addComment(item.id, text)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}

function CommentRow({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const { member, timeZone } = useCurrentMember();
  const { editComment, deleteComment } = useCommentMutations();
  const authorName = useGetMemberName()(comment.authorId) ?? '';
  const [isEditing, setIsEditing] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={32} />
      <View style={styles.content}>
        <Text variant="label">{authorName}</Text>
        <Text variant="caption">{formatInstant(comment.createdAt, timeZone, 'dateTime')}</Text>
        {comment.isCancellation && <Pill label={t('actions.comments.cancellation')} />}
        <Text selectable>{comment.body}</Text>
      </View>
      {comment.authorId === member.id && (
        <View style={styles.editButton}>
          <IconButton
            icon="create-outline"
            size={20}
            label={t('actions.comments.edit')}
            onPress={() => setIsEditing(true)}
          />
        </View>
      )}
      {isEditing && (
        <CommentSheet
          title={t('actions.comments.edit')}
          fieldLabel={t('actions.comments.field')}
          submitLabel={t('common.save')}
          initialText={comment.body}
          onSubmit={(text) => editComment(comment, text)}
          onClose={() => setIsEditing(false)}
        >
          {!comment.isCancellation && (
            <Button
              variant="destructiveText"
              label={t('actions.comments.delete')}
              onPress={() => setIsConfirmingDeletion(true)}
            />
          )}
          {isConfirmingDeletion && (
            <ConfirmDialog
              title={t('actions.comments.deleteTitle')}
              message={t('actions.comments.deleteMessage')}
              confirmLabel={t('common.delete')}
              isDestructive
              onConfirm={() => deleteComment(comment)}
              onCancel={() => setIsConfirmingDeletion(false)}
            />
          )}
        </CommentSheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  content: { flex: 1, gap: 2 },
  editButton: { marginTop: -spacing.xs, marginRight: -spacing.md },
});
