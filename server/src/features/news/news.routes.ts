import { idParamsSchema, pageQuerySchema, pageSchema } from "@hotel-invest/common";
import { articleInputSchema, articleSchema, articleSummarySchema } from "@hotel-invest/common/news";
import { route } from "../../http/route.ts";
import {
  deleteArticle,
  isPublished,
  listArticles,
  listHeadlines,
  readArticle,
  saveArticle,
} from "./news.service.ts";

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
    ({ body }, { db }) => saveArticle(db, body),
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
    ({ params, body }, { db }) => saveArticle(db, body, params.id),
  ),
  route(
    {
      method: "delete",
      path: "/admin/articles/:id",
      summary: "Delete an article",
      access: "operator",
      params: idParamsSchema,
    },
    ({ params }, { db }) => deleteArticle(db, params.id),
  ),
];
