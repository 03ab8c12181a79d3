import type { Box } from '@frutear/core/geo';
import { eq } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { streetChunks, type StreetFeature } from '../../db/schema/geography';
import type { Context } from '../../services/context';
import { onChange } from '../../services/remember';
import { boundsOf, DETAIL_ZOOM, isArea, tileKey, tilesCovering } from './squares';

export interface StoredFeature extends StreetFeature {
  key: string;
  bounds: Box;
}

const POSITIONS_IN_MEMORY = 400_000;

export function createStreetStore({ db, events }: Pick<Context, 'db' | 'events'>) {
  const squares = new LRUCache<string, StoredFeature[]>({
    maxSize: POSITIONS_IN_MEMORY,
    sizeCalculation: (features) =>
      features.reduce((sum, { lines }) => sum + lines.flat().length, 10),
    ignoreFetchAbort: true,
    async fetchMethod(square) {
      const chunks = await db.select().from(streetChunks).where(eq(streetChunks.square, square));
      return chunks.flatMap(({ importId, features }) =>
        features.map(({ serial, kind, name, lines }) => ({
          kind,
          name,
          lines,
          key: `${importId} ${serial} ${isArea({ kind }) ? square : ''}`,
          bounds: boundsOf(lines),
        })),
      );
    },
  });
  onChange(events, 'streets_changed', () => squares.clear());

  return {
    /** Everything in the squares that the box touches, each way once. */
    async around(box: Box, zoom = DETAIL_ZOOM): Promise<StoredFeature[]> {
      const loaded = await Promise.all(
        tilesCovering(box, zoom).map((square) => squares.forceFetch(tileKey(square))),
      );
      return [...new Map(loaded.flat().map((feature) => [feature.key, feature])).values()];
    },
  };
}

export type StreetStore = ReturnType<typeof createStreetStore>;
