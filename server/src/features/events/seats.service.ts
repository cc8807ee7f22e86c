/**
 * Registrations and the seat count that goes with them. Each change locks the registration first
 * and the event second, so two changes can't wait for each other.
 */
import type { Page, PageQuery, Wording } from "@hotel-invest/common";
import type {
  attendeeSchema,
  EventStatus,
  HeldSeat,
  Registration,
} from "@hotel-invest/common/events";
import { and, eq, getTableColumns, inArray, not, sql } from "drizzle-orm";
import type { z } from "zod";
import type { Database } from "../../db/database.ts";
import { ApiError, found } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import { users } from "../accounts/accounts.table.ts";
import { eventStatus, holdsSeat, isAhead } from "./events.service.ts";
import { events, registrations } from "./events.table.ts";

type ClosedStatus = Exclude<EventStatus, "upcoming">;

const REFUSALS: Record<ClosedStatus, Wording> = {
  full: { en: "This event is full", zh: "活动名额已满" },
  ended: { en: "This event has ended", zh: "活动已结束" },
  cancelled: { en: "This event was cancelled", zh: "活动已取消" },
};
const refusal = (status: ClosedStatus): ApiError =>
  new ApiError(409, `event_${status}`, REFUSALS[status]);

const oneSeatFewer = { registeredCount: sql`${events.registeredCount} - 1` };

async function statusOf(db: Database, eventId: string): Promise<EventStatus> {
  const [event] = await db
    .select({ status: eventStatus })
    .from(events)
    .where(eq(events.id, eventId));
  return found(event).status;
}

/** Registering again keeps the same seat. */
export function takeSeat(db: Database, eventId: string, userId: string): Promise<Registration> {
  const seat = { eventId, userId, status: "registered" as const };
  return db.transaction(async (tx) => {
    const before = await statusOf(tx, eventId);
    if (before === "ended" || before === "cancelled") throw refusal(before);
    const claimed = await tx
      .insert(registrations)
      .values(seat)
      .onConflictDoUpdate({
        target: [registrations.userId, registrations.eventId],
        set: { status: seat.status, createdAt: sql`now()` },
        setWhere: not(holdsSeat),
      })
      .returning();
    if (claimed.length === 0) return seat;
    const taken = await tx
      .update(events)
      .set({ registeredCount: sql`${events.registeredCount} + 1` })
      .where(and(eq(events.id, eventId), eq(eventStatus, "upcoming")))
      .returning({ id: events.id });
    if (taken.length > 0) return seat;
    const now = await statusOf(tx, eventId);
    // Open again means that a seat was given up just after we missed the last one.
    throw refusal(now === "upcoming" ? "full" : now);
  });
}

export function giveUpSeat(db: Database, eventId: string, userId: string): Promise<Registration> {
  const isSeat = and(eq(registrations.eventId, eventId), eq(registrations.userId, userId));
  return db.transaction(async (tx) => {
    const [seat] = await tx.select().from(registrations).where(isSeat).for("update");
    if (found(seat).status === "cancelled") return seat;
    if ((await statusOf(tx, eventId)) === "ended") throw refusal("ended");
    await tx.update(registrations).set({ status: "cancelled" }).where(isSeat);
    await tx.update(events).set(oneSeatFewer).where(eq(events.id, eventId));
    return { ...seat, status: "cancelled" };
  });
}

export async function freeSeatsOf(tx: Database, userId: string): Promise<void> {
  const removed = await tx
    .delete(registrations)
    .where(eq(registrations.userId, userId))
    .returning();
  const held = removed
    .filter(({ status }) => status === "registered")
    .map(({ eventId }) => eventId);
  await tx.update(events).set(oneSeatFewer).where(inArray(events.id, held));
}

export function listHeldSeats(
  db: Database,
  userId: string,
  query: PageQuery,
): Promise<Page<HeldSeat>> {
  const { title, venue, startsAt } = events;
  return paginate(
    query,
    { startsAt, eventId: events.id },
    "asc",
    db
      .select({ ...getTableColumns(registrations), title, venue, startsAt })
      .from(registrations)
      .innerJoin(events, eq(events.id, registrations.eventId)),
    and(eq(registrations.userId, userId), holdsSeat, isAhead, not(events.cancelled)),
  );
}

export function listAttendees(
  db: Database,
  eventId: string,
  query: PageQuery,
): Promise<Page<z.infer<typeof attendeeSchema>>> {
  const sortKey = { registeredAt: registrations.createdAt, id: registrations.userId };
  const { displayName, phone, email } = users;
  return paginate(
    query,
    sortKey,
    "asc",
    db
      .select({ ...sortKey, displayName, phone, email })
      .from(registrations)
      .innerJoin(users, eq(users.id, registrations.userId)),
    and(eq(registrations.eventId, eventId), holdsSeat),
  );
}
