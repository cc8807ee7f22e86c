/** Users' complaints about listings and chats, and operators' verdicts on them. */
import type { Page, PageQuery } from "@hotel-invest/common";
import type { AbuseCase, AbuseReport, NewAbuseReport } from "@hotel-invest/common/listings";
import { and, eq, getTableColumns, inArray, ne, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { foundRow } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { paginate } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { reportedChat } from "../conversations/blocking.service.ts";
import { readConversation } from "../conversations/inbox.service.ts";
import { presentListings } from "../listings/listing-view.ts";
import { readListing } from "../listings/listings.service.ts";
import { listings } from "../listings/listings.table.ts";
import { decide } from "../review/review.service.ts";
import { abuseReports } from "./abuse-reports.table.ts";

const DAILY_REPORTS: Limit = {
  name: "abuse-reports",
  max: 20,
  per: "day",
  wording: { en: "You can send 20 reports a day", zh: "每天最多举报 20 次" },
};

const { userId: reporterId, ...otherColumns } = getTableColumns(abuseReports);
const REPORT = { reporterId, ...otherColumns };

export async function fileReport(
  db: Database,
  userId: string,
  report: NewAbuseReport,
): Promise<AbuseReport> {
  if (report.targetType === "listing") await readListing(db, report.targetId, null);
  else await readConversation(db, userId, report.targetId);
  await countUse(db, DAILY_REPORTS, userId);
  const [filed] = await db
    .insert(abuseReports)
    .values({ ...report, userId })
    .onConflictDoUpdate({
      target: [abuseReports.userId, abuseReports.targetId],
      set: { reason: report.reason, status: "open", createdAt: sql`now()` },
    })
    .returning(REPORT);
  return filed;
}

export async function listCases(
  services: Services,
  status: AbuseReport["status"],
  query: PageQuery,
): Promise<Page<AbuseCase>> {
  const { db } = services;
  const sortKey = { createdAt: abuseReports.createdAt, id: abuseReports.id };
  const direction = status === "open" ? "asc" : "desc";
  const page = await paginate(
    query,
    sortKey,
    direction,
    db.select(REPORT).from(abuseReports),
    eq(abuseReports.status, status),
  );
  const targetIds = page.items.map((report) => report.targetId);
  const targets = await presentListings(
    services,
    await db
      .select()
      .from(listings)
      .where(and(inArray(listings.id, targetIds), ne(listings.status, "draft"))),
  );
  const items = page.items.map(async (report) => ({
    ...report,
    listing: targets.find(({ id }) => id === report.targetId) ?? null,
    conversation:
      report.targetType === "conversation"
        ? await reportedChat(services, report.targetId, report.reporterId)
        : null,
  }));
  return { ...page, items: await Promise.all(items) };
}

const UPHELD_REASON = "举报属实 / A report on it was upheld";

/** Upholding takes a listing down, or out of review, whatever its owner has changed since. */
export function settleReport(
  db: Database,
  id: string,
  status: AbuseReport["status"],
): Promise<AbuseReport> {
  return db.transaction(async (tx) => {
    const report = await foundRow(
      tx.update(abuseReports).set({ status }).where(eq(abuseReports.id, id)).returning(REPORT),
    );
    const [listing] = await tx
      .select()
      .from(listings)
      .where(and(eq(listings.id, report.targetId), inArray(listings.status, ["pending", "live"])))
      .for("update");
    if (listing && status === "upheld") {
      await decide(tx, listings, {
        ...listing,
        from: [listing.status],
        status: "rejected",
        rejectReason: UPHELD_REASON,
      });
    }
    return report;
  });
}
