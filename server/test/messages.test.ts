import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@frutear/core/time';
import { eventually, inParallel } from '../../test/support/waiting';
import { tally, useWorld } from './useWorld';

const world = await useWorld();
const second = await world.startProcess();
const seqs = (messages) => messages.map(({ seq }) => seq);
const upTo = (last, first = 1) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);

async function party(size = 3) {
  const [organiser, ...guests] = await world.walkers(size);
  const walk = await world.walk(organiser, { guests });
  return { walk, thread: `${walk.at}/messages`, people: [organiser, ...guests] };
}

test('two processes: messages posted at once reach every attendee in one order, and page both ways', async () => {
  const { thread, people } = await party();
  const sockets = [await people[0].connect(), await people[1].at(second.url).connect()];
  const outsider = await (await world.walker()).connect();
  await inParallel(120, (index) =>
    people[index % 3]
      .at(index % 2 ? second.url : world.url)
      .post(thread, { text: `Message ${index}` }),
  );
  for (const socket of sockets) {
    await eventually(() => socket.heard('message:new').length === 120);
    assert.deepEqual(seqs(socket.heard('message:new')), upTo(120));
  }
  assert.deepEqual(outsider.heard('message:new'), []);

  for (const [query, expected, more] of [
    ['', upTo(120, 21), true],
    ['?before=21', upTo(20), false],
    ['?after=0', upTo(100), true],
    ['?after=100', upTo(120, 101), false],
  ]) {
    const page = await people[2].get(thread + query);
    assert.deepEqual([seqs(page.messages), page.more], [expected, more]);
  }
});

test('a wave arrives as a wave, and only listed waves and clean, short text are accepted', async () => {
  const {
    walk,
    thread,
    people: [sender, reader],
  } = await party();
  const socket = await reader.connect();
  await sender.post(thread, { waveCode: 'on_my_way' });
  const { walkId, userId, waveCode, author } = await socket.hears('wave');
  assert.deepEqual(
    [walkId, userId, waveCode, author.nickname],
    [walk.id, sender.id, 'on_my_way', sender.nickname],
  );

  const refused = await sender.send('POST', thread, { text: 'call 11 98765-4321' });
  assert.deepEqual(
    [refused.status, refused.body.error.message],
    [422, "Messages can't include phones, addresses or links."],
  );
  for (const bad of [
    {},
    { text: ' \n' },
    { text: 'a'.repeat(281) },
    { waveCode: 'shrug' },
    { text: 'hi', waveCode: 'here' },
  ]) {
    assert.equal(await sender.outcome('POST', thread, bad), 'invalid_request');
  }
  assert.equal(await sender.outcome('POST', thread, { text: '🥭'.repeat(280) }), 201);
  assert.equal(
    (await sender.post(thread, { text: " <b>'um'</b>\r\ndois " })).text,
    "<b>'um'</b>\ndois",
  );
});

test('a message sent twice is stored once, even after the thread has closed', async () => {
  const {
    walk,
    thread,
    people: [sender],
  } = await party();
  const message = { text: 'Once', clientId: 'same' };
  assert.deepEqual(seqs(await inParallel(4, () => sender.post(thread, message))), [1, 1, 1, 1]);
  assert.equal((await sender.post(thread, { text: 'Next' })).seq, 2);
  await sender.post(`${walk.at}/cancel`);
  assert.equal((await sender.post(thread, message)).seq, 1);
  assert.equal(
    await sender.outcome('POST', thread, { text: 'New', clientId: 'new' }),
    'thread_closed',
  );
});

test('unread counts what others said and one can still see', async () => {
  const {
    walk,
    thread,
    people: [sender, reader],
  } = await party();
  const unread = async (walker) => (await walker.get('/me/walks')).walks[0].unreadCount;
  const socket = await reader.connect();
  const [, , last] = [
    await sender.post(thread, { text: 'a' }),
    await sender.post(thread, { text: 'b' }),
    await sender.post(thread, { text: 'Regretted' }),
  ];
  assert.deepEqual([await unread(sender), await unread(reader)], [0, 3]);

  await reader.put(`${thread}/read`, { seq: 1 });
  assert.equal(await reader.outcome('DELETE', `${thread}/${last.id}`), 'forbidden');
  await sender.delete(`${thread}/${last.id}`);
  assert.deepEqual(await socket.hears('message:removed'), { walkId: walk.id, messageId: last.id });
  assert.equal(await unread(reader), 1);
  assert.doesNotMatch(await world.database.dump(), /Regretted/);
});

test('the 61st message in a minute waits', async () => {
  const {
    thread,
    people: [sender],
  } = await party(1);
  assert.deepEqual(
    tally(await inParallel(61, () => sender.outcome('POST', thread, { waveCode: 'here' }))),
    { 201: 60, rate_limited: 1 },
  );
});

test('the thread turns read-only 24 hours after the end', async () => {
  const {
    thread,
    people: [sender],
  } = await party(1);
  world.clock.advance(26.9 * HOUR_MS);
  await sender.post(thread, { text: 'Thanks' });
  world.clock.advance(0.1 * HOUR_MS);
  assert.equal(await sender.outcome('POST', thread, { text: 'Late' }), 'thread_closed');
  assert.equal((await sender.get(thread)).messages.length, 1);
});
