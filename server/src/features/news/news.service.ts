import type { Page, PageQuery } from "@hotel-invest/common";
import type { Article, ArticleSummary } from "@hotel-invest/common/news";
import { and, eq, getTableColumns, lte, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { found } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import { articles } from "./news.table.ts";

export const isPublished = lte(articles.publishedAt, sql`now()`);

export function listArticles(
  db: Database,
  query: PageQuery,
  visible?: SQL,
): Promise<Page<ArticleSummary>> {
  const { body, ...headline } = getTableColumns(articles);
  const sortKey = { publishedAt: articles.publishedAt, id: articles.id };
  return paginate(query, sortKey, "desc", ({ after, orderBy, limit }) =>
    db
      .select({ ...headline, excerpt: sql<string>`substr(${body}, 1, 120)` })
      .from(articles)
      .where(and(visible, after))
      .orderBy(...orderBy)
      .limit(limit),
  );
}

export async function readArticle(db: Database, id: string, visible?: SQL): Promise<Article> {
  const [article] = await db
    .select()
    .from(articles)
    .where(and(eq(articles.id, id), visible));
  return found(article);
}
