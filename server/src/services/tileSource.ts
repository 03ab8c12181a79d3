import { DAY_MS, SECOND_MS } from '@frutear/core/time';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export interface SourceTile {
  png: Buffer;
  etag?: string;
  freshForMs: number;
}

export interface TileSource {
  /** `stale` is our expired copy, which the source may renew instead of sending the tile again. */
  fetch(tile: TileAddress, request: { referer?: string; stale?: SourceTile }): Promise<SourceTile>;
}

const FETCH_TIMEOUT_MS = 5000;
const DEFAULT_FRESHNESS_MS = 7 * DAY_MS;

/** Keeps OpenStreetMap's tile policy: it says who we are, passes the Referer on and revalidates. */
export function httpTileSource(template: string, contactUrl: string): TileSource {
  return {
    async fetch(tile, { referer, stale }) {
      const url = template.replace(/\{([zxy])\}/g, (_, part: keyof TileAddress) =>
        String(tile[part]),
      );
      const reply = await fetch(url, {
        signal: AbortSignal.timeout(FETCH_TIMEOUT_MS),
        headers: {
          'User-Agent': `Frutear/0.1 (+${contactUrl})`,
          ...(referer && { Referer: referer }),
          ...(stale?.etag && { 'If-None-Match': stale.etag }),
        },
      });
      const png = Buffer.from(await reply.arrayBuffer());
      const maxAge = /\bmax-age=(\d+)/.exec(reply.headers.get('cache-control') ?? '')?.[1];
      const freshForMs = maxAge ? Number(maxAge) * SECOND_MS : DEFAULT_FRESHNESS_MS;
      if (reply.status === 304 && stale) return { ...stale, freshForMs };
      if (!reply.ok || !reply.headers.get('content-type')?.startsWith('image/')) {
        throw Object.assign(new Error('The tile source sent no tile'), { code: reply.status });
      }
      return { png, etag: reply.headers.get('etag') ?? undefined, freshForMs };
    },
  };
}
