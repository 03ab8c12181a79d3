import { Router } from 'express';
import * as z from 'zod';
import { found } from '../errors';
import type { Modules } from '../modules';
import { networkOf } from './requests';

const whole = z
  .string()
  .regex(/^\d{1,7}$/)
  .transform(Number);
const tilePath = z
  .object({ style: z.enum(['pixel', 'street']), z: whole, x: whole, y: whole })
  .refine((tile) => tile.z <= 19 && Math.max(tile.x, tile.y) < 2 ** tile.z);

export function tileRoutes({ tiles }: Modules) {
  return Router().get('/:style/:z/:x/:y.png', async (req, res) => {
    const { style, ...tile } = found(tilePath.safeParse(req.params).data);
    // The origin alone: the rest of a Referer could tell the tile source which walk is open.
    const origin = URL.parse(req.get('Referer') ?? '')?.origin;
    try {
      const png = await tiles[style](tile, {
        network: networkOf(req),
        referer: origin && `${origin}/`,
      });
      res.set('Cache-Control', 'public, max-age=86400').type('png').send(png);
    } catch (error) {
      // The map on iOS would keep an error's body as the tile.
      if (!req.get('User-Agent')?.includes('CFNetwork')) throw error;
      res.destroy();
    }
  });
}
