/** From a stored forecast, a choice of hotel and a survey, to what that hotel would earn. */
import type { Tier } from "../tiers.ts";
import {
  HOTEL_OCCUPANCY_ERROR,
  LEAST_REVPAR_SPREAD,
  NEW_DEMAND_SHARE,
  RANGE_DEVIATIONS,
} from "./assumptions.ts";
import { brandNamed } from "./brands.ts";
import { countNights, type CountedNights } from "./counted-nights.ts";
import {
  EVIDENCE_CHANGES,
  storedEvidence,
  surveyedEvidence,
  totalWeight,
  type WeighedHotel,
} from "./evidence.ts";
import type { Forecast, ForecastBrand, MarketRate } from "./forecast.schema.ts";
import type { Survey } from "./survey.schema.ts";
import { meanResidual } from "./weights.ts";

export interface HotelChoice {
  tier: Tier;
  /** A brand that the forecast knows brings its own tier. */
  brand?: string;
  independent?: boolean;
  /** The rooms that it adds to the market: none for a takeover. */
  newRooms: number;
}

export interface SurveyMove {
  cause: (typeof EVIDENCE_CHANGES)[number] | "counted";
  hotels: number;
  /** What this cause added or took away. */
  listPriceCents: number;
  occupancy: number;
}

export interface Outlook {
  tier: Tier;
  brand: ForecastBrand | null;
  listPriceCents: number;
  /** The list price's 80% range. */
  lowCents: number;
  highCents: number;
  adrCents: number;
  /** Once all new rooms are open. */
  occupancy: number;
  sources: { adr: MarketRate["source"]; occupancy: MarketRate["source"] | "surveyed" };
  /** Revenue per room is log-normal: its median is ADR × occupancy, and this is its log's deviation. */
  revparSpread: number;
  /** The first three add up to the list price, and the last two to the occupancy. */
  steps: {
    levelCents: number;
    brandCents: number;
    locationCents: number;
    yearPriceRatio: number;
    achievedShare: number;
    marketOccupancy: number;
    newSupply: number;
  };
  /** Heaviest first. What their weights leave of 1 belongs to all other hotels. */
  evidence: WeighedHotel[];
  counts: CountedNights;
  /** Empty if there is no survey, or it changed nothing. */
  moves: SurveyMove[];
}

/** The share of its occupancy that a market keeps once new rooms open. */
export const dilution = (openRooms: number, newRooms: number): number =>
  newRooms > 0 ? (openRooms + NEW_DEMAND_SHARE * newRooms) / (openRooms + newRooms) : 1;

type Uncertain = Pick<MarketRate, "value" | "error">;

/** Doubt about the market comes on top of the floor, so less evidence always gives a wider range. */
export function revparSpread(priceSpread: number, share: Uncertain, occupancy: Uncertain): number {
  // Near 0, an error in points is no longer a small share of the occupancy.
  const occupied = Math.max(occupancy.value, 2 * HOTEL_OCCUPANCY_ERROR);
  const ofHotel = Math.hypot(priceSpread, HOTEL_OCCUPANCY_ERROR / occupied);
  return Math.hypot(
    Math.max(LEAST_REVPAR_SPREAD, ofHotel),
    share.error / share.value,
    occupancy.error / occupied,
  );
}

/** Applies one kind of change after another, so the moves add up to the whole difference. */
function priceMoves(
  stored: WeighedHotel[],
  surveyed: WeighedHotel[],
  priceOf: (hotels: WeighedHotel[]) => number,
): SurveyMove[] {
  let current = stored;
  return EVIDENCE_CHANGES.map((cause) => {
    const before = current;
    current = surveyed.flatMap((hotel, at) =>
      hotel.change === cause ? hotel : (before[at] ?? []),
    );
    const hotels = surveyed.filter(({ change }) => change === cause).length;
    return { cause, hotels, listPriceCents: priceOf(current) - priceOf(before), occupancy: 0 };
  });
}

/** Null if no price says what the tier charges. */
export function outlookFor(
  forecast: Forecast,
  choice: HotelChoice,
  survey: Survey | null = null,
): Outlook | null {
  const brand = brandNamed(forecast, choice.brand);
  const tier = brand?.tier ?? choice.tier;
  const own = forecast.tiers[tier];
  if (!own) return null;
  const view = { ...own, forecast, tier };
  const rivals = survey?.rivals ?? [];

  const unbranded = choice.independent ? own.independent : own.anyChain;
  const premium = brand ?? (choice.brand ? own.otherChain : unbranded);
  const brandedCents = own.levelCents * Math.exp(premium.effect);
  const priceOf = (hotels: WeighedHotel[]): number =>
    Math.round(brandedCents * Math.exp(own.centrality + meanResidual(own.rest, hotels)));
  const evidence = surveyedEvidence(view, rivals);
  const listPriceCents = priceOf(evidence);
  const priceSpread = Math.hypot(own.priceSpread, premium.spread);
  const allWeight = totalWeight(view, evidence);

  const counts = countNights(forecast, own.occupancy, rivals);
  const counted = counts.weight * ((counts.occupancy ?? 0) - own.occupancy.value);
  const market = {
    value: own.occupancy.value + counted,
    error: own.occupancy.error * Math.sqrt(1 - counts.weight),
  };
  const kept = dilution(forecast.supply.openRooms, forecast.supply.comingRooms + choice.newRooms);

  const moves: SurveyMove[] = [
    ...priceMoves(storedEvidence(view), evidence, priceOf),
    { cause: "counted", hotels: counts.hotels, listPriceCents: 0, occupancy: counted * kept },
  ];
  return {
    tier,
    brand,
    listPriceCents,
    lowCents: Math.round(listPriceCents * Math.exp(-RANGE_DEVIATIONS * priceSpread)),
    highCents: Math.round(listPriceCents * Math.exp(RANGE_DEVIATIONS * priceSpread)),
    adrCents: Math.round(listPriceCents * forecast.yearPriceRatio * own.achievedShare.value),
    occupancy: market.value * kept,
    sources: {
      adr: own.achievedShare.source,
      occupancy: counts.enough ? "surveyed" : own.occupancy.source,
    },
    revparSpread: revparSpread(priceSpread, own.achievedShare, market),
    steps: {
      levelCents: own.levelCents,
      brandCents: Math.round(brandedCents) - own.levelCents,
      locationCents: listPriceCents - Math.round(brandedCents),
      yearPriceRatio: forecast.yearPriceRatio,
      achievedShare: own.achievedShare.value,
      marketOccupancy: market.value,
      newSupply: market.value * (kept - 1),
    },
    evidence: evidence
      .map((hotel) => ({ ...hotel, weight: hotel.weight / allWeight }))
      .sort((a, b) => b.weight - a.weight),
    counts,
    moves: moves.filter(({ hotels }) => hotels > 0),
  };
}
