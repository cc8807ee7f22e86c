/** Keeps what a block says of itself, its tier and its size, in step with its hotels. */
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import { blockMembers, blocks } from "../blocks.table.ts";
import { hotelMonths, hotels } from "../market.table.ts";
import { DAYS_IN_MONTH } from "../nights-available.ts";
import { USUAL_ROOMS } from "./rounded-figures.ts";

/** Over a block's members: the `tier` that they all have, if there is one. */
export const SHARED_TIER = sql`case
  when count(tier) = count(*) and min(tier) = max(tier) then min(tier) end`;

const overMembers = (aggregate: SQL, cityCodes: string[]): SQL => sql`(
  select block_id, ${aggregate} from ${blockMembers} join ${hotels} hotel on id = hotel_id
  where block_id in (select id from ${blocks} where ${isAnyOf(sql`city_code`, cityCodes)})
  group by 1)`;

/**
 * Moving one hotel to another tier would reveal it. Moving its whole block reveals nothing.
 * `keep` is given a query for the blocks as they were.
 */
export async function moveRetieredBlocks(
  tx: Database,
  cityCodes: string[],
  keep: (before: SQL) => Promise<void>,
): Promise<void> {
  await tx.execute(sql`create temp table retiered as
    select block.id, shared.tier from ${blocks} block
    join ${overMembers(sql`${SHARED_TIER} as tier`, cityCodes)} shared
      on block_id = block.id and shared.tier <> block.tier`);
  await keep(sql`select old.* from ${blocks} old join retiered using (id)`);
  await tx.execute(sql`
    update ${blocks} block set tier = retiered.tier from retiered where retiered.id = block.id`);
  await tx.execute(sql`drop table retiered`);
}

/** With no public room count: the most that the hotel has offered, to the nearest ten. */
const OFFERED_ROOMS = sql`(
  select greatest(10, round(max(available / ${DAYS_IN_MONTH}), -1)) from ${hotelMonths}
  where hotel_id = hotel.id having max(available) > 0)`;

export async function weighBlocks(tx: Database, cityCodes: string[]): Promise<void> {
  const rooms = sql`sum(coalesce(rooms, ${OFFERED_ROOMS}, ${USUAL_ROOMS})) as rooms`;
  await tx.execute(sql`
    with weighed as materialized ${overMembers(rooms, cityCodes)}
    update ${blocks} block set rooms = weighed.rooms from weighed
    where block_id = block.id and weighed.rooms <> block.rooms`);
}
