/** The quick way in, for rows that are known to be new: the sample, benchmarks and tests. */
import { monthAt, type Month } from "@hotel-invest/common";
import { CONFIDENTIAL_TABLES } from "@hotel-invest/common/market";
import { sql } from "drizzle-orm";
import { type Database, queryRows } from "../../db/database.ts";
import { isAnyOf } from "../../db/sql-parts.ts";
import { loadGeography } from "../load-geography.ts";
import { countReports, setHeld, settleBlocks } from "../blocks/settle-blocks.ts";
import { hotels } from "../market.table.ts";
import { BatchLoader, type Tally } from "./batch-loader.ts";
import { imports } from "./imports.table.ts";
import { asMarketWriter } from "./lock.ts";
import { MARKET_DATA, type MarketLoader } from "./rows.ts";
import { holdsSample, publish, refuseToMix } from "./state.ts";
import { withoutIndexes } from "./without-indexes.ts";

interface LoadOptions {
  source: string;
  sample?: boolean;
  /** By default, this month. */
  asOf?: Month;
}

async function citiesOf(tx: Database, tally: Tally): Promise<string[]> {
  const rows = await queryRows<{ code: string }>(
    tx,
    sql`select distinct city_code as code from ${hotels} where ${isAnyOf(sql`id`, tally.hotelIds)}`,
  );
  return [...tally.cityCodes, ...rows.map(({ code }) => code)];
}

/** Runs `fill` in one transaction, then forms blocks, releases their figures and publishes it all. */
export function loadMarket<Result>(
  db: Database,
  { source, sample = false, asOf = monthAt(new Date()) }: LoadOptions,
  fill: (loader: MarketLoader) => Promise<Result>,
): Promise<Result> {
  return asMarketWriter(db, async (session) => {
    await refuseToMix(session, sample);
    // The one load that is large, and that no report can be waiting for.
    const isFirstSample = sample && (await holdsSample(session)) === undefined;
    const geography = await loadGeography(session);
    return session.transaction(async (tx) => {
      const loader = new BatchLoader(tx, geography);
      const [result, tallies] = await withoutIndexes(
        tx,
        isFirstSample ? Object.values(MARKET_DATA) : [],
        async () => [await fill(loader), await loader.finish()],
      );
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
      await countReports(tx, [...touched]);
      for (const table of CONFIDENTIAL_TABLES) {
        await setHeld(tx, table, isAnyOf(sql`city_code`, touched), false);
      }
      await settleBlocks(tx, { geography, cityCodes: [...touched] });
      const boundariesChanged = tallies.has("boundaries");
      await publish(tx, { sample, cityCodes: touched, boundariesChanged });
      return result;
    });
  });
}
