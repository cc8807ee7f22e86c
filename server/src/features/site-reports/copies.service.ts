/** A report has one plan, so another building on the same spot gets a free copy of its figures. */
import type { ReportCopy } from "@hotel-invest/common/report";
import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { foundRow } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { ownReport } from "./site-reports.service.ts";
import { siteReports } from "./site-reports.table.ts";

const COPIES: Limit = {
  name: "report-copies",
  max: 50,
  per: "day",
  wording: {
    en: "Reports can be copied 50 times a day. More can be made tomorrow.",
    zh: "每天最多复制 50 份报告，请明天再试。",
  },
};

/** Gives the copy's id. It keeps the date of its figures, and asking twice makes only one. */
export async function copyReport(
  db: Database,
  userId: string,
  id: string,
  { name, plan }: ReportCopy,
): Promise<string> {
  const { head, format, body, survey, createdAt } = await foundRow(
    db.select().from(siteReports).where(ownReport(userId, id)),
  );
  const [earlier] = await db
    .select({ id: siteReports.id })
    .from(siteReports)
    .where(
      and(
        eq(siteReports.userId, userId),
        eq(siteReports.createdAt, createdAt),
        eq(siteReports.head, head),
        eq(siteReports.plan, plan),
      ),
    );
  if (earlier) return earlier.id;

  await countUse(db, COPIES, userId);
  const [copy] = await db
    .insert(siteReports)
    .values({ userId, name, plan, head, format, body, survey, createdAt })
    .returning({ id: siteReports.id });
  return copy.id;
}
