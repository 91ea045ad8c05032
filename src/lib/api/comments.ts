import { i18n } from '../../locales';
import { useEnqueueMutation, useUnreflectedMutations } from '../offline/hooks';
import { useServices } from '../services/ServicesContext';
import { useUserSession } from '../session/UserSessionContext';
import type { Mutation, Schemas } from './endpoints';
import { useCurrentMember } from './me';
import { type ListState, useApiList } from './useApiList';

export type Comment = Schemas['CommentRead'];

interface CommentListState extends ListState<Comment> {
  /** From the latest. Without a cached response, these are only the comments written on this phone. */
  comments: Comment[];
}

function applyCommentMutation(
  comments: Comment[],
  mutation: Mutation,
  { actionItemId, authorId }: Pick<Comment, 'actionItemId' | 'authorId'>,
): Comment[] {
  function addComment({ id, body }: Schemas['CommentDraft'], time?: string | null, isCancellation = false) {
    if (comments.some((comment) => comment.id === id)) return comments;
    const createdAt = time ?? new Date().toISOString();
    return [{ id, body, actionItemId, authorId, isCancellation, createdAt }, ...comments];
  }

  switch (mutation.endpoint) {
    case 'POST /comments':
      if (mutation.body.actionItemId !== actionItemId) return comments;
      return addComment(mutation.body, mutation.body.createdAt);
    case 'PATCH /action-items/{action_item_id}':
      if (mutation.path.action_item_id !== actionItemId || !mutation.body.comment) return comments;
      return addComment(mutation.body.comment, mutation.body.changedAt, mutation.body.status === 'cancelled');
    case 'PATCH /comments/{comment_id}':
      return comments.map((comment) =>
        comment.id === mutation.path.comment_id ? { ...comment, ...mutation.body } : comment,
      );
    case 'DELETE /comments/{comment_id}':
      return comments.filter(({ id }) => id !== mutation.path.comment_id);
    default:
      return comments;
  }
}

export function useComments(actionItemId: string): CommentListState {
  const authorId = useCurrentMember().member.id;
  const applyMutation = (comments: Comment[], mutation: Mutation) =>
    applyCommentMutation(comments, mutation, { actionItemId, authorId });
  const list = useApiList('GET /comments', { query: { actionItemId } }, { applyMutation });
  const ownMutations = useUnreflectedMutations(0, !list.data);
  return { ...list, comments: list.data ?? ownMutations.reduce(applyMutation, []) };
}

interface CommentMutations {
  addComment(actionItemId: string, body: string): void;
  editComment(comment: Comment, body: string): void;
  deleteComment(comment: Comment): void;
}

export function useCommentMutations(): CommentMutations {
  const { ids } = useServices();
  const { api } = useUserSession();
  const enqueueMutation = useEnqueueMutation();
  return {
    addComment(actionItemId, body) {
      const createdAt = new Date(api.getServerTime()).toISOString();
      enqueueMutation(
        { endpoint: 'POST /comments', body: { id: ids.createUuid(), actionItemId, body, createdAt } },
        { label: i18n.t('actions.queue.addComment'), text: body },
      );
    },
    editComment({ id }, body) {
      enqueueMutation(
        { endpoint: 'PATCH /comments/{comment_id}', path: { comment_id: id }, body: { body } },
        { label: i18n.t('actions.queue.editComment'), text: body },
      );
    },
    deleteComment({ id }) {
      enqueueMutation(
        { endpoint: 'DELETE /comments/{comment_id}', path: { comment_id: id } },
        { label: i18n.t('actions.queue.deleteComment') },
      );
    },
  };
}
