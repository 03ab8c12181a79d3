import assert from 'node:assert/strict';
import { test } from 'node:test';
import { boxAround, boxHolds, SAO_PAULO } from '@frutear/core/geo';
import fc from 'fast-check';
import { bboxOf, spot } from '../../test/support/makers';
import { SEEDED } from '../../test/support/samples';
import { useWorld } from './useWorld';

const world = await useWorld();
const [viewer, ...planters] = await world.walkers(5);
const metres = fc.noBias(fc.integer({ min: -4000, max: 4000 }));
const spots = fc.sample(fc.tuple(metres, metres), { ...SEEDED, numRuns: 800 });
const planted = [];
await Promise.all(
  planters.map(async (planter, turn) => {
    for (const at of spots.slice(turn * 200, turn * 200 + 200))
      planted.push(
        await world.tree(planter, { ...spot(...at), speciesId: turn ? 'banana' : 'fig' }),
      );
  }),
);

const view = (box, more = '') => viewer.get(`/trees?${bboxOf(box)}${more}`);
const total = ({ trees, clusters }) =>
  clusters.reduce((sum, { count }) => sum + count, trees.length);
const ids = (trees) => trees.map(({ id }) => id).sort();
const CITY = boxAround(SAO_PAULO, 20_000);
const WORLD = { west: -180, south: -90, east: 180, north: 90 };

test('any view has exactly its trees, or clusters that count them all', async () => {
  await fc.assert(
    fc.asyncProperty(metres, metres, fc.nat(9000), async (east, north, radiusM) => {
      const box = boxAround(spot(east, north), radiusM);
      const inside = planted.filter((tree) => boxHolds(box, tree));
      const reply = await view(box);
      if (reply.clusters.length === 0) assert.deepEqual(ids(reply.trees), ids(inside));
      else assert.ok(total(reply) >= Math.max(501, inside.length));
    }),
    SEEDED,
  );
});

test('the city and the world are clusters of every tree, and a rare species is listed', async () => {
  for (const box of [CITY, WORLD]) {
    const reply = await view(box);
    assert.deepEqual([reply.trees.length, total(reply)], [0, 800]);
    assert.equal(total(await view(box, '&species=banana,banana')), 600);
    assert.equal((await view(box, '&species=fig')).trees.length, 200);
  }
});

test('a box across the antimeridian has the trees on both sides', async () => {
  const fiji = await Promise.all(
    [179.999, -179.999].map((lng) => world.tree(viewer, { lat: -16.8, lng })),
  );
  for (const reach of [0.01, 5]) {
    assert.deepEqual(
      ids(
        (await view({ west: 180 - reach, east: reach - 180, south: -16.81, north: -16.79 })).trees,
      ),
      ids(fiji),
    );
  }
  assert.equal((await viewer.get('/season?lat=-16.8&lng=180')).species[0].count, 2);
});

test('clusters leave out deleted, reported, hidden and blocked trees', async () => {
  const [deleted, reported, hidden] = (await planters[0].get('/me/trees')).trees;
  await planters[0].delete(`/trees/${deleted.id}`);
  await world.report([viewer], 'tree', reported.id);
  await world.report([viewer, planters[1], planters[2]], 'tree', hidden.id);
  assert.equal(total(await view(CITY)), 797);

  await world.walk(planters[0]);
  await viewer.put(`/blocks/${planters[0].id}`);
  assert.equal(total(await view(CITY)), 600);
  assert.equal(total(await planters[3].get(`/trees?${bboxOf(CITY)}`)), 799);
});
