import { blank, type Reading } from "@hotel-invest/common/report";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import type { Area } from "../area.ts";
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
import { knownValues, median } from "../statistics.ts";
import { windowEnding } from "../windows.ts";
import { isFresh } from "./pipeline.ts";

const BAND_YUAN = 100;
// Dearer hotels share one band, or a single suite would add dozens of empty ones.
const TOP_BAND = 20;
const PRAISED_FROM_RATING = 4.7;

export const priceOf = (hotel: Hotel): number | null => hotel.price;

// Cutting a tier by price and then measuring its prices would only give back the cuts.
const priceIfTierKnown = (hotel: Hotel): number | null =>
  hotel.tierOrigin === "price" ? null : hotel.price;

function priceBands(prices: Float64Array): Reading {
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

/** The median, over the last 12 months of every hotel, of that kind of night's price to the list's. */
function lift({ open, city }: Area, night: "weekend" | "holiday"): Reading {
  const { first, last } = windowEnding(city.latest.priceMonth, 12);
  const ratios = new Float64Array(open.hotels.length * 12);
  let [count, hotelCount] = [0, 0];
  for (const { prices, row } of open.hotels) {
    const [grid, before] = [prices[night], count];
    for (let month = first; month <= last; month++) {
      const price = grid.at(row, month);
      if (price > 0) ratios[count++] = price / prices.list.at(row, month);
    }
    if (count > before) hotelCount++;
  }
  if (count < MIN_FOR_MEDIAN) return tooFew(hotelCount);
  return measured(median(ratios.subarray(0, count)) - 1, hotelCount);
}

export function price(
  area: Area,
): Readings<"price_median" | "price_bands" | "weekend_premium" | "holiday_premium"> {
  const prices = knownValues(area.open.hotels, priceOf);
  return {
    price_median: quantileReading(prices, 0.5),
    price_bands: priceBands(prices),
    weekend_premium: lift(area, "weekend"),
    holiday_premium: lift(area, "holiday"),
  };
}

/** Hotels for which `test` is unknown are on neither side. */
function premiumFor(hotels: Hotel[], test: (hotel: Hotel) => boolean | null): Reading {
  const side = (wanted: boolean): Reading =>
    medianOf(hotels, (hotel) => (test(hotel) === wanted ? hotel.price : null));
  const [those, others] = [side(true), side(false)];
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
