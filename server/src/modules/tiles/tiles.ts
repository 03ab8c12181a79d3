import { hash } from 'node:crypto';
import { DAY_MS } from '@frutear/core/time';
import { streetImports } from '../../db/schema/geography';
import { Refusal } from '../../errors';
import type { Context } from '../../services/context';
import { rememberUntil } from '../../services/remember';
import type { SourceTile, TileAddress } from '../../services/tileSource';
import type { StreetStore } from '../streets/streetStore';
import { drawPixelTile, pixelate } from './pixelTiles';
import { createTileCache } from './tileCache';
import { featuresForTile } from './tileDrawing';

interface Asker {
  network: string;
  referer?: string;
}

const PIXEL_FRESHNESS_MS = 30 * DAY_MS;

export function createTiles(context: Context, streets: StreetStore) {
  const { db, events, clock, limits, tileSource, log } = context;
  const cache = createTileCache(context);
  const underway = new Map<string, Promise<Buffer>>();
  const streetsVersion = rememberUntil(events, 'streets_changed', async () => {
    const imports = await db.select().from(streetImports).orderBy(streetImports.id);
    return hash('sha1', JSON.stringify(imports)).slice(0, 10);
  });

  async function readOrMake(
    name: string,
    asker: Asker,
    make: (stale?: SourceTile) => Promise<SourceTile>,
  ) {
    const kept = await cache.read(name);
    if (kept && kept.expiresAtMs > clock.now().getTime()) return kept.png;
    try {
      await limits.uncachedTiles.spend(asker.network);
      const made = await make(kept);
      await cache.write(name, { ...made, expiresAtMs: clock.now().getTime() + made.freshForMs });
      return made.png;
    } catch (error) {
      if (kept) return kept.png;
      throw error;
    }
  }

  /** Many people asking for one tile cause one piece of work. */
  function cached(
    style: string,
    { z, x, y }: TileAddress,
    asker: Asker,
    make: Parameters<typeof readOrMake>[2],
  ) {
    const name = [style, z, x, y].join('-');
    const png =
      underway.get(name) ?? readOrMake(name, asker, make).finally(() => underway.delete(name));
    underway.set(name, png);
    return png;
  }

  const street = (tile: TileAddress, asker: Asker) =>
    cached('street', tile, asker, (stale) =>
      tileSource.fetch(tile, { referer: asker.referer, stale }).catch((failure: unknown) => {
        log.warn({ failure }, 'the tile source failed');
        throw new Refusal('unavailable', {}, 'The source of map tiles does not answer.');
      }),
    );

  const pixel = async (tile: TileAddress, asker: Asker) =>
    cached(`pixel-${await streetsVersion()}`, tile, asker, async () => {
      const features = await featuresForTile(streets, tile);
      const png =
        features.length > 0
          ? await drawPixelTile(tile, features)
          : await pixelate(await street(tile, asker));
      return { png, freshForMs: PIXEL_FRESHNESS_MS };
    });

  return { street, pixel, trimCache: cache.trim };
}

export type Tiles = ReturnType<typeof createTiles>;
