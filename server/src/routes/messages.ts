import { queryNumber } from '@frutear/core/fields';
import { newMessage } from '@frutear/core/messages';
import { Router } from 'express';
import * as z from 'zod';
import type { Modules } from '../modules';
import { idIn, parse } from './requests';

const seq = z.int32().min(0);
const pageQuery = z.object({
  after: z.optional(queryNumber(seq)),
  before: z.optional(queryNumber(seq)),
});
const readRequest = z.object({ seq });

export function messageRoutes({ threads }: Modules) {
  return Router({ mergeParams: true })
    .get('/', async (req, res) => {
      res.json(await threads.page(req.session.userId, idIn(req), parse(pageQuery, req.query)));
    })
    .post('/', async (req, res) => {
      res
        .status(201)
        .json(await threads.post(req.session.userId, idIn(req), parse(newMessage, req.body)));
    })
    .put('/read', async (req, res) => {
      await threads.markRead(req.session.userId, idIn(req), parse(readRequest, req.body).seq);
      res.sendStatus(204);
    })
    .delete('/:messageId', async (req, res) => {
      await threads.remove(req.session.userId, idIn(req), idIn(req, 'messageId'));
      res.sendStatus(204);
    });
}
