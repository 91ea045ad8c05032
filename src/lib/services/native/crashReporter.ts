import * as Sentry from '@sentry/react-native';

import type { CrashReporterService } from '../types';
import { scrubEvent } from './scrubEvent';

/**
 * `beforeSend` does not run for native crashes, so collection is turned off at its source too.
 * Tracing and replay stay off only while their sample rates are unset: a rate of 0 installs them.
 */
const PRIVACY_OPTIONS: Sentry.ReactNativeOptions = {
  sendDefaultPii: false,
  maxBreadcrumbs: 0,
  enableAutoBreadcrumbTracking: false,
  enableNetworkBreadcrumbs: false,
  enableCaptureFailedRequests: false,
  enableAutoPerformanceTracing: false,
  enableAutoSessionTracking: false,
  enableMemoryIntrospection: false,
  attachScreenshot: false,
  attachViewHierarchy: false,
  beforeSend: (event, hint) => scrubEvent(event, hint.originalException),
};

/** Reports nothing when `dsn` is undefined. */
export function createCrashReporter(dsn: string | undefined): CrashReporterService {
  function callSentry(operation: () => void) {
    if (!dsn) {
      return;
    }
    try {
      operation();
    } catch {
      // A failure of crash reporting must not affect the app, and there is nowhere to report it.
    }
  }

  return {
    start: () => callSentry(() => Sentry.init({ dsn, ...PRIVACY_OPTIONS })),
    reportError: (error) => callSentry(() => Sentry.captureException(error)),
  };
}
