import type { Stop, StopTree } from '@frutear/core/walks';
import { and, inArray } from 'drizzle-orm';
import type { Queryable } from '../../db/connection';
import { trees } from '../../db/schema/trees';
import { treeVisibleTo } from '../visibility';

export const stopColumns = {
  treeId: trees.id,
  speciesId: trees.speciesId,
  lat: trees.lat,
  lng: trees.lng,
  setting: trees.setting,
};

/** A tree that the viewer may not see keeps its turn in the walk, and gives away nothing else. */
export function toStop(treeId: string, tree: StopTree | null | undefined): Stop {
  return tree ? { ...tree, available: true } : { treeId, available: false };
}

export async function readStops(
  db: Queryable,
  viewerId: string,
  treeIds: string[],
): Promise<Stop[]> {
  const seen = await db
    .select(stopColumns)
    .from(trees)
    .where(and(inArray(trees.id, treeIds), treeVisibleTo(viewerId)));
  return treeIds.map((treeId) =>
    toStop(
      treeId,
      seen.find((tree) => tree.treeId === treeId),
    ),
  );
}
