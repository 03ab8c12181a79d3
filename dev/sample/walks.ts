import { offsetPoint, SAO_PAULO } from '@frutear/core/geo';
import { wallClock } from '@frutear/core/place';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@frutear/core/time';
import { walks } from '@frutear/server/db/schema/walks';
import type { Modules } from '@frutear/server/modules/index';
import { instantOf } from '@frutear/server/modules/places/localTime';
import { joinWalk } from '@frutear/server/modules/walks/seats';
import { later } from '@frutear/server/services/clock';
import { eq } from 'drizzle-orm';

// `party` counts into the sample walkers, the organiser first. The first walk is the live one.
const WALKS = [
  {
    title: 'Fruit of the old centre',
    meetNote: 'By the fountain',
    east: -60,
    north: -140,
    party: [1, 2, 3, 0],
    capacity: 12,
  },
  {
    title: 'Harvest stroll with kids',
    meetNote: 'At the playground gate',
    east: 600,
    north: 450,
    party: [4, 5, 0],
    capacity: 10,
    day: 2,
    time: '08:30',
  },
  {
    title: 'Jam makers’ round',
    meetNote: null,
    east: -800,
    north: 300,
    party: [2, 1, 4, 5],
    capacity: 4,
    day: 3,
    time: '16:00',
  },
  {
    title: 'Colheita ao pôr do sol',
    meetNote: 'No coreto',
    east: 300,
    north: -750,
    party: [5],
    capacity: 15,
    day: 6,
    time: '17:00',
  },
  {
    title: 'Early birds’ harvest',
    meetNote: 'Under the big tree',
    east: -350,
    north: -500,
    party: [0, 1, 3],
    capacity: 8,
    day: -5,
    time: '07:00',
  },
];

const TALK = [
  'Bring a rigid box, ripe fruit squashes easily.',
  'I have two spare bags',
  'Levo água pra todo mundo 💧',
];
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Makes the sample walks that are missing, dates them all from today, and returns the live one. */
export async function refreshSampleWalks(
  { context, places, routePlanner, walkPlanning, threads }: Modules,
  walkerIds: string[],
) {
  const now = context.clock.now();
  const { month, timeZone, utcOffsetMin } = await places.describe(SAO_PAULO);
  const made = [];

  for (const [index, { east, north, party, day, time, ...details }] of WALKS.entries()) {
    const [organiserId = '', ...guestIds] = party.map((member) => walkerIds[member]!);
    const clientId = `sample ${index}`;
    let walkId = (await context.db.select().from(walks).where(eq(walks.clientId, clientId)))[0]?.id;
    if (!walkId) {
      const meet = offsetPoint(SAO_PAULO, east, north);
      const treeIds = (await routePlanner.suggest(organiserId, meet, month)).stops.map(
        ({ treeId }) => treeId,
      );
      const soon = { startsAt: later(now, MINUTE_MS), endsAt: later(now, HOUR_MS) };
      walkId = await walkPlanning.create(
        organiserId,
        { ...details, ...soon, meetLat: meet.lat, meetLng: meet.lng, treeIds },
        clientId,
      );
      for (const guestId of guestIds) await joinWalk(context, guestId, walkId);
      for (const [turn, speakerId] of [organiserId, ...guestIds].slice(0, TALK.length).entries())
        await threads.post(speakerId, walkId, { text: TALK[turn] });
    }

    const startsAt = day
      ? instantOf(
          `${wallClock(later(now, day * DAY_MS), utcOffsetMin).slice(0, 10)}T${time}`,
          timeZone,
        )
      : new Date(now.getTime() - (now.getTime() % QUARTER_HOUR_MS));
    await context.db
      .update(walks)
      .set({ startsAt, endsAt: later(startsAt, (day ? 2 : 4) * HOUR_MS), cancelledAt: null })
      .where(eq(walks.id, walkId));
    made.push({
      walkId,
      companionIds: [organiserId, ...guestIds].filter((id) => id !== walkerIds[0]),
    });
  }
  return made[0]!;
}
