import { MINUTE_MS } from '@frutear/core/time';
import type { StreetStore } from '@frutear/server/modules/streets/streetStore';
import {
  drawTile,
  featuresForTile,
  type TilePaints,
} from '@frutear/server/modules/tiles/tileDrawing';
import type { TileSource } from '@frutear/server/services/tileSource';
import sharp from 'sharp';

const PAINTS: TilePaints = {
  defs: '',
  ground: '#EEEAE2',
  park: '#C8EBBE',
  water: '#AAD3DF',
  river: '#AAD3DF',
  path: '#E3C9BC',
  street: '#FFFFFF',
  farStreet: '#FFFFFF',
  avenue: '#FCD6A4',
  kerb: '#D5D0C6',
};

/** Stands in for OpenStreetMap's tile server, by drawing the imported streets in its manner. */
export function drawnTileSource(streets: () => StreetStore): TileSource {
  return {
    async fetch(tile) {
      const svg = drawTile(
        tile,
        await featuresForTile(streets(), tile),
        PAINTS,
        'width="256" height="256"',
      );
      return { png: await sharp(svg).png().toBuffer(), freshForMs: MINUTE_MS };
    },
  };
}
