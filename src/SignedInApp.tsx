import type { ReactElement } from 'react';

import { MembershipContext, useMe } from './lib/api/me';
import { useMembers } from './lib/api/members';
import { useAccessLossCleanup } from './lib/offline/useAccessLossCleanup';
import { RecorderProvider } from './lib/recording/RecorderProvider';
import { MainNavigator } from './navigation/MainNavigator';
import { ReminderScheduler } from './screens/actions/ReminderScheduler';
import { AppLock } from './screens/auth/AppLock';
import { OnboardingScreen } from './screens/auth/OnboardingScreen';

export function SignedInApp(): ReactElement {
  const me = useMe();
  if (!me.data?.membership) return <OnboardingScreen me={me} />;

  return (
    <MembershipContext value={me.data.membership}>
      <RecorderProvider>
        <AppLock>
          <MainNavigator />
        </AppLock>
        <CacheMaintenance />
        <ReminderScheduler />
      </RecorderProvider>
    </MembershipContext>
  );
}

function CacheMaintenance(): null {
  // Person pickers need the members offline, whichever screens were opened before.
  useMembers();
  useAccessLossCleanup();
  return null;
}
