import { blank, type Reading } from "@hotel-invest/common/report";
import { sum } from "../../statistics.ts";
import type { Area } from "../area.ts";
import { BRANDED, freshIn, PRICE } from "../attributes.ts";
import {
  derived,
  measured,
  medianIn,
  premium,
  quantileIn,
  sharesOf,
  tooFew,
  type Readings,
} from "../readings.ts";
import type { TierSegment } from "../segment.ts";
import {
  numberColumn,
  categoryColumn,
  flagColumn,
  type NumberColumn,
  type FlagColumn,
} from "../sets/columns.ts";
import type { HotelSet } from "../sets/hotel-set.ts";

const BAND_YUAN = 100;
// Dearer hotels share one band, or a single suite would add dozens of empty ones.
const TOP_BAND = 20;
const PRAISED_FROM_RATING = 4.7;

const BANDS = Array.from({ length: TOP_BAND + 1 }, (_, band) => {
  const from = band * BAND_YUAN;
  return band === TOP_BAND ? `${from}+` : `${from}-${from + BAND_YUAN}`;
});

const PRICE_BAND = categoryColumn(({ price }) =>
  price === null ? null : BANDS[Math.min(TOP_BAND, Math.floor(price / 100 / BAND_YUAN))],
);
const WEEKEND_RATIO = numberColumn((hotel) => hotel.weekendRatio);
const HOLIDAY_RATIO = numberColumn((hotel) => hotel.holidayRatio);
const PRAISED = flagColumn(({ rating }) =>
  rating === null ? null : rating >= PRAISED_FROM_RATING,
);
const TIERED_BY_PRICE = flagColumn((hotel) => hotel.tierOrigin === "price");

function priceBands(hotels: HotelSet): Reading {
  const byBand = hotels.totalsBy(PRICE_BAND);
  const priced = sum([...byBand.values()]);
  if (priced === 0) return tooFew(0);
  const isUsed = (band: string): boolean => byBand.has(band);
  const span = BANDS.slice(BANDS.findIndex(isUsed), BANDS.findLastIndex(isUsed) + 1);
  return measured(
    sharesOf(
      span.map((band) => [band, byBand.get(band) ?? 0]),
      priced,
    ),
    priced,
  );
}

export function price({
  open,
}: Area): Readings<"price_median" | "price_bands" | "weekend_premium" | "holiday_premium"> {
  const lift = (ratios: NumberColumn): Reading =>
    derived([medianIn(open, ratios)], (ratio) => ratio - 1);
  return {
    price_median: medianIn(open, PRICE),
    price_bands: priceBands(open),
    weekend_premium: lift(WEEKEND_RATIO),
    holiday_premium: lift(HOLIDAY_RATIO),
  };
}

function premiumFor(hotels: HotelSet, column: FlagColumn): Reading {
  const those = medianIn(hotels.where(column), PRICE);
  const others = medianIn(hotels.whereNot(column), PRICE);
  const n = those.n + others.n;
  return those.value === null || others.value === null
    ? tooFew(n)
    : { ...premium(those, others), n };
}

// Cutting a tier by price and then measuring its prices would only give back the cuts.
const unbiasedPrice = (hotels: HotelSet, fraction: number): Reading =>
  quantileIn(hotels.whereNot(TIERED_BY_PRICE), PRICE, fraction);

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
  return {
    tier_price: medianIn(hotels, PRICE),
    price_floor: unbiasedPrice(hotels, 0.25),
    price_ceiling: unbiasedPrice(hotels, 0.9),
    tier_step: nextUp
      ? derived(
          [unbiasedPrice(hotels, 0.5), unbiasedPrice(nextUp.hotels, 0.5)],
          (own, next) => next / own - 1,
        )
      : blank("not_applicable"),
    chain_premium: premiumFor(hotels, BRANDED),
    fresh_premium: premiumFor(hotels, freshIn(area.city.latest.hotelMonth)),
    rating_premium: premiumFor(hotels, PRAISED),
  };
}
