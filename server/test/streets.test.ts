import assert from 'node:assert/strict';
import { readFile, writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { boxAround, distanceM, pathLengthM } from '@frutear/core/geo';
import fc from 'fast-check';
import { madeUpNeighbourhood } from '../../dev/neighbourhood';
import { bboxOf, spot } from '../../test/support/makers';
import { osmFile } from '../../test/support/osmWriter';
import { needsSamples, samplePath, SEEDED } from '../../test/support/samples';
import { eventually } from '../../test/support/waiting';
import { useWorld } from './useWorld';

const world = await useWorld();
const walker = await world.walker();

async function importBytes(bytes, ...options) {
  await writeFile(`${world.dataDir}/block.osm.pbf`, bytes);
  return world.console('streets', 'import', `${world.dataDir}/block.osm.pbf`, ...options);
}

/** A street around a block 1,000 m by 400 m, with corners 1 to 6 and room for a cut from 2 to 5. */
function block(moreWays = [], eastM = 0) {
  const corners = [
    [0, 0],
    [500, 0],
    [1000, 0],
    [1000, 400],
    [500, 400],
    [0, 400],
    [480, 30],
    [520, 30],
  ];
  return osmFile({
    nodes: corners.map(([east, north], index) => ({ id: index + 1, ...spot(east + eastM, north) })),
    ways: [
      {
        id: 1,
        refs: [1, 2, 3, 4, 5, 6, 1],
        tags: { highway: 'residential', oneway: 'yes', name: 'Rua da Volta' },
      },
      ...moreWays,
    ],
    relations: [{ id: 1, wayIds: [20, 21], tags: { type: 'multipolygon', leisure: 'park' } }],
  });
}

async function metresOnFoot(from, to) {
  const { body, status } = await walker.send('POST', '/route', { from, to });
  return status === 200 ? Math.round(pathLengthM(body)) : body.error.code;
}
const acrossTheBlock = () => metresOnFoot(spot(500, 0), spot(500, 400));

test('a running server picks up an import, with its names and parks', async () => {
  assert.equal(await acrossTheBlock(), 'no_route');
  const { stdout, stderr } = await importBytes(
    block([
      { id: 20, refs: [1, 2, 5] },
      { id: 21, refs: [1, 6, 5] },
    ]),
    '--json',
  );
  assert.deepEqual(JSON.parse(stdout), { imported: { name: 'block', ways: 1, parksAndWater: 1 } });
  assert.match(stderr, /100%/);
  assert.equal(await acrossTheBlock(), 1400);
  const { names } = await walker.get(`/street-names?${bboxOf(boxAround(spot(300, 0), 100))}`);
  assert.deepEqual(
    names.map(({ name, angle }) => [name, angle]),
    [['Rua da Volta', 0]],
  );
});

test('a route joins a street at the nearest spot along it, in either direction', async () => {
  const [from, to] = [spot(100, -10), spot(300, -10)];
  const path = await walker.post('/route', { from, to });
  assert.deepEqual([path[0], path.at(-1)], [from, to]);
  assert.deepEqual([await metresOnFoot(from, to), await metresOnFoot(to, from)], [220, 220]);
});

for (const [cut, tags, refs, metres] of [
  ['a footway', { highway: 'footway' }, [2, 5], 400],
  [
    'a private drive open on foot',
    { highway: 'service', access: 'private', foot: 'yes' },
    [2, 5],
    400,
  ],
  ['a private drive', { highway: 'service', access: 'private' }, [2, 5], 1400],
  ['a road closed to walkers', { highway: 'primary', foot: 'no' }, [2, 5], 1400],
  ['a motorway', { highway: 'motorway' }, [2, 5], 1400],
  ['a way whose middle the extract lacks', { highway: 'footway' }, [2, 99, 5], 1400],
]) {
  test(`with ${cut} across the block, the walk is ${metres} m`, async () => {
    await importBytes(block([{ id: 2, refs, tags }]));
    assert.equal(await acrossTheBlock(), metres);
  });
}

test('a small island beside the start is passed over', async () => {
  await importBytes(block([{ id: 2, refs: [7, 8], tags: { highway: 'footway' } }]));
  assert.equal(await metresOnFoot(spot(500, 29), spot(500, 400)), 1429);
});

test('a wrong, cut or streetless file says so and changes nothing', async () => {
  for (const [bytes, complaint] of [
    ['<osm/>', /not an OpenStreetMap extract/],
    ['', /not an OpenStreetMap extract/],
    [block().subarray(0, -20), /cut short/],
    [block().fill(7, 80, 110), /damaged/],
    [osmFile({}), /no way that a person may walk/],
  ]) {
    const { status, stderr } = await importBytes(bytes);
    assert.equal(status, 1);
    assert.match(stderr, complaint);
    assert.doesNotMatch(stderr, /\n\s+at /);
  }
  assert.equal(await acrossTheBlock(), 1400);
});

test('another name adds', async () => {
  await importBytes(block([], 30_000), '--name', 'east');
  assert.deepEqual(
    [await acrossTheBlock(), await metresOnFoot(spot(30_500, 0), spot(30_500, 400))],
    [1400, 1400],
  );
  assert.equal(await metresOnFoot(spot(0, 0), spot(30_000, 0)), 'no_route');
});

test('on winding streets a route is as long both ways, and no detour is shorter', async () => {
  const features = madeUpNeighbourhood(spot(0, 60_000));
  await world.streets(features);
  const corners = features
    .filter(({ kind }) => kind === 'avenue')
    .flatMap(({ lines }) => lines[0].map(([lng, lat]) => ({ lat, lng })));
  const corner = fc.constantFrom(
    ...corners.filter((point) => distanceM(point, spot(0, 60_000)) < 1500),
  );
  await fc.assert(
    fc.asyncProperty(corner, corner, corner, async (from, via, to) => {
      const direct = await metresOnFoot(from, to);
      assert.ok(Math.abs(direct - (await metresOnFoot(to, from))) <= 1);
      assert.ok(direct <= (await metresOnFoot(from, via)) + (await metresOnFoot(via, to)) + 2);
    }),
    { ...SEEDED, numRuns: 40 },
  );
});

test('20 walks in São Paulo come within 15% of pgRouting’s lengths', needsSamples, async (t) => {
  await world.console(
    'streets',
    'import',
    samplePath('sao-paulo-centre.osm.pbf'),
    '--name',
    'block',
  );
  const errors = [];
  for (const { from, to, metres } of JSON.parse(
    await readFile(samplePath('sao-paulo-routes.json'), 'utf8'),
  )) {
    errors.push(Math.abs((await metresOnFoot(from, to)) / metres - 1));
  }
  t.diagnostic(`worst error ${(Math.max(...errors) * 100).toFixed(1)}%`);
  assert.ok(errors.length === 20 && errors.every((error) => error <= 0.15), String(errors));
});

test('a clipped extract of Helsinki imports and routes', needsSamples, async () => {
  assert.equal(
    (await world.console('streets', 'import', samplePath('helsinki-centre.osm.pbf'))).status,
    0,
  );
  const [from, to] = [
    { lat: 60.17, lng: 24.94 },
    { lat: 60.1675, lng: 24.95 },
  ];
  const detour = await eventually(async () => (await metresOnFoot(from, to)) / distanceM(from, to));
  assert.ok(detour > 1 && detour < 1.6, String(detour));
});
