import { type Collection, periodText } from "@hotel-invest/common/market";
import { desc, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import type { Geography } from "../../geo/geography.ts";
import { reportedPeriods } from "../../market/blocks.table.ts";

/** Those with something to publish come first. */
export async function listCollections(db: Database, geography: Geography): Promise<Collection[]> {
  const { cityCode, tableName, period, held, hotels } = reportedPeriods;
  const rows = await db
    .select({
      cityCode,
      table: tableName,
      held: sql<number[] | null>`json_agg(${period} order by ${period}) filter (where ${held})`,
      published: sql<number | null>`max(${period}) filter (where not ${held})`,
      hotels: sql<number>`(array_agg(${hotels} order by ${period} desc))[1]`,
    })
    .from(reportedPeriods)
    .groupBy(cityCode, tableName)
    .orderBy(desc(sql`bool_or(${held})`), cityCode, desc(tableName));
  return rows.map(({ published, ...row }) => {
    const city = geography.city(row.cityCode);
    return {
      ...row,
      id: `${row.cityCode}/${row.table}`,
      cityName: { en: city?.nameEn ?? row.cityCode, zh: city?.name ?? row.cityCode },
      held: (row.held ?? []).map((one) => periodText(row.table, one)),
      latestPublished: published === null ? null : periodText(row.table, published),
    };
  });
}
