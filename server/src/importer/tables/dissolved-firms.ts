/** A registry's export lists firms that no longer trade. They aren't added, and stored ones go. */
import { formatNumber } from "@hotel-invest/common";
import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { type Database, queryRows } from "../../db/database.ts";
import { companies } from "../../market/market.table.ts";
import { changesTo, prepareChanges, removeRows } from "../../market/store/changes.ts";
import type { Journal } from "../../market/store/journal.ts";
import type { CellReader } from "../cells/cell.ts";
import type { ImportContext } from "./table-spec.ts";

export const isDissolved: CellReader<boolean> = (cell) =>
  /(?<!未)(?:注销|吊销)|撤销|停业|歇业|清算|关闭|解散|除名|dissolved|closed|revoked|deregistered/i.test(
    cell,
  );

const GONE = sql`id in (select id from staged where gone)`;

export async function prepareCompanies(context: ImportContext): Promise<PgTable[]> {
  const { db, stored, notes } = context;
  await prepareChanges(context, companies, sql`select * from staged where gone is not true`);
  // Listed with the changes, so that the summary counts them and their cities are loaded again.
  const [counts] = await queryRows<Record<"given" | "removed", number>>(
    db,
    sql`with removed as (
        insert into ${changesTo(companies)}
        select *, false from ${stored(companies)} firm where ${GONE} returning 1
      ) select count(*) as given, (select count(*) from removed) as removed from staged where gone`,
  );
  const [removed, leftOut] = [counts.removed, counts.given - counts.removed].map((count) =>
    formatNumber(count),
  );
  if (counts.given > 0) {
    notes.push({
      en: `Companies that no longer trade: ${removed} removed, and ${leftOut} not added.`,
      zh: `已不再经营的企业：移除 ${removed} 家，另有 ${leftOut} 家未添加。`,
    });
  }
  return [companies];
}

export const removeDissolved = (tx: Database, journal: Journal): Promise<void> =>
  removeRows(tx, companies, GONE, journal);
