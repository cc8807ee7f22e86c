/** What corrections to hotels mean for the blocks that they are in. */
import { getTableName, sql } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import { blockMembers, blocks } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { importJournal, imports } from "../store/imports.table.ts";
import type { Forming } from "./form-blocks.ts";

/** Over a block's members: the `tier` that they all have, if there is one. */
export const SHARED_TIER = sql`case
  when count(tier) = count(*) and min(tier) = max(tier) then min(tier) end`;

/** Moving one hotel to another tier would reveal it. Moving its whole block reveals nothing. */
export async function moveRetieredBlocks(
  tx: Database,
  { journal, cityCodes }: Forming,
): Promise<void> {
  await tx.execute(sql`create temp table retiered as
    select block.id, shared.tier from ${blocks} block join (
      select block_id, ${SHARED_TIER} as tier from ${blockMembers} join ${hotels} on id = hotel_id
      where block_id in (select id from ${blocks} where ${isAnyOf(sql`city_code`, cityCodes)})
      group by 1
    ) shared on block_id = block.id and shared.tier <> block.tier`);
  await journal(blocks, "replaced", sql`select old.* from ${blocks} old join retiered using (id)`);
  await tx.execute(sql`
    update ${blocks} block set tier = retiered.tier from retiered where retiered.id = block.id`);
  await tx.execute(sql`drop table retiered`);
}

/** Those in which the running import changed a room count. Only its journal still has the old ones. */
export async function resizedBlocks(tx: Database): Promise<number[]> {
  const rows = await queryRows<{ id: number }>(
    tx,
    sql`select distinct block_id as id
      from ${importJournal}, json_to_recordset(rows::json) old (id int, rooms int)
      join ${hotels} hotel using (id) join ${blockMembers} on hotel_id = hotel.id
      where import_id = (select max(id) from ${imports})
        and table_name = ${getTableName(hotels)} and action = 'replaced'
        and old.rooms is distinct from hotel.rooms`,
  );
  return rows.map(({ id }) => id);
}
