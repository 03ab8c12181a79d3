import { groupByGrid, mergeCluster } from '@frutear/core/clusters';
import type { Box } from '@frutear/core/geo';
import type { TreeCluster } from '@frutear/core/trees';
import { and, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/connection';
import { trees, treeTallies } from '../../db/schema/trees';
import { boxWidth, cellsCovering, coverSize } from '../places/geohashCover';
import { partitionExcludedTrees } from '../visibility';
import { ALL_SPECIES, TALLY_LENGTHS } from './tallies';
import { ofSpecies, viewer } from './treeSql';

const MOST_CELLS = 1200;
const CLUSTERS_ALONG_A_VIEW = 9;

/** Counts the trees that a viewer sees in each geohash cell that touches a box. */
export function createCellCounter(db: Queryable) {
  const totalCounts = db
    .select({
      cell: treeTallies.cell,
      count: treeTallies.count,
      latSum: treeTallies.latSum,
      lngSum: treeTallies.lngSum,
    })
    .from(treeTallies)
    .where(
      sql`${treeTallies.kind} = any(${sql.placeholder('kinds')}) and ${treeTallies.cell} = any(${sql.placeholder('cells')})`,
    );
  const selectNegativeCounts = (condition: SQL) =>
    db
      .select({
        cell: sql<string>`left(${trees.geohash}, ${sql.placeholder('length')})`,
        count: sql<number>`-1`,
        latSum: sql<number>`-${trees.lat}`,
        lngSum: sql<number>`-${trees.lng}`,
      })
      .from(trees)
      .where(and(condition, ofSpecies));
  const { blocked, reportedOnly } = partitionExcludedTrees(viewer);
  const parts = totalCounts
    .unionAll(selectNegativeCounts(blocked))
    .unionAll(selectNegativeCounts(reportedOnly))
    .as('parts');
  const count = sql<number>`sum(${parts.count})::int`;
  const cellCounts = db
    .select({
      cell: parts.cell,
      count: sql`${count}`.as('count'),
      lat: sql`sum(${parts.latSum}) / ${count}`.as('lat'),
      lng: sql`sum(${parts.lngSum}) / ${count}`.as('lng'),
    })
    .from(parts)
    .groupBy(parts.cell)
    .having(sql`${count} > 0`)
    .as('cell_count');
  // Parsing one JSON value takes less event-loop time than mapping each row.
  const query = db
    .select({ cells: sql<(TreeCluster & { cell: string })[] | null>`json_agg(cell_count)` })
    .from(cellCounts)
    .prepare('tree_counts_by_cell');

  return async function countTreesByCell(viewerId: string, box: Box, speciesIds: string[] | null) {
    const length = TALLY_LENGTHS.findLast((candidate) => coverSize(box, candidate) <= MOST_CELLS)!;
    const [result] = await query.execute({
      viewerId,
      speciesIds,
      length,
      kinds: speciesIds ?? [ALL_SPECIES],
      cells: cellsCovering(box, length),
    });
    return result?.cells ?? [];
  };
}

export function clustersFor(box: Box, cells: TreeCluster[]): TreeCluster[] {
  const span = Math.max(boxWidth(box), box.north - box.south, 0.001);
  // A power of two, so that a small change in the view's size leaves the grid alone.
  const step = 2 ** Math.round(Math.log2(span / CLUSTERS_ALONG_A_VIEW));
  return groupByGrid(cells, step).map(mergeCluster);
}
