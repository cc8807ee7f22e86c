/** A snapshot of an earlier month adds to what is known of a hotel, and replaces none of it. */
import { monthAt } from "@hotel-invest/common";
import { sql } from "drizzle-orm";
import { hotels } from "../../market/market.table.ts";
import { changesTo, prepareChanges } from "../../market/store/changes.ts";
import { hotelIds, hotelSightings } from "../../market/store/imports.table.ts";
import { addNote, type ImportContext, type Note } from "./table-spec.ts";

const FILLS_BLANK = ["address", "rooms", "tier", "opened", "renovated", "rating"];
/** Here a blank says something too: that the hotel is open, independent, and no homestay. */
const NEVER_FILLS = ["status", "kind", "brand", "brand_group"];
const IDENTITY = ["name", "lat", "lng", "city_code", "district_code"];

const TRIMMED = sql.raw(
  [
    ...FILLS_BLANK.map((name) => `${name} = case when kept.${name} is null then given.${name} end`),
    ...[...IDENTITY, ...NEVER_FILLS].map((name) => `${name} = null`),
    "closed = case when kept.status = 'closed' and kept.closed is null then given.closed end",
    "brand_estimated = false",
  ].join(", "),
);

/** Empties the cells that may not count, in the rows of hotels that a later month has described. */
export async function trimOlderRows(context: ImportContext): Promise<void> {
  const { db, stored, asOf } = context;
  const seenLater = sql`select hotel_id from ${stored(hotelSightings)} seen where month > ${asOf}`;
  const anyOlder = await addNote(context, {
    query: () => sql`with trimmed as (
        update staged given set ${TRIMMED} from ${stored(hotels)} kept
        where kept.id = given.id and given.id in (${seenLater}) returning 1
      ) select count(*) from trimmed`,
    en: "Hotels already described for a later month: {count}. Their rows only fill blanks and this month's price.",
    zh: "{count} 家酒店已有更晚月份的数据，本次只补充空缺项和该月价格。",
  });
  if (!anyOlder) return;
  // Nor does an old number take the place of the one that the source uses now.
  for (const table of ["staged", "repeated"]) {
    await db.execute(sql`update ${sql.raw(table)} set source_id = null
      where id in (${seenLater}) and (id, source) in (select hotel_id, source from ${hotelIds})`);
  }
}

export const ONLY_IN_OLDER: Note = {
  query: ({ stored, asOf }) => sql`
    select count(*) from ${changesTo(hotels)} where is_new and city_code in (
      select city_code from ${stored(hotels)} hotel
      join ${stored(hotelSightings)} seen on hotel_id = id where month > ${asOf})`,
  en: `Added as this file describes them, though their city's later files lack them: {count}. If any has closed since, import it with that status.`,
  zh: `{count} 家酒店不在所在城市更晚的数据中，已按本文件添加。如已停业，请导入其停业状态。`,
};

export async function prepareSightings(context: ImportContext): Promise<void> {
  // A month still to come would make every import until then an older one.
  const month = Math.min(context.asOf, monthAt(new Date()));
  await prepareChanges(
    context,
    hotelSightings,
    sql`select id as hotel_id, ${month}::smallint as month from staged`,
    { columns: { month: sql`greatest(given.month, old.month)` } },
  );
}
