import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Card, QueryPlaceholder, Screen, StaleNotice, Text } from '../../components';
import { useCalling, useCallings } from '../../lib/api/callings';
import { getPersonKey } from '../../lib/callings/roster';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { CallingHistory } from './CallingHistory';

export function PersonHistoryScreen({ route }: ScreenProps<'CallingPerson'>): ReactElement {
  const query = useCalling(route.params.callingId);
  const callings = useCallings().data ?? [];
  const calling = query.data;
  if (!calling)
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );

  return (
    <Screen onRefresh={query.refetch}>
      <StaleNotice query={query} />
      <Card style={styles.heading}>
        <Avatar name={calling.memberName} />
        <Text role="heading" variant="heading" style={styles.name}>
          {calling.memberName}
        </Text>
      </Card>
      <CallingHistory
        historyOf="person"
        callings={callings.filter((other) => getPersonKey(other) === getPersonKey(calling))}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
});
