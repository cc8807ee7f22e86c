/** For queries on every paid request: building and planning one costs more than running it. */
import { getTableColumns, sql, type Placeholder, type Table } from "drizzle-orm";
import type { Database } from "./database.ts";

export function preparedOnce<Query>(prepare: (db: Database) => Query): (db: Database) => Query {
  // By session, which all the transactions on one connection share.
  const queries = new WeakMap<object, Query>();
  return (db) => {
    const query = queries.get(db._.session) ?? prepare(db);
    queries.set(db._.session, query);
    return query;
  };
}

/** A row for a prepared insert: each column takes the value of its own name. */
export const placeholdersFor = <Own extends Table>(
  table: Own,
): Record<keyof Own["$inferInsert"], Placeholder> =>
  Object.fromEntries(
    Object.keys(getTableColumns(table)).map((name) => [name, sql.placeholder(name)]),
  ) as Record<keyof Own["$inferInsert"], Placeholder>;
