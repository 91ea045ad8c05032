import type { Services, Unsubscribe } from '../services/types';
import { type Credentials, deleteCredentials, loadCredentials, requestCredentials } from './credentials';
import { deleteStoredData, openUserSession, type UserSession } from './userSession';

export type SessionState =
  | { status: 'loading' }
  | { status: 'storageError' }
  | { status: 'signedOut'; wasRevoked: boolean }
  | { status: 'signedIn'; session: UserSession };

/** Opens and ends the signed-in account's session. An external store for `useSyncExternalStore`. */
export class SessionController {
  private state: SessionState = { status: 'loading' };
  private readonly listeners = new Set<() => void>();

  constructor(private readonly services: Services) {}

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  restoreSession = async (): Promise<void> => {
    try {
      const credentials = await loadCredentials(this.services);
      if (credentials) await this.openSession(credentials);
      else this.setState({ status: 'signedOut', wasRevoked: false });
    } catch (error) {
      this.services.crashReporter.reportError(error);
      this.setState({ status: 'storageError' });
    }
  };

  signIn = async (): Promise<void> => {
    const credentials = await requestCredentials(this.services);
    if (credentials) await this.openSession(credentials);
  };

  signOut = async ({ isAccountDeleted } = { isAccountDeleted: false }): Promise<void> => {
    if (this.state.status !== 'signedIn') return;
    // Offline, the token is not revoked, but its only copy is deleted.
    this.state.session.api.call('DELETE /auth/session', {}).catch(() => {});
    await this.endSession(this.state.session, { wasRevoked: false, isAccountDeleted });
  };

  /** Releases the session and keeps its stored data, as when the process exits. */
  async close(): Promise<void> {
    if (this.state.status === 'signedIn') await this.state.session.close();
  }

  private async openSession(credentials: Credentials): Promise<void> {
    const session = await openUserSession(this.services, credentials, () => {
      void this.endSession(session, { wasRevoked: true, isAccountDeleted: false });
    });
    this.setState({ status: 'signedIn', session });
  }

  private async endSession(
    session: UserSession,
    { wasRevoked, isAccountDeleted }: { wasRevoked: boolean; isAccountDeleted: boolean },
  ): Promise<void> {
    if (this.state.status !== 'signedIn' || this.state.session !== session) return;
    this.setState({ status: 'signedOut', wasRevoked });
    await session.close();
    await deleteStoredData(this.services, session.accountId, isAccountDeleted);
    await deleteCredentials(this.services);
    await this.services.notifications.replaceScheduled([]);
  }

  private setState(state: SessionState): void {
    this.state = state;
    this.listeners.forEach((listener) => listener());
  }
}
