import { readEnvironment } from '@frutear/server/config';
import { OperatorError } from '@frutear/server/errors';
import pg from 'pg';

const LOCAL_DATABASE = 'postgres://postgres@127.0.0.1:5432/frutear_dev';
const NO_SUCH_DATABASE = '3D000';

export const developmentDatabaseUrl = () => readEnvironment().DATABASE_URL || LOCAL_DATABASE;

export function siblingDatabaseUrl(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: name }).href;
}

export async function runSql(connectionString: string, text: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  const { pathname, host } = new URL(url);
  try {
    await runSql(url, 'select').catch(async (error: unknown) => {
      if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error;
      await runSql(
        siblingDatabaseUrl(url, 'postgres'),
        `create database ${pg.escapeIdentifier(decodeURIComponent(pathname.slice(1)))}`,
      );
    });
  } catch (error) {
    const fault = error instanceof pg.DatabaseError ? `says "${error.message}"` : 'does not answer';
    throw new OperatorError(
      `PostgreSQL at ${host} ${fault}: start it, or set DATABASE_URL to one that you can use.`,
    );
  }
}
