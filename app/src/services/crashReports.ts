// Reports unhandled errors and failed calls to Sentry, when the build has a DSN. Nothing anyone wrote is sent.
import type { ErrorEvent } from '@sentry/react-native';
import Constants from 'expo-constants';
import { onCallFailure } from './call';
import { client } from './client';

let sentry: Promise<typeof import('@sentry/react-native')> | undefined;

/**
 * Keeps only the parts of a report that cannot hold a person's text. An error's own message can (a parser
 * quotes its input), so an exception keeps its type and stack.
 */
function withoutUserText(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, tags } =
    event;
  const values = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    stacktrace,
    mechanism,
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, tags },
    message: tags?.call ? event.message : undefined,
    exception: values && { values },
    contexts: { os: event.contexts?.os, app: event.contexts?.app },
  };
}

export function startCrashReports(): void {
  const dsn: unknown = Constants.expoConfig?.extra?.sentryDsn;
  if (typeof dsn !== 'string' || dsn === '') return;
  // Imported on demand, so that a web app with no DSN never downloads it.
  sentry = import('@sentry/react-native').then((Sentry) => {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      enableAutoSessionTracking: false,
      maxBreadcrumbs: 0,
      beforeSend: withoutUserText,
    });
    return Sentry;
  });
  client.faults.listen(reportCrash);
  onCallFailure(({ code, status }, { method, path }) => {
    if (code === 'offline') return;
    const level = status >= 500 ? 'error' : 'warning';
    const tags = { call: `${method} ${path}`, code, status };
    sentry?.then((Sentry) => Sentry.captureEvent({ level, tags, message: `${tags.call} failed: ${code}` }));
  });
}

export function reportCrash(error: unknown): void {
  sentry?.then((Sentry) => Sentry.captureException(error));
}
