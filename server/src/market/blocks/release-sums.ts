/**
 * Stores the sums that have become safe to show. One that is stored stays as it is unless restated,
 * since the difference between an old and a new sum would be one hotel's figure.
 */
import { sql, type SQL } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import { columnNames, nameList, sameOn } from "../../db/sql-parts.ts";
import { blockMembers, blockMonths } from "../blocks.table.ts";
import { hotels } from "../market.table.ts";
import { analyzeIfMuchChanged } from "../store/changes.ts";
import type { Journal } from "../store/journal.ts";
import type { BlockSums } from "./block-sums.ts";

export interface Release {
  journal: Journal;
  restate: boolean;
  /** Conditions on `block_id`, and on `block_id` and the period. */
  blocks: SQL;
  periods: SQL;
}

/** A block's period whose stored sum no longer agrees with its hotels' rows. */
export interface Outdated {
  blockId: number;
  period: number;
}

async function computeSums(tx: Database, sums: BlockSums, release: Release): Promise<void> {
  await tx.execute(sql`create temp table fresh_sums (like ${sums.released})`);
  await tx.execute(sql`
    with seated as (
      select hotel_id, block_id, seat, rooms
      from ${blockMembers} join ${hotels} on id = hotel_id where ${release.blocks}
    )
    insert into fresh_sums select ${nameList(columnNames(sums.released))}
    from (${sums.query(release.periods)}) sums`);
  await tx.execute(sql`analyze fresh_sums (${nameList(sums.unit)})`);
}

/** Hourly nights have a release of their own, which may come after the rest of their month's. */
async function releaseHourlyNights(tx: Database, journal: Journal): Promise<void> {
  const isFirst = sql`${sameOn(["block_id", "month"], "stored", "fresh")}
    and stored.hourly_sold is null and fresh.hourly_sold is not null`;
  const before = sql`select stored.* from ${blockMonths} stored, fresh_sums fresh where ${isFirst}`;
  await journal(blockMonths, "replaced", before);
  await tx.execute(sql`
    update ${blockMonths} stored set hourly_sold = fresh.hourly_sold
    from fresh_sums fresh where ${isFirst}`);
}

export async function releaseSums(
  tx: Database,
  sums: BlockSums,
  release: Release,
): Promise<{ released: number; outdated: Outdated[] }> {
  const { released: table, unit, period } = sums;
  const { journal } = release;
  await computeSums(tx, sums, release);
  if (table === blockMonths) await releaseHourlyNights(tx, journal);

  const isStored = sql`exists (select from ${table} stored where ${sameOn(unit, "stored", "fresh")})`;
  await tx.execute(
    sql`create temp table outdated_sums as select ${nameList(unit)} from ${table} limit 0`,
  );
  await tx.execute(sql`
    with was as (select * from ${table} where ${release.blocks} and ${release.periods}),
      now as (select * from fresh_sums fresh where ${isStored})
    insert into outdated_sums select distinct ${nameList(unit)}
    from ((table was except table now) union all (table now except table was)) differing`);
  if (release.restate) {
    const isOutdated = sql`(${nameList(unit)}) in (table outdated_sums)`;
    await journal(table, "replaced", sql`select * from ${table} where ${isOutdated}`);
    await tx.execute(sql`delete from ${table} where ${isOutdated}`);
  }

  await tx.execute(sql`delete from fresh_sums fresh where ${isStored}`);
  await journal(table, "added", sql`table fresh_sums`);
  await tx.execute(sql`insert into ${table} table fresh_sums`);
  const [{ released }] = await queryRows<{ released: number }>(
    tx,
    sql`select count(*) as released from (
      select ${nameList(unit)} from fresh_sums except table outdated_sums
    ) units`,
  );
  const outdated = await queryRows<Outdated>(
    tx,
    sql`select distinct block_id as "blockId", ${sql.raw(period)} as period from outdated_sums`,
  );
  await analyzeIfMuchChanged(tx, table, sql`fresh_sums`);
  await tx.execute(sql`drop table fresh_sums, outdated_sums`);
  return { released, outdated };
}
