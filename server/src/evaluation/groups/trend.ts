import { monthOfYear, monthText, type Month } from "@hotel-invest/common";
import { blank, type Reading } from "@hotel-invest/common/report";
import { UNKNOWN } from "../../market/snapshot/month-grid.ts";
import type { Hotel } from "../../market/snapshot/snapshot.ts";
import type { Area } from "../area.ts";
import { adrOf, occupancyOf, revparOf, total } from "../block-sums.ts";
import { chainedPriceIndex } from "../price-trend.ts";
import { allOf, derived, estimatedIf, measured, medianIn, type Readings } from "../readings.ts";
import { wasSettled, type SameStore } from "../block-year.ts";
import { lastYear, type Segment } from "../segment.ts";
import { bitCount } from "../sets/bits.ts";
import { numberColumn, monthly } from "../sets/columns.ts";
import type { HotelSet } from "../sets/hotel-set.ts";
import { countWhere, sumBy } from "../../statistics.ts";
import { comparisonWindow, type Window } from "../windows.ts";
import { blockYears } from "./performance.ts";

const FULL_FROM_OCCUPANCY = 0.85;
const RECENT_MONTHS = 4;
const SAME_STORE = ["occ_yoy", "adr_yoy", "revpar_yoy"] as const;
const SEASON = ["season_curve", "trough_occ", "full_months", "cny_effect"] as const;

function priceGain(hotel: Hotel, { first, last }: Window): number | null {
  let now = 0;
  let before = 0;
  for (let month = first; month <= last; month++) {
    const price = hotel.prices.at(hotel.row, month);
    const earlier = hotel.prices.at(hotel.row, month - 12);
    if (price === UNKNOWN || earlier === UNKNOWN) return null;
    now += price;
    before += earlier;
  }
  return wasSettled(hotel, first - 12) ? now / before : null;
}

const priceGainTo = monthly((month) => {
  const window = comparisonWindow(month, 1);
  return numberColumn((hotel) => priceGain(hotel, window));
});

/** A hotel list stamps its prices on today's month, and a supplier's history often ends a little before. */
function latestPriceGain(hotels: HotelSet, latest: Month): Reading {
  for (let month = latest; month > latest - RECENT_MONTHS; month--) {
    const gain = medianIn(hotels, priceGainTo(month));
    if (gain.n > 0) return gain;
  }
  return blank("short_history");
}

function priceTrends({ city, open }: Area): Readings<"price_yoy" | "price_trend"> {
  const { priceMonth } = city.latest;
  if (priceMonth === null) return allOf(["price_yoy", "price_trend"], blank("no_data"));
  const { curve, n } = chainedPriceIndex(open, priceMonth);
  return {
    price_yoy: derived([latestPriceGain(open, priceMonth)], (gain) => gain - 1),
    price_trend: n === 0 ? blank("short_history") : measured(curve, n),
  };
}

function sameStore(pairs: SameStore[], length: number): Readings<(typeof SAME_STORE)[number]> {
  const n = sumBy(pairs, ({ hotels }) => hotels);
  if (n === 0) return allOf(SAME_STORE, blank("short_history"));
  const [now, before] = [
    total(pairs.map((pair) => pair.now)),
    total(pairs.map((pair) => pair.before)),
  ];
  const months = bitCount(pairs.reduce((bits, pair) => bits | pair.months, 0));
  const reading = (value: number): Reading => ({
    ...measured(value, n),
    ...(months < length && { months }),
  });
  return {
    occ_yoy: reading(occupancyOf(now) - occupancyOf(before)),
    adr_yoy: reading(adrOf(now) / adrOf(before) - 1),
    revpar_yoy: reading(revparOf(now) / revparOf(before) - 1),
  };
}

function seasons(segment: Segment, n: number): Readings<(typeof SEASON)[number]> {
  const months = lastYear(segment);
  if (months.length < 12) return allOf(SEASON, blank("short_history", n));
  const yearRevpar = revparOf(total(months));
  if (yearRevpar === 0) return allOf(SEASON, blank("no_data", n));
  const curve = months.map((sums) => ({
    key: monthText(sums.month),
    value: revparOf(sums) / yearRevpar,
  }));
  const newYear = total(months.filter(({ month }) => monthOfYear(month) <= 2));
  return {
    season_curve: measured(curve, n),
    trough_occ: measured(Math.min(...months.map(occupancyOf)), n),
    full_months: measured(
      countWhere(months, (sums) => occupancyOf(sums) >= FULL_FROM_OCCUPANCY),
      n,
    ),
    cny_effect: measured(revparOf(newYear) / yearRevpar - 1, n),
  };
}

function resultTrends(
  segment: Segment,
  occupancy: Reading,
): Readings<(typeof SAME_STORE | typeof SEASON)[number] | "momentum"> {
  if (occupancy.value === null) return allOf([...SAME_STORE, "momentum", ...SEASON], occupancy);
  const pairs = blockYears(segment).map((block) => block.sameStore);
  const year = sameStore(
    pairs.map((pair) => pair.year),
    12,
  );
  const quarter = sameStore(
    pairs.map((pair) => pair.quarter),
    3,
  );
  // With only a quarter's pairs, the two windows are the same months.
  const tooShort = (year.revpar_yoy.months ?? 12) <= 3;
  return {
    ...year,
    momentum: tooShort
      ? blank("short_history")
      : derived([quarter.revpar_yoy, year.revpar_yoy], (recent, whole) => recent - whole),
    ...seasons(segment, occupancy.n),
  };
}

export function trend(
  segment: Segment,
  occupancy: Reading,
): ReturnType<typeof priceTrends> & ReturnType<typeof resultTrends> {
  return { ...priceTrends(segment.area), ...resultTrends(segment, occupancy) };
}

/** Compares only months that are released in both years, so that a season can't pass for growth. */
export function demandGrowth(
  { lastMonth, months }: Segment,
  nights: Reading,
  rooms: Reading,
  roomsBefore: Reading,
): Reading {
  if (nights.value === null) return nights;
  const { first, last } = comparisonWindow(lastMonth, 12);
  const byMonth = new Map(months.map((sums) => [sums.month, sums]));
  const recent = months.filter(
    ({ month }) => month >= first && month <= last && byMonth.has(month - 12),
  );
  if (recent.length === 0) return blank("short_history");
  const earlier = recent.flatMap(({ month }) => byMonth.get(month - 12) ?? []);
  const occupancyGain = occupancyOf(total(recent)) / occupancyOf(total(earlier));
  const growth = derived([rooms, roomsBefore], (now, before) => (occupancyGain * now) / before - 1);
  return estimatedIf(true, recent.length < 12 ? { ...growth, months: recent.length } : growth);
}
