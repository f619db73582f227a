import * as Sentry from '@sentry/react-native';

const EVENT_FIELDS = [
  'debug_meta',
  'dist',
  'environment',
  'event_id',
  'level',
  'platform',
  'release',
  'sdk',
  'timestamp',
];
const FRAME_FIELDS = ['filename', 'function', 'lineno', 'colno', 'in_app'];
const BUNDLE_FILENAMES = [
  'app:///index.android.bundle',
  'app:///main.jsbundle',
];

// Sentry's server derives a city from the connection unless the event has a geo.
// It is not `{}`, which a relay omits when it forwards the event. Native crash
// reports can lose it, and need the scrubbing rule in docs/releasing.md.
const PLACEHOLDER_GEO = { region: 'Not collected' };

const pickFields = (source, fields) =>
  Object.fromEntries(
    Object.entries(source ?? {}).filter(([field]) => fields.includes(field)),
  );

// The message (`value`) is dropped, because it can quote a note or an amount.
// So are frames outside the bundle: Sentry can parse a message line as a frame.
const redactException = ({ type, mechanism, stacktrace }) => ({
  type,
  mechanism: mechanism && pickFields(mechanism, ['type', 'handled']),
  stacktrace: stacktrace?.frames && {
    frames: stacktrace.frames
      .filter(frame => BUNDLE_FILENAMES.includes(frame.filename))
      .map(frame => pickFields(frame, FRAME_FIELDS)),
  },
});

// An allowlist, so that a field added by an SDK update is not sent.
const redactEvent = event => {
  if (!event.exception?.values?.length) {
    return null;
  }
  return {
    ...pickFields(event, EVENT_FIELDS),
    user: { ...pickFields(event.user, ['id']), geo: PLACEHOLDER_GEO },
    contexts: {
      os: pickFields(event.contexts?.os, ['name', 'version']),
      device: pickFields(event.contexts?.device, ['manufacturer', 'model']),
    },
    exception: { values: event.exception.values.map(redactException) },
  };
};

/** Starts Sentry. With an empty `dsn`, the returned methods do nothing. */
export const createCrashReports = dsn => {
  if (!dsn) {
    return { setInstallId: () => {}, captureError: () => {} };
  }

  // Native crashes skip beforeSend, so collection is also disabled at its source.
  // Tracing and replay sample rates are omitted: even 0 installs them.
  Sentry.init({
    dsn,
    beforeSend: redactEvent,
    beforeBreadcrumb: () => null,
    maxBreadcrumbs: 0,
    enableAppHangTracking: false,
    enableAutoBreadcrumbTracking: false,
    enableAutoPerformanceTracing: false,
    enableAutoSessionTracking: false,
    enableNetworkBreadcrumbs: false,
    sendClientReports: false,
    sendDefaultPii: false,
  });

  return {
    setInstallId: id => Sentry.setUser({ id, geo: PLACEHOLDER_GEO }),
    captureError: error => Sentry.captureException(error),
  };
};
