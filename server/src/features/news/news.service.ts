/** Articles. One dated in the future is scheduled, and only operators see it. */
import type { Page, PageQuery } from "@hotel-invest/common";
import type { Article, ArticleInput, ArticleSummary } from "@hotel-invest/common/news";
import { and, eq, getTableColumns, lte, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { foundRow } from "../../http/errors.ts";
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

export function readArticle(db: Database, id: string, visible?: SQL): Promise<Article> {
  return foundRow(
    db
      .select()
      .from(articles)
      .where(and(eq(articles.id, id), visible)),
  );
}

/** Creates an article, or with an `id` replaces one. */
export function saveArticle(db: Database, input: ArticleInput, id?: string): Promise<Article> {
  return foundRow(
    id
      ? db.update(articles).set(input).where(eq(articles.id, id)).returning()
      : db.insert(articles).values(input).returning(),
  );
}

export async function deleteArticle(db: Database, id: string): Promise<void> {
  await foundRow(db.delete(articles).where(eq(articles.id, id)).returning({ id: articles.id }));
}
