import { createFakeServices } from '../../testing/createFakeServices';
import { createErrorHandler, installFakeApi } from '../../testing/fakeApi';
import { buildMe } from '../../testing/fixtures';
import { SessionController } from './SessionController';

async function signIn() {
  const services = createFakeServices();
  const api = installFakeApi({
    'GET /health/ready': () => null,
    'POST /auth/session': { access_token: 'token', token_type: 'Bearer', expires_in: 60 },
    'GET /me': buildMe(),
    'DELETE /auth/session': () => null,
  });
  const controller = new SessionController(services);
  await controller.signIn();
  const state = controller.getState();
  if (state.status !== 'signedIn') throw new Error(`Expected status signedIn, got ${state.status}`);
  state.session.queryClient.setQueryData(['GET /series', {}], { body: [] });
  state.session.queue.enqueue(
    { endpoint: 'POST /members', body: { id: 'a', displayName: 'Ana' } },
    { label: 'Add' },
  );
  await jest.advanceTimersByTimeAsync(600);
  return { services, api, controller, session: state.session };
}

beforeEach(() => jest.useFakeTimers());

test('the stored token restores the session', async () => {
  const controller = new SessionController((await signIn()).services);

  await controller.restoreSession();

  expect(controller.getState().status).toBe('signedIn');
});

test('an unreadable keychain does not count as signed out', async () => {
  const services = createFakeServices();
  services.secureStore.getItem.mockRejectedValue(new Error('The keychain is locked'));
  const controller = new SessionController(services);

  await controller.restoreSession();

  expect(controller.getState().status).toBe('storageError');
});

test('signing out revokes the token', async () => {
  const { api, controller } = await signIn();

  await controller.signOut();

  expect(api.getRequests('DELETE /auth/session')).toHaveLength(1);
});

test('signing out deletes the cache and keeps unsent edits', async () => {
  const { services, controller } = await signIn();

  await controller.signOut();
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await services.storage.getAllKeys()).toEqual(['queue.account-1']);
});

test('deleting the account deletes unsent edits too', async () => {
  const { services, controller } = await signIn();

  await controller.signOut({ isAccountDeleted: true });
  await jest.advanceTimersByTimeAsync(5_000);

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('a 401 deletes the token and reports the revocation', async () => {
  const { services, api, controller, session } = await signIn();
  api.setHandlers({ 'GET /me': createErrorHandler(401, 'unauthenticated') });

  await expect(session.api.call('GET /me', {})).rejects.toThrow();
  await jest.advanceTimersByTimeAsync(0);

  expect(controller.getState()).toEqual({ status: 'signedOut', wasRevoked: true });
  expect(await services.secureStore.getAllKeys()).toEqual([]);
});
