import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.test/1';
const SECRET = 'Release Brother Jensen';
const stacktrace = { frames: [{ function: 'saveMinutes', lineno: 12 }] };

const event: Sentry.ErrorEvent = {
  type: undefined,
  message: SECRET,
  user: { username: SECRET },
  request: { url: SECRET },
  extra: { body: SECRET },
  tags: { title: SECRET },
  breadcrumbs: [{ message: SECRET }],
  contexts: {
    device: { name: SECRET, model: 'Pixel 8' },
    state: { state: { type: 'redux', value: { SECRET } } },
  },
  exception: { values: [{ type: 'TypeError', value: SECRET, stacktrace }] },
};

function getInitOptions() {
  createCrashReporter(DSN).start();
  return jest.mocked(Sentry.init).mock.lastCall?.[0];
}

async function getSentEvent(originalException: unknown = new TypeError(SECRET)) {
  return getInitOptions()?.beforeSend?.(event, { originalException });
}

beforeEach(() => jest.clearAllMocks());

test('Sentry is not called without a DSN', () => {
  const crashReporter = createCrashReporter(undefined);
  crashReporter.start();
  crashReporter.reportError(new Error());

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('the native SDKs are told to collect no content', () => {
  expect(getInitOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
  });
});

test('a sent event holds no content', async () => {
  expect(JSON.stringify(await getSentEvent())).not.toContain(SECRET);
});

test('a sent event keeps the error type, code and stack trace', async () => {
  const sentEvent = await getSentEvent(Object.assign(new TypeError(SECRET), { code: 'ERR_NETWORK' }));

  expect(sentEvent?.exception?.values).toEqual([{ type: 'TypeError', value: 'ERR_NETWORK', stacktrace }]);
});

test('a failure inside Sentry is not thrown', () => {
  jest.mocked(Sentry.init).mockImplementationOnce(() => {
    throw new Error('native SDK unavailable');
  });

  expect(createCrashReporter(DSN).start).not.toThrow();
});
