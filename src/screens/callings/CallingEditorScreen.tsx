import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateField,
  FormGroup,
  NoAccessState,
  Notice,
  QueryPlaceholder,
  Screen,
  SegmentedControl,
  useDiscardGuard,
} from '../../components';
import { useCalling, useCallingActions } from '../../lib/api/callings';
import { useCurrentMember } from '../../lib/api/me';
import {
  type Calling,
  type CallingStatus,
  findInvalidStep,
  listTakenSteps,
  type StepDateField,
} from '../../lib/callings/steps';
import { useToday } from '../../lib/useToday';
import { useServices } from '../../lib/services/ServicesContext';
import type { ScreenProps } from '../../navigation/types';
import { CallingFields, type CallingNames } from './CallingFields';

type Stage = 'proposal' | 'serving';
type StepDates = Partial<Record<StepDateField, string>>;

const STAGE_STATUSES: Record<Stage, CallingStatus[]> = {
  proposal: ['proposed'],
  serving: ['sustained', 'setApart', 'released'],
};

function CallingForm({ calling, navigation, route }: ScreenProps<'CallingEditor'> & { calling?: Calling }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { createCalling, updateCalling } = useCallingActions();
  const today = useToday();
  const [stage, setStage] = useState<Stage>('proposal');
  const [nameChanges, setNameChanges] = useState<Partial<CallingNames>>({});
  const [dateChanges, setDateChanges] = useState<StepDates>({});
  const [showsErrors, setShowsErrors] = useState(false);
  const hasChanges = Object.keys({ ...nameChanges, ...dateChanges }).length > 0;
  const { discardDialog, allowLeaving } = useDiscardGuard(hasChanges);

  const { unit = '', position = '' } = calling ?? route.params ?? {};
  const names = {
    unit,
    position,
    memberId: calling?.memberId ?? null,
    memberName: calling?.memberName ?? '',
    ...nameChanges,
  };
  const statuses = calling ? listTakenSteps(calling).map(({ status }) => status) : STAGE_STATUSES[stage];
  const allDates: Partial<Record<StepDateField, string | null>> = {
    ...(calling ?? { proposedAt: today, sustainedAt: today }),
    ...dateChanges,
  };
  const dates: StepDates = Object.fromEntries(
    statuses.map((status) => [`${status}At`, allDates[`${status}At`] ?? undefined]),
  );
  const invalidStep = findInvalidStep(listTakenSteps(dates), today);

  function saveCalling() {
    setShowsErrors(true);
    if (!names.position || !names.unit || !names.memberName || invalidStep) return;
    haptics.confirm();
    allowLeaving();
    if (calling) {
      if (hasChanges) updateCalling(calling, { ...nameChanges, ...dateChanges });
      navigation.goBack();
    } else {
      navigation.replace('CallingDetail', { callingId: createCalling({ ...names, ...dates }) });
    }
  }

  return (
    <Screen footer={<Button label={t('common.save')} onPress={saveCalling} />}>
      {!calling && (
        <>
          <SegmentedControl
            value={stage}
            onChange={setStage}
            options={(['proposal', 'serving'] as const).map((value) => ({
              value,
              label: t(`callings.editor.${value}.label`),
            }))}
          />
          <Notice
            tint="neutral"
            icon={stage === 'proposal' ? 'lock-closed-outline' : 'eye-outline'}
            message={t(`callings.editor.${stage}.hint`)}
          />
        </>
      )}
      <CallingFields
        values={names}
        showsErrors={showsErrors}
        onChange={(changes) => setNameChanges({ ...nameChanges, ...changes })}
      />
      <FormGroup title={t('callings.editor.dates')}>
        {statuses.map((status, index) => (
          <DateField
            key={status}
            label={t(`callings.status.${status}`)}
            value={dates[`${status}At`] ?? null}
            isClearable={!calling && index > 0}
            placeholder={t('callings.editor.optional')}
            error={invalidStep?.status === status ? t(`callings.errors.${invalidStep.code}`) : undefined}
            onChange={(date) => setDateChanges({ ...dateChanges, [`${status}At`]: date ?? undefined })}
          />
        ))}
      </FormGroup>
      {discardDialog}
    </Screen>
  );
}

export function CallingEditorScreen({ navigation, route }: ScreenProps<'CallingEditor'>): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const callingId = route.params?.callingId;
  const query = useCalling(callingId);

  useLayoutEffect(() => {
    if (callingId) navigation.setOptions({ title: t('callings.editor.editTitle') });
  }, [navigation, callingId, t]);

  if (!isLeader) {
    return (
      <Screen>
        <NoAccessState title={t('callings.editor.leadersOnly')} />
      </Screen>
    );
  }
  if (callingId && !query.data)
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  return <CallingForm calling={query.data} navigation={navigation} route={route} />;
}
