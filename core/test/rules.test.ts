import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { SEEDED } from '../../test/support/samples';
import { groupByGrid, mergeCluster } from '../src/clusters';
import { fixObstacle } from '../src/confirmation';
import { boxAround, boxHolds, distanceM, offsetPoint, pathLengthM, SAO_PAULO } from '../src/geo';
import { pointAlong } from '../src/path';
import { cleanEmail, codeDigits, isEmail } from '../src/signIn';
import { matchesSearch } from '../src/species';
import { shortestOrder } from '../src/stopOrder';
import { suggestStops } from '../src/stopSuggestion';
import { cleanLine, cleanText } from '../src/text';
import { walksOverlap } from '../src/walkRules';
import { threadIsOpen, walkStateAt } from '../src/walkState';

const holds = (...parts) => fc.assert(fc.property(...parts), SEEDED);
const metres = fc.integer({ min: -3000, max: 3000 });
const nearby = fc.tuple(metres, metres).map(([east, north]) => offsetPoint(SAO_PAULO, east, north));

test('São Paulo to Rio is about 360 km', () => {
  assert.equal(Math.round(distanceM(SAO_PAULO, { lat: -22.9068, lng: -43.1729 }) / 1000), 361);
});

test('the box around a point holds its circle, across the antimeridian too', () => {
  const centres = fc.record({
    lat: fc.integer({ min: -89, max: 89 }),
    lng: fc.constantFrom(-180, -179.99, -46, 0, 179.99),
  });
  holds(centres, metres, metres, (centre, east, north) => {
    const point = offsetPoint(centre, east, north);
    return boxHolds(boxAround(centre, distanceM(centre, point) + 0.01), point);
  });
});

test('a walker on a path is never farther from its start than they have walked, and ends at its end', () => {
  holds(fc.array(nearby, { minLength: 1 }), fc.nat(9000), (path, walkedM) => {
    assert.ok(distanceM(path[0], pointAlong(path, walkedM)) <= walkedM + 1);
    assert.equal(distanceM(path.at(-1), pointAlong(path, pathLengthM(path) + 1)), 0);
  });
});

test('no order of stops is shorter than the shortest order', () => {
  const orders = (items) =>
    items.length < 2
      ? [items]
      : items.flatMap((item, index) =>
          orders(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
        );
  holds(fc.array(nearby, { minLength: 1, maxLength: 7 }), (places) => {
    const order = shortestOrder(places.map((a) => places.map((b) => distanceM(a, b))));
    const lengthOf = (stops) => pathLengthM([0, ...stops].map((place) => places[place]));
    assert.deepEqual(order.toSorted(), [...places.keys()].slice(1));
    assert.ok(lengthOf(order) <= Math.min(...orders(order).map(lengthOf)) + 1e-6);
  });
});

test('a suggestion prefers varied and lately confirmed trees, and stays short', () => {
  const tree = (treeId, speciesId, eastM, confirmedDaysAgo = 0) => ({
    treeId,
    speciesId,
    confirmedDaysAgo,
    ...offsetPoint(SAO_PAULO, eastM, 0),
  });
  const offered = [
    tree('stale', 'mango', 50, 400),
    tree('fresh', 'mango', 100),
    tree('again', 'mango', 110),
    tree('far', 'uvaia', 4000),
    ...['fig', 'guava', 'inga', 'jambo'].map((fruit, index) =>
      tree(fruit, fruit, 300 + index * 100),
    ),
  ];
  assert.deepEqual(
    suggestStops(SAO_PAULO, offered).map(({ treeId }) => treeId),
    ['fresh', 'fig', 'guava', 'inga', 'jambo'],
  );
  assert.equal(suggestStops(SAO_PAULO, [offered[1], offered[3]]).length, 1);
});

test('clusters lose no tree', () => {
  holds(
    fc.array(nearby),
    fc.constantFrom(0.001, 0.01, 1),
    (points, step) =>
      groupByGrid(points, step)
        .map(mergeCluster)
        .reduce((sum, { count }) => sum + count, 0) === points.length,
  );
});

test('a fix confirms only if it is fresh, accurate and within 50 m', () => {
  holds(fc.nat(100), fc.option(fc.nat(60)), fc.nat(60_000), (awayM, accuracyM, fixAgeMs) => {
    const obstacle = fixObstacle(SAO_PAULO, {
      ...offsetPoint(SAO_PAULO, 0, awayM + 0.5),
      accuracyM,
      fixAgeMs,
    });
    return (
      (obstacle === null) ===
      (awayM < 50 && accuracyM !== null && accuracyM <= 30 && fixAgeMs <= 30_000)
    );
  });
});

test('a walk is live from its start until its end, and its thread closes a day later', () => {
  const walk = { startsAt: new Date(1000), endsAt: new Date(2000), cancelledAt: null };
  assert.deepEqual(
    [999, 1000, 1999, 2000].map((now) => walkStateAt(walk, now)),
    ['scheduled', 'live', 'live', 'ended'],
  );
  assert.deepEqual(
    [86_401_999, 86_402_000].map((now) => threadIsOpen(walk, now)),
    [true, false],
  );
  const cancelled = { ...walk, cancelledAt: new Date(500) };
  holds(
    fc.nat(5000),
    (now) => walkStateAt(cancelled, now) === 'cancelled' && !threadIsOpen(cancelled, now),
  );
});

test('walks that only touch do not overlap', () => {
  const hours = (from, to) => ({
    startsAt: `2027-01-09T${from}:00Z`,
    endsAt: `2027-01-09T${to}:00Z`,
  });
  assert.equal(walksOverlap(hours(10, 12), hours(12, 13)), false);
  assert.equal(walksOverlap(hours(10, 14), hours(11, 12)), true);
});

test('cleaning text is final, and leaves nothing that PostgreSQL or a terminal would choke on', () => {
  holds(
    fc.string({
      unit: fc.nat(0xffff).map((code) => String.fromCharCode(code % 7 ? code : code % 40)),
    }),
    (typed) => {
      const text = cleanText(typed);
      return cleanText(text) === text && text.isWellFormed() && !/[\0\r\x1b]/.test(text);
    },
  );
  assert.equal(cleanLine('  Inga\u0301 \r\n 31 '), 'Ingá 31');
  assert.equal(cleanLine('\u200B\u3164 '), '');
});

test('an address is one address, whatever its case and spaces', () => {
  assert.equal(cleanEmail(' Some.One +tag@Example.COM\u00A0'), 'some.one+tag@example.com');
  const notOne = [
    'a@b.com,c@d.com',
    'a@b.com c@d.com',
    'a@b.com;c',
    'A <a@b.com>',
    'a@b.com\nBcc: c',
    'a@b.com\n',
    'a@b',
    '@b.com',
    'a..b@c.com',
    `${'a'.repeat(250)}@b.com`,
  ];
  assert.deepEqual(
    notOne.filter((typed) => isEmail(cleanEmail(typed))),
    [],
  );
});

test('the code is found in whatever is pasted', () => {
  for (const pasted of [
    '012345',
    '012 345',
    '012-345',
    '０１２３４５',
    '0 1 2 3 4 5',
    'Valid for 10 minutes: 012345 is your code (2027)',
  ])
    assert.equal(codeDigits(pasted), '012345');
  assert.equal(codeDigits('00a1'), '001');
});

test('species are found by any of their names, without case or accents', () => {
  const lime = {
    names: { en: 'Rangpur lime', 'pt-BR': 'Limão-cravo' },
    scientificName: 'Citrus × limonia',
    regionalNames: [{ name: 'limão-capeta' }],
  };
  for (const typed of ['', ' LIMAO CRAVO ', 'limaocravo', 'rangpur', 'citrus limonia', 'capeta'])
    assert.ok(matchesSearch(lime, typed), typed);
  assert.equal(matchesSearch(lime, 'manga'), false);
});
