/** One day's export would be released, and frozen, as a month with almost no guests. */
import { sql } from "drizzle-orm";
import { DAYS_IN_MONTH } from "../../market/nights-available.ts";
import { hotels } from "../../market/market.table.ts";
import { Fault } from "../cells/cell.ts";
import type { Check } from "./table-spec.ts";

/** With room for extra beds, and for a room that is let twice in a day. */
const DAY_OF_ROOMS = sql`rooms * 1.2`;

/** Where a room count is unknown: a month's nights for ten rooms. */
const FEW_NIGHTS = 300;

/** One or two such rows may be very bad months. */
const MIN_DAY_ROWS = 3;

/** The month that a hotel opens or closes in may really be a day long. */
const WHOLE_MONTHS = sql`staged join ${hotels} hotel on hotel.id = hotel_id
  and month is distinct from opened and month is distinct from closed`;

export const DAY_CHECKS: Check[] = [
  {
    fault: new Fault(
      "looks like one day's, as nearly all of this file's rows are no more than their hotels could sell in a day. Give each month's totals; if these are, give the month's nights available too",
      "疑似单日数据：该文件几乎每一行都不超过酒店一天可售的间夜。请填写整月合计；若确为整月数据，请同时提供当月的可售间夜",
      "sold",
    ),
    lines: () => sql`
      select line from staged where sold > 0 and file in (
        select file from ${WHOLE_MONTHS} where sold > 0 group by 1
        having count(*) filter (where coalesce(
          coalesce(available, sold) <= ${DAY_OF_ROOMS},
          available < ${FEW_NIGHTS} and available % ${DAYS_IN_MONTH} <> 0
            and kind is distinct from 'homestay'
        )) >= greatest(${MIN_DAY_ROWS}, 0.8 * count(*)))`,
  },
  {
    fault: new Fault(
      "is about the hotel's room count, so the row is one day's. Give the month's totals, with nights available as rooms × days",
      "与酒店的客房数相当，该行是单日数据。请填写整月合计，可售间夜为客房数 × 天数",
      "available",
    ),
    lines: () => sql`
      select line from ${WHOLE_MONTHS}
      where available > 0 and available <= ${DAY_OF_ROOMS} and sold is distinct from 0`,
  },
];
