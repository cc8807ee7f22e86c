/** The back-test of every city. The command, the console and each report quote the same run. */
import { FEWEST_TRIALS, type Backtest, type BacktestScores } from "@hotel-invest/common/forecast";
import { median } from "d3-array";
import type { Database } from "../../db/database.ts";
import {
  accuracyOf,
  blockTrials,
  type BlockTrial,
  type PriceTrial,
} from "../../forecast/backtest.ts";
import { priceModelOf } from "../../forecast/load-forecast.ts";
import type { MarketView } from "../../market/market.ts";
import { loadResults } from "../../market/snapshot/load-blocks.ts";
import { rememberFor } from "../../memo.ts";

interface Trials {
  prices: PriceTrial[];
  baseline: number[];
  blocks: BlockTrial[];
}

async function trialsOf(view: MarketView, db: Database, cityCode: string): Promise<Trials | null> {
  const model = await priceModelOf(view, db);
  if (!model.fit.table.cities.has(cityCode)) return null;
  const [prices, baseline, { rows }] = await Promise.all([
    model.trialsIn(cityCode),
    model.baselineIn(cityCode),
    loadResults(db, cityCode),
  ]);
  return { prices, baseline, blocks: await blockTrials(rows) };
}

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
    const all: Trials[] = [];
    const cities: Backtest["cities"] = [];
    for (const { code, name, nameEn } of view.geography.cities) {
      const trials = await trialsOf(view, db, code);
      if (!trials) continue;
      all.push(trials);
      cities.push({ cityCode: code, name, nameEn, ...scoresOf(trials) });
    }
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
