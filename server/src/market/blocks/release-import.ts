/** Follows an import, whose rows are in the temporary table `staged`, through to released figures. */
import { type ImportOptions, isConfidential, type MarketTable } from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { blocks } from "../blocks.table.ts";
import { withdrawAchievedPrices } from "./achieved-prices.ts";
import { confidentialAmong } from "./confidential-tables.ts";
import { followChanges } from "./follow-changes.ts";
import { moveRetieredBlocks } from "./follow-members.ts";
import type { Forming } from "./form-blocks.ts";
import { notesOnRelease, whoWaits } from "./release-notes.ts";

/** Lists the rows with confidential figures in the temporary table `received`. Gives if there are any. */
export async function listReceived(tx: Database, table: MarketTable): Promise<boolean> {
  if (!isConfidential(table)) return false;
  await tx.execute(sql`create temp table received as
    select distinct hotel_id, period, line from (${confidentialAmong(table, sql`staged`)}) given`);
  await tx.execute(sql`analyze received (hotel_id, period)`);
  return (await tx.$count(sql`received`)) > 0;
}

export type Released = Awaited<ReturnType<typeof whoWaits>>;

/** `keep` is given the other rows that it changes, as they were, for an undo. */
export async function releaseImport(
  tx: Database,
  asked: Pick<ImportOptions, "table" | "hold" | "restate"> & Forming,
  keep: (table: PgTable, before: SQL) => Promise<void>,
): Promise<Released> {
  const { table, restate, cityCodes } = asked;
  const importedHotels = sql`select ${sql.raw(table === "hotels" ? "id" : "hotel_id")} as hotel_id from staged`;
  let unpriced = 0;
  if (table === "hotels" || table === "hotel_months") {
    unpriced = await withdrawAchievedPrices(tx, { cityCodes, importedHotels }, keep);
  }
  await moveRetieredBlocks(tx, cityCodes, (before) => keep(blocks, before));

  const received = isConfidential(table) ? sql`select hotel_id, period from received` : undefined;
  const named = table === "hotels" ? importedHotels : received;
  const settled = await followChanges(tx, {
    ...asked,
    received,
    restating: restate ? named : undefined,
  });
  const waiting = isConfidential(table)
    ? await whoWaits(tx, table, cityCodes)
    : { notes: [], lateLines: [], held: false };
  return { ...waiting, notes: [...notesOnRelease({ ...settled, unpriced }), ...waiting.notes] };
}
