import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/connection';
import type { ContentStatus } from '../../db/schema/columns';
import { trees, treeTallies } from '../../db/schema/trees';
import { publish } from '../../services/events';

export const ALL_SPECIES = '*';
export const TALLY_LENGTHS = [2, 3, 4, 5, 6, 7];

export type TreeRow = typeof trees.$inferSelect;

export async function addToTallies(tx: Transaction, tree: TreeRow, count: 1 | -1) {
  const rows = [ALL_SPECIES, tree.speciesId].flatMap((kind) =>
    TALLY_LENGTHS.map((length) => ({
      kind,
      cell: tree.geohash.slice(0, length),
      count,
      latSum: tree.lat * count,
      lngSum: tree.lng * count,
    })),
  );
  await tx
    .insert(treeTallies)
    .values(rows)
    .onConflictDoUpdate({
      target: [treeTallies.kind, treeTallies.cell],
      set: {
        count: sql`${treeTallies.count} + excluded.count`,
        latSum: sql`${treeTallies.latSum} + excluded.lat_sum`,
        lngSum: sql`${treeTallies.lngSum} + excluded.lng_sum`,
      },
    });
}

/** The only way that a tree's status changes, so the tallies never count a tree that is off the map. */
export async function setTreeStatus(tx: Transaction, treeId: string, status: ContentStatus) {
  const [tree] = await tx.select().from(trees).where(eq(trees.id, treeId)).for('no key update');
  if (!tree) return;
  await tx.update(trees).set({ status }).where(eq(trees.id, treeId));
  if ((tree.status === 'visible') === (status === 'visible')) return;
  await addToTallies(tx, tree, status === 'visible' ? 1 : -1);
  await publish(tx, 'tree_changed', { treeId });
}
