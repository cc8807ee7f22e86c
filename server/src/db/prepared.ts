import { memoised } from "../memo.ts";
import type { Database } from "./database.ts";

/** For queries on every paid request: building and planning one costs more than running it. */
export const preparedOnce: <Query extends object>(
  prepare: (db: Database) => Query,
) => (db: Database) => Query = memoised;
