import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import { memoLinkRequestSchema, memoLinkSchema } from "@hotel-invest/common/memo-links";
import { languageOf } from "../../http/language.ts";
import { route } from "../../http/route.ts";
import { createLink, listLinks, revokeLink } from "./memo-links.service.ts";

const own = { access: "user", params: idParamsSchema } as const;

export const memoLinkRoutes = [
  route(
    {
      ...own,
      method: "post",
      path: "/site-reports/:id/links",
      summary: "Make a link to a report's memo, with its plan and survey as they are now. Free",
      body: memoLinkRequestSchema,
      reply: memoLinkSchema,
      status: 201,
    },
    ({ user, params, body, http }, { db }) =>
      createLink(db, user.id, params.id, { language: languageOf(http), ...body }),
  ),
  route(
    {
      ...own,
      method: "get",
      path: "/site-reports/:id/links",
      summary: "A report's links that still open, newest first",
      query: pageQuerySchema,
      reply: pageSchema(memoLinkSchema),
    },
    ({ user, params, query }, { db }) => listLinks(db, user.id, params.id, query),
  ),
  route(
    { ...own, method: "delete", path: "/memo-links/:id", summary: "Revoke a link" },
    ({ user, params }, { db }) => revokeLink(db, user.id, params.id),
  ),
];
