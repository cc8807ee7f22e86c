import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  opsAnalysisSchema,
  opsEntryFieldsSchema,
  opsEntrySchema,
} from "@hotel-invest/common/operations";
import { route } from "../../http/route.ts";
import { analyse } from "./analysis.service.ts";
import { deleteEntry, listEntries, readEntry, saveEntry } from "./entries.service.ts";

export const operationsRoutes = [
  route(
    {
      method: "post",
      path: "/ops-entries",
      summary: "Record a hotel's revenue and costs for a month",
      access: "user",
      body: opsEntryFieldsSchema,
      reply: opsEntrySchema,
      status: 201,
      amends: true,
    },
    ({ user, body, earlierId }, services) => saveEntry(services, user.id, body, earlierId),
  ),
  route(
    {
      method: "get",
      path: "/ops-entries",
      summary: "Own entries, latest month first",
      access: "user",
      query: pageQuerySchema,
      reply: pageSchema(opsEntrySchema),
    },
    ({ user, query }, { db }) => listEntries(db, user.id, query),
  ),
  route(
    {
      method: "get",
      path: "/ops-entries/:id/analysis",
      summary: "An entry against its competitors, with health and competitiveness scores",
      access: "user",
      params: idParamsSchema,
      reply: opsAnalysisSchema,
    },
    async ({ user, params }, services) =>
      analyse(services, await readEntry(services.db, user.id, params.id)),
  ),
  route(
    {
      method: "put",
      path: "/ops-entries/:id",
      summary: "Replace an entry",
      access: "user",
      params: idParamsSchema,
      body: opsEntryFieldsSchema,
      reply: opsEntrySchema,
    },
    ({ user, params, body }, services) => saveEntry(services, user.id, body, params.id),
  ),
  route(
    {
      method: "delete",
      path: "/ops-entries/:id",
      summary: "Delete an entry",
      access: "user",
      params: idParamsSchema,
    },
    ({ user, params }, { db }) => deleteEntry(db, user.id, params.id),
  ),
];
