import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR_MS, MINUTE_MS } from '@frutear/core/time';
import { spot } from '../../test/support/makers';
import { eventually } from '../../test/support/waiting';
import { useWorld } from './useWorld';

const world = await useWorld();
const { smtp, database } = world;
const [organiser, english, leaver] = await world.walkers(3);
const brazilian = await world.walker('Brasileira', { locale: 'pt-BR' });
const optedOut = await world.walker('Quiet', { walkEmails: false });
const guests = [english, brazilian, optedOut, leaver];
const shifted = ({ startsAt }, ms) => ({
  startsAt: new Date(Date.parse(startsAt) + ms).toISOString(),
});

beforeEach(() => void (smtp.mails.length = 0));

/** Makes every waiting job due, and returns who has been mailed what once all have run. */
async function mailed() {
  await eventually(async () => {
    await database.sql(
      "update pgboss.job set start_after = now() where name like 'walk%' and start_after > now()",
    );
    return (
      (await database.sql("select from pgboss.job where name like 'walk%' and state < 'completed'"))
        .length === 0
    );
  });
  return smtp.mails.map(({ recipients, subject }) => `${recipients} ${subject}`).sort();
}
const mails = (...pairs) => pairs.map(([walker, subject]) => `${walker.email} ${subject}`).sort();

test('a change of time or place mails each other attendee who wants it, in their language', async () => {
  const walk = await world.walk(organiser, {
    guests,
    title: '<b>Figs</b>',
    startsAt: '2097-03-02T12:00:00Z',
    endsAt: '2097-03-02T14:00:00Z',
  });
  await leaver.delete(`${walk.at}/attendance`);
  await organiser.patch(walk.at, { ...shifted(walk, 30 * MINUTE_MS), meetLng: spot(40, 0).lng });
  assert.deepEqual(
    await mailed(),
    mails([english, 'Walk changed: <b>Figs</b>'], [brazilian, 'Caminhada alterada: <b>Figs</b>']),
  );
  const [{ text, html }] = smtp.mailsTo(english.email);
  assert.match(text, /09:30/);
  assert.ok(html.includes('&lt;b&gt;Figs') && html.includes(walk.url));
  assert.deepEqual(
    (await english.get(`${walk.at}/messages`)).messages.map(({ notice }) => notice.code),
    ['time_changed', 'place_changed'],
  );
});

test('a new route is a notice and no mail; a new title or the same plan is neither', async () => {
  const walk = await world.walk(organiser, { guests });
  await organiser.patch(walk.at, { ...shifted(walk, 0), title: 'Renamed', meetNote: '' });
  await organiser.patch(walk.at, { treeIds: [(await world.tree(organiser)).id] });
  assert.deepEqual(await mailed(), []);
  assert.deepEqual(
    (await english.get(`${walk.at}/messages`)).messages.map(({ notice }) => notice.code),
    ['route_changed'],
  );
});

test('with SMTP down an edit succeeds, and its mail is rechecked when it can go', async () => {
  const walk = await world.walk(organiser, { guests });
  smtp.mode = 'refuse';
  await organiser.patch(walk.at, shifted(walk, MINUTE_MS));
  await organiser.post(`${walk.at}/cancel`);
  await eventually(() => smtp.refused >= 3);
  await leaver.delete(`${walk.at}/attendance`);
  smtp.mode = 'accept';
  assert.deepEqual(
    await mailed(),
    mails(
      [english, 'Walk cancelled: Banana walk'],
      [brazilian, 'Caminhada cancelada: Banana walk'],
    ),
  );
  assert.doesNotMatch(
    JSON.stringify(await database.sql('select * from pgboss.job')) + world.logged,
    /@frutear\.test/,
  );
});

test('everyone gets one reminder 3 hours before, and none for a walk that moved or was cancelled', async () => {
  const plan = (title, details) =>
    world.walk(organiser, { title, startsInMs: 5 * HOUR_MS, ...details });
  const [due, moved, cancelled] = [
    await plan('Due', { guests: [english, optedOut] }),
    await plan('Moved'),
    await plan('Off'),
  ];
  const [{ hours }] = await database.sql(
    "select round(extract(epoch from start_after - now()) / 3600) as hours from pgboss.job where data->>'walkId' = $1",
    [due.id],
  );
  assert.equal(hours, '2');
  await organiser.patch(due.at, shifted(due, -MINUTE_MS));
  await organiser.patch(moved.at, shifted(moved, HOUR_MS));
  await organiser.post(`${cancelled.at}/cancel`);
  world.clock.advance(2 * HOUR_MS);
  assert.deepEqual(
    await mailed(),
    mails([organiser, 'Reminder: Due'], [english, 'Reminder: Due'], [english, 'Walk changed: Due']),
  );
});

test('a walk that a moderator removes is announced without its words', async () => {
  const walk = await world.walk(organiser, { title: 'Rude words', guests: [english] });
  await world.console('remove', walk.id);
  assert.deepEqual(
    await mailed(),
    mails([organiser, 'Walk taken down'], [english, 'Walk taken down']),
  );
  assert.doesNotMatch(smtp.mails[0].text, /Rude/);
});
