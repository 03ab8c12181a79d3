import { type ErrorReply, REFUSALS } from '@frutear/core/errors';
import type { ErrorRequestHandler } from 'express';
import { brokenConstraint, isOutage } from '../db/failures';
import { invalidField, Refusal } from '../errors';
import type { Log } from '../services/log';

function asRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  // Express and its body parser give their own refusals a status.
  const status = error instanceof Error && 'status' in error ? Number(error.status) : 500;
  if (status === 404) return new Refusal('not_found');
  if (status === 413) return new Refusal('too_large');
  if (status === 415) return new Refusal('unsupported_media');
  if (status < 500)
    return invalidField(error instanceof URIError ? 'path' : 'body', 'it could not be read');
  if (isOutage(error)) return new Refusal('unavailable');
  const accountWasJustDeleted = brokenConstraint(error)?.endsWith('_users_id_fk');
  return new Refusal(accountWasJustDeleted ? 'not_found' : 'internal');
}

export function answerRefusals(log: Log): ErrorRequestHandler {
  return (failure: unknown, req, res, _next) => {
    const { code, message, details } = asRefusal(failure);
    const [status] = REFUSALS[code];
    if (status >= 500 && !(failure instanceof Refusal)) {
      log.error(
        { failure, method: req.method, route: (req.route as { path: string } | undefined)?.path },
        'a request failed',
      );
    }
    if (res.headersSent) return void res.destroy();
    if (details.retryAfterS) res.set('Retry-After', String(details.retryAfterS));
    res.status(status).json({ error: { code, message, ...details } } satisfies ErrorReply);
  };
}
