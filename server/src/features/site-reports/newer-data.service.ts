/** Whether running a report again would tell its owner anything. It is free, so it names no hotel. */
import { CONFIDENTIAL_TABLES } from "@hotel-invest/common/market";
import { scopeOf, type SiteReport } from "@hotel-invest/common/report";
import { countChanges, type NewerData } from "@hotel-invest/common/rerun";
import { and, gt, isNull, notInArray, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { nearestFirst, type Area } from "../../evaluation/area.ts";
import { latestIn } from "../../evaluation/evaluate.ts";
import { presentHotels } from "../../evaluation/present.ts";
import type { Services } from "../../http/services.ts";
import { imports } from "../../market/store/imports.table.ts";
import { citiesIn, findReportArea } from "./report-area.ts";

function hasLaterPeriod(area: Area, { latest: then }: SiteReport): boolean {
  const now = latestIn(area);
  const series = Object.keys(now) as (keyof typeof now)[];
  return series.some((name) => String(now[name] ?? "") > String(then[name] ?? ""));
}

/** Hotels' own reports are left out: they are news only once a period of them is released. */
async function hasLaterImport(db: Database, area: Area, report: SiteReport): Promise<boolean> {
  const changedItsCities = and(
    gt(imports.createdAt, report.createdAt),
    isNull(imports.undoneAt),
    notInArray(imports.tableName, [...CONFIDENTIAL_TABLES]),
    sql`${imports.added} + ${imports.changed} > 0`,
    sql`${imports.cityCodes} ?| string_to_array(${citiesIn(area).join()}, ',')`,
  );
  return (await db.$count(imports, changedItsCities)) > 0;
}

export async function newerDataFor(
  { db, market }: Services,
  report: SiteReport,
): Promise<NewerData> {
  const { area } = (await findReportArea(await market.view(), scopeOf(report))) ?? {};
  const exists =
    area !== undefined &&
    (hasLaterPeriod(area, report) || (await hasLaterImport(db, area, report)));
  if (!exists || report.radiusKm === null) return { exists, hotels: null };
  return { exists, hotels: countChanges(report.hotels, presentHotels(nearestFirst(area.found))) };
}
