/** What becomes of blocks when an undo takes their hotels, or all their reports, away. */
import { CONFIDENTIAL_TABLES } from "@hotel-invest/common/market";
import { sql } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import { blockMembers, blocks } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { CONFIDENTIAL, IS_COUNTED } from "./confidential-tables.ts";
import { LATEST_RELEASED } from "./form-blocks.ts";

const IS_GONE = sql`not exists (select from ${hotels} where id = hotel_id)`;

/**
 * Gives whether that forgot any published figure. Such a hotel could then be imported again as a
 * new one, and its periods published a second time.
 */
export async function forgetRemovedHotels(tx: Database): Promise<boolean> {
  let forgotFigures = false;
  for (const table of CONFIDENTIAL_TABLES) {
    const forgotten = await queryRows(
      tx,
      sql`with forgotten as (
          delete from ${CONFIDENTIAL[table].released} stored using ${blockMembers} member
          where member.block_id = stored.block_id and ${IS_GONE} and ${IS_COUNTED} returning 1
        ) select from forgotten limit 1`,
    );
    forgotFigures ||= forgotten.length > 0;
  }
  await tx.execute(sql`delete from ${blockMembers} where ${IS_GONE}`);
  return forgotFigures;
}

/** A block that has shown nothing binds nobody, so its hotels are grouped afresh. */
export async function dropUnusedBlocks(tx: Database, cityCodes: string[]): Promise<void> {
  await tx.execute(sql`
    with dropped as (
      delete from ${blocks} block
      where ${isAnyOf(sql`city_code`, cityCodes)} and 0 = all(${LATEST_RELEASED}) returning id
    ) delete from ${blockMembers} where block_id in (table dropped)`);
}
