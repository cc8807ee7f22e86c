/** Prices are shown for each named hotel, so its confidential achieved rate must never pass for one. */
import { sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { nameList } from "../../db/sql-parts.ts";
import { isAchievedRate, MATCHES_BEYOND_CHANCE } from "../../market/blocks/achieved-prices.ts";
import { hotelMonths } from "../../market/market.table.ts";
import { Fault } from "../cells/cell.ts";
import type { Check } from "./table-spec.ts";

/** Every such price of a doubtful file or hotel is refused, since the rest are likely rates too. */
export function achievedRateCheck(field: string): Check {
  const column = toSnakeCase(field);
  const price = nameList([column], "given");
  return {
    fault: new Fault(
      `looks like the achieved rate, which is confidential: this file's prices, or this hotel's, often equal room revenue ÷ nights sold. Prices are shown to users, so give public ones, or leave the column out`,
      "疑似平均房价（保密数据）：该文件或该酒店的价格多处等于客房收入 ÷ 已售间夜。价格会向用户公开，请填写公开的挂牌价，或不导入该列",
      field,
    ),
    // Some systems count hourly stays among the nights.
    lines: ({ stored }) => sql`
      with compared as (
        select file, hotel_id, count(*) as rows, count(*) filter (
          where ${isAchievedRate(price)}) as matches
        from staged given left join ${stored(hotelMonths)} old using (hotel_id, month),
          lateral (values (
            coalesce(given.sold, old.sold), coalesce(given.hourly_sold, old.hourly_sold),
            coalesce(given.room_revenue, old.room_revenue)
          )) results (nights, hourly, revenue)
        where ${price} is not null and nights > 0
        group by 1, 2
      ), files as (
        select file from compared group by 1 having 2 * sum(matches) > sum(rows)
          or 5 * sum(matches) > sum(rows) and sum(matches) >= ${MATCHES_BEYOND_CHANCE}
      ), doubted as (
        select hotel_id from compared group by 1
        having 2 * sum(matches) > sum(rows) and sum(matches) >= ${MATCHES_BEYOND_CHANCE}
      )
      select line from staged given join files using (file) where ${price} is not null
      union select line from staged given join doubted using (hotel_id) where ${price} is not null`,
  };
}
