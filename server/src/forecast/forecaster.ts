/** All that is needed to forecast at points of one city, and the few figures that a scan wants. */
import { dilution } from "@hotel-invest/common/forecast";
import type { CitySnapshot } from "../market/snapshot/snapshot.ts";
import { ROOMS_SLOT, type Layer } from "./layers.ts";
import type { CityPrices } from "./prices/city-prices.ts";
import { hasPrices, locationAt } from "./prices/price-at.ts";
import { rateAt } from "./trading/block-rates.ts";
import { tradingOf, type CityTrading } from "./trading/city-trading.ts";

export interface Forecaster {
  prices: CityPrices;
  trading: CityTrading;
  layers: Layer[];
}

/** `snapshots` are of every city whose blocks or rooms are in reach, its own among them. */
export const forecasterFrom = (
  prices: CityPrices,
  city: CitySnapshot,
  snapshots: CitySnapshot[],
): Forecaster => ({
  prices,
  trading: tradingOf(city),
  layers: [...prices.layers, ...snapshots.flatMap((snapshot) => tradingOf(snapshot).layers)],
});

export interface Estimate {
  listPriceCents: number;
  adrCents: number;
  occupancy: number;
}

/**
 * What `outlookFor` would give for a typical chain, from the sums at a point. It allocates nothing,
 * and is false where there is no forecast.
 */
export function estimate(
  { prices: { fit, levelCents }, trading }: Forecaster,
  sums: Float64Array,
  rank: number,
  newRooms: number,
  into: Estimate,
): boolean {
  if (levelCents[rank] === null || !hasPrices(sums)) return false;
  const share = rateAt(trading.rates, sums, "achievedShare", rank);
  const kept = dilution(sums[ROOMS_SLOT.first], sums[ROOMS_SLOT.first + 1] + newRooms);
  into.listPriceCents = Math.round(Math.exp(fit.typicalLevel[rank] + locationAt(fit, sums, rank)));
  into.adrCents = Math.round(into.listPriceCents * trading.calendar.yearPriceRatio * share);
  into.occupancy = rateAt(trading.rates, sums, "occupancy", rank) * kept;
  return true;
}
