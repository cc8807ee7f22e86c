import {
  AREA_INDICATOR_IDS,
  blank,
  REPORT_FORMAT,
  TIER_INDICATOR_IDS,
  type IndicatorId,
  type Reading,
  type ReportFigures,
  type ReportHotel,
  type SiteReport,
} from "../report/index.ts";
import { TIERS } from "../tiers.ts";

export * from "./deals.ts";
export { forecastWith } from "./forecast.ts";

type Given = Partial<Record<IndicatorId, number | Partial<Reading>>>;

function readings(ids: IndicatorId[], given: Given) {
  const read = (known: Given[IndicatorId]) => {
    if (known === undefined) return blank("no_data");
    return { n: 5, basis: "observed", ...(typeof known === "number" ? { value: known } : known) };
  };
  return Object.fromEntries(ids.map((id) => [id, read(given[id])]));
}

/** A report that is blank but for the readings given, which are midscale's where a tier matters. */
export function reportWith(given: Given, rest: Partial<ReportFigures> = {}): ReportFigures {
  return {
    format: REPORT_FORMAT,
    lat: 31.23,
    lng: 121.48,
    radiusKm: 2,
    cityCode: "310000",
    districtCode: "310101",
    areaNames: {
      310000: { en: "Shanghai", zh: "上海市" },
      310101: { en: "Huangpu", zh: "黄浦区" },
    },
    sample: false,
    sources: [],
    latest: { priceMonth: null, performanceMonth: null, guestYear: null, populationYear: null },
    hotels: [],
    hotelsComplete: true,
    pipelineHotels: [],
    places: [],
    priceTrend: [],
    performanceTrend: [],
    tierTrends: { economy: [], midscale: [], upscale: [], luxury: [] },
    guestSources: [],
    crowd: { ageBands: {}, incomeBands: {} },
    forecast: null,
    indicators: readings(AREA_INDICATOR_IDS, given),
    tiers: Object.fromEntries(
      TIERS.map((tier) => [tier, readings(TIER_INDICATOR_IDS, tier === "midscale" ? given : {})]),
    ),
    ...rest,
  } as ReportFigures;
}

export const hotelWith = (given: Partial<ReportHotel>): ReportHotel => ({
  name: "A",
  brand: null,
  tier: "midscale",
  rooms: 100,
  rating: 4.6,
  adrCents: 31000,
  lat: 31.23,
  lng: 121.48,
  km: 0.4,
  ...given,
});

/** Five midscale hotels with 500 rooms, at 75% and ¥311.12. */
export const WORKED_MARKET: Given = {
  tier_rooms: 500,
  tier_occ: 0.75,
  tier_adr: 31112,
  tier_revpar: 23334,
  tier_price: 33000,
  market_nights: 136_875,
};

export const WORKED_PLAN = {
  rooms: 100,
  areaSqm: 4000,
  upfrontCents: 1_200_000_000,
  rent: { cents: 18_250_000, per: "month" },
  yearlyFixedCostCents: 150_000_000,
  costPerNightCents: 4000,
  revenueShare: 0.14,
  otherIncomeShare: 0.03,
  occupancy: 0.8,
  adrCents: 30000,
  paybackYears: 5,
  vatShare: 0,
  depositMonths: 0,
  rentAheadMonths: 0,
};

/** Figures as their owner holds them. */
export const ownedReport = (figures: ReportFigures, own: Partial<SiteReport> = {}): SiteReport => ({
  ...figures,
  id: "00000000-0000-4000-8000-000000000000",
  userId: null,
  previousId: null,
  createdAt: "2027-01-05T00:00:00.000Z",
  name: null,
  saved: true,
  plan: null,
  survey: null,
  ...own,
});
