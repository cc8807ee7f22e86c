/** The part of an import that changes the database, in one transaction. */
import { monthAt, type Month, toMonth } from "@hotel-invest/common";
import { type ImportOptions, type RowCounts } from "@hotel-invest/common/market";
import { getTableColumns, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { type Database, queryRows } from "../db/database.ts";
import { watchCorrections } from "../market/blocks/corrections.ts";
import { listReceived, releaseImport, type Released } from "../market/blocks/release-import.ts";
import { applyChanges, changesTo, citiesChanging } from "../market/store/changes.ts";
import { claimIds } from "../db/ids.ts";
import { imports } from "../market/store/imports.table.ts";
import { journalOf } from "../market/store/journal.ts";
import { clearMarket, publish } from "../market/store/state.ts";
import { dropOldJournals } from "../market/store/undo.ts";
import type { Input } from "./inputs.ts";
import { TABLE_SPECS } from "./tables/index.ts";
import type { ImportContext } from "./tables/table-spec.ts";

export interface PreparedImport {
  options: ImportOptions & { ranBy: string };
  context: ImportContext;
  inputs: Input[];
  /** Those with prepared changes. */
  tables: PgTable[];
  totals: RowCounts;
  replacesSample: boolean;
}

/** What reports credit confidential files to, since such a file is often named after its hotel. */
const UNNAMED_SOURCE = "合作酒店 Partner hotels";

async function citiesBySource(tx: Database, inputs: Input[]): Promise<Record<string, string[]>> {
  const query = sql`select distinct file, city from staged where city is not null order by city`;
  const rows = await queryRows<{ file: number; city: string }>(tx, query);
  const sources = new Map(inputs.map(({ lineOffset, source }) => [lineOffset, source]));
  const citiesOf = (source: string): Set<string> =>
    new Set(rows.filter(({ file }) => sources.get(file) === source).map(({ city }) => city));
  return Object.fromEntries(inputs.map(({ source }) => [source, [...citiesOf(source)]]));
}

/** Unless the operator says, a table with periods is as fresh as its latest: a census, as its year. */
async function freshness(tx: Database, { options, context }: PreparedImport): Promise<Month> {
  const { period } = TABLE_SPECS[options.table];
  if (options.asOf || !period) return context.asOf;
  const query = sql`select max(${sql.raw(period)}) as latest from staged`;
  const [{ latest }] = await queryRows<{ latest: number }>(tx, query);
  const month = period === "year" ? toMonth(latest, 12) : latest;
  return Math.min(month, monthAt(new Date()));
}

export async function commitImport(
  tx: Database,
  prepared: PreparedImport,
): Promise<Released & { importId: number }> {
  const { options, context, inputs, tables, totals } = prepared;
  const { table: tableName, ranBy } = options;
  const spec = TABLE_SPECS[tableName];
  const credited = await citiesBySource(tx, inputs);
  const withRows = [...new Set(Object.values(credited).flat())];
  const confidential = await listReceived(tx, tableName);
  const touched = [...withRows];
  for (const table of tables)
    touched.push(...(await citiesChanging({ ...context, db: tx }, table)));
  const cityCodes = [...new Set(touched)];

  if (prepared.replacesSample) await clearMarket(tx);
  const [{ importId }] = await tx
    .insert(imports)
    .values({
      tableName,
      source: Object.keys(credited).join(", "),
      asOf: await freshness(tx, prepared),
      ranBy,
      files: inputs.map(({ name, fingerprint }) => ({ name, fingerprint })),
      citiesBySource: confidential && !options.source ? { [UNNAMED_SOURCE]: withRows } : credited,
      cityCodes,
      added: totals.added,
      changed: totals.changed,
      undoable: true,
    })
    .returning({ importId: imports.id });
  const journal = journalOf(tx, importId);
  const noteChanges = await watchCorrections(tx);
  for (const table of tables) {
    await noteChanges(table, changesTo(table));
    await applyChanges(tx, table, journal);
    if (getTableColumns(table).id?.generatedIdentity) await claimIds(tx, table);
  }
  await spec.finish?.(tx, journal);

  const outcome = await releaseImport(
    tx,
    { ...options, cityCodes, geography: context.geography },
    (table, before) => journal(table, "replaced", before),
  );
  await dropOldJournals(tx);
  await publish(tx, { sample: false, cityCodes, boundariesChanged: tableName === "boundaries" });
  return { importId, ...outcome };
}
