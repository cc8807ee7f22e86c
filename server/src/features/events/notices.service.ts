/** What registrants are told when an event is cancelled or moved. */
import type { Page, PageQuery } from "@hotel-invest/common";
import type { Notice } from "@hotel-invest/common/events";
import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { foundRow } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import { events, notices } from "./events.table.ts";

export function listNotices(db: Database, userId: string, query: PageQuery): Promise<Page<Notice>> {
  const sortKey = { createdAt: notices.createdAt, id: notices.id };
  const rows = db
    .select({
      ...sortKey,
      eventId: events.id,
      kind: notices.kind,
      title: events.title,
      venue: events.venue,
      startsAt: events.startsAt,
    })
    .from(notices)
    .innerJoin(events, eq(events.id, notices.eventId));
  return paginate(query, sortKey, "desc", rows, eq(notices.userId, userId));
}

export async function dismissNotice(db: Database, userId: string, id: string): Promise<void> {
  const own = and(eq(notices.id, id), eq(notices.userId, userId));
  await foundRow(db.delete(notices).where(own).returning());
}
