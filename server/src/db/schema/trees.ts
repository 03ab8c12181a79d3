import { TREE_SETTINGS } from '@frutear/core/trees';
import { sql } from 'drizzle-orm';
import {
  check,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { creditedToUser } from './accounts';
import { contentStatus, geohash, id, instant, onEarth } from './columns';
import { species } from './species';

export const treeSetting = pgEnum('tree_setting', TREE_SETTINGS);

export const photos = pgTable(
  'photos',
  {
    id: id(),
    /** A photo without an owner is never served, and waits for its file to be erased. */
    ownerId: creditedToUser(),
    createdAt: instant().notNull(),
  },
  (photo) => [index('photos_by_owner').on(photo.ownerId)],
);

export const trees = pgTable(
  'trees',
  {
    id: id(),
    speciesId: text()
      .notNull()
      .references(() => species.id),
    authorId: creditedToUser(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    geohash: geohash().notNull(),
    cell: geohash()
      .notNull()
      .generatedAlwaysAs(sql`left(geohash, 6)`),
    setting: treeSetting().notNull(),
    photoId: uuid().references(() => photos.id, { onDelete: 'set null' }),
    confirmations: integer().notNull().default(0),
    lastConfirmedAt: instant().notNull(),
    status: contentStatus().notNull().default('visible'),
    clientId: text(),
    createdAt: instant().notNull(),
  },
  (tree) => [
    // Holds every column that the map and the Season tab read, so they never touch the table.
    index('trees_on_map')
      .on(
        tree.cell,
        tree.lat,
        tree.lng,
        tree.lastConfirmedAt,
        tree.id,
        tree.setting,
        tree.speciesId,
        tree.authorId,
      )
      .where(sql`${tree.status} = 'visible'`),
    // Covers the subtraction of blocked authors' trees from cluster counts.
    index('trees_on_map_by_author')
      .on(tree.authorId, tree.geohash, tree.lat, tree.lng, tree.speciesId)
      .where(sql`${tree.status} = 'visible'`),
    index('trees_by_author').on(tree.authorId, tree.createdAt),
    uniqueIndex('trees_by_photo')
      .on(tree.photoId)
      .where(sql`${tree.photoId} is not null`),
    uniqueIndex('trees_by_client_id')
      .on(tree.authorId, tree.clientId)
      .where(sql`${tree.clientId} is not null`),
    check('trees_on_earth', onEarth(tree.lat, tree.lng)),
  ],
);

/** Running totals of visible trees for each geohash prefix, from which clusters are made. */
export const treeTallies = pgTable(
  'tree_tallies',
  {
    /** A species' id, or "*" for all of them. */
    kind: text().notNull(),
    cell: geohash().notNull(),
    count: integer().notNull(),
    latSum: doublePrecision().notNull(),
    lngSum: doublePrecision().notNull(),
  },
  (tally) => [primaryKey({ columns: [tally.kind, tally.cell] })],
);

export const confirmations = pgTable(
  'confirmations',
  {
    id: id(),
    treeId: uuid()
      .notNull()
      .references(() => trees.id, { onDelete: 'cascade' }),
    userId: creditedToUser(),
    lat: doublePrecision(),
    lng: doublePrecision(),
    distanceM: doublePrecision(),
    createdAt: instant().notNull(),
  },
  (confirmation) => [
    index('confirmations_by_user').on(
      confirmation.userId,
      confirmation.treeId,
      confirmation.createdAt,
    ),
    check(
      'confirmations_place_goes_with_user',
      sql`${confirmation.userId} is not null or ${confirmation.lat} is null`,
    ),
  ],
);
