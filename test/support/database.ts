import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  developmentDatabaseUrl,
  runSql,
  siblingDatabaseUrl,
} from '../../dev/database';

export async function createTestDatabase() {
  const name = `frutear_test_${randomUUID().slice(0, 8)}`;
  const url = siblingDatabaseUrl(developmentDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  const sql = (text, values?) => runSql(url, text, values);
  const fromOutside = (text) => runSql(siblingDatabaseUrl(url, 'postgres'), text);

  return {
    name,
    url,
    sql,
    fromOutside,
    /** Every row of every table, the job queue's included, as text. */
    async dump() {
      const tables =
        await sql(`select query_to_xml(format('select * from %I.%I', schemaname, tablename), false, false, '') as rows
        from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`);
      return tables.map(({ rows }) => rows).join('\n');
    },
    drop: () => fromOutside(`drop database ${name} with (force)`),
  };
}
