/** The back-test of every city. The command, the console and each report quote the same run. */
import { FEWEST_TRIALS, type Backtest, type BacktestScores } from "@hotel-invest/common/forecast";
import { median } from "d3-array";
import pLimit from "p-limit";
import type { Database } from "../../db/database.ts";
import {
  accuracyOf,
  blockTrials,
  type BlockTrial,
  type PriceTrial,
} from "../../forecast/backtest.ts";
import { priceModelOf } from "../../forecast/load-forecast.ts";
import type { City } from "../../geo/geography.ts";
import type { MarketView } from "../../market/market.ts";
import { loadResults } from "../../market/snapshot/load-blocks.ts";
import { memoised, rememberFor } from "../../memo.ts";

interface Trials {
  prices: PriceTrial[];
  baseline: number[];
  blocks: BlockTrial[];
}

async function trialsOf(view: MarketView, db: Database, cityCode: string): Promise<Trials | null> {
  const model = await priceModelOf(view, db);
  if (!model.fit.table.cities.has(cityCode)) return null;
  return {
    prices: await model.trialsIn(cityCode),
    baseline: await model.baselineIn(cityCode),
    blocks: await blockTrials((await loadResults(db, cityCode)).rows),
  };
}

const rememberedTrials = memoised((view: MarketView) =>
  rememberFor((city: City, db: Database) => trialsOf(view, db, city.code)),
);

export const backtestCity = (view: MarketView, db: Database, city: City): Promise<Trials | null> =>
  rememberedTrials(view)(city, db);

function scoresOf({ prices, baseline, blocks }: Trials): BacktestScores {
  const price = { ...accuracyOf(prices), baselineError: median(baseline) ?? null };
  const occupancy = {
    blocks: blocks.length,
    medianError: median(blocks, ({ error }) => error) ?? 0,
    baselineError: median(blocks, ({ baselineError }) => baselineError) ?? 0,
  };
  return {
    price: prices.length < FEWEST_TRIALS ? null : price,
    occupancy: blocks.length < FEWEST_TRIALS ? null : occupancy,
  };
}

export const runBacktest = rememberFor(
  async (view: MarketView, db: Database): Promise<Backtest> => {
    // The database reads one city while this process tests another.
    const limit = pLimit(2);
    const tested = await Promise.all(
      view.geography.cities.map((city) => limit(() => backtestCity(view, db, city))),
    );
    const all = tested.filter((trials) => trials !== null);
    const cities = view.geography.cities.flatMap(({ code, name, nameEn }, at) =>
      tested[at] ? { cityCode: code, name, nameEn, ...scoresOf(tested[at]) } : [],
    );
    return {
      sample: view.sample,
      overall: scoresOf({
        prices: all.flatMap(({ prices }) => prices),
        baseline: all.flatMap(({ baseline }) => baseline),
        blocks: all.flatMap(({ blocks }) => blocks),
      }),
      cities: cities.sort((a, b) => (b.price?.hotels ?? 0) - (a.price?.hotels ?? 0)),
    };
  },
);
