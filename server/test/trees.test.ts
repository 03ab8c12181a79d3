import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { boxAround } from '@frutear/core/geo';
import { DAY_MS } from '@frutear/core/time';
import sharp from 'sharp';
import { bboxOf, jpeg, photoForm, spot } from '../../test/support/makers';
import { inParallel } from '../../test/support/waiting';
import { tally, useWorld } from './useWorld';

const world = await useWorld();
world.clock.set('2027-11-15T12:00Z');
const [author, other] = await world.walkers(2);
const fixAt = (point, more = {}) => ({ ...point, accuracyM: 10, fixAgeMs: 1000, ...more });

test('the catalogue has 26 species with a letter each, and answers 304 to its ETag', async () => {
  const { body, headers } = await author.send('GET', '/species');
  assert.equal(new Set(body.species.map(({ letter }) => letter)).size, 26);
  assert.equal(body.species.find(({ id }) => id === 'mango').scientificName, 'Mangifera indica');
  assert.equal(
    await author.withHeaders({ 'If-None-Match': headers.get('etag') }).outcome('GET', '/species'),
    304,
  );
});

test('a marked tree is listed by box, geohash and species, and never names its author', async () => {
  const tree = await world.tree(author, { speciesId: 'mango', ...spot(0, 0) });
  assert.deepEqual(
    [tree.mine, tree.confirmations, tree.city, tree.photoUrl],
    [true, 0, 'São Paulo', null],
  );
  const seen = await other.get(`/trees/${tree.id}`);
  assert.deepEqual(seen, { ...tree, mine: false });
  assert.ok(!JSON.stringify(seen).includes(author.id));

  const marker = {
    id: tree.id,
    speciesId: 'mango',
    ...spot(0, 0),
    setting: 'sidewalk',
    faded: false,
  };
  const bbox = bboxOf(boxAround(tree, 50));
  for (const query of [bbox, `geohash=${tree.geohash.slice(0, 7)}`, `${bbox}&species=Fig, mango`]) {
    assert.deepEqual(await other.get(`/trees?${query}`), { trees: [marker], clusters: [] });
  }
  assert.deepEqual((await other.get(`/trees?${bbox}&species=fig`)).trees, []);
});

test('the same species within 5 m is a duplicate, however many race', async () => {
  const mark = (details) =>
    author.send('POST', '/trees', { speciesId: 'fig', setting: 'square', ...details });
  const race = await inParallel(6, () => mark(spot(9000, 0)));
  assert.deepEqual(tally(race.map(({ outcome }) => outcome)), { 201: 1, duplicate_tree: 5 });
  assert.equal(
    (await mark(spot(9004.9, 0))).body.error.treeId,
    race.find(({ status }) => status === 201).body.id,
  );
  for (const allowed of [
    spot(9005.2, 0),
    { ...spot(9000, 0), speciesId: 'guava' },
    { ...spot(9000, 0), allowDuplicate: true },
  ]) {
    assert.equal((await mark(allowed)).status, 201);
  }
});

test('a mark sent twice makes one tree', async () => {
  const trees = await inParallel(5, () =>
    world.tree(author, { ...spot(9500, 0), allowDuplicate: false, clientId: 'once' }),
  );
  assert.equal(new Set(trees.map(({ id }) => id)).size, 1);
});

test('own trees come in pages, and only their author deletes them', async () => {
  const planter = await world.walker();
  const [tree] = await inParallel(32, (index) => world.tree(planter, spot(12_000, index * 10)));
  assert.equal(await other.outcome('DELETE', `/trees/${tree.id}`), 'forbidden');
  await planter.delete(`/trees/${tree.id}`);
  assert.equal(await planter.outcome('GET', `/trees/${tree.id}`), 'not_found');
  const first = await planter.get('/me/trees');
  const second = await planter.get(`/me/trees?cursor=${first.next}`);
  assert.deepEqual(
    [new Set([...first.trees, ...second.trees].map(({ id }) => id)).size, second.next],
    [31, null],
  );
});

test('the season lists what fruits this month within the radius, nearest first', async () => {
  const here = spot(-20_000, 0);
  for (const [speciesId, northM] of [
    ['jabuticaba', 50],
    ['mango', 900],
    ['mango', 300],
    ['pitanga', 100],
    ['mango', 2100],
  ]) {
    await world.tree(author, { speciesId, ...spot(-20_000, northM) });
  }
  const season = await other.get(`/season?lat=${here.lat}&lng=${here.lng}`);
  assert.equal(season.month, 11);
  assert.deepEqual(season.species, [
    { speciesId: 'pitanga', count: 1, nearestM: 100 },
    { speciesId: 'mango', count: 2, nearestM: 300 },
  ]);
  assert.equal(
    (await other.get(`/season?lat=${here.lat}&lng=${here.lng}&radiusM=5000`)).species[1].count,
    3,
  );
  assert.equal(await other.outcome('GET', '/season?lat=0&lng=0&radiusM=5001'), 'invalid_request');
});

test('a photo is shrunk, stripped, and usable only by its uploader, on one tree', async () => {
  const { url } = await author.post('/photos', photoForm(await jpeg(3000, 1500)));
  const { width, height, exif } = await sharp(await world.guest.get(url)).metadata();
  assert.deepEqual([width, height, exif], [1280, 640, undefined]);

  await assert.rejects(world.tree(other, { photoUrl: url }), /unknown_photo/);
  await assert.rejects(
    world.tree(author, { photoUrl: url.replace('127.0.0.1', 'example.com') }),
    /unknown_photo/,
  );
  const tree = await world.tree(author);
  assert.equal((await author.patch(`/trees/${tree.id}`, { photoUrl: url })).photoUrl, url);
  await assert.rejects(world.tree(author, { photoUrl: url }), /unknown_photo/);

  await author.delete(`/trees/${tree.id}`);
  assert.equal(await world.guest.outcome('GET', url), 'not_found');
  assert.deepEqual(await readdir(`${world.dataDir}/photos`), []);
});

test('what is not a small, whole JPEG is refused', async () => {
  const upload = (form) => author.outcome('POST', '/photos', form);
  const whole = await jpeg(900, 900);
  for (const bytes of [
    '',
    'text',
    await sharp(whole).png().toBuffer(),
    whole.subarray(0, whole.length / 2),
  ]) {
    assert.equal(await upload(photoForm(bytes)), 'unsupported_media');
  }
  assert.equal(await upload(photoForm(Buffer.alloc(2_200_000))), 'too_large');
  assert.equal(await upload(photoForm(await jpeg(8000, 7000))), 'too_large');
  assert.equal(await upload(photoForm(whole, 'picture')), 'invalid_request');
});

test('confirming follows the 50 m, 30 s, 30 m, own-tree and 7-day rules, and a double tap counts once', async () => {
  const { id } = await world.tree(author, spot(500, 500));
  const confirm = (walker, fix) => walker.outcome('POST', `/trees/${id}/confirmations`, fix);
  const near = spot(520, 500);
  assert.equal(await confirm(other, fixAt(spot(551, 500))), 'too_far');
  assert.equal(await confirm(other, fixAt(near, { fixAgeMs: 30_001 })), 'stale_fix');
  assert.equal(await confirm(other, fixAt(near, { accuracyM: 31 })), 'inaccurate_fix');
  assert.equal(await confirm(other, fixAt(near, { accuracyM: null })), 'inaccurate_fix');
  assert.equal(await confirm(author, fixAt(near)), 'own_tree');
  assert.deepEqual(tally(await inParallel(6, () => confirm(other, fixAt(near)))), {
    201: 1,
    already_confirmed: 5,
  });
  world.clock.advance(6.9 * DAY_MS);
  assert.equal(await confirm(other, fixAt(near)), 'already_confirmed');
  world.clock.advance(0.1 * DAY_MS);
  assert.equal((await other.post(`/trees/${id}/confirmations`, fixAt(near))).confirmations, 2);
});

test('a tree fades after 365 days unconfirmed, until someone confirms it', async () => {
  const tree = await world.tree(author, spot(3000, 3000));
  world.clock.advance(364 * DAY_MS);
  const visitor = await world.walker();
  const faded = async () => (await visitor.get(`/trees?geohash=${tree.geohash}`)).trees[0].faded;
  assert.equal(await faded(), false);
  world.clock.advance(DAY_MS);
  assert.equal(await faded(), true);
  await visitor.post(`/trees/${tree.id}/confirmations`, fixAt(spot(3000, 3000)));
  assert.equal(await faded(), false);
});
