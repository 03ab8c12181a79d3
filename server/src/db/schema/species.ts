import type { Locale } from '@frutear/core/locale';
import type { RegionalName } from '@frutear/core/species';
import { sql } from 'drizzle-orm';
import {
  boolean,
  char,
  check,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import { creditedToUser } from './accounts';
import { id, instant } from './columns';

export const species = pgTable(
  'species',
  {
    id: text().primaryKey(),
    names: jsonb().$type<Record<Locale, string>>().notNull(),
    scientificName: text().notNull(),
    letter: char({ length: 1 }).notNull(),
    regionalNames: jsonb().$type<RegionalName[]>().notNull(),
    seasonMonths: integer().array().notNull(),
    caution: jsonb().$type<Record<Locale, string>>(),
    active: boolean().notNull().default(true),
  },
  (row) => [check('species_months', sql`${row.seasonMonths} <@ '{1,2,3,4,5,6,7,8,9,10,11,12}'`)],
);

export const suggestionStatus = pgEnum('suggestion_status', ['pending', 'accepted', 'rejected']);

export const nameSuggestions = pgTable(
  'name_suggestions',
  {
    id: id(),
    speciesId: text()
      .notNull()
      .references(() => species.id),
    userId: creditedToUser(),
    name: text().notNull(),
    region: text().notNull(),
    status: suggestionStatus().notNull().default('pending'),
    createdAt: instant().notNull(),
  },
  (suggestion) => [index('name_suggestions_by_user').on(suggestion.userId)],
);
