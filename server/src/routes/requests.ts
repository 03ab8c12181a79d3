import { idField } from '@frutear/core/fields';
import express, { type Request, type RequestHandler } from 'express';
import ipaddr from 'ipaddr.js';
import * as z from 'zod';
import { invalidField, Refusal } from '../errors';
import { bearerToken, type Session, type Sessions } from '../modules/auth/sessions';

declare module 'express-serve-static-core' {
  interface Request {
    /** Set behind `requireSession`. */
    session: Session;
  }
}

export function requireSession(sessions: Sessions): RequestHandler {
  return async (req, _res, next) => {
    req.session = await sessions.authenticate(bearerToken(req.headers.authorization));
    next();
  };
}

const parseJson = express.json({ limit: '16kb' });

/** A body of another type is refused: left unread, it would pass for an edit that changes nothing. */
export const readJson: RequestHandler = (req, res, next) => {
  if (req.is('json') === false && req.get('Content-Length') !== '0')
    throw new Refusal('unsupported_media', {}, 'Send the body as application/json.');
  parseJson(req, res, next);
};

export function parse<Output>(schema: z.core.$ZodType<Output>, input: unknown): Output {
  const result = z.safeParse(schema, input ?? {});
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw invalidField(path.join('.') || 'body', message);
}

/** Something that is not an id names nothing. */
export function idIn(req: Request, parameter = 'id'): string {
  const { data } = idField.safeParse(req.params[parameter]);
  if (!data) throw new Refusal('not_found');
  return data;
}

export const cursorQuery = z
  .string()
  .transform((text): unknown => text.split('_'))
  .pipe(z.tuple([z.iso.datetime().regex(/^[12]/), z.guid()]))
  .optional();

/** The caller's address, or for IPv6 its /64, all of which one household holds. */
export function networkOf({ ip = '' }: Request): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}
