import { idParamsSchema, pageSchema } from "@hotel-invest/common";
import { quoteInputSchema, quoteQuerySchema, quoteSchema } from "@hotel-invest/common/mall";
import { languageOf } from "../../http/language.ts";
import { route } from "../../http/route.ts";
import { closeQuote } from "./quote-status.ts";
import { listQuotes, readQuote, requestQuote } from "./quotes.service.ts";

export const quoteRoutes = [
  route(
    {
      method: "post",
      path: "/quotes",
      summary: "Request a quote, which opens the chat about the item",
      access: "user",
      body: quoteInputSchema,
      reply: quoteSchema,
      status: 201,
      amends: true,
    },
    ({ body, user, http, earlierId }, { db }) =>
      requestQuote(db, user.id, body, languageOf(http), earlierId),
  ),
  route(
    {
      method: "get",
      path: "/quotes",
      summary: "Requests that the caller sent or received, latest first",
      access: "user",
      query: quoteQuerySchema,
      reply: pageSchema(quoteSchema),
    },
    ({ query, user }, { db }) => listQuotes(db, user.id, query),
  ),
  route(
    {
      method: "post",
      path: "/quotes/:id/close",
      summary: "Close a request, as either party",
      access: "user",
      params: idParamsSchema,
      reply: quoteSchema,
    },
    async ({ params, user }, { db }) => {
      await closeQuote(db, params.id, user.id);
      return readQuote(db, params.id);
    },
  ),
];
