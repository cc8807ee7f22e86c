/** Whether a hotel's report counts, and if not, why. For the operator; it gives no figure. */
import type { ConfidentialTable } from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import { tableOf } from "../../db/bulk.ts";
import type { Database } from "../../db/database.ts";
import { sameOn } from "../../db/sql-parts.ts";
import { blockMembers } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { heldPeriods, IS_COUNTED, releasedIn, reportsIn } from "./confidential-tables.ts";
import { blocksToJoin } from "./form-blocks.ts";
import { MIN_BLOCK_HOTELS } from "./group-neighbours.ts";

/** Those of `reports`, a query with `hotel_id` and `period`, that are in no figure on sale. */
export const uncounted = (table: ConfidentialTable, reports: SQL): SQL => sql`
  select * from (${reports}) report join (
    select hotel_id, period from (${reports}) report
    except select hotel_id, period from ${blockMembers} member, lateral (
      select period, reporters from ${releasedIn(table)} stored
      where block_id = member.block_id and withdrawn_by is null offset 0
    ) figures
    where hotel_id in (select hotel_id from (${reports}) report) and ${IS_COUNTED}
  ) left_out using (hotel_id, period)`;

/**
 * To `reports`, a query for `hotel_id` and `period` in these cities, adds a `ReportStatus` as
 * `status`, the hotel's `name` and `city_code`, and the `block_id` that it is in or will join.
 */
export async function withStatus(
  tx: Database,
  table: ConfidentialTable,
  reports: SQL,
  cityCodes: string[],
): Promise<SQL> {
  const joining = tableOf(
    "joining",
    { hotel_id: "int", block_id: "int" },
    await blocksToJoin(tx, cityCodes),
  );
  return sql`
    select placed.*, name, city_code, case
      when placed.block_id is null and kind = 'homestay' then 'homestay'
      when placed.block_id is null and tier is null then 'no_tier'
      when withdrawn then 'withdrawn'
      when ${IS_COUNTED} then 'counted'
      when reporters is not null then 'late'
      when (city_code, period) in (${heldPeriods(table)}) then 'held'
      when placed.block_id is null then 'no_block'
      when member_index is null then 'late'
      when ${MIN_BLOCK_HOTELS} > (
        select count(distinct hotel_id) from (${blockMembers} join ${reportsIn(table)} report using (hotel_id)) other
        where ${sameOn(["block_id", "period"], "other", "placed")}) then 'too_few'
      else 'stands_out' end as status
    from (
      select report.*, member_index, coalesce(member.block_id, joining.block_id) as block_id
      from (${reports}) report left join ${blockMembers} member using (hotel_id)
      left join ${joining} using (hotel_id)
    ) placed join ${hotels} on id = hotel_id, lateral (
      select bit_or(reporters) as reporters, bool_or(withdrawn_by is not null) as withdrawn
      from ${releasedIn(table)} stored where ${sameOn(["block_id", "period"], "stored", "placed")}
    ) figures`;
}
