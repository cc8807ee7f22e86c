/**
 * What is particular to importing one table. The rest is the same for all: rows are read, given
 * their key, put in the temporary table `staged`, merged where they repeat, and then applied.
 */
import { type Datum, formatNumber, type Month, type Wording } from "@hotel-invest/common";
import { sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { type Database, queryRows } from "../../db/database.ts";
import type { Geography } from "../../geo/geography.ts";
import type { Workspace } from "../../market/store/changes.ts";
import type { Journal } from "../../market/store/journal.ts";
import type { Fault } from "../cells/cell.ts";
import type { Fields, ValuesOf } from "../fields.ts";
import type { Meanings } from "../meanings.ts";

export interface ImportContext extends Workspace {
  geography: Geography;
  datum: Datum;
  asOf: Month;
  /** As the operator gave it. */
  source?: string;
  meanings: Meanings;
  /** For the summary. */
  notes: Wording[];
}

export interface FileContext {
  source: string;
  has(key: string): boolean;
}

/** A stored row's properties, its key among them, the `city` that it counts for, and if it is `gone`. */
export type StagedRow = object & { city?: string; gone?: boolean };

/** How staged rows that have the same key become one. */
export interface Repeats {
  /** An aggregate for a column. Any other takes its first value. */
  combine?: Record<string, SQL>;
  /** Whether differing values in any other column are a fault. */
  strict?: boolean;
}

export const firstOf = (column: string): SQL =>
  sql.raw(`(array_agg("${column}" order by line) filter (where "${column}" is not null))[1]`);

export const combining = (columns: string[], how: (column: string) => SQL): Repeats["combine"] =>
  Object.fromEntries(columns.map((column) => [column, how(column)]));

export interface Check {
  fault: Fault;
  lines(context: ImportContext): SQL;
  /** For rows that are sound, and bad only once others are skipped. */
  onlyIfSkipping?: boolean;
}

/** A line of the summary, which is left out if its query's `count` is 0. */
export interface Note {
  query(context: ImportContext): SQL;
  /** Each `{column}` stands for that column of the query. */
  en: string;
  zh: string;
}

export async function addNote(context: ImportContext, { query, en, zh }: Note): Promise<boolean> {
  const [row] = await queryRows<Record<string, number | string>>(context.db, query(context));
  const shown = (_: string, key: string): string =>
    typeof row[key] === "number" ? formatNumber(row[key]) : row[key];
  const filled = (text: string): string => text.replace(/\{(\w+)\}/g, shown);
  if (row.count) context.notes.push({ en: filled(en), zh: filled(zh) });
  return Boolean(row.count);
}

export interface TableSpec<Declared extends Fields = Fields> {
  fields: Declared;
  /** The fields of a file that is laid out another way, if this one is. */
  fieldsFor?(header: string[], named?: Record<string, string>): Fields | undefined;
  /** Besides the required fields. Each entry lists sets of fields, and the file needs one whole. */
  needs?: string[][][];
  /** For someone whose file lacks a column, where a guess would do harm. */
  advice?: Wording;
  /** The column that says what time a row is about. */
  period?: "month" | "year";
  rowMaker(context: ImportContext): Promise<RowMaker<Declared>>;
  /** What rows that can't be read were about. Checks find them in the temporary table `rejected`. */
  badRowMaker?(context: ImportContext): RowMaker<Declared>;
  repeats: Repeats;
  /** Faults that show only beside stored rows. `lines` selects `line` from `staged`. */
  checks?: Check[];
  /** The same, for those that need the repeats merged first. */
  finalChecks?: Check[];
  /** Prepares the changes, if more than `staged` is merged in. Gives the tables that change. */
  prepare?(context: ImportContext): Promise<PgTable[]>;
  /** Made once the changes are prepared. */
  notes?: Note[];
  /** Runs in the import's transaction, once the changes are applied. */
  finish?(tx: Database, journal: Journal): Promise<void>;
}

/** Gives rows or a fault for each of a batch, having looked up the stored rows that it may repeat. */
export type RowMaker<Declared extends Fields> = (
  batch: ValuesOf<Declared>[],
  file: FileContext,
) => Promise<(StagedRow | StagedRow[] | Fault)[]>;

/** Checks a spec against its own fields, then forgets them, so that all specs have one type. */
export const tableSpec = <Declared extends Fields>(spec: TableSpec<Declared>): TableSpec =>
  spec as unknown as TableSpec;
