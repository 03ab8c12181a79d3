import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAO_PAULO } from '@frutear/core/geo';
import { newAddress } from '../../test/support/makers';
import { eventually } from '../../test/support/waiting';
import { useWorld } from './useWorld';

const world = await useWorld();
await world.streets();
const nested = (depth) => '['.repeat(depth) + ']'.repeat(depth);
const ODD_JSON = [
  'null',
  'true',
  '-1',
  '0',
  '1e999',
  '1e20',
  '1e-320',
  '90',
  '180',
  '0.5',
  '""',
  '"NaN"',
  '"a\\u0000b"',
  '"\\ud800x"',
  `"'; --"`,
  '"0000-01-01T00:00:00Z"',
  '"9999-12-31T23:59:59-23:59"',
  '[]',
  '{"__proto__":{"x":1}}',
  nested(5000),
  `"${'a'.repeat(9000)}"`,
];
const ODD_TEXT = [
  '',
  'NaN',
  'Infinity',
  '-90',
  '90',
  '180',
  '1e20',
  '1e-320',
  '1.5',
  '%00',
  '%ff',
  'a&x=1&x=2',
  '0000-01-01T00:00:00Z_00000000-0000-0000-0000-000000000000',
  '2027-02-31T10:00',
  '-180,-90,180,90',
  '170,-5,-170,5',
  '1,2,3',
  '0,5,1,4',
  '180,90,180,90',
  '180,0,-180,0',
  '0,89.99,0.01,90',
];

async function scene() {
  const walker = await world.walker();
  return {
    walker,
    tree: await world.tree(await world.walker()),
    walk: await world.walk(walker),
    plan: await world.walkPlan(walker),
  };
}

const BODIES = {
  'POST /auth/code': () => ({ email: newAddress(), locale: 'en' }),
  'POST /auth/verify': () => ({ email: newAddress(), code: '123456' }),
  'PATCH /me': () => ({ nickname: 'Odd', avatar: null, showInCount: true, locale: 'en' }),
  'POST /species/fig/name-suggestions': () => ({ name: 'figo', region: 'Sul' }),
  'POST /trees': () => ({
    ...SAO_PAULO,
    speciesId: 'fig',
    setting: 'square',
    photoUrl: null,
    allowDuplicate: true,
    clientId: undefined,
  }),
  'POST /trees/:tree/confirmations': () => ({ ...SAO_PAULO, accuracyM: 1, fixAgeMs: 1 }),
  'POST /route': () => ({ from: SAO_PAULO, to: SAO_PAULO }),
  'POST /planning/route': ({ plan }) => ({
    meet: SAO_PAULO,
    treeIds: plan.treeIds,
    shortest: true,
  }),
  'POST /planning/suggestion': () => ({ meet: SAO_PAULO, month: 1 }),
  'POST /walks': ({ plan }) => ({ ...plan, meetNote: 'Gate', clientId: undefined }),
  'PATCH /walks/:walk': ({ plan }) => plan,
  'POST /walks/:walk/messages': () => ({ text: 'Hi', waveCode: undefined, clientId: undefined }),
  'PUT /walks/:walk/messages/read': () => ({ seq: 1 }),
  'POST /reports': ({ tree }) => ({ targetType: 'tree', targetId: tree.id, reason: 'other' }),
};

for (const [request, validBody] of Object.entries(BODIES)) {
  test(`${request} survives an odd value in any field`, async () => {
    for (const field of Object.keys(validBody(await scene()))) {
      const set = await scene();
      const [method, path] = request
        .replace(':tree', set.tree.id)
        .replace(':walk', set.walk.id)
        .split(' ');
      for (const odd of ODD_JSON) {
        const valid = { ...validBody(set), avatar: undefined };
        const body = JSON.stringify({
          ...valid,
          [field]: valid[field]?.lat ? { lat: 'ODD', lng: 'ODD' } : 'ODD',
        }).replaceAll('"ODD"', odd);
        assert.ok(
          (await set.walker.send(method, path, body)).status < 500,
          `${field} = ${odd.slice(0, 30)}`,
        );
      }
    }
  });
}

test('odd values in a query or a path never cause a 500', async () => {
  const { walker, walk } = await scene();
  const paths = [
    '/trees?bbox=$',
    '/trees?geohash=$',
    '/trees?geohash=6&species=$',
    '/street-names?bbox=$',
    '/season?lat=$&lng=$',
    '/season?lat=0&lng=0&radiusM=$',
    '/place?lat=$&lng=$',
    '/place?lat=0&lng=0&localTime=$',
    '/walks?lat=$&lng=$',
    '/planning/trees?lat=$&lng=0&month=1',
    '/me/walks?cursor=$',
    '/me/trees?cursor=$',
    `${walk.at}/messages?after=$`,
    `${walk.at}/messages?before=$`,
    '/trees/$',
    '/walks/$/messages',
    '/photos/$.jpg',
    '/tiles/pixel/$/0/0.png',
    '/app/$',
    '/app/assets/$',
  ];
  for (const path of paths.flatMap((pattern) =>
    ODD_TEXT.map((odd) => pattern.replaceAll('$', odd)),
  )) {
    assert.ok((await walker.send('GET', path)).status < 500, path);
  }
});

test('malformed and oversized bodies are refused, naming the field', async () => {
  const { walker } = await scene();
  for (const body of ['{', 'NaN', '"text"', '[]', '\0', nested(7000)])
    assert.equal(await walker.outcome('POST', '/trees', body), 'invalid_request');
  assert.equal(await walker.outcome('POST', '/trees', nested(100_000)), 'too_large');
  assert.equal(
    (await walker.send('POST', '/route', { from: SAO_PAULO, to: { lat: 91, lng: 0 } })).body.error
      .field,
    'to.lat',
  );
  assert.equal(
    await walker
      .withHeaders({ 'Content-Type': 'multipart/form-data; boundary=x' })
      .outcome('POST', '/photos', '--x\r\nbroken'),
    'invalid_request',
  );
  assert.equal(
    await walker
      .withHeaders({ 'Content-Type': 'text/plain' })
      .outcome('PATCH', '/me', '{"nickname":"Ignored"}'),
    'unsupported_media',
  );
});

test('odd socket payloads are ignored, and a broken or oversized frame closes only that socket', async () => {
  const walker = await world.walker('Odd', { showInCount: true });
  const socket = await walker.connect();
  for (const event of ['presence', 'area:here', 'walk:watch', 'error', 'unknown']) {
    for (const payload of [
      undefined,
      null,
      'a\0',
      JSON.parse(nested(500)),
      { walkId: '\0', geohash: '6gyf4bf', lat: NaN },
      Buffer.from('x'),
    ])
      socket.emit(event, payload);
  }
  for (const frame of ['2[broken', '9', `2["presence","${'a'.repeat(5000)}"]`]) {
    const doomed = await walker.connect();
    doomed.io.engine.write(frame);
    await eventually(() => doomed.disconnected);
  }
  socket.emit('area:here', { geohash: '6gyf4' });
  assert.deepEqual(await socket.hears('area:count'), { geohash: '6gyf4', count: null });
  assert.equal(world.logged, '');
});
