/** Salons. A status is worked out on reading, so nothing has to run when one fills or ends. */
import type { Page } from "@hotel-invest/common";
import type {
  EventInput,
  EventQuery,
  EventStatus,
  Notice,
  SalonEvent,
} from "@hotel-invest/common/events";
import { and, eq, getTableColumns, gt, not, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { requireCity } from "../../http/area-errors.ts";
import { found, foundRow, invalidFields } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import type { Services } from "../../http/services.ts";
import { events, notices, registrations } from "./events.table.ts";

export const isAhead = gt(events.startsAt, sql`now()`);
export const holdsSeat = eq(registrations.status, "registered");

export const eventStatus = sql<EventStatus>`case
  when ${events.cancelled} then 'cancelled'
  when not ${isAhead} then 'ended'
  when ${events.registeredCount} >= ${events.capacity} then 'full'
  else 'upcoming' end`;

function selectEvents(db: Database, userId: string | undefined) {
  const own = userId ? eq(registrations.userId, userId) : sql`false`;
  const registered = sql<boolean>`${registrations.userId} is not null`;
  return db
    .select({ ...getTableColumns(events), status: eventStatus, registered })
    .from(events)
    .leftJoin(registrations, and(own, eq(registrations.eventId, events.id), holdsSeat));
}

async function nameCities(
  { market }: Services,
  rows: Omit<SalonEvent, "cityName">[],
): Promise<SalonEvent[]> {
  const { geography } = await market.view();
  return rows.map((row) => {
    // Imported boundaries may have dropped the code since.
    const { name = row.city, nameEn = row.city } = geography.city(row.city) ?? {};
    return { ...row, cityName: { zh: name, en: nameEn } };
  });
}

export async function listEvents(
  services: Services,
  query: EventQuery,
  userId?: string,
): Promise<Page<SalonEvent>> {
  const period = query.when && { upcoming: isAhead, past: not(isAhead) }[query.when];
  const page = await paginate(
    query,
    { startsAt: events.startsAt, id: events.id },
    query.when === "upcoming" ? "asc" : "desc",
    selectEvents(services.db, userId),
    period,
  );
  return { ...page, items: await nameCities(services, page.items) };
}

export async function readEvent(
  services: Services,
  id: string,
  userId?: string,
): Promise<SalonEvent> {
  const rows = await selectEvents(services.db, userId).where(eq(events.id, id));
  return found((await nameCities(services, rows))[0]);
}

export async function createEvent(services: Services, input: EventInput): Promise<SalonEvent> {
  requireCity((await services.market.view()).geography, input.city, "city");
  const [{ id }] = await services.db.insert(events).values(input).returning({ id: events.id });
  return readEvent(services, id);
}

const WHEN_AND_WHERE = ["startsAt", "city", "venue"] as const;

/** It replaces any earlier notice of the event. */
async function tellRegistrants(tx: Database, eventId: string, kind: Notice["kind"]): Promise<void> {
  await tx.delete(notices).where(eq(notices.eventId, eventId));
  await tx.execute(sql`
    insert into ${notices} (user_id, event_id, kind)
    select user_id, event_id, ${kind} from ${registrations}
    where ${registrations.eventId} = ${eventId} and ${holdsSeat}`);
}

export async function editEvent(
  services: Services,
  id: string,
  input: EventInput,
): Promise<SalonEvent> {
  requireCity((await services.market.view()).geography, input.city, "city");
  await services.db.transaction(async (tx) => {
    const before = await foundRow(tx.select().from(events).where(eq(events.id, id)).for("update"));
    const taken = before.registeredCount;
    if (taken > input.capacity) {
      throw invalidFields({
        capacity: { en: `${taken} seats are already taken`, zh: `已有 ${taken} 人报名` },
      });
    }
    const [after] = await tx.update(events).set(input).where(eq(events.id, id)).returning();
    const hasMoved = WHEN_AND_WHERE.some((field) => before[field] !== after[field]);
    const isStillToCome = !after.cancelled && Date.parse(after.startsAt) > Date.now();
    if (hasMoved && isStillToCome) await tellRegistrants(tx, id, "moved");
  });
  return readEvent(services, id);
}

/** Cancelling again changes nothing, so nobody is told twice. */
export function cancelEvent(db: Database, eventId: string): Promise<void> {
  return db.transaction(async (tx) => {
    const changed = await tx
      .update(events)
      .set({ cancelled: true })
      .where(and(eq(events.id, eventId), not(events.cancelled)))
      .returning({ id: events.id });
    if (changed.length === 0) return;
    await tellRegistrants(tx, eventId, "cancelled");
  });
}
