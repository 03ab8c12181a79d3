import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SAO_PAULO } from '@frutear/core/geo';
import { createModerator } from '../src/modules/moderation/moderator';
import { jpeg, newAddress, photoForm, spot } from '../../test/support/makers';
import { useWorld } from './useWorld';

const world = await useWorld();
await world.streets();
const moderator = createModerator(world.server.modules.context, 'tester');
const photo = photoForm(await jpeg());
const here = `lat=${SAO_PAULO.lat}&lng=${SAO_PAULO.lng}`;

const ROLES = ['guest', 'outsider', 'attendee', 'organiser', 'blocked', 'removed', 'suspended'];
const anyone = (status) => ROLES.map(() => status);
const signedIn = (status) => [401, status, status, status, status, status, 401];
const whoSeesTheWalk = (status) => [401, status, status, status, 404, status, 401];
const attendees = (status) => [401, 403, status, status, 404, 403, 401];
const organiserOnly = (status) => [401, 403, 403, status, 404, 403, 401];

// In this order, for each role on a scene of its own. The organiser marked the tree and wrote the message.
const requests = ({ live, coming, tree, message, bystander, plan }) => [
  ['GET /health', anyone(200)],
  ['GET /tiles/pixel/1/0/0.png', anyone(200)],
  [`GET ${tree.photoUrl}`, anyone(200)],
  ['POST /auth/code', anyone(202), { email: newAddress() }],
  ['POST /auth/verify', anyone(410), { email: newAddress(), code: '123456' }],
  ...[
    '/me',
    '/me/trees',
    '/me/walks',
    '/species',
    '/blocks',
    `/season?${here}`,
    `/place?${here}`,
    `/walks?${here}`,
    `/planning/trees?${here}&month=1`,
    '/trees?geohash=6gyf',
    `/trees/${tree.id}`,
    '/street-names?bbox=0,0,0,0',
  ].map((path) => [`GET ${path}`, signedIn(200)]),
  ['PATCH /me', signedIn(200), { walkEmails: false }],
  ['POST /species/fig/name-suggestions', signedIn(201), { name: 'figo', region: 'Sul' }],
  ['POST /photos', signedIn(201), photo],
  ['POST /route', signedIn(200), { from: SAO_PAULO, to: spot(200, 0) }],
  ['POST /planning/route', signedIn(200), { meet: SAO_PAULO, treeIds: [tree.id] }],
  ['POST /planning/suggestion', signedIn(200), { meet: SAO_PAULO, month: 1 }],
  ['POST /trees', signedIn(201), { ...tree, photoUrl: null, allowDuplicate: true }],
  ['POST /walks', signedIn(201), plan],
  [
    `POST /trees/${tree.id}/confirmations`,
    [401, 201, 201, 403, 201, 201, 401],
    { ...tree, accuracyM: 5, fixAgeMs: 0 },
  ],
  [`PATCH /trees/${tree.id}`, [401, 403, 403, 200, 403, 403, 401], { photoUrl: null }],
  [`DELETE /trees/${tree.id}`, [401, 403, 403, 204, 403, 403, 401]],
  [`GET ${live.at}`, whoSeesTheWalk(200)],
  [`GET ${live.at}/calendar.ics`, whoSeesTheWalk(200)],
  [`GET ${live.at}/messages`, attendees(200)],
  [`POST ${live.at}/messages`, attendees(201), { text: 'Hello' }],
  [`PUT ${live.at}/messages/read`, attendees(204), { seq: 1 }],
  [`PUT ${live.at}/sharing`, attendees(204), { sharing: true }],
  [
    'POST /reports',
    [401, 404, 204, 403, 404, 404, 401],
    { targetType: 'message', targetId: message.reported, reason: 'other' },
  ],
  [`DELETE ${live.at}/messages/${message.id}`, organiserOnly(204)],
  [`PUT /blocks/${bystander.id}`, [401, 404, 204, 204, 204, 204, 401]],
  [`DELETE /blocks/${bystander.id}`, signedIn(204)],
  [`DELETE ${live.at}/attendees/${bystander.id}`, organiserOnly(204)],
  [`PATCH ${coming.at}`, organiserOnly(200), { title: 'Renamed' }],
  [`POST ${coming.at}/cancel`, organiserOnly(200)],
  [`PUT ${live.at}/attendance`, [401, 200, 200, 200, 404, 403, 401]],
  [`DELETE ${live.at}/attendance`, [401, 204, 204, 409, 404, 204, 401]],
  [`POST ${live.at}/end`, organiserOnly(200)],
  ['DELETE /me', signedIn(400), { confirm: 'no' }],
  ['POST /auth/sign-out', signedIn(204)],
];

async function sceneFor(role) {
  const [organiser, bystander, other] = await Promise.all(
    [1, 2, 3].map(() => world.walker('Walker', { showInCount: true })),
  );
  const guests = role === 'outsider' ? [bystander] : [bystander, other];
  const [live, coming] = [
    await world.liveWalk(organiser, { guests }),
    await world.walk(organiser, { guests }),
  ];
  const say = () => organiser.post(`${live.at}/messages`, { text: 'Welcome' });
  if (role !== 'outsider') await other.put(`${live.at}/sharing`, { sharing: true });
  if (role === 'blocked') await organiser.put(`/blocks/${other.id}`);
  if (role === 'removed') await organiser.delete(`${live.at}/attendees/${other.id}`);
  if (role === 'suspended') await moderator.judgeAccount(other.id, 'suspend');
  return {
    ...{ live, coming, organiser, bystander },
    actor: { guest: world.guest, organiser }[role] ?? other,
    tree: await world.tree(organiser, { photoUrl: (await organiser.post('/photos', photo)).url }),
    message: { ...(await say()), reported: (await say()).id },
    plan: await world.walkPlan(organiser),
  };
}

const OF_THE_WALK = ['message:new', 'wave', 'message:removed', 'presence', 'presence:gone'];
const OF_THE_MAP = ['area:count', 'tree:changed', 'species:changed'];
const HEARD_BY = {
  outsider: ['walk:changed', ...OF_THE_MAP],
  attendee: ['walk:changed', ...OF_THE_WALK, ...OF_THE_MAP],
  organiser: ['walk:changed', ...OF_THE_WALK, ...OF_THE_MAP],
  blocked: OF_THE_MAP,
  removed: ['walk:changed', ...OF_THE_MAP],
};

for (const [column, role] of ROLES.entries()) {
  test(`every route, as ${role}`, async () => {
    const scene = await sceneFor(role);
    for (const [request, statuses, body] of requests(scene)) {
      const reply = await scene.actor.send(...request.split(' '), body);
      assert.equal(reply.status, statuses[column], request);
      assert.ok(!JSON.stringify(reply.body).includes(scene.bystander.email), request);
    }
  });

  test(`every socket event, as ${role}`, async () => {
    const { actor, live, organiser, bystander } = await sceneFor(role);
    if (!HEARD_BY[role]) return assert.rejects(actor.connect(), /unauthenticated/);

    const [socket, witness] = [await actor.connect(), await bystander.connect()];
    const third = await world.walker();
    await third.put(`${live.at}/attendance`);
    const thirdSocket = await third.connect();
    for (const sharer of [organiser, bystander, third])
      await sharer.put(`${live.at}/sharing`, { sharing: true });
    socket.emit('walk:watch', { walkId: live.id });
    socket.emit('presence', { walkId: live.id, ...SAO_PAULO });
    socket.emit('area:here', { geohash: '6gyf4' });
    await socket.hears('area:count');
    for (const sharer of [thirdSocket, witness])
      sharer.emit('presence', { walkId: live.id, ...SAO_PAULO });
    await thirdSocket.hears('presence', ({ userId }) => userId === bystander.id);

    const { id } = await bystander.post(`${live.at}/messages`, { text: 'Hello' });
    await bystander.post(`${live.at}/messages`, { waveCode: 'here' });
    await witness.hears('wave');
    await bystander.delete(`${live.at}/messages/${id}`);
    await bystander.delete(`${live.at}/attendance`);
    await thirdSocket.hears('presence:gone');
    await bystander.delete(`/trees/${(await world.tree(bystander)).id}`);
    await moderator.setSeason('fig', [1]);
    await socket.hears('species:changed');

    assert.deepEqual(
      HEARD_BY.organiser.filter((event) => socket.heard(event).length > 0),
      HEARD_BY[role],
    );
    assert.equal(
      witness.heard('presence').some(({ userId }) => userId === actor.id),
      HEARD_BY[role].includes('presence'),
    );
  });
}
