/**
 * What becomes of a released figure when the rows under it change. It is withdrawn and not
 * replaced, because the difference between two versions would be the hotel that changed.
 */
import { CONFIDENTIAL_TABLES, type ConfidentialTable } from "@hotel-invest/common/market";
import { getTableName, sql, type SQL } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { type Database, queryRows } from "../../db/database.ts";
import { keyNames, nameList, sameOn } from "../../db/sql-parts.ts";
import { blockMembers, blockMonths } from "../blocks.table.ts";
import { hotelMonths, hotels } from "../market.table.ts";
import { CONFIDENTIAL, IS_COUNTED, releasedIn } from "./confidential-tables.ts";
import { countedBefore, figureColumns, storeFresh, withFreshFigures } from "./fresh-figures.ts";

/** A hotel's first hourly stays for a month are late, and make nothing wrong. */
const HOURLY_CORRECTED = sql`old.hourly_sold <> coalesce(next.hourly_sold, -1)`;

/** The released months whose nights available came from a room count that is about to change. */
const resizedMonths = (nextRows: SQL): SQL => sql`
  with resized as materialized (
    select id as hotel_id from ${nextRows} next join ${hotels} old using (id)
    where old.rooms is distinct from next.rooms
  )
  select hotel_id, month from resized join ${blockMembers} using (hotel_id)
  join ${blockMonths} using (block_id) join ${hotelMonths} using (hotel_id, month)
  where available is null and ${IS_COUNTED} and withdrawn_by is null`;

function correctedReports(table: ConfidentialTable, nextRows: SQL): SQL {
  const { rows, period, figures } = CONFIDENTIAL[table];
  return sql`
    select distinct hotel_id, ${period} from ${nextRows} next join ${blockMembers} using (hotel_id)
    left join ${rows} old using (${nameList(keyNames(rows))})
    where (${nameList(figures, "old")}) is distinct from (${nameList(figures, "next")})
      or ${rows === hotelMonths ? HOURLY_CORRECTED : sql`false`}`;
}

/** Is given a table's next rows before they are written. A row about to go has only its key. */
type NoteChanges = (table: PgTable, nextRows: SQL) => Promise<void>;

/** Starts the list that `followCorrections` reads. */
export async function watchCorrections(tx: Database): Promise<NoteChanges> {
  await tx.execute(sql`
    create temp table corrections (table_name text, hotel_id integer, period smallint)`);
  return async (table, nextRows) => {
    const name = CONFIDENTIAL_TABLES.find((one) => CONFIDENTIAL[one].rows === table);
    if (!name && table !== hotels) return;
    await tx.execute(sql`insert into corrections select ${getTableName(table)}, *
      from (${name ? correctedReports(name, nextRows) : resizedMonths(nextRows)}) corrected`);
  };
}

/** A query for `hotel_id` and `period`. Those to `hotels` are the months of changed room counts. */
export const correctionsTo = (table: ConfidentialTable | "hotels"): SQL =>
  sql`select hotel_id, period from corrections where table_name = ${table}`;

const storedPeriodsOf = (table: ConfidentialTable, reports: SQL, condition: SQL): SQL => sql`
  select distinct block_id, period from (${reports}) named join ${blockMembers} using (hotel_id)
  join ${releasedIn(table)} stored using (block_id, period) where ${condition}`;

/**
 * Makes a second version of the periods that `named` (`hotel_id` and `period`) are in. It counts
 * the hotels of the first version and those named, and no other that is waiting.
 */
export function restateFigures(
  tx: Database,
  table: ConfidentialTable,
  named: SQL,
): Promise<number> {
  const { released, period } = CONFIDENTIAL[table];
  const due = storedPeriodsOf(table, named, sql`true`);
  const counts = sql`(${countedBefore(table)} or (hotel_id, ${period}) in (${named}))`;
  return withFreshFigures(tx, table, { due, counts }, async () => {
    await tx.execute(sql`delete from ${released} where (block_id, ${period}) in (table due)`);
    return storeFresh(tx, table);
  });
}

/** Works out occupancy again with the room counts of the `named` hotels, over the same reports. */
function restateRooms(tx: Database, named: SQL): Promise<number> {
  const due = sql`
    select distinct block_id, month from (${named}) named join ${blockMembers} using (hotel_id)
    join ${blockMonths} using (block_id) where ${IS_COUNTED} and withdrawn_by is null`;
  const counts = countedBefore("hotel_months");
  return withFreshFigures(tx, "hotel_months", { due, counts }, async () => {
    const restated = await queryRows(
      tx,
      sql`update ${blockMonths} stored set occupancy = fresh.occupancy from fresh
        where ${sameOn(["block_id", "month", "reporters"], "stored", "fresh")}
          and stored.occupancy <> fresh.occupancy
        returning stored.month`,
    );
    return restated.length;
  });
}

/**
 * A figure that still rounds to the same stays. One that is right again, as after an undo, comes
 * back, since it is the same version. Gives how many blocks' periods are wrong.
 */
function withdrawWrongFigures(tx: Database, table: ConfidentialTable): Promise<number> {
  const { released, period } = CONFIDENTIAL[table];
  const due = storedPeriodsOf(table, correctionsTo(table), IS_COUNTED);
  const key = sql`block_id, ${period}`;
  return withFreshFigures(tx, table, { due, counts: countedBefore(table) }, async () => {
    if (table === "hotel_months") {
      // Neither a new list price nor a figure that was never shown makes a month wrong.
      await tx.execute(sql`
        update fresh set achieved_share = stored.achieved_share,
          hourly_ratio = case when stored.hourly_ratio is not null then fresh.hourly_ratio end
        from ${released} stored where ${sameOn(["block_id", "month"], "stored", "fresh")}`);
    }
    const [{ wrong }] = await queryRows<{ wrong: number }>(
      tx,
      sql`with was as (select ${figureColumns(table)} from ${released} join due using (${key})),
        now as (select ${figureColumns(table)} from fresh),
        wrong as (
          select distinct ${key}
          from ((table was except table now) union all (table now except table was)) differing
        ), marked as (
          update ${released} set withdrawn_by = case when (${key}) in (table wrong) then 'correction' end
          where (${key}) in (table due) and withdrawn_by is distinct from 'operator'
        )
        select count(*) as wrong from wrong`,
    );
    return wrong;
  });
}

/** Counts of blocks' periods. */
export interface Corrected {
  withdrawn: number;
  restated: number;
  /** Left on an earlier room count: the hotel may have been rebuilt, so they need not be wrong. */
  resized: number;
}

/** Once the changes are written. `restating` has the reports that the operator named, by table. */
export async function followCorrections(
  tx: Database,
  restating: Partial<Record<ConfidentialTable | "hotels", SQL>>,
): Promise<Corrected> {
  const corrected = { withdrawn: 0, restated: 0, resized: 0 };
  await tx.execute(sql`analyze corrections`);
  if (restating.hotels) {
    corrected.restated += await restateRooms(tx, restating.hotels);
  } else {
    const resized = storedPeriodsOf("hotel_months", correctionsTo("hotels"), IS_COUNTED);
    corrected.resized = await tx.$count(sql`(${resized}) resized`);
  }
  for (const table of CONFIDENTIAL_TABLES) {
    const named = restating[table];
    if (named) corrected.restated += await restateFigures(tx, table, named);
    corrected.withdrawn += await withdrawWrongFigures(tx, table);
  }
  await tx.execute(sql`drop table corrections`);
  return corrected;
}

/** For a figure that the operator knows to be wrong before any corrected row has come. */
export async function withdrawFigures(
  tx: Database,
  table: ConfidentialTable,
  { blockId, period }: { blockId: number; period: number },
): Promise<void> {
  await tx.execute(sql`update ${CONFIDENTIAL[table].released} set withdrawn_by = 'operator'
    where block_id = ${blockId} and ${CONFIDENTIAL[table].period} = ${period}`);
}
