/** Whether running a report again would tell its owner anything. It is free, so it names no hotel. */
import { scopeOf, type SiteReport } from "@hotel-invest/common/report";
import { countChanges, type NewerData } from "@hotel-invest/common/rerun";
import { and, gt, isNull, max, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { nearestFirst } from "../../evaluation/area.ts";
import { presentHotels } from "../../evaluation/present.ts";
import type { Services } from "../../http/services.ts";
import { imports } from "../../market/store/imports.table.ts";
import { citiesIn, findReportArea } from "./report-area.ts";

async function lastImport(
  db: Database,
  since: string,
  cityCodes: string[],
): Promise<string | null> {
  const [{ at }] = await db
    .select({ at: max(imports.createdAt) })
    .from(imports)
    .where(
      and(
        gt(imports.createdAt, since),
        isNull(imports.undoneAt),
        sql`${imports.added} + ${imports.changed} > 0`,
        sql`${imports.cityCodes} ?| string_to_array(${cityCodes.join()}, ',')`,
      ),
    );
  return at;
}

export async function newerDataFor(
  { db, market }: Services,
  report: SiteReport,
): Promise<NewerData> {
  const { area } = (await findReportArea(await market.view(), scopeOf(report))) ?? {};
  const updatedAt = area && (await lastImport(db, report.createdAt, citiesIn(area)));
  if (!area || !updatedAt) return { updatedAt: null, hotels: null };
  if (report.radiusKm === null) return { updatedAt, hotels: null };
  return {
    updatedAt,
    hotels: countChanges(report.hotels, presentHotels(nearestFirst(area.found))),
  };
}
