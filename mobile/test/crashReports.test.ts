import { init } from '@sentry/react-native';
import { initSentry } from '../src/lib/crashReports/sentry';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

function getSentryOptions() {
  initSentry('https://key@sentry.test/1');
  return init.mock.calls[0][0];
}

test('breadcrumbs and personal data are disabled', () => {
  expect(getSentryOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    enableNetworkBreadcrumbs: false,
    sendDefaultPii: false,
  });
});

test('an event keeps only the error type and the stack trace', () => {
  const stacktrace = { frames: [{ function: 'renderWalk' }] };
  const event = {
    message: 'ana@frutear.test',
    request: { url: '/trees?bbox=-46.6,-23.5' },
    user: { ip_address: '192.0.2.1' },
    extra: { text: 'See you there' },
    breadcrumbs: [{ message: '123456' }],
    exception: {
      values: [{ type: 'TypeError', value: 'Invalid value "ana@frutear.test"', stacktrace }],
    },
  };
  expect(getSentryOptions().beforeSend(event)).toEqual({
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});
