import type { Config } from '../config';
import { type Database, openDatabase } from '../db/connection';
import { isOutage, unwrapped } from '../db/failures';
import { migrateDatabase } from '../db/migrate';
import { OperatorError } from '../errors';
import type { Clock } from './clock';
import type { Events } from './events';
import { createJobs, type Jobs } from './jobs';
import type { Limits } from './limits';
import type { Log } from './log';
import type { Mailer } from './mailer';
import type { TileSource } from './tileSource';

/** The server's outside world, which an entry point hands in. */
export interface Services {
  mailer: Mailer;
  tileSource: TileSource;
  clock: Clock;
  log: Log;
}

/** All that the console needs, and the part of the server's context that changes data. */
export interface Store extends Database {
  jobs: Jobs;
  clock: Clock;
  close(): Promise<void>;
}

export interface Context extends Store, Services {
  config: Config;
  events: Events;
  isHearing(): boolean;
  limits: Limits;
  /** An HMAC under SECRET_KEY. */
  keyOf(text: string): string;
}

export async function openStore(
  url: string,
  { clock, log }: Pick<Services, 'clock' | 'log'>,
  role: 'server' | 'console',
): Promise<Store> {
  const database = openDatabase(url, (failure) =>
    log.warn({ failure }, 'lost a database connection'),
  );
  const jobs = createJobs(database.pool, log, { supervise: role === 'server' });
  try {
    await migrateDatabase(database.pool, jobs.start);
  } catch (error) {
    await database.pool.end();
    if (!isOutage(error)) throw error;
    throw new OperatorError(
      `PostgreSQL does not answer at DATABASE_URL (${String(unwrapped(error))}).`,
    );
  }
  return {
    ...database,
    jobs,
    clock,
    async close() {
      await jobs.stop();
      await database.pool.end();
    },
  };
}
