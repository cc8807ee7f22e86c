/** The published errors, and the forecast's steadiness, on real hotels. */
import { readdirSync } from "node:fs";
import { join } from "node:path";
import { describe, expect, test } from "vitest";
import { runBacktest } from "../features/backtest/backtest.service.ts";
import { useImports } from "../test/imports.ts";
import { kmNorth } from "../test/market.ts";
import { gather } from "./layers.ts";
import { priceModelOf } from "./load-forecast.ts";
import { locationAt } from "./prices/price-at.ts";

const folder = process.env.REAL_DATA_DIR ?? "";

describe.skipIf(!folder)("the files in REAL_DATA_DIR", () => {
  const { take, server } = useImports();

  async function scoresOn(start: string, columns = {}) {
    const names = readdirSync(folder).filter((name) => name.startsWith(start));
    await take("hotels", "", {
      files: names.map((name) => ({ name, path: join(folder, name) })),
      columns,
    });
    const view = await server().services.market.view();
    const { price } = (await runBacktest(view, server().db)).overall;
    expect(price.rangeCoverage).toBeGreaterThan(0.76);
    expect(price.rangeCoverage).toBeLessThan(0.84);
    return { ...price, model: await priceModelOf(view, server().db) };
  }

  test("list prices in seven cities, where 100 m moves a forecast by under 5%", async () => {
    const { medianError, model } = await scoresOn("hotels-", { list_price: "king_room_price" });
    expect(medianError).toBeLessThan(0.135);

    let largestStep = 0;
    for (const [cityCode, { hotels }] of model.fit.table.cities) {
      const { fit, layers } = await model.pricesIn(cityCode);
      for (const hotel of hotels.items) {
        const [here, there] = [0.5, 0.6].map((km) =>
          locationAt(fit, gather(layers, kmNorth(hotel, km)), 1),
        );
        largestStep = Math.max(largestStep, Math.abs(here - there));
      }
    }
    expect(largestStep).toBeLessThan(Math.log(1.05));
  });

  test("revenue per room in Texas", async () => {
    const { medianError, baselineError } = await scoresOn("texas-");
    expect(medianError).toBeLessThan(0.185);
    expect(medianError).toBeLessThan(0.8 * baselineError);
  });
});
