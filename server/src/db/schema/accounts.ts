import type { Avatar } from '@frutear/core/avatar';
import { LOCALES } from '@frutear/core/locale';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
  varchar,
} from 'drizzle-orm/pg-core';
import { geohash, id, instant } from './columns';

export const locale = pgEnum('locale', LOCALES);

export const users = pgTable(
  'users',
  {
    id: id(),
    email: text().notNull().unique(),
    nickname: text().notNull(),
    avatar: jsonb().$type<Avatar>(),
    locale: locale().notNull(),
    showInCount: boolean().notNull().default(false),
    walkEmails: boolean().notNull().default(true),
    suspendedAt: instant(),
    createdAt: instant().notNull(),
  },
  (user) => [
    check('users_email_lower_case', sql`${user.email} = lower(${user.email})`),
    check('users_nickname_length', sql`char_length(${user.nickname}) between 2 and 24`),
  ],
);

/** A row that goes when the account does. */
export const ownedByUser = () => uuid().references(() => users.id, { onDelete: 'cascade' });
/** A row that outlives the account, without its name. */
export const creditedToUser = () => uuid().references(() => users.id, { onDelete: 'set null' });

export const sessions = pgTable(
  'sessions',
  {
    id: id(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: ownedByUser().notNull(),
    lastUsedAt: instant().notNull(),
  },
  (session) => [index('sessions_by_user').on(session.userId)],
);

export const loginCodes = pgTable(
  'login_codes',
  {
    /** An HMAC: an address that never signs in is never stored. */
    emailKey: text().primaryKey(),
    /** Null until the first mail has gone out. */
    codeHash: text(),
    attempts: integer().notNull().default(0),
    locale: locale().notNull(),
    expiresAt: instant().notNull(),
    resendAt: instant().notNull(),
  },
  (code) => [check('login_codes_attempts', sql`${code.attempts} between 0 and 5`)],
);

/** The table that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const areaVisits = pgTable(
  'area_visits',
  { userId: ownedByUser().primaryKey(), geohash: geohash().notNull(), seenAt: instant().notNull() },
  (visit) => [
    index('area_visits_by_area').on(visit.geohash, visit.seenAt),
    check('area_visits_coarse', sql`char_length(${visit.geohash}) = 5`),
  ],
);
