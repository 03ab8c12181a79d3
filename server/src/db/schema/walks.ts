import type { Notice, WaveCode } from '@frutear/core/messages';
import type { WalkRoute } from '@frutear/core/walks';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  json,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { creditedToUser, ownedByUser } from './accounts';
import { contentStatus, geohash, id, instant, onEarth } from './columns';
import { trees } from './trees';

export const walks = pgTable(
  'walks',
  {
    id: id(),
    organiserId: creditedToUser(),
    title: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    cancelledAt: instant(),
    meetLat: doublePrecision().notNull(),
    meetLng: doublePrecision().notNull(),
    meetCell: geohash().notNull(),
    meetNote: text(),
    timeZone: text().notNull(),
    distanceM: integer().notNull(),
    capacity: integer().notNull(),
    /** Moderation only. Scheduled, live and ended are read off the clock. */
    status: contentStatus().notNull().default('visible'),
    revision: integer().notNull().default(0),
    lastSeq: integer().notNull().default(0),
    /** The start time that the reminder went out for. */
    remindedFor: instant(),
    clientId: text(),
    createdAt: instant().notNull(),
  },
  (walk) => [
    index('walks_by_place').on(walk.meetCell, walk.startsAt),
    index('walks_by_start').on(walk.startsAt, walk.id),
    uniqueIndex('walks_by_organiser').on(walk.organiserId, walk.clientId),
    check('walks_title_length', sql`char_length(${walk.title}) between 1 and 60`),
    check('walks_capacity', sql`${walk.capacity} between 2 and 30`),
    check('walks_duration', sql`${walk.endsAt} - ${walk.startsAt} between '0' and '4 hours'`),
    check('walks_on_earth', onEarth(walk.meetLat, walk.meetLng)),
  ],
);
export type WalkRow = typeof walks.$inferSelect;

const partOfWalk = () =>
  uuid()
    .notNull()
    .references(() => walks.id, { onDelete: 'cascade' });

export const walkStops = pgTable(
  'walk_stops',
  {
    walkId: partOfWalk(),
    treeId: uuid()
      .notNull()
      .references(() => trees.id),
    position: integer().notNull(),
  },
  (stop) => [
    primaryKey({ columns: [stop.walkId, stop.treeId] }),
    check('walk_stops_position', sql`${stop.position} between 0 and 14`),
  ],
);

export const walkRoutes = pgTable('walk_routes', {
  walkId: partOfWalk().primaryKey(),
  /** The stops that the path passes. A viewer who sees other stops gets another path. */
  treeIds: uuid().array().notNull(),
  route: json().$type<WalkRoute>().notNull(),
});

export const attendance = pgTable(
  'attendance',
  {
    walkId: partOfWalk(),
    userId: ownedByUser().notNull(),
    sharing: boolean().notNull().default(false),
    readSeq: integer().notNull().default(0),
    joinedAt: instant().notNull(),
  },
  (seat) => [
    primaryKey({ columns: [seat.walkId, seat.userId] }),
    index('attendance_by_user').on(seat.userId),
  ],
);

/** Who was once in a walk: they can still be blocked, and if removed they cannot rejoin. */
export const departures = pgTable(
  'departures',
  { walkId: partOfWalk(), userId: ownedByUser().notNull(), removed: boolean().notNull() },
  (departure) => [primaryKey({ columns: [departure.userId, departure.walkId] })],
);

export const messageKind = pgEnum('message_kind', ['text', 'wave', 'notice']);

export const messages = pgTable(
  'messages',
  {
    id: id(),
    walkId: partOfWalk(),
    seq: integer().notNull(),
    userId: ownedByUser(),
    kind: messageKind().notNull(),
    text: text(),
    waveCode: text().$type<WaveCode>(),
    notice: jsonb().$type<Notice>(),
    status: contentStatus().notNull().default('visible'),
    clientId: text(),
    createdAt: instant().notNull(),
  },
  (message) => [
    uniqueIndex('messages_in_order').on(message.walkId, message.seq),
    uniqueIndex('messages_by_client_id').on(message.userId, message.walkId, message.clientId),
    check('messages_text_length', sql`char_length(${message.text}) between 1 and 280`),
  ],
);
