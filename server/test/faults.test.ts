import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { test } from 'node:test';
import { jpeg, photoForm } from '../../test/support/makers';
import { runEntry } from '../../test/support/processes';
import { eventually } from '../../test/support/waiting';
import { useWorld } from './useWorld';

const world = await useWorld();
const { database } = world;
const [organiser, guest] = await world.walkers(2);

test('missing or bad settings, and a silent database, are named at start', async () => {
  const start = (settings) =>
    runEntry('server/src/main.ts', [], { ...world.settings, ...settings }).exited;
  const { status, stderr } = await start({ SMTP_URL: '', SECRET_KEY: 'short' });
  assert.deepEqual(
    [status, stderr],
    [1, 'SMTP_URL is not set; SECRET_KEY must have 32 characters or more. See .env.example.\n'],
  );
  assert.match(
    (await start({ DATABASE_URL: `${database.url}_absent` })).stderr,
    /^PostgreSQL does not answer at DATABASE_URL .*\n$/,
  );
});

test('killed in the middle of posts and joins, the server has lost nothing that it acknowledged', async () => {
  const [server, crowd, { at }] = await Promise.all([
    world.startProcess(),
    world.walkers(25),
    world.walk(organiser, { capacity: 30 }),
  ]);
  const [joined, posted] = [[], []];
  const rush = crowd.map(async (walker, turn) => {
    const api = walker.at(server.url);
    await eventually(() => posted.length >= turn * 4 || server.status);
    await api.put(`${at}/attendance`);
    joined.push(walker.id);
    while (true)
      if (posted.push((await api.post(`${at}/messages`, { text: 'Hi' })).id) === 60)
        void server.stop('SIGKILL');
  });
  await Promise.allSettled(rush);

  const { messages } = await organiser.get(`${at}/messages?after=0`);
  const kept = [...messages, ...(await organiser.get(at)).attendees].map(({ id }) => id);
  assert.ok(posted.length >= 60 && joined.length < crowd.length);
  assert.deepEqual(
    [...joined, ...posted].filter((id) => !kept.includes(id)),
    [],
  );
  assert.equal(messages.at(-1).seq, messages.length);
});

test('with its database cut off it answers 503, closes sockets, stays up, and recovers', async () => {
  const [server, { at }] = await Promise.all([
    world.startProcess(),
    world.walk(organiser, { guests: [guest] }),
  ]);
  const remote = guest.at(server.url);
  const socket = await remote.connect();
  const busy = Array.from({ length: 40 }, () =>
    remote.outcome('PATCH', '/me', { nickname: 'Busy' }),
  );
  await database.fromOutside(`alter database ${database.name} allow_connections false`);
  await eventually(
    async () =>
      (
        await database.fromOutside(
          `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${database.name}'`,
        )
      ).length === 0,
  );

  assert.deepEqual(
    (await Promise.all(busy)).filter((outcome) => outcome !== 200 && outcome !== 'unavailable'),
    [],
  );
  for (const path of ['/health', '/me'])
    assert.equal(await remote.outcome('GET', path), 'unavailable');
  await eventually(() => socket.disconnected);

  await database.fromOutside(`alter database ${database.name} allow_connections true`);
  const again = await eventually(() => remote.connect().catch(() => {}));
  await organiser.post(`${at}/messages`, { text: 'Back' });
  assert.equal((await again.hears('message:new')).text, 'Back');
  assert.equal(await remote.outcome('PATCH', '/me', { nickname: 'Calm' }), 200);
});

test('with an unwritable data folder, photos say so and the rest works', async () => {
  await writeFile(`${world.dataDir}/file`, '');
  const api = guest.at((await world.startProcess({ DATA_DIR: `${world.dataDir}/file/data` })).url);
  assert.equal(
    await api.outcome('POST', '/photos', photoForm(await jpeg())),
    'storage_unavailable',
  );
  assert.equal(await api.outcome('GET', '/tiles/pixel/2/1/1.png'), 200);
  assert.equal((await world.tree(api)).mine, true);
});

test('SIGTERM finishes the request under way, closes sockets and exits cleanly', async () => {
  const server = await world.startProcess();
  const socket = await guest.at(server.url).connect();
  const headers = {
    Authorization: `Bearer ${guest.token}`,
    'Content-Type': 'application/json',
    Expect: '100-continue',
  };
  const slow = request(`${server.url}/me`, { method: 'PATCH', headers });
  await once(slow, 'continue');
  void server.stop('SIGTERM');
  const [reason] = await once(socket, 'disconnect');
  const [reply] = await once(slow.end('{"nickname":"Drained"}'), 'response');
  reply.resume();
  assert.deepEqual(
    [reply.statusCode, reason, (await server.exited).status],
    [200, 'transport close', 0],
  );
});
