import type { ErrorEvent } from '@sentry/react-native';

/** Keeps error types, stack traces and device data. Error messages can quote user data. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    message: undefined,
    request: undefined,
    transaction: undefined,
    user: undefined,
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type,
        stacktrace,
        mechanism,
      })),
    },
  };
}
