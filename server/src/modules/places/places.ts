import { boxHolds, type Point } from '@frutear/core/geo';
import type { Place } from '@frutear/core/place';
import { eq, getTableColumns } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { cityOutlines, type Position } from '../../db/schema/geography';
import type { Context } from '../../services/context';
import { rememberUntil } from '../../services/remember';
import { findLikeliestCity } from './gazetteer';
import { instantOf, monthAt, timeZoneAt, utcOffsetMin } from './localTime';

/** Even-odd over all rings, which is right for holes and for outlying parts alike. */
function ringsHold(rings: Position[][], { lat, lng }: Point): boolean {
  let inside = false;
  for (const ring of rings) {
    let from = ring.at(-1)!;
    for (const to of ring) {
      const crosses = from[1] > lat !== to[1] > lat;
      if (crosses && lng < from[0] + ((lat - from[1]) / (to[1] - from[1])) * (to[0] - from[0]))
        inside = !inside;
      from = to;
    }
  }
  return inside;
}

export function createPlaces({ db, events, clock }: Context) {
  const { rings, ...summary } = getTableColumns(cityOutlines);
  const outlines = rememberUntil(events, 'cities_changed', async () =>
    db.select(summary).from(cityOutlines),
  );
  const ringsById = new LRUCache<number, Position[][]>({
    max: 200,
    ignoreFetchAbort: true,
    fetchMethod: async (id) =>
      (await db.select({ rings }).from(cityOutlines).where(eq(cityOutlines.id, id)))[0]?.rings,
  });

  async function cityAt(point: Point): Promise<string> {
    for (const outline of (await outlines()).filter((box) => boxHolds(box, point))) {
      if (ringsHold((await ringsById.fetch(outline.id)) ?? [], point)) return outline.name;
    }
    return findLikeliestCity(point);
  }

  /** Now, or when the place's clocks show `wall`. */
  async function describe(point: Point, wall?: string): Promise<Place> {
    const timeZone = timeZoneAt(point);
    const instant = wall ? instantOf(wall, timeZone) : clock.now();
    return {
      city: await cityAt(point),
      timeZone,
      utcOffsetMin: utcOffsetMin(timeZone, instant),
      month: monthAt(point, instant),
      instant: instant.toISOString(),
    };
  }

  return { cityAt, describe };
}

export type Places = ReturnType<typeof createPlaces>;
