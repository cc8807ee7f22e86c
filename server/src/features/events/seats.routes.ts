import { pageQuerySchema, pageSchema } from "@hotel-invest/common";
import { heldSeatSchema, registrationSchema } from "@hotel-invest/common/events";
import { route } from "../../http/route.ts";
import { giveUpSeat, listHeldSeats, takeSeat } from "./seats.service.ts";

const eventKeySchema = registrationSchema.pick({ eventId: true });

export const seatRoutes = [
  route(
    {
      method: "get",
      path: "/registrations",
      summary: "Own seats at salons that are still to be held",
      access: "user",
      query: pageQuerySchema,
      reply: pageSchema(heldSeatSchema),
    },
    ({ query, user }, { db }) => listHeldSeats(db, user.id, query),
  ),
  route(
    {
      method: "post",
      path: "/registrations",
      summary: "Take a seat; 409 when the salon is full, ended or cancelled",
      access: "user",
      body: eventKeySchema,
      reply: registrationSchema,
      status: 201,
    },
    ({ body, user }, { db }) => takeSeat(db, body.eventId, user.id),
  ),
  route(
    {
      method: "delete",
      path: "/registrations/:eventId",
      summary: "Give up a seat",
      access: "user",
      params: eventKeySchema,
      reply: registrationSchema,
    },
    ({ params, user }, { db }) => giveUpSeat(db, params.eventId, user.id),
  ),
];
