/** The chains that imported hotels belong to. They show as brands before the operator lists them. */
import { createHash } from "node:crypto";
import type { Tier } from "@hotel-invest/common";
import { rollups } from "d3-array";
import type { Database } from "../../db/database.ts";
import { priceTableOf } from "../../forecast/load-forecast.ts";
import type { MarketView } from "../../market/market.ts";
import { rememberFor } from "../../memo.ts";
import { pacer } from "../../pacer.ts";
import { median } from "../../statistics.ts";

export interface FoundChain {
  id: string;
  name: string;
  tier: Tier | null;
  stores: number;
  /** Open hotels by city code. */
  citiesOpened: Record<string, number>;
  medianPriceCents: number | null;
}

/** A UUID made from the name, so that a link to a chain outlasts the next import. */
const idOf = (name: string): string =>
  createHash("sha256")
    .update(name)
    .digest("hex")
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5");

/** By name, those with most stores first. */
export const foundChains = rememberFor(async (view: MarketView, db: Database) => {
  const table = await priceTableOf(view, db);
  const cityCodes = [...table.cities.keys()];
  const pace = pacer();
  const chains: FoundChain[] = [];
  for (const [name, { tier, hotels }] of table.chains) {
    const prices = hotels.items.flatMap(({ price }) => price ?? []);
    const byCity = rollups(
      hotels.items,
      ({ length }) => length,
      ({ row }) => cityCodes[table.city[row]],
    );
    chains.push({
      id: idOf(name),
      name,
      tier,
      stores: hotels.items.length,
      citiesOpened: Object.fromEntries(byCity),
      medianPriceCents: prices.length > 0 ? Math.round(median(prices)) : null,
    });
    await pace();
  }
  chains.sort((a, b) => b.stores - a.stores || (a.name < b.name ? -1 : 1));
  return new Map(chains.map((chain) => [chain.name, chain]));
});
