import { onlineManager } from '@tanstack/react-query';

import { createFakeServices } from '../../testing/createFakeServices';
import { createErrorHandler, type FakeHandlers, installFakeApi } from '../../testing/fakeApi';
import { openUserSession, type UserSession } from '../session/userSession';

const sessions: UserSession[] = [];

async function openSession(
  handlers: FakeHandlers,
  { services = createFakeServices(), accountId = 'account-1' } = {},
) {
  const api = installFakeApi(handlers);
  const session = await openUserSession(services, { token: 'token', accountId }, jest.fn());
  sessions.push(session);
  return {
    services,
    session,
    getQueue: () => session.store.getState().queue,
    getSentRequests: () => api.getRequests('POST /members'),
    getSentNames: () => api.getRequests('POST /members').map(({ body }) => body.displayName),
    addMember: (displayName: string) =>
      session.queue.enqueue(
        { endpoint: 'POST /members', body: { id: displayName, displayName } },
        { label: 'Add a person', text: displayName },
      ),
  };
}

const ACCEPTING_SERVER: FakeHandlers = { 'POST /members': () => ({}) };

beforeEach(() => jest.useFakeTimers());

afterEach(async () => {
  await Promise.all(sessions.splice(0).map((session) => session.close()));
  onlineManager.setOnline(true);
});

test('edits made offline are sent in order on reconnecting', async () => {
  onlineManager.setOnline(false);
  const { addMember, getSentNames } = await openSession(ACCEPTING_SERVER);
  ['Ana', 'Ben', 'Cora'].forEach(addMember);

  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentNames()).toEqual(['Ana', 'Ben', 'Cora']);
});

test('a retry repeats the idempotency key', async () => {
  const { addMember, getSentRequests } = await openSession({
    'POST /members': createErrorHandler(503, 'unavailable'),
  });

  addMember('Ana');
  await jest.advanceTimersByTimeAsync(1_000);

  const [firstKey, secondKey] = getSentRequests().map(({ headers }) => headers['Idempotency-Key']);
  expect(secondKey).toBe(firstKey);
  expect(firstKey).toBeDefined();
});

test('a refused edit keeps its text and does not block the next one', async () => {
  const handler = jest.fn().mockImplementationOnce(createErrorHandler(409, 'meeting_approved'));
  const { addMember, getQueue } = await openSession({ 'POST /members': handler });

  ['Ana', 'Ben'].forEach(addMember);
  await jest.advanceTimersByTimeAsync(0);

  expect(getQueue()).toMatchObject({
    pending: [],
    refused: [{ text: 'Ana', errorCode: 'meeting_approved' }],
  });
});

test.each([
  [401, 'unauthenticated'],
  [429, 'rate_limited'],
  [503, 'unavailable'],
])('an edit stays pending through status %i', async (status, code) => {
  const { addMember, getQueue } = await openSession({ 'POST /members': createErrorHandler(status, code) });

  addMember('Ana');
  await jest.advanceTimersByTimeAsync(300_000);

  expect(getQueue()).toMatchObject({ pending: [{ text: 'Ana' }], refused: [] });
});

test('an edit that keeps crashing the server is set aside', async () => {
  const { addMember, getQueue } = await openSession({
    'POST /members': createErrorHandler(500, 'internal_error'),
  });

  addMember('Ana');
  await jest.advanceTimersByTimeAsync(60_000);

  expect(getQueue()).toMatchObject({ pending: [], refused: [{ text: 'Ana' }] });
});

describe('after a restart', () => {
  async function storePendingEdit() {
    const { addMember, session, services } = await openSession({});
    addMember('Ana');
    await session.close();
    return services;
  }

  test('the same account sends its pending edit', async () => {
    const { getSentNames } = await openSession(ACCEPTING_SERVER, { services: await storePendingEdit() });
    await jest.advanceTimersByTimeAsync(0);

    expect(getSentNames()).toEqual(['Ana']);
  });

  test('another account does not get it', async () => {
    const { getQueue } = await openSession(
      {},
      { services: await storePendingEdit(), accountId: 'account-2' },
    );

    expect(getQueue().pending).toEqual([]);
  });

  test('a failed read does not overwrite the queue', async () => {
    const services = await storePendingEdit();
    services.storage.getItem.mockRejectedValueOnce(new Error('The keychain is locked'));
    await expect(openSession({}, { services })).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(10_000);

    const { getQueue } = await openSession({}, { services });

    expect(getQueue().pending).toHaveLength(1);
  });
});

test('a queue stored in format version 1 is sent', async () => {
  const services = createFakeServices();
  const pending = [
    {
      id: 'key-1',
      label: 'Add a person',
      mutation: { endpoint: 'POST /members', body: { id: 'a', displayName: 'Ana' } },
    },
  ];
  const record = {
    pending: JSON.stringify(pending),
    refused: '[]',
    _persist: '{"version":1,"rehydrated":true}',
  };
  await services.storage.setItem('queue.account-1', JSON.stringify(record));

  const { getSentNames } = await openSession(ACCEPTING_SERVER, { services });
  await jest.advanceTimersByTimeAsync(0);

  expect(getSentNames()).toEqual(['Ana']);
});
