import { sql, type SQL } from "drizzle-orm";

/** Of the column `month`. */
export const DAYS_IN_MONTH = sql`case
  when month % 12 <> 1 then ('{31,0,31,30,31,30,31,31,30,31,30,31}'::int[])[month % 12 + 1]
  when month / 12 % 4 = 0 then 29 else 28 end`;

/** The room nights on offer: as `stated`, or else from the columns `rooms` and `month`. */
export const availableNights = (stated: SQL): SQL =>
  sql`coalesce(${stated}, rooms * ${DAYS_IN_MONTH})`;
