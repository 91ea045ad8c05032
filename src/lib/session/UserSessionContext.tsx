import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { Provider as ReduxProvider } from 'react-redux';

import type { UserSession } from './userSession';

export type SignOut = (options?: { isAccountDeleted: boolean }) => Promise<void>;

const UserSessionContext = createContext<UserSession | null>(null);
const SignOutContext = createContext<SignOut | null>(null);

interface UserSessionProviderProps {
  session: UserSession;
  signOut: SignOut;
  children: ReactNode;
}

export function UserSessionProvider({ session, signOut, children }: UserSessionProviderProps): ReactElement {
  return (
    <UserSessionContext value={session}>
      <SignOutContext value={signOut}>
        <ReduxProvider store={session.store}>
          <QueryClientProvider client={session.queryClient}>{children}</QueryClientProvider>
        </ReduxProvider>
      </SignOutContext>
    </UserSessionContext>
  );
}

export function useUserSession(): UserSession {
  const session = use(UserSessionContext);
  if (!session) throw new Error('useUserSession requires a UserSessionProvider ancestor');
  return session;
}

/** Returns a function that revokes the token, deletes the cached data and shows Sign-in. */
export function useSignOut(): SignOut {
  const signOut = use(SignOutContext);
  if (!signOut) throw new Error('useSignOut requires a UserSessionProvider ancestor');
  return signOut;
}
