import * as Sentry from '@sentry/react-native';
import { redactText, sanitizeCrashEvent } from './sanitizeCrashEvent';

// Tracing and replay install themselves even at a sample rate of 0, so no rate is given.
const PRIVACY_OPTIONS = {
  beforeSend: sanitizeCrashEvent,
  beforeBreadcrumb: () => null,
  // This integration sends timings of native calls from a timer, also in the background.
  integrations: defaults => defaults.filter(({ name }) => name !== 'TurboModuleContext'),
  maxBreadcrumbs: 0,
  attachScreenshot: false,
  attachViewHierarchy: false,
  enableAutoBreadcrumbTracking: false,
  enableAutoSessionTracking: false,
  enableCaptureFailedRequests: false,
  enableLogs: false,
  enableNetworkBreadcrumbs: false,
  sendClientReports: false,
  sendDefaultPii: false,
};

// The native SDK sends these reports itself, so they would bypass `beforeSend`.
const NATIVE_REPORT_OPTIONS = {
  enableAppHangTracking: false,
  enableNativeCrashHandling: false,
  enableNdk: false,
  enableWatchdogTerminationTracking: false,
};

/** Without `sentryDsn` the SDK is never initialised, and it discards whatever is captured. */
export function createCrashReporter({ sentryDsn }) {
  if (sentryDsn) {
    Sentry.init({ dsn: sentryDsn, ...PRIVACY_OPTIONS, ...NATIVE_REPORT_OPTIONS });
  }

  return {
    captureError(error) {
      Sentry.captureException(error);
    },

    captureCommandFailure({ type, status, reason }) {
      const commandReason = redactText(reason) ?? 'none';
      Sentry.captureMessage('Command failed', {
        level: 'warning',
        fingerprint: [type, status, commandReason],
        tags: { commandType: type, commandStatus: status, commandReason },
      });
    },
  };
}
