/** The quick way in, for rows that are known to be new: the sample, benchmarks and tests. */
import { monthAt, type Month, type Point } from "@hotel-invest/common";
import type { MarketTable } from "@hotel-invest/common/market";
import { sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";
import { inBatches, insertMany } from "../../db/bulk.ts";
import { type Database, queryRows } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import type { Geography } from "../../geo/geography.ts";
import { loadGeography } from "../../geo/load-geography.ts";
import { settleBlocks } from "../blocks/settle-blocks.ts";
import { hotels } from "../market.table.ts";
import { claimIds, firstFreeId } from "./ids.ts";
import { hotelIds, imports } from "./imports.table.ts";
import { noJournal } from "./journal.ts";
import { asMarketWriter } from "./lock.ts";
import { MARKET_DATA, type MarketLoader } from "./rows.ts";
import { publish, refuseToMix } from "./state.ts";

interface LoadOptions {
  source: string;
  sample?: boolean;
  /** By default, this month. */
  asOf?: Month;
}

type AnyRow = Partial<Point> & {
  cityCode?: string;
  districtCode?: string | null;
  hotelId?: number;
};

interface Tally {
  added: number;
  cityCodes: Set<string>;
  hotelIds: Set<number>;
}

function located(row: AnyRow, geography: Geography): AnyRow {
  const { lat, lng, cityCode, districtCode } = row;
  if (cityCode) return row;
  if (lat == null || lng == null) {
    return districtCode ? { ...row, cityCode: geography.cityOf(districtCode)?.code } : row;
  }
  const location = geography.locate({ lat, lng });
  if (!location) throw new Error(`${lat}, ${lng} is outside mainland China`);
  return { ...row, cityCode: location.city.code, districtCode: location.district?.code };
}

function createLoader(
  tx: Database,
  geography: Geography,
  tallies: Map<MarketTable, Tally>,
): MarketLoader {
  async function add(table: MarketTable, rows: Iterable<object>): Promise<void> {
    const tally = tallies.get(table) ?? { added: 0, cityCodes: new Set(), hotelIds: new Set() };
    for (const batch of inBatches<AnyRow>(rows)) {
      const placed = batch.map((row) => located(row, geography));
      for (const { cityCode, hotelId } of placed) {
        if (cityCode) tally.cityCodes.add(cityCode);
        if (hotelId) tally.hotelIds.add(hotelId);
      }
      await insertMany<PgTable>(tx, MARKET_DATA[table], placed);
      tally.added += batch.length;
      tallies.set(table, tally);
    }
  }
  return {
    add,
    async addHotels(rows) {
      const first = await firstFreeId(tx, hotels);
      const numbered = Array.from(rows, (row, at) => ({ ...row, id: first + at }));
      await add("hotels", numbered);
      await claimIds(tx, hotels);
      await tx.execute(sql`
        insert into ${hotelIds} select id, coalesce(source, ''), source_id from ${hotels}
        where id >= ${first} and source_id is not null`);
      return numbered.map(({ id }) => id);
    },
  };
}

async function citiesOf(tx: Database, tally: Tally): Promise<string[]> {
  const rows = await queryRows<{ code: string }>(
    tx,
    sql`select distinct city_code as code from ${hotels} where ${isAnyOf(sql`id`, tally.hotelIds)}`,
  );
  return [...tally.cityCodes, ...rows.map(({ code }) => code)];
}

/** Runs `fill` in one transaction, then forms blocks, releases their sums and publishes it all. */
export function loadMarket<Result>(
  db: Database,
  { source, sample = false, asOf = monthAt(new Date()) }: LoadOptions,
  fill: (loader: MarketLoader) => Promise<Result>,
): Promise<Result> {
  return asMarketWriter(db, async (session) => {
    await refuseToMix(session, sample);
    const geography = await loadGeography(session);
    return session.transaction(async (tx) => {
      const tallies = new Map<MarketTable, Tally>();
      const result = await fill(createLoader(tx, geography, tallies));
      // These rows are in no journal, so nothing before them can be taken back either.
      await tx.update(imports).set({ undoable: false });
      const touched = new Set<string>();
      for (const [tableName, tally] of tallies) {
        await tx.execute(sql`analyze ${MARKET_DATA[tableName]}`);
        const cityCodes = await citiesOf(tx, tally);
        for (const code of cityCodes) touched.add(code);
        const citiesBySource = { [source]: cityCodes };
        const record = { tableName, source, asOf, citiesBySource, cityCodes, added: tally.added };
        await tx.insert(imports).values({ ...record, ranBy: "system", undoable: false });
      }
      await settleBlocks(tx, { geography, journal: noJournal, cityCodes: [...touched] });
      const boundariesChanged = tallies.has("boundaries");
      await publish(tx, { sample, cityCodes: touched, boundariesChanged });
      return result;
    });
  });
}
