/** Snapshots and a scope in, a report's figures out. It touches neither the database nor HTTP. */
import { byTier, monthText, type Month } from "@hotel-invest/common";
import {
  AREA_INDICATOR_IDS,
  TIER_INDICATOR_IDS,
  type Reading,
  type ReportFigures,
  type Series,
} from "@hotel-invest/common/report";
import type { CitySnapshot } from "../market/snapshot/snapshot.ts";
import { cityArea, hotelsWithin, nearestFirst, type Area } from "./area.ts";
import { lastMonthOf, performanceTrend } from "./block-sums.ts";
import { affluence, baselineOf, tierAgainstCity, type Baseline } from "./groups/against-city.ts";
import { guestYearOf } from "./groups/guests.ts";
import { offers, type Offer } from "./groups/offers.ts";
import { isComing } from "./groups/pipeline.ts";
import { measure, type Setting } from "./measure.ts";
import { presentHotel, presentHotels, presentReadings } from "./present.ts";
import { medianPriceByMonth } from "./price-trend.ts";

export interface Surroundings extends Omit<Setting, "areaKm2"> {
  cityAreaKm2: number;
  offers: Offer[];
  cityOffers: ReturnType<typeof offers>;
}

export type Evaluation = Omit<
  ReportFigures,
  | "format"
  | "lat"
  | "lng"
  | "radiusKm"
  | "cityCode"
  | "districtCode"
  | "areaNames"
  | "sample"
  | "sources"
  | "areas"
  | "scan"
  | "forecast"
  | "hotelsComplete"
>;

const baselines = new WeakMap<CitySnapshot, Baseline>();

/** City-wide figures are worked out once a snapshot. */
function cityBaseline(city: CitySnapshot, areaKm2: number): Baseline {
  let baseline = baselines.get(city);
  if (!baseline) {
    const area = cityArea(city);
    baseline = baselineOf(
      measure(area, { hotels: [], km: [] }, { areaKm2, districtCode: null, hubs: {} }),
      area,
    );
    baselines.set(city, baseline);
  }
  return baseline;
}

const seriesIn = ({ value }: Reading): Series => (Array.isArray(value) ? value : []);
const mapOf = (mix: Reading): Record<string, number> =>
  Object.fromEntries(seriesIn(mix).map(({ key, value }) => [key, value]));
const textOf = (month: Month | null): string | null => (month === null ? null : monthText(month));

function comingHotels({ snapshots, circle }: Area): ReportFigures["pipelineHotels"] {
  if (!circle) return [];
  const { hotels, km } = nearestFirst(hotelsWithin(snapshots, "others", circle, circle.radiusKm));
  return hotels.flatMap((hotel, at) => (isComing(hotel) ? presentHotel(hotel, km[at]) : []));
}

/** Where the area's prices, results and guests end. */
export function latestIn({ city, blocks }: Area): Omit<Evaluation["latest"], "populationYear"> {
  return {
    priceMonth: textOf(city.latest.priceMonth),
    performanceMonth: textOf(lastMonthOf(blocks) ?? city.latest.performanceMonth),
    guestYear: guestYearOf(blocks),
  };
}

export function evaluate(area: Area, around: Surroundings): Evaluation {
  const { circle, open } = area;
  const sorted = nearestFirst(area.found);
  const city = cityBaseline(area.city, around.cityAreaKm2);
  const own = circle
    ? measure(area, sorted, { ...around, areaKm2: Math.PI * circle.radiusKm ** 2 })
    : city;
  const indicators = presentReadings(
    AREA_INDICATOR_IDS,
    {
      ...own.indicators,
      ...offers(around.offers, open.size),
      affluence: affluence(area, own, city),
    },
    circle ? { ...city.indicators, ...around.cityOffers } : {},
  );
  return {
    latest: { ...latestIn(area), populationYear: own.populationYear },
    indicators,
    tiers: byTier((tier) =>
      presentReadings(
        TIER_INDICATOR_IDS,
        { ...own.tiers[tier], ...tierAgainstCity(area, own, city, tier) },
        circle ? city.tiers[tier] : {},
      ),
    ),
    priceTrend: medianPriceByMonth(area),
    performanceTrend: performanceTrend(own.months),
    tierTrends: byTier((tier) => performanceTrend(own.tierMonths[tier])),
    guestSources: seriesIn(indicators.top_origins).map(({ key, value }) => ({
      city: key,
      share: value,
    })),
    crowd: { ageBands: mapOf(indicators.age_mix), incomeBands: mapOf(indicators.income_mix) },
    places: own.places,
    hotels: presentHotels(sorted),
    pipelineHotels: comingHotels(area),
  };
}
