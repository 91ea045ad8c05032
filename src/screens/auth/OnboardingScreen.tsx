import type { ReactElement } from 'react';

import { QueryPlaceholder, Screen } from '../../components';
import type { Me } from '../../lib/api/me';
import type { QueryState } from '../../lib/api/queryState';

/** Shown while the account is loading or has no active membership. */
export function OnboardingScreen({ me }: { me: QueryState<Me> }): ReactElement {
  return (
    <Screen>
      <QueryPlaceholder query={me} />
    </Screen>
  );
}
