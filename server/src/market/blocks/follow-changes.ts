/** All that an import, or its undoing, means for released figures. */
import {
  type ConfidentialTable,
  isConfidential,
  type MarketTable,
} from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import { hotels } from "../market.table.ts";
import { type Corrected, followCorrections } from "./corrections.ts";
import { formBlocks, type Forming } from "./form-blocks.ts";
import { countReports, setHeld, settleBlocks } from "./settle-blocks.ts";

interface Change extends Forming {
  table: MarketTable;
  /** A query for the `hotel_id` and `period` of the confidential reports that have just come. */
  received?: SQL;
  /** Whether their periods are collected, to be published later. */
  hold?: boolean;
  /** A query for the reports that the operator restates. For `hotels`, it needs only `hotel_id`. */
  restating?: SQL;
}

/** Counts of blocks' periods. */
export type Settled = Corrected & { released: number };

/** These can move a hotel to another city, or give it the tier or rooms that it waited for. */
const PLACING_TABLES: MarketTable[] = ["hotels", "boundaries"];

async function hotelIdsIn(tx: Database, reports: SQL): Promise<number[]> {
  const query = sql`select distinct hotel_id as id from (${reports}) reports`;
  return (await queryRows<{ id: number }>(tx, query)).map(({ id }) => id);
}

/** Runs after `watchCorrections`, once the rows are written. */
export async function followChanges(tx: Database, change: Change): Promise<Settled> {
  const { table, received, restating, hold = false } = change;
  const reachesBlocks = isConfidential(table) || PLACING_TABLES.includes(table);
  if (!reachesBlocks) return { ...(await followCorrections(tx, {})), released: 0 };

  await countReports(tx, change.cityCodes, isConfidential(table) ? [table] : undefined);
  const written: Partial<Record<ConfidentialTable, number[]>> = {};
  if (received && isConfidential(table)) {
    const isReceived = sql`(city_code, period) in (
      select distinct city_code, period from (${received}) received join ${hotels} on id = hotel_id)`;
    written[table] = (await setHeld(tx, table, isReceived, hold)).map(({ period }) => period);
  }
  if (restating && isConfidential(table)) {
    await formBlocks(tx, { ...change, joinNow: await hotelIdsIn(tx, restating) });
  }
  const corrected = await followCorrections(tx, { [table]: restating });
  return { ...corrected, released: await settleBlocks(tx, { ...change, written }) };
}
