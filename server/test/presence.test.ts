import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@frutear/core/time';
import fc from 'fast-check';
import { SEEDED } from '../../test/support/samples';
import { eventually } from '../../test/support/waiting';
import { WalkPositions } from '../src/modules/presence/walkPositions';
import { useWorld } from './useWorld';

const world = await useWorld();
const second = await world.startProcess();
const LNG = -46.612345678;

/** A live walk whose people are connected to the two processes in turn. */
async function liveParty(size) {
  const walkers = await world.walkers(size);
  const walk = await world.liveWalk(walkers[0], { guests: walkers.slice(1) });
  const people = await Promise.all(
    walkers.map((walker, index) => arrive(walker, walk, index % 2 ? second.url : world.url)),
  );
  return { walk, people };
}

async function arrive(walker, walk, url) {
  const socket = await walker.at(url).connect();
  const step = (lat) =>
    socket.emit('presence', { walkId: walk.id, lat, lng: LNG, userId: 'forged', ts: 1 });
  const from =
    (other) =>
    ({ userId }) =>
      userId === other.id;
  return {
    ...walker,
    socket,
    step,
    share: async () => step(1, await walker.put(`${walk.at}/sharing`, { sharing: true })),
    sees: (other, lat = 1) =>
      socket.hears('presence', (presence) => from(other)(presence) && presence.lat === lat),
    loses: (other) => socket.hears('presence:gone', from(other)),
    stepsOf: (other) =>
      socket
        .heard('presence')
        .filter(from(other))
        .map(({ lat }) => lat),
  };
}

/** Positions cross both ways between the processes, so anything sent before them has arrived too. */
async function settle(one, other) {
  for (const lat of [8, 9]) {
    one.step(lat);
    await other.sees(one, lat);
    other.step(lat);
    await one.sees(other, lat);
  }
}

test('someone who switches on sees the others at once, with ids and times set by the server', async () => {
  const {
    walk,
    people: [early, late],
  } = await liveParty(2);
  assert.equal((await early.get(walk.at)).sharing, false);
  await early.share();
  await late.share();
  const { ts, ...presence } = await late.sees(early);
  assert.deepEqual(presence, { walkId: walk.id, userId: early.id, lat: 1, lng: LNG });
  assert.ok(ts > 1);
  await early.sees(late);

  const reloaded = await arrive(late, walk, world.url);
  reloaded.step(2);
  await reloaded.sees(early);
});

test('no position reaches or comes from an outsider, a non-sharer or a sharer who stays silent', async () => {
  const {
    walk,
    people: [one, other, nonSharer, silent],
  } = await liveParty(4);
  const outsider = await arrive(await world.walker(), walk, second.url);
  outsider.socket.emit('walk:watch', { walkId: walk.id });
  await silent.put(`${walk.at}/sharing`, { sharing: true });
  await Promise.all([one.share(), other.share()]);
  outsider.step(2);
  nonSharer.step(2);
  await settle(one, other);
  for (const person of [outsider, nonSharer, silent])
    assert.deepEqual([person.socket.heard('presence'), one.stepsOf(person)], [[], []]);
});

for (const [cause, act] of Object.entries({
  'switching off': ({ walk, leaver }) => leaver.put(`${walk.at}/sharing`, { sharing: false }),
  leaving: ({ walk, leaver }) => leaver.delete(`${walk.at}/attendance`),
  removal: ({ walk, leaver, organiser }) => organiser.delete(`${walk.at}/attendees/${leaver.id}`),
  'being blocked': ({ leaver, companion }) => companion.put(`/blocks/${leaver.id}`),
  blocking: ({ leaver, companion }) => leaver.put(`/blocks/${companion.id}`),
  'signing out': ({ leaver }) => leaver.post('/auth/sign-out'),
  'deleting the account': ({ leaver }) => leaver.delete('/me', { confirm: 'DELETE' }),
})) {
  test(`${cause} ends it both ways at once, whatever the app goes on sending`, async () => {
    const { walk, people } = await liveParty(3);
    const [organiser, companion, leaver] = people;
    for (const person of people) await person.share();
    await Promise.all([companion.sees(leaver), leaver.sees(companion)]);
    await act({ walk, organiser, companion, leaver });
    leaver.step(2);
    companion.step(2);
    await companion.loses(leaver);
    await settle(companion, organiser);
    assert.deepEqual([companion.stepsOf(leaver), leaver.stepsOf(companion)], [[1], [1]]);
  });
}

for (const [cause, act] of Object.entries({
  'the end': async (walk, organiser) => {
    await world.database.sql(
      "update walks set ends_at = now() + interval '2 seconds' where id = $1",
      [walk.id],
    );
    await organiser.patch('/me', { nickname: 'Announces a change' });
  },
  'an early end': (walk, organiser) => organiser.post(`${walk.at}/end`),
  'a review': async (walk) => world.report(await world.walkers(3), 'walk', walk.id),
})) {
  test(`after ${cause} nobody is seen, and nobody can switch on`, async () => {
    const {
      walk,
      people: [one, other],
    } = await liveParty(2);
    await Promise.all([one.share(), other.share()]);
    await Promise.all([one.sees(other), other.sees(one)]);
    await act(walk, one);
    await Promise.all([one.loses(other), other.loses(one)]);
    one.step(2);
    other.step(2);
    assert.equal(
      await one.outcome('PUT', `${walk.at}/sharing`, { sharing: true }),
      'walk_not_live',
    );
    const { people: witnesses } = await liveParty(2);
    for (const witness of witnesses) await witness.share();
    await settle(...witnesses);
    assert.deepEqual([one.stepsOf(other), other.stepsOf(one)], [[1], [1]]);
  });
}

test('sharing waits for the start, and joining a live walk is announced', async () => {
  const [organiser, latecomer] = await world.walkers(2);
  assert.equal(
    await organiser.outcome('PUT', `${(await world.walk(organiser)).at}/sharing`, {
      sharing: true,
    }),
    'walk_not_live',
  );
  const { at } = await world.liveWalk(organiser);
  await latecomer.put(`${at}/attendance`);
  const [{ notice, userId }] = (await organiser.get(`${at}/messages`)).messages;
  assert.deepEqual([notice.code, userId], ['joined', latecomer.id]);
});

test('no position was written to a table or a log', async () => {
  assert.doesNotMatch((await world.database.dump()) + world.logged + second.stdout, /46\.6123456/);
});

test('in any history, a position goes only between sharers who both published in the last 2 minutes', () => {
  const person = fc.constantFrom('a', 'b', 'c');
  const moment = fc.record({
    waitMs: fc.nat(90_000),
    publisher: person,
    sharers: fc.option(fc.subarray(['a', 'b', 'c'])),
    blocked: fc.boolean(),
  });
  const circleOf = (sharers, blocked) => ({
    endsAtMs: 600_000,
    strangersBySharer: new Map(
      sharers.map((id) => [id, blocked ? ({ a: ['b'], b: ['a'] }[id] ?? []) : []]),
    ),
  });
  fc.assert(
    fc.property(fc.array(moment, { maxLength: 25, size: 'max' }), (history) => {
      const publishedAt = {};
      let [now, circle] = [0, circleOf(['a', 'b', 'c'], false)];
      const show = (viewers, { userId }) => {
        for (const viewer of viewers) {
          assert.ok(
            now < circle.endsAtMs &&
              !circle.strangersBySharer.get(viewer).includes(userId) &&
              circle.strangersBySharer.has(userId),
          );
          assert.ok(now - publishedAt[viewer] < 120_000 && now - publishedAt[userId] < 120_000);
        }
      };
      const positions = new WalkPositions(circle, { show, hide() {} });
      for (const { waitMs, publisher, sharers, blocked } of history) {
        now += waitMs;
        if (sharers) positions.refresh(now, (circle = circleOf(sharers, blocked)));
        if (circle.strangersBySharer.has(publisher)) publishedAt[publisher] = now;
        positions.record({ userId: publisher, ts: now }, blocked, now);
      }
    }),
    SEEDED,
  );
});

test('the walker count has opted-in walkers of the last 15 minutes, and hides fewer than 3', async () => {
  const walkers = await Promise.all(
    [true, true, true, false].map((showInCount) => world.walker('Counted', { showInCount })),
  );
  const [first, next, third, optedOut] = await Promise.all(
    walkers.map((walker) => walker.connect()),
  );
  async function count(socket, geohash = '6gyf4') {
    const heard = socket.heard('area:count').length;
    socket.emit('area:here', { geohash });
    return (await eventually(() => socket.heard('area:count')[heard])).count;
  }
  optedOut.emit('area:here', { geohash: '6gyf4' });
  assert.deepEqual(
    [await count(first), await count(next), await count(third, '6gyf5'), await count(third)],
    [null, null, null, 3],
  );

  await world.walk(walkers[1]);
  await walkers[0].put(`/blocks/${walkers[1].id}`);
  assert.deepEqual([await count(first), await count(next)], [null, 3]);
  world.clock.advance(15 * MINUTE_MS);
  assert.equal(await count(third), null);
  assert.deepEqual(optedOut.heard('area:count'), []);
});
