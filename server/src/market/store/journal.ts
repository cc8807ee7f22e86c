/** Notes each change of an import as it is made, so that `undo` can play them backwards. */
import { getTableName, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { columnNames, keyNames, nameList } from "../../db/sql-parts.ts";
import { importJournal } from "./imports.table.ts";

type Action = (typeof importJournal.$inferSelect)["action"];

/** `rows` is a query for the table's rows: the new ones if added, else the old ones. */
export type Journal = (table: PgTable, action: Action, rows: SQL) => Promise<void>;

const ENTRY_ROWS = 10_000;

export function journalOf(tx: Database, importId: number): Journal {
  return async (table, action, rows) => {
    const kept = action === "added" ? keyNames(table) : columnNames(table);
    await tx.execute(sql`
      insert into ${importJournal} (import_id, table_name, action, rows)
      select ${importId}, ${getTableName(table)}, ${action}, '[' || string_agg(item, ',') || ']'
      from (
        select row_to_json(kept)::text as item, row_number() over () / ${ENTRY_ROWS} as entry
        from (select ${nameList(kept)} from (${rows}) noted) kept
      ) items
      group by entry`);
  };
}
