import { sql } from 'drizzle-orm';
import { Router } from 'express';
import { Refusal } from '../errors';
import type { Modules } from '../modules';

export function healthRoutes({ context }: Modules) {
  return Router().get('/', async (_req, res) => {
    await context.db.execute(sql`select`).catch(() => Promise.reject(new Refusal('unavailable')));
    res.json({ status: 'ok' });
  });
}
