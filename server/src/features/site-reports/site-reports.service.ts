/** A user's own reports, which are free to read for good. */
import type { Page, PageQuery } from "@hotel-invest/common";
import {
  openReport,
  type ReportChanges,
  type ReportSummary,
  type SiteReport,
  type TermChanges,
} from "@hotel-invest/common/report";
import { and, eq, getTableColumns, or, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { contains } from "../../db/text-search.ts";
import { found, foundRow } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import { unpackReport } from "./report-body.ts";
import { siteReports } from "./site-reports.table.ts";

const { body, format, ...summaryColumns } = getTableColumns(siteReports);
type SummaryRow = Pick<typeof siteReports.$inferSelect, keyof typeof summaryColumns>;

const toSummary = ({ head, ...row }: SummaryRow): ReportSummary => ({ ...row, ...head });

export const ownReport = (userId: string, id: string): SQL | undefined =>
  and(eq(siteReports.id, id), eq(siteReports.userId, userId));

/** The frozen figures, with all that its owner has changed since. */
export async function readReport(db: Database, userId: string, id: string): Promise<SiteReport> {
  const [row] = await db.select().from(siteReports).where(ownReport(userId, id));
  const { body, format, head, ...current } = found(row);
  return { ...openReport({ ...(await unpackReport(body)), format }), ...current };
}

export async function requireOwnReport(db: Database, userId: string, id: string): Promise<void> {
  await foundRow(db.select({ id: siteReports.id }).from(siteReports).where(ownReport(userId, id)));
}

export async function listReports(
  db: Database,
  userId: string,
  query: PageQuery & { q?: string },
): Promise<Page<ReportSummary>> {
  const placeNames = sql`jsonb_path_query_array(${siteReports.head}, '$.areaNames.*.*')::text`;
  const matching = query.q
    ? or(
        contains(siteReports.name, query.q),
        contains(placeNames, query.q),
        contains(sql`${siteReports.head} ->> 'originalName'`, query.q),
      )
    : undefined;
  const { items, nextCursor } = await paginate(
    query,
    { createdAt: siteReports.createdAt, id: siteReports.id },
    "desc",
    db.select(summaryColumns).from(siteReports),
    and(eq(siteReports.userId, userId), matching),
  );
  return { items: items.map(toSummary), nextCursor };
}

const asJson = (value: unknown): SQL => sql`${JSON.stringify(value)}::text::jsonb`;

/** In SQL, so that two devices' changes can't overwrite each other. No plan may be either kind of null. */
const withTerms = (plan: SQLWrapper, terms: TermChanges): SQL =>
  sql`jsonb_strip_nulls(coalesce(nullif(${plan}, 'null'), '{}') || ${asJson(terms)})`;

/** A report is first named for its place, which must still find it after a rename. */
const withOriginalName = sql`jsonb_build_object('originalName', ${siteReports.name}) || ${siteReports.head}`;

export async function changeReport(
  db: Database,
  userId: string,
  id: string,
  { terms, ...changes }: ReportChanges,
): Promise<ReportSummary> {
  const before = changes.plan === undefined ? siteReports.plan : asJson(changes.plan);
  const merged = terms && { plan: withTerms(before, terms) };
  const [row] = await db
    .update(siteReports)
    // Setting the owner too makes an empty change a valid statement.
    .set({
      ...changes,
      ...merged,
      ...(changes.name !== undefined && { head: withOriginalName }),
      userId,
    })
    .where(ownReport(userId, id))
    .returning(summaryColumns);
  return toSummary(found(row));
}

export async function deleteReport(db: Database, userId: string, id: string): Promise<void> {
  const [deleted] = await db
    .delete(siteReports)
    .where(ownReport(userId, id))
    .returning({ id: siteReports.id });
  found(deleted);
}
