import type { Page, PageQuery } from "@hotel-invest/common";
import type { Article, ArticleSummary } from "@hotel-invest/common/news";
import { and, eq, getTableColumns, lte, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { found } from "../../http/errors.ts";
import { paginate } from "../../http/paging.ts";
import { articles } from "./news.table.ts";

export const isPublished = lte(articles.publishedAt, sql`now()`);

const BY_DATE = { publishedAt: articles.publishedAt, id: articles.id };

export const listArticles = (db: Database, query: PageQuery): Promise<Page<Article>> =>
  paginate(query, BY_DATE, "desc", db.select().from(articles), isPublished);

export function listHeadlines(
  db: Database,
  query: PageQuery,
  visible?: SQL,
): Promise<Page<ArticleSummary>> {
  const { body, ...headline } = getTableColumns(articles);
  const rows = db
    .select({ ...headline, excerpt: sql<string>`substr(${body}, 1, 120)` })
    .from(articles);
  return paginate(query, BY_DATE, "desc", rows, visible);
}

export async function readArticle(db: Database, id: string, visible?: SQL): Promise<Article> {
  const [article] = await db
    .select()
    .from(articles)
    .where(and(eq(articles.id, id), visible));
  return found(article);
}
