import { gpsFix } from '@frutear/core/confirmation';
import { boxQuery, geohashField } from '@frutear/core/fields';
import type { Box } from '@frutear/core/geo';
import { newTree, treeChange } from '@frutear/core/trees';
import { Router } from 'express';
import ngeohash from 'ngeohash';
import * as z from 'zod';
import { invalidField } from '../errors';
import type { Modules } from '../modules';
import { idIn, parse } from './requests';

function geohashBox(geohash: string): Box {
  const [south, west, north, east] = ngeohash.decode_bbox(geohash);
  return { south, west, north, east };
}

const viewQuery = z.object({
  bbox: z.optional(boxQuery),
  geohash: z.optional(geohashField),
  species: z
    .string()
    .regex(/^[a-z ,-]{0,1000}$/i, 'expected species ids with commas between them')
    .optional(),
});

export function treeRoutes({ trees, treeDetails, treesInView }: Modules) {
  return Router()
    .get('/', async (req, res) => {
      const { bbox, geohash, species = '' } = parse(viewQuery, req.query);
      const box = geohash ? geohashBox(geohash) : bbox;
      if (!box || (bbox && geohash)) throw invalidField('bbox', 'expected either bbox or geohash');
      res
        .type('json')
        .send(await treesInView(req.session.userId, box, species.toLowerCase().match(/[a-z-]+/g)));
    })
    .post('/', async (req, res) => {
      res.status(201).json(await trees.mark(req.session.userId, parse(newTree, req.body)));
    })
    .get('/:id', async (req, res) => {
      res.json(await treeDetails.one(req.session.userId, idIn(req)));
    })
    .patch('/:id', async (req, res) => {
      res.json(
        await trees.setPhoto(req.session.userId, idIn(req), parse(treeChange, req.body).photoUrl),
      );
    })
    .delete('/:id', async (req, res) => {
      await trees.remove(req.session.userId, idIn(req));
      res.sendStatus(204);
    })
    .post('/:id/confirmations', async (req, res) => {
      res
        .status(201)
        .json(await trees.confirm(req.session.userId, idIn(req), parse(gpsFix, req.body)));
    });
}
