import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { test } from 'node:test';
import { needsSamples, samplePath } from '../../test/support/samples';
import { useWorld } from './useWorld';

const world = await useWorld();
const walker = await world.walker();
const cityAt = async (lat, lng) => (await walker.get(`/place?lat=${lat}&lng=${lng}`)).city;
const square = (from, to) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
  [from, from],
];
const outline = (properties, ...coordinates) =>
  JSON.stringify({
    type: 'FeatureCollection',
    features: [{ type: 'Feature', properties, geometry: { type: 'Polygon', coordinates } }],
  });

async function importText(text) {
  await writeFile(`${world.dataDir}/cities.geojson`, text);
  return world.console('cities', 'import', `${world.dataDir}/cities.geojson`);
}

test('without outlines, a big city outweighs its nearer neighbours', async () => {
  assert.deepEqual(
    [await cityAt(-23.6, -46.7), await cityAt(-22.9, -47.06), await cityAt(60.17, 24.94)],
    ['São Paulo', 'Campinas', 'Helsinki'],
  );
});

test('an imported outline names what it holds: outlying rings, but not holes', async () => {
  assert.equal(
    (
      await importText(
        `\uFEFF${outline({ NM_MUN: ' Pomarópolis ' }, square(10, 13), square(11, 12), square(20, 21))}`,
      )
    ).status,
    0,
  );
  assert.deepEqual(
    [await cityAt(10.5, 10.5), await cityAt(20.5, 20.5)],
    ['Pomarópolis', 'Pomarópolis'],
  );
  assert.notEqual(await cityAt(11.5, 11.5), 'Pomarópolis');
});

test('a bad file names its fault and changes nothing', async () => {
  for (const [text, complaint] of [
    ['{"type":', /not JSON/],
    [outline({}, square(1, 2)), /features\.0\.properties.*name/],
    [outline({ name: 'UTM' }, square(300_000, 400_000)), /WGS 84/],
  ]) {
    assert.match((await importText(text)).stderr, complaint);
  }
  assert.equal(await cityAt(10.5, 10.5), 'Pomarópolis');
});

test('a local time becomes an instant by the place’s clock on that day', async () => {
  const instantOf = async (localTime) =>
    (await walker.get(`/place?lat=60.17&lng=24.94&localTime=${localTime}`)).instant;
  assert.deepEqual(
    [await instantOf('2027-03-28T02:30'), await instantOf('2027-03-28T09:00')],
    ['2027-03-28T00:30:00.000Z', '2027-03-28T06:00:00.000Z'],
  );
});

test('the state’s 645 outlines tell São Paulo from its neighbours', needsSamples, async () => {
  assert.match(
    (await world.console('cities', 'import', samplePath('sao-paulo-state-cities.geojson'))).stdout,
    /645/,
  );
  assert.deepEqual(
    [await cityAt(-23.83, -46.72), await cityAt(-23.53, -46.79)],
    ['São Paulo', 'Osasco'],
  );
});
