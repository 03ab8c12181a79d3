import { asc, desc, sql } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';

/** The time and id of the last row that the caller has. */
export type Cursor = [string, string];

/** Pages by a time and an id, so that a new row never shifts the pages after it. */
export function pagedBy(
  time: AnyPgColumn,
  id: AnyPgColumn,
  order: 'oldest' | 'newest',
  cursor: Cursor | undefined,
) {
  const beyond = order === 'oldest' ? sql`>` : sql`<`;
  return {
    where: cursor && sql`(${time}, ${id}) ${beyond} (${cursor[0]}, ${cursor[1]})`,
    orderBy: [time, id].map(order === 'oldest' ? asc : desc),
  };
}

/** `rows` holds one more than `size` if another page follows. */
export function cutPage<Row extends { id: string }>(
  rows: Row[],
  size: number,
  timeOf: (row: Row) => Date,
) {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return {
    rows: rows.slice(0, size),
    next: last ? `${timeOf(last).toISOString()}_${last.id}` : null,
  };
}
