import { blank, type Reading } from "@hotel-invest/common/report";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import type { Area } from "../area.ts";
import { latestPrices, priceQuantile } from "../selection.ts";
import {
  derived,
  measured,
  medianOf,
  MIN_FOR_MEDIAN,
  premium,
  quantileReading,
  sharesOf,
  tooFew,
  type Readings,
} from "../readings.ts";
import type { TierSegment } from "../segment.ts";
import { knownValues } from "../../statistics.ts";
import { isFresh } from "./pipeline.ts";

const BAND_YUAN = 100;
// Dearer hotels share one band, or a single suite would add dozens of empty ones.
const TOP_BAND = 20;
const PRAISED_FROM_RATING = 4.7;

const priceOf = (hotel: Hotel): number | null => hotel.price;

// Cutting a tier by price and then measuring its prices would only give back the cuts.
const priceIfTierKnown = (hotel: Hotel): number | null =>
  hotel.tierOrigin === "price" ? null : hotel.price;

function priceBands(prices: number[]): Reading {
  if (prices.length === 0) return tooFew(0);
  const counts = new Array<number>(TOP_BAND + 1).fill(0);
  for (const cents of prices) counts[Math.min(TOP_BAND, Math.floor(cents / 100 / BAND_YUAN))]++;
  const bands = counts.map((count, band): [string, number] => {
    const from = band * BAND_YUAN;
    return [band === TOP_BAND ? `${from}+` : `${from}-${from + BAND_YUAN}`, count];
  });
  const used = bands.slice(counts.findIndex(Boolean), counts.findLastIndex(Boolean) + 1);
  return measured(sharesOf(used, prices.length), prices.length);
}

export function price(
  area: Area,
): Readings<"price_median" | "price_bands" | "weekend_premium" | "holiday_premium"> {
  const { hotels } = area.open;
  const { cents, n } = priceQuantile(area.selection, latestPrices, 0.5);
  const lift = (pick: (hotel: Hotel) => number | null): Reading =>
    derived([medianOf(hotels, pick)], (ratio) => ratio - 1);
  return {
    price_median: n < MIN_FOR_MEDIAN ? tooFew(n) : measured(cents, n),
    price_bands: priceBands(knownValues(hotels, priceOf)),
    weekend_premium: lift((hotel) => hotel.weekendRatio),
    holiday_premium: lift((hotel) => hotel.holidayRatio),
  };
}

/** Hotels for which `test` is unknown are on neither side. */
function premiumFor(hotels: Hotel[], test: (hotel: Hotel) => boolean | null): Reading {
  const sides: number[][] = [[], []];
  for (const hotel of hotels) {
    const passes = test(hotel);
    if (passes !== null && hotel.price !== null) sides[passes ? 0 : 1].push(hotel.price);
  }
  const [those, others] = sides.map((prices) => quantileReading(prices, 0.5));
  const n = those.n + others.n;
  return those.value === null || others.value === null
    ? tooFew(n)
    : { ...premium(those, others), n };
}

export function tierPrice(
  { area, hotels }: TierSegment,
  nextUp: TierSegment | undefined,
): Readings<
  | "tier_price"
  | "price_floor"
  | "price_ceiling"
  | "tier_step"
  | "chain_premium"
  | "fresh_premium"
  | "rating_premium"
> {
  const unbiased = knownValues(hotels, priceIfTierKnown);
  return {
    tier_price: medianOf(hotels, priceOf),
    price_floor: quantileReading(unbiased, 0.25),
    price_ceiling: quantileReading(unbiased, 0.9),
    tier_step: nextUp
      ? derived(
          [quantileReading(unbiased, 0.5), medianOf(nextUp.hotels, priceIfTierKnown)],
          (own, next) => next / own - 1,
        )
      : blank("not_applicable"),
    chain_premium: premiumFor(hotels, (hotel) => hotel.brand !== null),
    fresh_premium: premiumFor(hotels, (hotel) => isFresh(hotel, area)),
    rating_premium: premiumFor(hotels, ({ rating }) =>
      rating === null ? null : rating >= PRAISED_FROM_RATING,
    ),
  };
}
