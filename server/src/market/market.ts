/** A process's view of the market data, refreshed when an import moves its version. */
import { boundsAround, type Bounds, type Point } from "@hotel-invest/common";
import { LRUCache } from "lru-cache";
import pLimit from "p-limit";
import type { Database } from "../db/database.ts";
import { UNNAMED } from "../db/prepared.ts";
import type { Geography } from "../geo/geography.ts";
import { loadGeography } from "./load-geography.ts";
import { cityMarkets, completeCities, marketState } from "./market.table.ts";
import { loadSnapshot, snapshotBytes } from "./snapshot/load-snapshot.ts";
import { loadHubs } from "./snapshot/load-surroundings.ts";
import type { CitySnapshot, PlacesByKind } from "./snapshot/snapshot.ts";

export type CityMarket = typeof cityMarkets.$inferSelect;

export interface MarketView {
  /** 0 while there is no data. */
  version: number;
  sample: boolean;
  geography: Geography;
  /** The cities that have any data. */
  cities: Map<string, CityMarket>;
  /** The codes of those whose every hotel is on file. */
  completeCities: Set<string>;
  /** Transport and convention centres, countrywide. */
  hubs: PlacesByKind;
  /** Loaded on first use. Don't call it inside a transaction. */
  snapshot(cityCode: string): Promise<CitySnapshot>;
}

/** The snapshots of every city with data that may have a point in `bounds`. */
export function snapshotsTouching(view: MarketView, bounds: Bounds): Promise<CitySnapshot[]> {
  const touched = view.geography.citiesTouching(bounds).filter(({ code }) => view.cities.has(code));
  return Promise.all(touched.map(({ code }) => view.snapshot(code)));
}

export const snapshotsAround = (
  view: MarketView,
  centre: Point,
  radiusKm: number,
): Promise<CitySnapshot[]> =>
  // A hotel up to 1 km outside a city's outline was snapped into it.
  snapshotsTouching(view, boundsAround(centre, radiusKm + 1));

/** Enough for about 100,000 hotels. A city that has dropped out is read again when next asked for. */
const CITY_CACHE_MB = 150;

export class Market {
  // Both caches share a load among those who wait for it, and forget one that failed.
  private readonly views = new LRUCache<number, MarketView, boolean>({
    max: 1,
    ignoreFetchAbort: true,
    fetchMethod: (version, _stale, { context: sample }) => this.loadView(version, sample),
  });

  private readonly snapshots: LRUCache<string, CitySnapshot, () => Promise<CitySnapshot>>;

  // Each load holds a connection, and a burst of them must leave some for other requests.
  private readonly loadingSlots = pLimit(3);

  private readonly readState;

  constructor(
    private readonly db: Database,
    cityCacheMb = CITY_CACHE_MB,
  ) {
    this.snapshots = new LRUCache({
      maxSize: cityCacheMb * 2 ** 20,
      sizeCalculation: snapshotBytes,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context: load }) => this.loadingSlots(load),
    });
    this.readState = db.select().from(marketState).prepare(UNNAMED);
  }

  /** One quick query. Don't call it inside a transaction. */
  async view(): Promise<MarketView> {
    const [state] = await this.readState.execute();
    return this.views.forceFetch(state?.version ?? 0, { context: state?.sample ?? false });
  }

  private async loadView(version: number, sample: boolean): Promise<MarketView> {
    const { db, snapshots } = this;
    const rows = await db.select().from(cityMarkets);
    const complete = await db.select().from(completeCities);
    const cities = new Map(rows.map((row) => [row.cityCode, row]));
    const keyOf = (cityCode: string): string => `${cityCode}@${cities.get(cityCode)?.version}`;
    for (const key of [...snapshots.keys()]) {
      if (key !== keyOf(key.split("@")[0])) snapshots.delete(key);
    }
    return {
      version,
      sample,
      cities,
      completeCities: new Set(complete.map(({ cityCode }) => cityCode)),
      geography: await loadGeography(db),
      hubs: await loadHubs(db),
      snapshot: (cityCode) =>
        snapshots.forceFetch(keyOf(cityCode), {
          context: () => loadSnapshot(db, cityCode, cities.get(cityCode)?.sources ?? []),
        }),
    };
  }
}
