import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import { isDeadlock } from './failures';

export type Queryable = Omit<NodePgDatabase, 'transaction'>;

/** `client` lets pg-boss queue a job inside the same transaction. */
export type Transaction = Queryable & { client: pg.PoolClient };

const CONNECT_TIMEOUT_MS = 5000;

export const drizzleOn = (client: pg.Pool | pg.PoolClient) =>
  drizzle({ client, casing: 'snake_case' });

export function connectionOptions(connectionString: string): pg.ClientConfig {
  return {
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'frutear',
  };
}

export function openDatabase(url: string, onError: (error: Error) => void) {
  const pool = new pg.Pool({ ...connectionOptions(url), max: 10, idleTimeoutMillis: 60_000 });
  // The pool listens only to idle clients, and an unheard error would end the process.
  pool.on('connect', (client) => client.on('error', onError));
  pool.on('error', () => undefined);

  /**
   * Inside `work`, query through `tx` alone: waiting for a second connection can exhaust the pool.
   * After a deadlock, `work` runs again.
   */
  async function transaction<Result>(
    work: (tx: Transaction) => Promise<Result>,
    triesLeft = 3,
  ): Promise<Result> {
    // Checked out here because Drizzle never releases a client whose BEGIN fails.
    const client = await pool.connect();
    try {
      return await drizzleOn(client).transaction((tx) => work(Object.assign(tx, { client })));
    } catch (error) {
      if (!isDeadlock(error) || triesLeft === 1) throw error;
    } finally {
      client.release();
    }
    return transaction(work, triesLeft - 1);
  }

  const db: Queryable = drizzleOn(pool);
  return { pool, db, transaction };
}

export type Database = ReturnType<typeof openDatabase>;
