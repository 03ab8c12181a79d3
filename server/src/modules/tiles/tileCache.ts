import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { Context } from '../../services/context';
import type { SourceTile } from '../../services/tileSource';

export interface CachedTile extends SourceTile {
  expiresAtMs: number;
}

/** Tiles on disk, shared by every process. A disk that fails costs speed and nothing else. */
export function createTileCache({ config, log }: Context) {
  const folder = join(config.DATA_DIR, 'tiles');

  return {
    read: (name: string) =>
      readFile(join(folder, name))
        .then((bytes) => deserialize(bytes) as CachedTile)
        .catch(() => undefined),

    async write(name: string, tile: CachedTile) {
      const draft = join(folder, randomUUID());
      try {
        await mkdir(folder, { recursive: true });
        await writeFile(draft, serialize(tile));
        await rename(draft, join(folder, name));
      } catch (failure) {
        log.warn({ failure }, 'the tile cache cannot be written');
      }
    },

    /** Removes the oldest tiles until the rest fit in TILE_CACHE_MB. */
    async trim() {
      const files = [];
      for (const name of await readdir(folder).catch(() => [])) {
        const info = await stat(join(folder, name)).catch(() => undefined);
        if (info) files.push({ name, size: info.size, writtenMs: info.mtimeMs });
      }
      let room = config.TILE_CACHE_MB * 2 ** 20;
      for (const { name, size } of files.sort((a, b) => b.writtenMs - a.writtenMs)) {
        room -= size;
        if (room < 0) await rm(join(folder, name), { force: true });
      }
    },
  };
}
