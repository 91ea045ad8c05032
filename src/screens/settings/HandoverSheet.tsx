import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, FormGroup, MemberField, Sheet, Text, useSnackbar } from '../../components';
import { useGetMemberName } from '../../lib/api/members';
import type { Series } from '../../lib/api/series';
import { useApiMutation } from '../../lib/api/useApiMutation';

export interface Handover {
  memberId: string;
  itemCount: number;
  /** Limits the handover to the items from this series' meetings. */
  series?: Pick<Series, 'id' | 'name'>;
}

/** Offers to move a member's open action items to someone else. */
export function HandoverSheet({
  handover,
  onClose,
}: {
  handover: Handover;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const getMemberName = useGetMemberName();
  const mutation = useApiMutation('POST /members/{member_id}/handover');
  const [assigneeId, setAssigneeId] = useState<string | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { memberId, itemCount, series } = handover;
  const name = getMemberName(memberId);
  const isAssigneeValid = assigneeId !== null && assigneeId !== memberId;

  function handOverItems() {
    setIsSubmitted(true);
    if (!isAssigneeValid) return;
    mutation.mutate(
      { path: { member_id: memberId }, body: { assigneeId, seriesId: series?.id } },
      {
        onSuccess(result) {
          showMessage(
            t('settings.handover.done', { count: result.itemCount, name: getMemberName(assigneeId) }),
          );
          onClose();
        },
      },
    );
  }

  return (
    <Sheet
      title={t('settings.handover.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          <Button
            label={t('settings.handover.confirm')}
            isPending={mutation.isPending}
            onPress={handOverItems}
          />
          <Button variant="text" label={t('settings.handover.skip')} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">
        {series
          ? t('settings.handover.seriesMessage', { count: itemCount, name, series: series.name })
          : t('settings.handover.message', { count: itemCount, name })}
      </Text>
      <FormGroup>
        <MemberField
          label={t('settings.handover.assignee')}
          value={assigneeId}
          onChange={setAssigneeId}
          error={isSubmitted && !isAssigneeValid ? t('settings.handover.assigneeRequired') : null}
        />
      </FormGroup>
    </Sheet>
  );
}
