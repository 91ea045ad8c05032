import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, RowGroup, Section, useSnackbar } from '../../components';
import { useCallingActions } from '../../lib/api/callings';
import {
  type Calling,
  getLatestDate,
  isCurrent,
  isInProgress,
  listTakenSteps,
} from '../../lib/callings/steps';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PlanReleaseDialog, type StepStatus } from './StepDialog';

interface CallingControlsProps {
  calling: Calling;
  onStep: (status: StepStatus) => void;
}

/** What a leader can do with a calling, apart from its next step. */
export function CallingControls({ calling, onStep }: CallingControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showUndo } = useSnackbar();
  const actions = useCallingActions();
  const [dialog, setDialog] = useState<'plan' | 'delete' | null>(null);
  const { status, plannedReleaseDate } = calling;
  const statusName = t(`callings.status.${status}`);

  function undoStep() {
    actions.undoStep(calling, status);
    showUndo(t('callings.detail.stepUndone', { status: statusName }), () =>
      actions.takeStep(calling, status, getLatestDate(calling)),
    );
  }

  function cancelRelease(releaseDate: string) {
    actions.cancelRelease(calling);
    showUndo(t('callings.release.cancelled'), () => actions.planRelease(calling, releaseDate));
  }

  function deleteCalling() {
    setDialog(null);
    navigation.goBack();
    actions.deleteCalling(calling);
  }

  const renderStepRow = (step: StepStatus, icon: 'exit-outline' | 'hand-left-outline' | 'close-outline') => (
    <ListRow
      icon={icon}
      tint="neutral"
      title={t(`callings.step.${step}.action`)}
      hasChevron={false}
      onPress={() => onStep(step)}
    />
  );

  return (
    <Section title={t('callings.detail.manage')}>
      <RowGroup>
        {isCurrent(calling) && (
          <ListRow
            icon="lock-closed-outline"
            tint="warning"
            title={t(plannedReleaseDate ? 'callings.release.changePlan' : 'callings.release.plan')}
            hasChevron={false}
            onPress={() => setDialog('plan')}
          />
        )}
        {isCurrent(calling) && plannedReleaseDate && (
          <ListRow
            icon="close-outline"
            tint="neutral"
            title={t('callings.release.cancel')}
            hasChevron={false}
            onPress={() => cancelRelease(plannedReleaseDate)}
          />
        )}
        {isCurrent(calling) && renderStepRow('released', 'exit-outline')}
        {isInProgress(calling) && renderStepRow('declined', 'hand-left-outline')}
        {isInProgress(calling) && renderStepRow('withdrawn', 'close-outline')}
        {listTakenSteps(calling).length > 1 && (
          <ListRow
            icon="arrow-undo-outline"
            tint="neutral"
            title={t('callings.detail.undoStep', { status: statusName })}
            hasChevron={false}
            onPress={undoStep}
          />
        )}
        <ListRow
          icon="trash-outline"
          isDestructive
          title={t('callings.detail.delete')}
          onPress={() => setDialog('delete')}
        />
      </RowGroup>
      {dialog === 'plan' && <PlanReleaseDialog calling={calling} onClose={() => setDialog(null)} />}
      {dialog === 'delete' && (
        <ConfirmDialog
          isDestructive
          title={t('callings.detail.deleteTitle')}
          message={t('callings.detail.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={deleteCalling}
          onCancel={() => setDialog(null)}
        />
      )}
    </Section>
  );
}
