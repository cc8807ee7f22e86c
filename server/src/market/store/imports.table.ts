import { MARKET_TABLES } from "@hotel-invest/common/market";
import { boolean, index, integer, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { created, instant, month } from "../../db/columns.ts";

export const imports = pgTable("imports", {
  id: integer().primaryKey().generatedByDefaultAsIdentity(),
  tableName: text({ enum: MARKET_TABLES }).notNull(),
  source: text().notNull(),
  asOf: month().notNull(),
  ranBy: text().notNull(),
  files: jsonb().$type<{ name: string; fingerprint: string }[]>().notNull().default([]),
  /** For each source that it was credited to, the cities that it had rows for. */
  citiesBySource: jsonb().$type<Record<string, string[]>>().notNull(),
  /** Those cities, and any that a row moved out of. */
  cityCodes: jsonb().$type<string[]>().notNull(),
  added: integer().notNull().default(0),
  changed: integer().notNull().default(0),
  /** Whether its journal is kept. */
  undoable: boolean().notNull(),
  ...created,
  undoneAt: instant(),
});

/** What an import did to each table, some thousand rows to an entry, in the order it did it. */
export const importJournal = pgTable(
  "import_journal",
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    importId: integer().notNull(),
    tableName: text().notNull(),
    /** `added` holds the keys of new rows; `replaced` holds whole rows as they were. */
    action: text({ enum: ["added", "replaced"] }).notNull(),
    /** A JSON array. As text it is written faster than jsonb, and compresses better. */
    rows: text().notNull(),
  },
  (table) => [index().on(table.importId)],
);

/** Every id that a source has for a hotel, by which other files' `hotel_id` finds it. */
export const hotelIds = pgTable(
  "hotel_ids",
  { hotelId: integer().notNull(), source: text().notNull(), sourceId: text().notNull() },
  (table) => [
    primaryKey({ columns: [table.hotelId, table.source, table.sourceId] }),
    index().on(table.sourceId),
  ],
);

/**
 * The latest month for which a `hotels` file described each hotel. Kept apart from the hotel, which
 * would otherwise change with every monthly snapshot.
 */
export const hotelSightings = pgTable("hotel_sightings", {
  hotelId: integer().primaryKey(),
  month: month().notNull(),
});

/** The latest month for which a registry gave each firm's status, so that older ones can't undo it. */
export const companyStatuses = pgTable("company_statuses", {
  name: text().primaryKey(),
  month: month().notNull(),
  dissolved: boolean().notNull(),
});

/** What the operator said that an unknown word means. `list` is what it is one of, such as `channel`. */
export const wordMeanings = pgTable(
  "word_meanings",
  { list: text().notNull(), word: text().notNull(), meaning: text().notNull() },
  (table) => [primaryKey({ columns: [table.list, table.word] })],
);
