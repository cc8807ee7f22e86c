import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import { noticeSchema } from "@hotel-invest/common/events";
import { route } from "../../http/route.ts";
import { dismissNotice, listNotices } from "./notices.service.ts";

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
    ({ query, user }, { db }) => listNotices(db, user.id, query),
  ),
  route(
    {
      method: "delete",
      path: "/notices/:id",
      summary: "Dismiss a notice",
      access: "user",
      params: idParamsSchema,
    },
    ({ params, user }, { db }) => dismissNotice(db, user.id, params.id),
  ),
];
