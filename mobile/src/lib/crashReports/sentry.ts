import { init } from '@sentry/react-native';
import { scrubEvent } from './scrubEvent';

export { captureException } from '@sentry/react-native';

// Options that only the native iOS SDK reads.
const NATIVE_OPTIONS = { enableNetworkBreadcrumbs: false };

export function initSentry(dsn: string | undefined) {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record request URLs, which contain coordinates, and console output.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    beforeSend: scrubEvent,
    ...NATIVE_OPTIONS,
  });
}
