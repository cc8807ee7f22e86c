import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  attendeeSchema,
  eventInputSchema,
  eventQuerySchema,
  eventSchema,
} from "@hotel-invest/common/events";
import { route } from "../../http/route.ts";
import { cancelEvent, createEvent, editEvent, listEvents, readEvent } from "./events.service.ts";
import { listAttendees } from "./seats.service.ts";

const listing = { method: "get", query: eventQuerySchema, reply: pageSchema(eventSchema) } as const;
const one = { params: idParamsSchema, reply: eventSchema };

export const eventRoutes = [
  route(
    { ...listing, path: "/events", summary: "Salons by date", access: "guest" },
    ({ query, user }, services) => listEvents(services, query, user?.id),
  ),
  route(
    { ...one, method: "get", path: "/events/:id", summary: "A salon", access: "guest" },
    ({ params, user }, services) => readEvent(services, params.id, user?.id),
  ),
  route(
    { ...listing, path: "/admin/events", summary: "Salons by date", access: "operator" },
    ({ query }, services) => listEvents(services, query),
  ),
  route(
    { ...one, method: "get", path: "/admin/events/:id", summary: "A salon", access: "operator" },
    ({ params }, services) => readEvent(services, params.id),
  ),
  route(
    {
      method: "post",
      path: "/admin/events",
      summary: "Announce a salon",
      access: "operator",
      body: eventInputSchema,
      reply: eventSchema,
      status: 201,
    },
    ({ body }, services) => createEvent(services, body),
  ),
  route(
    {
      ...one,
      method: "put",
      path: "/admin/events/:id",
      summary: "Edit a salon",
      access: "operator",
      body: eventInputSchema,
    },
    ({ params, body }, services) => editEvent(services, params.id, body),
  ),
  route(
    {
      ...one,
      method: "post",
      path: "/admin/events/:id/cancel",
      summary: "Cancel a salon, with a notice to each registrant",
      access: "operator",
    },
    async ({ params }, services) => {
      await cancelEvent(services.db, params.id);
      return readEvent(services, params.id);
    },
  ),
  route(
    {
      method: "get",
      path: "/admin/events/:id/attendees",
      summary: "Who holds a seat, in order of registration",
      access: "operator",
      params: idParamsSchema,
      query: pageQuerySchema,
      reply: pageSchema(attendeeSchema),
    },
    ({ params, query }, { db }) => listAttendees(db, params.id, query),
  ),
];
