import { boxQuery, pointField, pointQuery } from '@frutear/core/fields';
import { Router } from 'express';
import * as z from 'zod';
import type { Modules } from '../modules';
import { streetNamesIn } from '../modules/streets/streetNames';
import { parse } from './requests';

const routeRequest = z.object({ from: pointField, to: pointField });
const namesQuery = z.object({ bbox: boxQuery });
const placeQuery = z.object({
  ...pointQuery,
  localTime: z.iso
    .datetime({ local: true, precision: -1 })
    .regex(/^2.*\d$/)
    .optional(),
});

export function pathRoutes({ streetRouter }: Modules) {
  return Router().post('/', async (req, res) => {
    const { from, to } = parse(routeRequest, req.body);
    res.json(await streetRouter.route(from, to));
  });
}

export function streetNameRoutes({ streets }: Modules) {
  return Router().get('/', async (req, res) => {
    res.json({ names: await streetNamesIn(streets, parse(namesQuery, req.query).bbox) });
  });
}

export function placeRoutes({ places }: Modules) {
  return Router().get('/', async (req, res) => {
    const { localTime, ...point } = parse(placeQuery, req.query);
    res.json(await places.describe(point, localTime));
  });
}
