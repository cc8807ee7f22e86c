/** The monthly books that owners enter for analysis. */
import type { Page, PageQuery, Point } from "@hotel-invest/common";
import type { OpsEntry, OpsEntryFields } from "@hotel-invest/common/operations";
import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import type { Geography } from "../../geo/geography.ts";
import { areaNotCovered } from "../../http/area-errors.ts";
import { found, foundRow, refusalAt } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { paginate } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { opsEntries } from "./operations.table.ts";

const DAILY_SAVES: Limit = {
  name: "ops-entry",
  max: 200,
  per: "day",
  wording: { en: "You can save 200 entries a day", zh: "每天最多保存 200 次经营数据" },
};

const own = (userId: string, id: string): SQL | undefined =>
  and(eq(opsEntries.id, id), eq(opsEntries.userId, userId));

export function cityCodeAt(geography: Geography, point: Point): string {
  const location = geography.locate(point);
  if (location) return location.city.code;
  throw areaNotCovered();
}

async function refuseSecondEntry(
  db: Database,
  userId: string,
  { hotelName, month }: OpsEntryFields,
  id?: string,
): Promise<void> {
  const same = await db
    .select({ id: opsEntries.id })
    .from(opsEntries)
    .where(
      and(
        eq(opsEntries.userId, userId),
        eq(opsEntries.month, month),
        eq(opsEntries.hotelName, hotelName),
      ),
    );
  if (same.length === 0 || same.some((entry) => entry.id === id)) return;
  throw refusalAt("month", 409, "month_entered", {
    en: "This hotel has an entry for that month. Edit that one",
    zh: "该酒店这个月已有记录，请直接修改那一条",
  });
}

/** Creates an entry, or with an `id` replaces one. */
export async function saveEntry(
  { db, market }: Services,
  userId: string,
  fields: OpsEntryFields,
  id?: string,
): Promise<OpsEntry> {
  cityCodeAt((await market.view()).geography, fields);
  await refuseSecondEntry(db, userId, fields, id);
  await countUse(db, DAILY_SAVES, userId);
  const [entry] = await (id
    ? db.update(opsEntries).set(fields).where(own(userId, id)).returning()
    : db
        .insert(opsEntries)
        .values({ ...fields, userId })
        .returning());
  return found(entry);
}

export function readEntry(db: Database, userId: string, id: string): Promise<OpsEntry> {
  return foundRow(db.select().from(opsEntries).where(own(userId, id)));
}

export function listEntries(
  db: Database,
  userId: string,
  page: PageQuery,
): Promise<Page<OpsEntry>> {
  const { month, id } = opsEntries;
  return paginate(
    page,
    { month, id },
    "desc",
    db.select().from(opsEntries),
    eq(opsEntries.userId, userId),
  );
}

export async function deleteEntry(db: Database, userId: string, id: string): Promise<void> {
  await foundRow(db.delete(opsEntries).where(own(userId, id)).returning({ id: opsEntries.id }));
}
