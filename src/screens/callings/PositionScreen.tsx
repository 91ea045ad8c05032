import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  EmptyState,
  Pill,
  QueryPlaceholder,
  RowGroup,
  Screen,
  StaleNotice,
  SwitchRow,
  Text,
} from '../../components';
import { useCallingActions, useCallings, useRoster } from '../../lib/api/callings';
import { useCurrentMember } from '../../lib/api/me';
import { getPositionKey } from '../../lib/callings/roster';
import type { ScreenProps } from '../../navigation/types';
import { CallingHistory } from './CallingHistory';

export function PositionScreen({ navigation, route }: ScreenProps<'CallingPosition'>): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const { setPositionNeeded } = useCallingActions();
  const query = useCallings();
  const key = getPositionKey(route.params);
  const entry = useRoster().find((candidate) => getPositionKey(candidate) === key);
  if (!query.data || !entry) {
    return (
      <Screen>
        <QueryPlaceholder query={{ ...query, isHidden: query.isHidden || query.data !== undefined }} />
      </Screen>
    );
  }

  const { unit, position } = entry;
  const callings = query.data.filter((calling) => getPositionKey(calling) === key);

  return (
    <Screen
      onRefresh={query.refetch}
      footer={
        isLeader && (
          <Button
            label={t('callings.position.add')}
            icon="person-add-outline"
            onPress={() => navigation.navigate('CallingEditor', { unit, position })}
          />
        )
      }
    >
      <StaleNotice query={query} />
      <Card>
        <Text variant="sectionLabel">{unit}</Text>
        <Text role="heading" variant="heading">
          {position}
        </Text>
        {entry.isVacant && <Pill label={t('callings.vacant')} tint="warning" />}
      </Card>
      <CallingHistory historyOf="position" callings={callings} />
      {callings.length === 0 && (
        <EmptyState icon="time-outline" tint="neutral" title={t('callings.position.noHistory')} />
      )}
      {isLeader && (
        <RowGroup>
          <SwitchRow
            title={t('callings.position.needed')}
            subtitle={t('callings.position.neededHint')}
            value={entry.isNeeded}
            onChange={(isNeeded) => setPositionNeeded(entry, isNeeded)}
          />
        </RowGroup>
      )}
    </Screen>
  );
}
