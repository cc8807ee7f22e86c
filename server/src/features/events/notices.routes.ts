import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import { noticeSchema } from "@hotel-invest/common/events";
import { and, eq } from "drizzle-orm";
import { found } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import { route } from "../../http/route.ts";
import { events, notices } from "./events.table.ts";

const sortKey = { createdAt: notices.createdAt, id: notices.id };

export const noticeRoutes = [
  route(
    {
      method: "get",
      path: "/notices",
      summary: "Own notices of cancelled salons, latest first",
      access: "user",
      query: pageQuerySchema,
      reply: pageSchema(noticeSchema),
    },
    ({ query, user }, { db }) =>
      paginate(
        query,
        sortKey,
        "desc",
        db
          .select({
            ...sortKey,
            eventId: events.id,
            title: events.title,
            startsAt: events.startsAt,
          })
          .from(notices)
          .innerJoin(events, eq(events.id, notices.eventId)),
        eq(notices.userId, user.id),
      ),
  ),
  route(
    {
      method: "delete",
      path: "/notices/:id",
      summary: "Dismiss a notice",
      access: "user",
      params: idParamsSchema,
    },
    async ({ params, user }, { db }) => {
      const own = and(eq(notices.id, params.id), eq(notices.userId, user.id));
      found((await db.delete(notices).where(own).returning())[0]);
    },
  ),
];
