import { doublePrecision, index, integer, json, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export type FeatureKind = 'avenue' | 'street' | 'path' | 'river' | 'park' | 'water';

/** Longitude, then latitude. */
export type Position = [number, number];

export interface StreetFeature {
  kind: FeatureKind;
  name?: string;
  /** The parts of a way, or the rings of an area. */
  lines: Position[][];
}

export const streetImports = pgTable('street_imports', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  name: text().notNull().unique(),
  importedAt: instant().notNull(),
});

/** Some of an import's features in one map square. A way is repeated in each square it crosses. */
export const streetChunks = pgTable(
  'street_chunks',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    importId: integer()
      .notNull()
      .references(() => streetImports.id, { onDelete: 'cascade' }),
    /** A map tile, as "z/x/y". */
    square: text().notNull(),
    features: json().$type<(StreetFeature & { serial: number })[]>().notNull(),
  },
  (chunk) => [
    index('street_chunks_by_square').on(chunk.square),
    index('street_chunks_by_import').on(chunk.importId),
  ],
);

export const cityOutlines = pgTable('city_outlines', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  importName: text().notNull(),
  name: text().notNull(),
  west: doublePrecision().notNull(),
  south: doublePrecision().notNull(),
  east: doublePrecision().notNull(),
  north: doublePrecision().notNull(),
  rings: json().$type<Position[][]>().notNull(),
});
