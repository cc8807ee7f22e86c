/** Links that open a report's memo with no sign-in, since reports travel by WeChat. */
import { randomBytes } from "node:crypto";
import type { Page, PageQuery } from "@hotel-invest/common";
import type { Survey } from "@hotel-invest/common/forecast";
import {
  surveyToShare,
  type MemoLink,
  type MemoLinkRequest,
} from "@hotel-invest/common/memo-links";
import type { SiteReport } from "@hotel-invest/common/report";
import { and, eq, gt, not, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { foundRow } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import { paginate } from "../../http/paging.ts";
import { readReport, requireOwnReport } from "../site-reports/site-reports.service.ts";
import { memoLinks } from "./memo-links.table.ts";

const TOKEN_BYTES = 16;

const DAILY_LINKS: Limit = {
  name: "memo-links",
  max: 100,
  per: "day",
  wording: { en: "You can make 100 links a day", zh: "每天最多生成 100 个链接" },
};

type LinkRow = typeof memoLinks.$inferSelect;

const isLive = gt(memoLinks.expiresAt, sql`now()`);

function toLink(row: LinkRow): MemoLink {
  const url = `/api/memos/${row.token}`;
  return { ...row, url, workbookUrl: `${url}/workbook.xlsx` };
}

export async function createLink(
  db: Database,
  userId: string,
  reportId: string,
  { days, ...choices }: Required<MemoLinkRequest>,
): Promise<MemoLink> {
  const { name, plan, survey } = await readReport(db, userId, reportId);
  await countUse(db, DAILY_LINKS, userId);
  await db.delete(memoLinks).where(and(eq(memoLinks.userId, userId), not(isLive)));
  const [row] = await db
    .insert(memoLinks)
    .values({
      ...choices,
      userId,
      reportId,
      // Hex, because chat apps leave a final "-" or "_" out of a link.
      token: randomBytes(TOKEN_BYTES).toString("hex"),
      shared: { name, plan, survey: surveyToShare(survey, choices) },
      expiresAt: sql`now() + make_interval(days => ${days})`,
    })
    .returning();
  return toLink(row);
}

export async function listLinks(
  db: Database,
  userId: string,
  reportId: string,
  query: PageQuery,
): Promise<Page<MemoLink>> {
  await requireOwnReport(db, userId, reportId);
  const { items, nextCursor } = await paginate(
    query,
    { createdAt: memoLinks.createdAt, id: memoLinks.id },
    "desc",
    db.select().from(memoLinks),
    and(eq(memoLinks.reportId, reportId), isLive),
  );
  return { items: items.map(toLink), nextCursor };
}

export async function revokeLink(db: Database, userId: string, id: string): Promise<void> {
  const own = and(eq(memoLinks.id, id), eq(memoLinks.userId, userId));
  await foundRow(db.delete(memoLinks).where(own).returning({ id: memoLinks.id }));
}

/** A photo that its owner has since taken out of the survey leaves the link too. */
function withoutDroppedPhotos(shared: Survey | null, current: Survey | null): Survey | null {
  const kept = new Set(current?.rivals.flatMap(({ photoIds }) => photoIds));
  const rivals = shared?.rivals.map((rival) => ({
    ...rival,
    photoIds: rival.photoIds.filter((id) => kept.has(id)),
  }));
  return rivals ? { rivals } : null;
}

/** The report as it was shared. Null alike for a link that expired, was revoked or never was. */
export async function openLink(
  db: Database,
  token: string,
): Promise<{ link: MemoLink; report: SiteReport } | null> {
  const [row] = await db
    .select()
    .from(memoLinks)
    .where(and(eq(memoLinks.token, token), isLive));
  if (!row) return null;
  const current = await readReport(db, row.userId, row.reportId);
  const survey = withoutDroppedPhotos(row.shared.survey, current.survey);
  return { link: toLink(row), report: { ...current, ...row.shared, survey } };
}
