import type { ReactElement } from 'react';

import { QueryPlaceholder, Screen, StaleNotice, Text } from '../../components';
import { useCalling, useCallings } from '../../lib/api/callings';
import { getPersonKey } from '../../lib/callings/roster';
import type { ScreenProps } from '../../navigation/types';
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
      <Text role="heading" variant="heading">
        {calling.memberName}
      </Text>
      <CallingHistory
        historyOf="person"
        callings={callings.filter((other) => getPersonKey(other) === getPersonKey(calling))}
      />
    </Screen>
  );
}
