import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@frutear/core/time';
import { compareSync } from 'bcryptjs';
import { apiClient } from '../../test/support/client';
import { newAddress } from '../../test/support/makers';
import { eventually, inParallel } from '../../test/support/waiting';
import { tally, useWorld } from './useWorld';

const world = await useWorld({ TRUST_PROXY: '1' });
const { guest, smtp, clock, database } = world;
const processes = await inParallel(2, () => world.startProcess());
const either = (index) => guest.at(processes[index % 2].url);

async function askCode(email = newAddress(), via = guest) {
  await via.post('/auth/code', { email });
  const code = smtp.codeFor(email);
  return {
    email,
    right: { email, code },
    wrong: { email, code: code === '000000' ? '000001' : '000000' },
  };
}

test('the mailed code makes the account, whatever the case and spaces, and works once', async () => {
  const asked = await guest.send('POST', '/auth/code', { email: ' New.Walker @Frutear.TEST ' });
  assert.deepEqual([asked.status, asked.body], [202, { resendInS: 60, expiresInS: 600 }]);
  assert.doesNotMatch(await database.dump(), /new\.walker/);

  const attempt = {
    email: 'NEW.walker@frutear.test',
    code: smtp.codeFor('new.walker@frutear.test'),
  };
  const { token, user } = await guest.post('/auth/verify', attempt);
  assert.equal(Buffer.from(token, 'base64url').length, 32);
  assert.deepEqual(
    [user.email, user.avatar, user.showInCount],
    ['new.walker@frutear.test', null, false],
  );
  assert.match(user.nickname, /^\p{L}+ \d+$/u);
  assert.deepEqual(await apiClient(world.url, token).get('/me'), user);
  assert.equal(await guest.outcome('POST', '/auth/verify', attempt), 'code_expired');
  assert.ok(!(await database.dump()).includes(token));

  const again = await guest.post('/auth/verify', (await askCode(user.email)).right);
  assert.equal(again.user.id, user.id);
});

test("the mail is in the walker's language, in text and HTML, with no link or image", async () => {
  const email = newAddress();
  await guest.post('/auth/code', { email, locale: 'pt' });
  const [{ subject, text, html }] = smtp.mailsTo(email);
  assert.match(subject, /^\d{6} é o seu código do Frutear$/);
  for (const part of [text, html]) {
    assert.ok(part.includes(smtp.codeFor(email)));
    assert.doesNotMatch(part, /https?:|<a |<img/);
  }
});

test('the stored hash is bcrypt, and useless without the secret key', async () => {
  await database.sql('delete from login_codes');
  const { right } = await askCode();
  const [{ code_hash }] = await database.sql('select code_hash from login_codes');
  assert.match(code_hash, /^\$2b\$10\$/);
  assert.equal(compareSync(right.code, code_hash), false);
});

test('five wrong tries end a code, and so do ten minutes', async () => {
  const { right, wrong } = await askCode();
  for (const triesLeft of [4, 3, 2, 1, 0]) {
    const { status, body } = await guest.send('POST', '/auth/verify', wrong);
    assert.deepEqual([status, body.error.triesLeft], [triesLeft ? 401 : 410, triesLeft]);
  }
  assert.equal(await guest.outcome('POST', '/auth/verify', right), 'code_expired');

  const slow = await askCode();
  clock.advance(10 * MINUTE_MS);
  assert.equal(await guest.outcome('POST', '/auth/verify', slow.right), 'code_expired');
});

test('known and unknown addresses get the same answers', async () => {
  const answers = [];
  for (const email of [(await world.walker()).email, newAddress()]) {
    const absent = await guest.send('POST', '/auth/verify', { email, code: '123456' });
    const wrong = await guest.send('POST', '/auth/verify', (await askCode(email)).wrong);
    answers.push([absent.body, wrong.body, await guest.outcome('POST', '/auth/code', { email })]);
  }
  assert.deepEqual(...answers);
});

test('resending buys 20 wrong guesses a day and no more, and ends no session', async () => {
  const walker = await world.walker();
  const outcomes = [];
  for (const guesses of [5, 5, 5, 4, 2]) {
    const { wrong } = await askCode(walker.email);
    for (let guess = 0; guess < guesses; guess++)
      outcomes.push(await guest.outcome('POST', '/auth/verify', wrong));
    clock.advance(MINUTE_MS);
  }
  assert.equal(outcomes.indexOf('too_many_guesses'), 20);
  assert.equal(
    await guest.outcome('POST', '/auth/verify', {
      email: walker.email,
      code: smtp.codeFor(walker.email),
    }),
    'too_many_guesses',
  );
  assert.equal(await guest.outcome('POST', '/auth/code', walker), 'too_many_guesses');
  assert.equal(await walker.outcome('GET', '/me'), 200);
});

test('mail is capped for an address and for a network', async () => {
  const email = newAddress();
  for (let count = 0; count < 20; count++) {
    await askCode(email);
    clock.advance(MINUTE_MS);
  }
  assert.equal(await guest.outcome('POST', '/auth/code', { email }), 'too_many_codes');

  const askFrom = (ip) =>
    guest
      .withHeaders({ 'X-Forwarded-For': ip })
      .outcome('POST', '/auth/code', { email: newAddress() });
  await database.sql("delete from rate_limits where key like 'network:%'");
  await askFrom('2001:db8::1');
  await database.sql("update rate_limits set points = 1000 where key like 'network:%'");
  assert.deepEqual(
    [await askFrom('2001:db8::2'), await askFrom('2001:db8:1::1')],
    ['too_many_codes', 202],
  );
});

for (const mode of ['refuse', 'hang']) {
  test(`when SMTP is set to ${mode}, the answer is 503, and the cooldown and the earlier code are kept`, async () => {
    const [retried, kept] = [await askCode(), await askCode()];
    clock.advance(MINUTE_MS);
    smtp.mode = mode;
    const outcomes = await Promise.all(
      [retried, kept].map(({ email }) => guest.outcome('POST', '/auth/code', { email })),
    );
    smtp.mode = 'accept';
    assert.deepEqual(tally(outcomes), { mail_unavailable: 2 });
    assert.equal(await guest.outcome('POST', '/auth/code', retried.right), 202);
    assert.equal(await guest.outcome('POST', '/auth/verify', kept.right), 200);
  });
}

test('two processes: 50 parallel wrong guesses get 5 comparisons', async () => {
  const { wrong, right } = await askCode(newAddress(), either(0));
  const replies = await inParallel(50, (index) =>
    either(index).send('POST', '/auth/verify', wrong),
  );
  // Only a guess that was compared is told how many tries are left.
  assert.deepEqual(
    replies.flatMap(({ body }) => body.error.triesLeft ?? []).sort(),
    [0, 1, 2, 3, 4],
  );
  assert.equal(await either(1).outcome('POST', '/auth/verify', right), 'code_expired');
});

test('two processes: 20 parallel right guesses make one session', async () => {
  const { email, right } = await askCode(newAddress(), either(0));
  const outcomes = await inParallel(20, (index) =>
    either(index).outcome('POST', '/auth/verify', right),
  );
  assert.deepEqual(tally(outcomes), { 200: 1, code_expired: 19 });
  assert.equal(
    (
      await database.sql('select from sessions join users on users.id = user_id where email = $1', [
        email,
      ])
    ).length,
    1,
  );
});

test('two processes: 20 parallel requests send one mail', async () => {
  const email = newAddress();
  const replies = await inParallel(20, (index) =>
    either(index).send('POST', '/auth/code', { email }),
  );
  assert.deepEqual(tally(replies.map(({ status }) => status)), { 202: 1, 429: 19 });
  assert.match(
    replies.find(({ status }) => status === 429).headers.get('retry-after'),
    /^([1-5]?\d|60)$/,
  );
  assert.equal(smtp.mailsTo(email).length, 1);
});

test('two processes: a resend kills the old code', async () => {
  const first = await askCode(newAddress(), either(0));
  await database.sql("update login_codes set resend_at = resend_at - interval '1 minute'");
  const second = await askCode(first.email, either(1));
  assert.equal(await either(0).outcome('POST', '/auth/verify', first.right), 'wrong_code');
  assert.equal(await either(0).outcome('POST', '/auth/verify', second.right), 200);
});

const tokens = [];

test('two processes: signing out closes that session’s sockets, and everywhere closes all', async () => {
  const email = newAddress();
  const devices = [];
  for (const { url } of [...processes, processes[0]]) {
    const { token } = await either(0).post('/auth/verify', (await askCode(email, either(0))).right);
    tokens.push(token);
    devices.push({
      api: apiClient(processes[1].url, token),
      socket: await apiClient(url, token).connect(),
    });
  }
  await devices[0].api.post('/auth/sign-out');
  await eventually(() => devices[0].socket.disconnected);
  assert.deepEqual(
    devices.map(({ socket }) => socket.connected),
    [false, true, true],
  );
  await assert.rejects(devices[0].api.connect(), /unauthenticated/);

  await devices[1].api.post('/auth/sign-out', { everywhere: true });
  await eventually(() => devices.every(({ socket }) => socket.disconnected));
  assert.equal(await devices[2].api.outcome('GET', '/me'), 'unauthenticated');
});

test('a token lapses after 90 days unused, and use keeps it alive', async () => {
  const [active, idle] = await world.walkers(2);
  clock.advance(89 * DAY_MS);
  await active.get('/me');
  clock.advance(2 * DAY_MS);
  assert.deepEqual(
    [await active.outcome('GET', '/me'), await idle.outcome('GET', '/me')],
    [200, 'unauthenticated'],
  );
});

test('no code, token or address reached a log', async () => {
  smtp.mode = 'refuse';
  await either(0).send('POST', '/auth/code', { email: newAddress() });
  await eventually(() => processes[0].stdout.includes('could not be mailed'));
  const logs = [world.logged, ...processes.map(({ stdout, stderr }) => stdout + stderr)].join('\n');
  const codes = smtp.mails.map(({ subject }) => `\\b${subject.slice(0, 6)}\\b`);
  assert.doesNotMatch(logs, new RegExp(['@frutear\\.test', ...tokens, ...codes].join('|')));
});
