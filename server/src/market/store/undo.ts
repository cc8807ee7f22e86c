import { isConfidential } from "@hotel-invest/common/market";
import { and, desc, eq, getTableName, isNull, lt, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { keyNames, sameOn } from "../../db/sql-parts.ts";
import { correctionsTo, watchCorrections } from "../blocks/corrections.ts";
import { followChanges } from "../blocks/follow-changes.ts";
import { dropUnusedBlocks, forgetRemovedHotels } from "../blocks/forget-hotels.ts";
import { loadGeography } from "../load-geography.ts";
import { brands } from "../market.table.ts";
import { importJournal, imports } from "./imports.table.ts";
import { asMarketWriter } from "./lock.ts";
import { MarketRefusal } from "./refusal.ts";
import { JOURNALLED_TABLES, publish } from "./state.ts";

type Import = typeof imports.$inferSelect;
type Entry = Pick<typeof importJournal.$inferSelect, "id" | "tableName" | "action">;

/** How many imports can be taken back, one after another. */
const UNDO_DEPTH = 20;

const NOTHING_TO_UNDO = { en: "There is no import to take back.", zh: "没有可撤销的导入。" };
const NOT_LATEST = {
  en: "Only the latest import can be taken back, and there is a later one.",
  zh: "只能撤销最近一次导入，此后已有新的导入。",
};
const FORGETS_FIGURES = {
  en: "Taking this import back removes hotels whose figures were published. If they are imported again, comparing the two versions could reveal one hotel's results. Add --restate to go ahead.",
  zh: "撤销会删除已发布过数据的酒店。若再次导入，前后对比可能暴露单店数据。确需撤销，请选择“重述汇总数”。",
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

const rowsOf = (table: PgTable, { id }: Entry): SQL => sql`json_populate_recordset(
  null::${table}, (select rows::json from ${importJournal} where id = ${id}))`;

/** A brand that the operator has saved since the import is theirs now. */
function rowsToReverse(table: PgTable, entry: Entry, { createdAt }: Import): SQL {
  if (table !== brands) return rowsOf(table, entry);
  return sql`(select * from ${rowsOf(table, entry)}
    where id not in (select id from ${brands} where edited_at > ${createdAt}))`;
}

async function reverse(tx: Database, table: PgTable, entry: Entry, undone: Import): Promise<void> {
  const [noted, { action }] = [rowsToReverse(table, entry, undone), entry];
  await tx.execute(sql`
    delete from ${table} stored using ${noted} noted
    where ${sameOn(keyNames(table), "stored", "noted")}`);
  if (action === "replaced")
    await tx.execute(sql`insert into ${table} select * from ${noted} noted`);
}

/** Figures that the remaining rows no longer give are withdrawn, or if asked restated. */
async function followUndo(tx: Database, undone: Import, restate = false): Promise<void> {
  const { tableName: table, cityCodes } = undone;
  if (table === "hotels" && (await forgetRemovedHotels(tx)) && !restate) {
    throw new MarketRefusal(FORGETS_FIGURES, "needs_restate");
  }
  const canRestate = table === "hotels" || isConfidential(table);
  await followChanges(tx, {
    table,
    cityCodes,
    geography: await loadGeography(tx),
    restating: restate && canRestate ? correctionsTo(table) : undefined,
  });
  await dropUnusedBlocks(tx, cityCodes);
}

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
      const noteChanges = await watchCorrections(tx);
      for (const entry of entries) {
        const table = JOURNALLED_TABLES.find((one) => getTableName(one) === entry.tableName);
        if (!table) continue;
        await noteChanges(table, rowsOf(table, entry));
        await reverse(tx, table, entry, latest);
      }
      await followUndo(tx, latest, asked.restate);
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
