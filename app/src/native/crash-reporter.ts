import * as Sentry from '@sentry/react-native';
import type { CrashReporter } from '../services/app-services';

/** The file names of the JavaScript bundle in a release build. */
const BUNDLE_FILE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

/** Starts Sentry for unhandled JavaScript errors. With a null `dsn`, nothing is sent. */
export function startCrashReporter(dsn: string | null): CrashReporter {
  if (dsn !== null) {
    Sentry.init({
      dsn,
      beforeSend: redactEvent,
      maxBreadcrumbs: 0,
      sendClientReports: false,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      // The native SDKs send these reports without calling beforeSend.
      enableAppHangTracking: false,
      enableNativeCrashHandling: false,
      enableNdk: false,
      enableWatchdogTerminationTracking: false,
    });
  }
  return {
    reportError: error => {
      Sentry.captureException(error, { mechanism: { type: 'error_boundary', handled: false } });
    },
  };
}

/** Copies only fields that cannot hold user content, so a field that Sentry adds stays out. */
function redactEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent | null {
  const exceptions = event.exception?.values;
  if (!exceptions) {
    return null;
  }
  const { os, device } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: exceptions.map(redactException) },
  };
}

function redactException({
  type,
  value,
  mechanism,
  stacktrace,
}: Sentry.Exception): Sentry.Exception {
  // A stack trace begins with the message, whose further lines Sentry can mistake for frames.
  const canTrustNames = !value?.includes('\n');
  const frames = stacktrace?.frames?.map(frame => ({
    filename: BUNDLE_FILE_NAMES.find(name => name === frame.filename),
    function: canTrustNames ? frame.function : undefined,
    lineno: frame.lineno,
    colno: frame.colno,
    in_app: frame.in_app,
  }));
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames },
  };
}
