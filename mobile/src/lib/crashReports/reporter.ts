import { SENTRY_DSN } from '../config';

let sentryModule: Promise<typeof import('./sentry')> | undefined;

/** Loads Sentry as a separate chunk, and only when a DSN is configured. */
export function startCrashReports() {
  if (!SENTRY_DSN) return;
  sentryModule = import('./sentry');
  void sentryModule.then(({ initSentry }) => initSentry(SENTRY_DSN));
}

export function reportCrash(error: unknown) {
  void sentryModule?.then(({ captureException }) => captureException(error));
}
