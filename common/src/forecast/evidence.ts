/** The hotels behind a tier's forecast, as the report stored them and as a survey changes them. */
import { median, sum } from "d3-array";
import { distanceKm } from "../coordinates.ts";
import type { Tier } from "../tiers.ts";
import { brandNamed } from "./brands.ts";
import { priceFactor } from "./calendar.ts";
import type { EvidenceHotel, Forecast, TierForecast } from "./forecast.schema.ts";
import { surveyOf } from "./rivals.ts";
import type { SurveyedRival } from "./survey.schema.ts";
import { meanResidual, nearness, relevance } from "./weights.ts";

/** Independents' prices scatter more than a chain's, and so say less about a place. */
const INDEPENDENT_WEIGHT = 0.5;

export const EVIDENCE_CHANGES = ["excluded", "corrected", "added"] as const;

export interface WeighedHotel extends Omit<EvidenceHotel, "weights"> {
  /** Its share of all the evidence. */
  weight: number;
  /** What the survey did to it. */
  change: (typeof EVIDENCE_CHANGES)[number] | null;
}

/** A forecast, narrowed to one tier that it covers. */
export interface TierView extends TierForecast {
  forecast: Forecast;
  tier: Tier;
}

export const storedEvidence = ({ forecast, tier }: TierView): WeighedHotel[] =>
  forecast.hotels.map(({ weights, ...hotel }) => ({
    ...hotel,
    weight: weights[tier],
    change: null,
  }));

export const totalWeight = ({ rest }: TierView, hotels: WeighedHotel[]): number =>
  rest.weight + sum(hotels, ({ weight }) => weight);

function seenPrice(forecast: Forecast, { visits }: SurveyedRival): number | undefined {
  const seen = median(visits, ({ date, priceCents }) =>
    priceCents === null ? null : priceCents / priceFactor(forecast, date),
  );
  return seen && Math.round(seen);
}

/** What such a hotel lists at, at a typical place. Undefined with neither a known brand nor a tier. */
function levelOf(forecast: Forecast, rival: SurveyedRival): number | undefined {
  const chain = brandNamed(forecast, rival.brand);
  const tier = chain?.tier ?? rival.tier;
  const own = tier && forecast.tiers[tier];
  if (!own) return undefined;
  const { effect } = chain ?? (rival.brand === null ? own.independent : own.otherChain);
  return Math.round(own.levelCents * Math.exp(effect));
}

/** A seen price counts in full up to twice or half what was expected. At four times it is a slip. */
function belief(view: TierView, priceCents: number, levelCents: number): number {
  const expected = levelCents * Math.exp(meanResidual(view.rest, storedEvidence(view)));
  return Math.min(1, Math.max(0, 2 - Math.abs(Math.log2(priceCents / expected))));
}

/** What the server would have given such a hotel, at a usual price. */
const usualWeight = (view: TierView, { tier, brand }: SurveyedRival, km: number): number =>
  sum(view.scales, ({ weight, reachKm }) => weight * nearness(km, reachKm)) *
  relevance(view.tier, tier) *
  (brand === null ? INDEPENDENT_WEIGHT : 1);

function correct(view: TierView, hotel: WeighedHotel, rival: SurveyedRival): WeighedHotel {
  if (rival.excluded) return { ...hotel, weight: 0, change: "excluded" };
  const { brand, tier } = rival;
  const priceCents = seenPrice(view.forecast, rival) ?? hotel.priceCents;
  const sameKind = brand === hotel.brand && tier === hotel.tier;
  const newLevel = sameKind ? undefined : levelOf(view.forecast, rival);
  if (!newLevel && priceCents === hotel.priceCents) return hotel;
  const levelCents = newLevel ?? hotel.levelCents;
  const usual = newLevel ? usualWeight(view, rival, hotel.km) : hotel.weight;
  const weight = usual * belief(view, priceCents, levelCents);
  return { ...hotel, brand, tier, priceCents, levelCents, weight, change: "corrected" };
}

/** With no price, or no level to hold it against, a hotel says nothing of this place's prices. */
function add(view: TierView, rival: SurveyedRival): WeighedHotel[] {
  const [priceCents, levelCents] = [seenPrice(view.forecast, rival), levelOf(view.forecast, rival)];
  if (!priceCents || !levelCents || rival.excluded) return [];
  const { name, brand, tier, rooms, lat, lng } = rival;
  const km = distanceKm(view.forecast, rival);
  const weight = usualWeight(view, rival, km) * belief(view, priceCents, levelCents);
  return [
    { name, brand, tier, rooms, lat, lng, km, priceCents, levelCents, weight, change: "added" },
  ];
}

/** The stored hotels in their order, then those that the survey adds. */
export function surveyedEvidence(view: TierView, rivals: SurveyedRival[]): WeighedHotel[] {
  // One that an earlier report listed, and this one doesn't, has closed or is among the rest.
  const unlisted = new Set(rivals.filter(({ added }) => added));
  const listed = storedEvidence(view).map((hotel) => {
    const rival = surveyOf({ rivals }, hotel);
    if (!rival) return hotel;
    unlisted.delete(rival);
    return correct(view, hotel, rival);
  });
  return [...listed, ...[...unlisted].flatMap((rival) => add(view, rival))];
}
