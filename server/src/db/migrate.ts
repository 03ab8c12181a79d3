import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import catalogue from './catalogue.json' with { type: 'json' };
import { drizzleOn } from './connection';
import { species } from './schema/species';

const migrationsFolder = fileURLToPath(new URL('migrations', import.meta.url));

/** Brings the tables up to date, then runs `alongside`. Processes that start together take turns. */
export async function migrateDatabase(
  pool: pg.Pool,
  alongside: () => Promise<void>,
): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('frutear migrations'))");
    const db = drizzleOn(client);
    await migrate(db, { migrationsFolder });
    // A species that is already there may hold a moderator's corrections.
    await db.insert(species).values(catalogue).onConflictDoNothing();
    await alongside();
  } finally {
    // Closing the connection frees the lock.
    client.release(true);
  }
}
