import { pointField, pointQuery, queryNumber } from '@frutear/core/fields';
import { sharingChange } from '@frutear/core/presence';
import { newWalk, routePlanRequest, walkChange } from '@frutear/core/walks';
import { type Request, Router } from 'express';
import * as z from 'zod';
import type { Modules } from '../modules';
import { setSharing } from '../modules/presence/sharing';
import { calendarFile } from '../modules/walks/calendar';
import { cancelWalk, endWalkEarly } from '../modules/walks/organising';
import { joinWalk, leaveWalk, removeAttendee } from '../modules/walks/seats';
import { cursorQuery, idIn, parse } from './requests';

const month = z.int().min(1).max(12);
const nearbyQuery = z.object({ ...pointQuery, cursor: cursorQuery });
const offerQuery = z.object({ ...pointQuery, month: queryNumber(month) });
const suggestionRequest = z.object({ meet: pointField, month });

export function walkRoutes({ context, walkLists, walkPlanning, walkViews }: Modules) {
  const walkAsItIsNow = (req: Request) => walkViews.detail(req.session.userId, idIn(req));

  return Router()
    .get('/', async (req, res) => {
      const { cursor, ...point } = parse(nearbyQuery, req.query);
      res.json(await walkLists.nearby(req.session.userId, point, cursor));
    })
    .post('/', async (req, res) => {
      const { clientId, ...plan } = parse(newWalk, req.body);
      const walkId = await walkPlanning.create(req.session.userId, plan, clientId);
      res.status(201).json(await walkViews.detail(req.session.userId, walkId));
    })
    .get('/:id', async (req, res) => {
      res.json(await walkAsItIsNow(req));
    })
    .patch('/:id', async (req, res) => {
      await walkPlanning.edit(req.session.userId, idIn(req), parse(walkChange, req.body));
      res.json(await walkAsItIsNow(req));
    })
    .post('/:id/cancel', async (req, res) => {
      await cancelWalk(context, req.session.userId, idIn(req));
      res.json(await walkAsItIsNow(req));
    })
    .post('/:id/end', async (req, res) => {
      await endWalkEarly(context, req.session.userId, idIn(req));
      res.json(await walkAsItIsNow(req));
    })
    .put('/:id/attendance', async (req, res) => {
      await joinWalk(context, req.session.userId, idIn(req));
      res.json(await walkAsItIsNow(req));
    })
    .delete('/:id/attendance', async (req, res) => {
      await leaveWalk(context, req.session.userId, idIn(req));
      res.sendStatus(204);
    })
    .delete('/:id/attendees/:userId', async (req, res) => {
      await removeAttendee(context, req.session.userId, idIn(req), idIn(req, 'userId'));
      res.sendStatus(204);
    })
    .put('/:id/sharing', async (req, res) => {
      await setSharing(
        context,
        req.session.userId,
        idIn(req),
        parse(sharingChange, req.body).sharing,
      );
      res.sendStatus(204);
    })
    .get('/:id/calendar.ics', async (req, res) => {
      const file = await calendarFile(context, req.session.userId, idIn(req));
      res.attachment('frutear.ics').send(file);
    });
}

export function planningRoutes({ nearbyTrees, routePlanner }: Modules) {
  return Router()
    .get('/trees', async (req, res) => {
      const { lat, lng, month } = parse(offerQuery, req.query);
      res.json(await nearbyTrees.offerStops(req.session.userId, { lat, lng }, month));
    })
    .post('/route', async (req, res) => {
      const { meet, treeIds, shortest } = parse(routePlanRequest, req.body);
      res.json(await routePlanner.preview(req.session.userId, meet, treeIds, shortest));
    })
    .post('/suggestion', async (req, res) => {
      const { meet, month } = parse(suggestionRequest, req.body);
      res.json(await routePlanner.suggest(req.session.userId, meet, month));
    });
}
