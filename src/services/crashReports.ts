import { captureException, init, type ErrorEvent, type Exception } from '@sentry/react-native';

/** Device facts that the SDK collects. Other contexts can hold application data. */
const REPORTED_CONTEXTS = ['app', 'device', 'os', 'react_native_context'];

/** The only error type whose message is known to be free of the user's text. */
const ERROR_TYPE_WITH_SAFE_MESSAGE = 'ApiError';

function filterException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: type === ERROR_TYPE_WITH_SAFE_MESSAGE ? value : undefined,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace,
  };
}

/** Copies only the fields that cannot hold a word, a sentence, a search text or an email. */
function filterEvent(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } =
    event;
  const contexts = Object.entries(event.contexts ?? {}).filter(([name]) =>
    REPORTED_CONTEXTS.includes(name),
  );
  return {
    type: undefined,
    event_id,
    timestamp,
    platform,
    level,
    release,
    dist,
    environment,
    sdk,
    debug_meta,
    contexts: Object.fromEntries(contexts),
    exception: { values: event.exception?.values?.map(filterException) },
  };
}

/** Does nothing without a `dsn`. */
export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    sendDefaultPii: false,
    beforeSend: filterEvent,
    // Breadcrumbs hold request URLs, and a native crash attaches them without calling beforeSend.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
  });
}

export function reportError(error: unknown): void {
  captureException(error);
}
