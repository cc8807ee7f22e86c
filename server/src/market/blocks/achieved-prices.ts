/**
 * Prices are shown for each named hotel, so its confidential achieved rate must never pass for one.
 * Whichever of the two was imported first, this finds such prices among the stored rows.
 */
import { sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { isAnyOf, sameOn } from "../../db/sql-parts.ts";
import { hotelMonths, hotels } from "../market.table.ts";
import { CONFIDENTIAL } from "./confidential-tables.ts";

const PRICES = ["list_price", "weekend_price", "holiday_price"];

/** A true list price is within ¥1 of the achieved rate in a few rows of a hundred. */
export const MATCHES_BEYOND_CHANCE = 6;
/** Withdrawing one price that matched by chance would itself give that hotel's rate away. */
const MIN_MATCHING_HOTELS = 3;

/** Beside the columns `revenue`, `nights` and `hourly`. Some systems count hourly stays as nights. */
export function isAchievedRate(price: SQL): SQL {
  const isRateOf = (nights: SQL): SQL =>
    sql`abs(${price}::bigint * ${nights} - revenue) < 100::bigint * ${nights}`;
  return sql`(${isRateOf(sql`nights`)} or ${isRateOf(sql`(nights + hourly)`)})`;
}

const totalsBy = (span: SQL, condition: SQL): SQL => sql`
  select hotel_id, city_code, present, ${span}, sum(nights), sum(hourly), sum(revenue::float8)
  from results where ${condition} and present is not null group by 1, 2, 3, 4`;

/**
 * Each month's prices meet that month's rate. A list of hotels doesn't say when its price was, so a
 * hotel's present price also meets each recent month's rate, each year's, and the last 12 months'.
 */
const comparisons = (cityCodes: string[]): SQL => sql`
  with results as materialized (
    select report.*, city_code, hotel.list_price as present, sold as nights, hourly_sold as hourly,
      room_revenue as revenue
    from ${hotels} hotel, lateral (
      select *, month > max(month) over () - 12 as is_recent from ${hotelMonths}
      where hotel_id = hotel.id and ${CONFIDENTIAL.hotel_months.isReport}
    ) report
    where ${isAnyOf(sql`city_code`, cityCodes)}
  ), spans as (
    select hotel_id, city_code, present, month::int as span, nights, hourly, revenue
    from results where is_recent and present is not null
    union all ${totalsBy(sql`month / 12`, sql`true`)}
    union all ${totalsBy(sql`0`, sql`is_recent`)}
  )
  ${sql.join(
    PRICES.map(
      (price) => sql`
        select hotel_id, city_code, ${price} as price, month::int as span,
          ${isAchievedRate(sql.raw(price))} as matches
        from results where ${sql.raw(price)} is not null union all`,
    ),
  )}
  select hotel_id, city_code, 'present', span, ${isAchievedRate(sql`present`)} from spans`;

/** All the prices of a doubtful set go, since those that don't match are likely rates too. */
function doubtfulPrices(cityCodes: string[], importedHotels: SQL): SQL {
  const mostlyMatching = (set: string, among: SQL, atLeast: number): SQL => sql`
    (${among} and ((${sql.raw(set)}) in (
      select ${sql.raw(set)} from compared where ${among} group by ${sql.raw(set)}
      having count(*) filter (where matches) >= greatest(${atLeast}, count(*) / 2 + 1))))`;
  const isImported = sql`hotel_id in (select distinct hotel_id from (${importedHotels}) imported)`;
  return sql`
    with compared as materialized (${comparisons(cityCodes)})
    select hotel_id, array_agg(replace(price, 'present', 'list_price')) as prices,
      case when price <> 'present' then span else (
        select max(month) from ${hotelMonths} where hotel_id = found.hotel_id and list_price is not null
      ) end as month
    from compared found
    where ${mostlyMatching("span, price, city_code", sql`true`, MIN_MATCHING_HOTELS)}
      or ${mostlyMatching("span, price", isImported, MIN_MATCHING_HOTELS)}
      or ${mostlyMatching("hotel_id, price", sql`true`, MATCHES_BEYOND_CHANCE)}
    group by 1, 3`;
}

/** `keep` is given the rows as they were. Gives how many hotels lost a price. */
export async function withdrawAchievedPrices(
  tx: Database,
  { cityCodes, importedHotels }: { cityCodes: string[]; importedHotels: SQL },
  keep: (table: PgTable, before: SQL) => Promise<void>,
): Promise<number> {
  await tx.execute(sql`create temp table doubted as ${doubtfulPrices(cityCodes, importedHotels)}`);
  const count = await tx.$count(sql`(select distinct hotel_id from doubted) hotels`);
  if (count === 0) return 0;

  await keep(
    hotelMonths,
    sql`select old.* from ${hotelMonths} old join doubted using (hotel_id, month)`,
  );
  const blanked = PRICES.map(
    (price) => `${price} = case when '${price}' <> all(prices) then ${price} end`,
  );
  await tx.execute(sql`update ${hotelMonths} stored set ${sql.raw(blanked.join(", "))}
    from doubted where ${sameOn(["hotel_id", "month"], "stored", "doubted")}`);

  const lostListPrice = sql`id in (select hotel_id from doubted where 'list_price' = any(prices))`;
  await keep(hotels, sql`select * from ${hotels} where ${lostListPrice}`);
  await tx.execute(sql`update ${hotels} hotel set list_price = (
      select list_price from ${hotelMonths} where hotel_id = hotel.id and list_price is not null
      order by month desc limit 1
    ) where ${lostListPrice}`);
  return count;
}
