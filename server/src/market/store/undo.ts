import { and, desc, eq, getTableName, isNull, lt, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { keyNames, sameOn } from "../../db/sql-parts.ts";
import { importJournal, imports } from "./imports.table.ts";
import { asMarketWriter } from "./lock.ts";
import { MarketRefusal } from "./refusal.ts";
import { JOURNALLED_TABLES, publish, RELEASED_TABLES } from "./state.ts";

type Import = typeof imports.$inferSelect;
type Entry = Pick<typeof importJournal.$inferSelect, "id" | "tableName" | "action">;

/** How many imports can be taken back, one after another. */
const UNDO_DEPTH = 20;

const NOTHING_TO_UNDO = { en: "There is no import to take back.", zh: "没有可撤销的导入。" };
const NOT_LATEST = {
  en: "Only the latest import can be taken back, and there is a later one.",
  zh: "只能撤销最近一次导入，此后已有新的导入。",
};
const CHANGES_SUMS = {
  en: "Taking this import back changes sums that reports may already have shown, and comparing them could reveal one hotel's figures. Add --restate to go ahead.",
  zh: "撤销会改变已发布的汇总数，前后对比可能暴露单店数据。确需撤销，请选择“重述汇总数”。",
};

const inForce = (db: Database, skip: number): Promise<Import[]> =>
  db
    .select()
    .from(imports)
    .where(isNull(imports.undoneAt))
    .orderBy(desc(imports.id))
    .offset(skip)
    .limit(1);

export async function importToUndo(db: Database): Promise<Import | undefined> {
  return (await inForce(db, 0)).find(({ undoable }) => undoable);
}

export async function dropOldJournals(tx: Database): Promise<void> {
  const [oldestKept] = await inForce(tx, UNDO_DEPTH - 1);
  if (!oldestKept) return;
  await tx.delete(importJournal).where(lt(importJournal.importId, oldestKept.id));
  await tx
    .update(imports)
    .set({ undoable: false })
    .where(and(imports.undoable.getSQL(), lt(imports.id, oldestKept.id)));
}

async function reverse(tx: Database, table: PgTable, { id, action }: Entry): Promise<void> {
  const noted = sql`json_populate_recordset(
    null::${table}, (select rows::json from ${importJournal} where id = ${id}))`;
  await tx.execute(sql`
    delete from ${table} stored using ${noted} noted
    where ${sameOn(keyNames(table), "stored", "noted")}`);
  if (action === "replaced") await tx.execute(sql`insert into ${table} select * from ${noted}`);
}

const tableOf = (entry: Entry, tables: PgTable[]): PgTable | undefined =>
  tables.find((table) => getTableName(table) === entry.tableName);

/** Takes back the latest import. With `id`, only if that is still the latest. */
export function undoImport(
  db: Database,
  asked: { id?: number; restate?: boolean },
): Promise<Import> {
  return asMarketWriter(db, (session) =>
    session.transaction(async (tx) => {
      const latest = await importToUndo(tx);
      if (!latest) throw new MarketRefusal(NOTHING_TO_UNDO);
      if ((asked.id ?? latest.id) !== latest.id) throw new MarketRefusal(NOT_LATEST);
      const { id, tableName, action, importId } = importJournal;
      const entries = await tx
        .select({ id, tableName, action })
        .from(importJournal)
        .where(eq(importId, latest.id))
        .orderBy(desc(id));
      if (!asked.restate && entries.some((entry) => tableOf(entry, RELEASED_TABLES))) {
        throw new MarketRefusal(CHANGES_SUMS, "needs_restate");
      }
      for (const entry of entries) {
        const table = tableOf(entry, JOURNALLED_TABLES);
        if (table) await reverse(tx, table, entry);
      }
      await tx.delete(importJournal).where(eq(importId, latest.id));
      await tx
        .update(imports)
        .set({ undoneAt: sql`now()` })
        .where(eq(imports.id, latest.id));
      const boundariesChanged = latest.tableName === "boundaries";
      await publish(tx, { sample: false, cityCodes: latest.cityCodes, boundariesChanged });
      return latest;
    }),
  );
}
