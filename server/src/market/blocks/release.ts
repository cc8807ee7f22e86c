/** Stores the figures that have become safe to show. One that is stored is never replaced here. */
import type { ConfidentialTable } from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { isAnyOf, sameOn } from "../../db/sql-parts.ts";
import { blockMembers, blockMonths, blocks, reportedPeriods } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { releasedIn } from "./confidential-tables.ts";
import { countedBefore, storeFresh, withFreshFigures } from "./fresh-figures.ts";

/** As `block_id` and `period`. */
const periodsNotHeld = (table: ConfidentialTable, cityCodes: string[]): SQL => sql`(
  select id as block_id, period from ${blocks} join ${reportedPeriods} using (city_code)
  where table_name = ${table} and not held and ${isAnyOf(sql`city_code`, cityCodes)})`;

/** Hourly stays and list prices may come after the rest of their month. */
async function completeMonths(tx: Database, cityCodes: string[], written: number[]): Promise<void> {
  const due = sql`
    select block_id, period from ${periodsNotHeld("hotel_months", cityCodes)} open
    join ${releasedIn("hotel_months")} stored using (block_id, period)
    where withdrawn_by is null and (
      hourly_ratio is null and ${isAnyOf(sql`period`, written)}
      or achieved_share is null and block_id in (
        select block_id from ${blockMembers} join ${hotels} on id = hotel_id
        where list_price is not null and ${isAnyOf(sql`city_code`, cityCodes)}))`;
  const counts = countedBefore("hotel_months");
  await withFreshFigures(tx, "hotel_months", { due, counts }, async () => {
    const completed = sql`(coalesce(stored.hourly_ratio, fresh.hourly_ratio),
      coalesce(stored.achieved_share, fresh.achieved_share))`;
    await tx.execute(sql`
      update ${blockMonths} stored set (hourly_ratio, achieved_share) = ${completed} from fresh
      where ${sameOn(["block_id", "month"], "stored", "fresh")}
        and (stored.hourly_ratio, stored.achieved_share) is distinct from ${completed}`);
    return 0;
  });
}

/**
 * Looks at the cities' periods that have nothing released, and at those just `written`, which may
 * have gained a cost or a dimension of guests. Gives how many blocks' periods gained figures.
 */
export async function releaseFigures(
  tx: Database,
  table: ConfidentialTable,
  cityCodes: string[],
  written: number[],
): Promise<number> {
  if (table === "hotel_months") await completeMonths(tx, cityCodes, written);
  const due = sql`
    select block_id, period from ${periodsNotHeld(table, cityCodes)} open
    left join lateral (
      select true as is_stored, withdrawn_by from ${releasedIn(table)} stored
      where ${sameOn(["block_id", "period"], "stored", "open")} limit 1
    ) stored on true
    where is_stored is null or withdrawn_by is null and ${isAnyOf(sql`period`, written)}`;
  return withFreshFigures(tx, table, { due, counts: sql`true` }, () => storeFresh(tx, table));
}
