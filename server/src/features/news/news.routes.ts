import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import { articleInputSchema, articleSchema, articleSummarySchema } from "@hotel-invest/common/news";
import { eq } from "drizzle-orm";
import { found } from "../../http/errors.ts";
import { route } from "../../http/route.ts";
import { isPublished, listArticles, listHeadlines, readArticle } from "./news.service.ts";
import { articles } from "./news.table.ts";

const listing = {
  method: "get",
  query: pageQuerySchema,
  reply: pageSchema(articleSummarySchema),
} as const;
const one = { params: idParamsSchema, reply: articleSchema };

export const newsRoutes = [
  route(
    {
      ...listing,
      path: "/articles",
      summary: "Published articles, latest first",
      access: "guest",
      reply: pageSchema(articleSchema),
    },
    ({ query }, { db }) => listArticles(db, query),
  ),
  route(
    {
      ...listing,
      path: "/articles/headlines",
      summary: "The same, with an excerpt in place of each text",
      access: "guest",
    },
    ({ query }, { db }) => listHeadlines(db, query, isPublished),
  ),
  route(
    {
      ...one,
      method: "get",
      path: "/articles/:id",
      summary: "A published article",
      access: "guest",
    },
    ({ params }, { db }) => readArticle(db, params.id, isPublished),
  ),
  route(
    {
      ...listing,
      path: "/admin/articles",
      summary: "All articles, scheduled ones too",
      access: "operator",
    },
    ({ query }, { db }) => listHeadlines(db, query),
  ),
  route(
    {
      ...one,
      method: "get",
      path: "/admin/articles/:id",
      summary: "Any article",
      access: "operator",
    },
    ({ params }, { db }) => readArticle(db, params.id),
  ),
  route(
    {
      method: "post",
      path: "/admin/articles",
      summary: "Publish or schedule an article",
      access: "operator",
      body: articleInputSchema,
      reply: articleSchema,
      status: 201,
    },
    async ({ body }, { db }) => (await db.insert(articles).values(body).returning())[0],
  ),
  route(
    {
      ...one,
      method: "put",
      path: "/admin/articles/:id",
      summary: "Edit an article",
      access: "operator",
      body: articleInputSchema,
    },
    async ({ params, body }, { db }) =>
      found((await db.update(articles).set(body).where(eq(articles.id, params.id)).returning())[0]),
  ),
  route(
    {
      method: "delete",
      path: "/admin/articles/:id",
      summary: "Delete an article",
      access: "operator",
      params: idParamsSchema,
    },
    async ({ params }, { db }) =>
      found((await db.delete(articles).where(eq(articles.id, params.id)).returning())[0]),
  ),
];
