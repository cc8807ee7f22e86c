import { formatNumber } from "@hotel-invest/common";
import { FEWEST_TRIALS, type Backtest, type BacktestScores } from "@hotel-invest/common/forecast";
import { Command } from "commander";
import { runBacktest } from "../features/backtest/backtest.service.ts";
import { Market } from "../market/market.ts";
import { Refusal } from "../refusal.ts";
import { dataDirOption, withDatabase, type StorageOptions } from "./options.ts";
import { terminalText } from "./terminal-text.ts";

const HEADS = ["Hotels", "Error", "Tier median", "In range", "Blocks", "Occ. error", "City mean"];

const hundredths = (share: number | null | undefined, unit: string): string =>
  share == null ? "–" : `${formatNumber(share * 100, 1)}${unit}`;

// The name comes last, since Chinese characters are two columns wide.
const line = (cells: string[], name: string): string =>
  [...cells.map((cell, at) => cell.padStart(Math.max(7, HEADS[at].length))), name].join("  ");

function tableOf({ sample, overall, cities }: Backtest): string[] {
  const cellsOf = ({ price, occupancy }: BacktestScores): string[] =>
    [
      price ? formatNumber(price.hotels) : "–",
      hundredths(price?.medianError, "%"),
      hundredths(price?.baselineError, "%"),
      hundredths(price?.rangeCoverage, "%"),
      occupancy ? formatNumber(occupancy.blocks) : "–",
      hundredths(occupancy?.medianError, " pt"),
      hundredths(occupancy?.baselineError, " pt"),
    ].slice(0, overall.occupancy ? HEADS.length : 4);
  const scored = cities.filter(({ price, occupancy }) => price ?? occupancy);
  const unscored = cities.length - scored.length;
  return [
    line(HEADS.slice(0, cellsOf(overall).length), "City"),
    ...scored.map((city) => line(cellsOf(city), `${city.name} ${city.nameEn} ${city.cityCode}`)),
    line(cellsOf(overall), "All cities"),
    "",
    "Chain hotels were held out a tenth at a time, and their list prices forecast. Errors are medians.",
    "Tier median is the error of the tier's median price within 3 km. In range should be near 80%.",
    overall.occupancy
      ? "Occupancy was forecast for whole blocks, held out likewise. One hotel varies more than a block."
      : `Occupancy was not tested: that takes ${FEWEST_TRIALS} blocks with a year of results.`,
    unscored > 0 &&
      `Cities with too few to score alone, counted only in the last row: ${unscored}.`,
    sample &&
      "This is the sample: the figures are about invented data, and say nothing of real hotels.",
  ].filter((text) => text !== false);
}

export const backtestCommand = new Command("backtest")
  .description("measure the forecast's error on hotels held out of your data")
  .option("--json", "print the figures as JSON")
  .addOption(dataDirOption())
  .action((options: StorageOptions & { json?: boolean }) =>
    withDatabase(options, async (db) => {
      const backtest = await runBacktest(await new Market(db).view(), db);
      if (!backtest.overall.price && !backtest.overall.occupancy) {
        throw new Refusal(
          `Nothing to test: it takes ${FEWEST_TRIALS} open chain hotels with a list price. Run \`import\` or \`demo\` first.`,
        );
      }
      console.log(options.json ? JSON.stringify(backtest) : terminalText(tableOf(backtest)));
    }),
  );
