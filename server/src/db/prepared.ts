import type { Database } from "./database.ts";

/** For queries on every paid request: building and planning one costs more than running it. */
export function preparedOnce<Query>(prepare: (db: Database) => Query): (db: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (db) => {
    const query = queries.get(db) ?? prepare(db);
    queries.set(db, query);
    return query;
  };
}
