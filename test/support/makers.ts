import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { offsetPoint, SAO_PAULO } from '@frutear/core/geo';
import { HOUR_MS } from '@frutear/core/time';
import { changeProfile, openAccount } from '@frutear/server/modules/accounts/profile';
import { startSession } from '@frutear/server/modules/auth/sessions';
import { importStreets } from '@frutear/server/modules/streets/streetImport';
import sharp from 'sharp';
import { madeUpNeighbourhood } from '../../dev/neighbourhood';
import { apiClient } from './client';

export const newAddress = () => `walker-${randomUUID().slice(0, 8)}@frutear.test`;

/** A point this many metres east and north of the centre of São Paulo. */
export const spot = (eastM, northM) => offsetPoint(SAO_PAULO, eastM, northM);

export const bboxOf = ({ west, south, east, north }) => `bbox=${west},${south},${east},${north}`;

export function jpeg(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'orange' } })
    .withExif({ IFD0: { Artist: 'A Private Person' } })
    .jpeg()
    .toBuffer();
}

export function photoForm(bytes, field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}

export function makers(world) {
  let made = 0;

  /** A signed-in walker, without the wait for a mailed code. */
  async function walker(nickname = `Walker ${++made}`, profile = {}) {
    const { context } = world.server.modules;
    const { id, email } = await openAccount(context.db, newAddress(), 'en', world.clock.now());
    const avatar = { body: ++made % 6, hat: made % 5, shirt: made % 4, color: '#1E8CA8' };
    await changeProfile(context, id, { nickname, avatar, ...profile });
    const token = await startSession(context.db, id, world.clock.now());
    return { id, email, nickname, token, ...apiClient(world.url, token) };
  }

  /** Bananas fruit all year, so a walk to one can be planned on any date. */
  const tree = (author, details = {}) =>
    author.post('/trees', {
      speciesId: 'banana',
      setting: 'sidewalk',
      allowDuplicate: true,
      ...spot(150, 100),
      ...details,
    });

  async function walkPlan(
    organiser,
    { startsInMs = HOUR_MS, lastsMs = 2 * HOUR_MS, meet = SAO_PAULO, ...details } = {},
  ) {
    const startMs = world.clock.now().getTime() + startsInMs;
    return {
      title: 'Banana walk',
      startsAt: new Date(startMs).toISOString(),
      endsAt: new Date(startMs + lastsMs).toISOString(),
      meetLat: meet.lat,
      meetLng: meet.lng,
      capacity: 12,
      treeIds: details.treeIds ?? [(await tree(organiser, offsetPoint(meet, 150, 100))).id],
      ...details,
    };
  }

  async function walk(organiser, { guests = [], ...details } = {}) {
    const created = await organiser.post('/walks', await walkPlan(organiser, details));
    const at = `/walks/${created.id}`;
    for (const guest of guests) await guest.put(`${at}/attendance`);
    return { ...created, at };
  }

  /** Backdated, so that it is live for processes on real time too. */
  async function liveWalk(organiser, details = {}) {
    const created = await walk(organiser, details);
    await world.database.sql('update walks set starts_at = $1 where id = $2', [
      world.clock.now(),
      created.id,
    ]);
    return created;
  }

  async function streets(features = madeUpNeighbourhood(), name = 'made up') {
    const { context } = world.server.modules;
    await Promise.all([
      once(context.events, 'streets_changed'),
      importStreets(context, name, features),
    ]);
  }

  async function report(reporters, targetType, targetId) {
    await Promise.all(
      reporters.map((reporter) =>
        reporter.post('/reports', { targetType, targetId, reason: 'abuse' }),
      ),
    );
  }

  const walkers = (count) => Promise.all(Array.from({ length: count }, () => walker()));

  return { walker, walkers, tree, walkPlan, walk, liveWalk, streets, report };
}
