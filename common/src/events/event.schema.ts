import { z } from "zod";
import {
  areaCodeSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  textSchema,
} from "../api.schema.ts";
import { EVENT_STATUSES } from "./event-status.ts";
import { plannedInstantSchema } from "./planned-instant.schema.ts";

export const eventInputSchema = z.object({
  title: textSchema(1, 80),
  city: areaCodeSchema,
  venue: textSchema(1, 120),
  startsAt: plannedInstantSchema,
  capacity: z.int().min(1).max(100_000),
  description: textSchema(0, 2000).default(""),
});
export type EventInput = z.infer<typeof eventInputSchema>;

export const eventSchema = z
  .object({
    id: idSchema,
    title: z.string(),
    city: z.string(),
    cityName: z.object({ en: z.string(), zh: z.string() }),
    venue: z.string(),
    startsAt: instantSchema,
    description: z.string(),
    capacity: z.int(),
    registeredCount: z.int(),
    status: z.enum(EVENT_STATUSES),
    /** Whether the caller holds a seat. */
    registered: z.boolean(),
    sample: z.boolean(),
  })
  .meta({ id: "Event" });
export type SalonEvent = z.infer<typeof eventSchema>;

export const eventQuerySchema = pageQuerySchema.extend({
  /** Upcoming events come soonest first; past ones, or all, latest first. */
  when: z.enum(["upcoming", "past"]).optional(),
});
export type EventQuery = z.infer<typeof eventQuerySchema>;

export const REGISTRATION_STATUSES = ["registered", "cancelled"] as const;

export const registrationSchema = z
  .object({ eventId: idSchema, userId: idSchema, status: z.enum(REGISTRATION_STATUSES) })
  .meta({ id: "Registration" });
export type Registration = z.infer<typeof registrationSchema>;

/** A seat at an event that is still to be held. */
export const heldSeatSchema = registrationSchema.extend({
  title: z.string(),
  venue: z.string(),
  startsAt: instantSchema,
});
export type HeldSeat = z.infer<typeof heldSeatSchema>;

export const attendeeSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  registeredAt: instantSchema,
});

export const NOTICE_KINDS = ["cancelled", "moved"] as const;

export const noticeSchema = z
  .object({
    id: idSchema,
    eventId: idSchema,
    title: z.string(),
    kind: z.enum(NOTICE_KINDS),
    venue: z.string(),
    startsAt: instantSchema,
    createdAt: instantSchema,
  })
  .meta({ id: "Notice", description: "Tells a registrant that an event was cancelled or moved" });
export type Notice = z.infer<typeof noticeSchema>;
