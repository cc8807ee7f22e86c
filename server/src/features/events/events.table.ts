import { NOTICE_KINDS, REGISTRATION_STATUSES } from "@hotel-invest/common/events";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { created, instant, randomId } from "../../db/columns.ts";
import { owned } from "../accounts/accounts.table.ts";

export const events = pgTable(
  "events",
  {
    ...randomId,
    title: text().notNull(),
    city: text().notNull(),
    venue: text().notNull(),
    description: text().notNull().default(""),
    startsAt: instant().notNull(),
    capacity: integer().notNull(),
    registeredCount: integer().notNull().default(0),
    cancelled: boolean().notNull().default(false),
    sample: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.startsAt, table.id),
    check("seats_within_capacity", sql`${table.registeredCount} between 0 and ${table.capacity}`),
  ],
);

const ofEvent = {
  eventId: uuid()
    .notNull()
    .references(() => events.id, { onDelete: "cascade" }),
};

export const registrations = pgTable(
  "registrations",
  { ...owned, ...ofEvent, status: text({ enum: REGISTRATION_STATUSES }).notNull(), ...created },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId] }),
    index().on(table.eventId, table.createdAt, table.userId),
  ],
);

/** That an event was cancelled or moved. A row stays until its reader dismisses it. */
export const notices = pgTable(
  "notices",
  {
    ...randomId,
    ...owned,
    ...ofEvent,
    kind: text({ enum: NOTICE_KINDS }).notNull().default("cancelled"),
    ...created,
  },
  (table) => [index().on(table.userId, table.createdAt, table.id), index().on(table.eventId)],
);
