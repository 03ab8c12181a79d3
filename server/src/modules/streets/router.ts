import { setImmediate as letOthersRun } from 'node:timers/promises';
import { pathLengthM, type Point } from '@frutear/core/geo';
import { shortestOrder } from '@frutear/core/stopOrder';
import type { WalkRoute } from '@frutear/core/walks';
import { LRUCache } from 'lru-cache';
import { Refusal } from '../../errors';
import type { Context } from '../../services/context';
import { onChange } from '../../services/remember';
import type { TileAddress } from '../../services/tileSource';
import { createPathFinder, type PathFinder } from './pathFinder';
import {
  boundsOf,
  DETAIL_ZOOM,
  isWalkable,
  tileAt,
  tileBox,
  tileKey,
  worldX,
  worldY,
} from './squares';
import type { StreetStore } from './streetStore';

// A graph covers a 4 km tile and some rings of half that width, so nearby requests share one.
const AREA_ZOOM = DETAIL_ZOOM - 1;
const RING = 0.5;
const ROOM_FOR_DETOURS = 0.15;
const MOST_RINGS = 6;
const WAYS_IN_MEMORY = 120_000;

interface Area {
  tile: TileAddress;
  rings: number;
}

function areaHolding(points: Point[]): Area {
  const { west, south, east, north } = boundsOf([points.map(({ lat, lng }) => [lng, lat])]);
  const span =
    Math.max(worldX(east) - worldX(west), worldY(south) - worldY(north)) * 2 ** AREA_ZOOM;
  return {
    tile: tileAt([(west + east) / 2, (south + north) / 2], AREA_ZOOM),
    rings: Math.ceil((span / 2 + ROOM_FOR_DETOURS) / RING),
  };
}

export function createRouter({ events }: Pick<Context, 'events'>, streets: StreetStore) {
  const finders = new LRUCache<string, { findPath: PathFinder; ways: number }, Area>({
    maxSize: WAYS_IN_MEMORY,
    sizeCalculation: ({ ways }) => Math.min(ways + 10, WAYS_IN_MEMORY),
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: { tile, rings } }) {
      // A hair inside the rings' edge, which would otherwise touch one more row of squares.
      const box = tileBox(tile, rings * RING - 0.001);
      const lines = (await streets.around(box)).filter(isWalkable).flatMap((way) => way.lines);
      const origin = { lat: (box.south + box.north) / 2, lng: (box.west + box.east) / 2 };
      return { findPath: createPathFinder(lines, origin), ways: lines.length };
    },
  });
  onChange(events, 'streets_changed', () => finders.clear());

  async function finderFor(points: Point[]): Promise<PathFinder> {
    const area = areaHolding(points);
    if (area.rings > MOST_RINGS) return () => null;
    return (await finders.forceFetch(`${tileKey(area.tile)} ${area.rings}`, { context: area }))
      .findPath;
  }

  return {
    async route(from: Point, to: Point): Promise<Point[]> {
      const path = (await finderFor([from, to]))(from, to);
      if (!path) throw new Refusal('no_route');
      return path;
    },

    /** From the meeting point through each stop. A leg with no streets is a straight line. */
    async routeThrough(meet: Point, stops: Point[]): Promise<WalkRoute> {
      const places = [meet, ...stops].map(({ lat, lng }) => ({ lat, lng }));
      const findPath = await finderFor(places);
      const found = stops.map((stop, index) => findPath(places[index]!, stop));
      const legs = found.map((leg, index) => leg ?? places.slice(index, index + 2));
      const path = [places[0]!, ...legs.flatMap((leg) => leg.slice(1))];
      return {
        path,
        distanceM: Math.round(pathLengthM(path)),
        legsM: legs.map((leg) => Math.round(pathLengthM(leg))),
        followsStreets: !found.includes(null),
      };
    },

    async inShortestOrder<Stop extends Point>(meet: Point, stops: Stop[]): Promise<Stop[]> {
      const places = [meet, ...stops];
      const findPath = await finderFor(places);
      const metres = places.map(() => places.map(() => 0));
      for (const [a, from] of places.entries()) {
        for (const [b, to] of places.slice(0, a).entries()) {
          metres[a]![b] = metres[b]![a] = pathLengthM(findPath(from, to) ?? [from, to]);
          await letOthersRun();
        }
      }
      return shortestOrder(metres).map((place) => stops[place - 1]!);
    },
  };
}

export type StreetRouter = ReturnType<typeof createRouter>;
