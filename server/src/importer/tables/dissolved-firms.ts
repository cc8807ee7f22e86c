/** A registry's export lists firms that no longer trade. They aren't added, and stored ones go. */
import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { companies, storedNameKey } from "../../market/market.table.ts";
import { changesTo, prepareChanges, removeRows } from "../../market/store/changes.ts";
import { companyStatuses } from "../../market/store/imports.table.ts";
import type { Journal } from "../../market/store/journal.ts";
import type { CellReader } from "../cells/cell.ts";
import { addNote, type ImportContext } from "./table-spec.ts";

export const isDissolved: CellReader<boolean> = (cell) =>
  /(?<!未)(?:注销|吊销)|撤销|停业|歇业|清算|关闭|解散|除名|dissolved|closed|revoked|deregistered/i.test(
    cell,
  );

const GONE = sql`id in (select id from staged where gone)`;

/** A row yields to a later month's status. Within one month, a dissolved firm stays dissolved. */
async function keepLaterStatuses(context: ImportContext): Promise<void> {
  const { db, stored, asOf } = context;
  const isStored = sql`exists (select from ${stored(companies)} firm where id = staged.id)`;
  await db.execute(sql`
    update staged set gone = dissolved or not ${isStored}
    from ${stored(companyStatuses)} known
    where known.name = ${storedNameKey(sql`staged.name`)} and dissolved <> (gone is true)
      and (month > ${asOf} or month = ${asOf} and dissolved)
      and not (dissolved and ${isStored})`);
  const statuses = sql`select ${storedNameKey(sql`name`)} collate "default" as name,
    ${asOf}::smallint as month, bool_and(gone) as dissolved from staged where gone is not null group by 1`;
  const dissolved = sql`case when old.month > given.month then old.dissolved else given.dissolved end`;
  const columns = { dissolved, month: sql`greatest(given.month, old.month)` };
  await prepareChanges(context, companyStatuses, statuses, { columns });
}

export async function prepareCompanies(context: ImportContext): Promise<PgTable[]> {
  await keepLaterStatuses(context);
  await prepareChanges(context, companies, sql`select * from staged where gone is not true`);
  // Listed with the changes, so that the summary counts them and their cities are loaded again.
  await addNote(context, {
    query: ({ stored }) => sql`with removed as (
        insert into ${changesTo(companies)}
        select *, false from ${stored(companies)} firm where ${GONE} returning 1
      ) select count(*), (select count(*) from removed) as removed,
        count(*) - (select count(*) from removed) as others from staged where gone`,
    en: "Companies that no longer trade: {removed} removed, and {others} not added.",
    zh: "已不再经营的企业：移除 {removed} 家，另有 {others} 家未添加。",
  });
  return [companies, companyStatuses];
}

export const removeDissolved = (tx: Database, journal: Journal): Promise<void> =>
  removeRows(tx, companies, GONE, journal);
