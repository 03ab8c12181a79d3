import { sql } from 'drizzle-orm';
import { type AnyPgColumn, customType, pgEnum, timestamp, uuid } from 'drizzle-orm/pg-core';

export const id = () => uuid().primaryKey().defaultRandom();
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Ordered by bytes in any database locale, so that a prefix is one range of an index. */
export const geohash = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

/** Reports make an item `hidden`, a moderator `removed`, and its own author `deleted`. */
export const contentStatus = pgEnum('content_status', ['visible', 'hidden', 'removed', 'deleted']);
export type ContentStatus = (typeof contentStatus.enumValues)[number];

export const onEarth = (lat: AnyPgColumn, lng: AnyPgColumn) =>
  sql`${lat} between -90 and 90 and ${lng} between -180 and 180`;
