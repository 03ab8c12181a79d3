import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startBackend } from '../../test/support/backend';

const backend = await startBackend();
after(backend.dispose);

test('concurrent requests that share a session query each get their own user', async () => {
  const users = await Promise.all(Array.from({ length: 20 }, () => backend.createUser()));
  const { authenticate } = backend.getModules().sessions;
  const tokens = ['unknown-token', ...users.map(({ token }) => token)];
  const results = await Promise.allSettled(tokens.map(authenticate));
  assert.deepEqual(
    results.map(({ value, reason }) => value?.userId ?? reason.code),
    ['unauthenticated', ...users.map(({ id }) => id)],
  );
});

test('API responses forbid caching and content sniffing', async () => {
  const { headers } = await backend.guest.send('GET', '/health');
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
});
