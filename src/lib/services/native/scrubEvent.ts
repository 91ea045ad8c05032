import type { ErrorEvent } from '@sentry/react-native';

import { getErrorCode } from './getErrorCode';

const REDACTED_MESSAGE = '[redacted]';
const ERROR_CODE_PATTERN = /^E[A-Z_]+$/;

/**
 * Rebuilds `event` from an allowlist of fields. An error message can quote meeting content, so
 * each one is replaced with the error's code, if it has one; the type and stack trace remain.
 */
export function scrubEvent(event: ErrorEvent, error: unknown): ErrorEvent {
  const code = getErrorCode(error);
  const message = code && ERROR_CODE_PATTERN.test(code) ? code : REDACTED_MESSAGE;
  const { app, device, os } = event.contexts ?? {};

  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { app, os, device: { family: device?.family, model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        value: message,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}
