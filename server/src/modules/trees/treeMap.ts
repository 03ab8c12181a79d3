import type { Box } from '@frutear/core/geo';
import { and, type SQL, sql } from 'drizzle-orm';
import { trees } from '../../db/schema/trees';
import type { Store } from '../../services/context';
import { cellsCovering, coverSize } from '../places/geohashCover';
import { treeVisibleTo } from '../visibility';
import { clustersFor, createCellCounter } from './clusters';
import {
  betweenLatitudes,
  CELL_LENGTH,
  fadedBefore,
  inCells,
  isFaded,
  ofSpecies,
  viewer,
} from './treeSql';

export const MOST_TREES_IN_A_REPLY = 500;
const MOST_CELLS_READ_BLIND = 40;

const west = sql`${sql.placeholder('west')}::float8`;
const east = sql`${sql.placeholder('east')}::float8`;
const betweenLongitudes = sql`case when ${west} <= ${east} then ${trees.lng} between ${west} and ${east}
  else ${trees.lng} >= ${west} or ${trees.lng} <= ${east} end`;

export function createTreeMap({ db, clock }: Store) {
  const countByCell = createCellCounter(db);

  const markersWhere = (inArea: SQL) =>
    db
      .select({
        id: trees.id,
        speciesId: sql`${trees.speciesId}`.as('speciesId'),
        lat: trees.lat,
        lng: trees.lng,
        setting: trees.setting,
        faded: sql`${isFaded}`.as('faded'),
      })
      .from(trees)
      .where(and(inArea, betweenLatitudes, betweenLongitudes, ofSpecies, treeVisibleTo(viewer)))
      .limit(MOST_TREES_IN_A_REPLY + 1)
      .as('marker');

  // PostgreSQL writes the JSON, which spares the one JavaScript thread from parsing and printing rows.
  const asJson = {
    count: sql<number>`count(*)::int`,
    json: sql<string>`coalesce(array_to_json(array_agg(marker))::text, '[]')`,
  };
  const markersInCells = db.select(asJson).from(markersWhere(inCells)).prepare('markers_in_cells');
  const markersUnderPrefixes = db
    .select(asJson)
    .from(sql`unnest(${sql.placeholder('cells')}::text[]) as prefix`)
    .crossJoinLateral(markersWhere(sql`${trees.cell} between prefix and prefix || '~'`))
    .prepare('markers_under_prefixes');

  /** The JSON of `TreesInView`: every tree in the box or, if there are too many, clusters of them all. */
  return async function treesInView(
    viewerId: string,
    box: Box,
    speciesIds: string[] | null,
  ): Promise<string> {
    async function listIfFew(query: typeof markersInCells, cells: string[]) {
      const [found] = await query.execute({
        ...box,
        viewerId,
        speciesIds,
        cells,
        fadedBefore: fadedBefore(clock.now()),
      });
      return found && found.count <= MOST_TREES_IN_A_REPLY
        ? `{"trees":${found.json},"clusters":[]}`
        : undefined;
    }

    const isSmall = coverSize(box, CELL_LENGTH) <= MOST_CELLS_READ_BLIND;
    const listed = isSmall && (await listIfFew(markersInCells, cellsCovering(box, CELL_LENGTH)));
    if (listed) return listed;

    const cells = await countByCell(viewerId, box, speciesIds);
    const isSparse = cells.reduce((sum, { count }) => sum + count, 0) <= MOST_TREES_IN_A_REPLY;
    const prefixes = () => [...new Set(cells.map(({ cell }) => cell.slice(0, CELL_LENGTH)))];
    return (
      (isSparse && (await listIfFew(markersUnderPrefixes, prefixes()))) ||
      JSON.stringify({ trees: [], clusters: clustersFor(box, cells) })
    );
  };
}
