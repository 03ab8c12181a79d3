import { pointQuery, queryNumber } from '@frutear/core/fields';
import { nameSuggestion, SEASON_RADIUS_M } from '@frutear/core/species';
import { Router } from 'express';
import * as z from 'zod';
import type { Modules } from '../modules';
import { parse } from './requests';

const seasonQuery = z.object({
  ...pointQuery,
  radiusM: z.optional(queryNumber(z.number().positive().max(SEASON_RADIUS_M.max))),
});

export function speciesRoutes({ catalogue }: Modules) {
  return Router()
    .get('/', async (req, res) => {
      const { json, etag } = await catalogue.current();
      res.set({ ETag: etag, 'Cache-Control': 'private, no-cache' });
      // Not req.fresh, which the no-cache header that fetch adds to conditional requests defeats.
      if (req.get('If-None-Match')?.includes(etag)) res.sendStatus(304);
      else res.type('json').send(json);
    })
    .post('/:id/name-suggestions', async (req, res) => {
      res
        .status(201)
        .json(
          await catalogue.suggestName(
            req.session.userId,
            req.params.id,
            parse(nameSuggestion, req.body),
          ),
        );
    });
}

export function seasonRoutes({ nearbyTrees }: Modules) {
  return Router().get('/', async (req, res) => {
    const { radiusM = SEASON_RADIUS_M.usual, ...point } = parse(seasonQuery, req.query);
    res.json(await nearbyTrees.season(req.session.userId, point, radiusM));
  });
}
