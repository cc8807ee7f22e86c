/** Works out some blocks' figures afresh, to be stored or set against those that are. */
import type { ConfidentialTable } from "@hotel-invest/common/market";
import { sql, type SQL } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import { columnNames, nameList, sameOn } from "../../db/sql-parts.ts";
import { blockMembers } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { CONFIDENTIAL, IS_COUNTED } from "./confidential-tables.ts";
import { ROUNDED_FIGURES } from "./rounded-figures.ts";

/** Fewer new rows than this would not move the planner's statistics. */
const MANY_PERIODS = 200;

export const figureColumns = (table: ConfidentialTable): SQL =>
  nameList(columnNames(CONFIDENTIAL[table].released).filter((name) => name !== "withdrawn_by"));

/** For `counts`: the hotels that the stored figure counts. */
export function countedBefore(table: ConfidentialTable): SQL {
  const { released, unit } = CONFIDENTIAL[table];
  return sql`exists (
    select from ${released} stored where ${sameOn(unit, "stored", "report")} and ${IS_COUNTED})`;
}

/**
 * Runs `use` with the temporary tables `due`, from a query for block ids and periods, and `fresh`,
 * their figures. Gives what `use` counted, or 0 if nothing is due.
 */
export async function withFreshFigures(
  tx: Database,
  table: ConfidentialTable,
  { due, counts }: { due: SQL; counts: SQL },
  use: () => Promise<number>,
): Promise<number> {
  const { released, period } = CONFIDENTIAL[table];
  await tx.execute(sql`create temp table due (block_id, ${period}) as ${due}`);
  let result = 0;
  if ((await queryRows(tx, sql`select from due limit 1`)).length > 0) {
    await tx.execute(sql`analyze due`);
    await tx.execute(sql`create temp table members as
      select hotel_id, block_id, member_index, rooms, opened, closed, list_price as latest_price
      from ${blockMembers} join ${hotels} on id = hotel_id
      where block_id in (select block_id from due)`);
    await tx.execute(sql`analyze members (hotel_id, block_id)`);
    await tx.execute(sql`create temp table fresh (like ${released})`);
    await tx.execute(sql`insert into fresh (${figureColumns(table)})
      select ${figureColumns(table)} from (${ROUNDED_FIGURES[table](counts)}) figures`);
    await tx.execute(sql`analyze fresh (block_id, ${period})`);
    result = await use();
    await tx.execute(sql`drop table members, fresh`);
  }
  await tx.execute(sql`drop table due`);
  return result;
}

/** Stores the `fresh` figures that have no earlier version. Gives how many blocks' periods they are in. */
export async function storeFresh(tx: Database, table: ConfidentialTable): Promise<number> {
  const { released, period, unit } = CONFIDENTIAL[table];
  const [{ periods }] = await queryRows<{ periods: number }>(
    tx,
    sql`with added as (
        insert into ${released} select * from fresh
        where not exists (select from ${released} stored where ${sameOn(unit, "stored", "fresh")})
        order by block_id, ${period}
        returning block_id, ${period}
      ) select count(*) as periods from (select distinct * from added) periods`,
  );
  if (periods >= MANY_PERIODS) await tx.execute(sql`analyze ${released} (block_id, ${period})`);
  return periods;
}
