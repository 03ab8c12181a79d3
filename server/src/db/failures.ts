import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

const OUTAGE_CODE =
  /^(08|53|57P|55000|3D000|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))/;
const OUTAGE_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* is not queryable)/;

/** PostgreSQL's own error. Drizzle's wrapper holds every query parameter in its message. */
export function unwrapped(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

export function isOutage(error: unknown): boolean {
  const cause = unwrapped(error);
  if (!(cause instanceof Error)) return false;
  return 'code' in cause
    ? OUTAGE_CODE.test(String(cause.code))
    : OUTAGE_MESSAGE.test(cause.message);
}

export function brokenConstraint(error: unknown): string | undefined {
  const cause = unwrapped(error);
  return cause instanceof pg.DatabaseError ? cause.constraint : undefined;
}

export function isDeadlock(error: unknown): boolean {
  const cause = unwrapped(error);
  return cause instanceof pg.DatabaseError && cause.code === '40P01';
}
