import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAccessState, QueryPlaceholder, Screen, useSnackbar } from '../../components';
import { canEdit } from '../../lib/actionItems/rules';
import { useActionItem, useActionItemMutations } from '../../lib/api/actionItems';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import type { RouteParams, ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionItemForm, type FormResult } from './ActionItemForm';

export function ActionEditorScreen({ route: { params } }: ScreenProps<'ActionEditor'>): ReactElement {
  return params?.actionItemId ? (
    <ExistingItemEditor itemId={params.actionItemId} />
  ) : (
    <NewItemEditor {...params} />
  );
}

function NewItemEditor({ title = '', assigneeId, meetingId }: NonNullable<RouteParams['ActionEditor']>) {
  const { t } = useTranslation();
  const { member, isLeader } = useCurrentMember();
  const { showMessage } = useSnackbar();
  const { createItem } = useActionItemMutations();
  const getMemberName = useGetMemberName();

  function saveItem({ fields, meetingId: selectedMeetingId }: FormResult) {
    createItem(fields, selectedMeetingId);
    const name = fields.assigneeId === member.id ? undefined : getMemberName(fields.assigneeId);
    showMessage(name ? t('actions.editor.assigned', { name }) : t('actions.editor.added'));
  }

  return (
    <ActionItemForm
      isNew
      initialFields={{ title, assigneeId: (isLeader && assigneeId) || member.id, dueDate: null }}
      initialMeetingId={meetingId}
      onSave={saveItem}
    />
  );
}

function ExistingItemEditor({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const currentMember = useCurrentMember();
  const { updateItem } = useActionItemMutations();
  const query = useActionItem(itemId);
  const item = query.data;

  useLayoutEffect(() => navigation.setOptions({ title: t('actions.editor.editTitle') }), [navigation, t]);

  if (!item) {
    return (
      <Screen>
        <QueryPlaceholder query={query} noAccessMessage={t('actions.detail.noAccess')} />
      </Screen>
    );
  }
  if (!canEdit(item, currentMember)) {
    return (
      <Screen>
        <NoAccessState
          title={t('actions.editor.forbiddenTitle')}
          message={t('actions.editor.forbiddenMessage')}
        />
      </Screen>
    );
  }
  return <ActionItemForm initialFields={item} onSave={({ changes }) => updateItem(item, changes)} />;
}
