import { boxAround, type Point } from '@frutear/core/geo';
import type { SeasonNearby } from '@frutear/core/species';
import { DAY_MS } from '@frutear/core/time';
import { stopObstacle } from '@frutear/core/walkRules';
import { type OfferedTrees, WALK_LIMITS } from '@frutear/core/walks';
import { and, ne, sql } from 'drizzle-orm';
import { trees } from '../../db/schema/trees';
import type { Store } from '../../services/context';
import { cellsCovering } from '../places/geohashCover';
import { centreParameters, metresFrom } from '../places/groundSql';
import { monthAt } from '../places/localTime';
import type { Places } from '../places/places';
import type { Catalogue } from '../species/catalogue';
import { treeOnMap, treeVisibleTo } from '../visibility';
import { betweenLatitudes, CELL_LENGTH, inCells, ofSpecies, viewer } from './treeSql';

const TREES_OFFERED = 60;

const centre = {
  lat: sql.placeholder('lat'),
  lng: sql.placeholder('lng'),
  lngScale: sql.placeholder('lngScale'),
};
const metres = metresFrom(centre, trees.lat, trees.lng);

/** With `circle`'s parameters. */
export const inCircle = and(
  inCells,
  betweenLatitudes,
  sql`${metres} <= ${sql.placeholder('radiusM')}`,
);
export const nearestFirst = metres;

export function circle(point: Point, radiusM: number) {
  const box = boxAround(point, radiusM);
  return { ...centreParameters(point), ...box, radiusM, cells: cellsCovering(box, CELL_LENGTH) };
}

export function createNearbyTrees({ db, clock }: Store, catalogue: Catalogue, places: Places) {
  const seenInCircle = and(ofSpecies, inCircle, treeVisibleTo(viewer));

  const countsBySpecies = db
    .select({
      speciesId: trees.speciesId,
      count: sql<number>`count(*)::int`,
      nearestM: sql<number>`round(min(${metres}))`,
    })
    .from(trees)
    .where(seenInCircle)
    .groupBy(trees.speciesId)
    .prepare('season_counts');

  const nearestPublic = db
    .select({
      treeId: trees.id,
      speciesId: trees.speciesId,
      lat: trees.lat,
      lng: trees.lng,
      setting: trees.setting,
      lastConfirmedAt: trees.lastConfirmedAt,
      distanceM: sql<number>`round(${metres})`.as('distance_m'),
    })
    .from(trees)
    .where(and(seenInCircle, ne(trees.setting, 'private')))
    .orderBy(sql`distance_m`)
    .limit(TREES_OFFERED)
    .prepare('nearest_public_trees');

  const anyPrivate = db
    .select({ id: trees.id })
    .from(trees)
    .where(and(inCircle, treeOnMap, sql`${trees.setting} = 'private'`))
    .prepare('private_trees_near');

  /** A dense neighbourhood fills the list close by, so the whole 5 km is read only where it must be. */
  async function nearestStops(viewerId: string, meet: Point, speciesIds: string[] | null) {
    const within = (radiusM: number) =>
      nearestPublic.execute({ ...circle(meet, radiusM), viewerId, speciesIds });
    const close = await within(WALK_LIMITS.stopWithinM / 5);
    return close.length === TREES_OFFERED ? close : within(WALK_LIMITS.stopWithinM);
  }

  return {
    async season(viewerId: string, point: Point, radiusM: number): Promise<SeasonNearby> {
      const month = monthAt(point, clock.now());
      const species = await countsBySpecies.execute({
        ...circle(point, radiusM),
        viewerId,
        speciesIds: await catalogue.idsInSeason(month),
      });
      return {
        city: await places.cityAt(point),
        month,
        species: species.sort((a, b) => a.nearestM - b.nearestM),
      };
    },

    async offerStops(viewerId: string, meet: Point, month: number): Promise<OfferedTrees> {
      const { byId } = await catalogue.current();
      const offered = (await nearestStops(viewerId, meet, await catalogue.idsInSeason(month)))
        .filter((tree) => !stopObstacle(tree, byId.get(tree.speciesId), meet, month))
        .map(({ lastConfirmedAt, ...tree }) => ({
          ...tree,
          confirmedDaysAgo: Math.floor(
            (clock.now().getTime() - lastConfirmedAt.getTime()) / DAY_MS,
          ),
        }));
      if (offered.length > 0) return { trees: offered, shortage: null };
      const outOfSeason = await nearestStops(viewerId, meet, null);
      return { trees: [], shortage: outOfSeason.length > 0 ? 'none_in_season' : 'no_public_trees' };
    },

    /** Whoever asks: blocking a tree's author does not make their neighbour's gate a meeting point. */
    async isBesidePrivateTree(point: Point): Promise<boolean> {
      return (await anyPrivate.execute(circle(point, WALK_LIMITS.clearOfPrivateTreeM))).length > 0;
    },
  };
}

export type NearbyTrees = ReturnType<typeof createNearbyTrees>;
