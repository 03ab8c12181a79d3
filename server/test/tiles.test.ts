import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAO_PAULO } from '@frutear/core/geo';
import { HOUR_MS } from '@frutear/core/time';
import sharp from 'sharp';
import { inParallel } from '../../test/support/waiting';
import { tileAt, tileKey } from '../src/modules/streets/squares';
import { useWorld } from './useWorld';

const world = await useWorld();
const { guest, tiles } = world;

async function isMadeOfDoublePixels(png) {
  const { data, info } = await sharp(png).greyscale().raw().toBuffer({ resolveWithObject: true });
  return (
    info.width === 256 &&
    new Set(data).size > 1 &&
    data.every((shade, index) => shade === data[index & ~257])
  );
}

test('street tiles keep the tile policy: named, referred, fetched once, then revalidated', async () => {
  const browser = guest.withHeaders({ Referer: 'https://frutear.example/app/walks/secret' });
  const [png] = await inParallel(8, () => browser.get('/tiles/street/3/2/1.png'));
  await guest.get('/tiles/street/3/2/1.png');
  assert.deepEqual(png, tiles.png);
  assert.deepEqual(
    tiles.requests.map((asked) => [asked.url, asked['user-agent'], asked.referer]),
    [['/3/2/1.png', `Frutear/0.1 (+${world.url})`, 'https://frutear.example/']],
  );

  world.clock.advance(HOUR_MS);
  assert.deepEqual(await guest.get('/tiles/street/3/2/1.png'), tiles.png);
  assert.equal(tiles.requests[1]['if-none-match'], '"one"');
});

test('a pixel tile is the street tile pixelated until streets are imported, and then is drawn from them', async () => {
  const centre = (zoom) =>
    guest.get(`/tiles/pixel/${tileKey(tileAt([SAO_PAULO.lng, SAO_PAULO.lat], zoom))}.png`);
  const pixelated = await centre(16);
  await world.streets();
  tiles.requests.length = 0;
  const drawn = await Promise.all([16, 10, 13, 18].map(centre));
  for (const png of [pixelated, ...drawn]) assert.ok(await isMadeOfDoublePixels(png));
  assert.notDeepEqual(drawn[0], pixelated);
  assert.deepEqual(tiles.requests, []);
});

test('with the source down, kept tiles are served, others are 503, and iOS gets no body to cache', async () => {
  tiles.down = true;
  world.clock.advance(2 * HOUR_MS);
  assert.equal(await guest.outcome('GET', '/tiles/street/3/2/1.png'), 200);
  assert.equal(await guest.outcome('GET', '/tiles/street/3/2/2.png'), 'unavailable');
  await assert.rejects(
    guest
      .withHeaders({ 'User-Agent': 'Frutear/1 CFNetwork/1500 Darwin/24' })
      .get('/tiles/street/3/2/2.png'),
    /fetch failed/,
  );
  assert.doesNotMatch(world.logged, /3\/2\/2/);
});

test('a tile that is not on the map is 404', async () => {
  for (const path of [
    'street/3/8/0',
    'street/20/0/0',
    'satellite/1/0/0',
    'pixel/1/-1/0',
    'pixel/..%2F/0/0',
  ]) {
    assert.equal(await guest.outcome('GET', `/tiles/${path}.png`), 'not_found');
  }
});
