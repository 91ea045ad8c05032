import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, DateField, useSnackbar } from '../../components';
import { useCallingActions } from '../../lib/api/callings';
import {
  type Calling,
  type CallingStatus,
  findInvalidStep,
  getLatestDate,
  listTakenSteps,
} from '../../lib/callings/steps';
import { useToday } from '../../lib/useToday';
import { useServices } from '../../lib/services/ServicesContext';

interface DialogProps {
  calling: Calling;
  onClose: () => void;
}

export type StepStatus = Exclude<CallingStatus, 'proposed'>;

/** Asks for a step's date, records the step, and offers to undo it. */
export function StepDialog({ calling, status, onClose }: DialogProps & { status: StepStatus }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showUndo } = useSnackbar();
  const { takeStep, undoStep } = useCallingActions();
  const today = useToday();
  const [date, setDate] = useState(today);
  const invalidStep = findInvalidStep([...listTakenSteps(calling), { status, date }], today);

  function confirmStep() {
    takeStep(calling, status, date);
    haptics.confirm();
    showUndo(`${t(`callings.status.${status}`)}: ${calling.memberName}`, () => undoStep(calling, status));
    onClose();
  }

  return (
    <ConfirmDialog
      title={t(`callings.step.${status}.action`)}
      message={t(`callings.step.${status}.message`, { name: calling.memberName, position: calling.position })}
      confirmLabel={t('callings.step.confirm')}
      isConfirmDisabled={invalidStep !== undefined}
      onConfirm={confirmStep}
      onCancel={onClose}
    >
      <DateField
        label={t(`callings.status.${status}`)}
        value={date}
        minimumDate={getLatestDate(calling)}
        error={invalidStep && t(`callings.errors.${invalidStep.code}`)}
        onChange={(value) => setDate(value ?? today)}
      />
    </ConfirmDialog>
  );
}

export function PlanReleaseDialog({ calling, onClose }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { planRelease } = useCallingActions();
  const today = useToday();
  const [date, setDate] = useState(calling.plannedReleaseDate ?? today);

  function confirmPlan() {
    planRelease(calling, date);
    haptics.confirm();
    onClose();
  }

  return (
    <ConfirmDialog
      icon="lock-closed-outline"
      title={t('callings.release.plan')}
      message={t('callings.release.planMessage', { name: calling.memberName })}
      confirmLabel={t('callings.release.savePlan')}
      onConfirm={confirmPlan}
      onCancel={onClose}
    >
      <DateField
        label={t('callings.release.date')}
        value={date}
        minimumDate={today}
        onChange={(value) => setDate(value ?? today)}
      />
    </ConfirmDialog>
  );
}
