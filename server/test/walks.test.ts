import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { distanceM, SAO_PAULO } from '@frutear/core/geo';
import { HOUR_MS, MINUTE_MS } from '@frutear/core/time';
import { spot } from '../../test/support/makers';
import { inParallel } from '../../test/support/waiting';
import { tally, useWorld } from './useWorld';

const world = await useWorld();
await world.streets();
const [organiser, guest, other] = await world.walkers(3);
const near = ({ lat, lng }) => `lat=${lat}&lng=${lng}`;

test('two processes: 40 parallel joins fill a walk exactly', async () => {
  const [processes, crowd] = await Promise.all([
    inParallel(2, () => world.startProcess()),
    world.walkers(40),
  ]);
  const { at } = await world.walk(organiser, { capacity: 10 });
  const outcomes = await inParallel(40, (index) =>
    crowd[index].at(processes[index % 2].url).outcome('PUT', `${at}/attendance`),
  );
  assert.deepEqual(tally(outcomes), { 200: 9, walk_full: 31 });
  assert.equal(await crowd[outcomes.indexOf(200)].outcome('PUT', `${at}/attendance`), 200);
  assert.equal((await other.get(at)).attendeeCount, 10);
});

test('a walk follows the streets, or says that it cannot, and shows ids to attendees alone', async () => {
  const walk = await world.walk(organiser, { guests: [guest] });
  assert.ok(
    walk.followsStreets &&
      walk.path.length > 4 &&
      walk.distanceM > distanceM(SAO_PAULO, walk.stops[0]),
  );
  assert.deepEqual(
    [walk.status, walk.timeZone, walk.utcOffsetMin, walk.attendeeCount],
    ['scheduled', 'America/Sao_Paulo', -180, 1],
  );
  assert.deepEqual(
    (await guest.get(walk.at)).attendees.map(({ id }) => id),
    [organiser.id, guest.id],
  );
  assert.deepEqual(Object.keys((await other.get(walk.at)).attendees[1]), [
    'nickname',
    'avatar',
    'organiser',
  ]);

  const remote = await world.walk(organiser, { meet: spot(90_000, 0) });
  assert.deepEqual([remote.followsStreets, remote.path.length], [false, 2]);
});

test('every planning rule is enforced, on creating and on editing', async () => {
  const plan = await world.walkPlan(organiser);
  const { id } = await organiser.post('/walks', plan);
  const stopAt = async (details) => ({ treeIds: [(await world.tree(organiser, details)).id] });
  const afterStart = (ms) => new Date(Date.parse(plan.startsAt) + ms).toISOString();
  const { month } = await organiser.get(`/place?${near(SAO_PAULO)}`);
  for (const [change, code] of [
    [{ startsAt: afterStart(-HOUR_MS - 1) }, 'starts_in_past'],
    [{ endsAt: afterStart(4 * HOUR_MS + 1) }, 'too_long'],
    [{ endsAt: plan.startsAt }, 'invalid_request'],
    [await stopAt({ setting: 'private', ...spot(300, 0) }), 'private_tree'],
    [{ meetLat: spot(314, 0).lat, meetLng: spot(314, 0).lng }, 'private_meeting_point'],
    [
      await stopAt({ speciesId: month > 4 && month < 12 ? 'cambuci' : 'jabuticaba' }),
      'out_of_season',
    ],
    [await stopAt(spot(5100, 0)), 'tree_too_far'],
    [{ treeIds: [plan.treeIds[0], plan.treeIds[0].toUpperCase()] }, 'repeated_tree'],
    [{ treeIds: [randomUUID()] }, 'tree_unavailable'],
    [{ title: 'Mudas em example.com' }, 'text_not_allowed'],
    [{ meetNote: 'Rua Augusta, 500' }, 'text_not_allowed'],
    ...[
      { treeIds: [] },
      { treeIds: Array.from({ length: 16 }, () => randomUUID()) },
      { capacity: 1 },
      { capacity: 31 },
      { title: ' ' },
      { title: 'a'.repeat(61) },
    ].map((bad) => [bad, 'invalid_request']),
  ]) {
    assert.equal(await organiser.outcome('POST', '/walks', { ...plan, ...change }), code);
    assert.equal(await organiser.outcome('PATCH', `/walks/${id}`, change), code);
  }
  assert.equal(
    await organiser.outcome('PATCH', `/walks/${id}`, {
      endsAt: afterStart(4 * HOUR_MS),
      meetLng: spot(316, 0).lng,
    }),
    200,
  );
  assert.equal(
    await organiser.outcome('PATCH', '/me', { nickname: 'zap 98765-4321' }),
    'text_not_allowed',
  );
});

test('a walk sent twice is made once, and edits made together are all kept', async () => {
  const plan = await world.walkPlan(organiser, { clientId: 'once' });
  const ids = await inParallel(5, async () => (await organiser.post('/walks', plan)).id);
  assert.equal(new Set(ids).size, 1);
  await Promise.all(
    [{ title: 'Renamed' }, { capacity: 5 }, { meetNote: 'Gate' }].map((change) =>
      organiser.patch(`/walks/${ids[0]}`, change),
    ),
  );
  const { title, capacity, meetNote } = await organiser.get(`/walks/${ids[0]}`);
  assert.deepEqual([title, capacity, meetNote], ['Renamed', 5, 'Gate']);
});

test('planning offers public trees in season within 5 km, suggests a route and shortens one', async () => {
  const meet = spot(0, 40_000);
  const offer = (month) => guest.get(`/planning/trees?${near(meet)}&month=${month}`);
  const plant = async (eastM, details = {}) =>
    (await world.tree(other, { speciesId: 'mango', ...spot(eastM, 40_000), ...details })).id;
  await Promise.all([plant(50, { setting: 'private' }), plant(5100)]);
  assert.equal((await offer(12)).shortage, 'no_public_trees');
  const inLine = await Promise.all([100, 200, 300, 4900].map((eastM) => plant(eastM)));
  assert.equal((await offer(6)).shortage, 'none_in_season');

  const order = (stops) => stops.map(({ treeId }) => treeId);
  assert.deepEqual(order((await offer(12)).trees), inLine);
  assert.deepEqual(
    order((await guest.post('/planning/suggestion', { meet, month: 12 })).stops),
    inLine.slice(0, 3),
  );
  const sorted = await guest.post('/planning/route', {
    meet,
    treeIds: inLine.toReversed(),
    shortest: true,
  });
  assert.deepEqual([order(sorted.stops), sorted.legsM[0]], [inLine, 100]);
});

test('the organiser keeps a seat, cannot shrink below the seats taken, and removes for good', async () => {
  const { at } = await world.walk(organiser, { guests: [guest, other] });
  assert.equal(await organiser.outcome('DELETE', `${at}/attendance`), 'organiser_cannot_leave');
  assert.equal(await organiser.outcome('PATCH', at, { capacity: 2 }), 'capacity_below_attendees');
  await other.delete(`${at}/attendance`);
  await organiser.delete(`${at}/attendees/${guest.id}`);
  await guest.delete(`${at}/attendance`);
  assert.deepEqual(
    [
      await guest.outcome('PUT', `${at}/attendance`),
      await other.outcome('PUT', `${at}/attendance`),
    ],
    ['removed_from_walk', 200],
  );
});

test('a stop whose tree is gone has no place, the path avoids it, and the walk can still be edited', async () => {
  const [kept, gone] = [await world.tree(other), await world.tree(other, spot(-900, -900))];
  const { at } = await world.walk(organiser, { treeIds: [gone.id, kept.id] });
  await other.delete(`/trees/${gone.id}`);
  for (const walk of [
    await guest.get(at),
    await organiser.patch(at, { title: 'Still on', treeIds: [gone.id, kept.id] }),
  ]) {
    assert.deepEqual(walk.stops[0], { treeId: gone.id, available: false });
    assert.ok(walk.path.every((point) => distanceM(point, gone) > 500));
  }
});

test('the calendar file keeps its id across edits, has an alarm, and holds the title as text', async () => {
  const { at, id } = await world.walk(organiser, { title: 'Figs; jam,\r\nEND:VEVENT' });
  await organiser.patch(at, { capacity: 9 });
  const lines = String(await guest.get(`${at}/calendar.ics`)).split('\r\n');
  for (const line of [
    `UID:${id}@frutear`,
    'SEQUENCE:1',
    'BEGIN:VALARM',
    'SUMMARY:Figs\\; jam\\, END:VEVENT',
  ])
    assert.ok(lines.includes(line), line);
});

test('nearby walks come soonest first, in pages', async () => {
  const meet = spot(-60_000, 0);
  const made = await inParallel(23, (index) =>
    world.walk(other, { meet, startsInMs: (index + 5) * MINUTE_MS }),
  );
  const first = await guest.get(`/walks?${near(meet)}`);
  const second = await guest.get(`/walks?${near(meet)}&cursor=${first.next}`);
  assert.deepEqual(
    [...first.walks, ...second.walks].map(({ id }) => id),
    made.map(({ id }) => id),
  );
});

test('state follows the clock, and decides what can be done', async () => {
  const meet = spot(0, -60_000);
  const [host, latecomer] = await world.walkers(2);
  const [walk, cutShort, cancelled] = [
    await world.walk(host, { meet }),
    await world.walk(host, { meet }),
    await world.walk(host, { meet }),
  ];
  const states = async (list) => (await host.get(list)).walks.map(({ status }) => status);
  await host.post(`${cancelled.at}/cancel`);
  assert.equal(await guest.outcome('PUT', `${cancelled.at}/attendance`), 'walk_closed');
  assert.equal(await host.outcome('POST', `${walk.at}/end`), 'walk_not_live');

  world.clock.advance(HOUR_MS + MINUTE_MS);
  assert.equal((await host.post(`${cutShort.at}/end`)).status, 'ended');
  assert.deepEqual(
    [await states(`/walks?${near(meet)}`), await states('/me/walks?when=going')],
    [['live'], ['live', 'cancelled']],
  );
  assert.equal(await host.outcome('PATCH', walk.at, { title: 'Late' }), 'walk_started');
  assert.equal(await host.outcome('POST', `${walk.at}/cancel`), 'walk_started');
  assert.equal(await latecomer.outcome('PUT', `${walk.at}/attendance`), 200);

  world.clock.advance(2 * HOUR_MS);
  assert.deepEqual(
    [await states(`/walks?${near(meet)}`), await states('/me/walks?when=past')],
    [[], ['cancelled', 'ended', 'ended']],
  );
  assert.equal(await guest.outcome('PUT', `${walk.at}/attendance`), 'walk_closed');
});

test('22:00 on 31 October in São Paulo is October', async () => {
  const night = { startsAt: '2097-11-01T01:00:00Z', endsAt: '2097-11-01T02:00:00Z' };
  const planTo = async (speciesId) =>
    organiser.outcome(
      'POST',
      '/walks',
      await world.walkPlan(organiser, {
        ...night,
        treeIds: [(await world.tree(organiser, { speciesId })).id],
      }),
    );
  assert.deepEqual([await planTo('jabuticaba'), await planTo('mango')], [201, 'out_of_season']);
});
