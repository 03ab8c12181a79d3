import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { DAY_MS } from '@frutear/core/time';
import { apiClient } from '../../test/support/client';
import { jpeg, newAddress, photoForm, spot } from '../../test/support/makers';
import { eventually } from '../../test/support/waiting';
import { deleteAccount } from '../src/modules/accounts/deletion';
import { keepHouse } from '../src/modules/background';
import { useWorld } from './useWorld';

const world = await useWorld({ TILE_CACHE_MB: '0' });
const { guest, smtp, database } = world;
const filesIn = (folder) => readdir(`${world.dataDir}/${folder}`);
const upload = async (walker) => (await walker.post('/photos', photoForm(await jpeg()))).url;

test('after a deletion, nothing in the database or the data folder names the walker', async () => {
  const leaver = await world.walker('Vanishing Fig', { showInCount: true });
  const [friend, foe] = await world.walkers(2);
  const tree = await world.tree(leaver, {
    photoUrl: await upload(leaver),
    clientId: 'their-phone-1',
  });
  await upload(leaver);
  const friendsTree = await world.tree(friend, spot(0, 0));
  await leaver.post(`/trees/${friendsTree.id}/confirmations`, {
    lat: -23.55051234,
    lng: -46.63331234,
    accuracyM: 5,
    fixAgeMs: 0,
  });
  await leaver.post('/species/fig/name-suggestions', { name: 'figuinho', region: 'Sul' });
  const [scheduled, live, joined] = [
    await world.walk(leaver, { guests: [friend], clientId: 'their-phone-2' }),
    await world.liveWalk(leaver, { guests: [friend] }),
    await world.walk(friend, { guests: [leaver, foe] }),
  ];
  const message = await leaver.post(`${joined.at}/messages`, { text: 'Words to be forgotten' });
  await world.report([foe], 'message', message.id);
  await world.report([leaver], 'tree', friendsTree.id);
  await Promise.all([
    leaver.put(`/blocks/${foe.id}`),
    guest.post('/auth/code', { email: leaver.email }),
  ]);
  const socket = await leaver.connect();
  socket.emit('area:here', { geohash: '6gyf4' });
  await socket.hears('area:count');
  await friend.patch(joined.at, { meetNote: 'This queues a mail' });

  const traces = [
    leaver.id,
    leaver.email,
    'Vanishing Fig',
    'to be forgotten',
    '23.55051234',
    'their-phone',
    tree.photoUrl.slice(-40, -4),
  ];
  const tracesLeft = async () =>
    ((dump) => traces.filter((trace) => dump.includes(trace)))(await database.dump());
  assert.deepEqual(await tracesLeft(), traces);
  assert.equal(await leaver.outcome('DELETE', '/me', { confirm: 'yes' }), 'invalid_request');
  await leaver.delete('/me', { confirm: 'DELETE' });
  assert.deepEqual(
    [await tracesLeft(), await filesIn('photos'), await database.sql('select from login_codes')],
    [[], [], []],
  );

  await eventually(() => socket.disconnected);
  assert.equal((await friend.get(`/trees/${tree.id}`)).photoUrl, null);
  assert.deepEqual(
    [(await friend.get(scheduled.at)).status, (await friend.get(live.at)).status],
    ['cancelled', 'live'],
  );
  assert.equal((await friend.get(`${scheduled.at}/messages`)).messages[0].notice.code, 'cancelled');
  await eventually(() =>
    smtp.mailsTo(friend.email).some(({ subject }) => subject.startsWith('Walk cancelled')),
  );

  await guest.post('/auth/code', { email: leaver.email });
  const { token, user } = await guest.post('/auth/verify', {
    email: leaver.email,
    code: smtp.codeFor(leaver.email),
  });
  assert.deepEqual(
    [user.avatar, (await apiClient(world.url, token).get('/me/trees')).trees],
    [null, []],
  );
});

test('a crash between the commit and the files is finished at the next start', async () => {
  const leaver = await world.walker();
  const url = await upload(leaver);
  const crashing = { eraseDiscarded: () => Promise.reject(new Error('crash')) };
  await assert.rejects(deleteAccount(world.server.modules.context, crashing, leaver.id), /crash/);
  assert.deepEqual(
    [(await filesIn('photos')).length, await guest.outcome('GET', url)],
    [1, 'not_found'],
  );
  await world.stopServer();
  await world.startServer();
  assert.deepEqual(await filesIn('photos'), []);
});

test('housekeeping clears what has expired and keeps the rest', async () => {
  const walker = await world.walker();
  const { photoUrl } = await world.tree(walker, { photoUrl: await upload(walker) });
  await Promise.all([
    upload(walker),
    guest.post('/auth/code', { email: newAddress() }),
    guest.get('/tiles/street/1/0/0.png'),
  ]);
  world.clock.advance(91 * DAY_MS);
  const recent = await world.walker();
  const [unattached] = await Promise.all([
    upload(recent),
    guest.post('/auth/code', { email: recent.email }),
  ]);

  await keepHouse(world.server.modules);
  const rows = async (table) => (await database.sql(`select from ${table}`)).length;
  assert.deepEqual(
    [
      await rows('sessions'),
      await rows('login_codes'),
      await rows('area_visits'),
      await filesIn('tiles'),
    ],
    [1, 1, 0, []],
  );
  assert.deepEqual(
    await filesIn('photos'),
    [photoUrl, unattached].map((url) => url.slice(-40)).sort(),
  );
  assert.equal(await rows("pgboss.schedule where name = 'housekeeping'"), 1);
});
