import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jpeg, photoForm, spot } from '../../test/support/makers';
import { eventually } from '../../test/support/waiting';
import { useWorld } from './useWorld';

const world = await useWorld();
const [author, bystander, ...reporters] = await world.walkers(5);
const staff = async (...args) =>
  JSON.parse((await world.console(...args, '--json', '--operator', 'tester')).stdout);
const said = async (reader, { at }) =>
  (await reader.get(`${at}/messages`)).messages.map(({ text }) => text);

test('a tree is gone for its reporter at once, for everyone at three, and back after a restore', async () => {
  const { url } = await author.post('/photos', photoForm(await jpeg()));
  const tree = await world.tree(author, { photoUrl: url, ...spot(30_000, 0) });
  const sightings = async (viewer) =>
    [
      (await viewer.outcome('GET', `/trees/${tree.id}`)) === 200,
      (await viewer.get(`/trees?geohash=${tree.geohash}`)).trees.length === 1,
      (await viewer.get(`/season?lat=${tree.lat}&lng=${tree.lng}`)).species.length === 1,
      (await viewer.get(`/planning/trees?lat=${tree.lat}&lng=${tree.lng}&month=1`)).trees.length ===
        1,
    ].filter(Boolean).length;

  await world.report([reporters[0], reporters[0], reporters[1]], 'tree', tree.id);
  await world.report([reporters[0]], 'tree', tree.id);
  assert.deepEqual([await sightings(reporters[0]), await sightings(bystander)], [0, 4]);
  await world.report([reporters[2]], 'tree', tree.id);
  assert.deepEqual(
    [await sightings(bystander), await sightings(author), await world.guest.outcome('GET', url)],
    [0, 0, 'not_found'],
  );

  const socket = await bystander.connect();
  await staff('restore', tree.id);
  await socket.hears('tree:changed');
  await world.report([bystander], 'tree', tree.id);
  assert.deepEqual(
    [await sightings(reporters[0]), await world.guest.outcome('GET', url)],
    [4, 200],
  );
});

test('a hidden walk tells its attendees only that, and a restore brings back its own state', async () => {
  const walk = await world.walk(author, { guests: [bystander] });
  await author.post(`${walk.at}/cancel`);
  await world.report(reporters, 'walk', walk.id);
  const { id, startsAt, endsAt, timeZone, utcOffsetMin } = walk;
  assert.deepEqual(await bystander.get(walk.at), {
    id,
    startsAt,
    endsAt,
    timeZone,
    utcOffsetMin,
    status: 'hidden',
  });
  assert.equal(await bystander.outcome('GET', `${walk.at}/messages`), 'walk_under_review');
  assert.equal(await (await world.walker()).outcome('GET', walk.at), 'not_found');
  await staff('restore', walk.id);
  assert.equal((await reporters[0].get(walk.at)).status, 'cancelled');
});

test('one report of a message reaches the queue, with its context, and a removal reaches open threads', async () => {
  const walk = await world.walk(author, { guests: [bystander, reporters[0]] });
  await bystander.post(`${walk.at}/messages`, { text: 'Before' });
  const { id } = await author.post(`${walk.at}/messages`, { text: 'Rude' });
  await assert.rejects(world.report([reporters[1]], 'message', id), /not_found/);
  await world.report([reporters[0]], 'message', id);
  assert.deepEqual(
    [await said(reporters[0], walk), await said(bystander, walk)],
    [['Before'], ['Before', 'Rude']],
  );

  assert.deepEqual(
    (await staff('queue')).reported.find((item) => item.id === id),
    { id, type: 'message', status: 'visible', reports: 1, reasons: 'abuse', content: 'Rude' },
  );
  const { item, thread, reports } = await staff('show', id);
  assert.deepEqual(
    [item.authorId, thread.map((line) => line.said), reports.length],
    [author.id, ['Before', 'Rude'], 1],
  );

  await world.database.sql('update messages set text = $1 where id = $2', [
    '\x1b[2J\u009b\u202Eboo\n',
    id,
  ]);
  const { stdout } = await world.console('show', id);
  assert.ok(
    stdout.includes(String.raw`\u001b[2J\u009b\u202eboo\u000a`) &&
      !/[\x1b\u009b\u202E]/.test(stdout),
  );

  const socket = await bystander.connect();
  await staff('remove', id);
  assert.equal((await socket.hears('message:removed')).messageId, id);
  assert.deepEqual(await said(bystander, walk), ['Before']);
  assert.ok(!(await staff('queue')).reported.some((queued) => queued.id === id));
});

test('a block works both ways inside a walk, one way on the map, and can be undone', async () => {
  const [blocker, blocked] = await world.walkers(2);
  const walk = await world.walk(author, { guests: [blocker, blocked] });
  const trees = [await world.tree(blocker), await world.tree(blocked)];
  await blocker.post(`${walk.at}/messages`, { text: 'From the blocker' });
  await blocked.post(`${walk.at}/messages`, { text: 'From the blocked' });
  const socket = await blocked.connect();
  await blocker.put(`/blocks/${blocked.id}`);
  await socket.hears('walk:changed');

  assert.deepEqual(
    [await said(blocker, walk), await said(blocked, walk)],
    [['From the blocker'], ['From the blocked']],
  );
  for (const viewer of [blocker, blocked]) {
    const { attendees, attendeeCount } = await viewer.get(walk.at);
    assert.deepEqual([attendees.map(({ id }) => id), attendeeCount], [[author.id, viewer.id], 3]);
  }
  assert.deepEqual(
    [
      await blocked.outcome('GET', `/trees/${trees[0].id}`),
      await blocker.outcome('GET', `/trees/${trees[1].id}`),
    ],
    [200, 'not_found'],
  );
  assert.deepEqual(
    [(await blocker.get('/blocks')).blocks[0].nickname, (await blocked.get('/blocks')).blocks],
    [blocked.nickname, []],
  );

  await blocker.post(`${walk.at}/messages`, { text: 'Unheard' });
  await author.post(`${walk.at}/messages`, { text: 'Heard' });
  await socket.hears('message:new', ({ text }) => text === 'Heard');
  assert.ok(!socket.heard('message:new').some(({ text }) => text === 'Unheard'));

  await blocker.delete(`/blocks/${blocked.id}`);
  assert.equal((await said(blocked, walk)).length, 4);
});

test('one can block organisers and people met in walks, and each is taken out of the other’s walk', async () => {
  const [one, other, stranger, passerBy] = await world.walkers(4);
  const walks = [
    await world.walk(one, { guests: [other, passerBy] }),
    await world.walk(other, { guests: [one] }),
  ];
  await passerBy.delete(`${walks[0].at}/attendance`);
  assert.deepEqual(
    [
      await one.outcome('PUT', `/blocks/${stranger.id}`),
      await stranger.outcome('PUT', `/blocks/${one.id}`),
      await other.outcome('PUT', `/blocks/${passerBy.id}`),
    ],
    ['not_found', 204, 204],
  );
  await one.put(`/blocks/${other.id}`);
  assert.deepEqual(
    [(await one.get(walks[0].at)).attendeeCount, (await other.get(walks[1].at)).attendeeCount],
    [1, 1],
  );
  assert.deepEqual(
    [
      await other.outcome('GET', walks[0].at),
      await one.outcome('PUT', `${walks[1].at}/attendance`),
    ],
    ['not_found', 'not_found'],
  );
});

test('an accepted name and corrected months reach the apps under a new ETag', async () => {
  const suggest = (name) =>
    author.send('POST', '/species/star-fruit/name-suggestions', {
      name,
      region: ' Vale  do Ribeira ',
    });
  assert.equal((await suggest('example.com')).outcome, 'text_not_allowed');
  const [good, bad] = [await suggest('estrelinha'), await suggest('coisa')];
  const before = (await author.send('GET', '/species')).headers.get('etag');
  const socket = await author.connect();
  await Promise.all([
    staff('accept', good.body.id),
    staff('reject', bad.body.id),
    staff('months', 'Star fruit', '12,', '01', '2'),
  ]);
  await eventually(() => socket.heard('species:changed').length === 2);

  const { species } = await author.withHeaders({ 'If-None-Match': before }).get('/species');
  const { regionalNames, seasonMonths } = species.find(({ id }) => id === 'star-fruit');
  assert.deepEqual(
    [regionalNames.slice(1), seasonMonths],
    [[{ name: 'estrelinha', region: 'Vale do Ribeira' }], [1, 2, 12]],
  );
  assert.match((await world.console('months', 'mango', '13')).stderr, /"13" is not a month/);
});

test('a suspended account is signed out and kept out until reinstated, and each action is recorded', async () => {
  const walker = await world.walker();
  const { email } = walker;
  const socket = await walker.connect();
  async function signIn() {
    world.clock.advance(60_000);
    await world.guest.post('/auth/code', { email });
    return world.guest.outcome('POST', '/auth/verify', { email, code: world.smtp.codeFor(email) });
  }
  await staff('suspend', email.toUpperCase());
  await eventually(() => socket.disconnected);
  assert.equal(await signIn(), 'account_suspended');
  await staff('reinstate', walker.id);
  assert.equal(await signIn(), 200);

  const { actions } = await staff('log');
  assert.deepEqual(
    actions.slice(0, 2).map(({ operator, action, userId }) => [operator, action, userId]),
    [
      ['tester', 'reinstate', walker.id],
      ['tester', 'suspend', walker.id],
    ],
  );
  assert.equal(actions.length, 8);
});
