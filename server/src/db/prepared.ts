/** For queries on every paid request: building one costs more than running it. */
import { getTableColumns, sql, type Placeholder, type Table } from "drizzle-orm";
import type { Database } from "./database.ts";

/** A named statement belongs to one connection, and PgBouncer hands out a different one each time. */
export const UNNAMED = "";

export function preparedOnce<Query>(
  build: (db: Database) => { prepare(name: string): Query },
): (db: Database) => Query {
  // By session, which all the transactions on one connection share.
  const queries = new WeakMap<object, Query>();
  return (db) => {
    const query = queries.get(db._.session) ?? build(db).prepare(UNNAMED);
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
