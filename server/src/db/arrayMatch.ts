import { sql, type SQLWrapper } from 'drizzle-orm';

/**
 * `column = any(placeholder)` for a text array in a prepared statement. The subquery hides the
 * array's length from the planner, which would otherwise replan every execution with a short array.
 */
export function matchAnyText(column: SQLWrapper, placeholderName: string) {
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::text[])::text[])`;
}
