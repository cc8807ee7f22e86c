/** Brings blocks and their released sums up to date with the rows that were just written. */
import { or, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import { blockMembers } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { BLOCK_SUMS, CONFIDENTIAL_TABLES, type ConfidentialTable } from "./block-sums.ts";
import { moveRetieredBlocks, resizedBlocks } from "./corrected-blocks.ts";
import { formBlocks, type Forming } from "./form-blocks.ts";
import { type Outdated, releaseSums } from "./release-sums.ts";

interface Settling extends Forming {
  restate?: boolean;
  /** The months or years written to each table. Without it, all are looked at. */
  periods?: Partial<Record<ConfidentialTable, number[]>>;
}

export interface Settled {
  /** Sums released for the first time. */
  released: number;
  /** Restated if that was asked for, else still frozen. */
  outdated: Outdated[];
}

export async function settleBlocks(tx: Database, settling: Settling): Promise<Settled> {
  const { journal, cityCodes, periods, restate = false } = settling;
  await moveRetieredBlocks(tx, settling);
  const firstNewId = await formBlocks(tx, settling);
  const wroteOnlyHotels = periods && CONFIDENTIAL_TABLES.every((table) => !periods[table]);
  const resized = wroteOnlyHotels ? await resizedBlocks(tx) : [];
  // Every period of a new or resized block is looked at.
  const inFull = [
    ...(firstNewId === null ? [] : [sql`block_id >= ${firstNewId}`]),
    ...(resized.length === 0 ? [] : [isAnyOf(sql`block_id`, resized)]),
  ];
  const isInFull = or(...inFull) ?? sql`false`;
  const inCities = sql`block_id in (
    select block_id from ${blockMembers} join ${hotels} on id = hotel_id
    where ${isAnyOf(sql`city_code`, cityCodes)})`;
  const settled: Settled = { released: 0, outdated: [] };
  for (const table of CONFIDENTIAL_TABLES) {
    const sums = BLOCK_SUMS[table];
    const written = periods?.[table];
    if (periods && !written && inFull.length === 0) continue;
    const { released, outdated } = await releaseSums(tx, sums, {
      journal,
      restate,
      blocks: periods && !written ? isInFull : inCities,
      periods: written
        ? sql`(${isInFull} or ${isAnyOf(sql.raw(sums.period), written)})`
        : sql`true`,
    });
    settled.released += released;
    settled.outdated = settled.outdated.concat(outdated);
  }
  return settled;
}
