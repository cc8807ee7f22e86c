import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import {
  clientSearchSchema,
  companySchema,
  newClientSearchSchema,
} from "@hotel-invest/common/clients";
import { idempotencyHeadersSchema } from "../../http/repeats.ts";
import { route } from "../../http/route.ts";
import { listCompanies, listSearches, readSearch, runSearch } from "./clients.service.ts";

export const clientsRoutes = [
  route(
    {
      method: "post",
      path: "/client-searches",
      summary:
        "Find companies around a point, or a city's large ones, for a credit or with the pass",
      access: "user",
      headers: idempotencyHeadersSchema,
      body: newClientSearchSchema,
      reply: clientSearchSchema,
      status: 201,
    },
    ({ user, body, headers }, services) =>
      runSearch(services, user.id, body, headers["idempotency-key"]),
  ),
  route(
    {
      method: "get",
      path: "/client-searches",
      summary: "Own searches that found something, newest first",
      access: "user",
      query: pageQuerySchema,
      reply: pageSchema(clientSearchSchema),
    },
    ({ user, query }, { db }) => listSearches(db, user.id, query),
  ),
  route(
    {
      method: "get",
      path: "/client-searches/:id",
      summary: "An own search, free",
      access: "user",
      params: idParamsSchema,
      reply: clientSearchSchema,
    },
    ({ user, params }, { db }) => readSearch(db, user.id, params.id),
  ),
  route(
    {
      method: "get",
      path: "/client-searches/:id/companies",
      summary: "The companies that a search found, free",
      access: "user",
      params: idParamsSchema,
      query: pageQuerySchema,
      reply: pageSchema(companySchema),
    },
    async ({ user, params, query }, services) =>
      listCompanies(services, await readSearch(services.db, user.id, params.id), query),
  ),
];
