import { newReport } from '@frutear/core/reports';
import { Router } from 'express';
import type { Modules } from '../modules';
import { blockWalker, listBlocked, unblockWalker } from '../modules/safety/blocks';
import { idIn, parse } from './requests';

export function reportRoutes({ report }: Modules) {
  return Router().post('/', async (req, res) => {
    await report(req.session.userId, parse(newReport, req.body));
    res.sendStatus(204);
  });
}

export function blockRoutes({ context }: Modules) {
  return Router()
    .get('/', async (req, res) => {
      res.json({ blocks: await listBlocked(context, req.session.userId) });
    })
    .put('/:id', async (req, res) => {
      await blockWalker(context, req.session.userId, idIn(req));
      res.sendStatus(204);
    })
    .delete('/:id', async (req, res) => {
      await unblockWalker(context, req.session.userId, idIn(req));
      res.sendStatus(204);
    });
}
