import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  MALL_STATUSES,
  mallItemInputSchema,
  mallItemSchema,
  mallQuerySchema,
} from "@hotel-invest/common/mall";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { route } from "../../http/route.ts";
import { reviewRoutes } from "../review/review.routes.ts";
import {
  deleteItem,
  editItem,
  isOnSale,
  listItems,
  publishItem,
  readItem,
  suppliedBy,
  withdrawItem,
} from "./mall.service.ts";
import { mallItems } from "./mall.table.ts";

const listing = { method: "get", reply: pageSchema(mallItemSchema) } as const;
const one = { path: "/mall-items/:id", params: idParamsSchema } as const;

export const mallRoutes = [
  route(
    {
      ...listing,
      path: "/mall-items",
      summary: "Live supplies and services, latest first",
      access: "guest",
      query: mallQuerySchema,
    },
    ({ query }, services) => {
      const { kind, category } = query;
      const filter = and(
        isOnSale,
        kind && eq(mallItems.kind, kind),
        category && eq(mallItems.category, category),
      );
      return listItems(services, query, filter);
    },
  ),
  route(
    {
      ...listing,
      path: "/me/mall-items",
      summary: "Own items, in any status",
      access: "user",
      query: pageQuerySchema,
    },
    ({ query, user }, services) => listItems(services, query, suppliedBy(user.id)),
  ),
  route(
    {
      ...one,
      method: "get",
      summary: "A live item, or one's own",
      access: "guest",
      reply: mallItemSchema,
    },
    ({ params, user }, services) => readItem(services, params.id, user?.id),
  ),
  route(
    {
      method: "post",
      path: "/mall-items",
      summary: "Submit an item for review",
      access: "user",
      body: mallItemInputSchema,
      reply: mallItemSchema,
      status: 201,
      amends: true,
    },
    ({ body, user, earlierId }, services) =>
      earlierId
        ? editItem(services, earlierId, user.id, body)
        : publishItem(services, user.id, body),
  ),
  route(
    {
      ...one,
      method: "put",
      summary: "Edit own item, which sends it back to review",
      access: "user",
      body: mallItemInputSchema,
      reply: mallItemSchema,
    },
    ({ params, body, user }, services) => editItem(services, params.id, user.id, body),
  ),
  route(
    {
      ...one,
      method: "post",
      path: "/mall-items/:id/withdraw",
      summary: "Hide own item",
      access: "user",
      reply: mallItemSchema,
    },
    ({ params, user }, services) => withdrawItem(services, params.id, user.id),
  ),
  route(
    { ...one, method: "delete", summary: "Delete own item; its chats stay", access: "user" },
    ({ params, user }, { db }) => deleteItem(db, params.id, user.id),
  ),
  route(
    {
      ...listing,
      path: "/admin/mall-items",
      summary: "Items by status; pending ones come longest-waiting first",
      access: "operator",
      query: pageQuerySchema.extend({ status: z.enum(MALL_STATUSES).default("pending") }),
    },
    ({ query }, services) =>
      listItems(
        services,
        query,
        eq(mallItems.status, query.status),
        query.status === "pending" ? "asc" : "desc",
      ),
  ),
  ...reviewRoutes("/admin/mall-items", mallItems, "hidden"),
];
