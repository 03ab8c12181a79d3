import { profileChange } from '@frutear/core/profile';
import { Router } from 'express';
import * as z from 'zod';
import type { Modules } from '../modules';
import { deleteAccount } from '../modules/accounts/deletion';
import { changeProfile, readProfile } from '../modules/accounts/profile';
import { cursorQuery, parse } from './requests';

const deletionRequest = z.object({ confirm: z.literal('DELETE') });
const listQuery = z.object({ cursor: cursorQuery, when: z.enum(['going', 'past']).optional() });

export function meRoutes({ context, photos, treeDetails, walkLists }: Modules) {
  return Router()
    .get('/', async (req, res) => {
      res.json(await readProfile(context, req.session.userId));
    })
    .patch('/', async (req, res) => {
      res.json(await changeProfile(context, req.session.userId, parse(profileChange, req.body)));
    })
    .delete('/', async (req, res) => {
      parse(deletionRequest, req.body);
      await deleteAccount(context, photos, req.session.userId);
      res.sendStatus(204);
    })
    .get('/trees', async (req, res) => {
      res.json(await treeDetails.markedBy(req.session.userId, parse(listQuery, req.query).cursor));
    })
    .get('/walks', async (req, res) => {
      const { when, cursor } = parse(listQuery, req.query);
      res.json(await walkLists.attendedBy(req.session.userId, when, cursor));
    });
}
