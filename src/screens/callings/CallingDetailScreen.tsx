import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  HeaderButton,
  ListRow,
  Notice,
  QueryPlaceholder,
  RowGroup,
  Screen,
  Section,
  StaleNotice,
  type Step,
  StepTracker,
  Text,
} from '../../components';
import { useCalling, useCallings } from '../../lib/api/callings';
import { useCurrentMember } from '../../lib/api/me';
import { getPositionKey } from '../../lib/callings/roster';
import {
  type Calling,
  getNextStatus,
  isCurrent,
  isInProgress,
  listTakenSteps,
  MAIN_STATUSES,
} from '../../lib/callings/steps';
import { formatDate } from '../../lib/dates';
import { useToday } from '../../lib/useToday';
import { i18n } from '../../locales';
import type { ScreenProps } from '../../navigation/types';
import { CallingControls } from './CallingControls';
import { CallingRow, StatusPill } from './CallingRow';
import { formatPeriod } from './presentation';
import { StepDialog, type StepStatus } from './StepDialog';

function buildSteps(calling: Calling): Step[] {
  const nextStatus = getNextStatus(calling);
  const remainingStatuses = nextStatus ? MAIN_STATUSES.slice(MAIN_STATUSES.indexOf(nextStatus)) : [];
  return [
    ...listTakenSteps(calling).map(({ status, date }): Step => ({
      label: i18n.t(`callings.status.${status}`),
      detail: formatDate(date, 'date'),
      status: 'complete',
    })),
    ...remainingStatuses.map((status): Step => ({
      label: i18n.t(`callings.status.${status}`),
      status: 'upcoming',
    })),
  ];
}

export function CallingDetailScreen({ navigation, route }: ScreenProps<'CallingDetail'>): ReactElement {
  const { t } = useTranslation();
  const { callingId } = route.params;
  const { isLeader } = useCurrentMember();
  const today = useToday();
  const query = useCalling(callingId);
  const callings = useCallings().data ?? [];
  const [step, setStep] = useState<StepStatus | null>(null);
  const calling = query.data;
  const isEditable = isLeader && calling !== undefined;

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        isEditable && (
          <HeaderButton
            label={t('common.edit')}
            onPress={() => navigation.navigate('CallingEditor', { callingId })}
          />
        ),
    });
  }, [navigation, isEditable, callingId, t]);

  if (!calling)
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );

  const { unit, position, memberName, plannedReleaseDate } = calling;
  const nextStatus = getNextStatus(calling);
  const holders = callings.filter(
    (other) => isCurrent(other) && getPositionKey(other) === getPositionKey(calling),
  );

  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        isLeader &&
        nextStatus && (
          <Button label={t(`callings.step.${nextStatus}.action`)} onPress={() => setStep(nextStatus)} />
        )
      }
    >
      <StaleNotice query={query} />
      <Card>
        <Text variant="sectionLabel">{unit}</Text>
        <Text role="heading" variant="heading">
          {memberName}
        </Text>
        <Text variant="bodyStrong" color="textSecondary">
          {position}
        </Text>
        <StatusPill calling={calling} />
        {calling.sustainedAt && <Text variant="secondary">{formatPeriod(calling, today)}</Text>}
      </Card>
      {!calling.sustainedAt && (
        <Notice
          tint="neutral"
          icon="lock-closed-outline"
          title={t('callings.detail.confidentialTitle')}
          message={t(
            calling.status === 'extended' ? 'callings.detail.inWardBusiness' : 'callings.detail.confidential',
          )}
        />
      )}
      {isCurrent(calling) && plannedReleaseDate && (
        <Notice
          tint="warning"
          icon="lock-closed-outline"
          title={t('callings.release.planned')}
          message={t('callings.release.plannedMessage', { date: formatDate(plannedReleaseDate, 'date') })}
        />
      )}
      <Section title={t('callings.detail.steps')}>
        <Card>
          <StepTracker steps={buildSteps(calling)} />
        </Card>
      </Section>
      {isInProgress(calling) && holders.length > 0 && (
        <Section title={t('callings.position.current')}>
          <RowGroup>
            {holders.map((holder) => (
              <CallingRow key={holder.id} calling={holder} historyOf="position" />
            ))}
          </RowGroup>
        </Section>
      )}
      {isLeader && <CallingControls calling={calling} onStep={setStep} />}
      <Section title={t('callings.list.tabs.history')}>
        <RowGroup>
          <ListRow
            icon="person-outline"
            tint="person"
            title={memberName}
            subtitle={t('callings.detail.personHistory')}
            onPress={() => navigation.push('CallingPerson', { callingId })}
          />
          <ListRow
            icon="ribbon-outline"
            title={position}
            subtitle={t('callings.detail.positionHistory')}
            onPress={() => navigation.push('CallingPosition', { unit, position })}
          />
        </RowGroup>
      </Section>
      {step && <StepDialog calling={calling} status={step} onClose={() => setStep(null)} />}
    </Screen>
  );
}
