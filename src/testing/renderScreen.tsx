import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, render } from '@testing-library/react-native';
import { type ComponentType, Fragment, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SnackbarProvider } from '../components';
import { MembershipContext } from '../lib/api/me';
import type { Member } from '../lib/api/members';
import { ServicesProvider } from '../lib/services/ServicesContext';
import { openUserSession, type UserSession } from '../lib/session/userSession';
import { UserSessionProvider } from '../lib/session/UserSessionContext';
import { createFakeServices, type FakeServices } from './createFakeServices';
import { type FakeHandlers, installFakeApi } from './fakeApi';
import { buildMember, buildMembership, buildSeries, OTHER_MEMBER_ID } from './fixtures';

interface RenderScreenOptions {
  params?: object;
  role?: Member['role'];
  handlers?: FakeHandlers;
  services?: FakeServices;
  /** Wraps the navigator, for a provider such as RecorderProvider. */
  wrapper?: ComponentType<{ children: ReactNode }>;
}

const Stack = createNativeStackNavigator();
const openSessions: UserSession[] = [];

// Notifying in the same task keeps react-query's updates inside the test's act() scopes.
notifyManager.setScheduler(queueMicrotask);

afterEach(async () => {
  await cleanup();
  await Promise.all(openSessions.splice(0).map((session) => session.close()));
  onlineManager.setOnline(true);
});

/** Renders `component` as the only screen of a signed-in app, with the real cache and queue. */
export async function renderScreen(
  component: ComponentType<any>,
  {
    params,
    role = 'leader',
    handlers,
    services = createFakeServices(),
    wrapper: Wrapper = Fragment,
  }: RenderScreenOptions = {},
) {
  const api = installFakeApi({
    'GET /members': [
      buildMember({ role }),
      buildMember({ id: OTHER_MEMBER_ID, displayName: 'Maria Santos' }),
    ],
    'GET /series': [buildSeries()],
    ...handlers,
  });
  const signOut = jest.fn(async () => {});
  /** Receives `(routeName, params)` for each navigation, and `('GO_BACK')` for going back. */
  const onNavigate = jest.fn();
  services.network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const session = await openUserSession(services, { token: 'token', accountId: 'account-1' }, signOut);
  openSessions.push(session);

  await render(
    <GestureHandlerRootView>
      <ServicesProvider services={services}>
        <UserSessionProvider session={session} signOut={signOut}>
          <MembershipContext value={buildMembership(role)}>
            <Wrapper>
              <NavigationContainer
                onUnhandledAction={({ type, payload }: { type: string; payload?: any }) =>
                  payload?.name ? onNavigate(payload.name, payload.params) : onNavigate(type)
                }
              >
                <SnackbarProvider>
                  <Stack.Navigator>
                    <Stack.Screen name="ScreenUnderTest" component={component} initialParams={params} />
                  </Stack.Navigator>
                </SnackbarProvider>
              </NavigationContainer>
            </Wrapper>
          </MembershipContext>
        </UserSessionProvider>
      </ServicesProvider>
    </GestureHandlerRootView>,
  );

  return {
    api,
    services,
    session,
    signOut,
    onNavigate,
    getQueuedMutations: () => session.store.getState().queue.pending.map(({ mutation }) => mutation),
    setOnline: (isOnline: boolean) => act(async () => services.network.setOnline(isOnline)),
  };
}
