/** Brings blocks and their released figures up to date with the rows that were just written. */
import { CONFIDENTIAL_TABLES, type ConfidentialTable } from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import { reportedPeriods } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { reportsIn } from "./confidential-tables.ts";
import { weighBlocks } from "./follow-members.ts";
import { formBlocks, type Forming } from "./form-blocks.ts";
import { releaseFigures } from "./release.ts";

/** Counts the cities' reporting hotels again. A new period is held until someone frees it. */
export async function countReports(
  tx: Database,
  cityCodes: string[],
  tables: readonly ConfidentialTable[] = CONFIDENTIAL_TABLES,
): Promise<void> {
  const inCities = isAnyOf(sql`city_code`, cityCodes);
  for (const table of tables) {
    await tx.execute(sql`
      with counted as (
        select city_code, period, count(*) as hotels from ${hotels} hotel,
          lateral (select distinct period from ${reportsIn(table)} report where hotel_id = hotel.id) own
        where ${inCities} group by 1, 2
      ), emptied as (
        delete from ${reportedPeriods} where table_name = ${table} and ${inCities}
          and (city_code, period) not in (select city_code, period from counted)
      )
      insert into ${reportedPeriods} (city_code, table_name, period, hotels, held)
      select city_code, ${table}, period, hotels, true from counted
      on conflict (city_code, table_name, period) do update set hotels = excluded.hotels
      where ${reportedPeriods}.hotels <> excluded.hotels`);
  }
}

/** Holds or frees the periods that meet `condition`, on `city_code` and `period`, and gives them. */
export const setHeld = (
  tx: Database,
  table: ConfidentialTable,
  condition: SQL,
  held: boolean,
): Promise<{ cityCode: string; period: number }[]> =>
  queryRows(
    tx,
    sql`update ${reportedPeriods} set held = ${held} where table_name = ${table} and ${condition}
      returning city_code as "cityCode", period`,
  );

interface Settling extends Forming {
  /** The periods that have just been written to, or freed. */
  written?: Partial<Record<ConfidentialTable, number[]>>;
}

/** Releases all that is safe and not held. Gives how many blocks' periods gained figures. */
export async function settleBlocks(tx: Database, settling: Settling): Promise<number> {
  const { cityCodes, written } = settling;
  await formBlocks(tx, settling);
  await weighBlocks(tx, cityCodes);
  let released = 0;
  for (const table of CONFIDENTIAL_TABLES) {
    released += await releaseFigures(tx, table, cityCodes, [...new Set(written?.[table])]);
  }
  return released;
}
