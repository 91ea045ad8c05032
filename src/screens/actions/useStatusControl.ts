import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components';
import { type ActionItem, canChangeStatus } from '../../lib/actionItems/rules';
import { useActionItemMutations } from '../../lib/api/actionItems';
import { useCurrentMember } from '../../lib/api/me';
import { useMembers } from '../../lib/api/members';
import { useServices } from '../../lib/services/ServicesContext';

interface StatusControl {
  isAllowed: boolean;
  hasAssigneeAccount: boolean;
  /** Completing an item shows the undo bar. */
  setStatus(status: 'open' | 'inProgress' | 'done'): void;
}

export function useStatusControl(item: ActionItem): StatusControl {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showUndo } = useSnackbar();
  const { changeStatus } = useActionItemMutations();
  const currentMember = useCurrentMember();
  const assignee = useMembers().data?.find(({ id }) => id === item.assigneeId);
  const hasAssigneeAccount = assignee?.hasAccount ?? true;

  return {
    isAllowed: canChangeStatus(item, currentMember, hasAssigneeAccount),
    hasAssigneeAccount,
    setStatus(status) {
      changeStatus(item, status);
      haptics.confirm();
      if (status !== 'done') return;
      const previousStatus = item.status === 'inProgress' ? 'inProgress' : 'open';
      showUndo(t('actions.completed', { title: item.title }), () => changeStatus(item, previousStatus));
    },
  };
}
