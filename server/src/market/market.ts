/** A process's view of the market data, refreshed when an import moves its version. */
import type { Database } from "../db/database.ts";
import type { Geography } from "../geo/geography.ts";
import { loadGeography } from "../geo/load-geography.ts";
import { cityMarkets, marketState } from "./market.table.ts";

export type CityMarket = typeof cityMarkets.$inferSelect;

export interface MarketView {
  /** 0 while there is no data. */
  version: number;
  sample: boolean;
  geography: Geography;
  cities: Map<string, CityMarket>;
}

export class Market {
  private latest?: { version: number; view: Promise<MarketView> };

  constructor(private readonly db: Database) {}

  /** One quick query. Don't call it inside a transaction. */
  async view(): Promise<MarketView> {
    const [{ version, sample } = { version: 0, sample: false }] = await this.db
      .select()
      .from(marketState);
    if (this.latest?.version !== version) {
      const view = Promise.all([loadGeography(this.db), this.db.select().from(cityMarkets)]).then(
        ([geography, rows]) => ({
          version,
          sample,
          geography,
          cities: new Map(rows.map((row) => [row.cityCode, row])),
        }),
      );
      this.latest = { version, view };
    }
    return this.latest.view;
  }
}
