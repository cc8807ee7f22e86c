/** The hotels behind a tier's forecast, as the report stored them and as a survey changes them. */
import { median, sum } from "d3-array";
import { distanceKm } from "../coordinates.ts";
import type { Tier } from "../tiers.ts";
import { priceFactor } from "./calendar.ts";
import type { EvidenceHotel, Forecast, TierForecast } from "./forecast.schema.ts";
import { surveyOf } from "./rivals.ts";
import type { SurveyedRival } from "./survey.schema.ts";
import { nearness, plausibility, relevance } from "./weights.ts";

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

/** The weighted mean of what the hotels charge over their levels. */
export function locationEffect(view: TierView, hotels: WeighedHotel[]): number {
  const named = sum(
    hotels,
    (hotel) => hotel.weight * Math.log(hotel.priceCents / hotel.levelCents),
  );
  return (named + view.rest.weight * view.rest.mean) / totalWeight(view, hotels);
}

function seenPrice(forecast: Forecast, { visits }: SurveyedRival): number | undefined {
  const seen = median(visits, ({ date, priceCents }) =>
    priceCents === null ? null : priceCents / priceFactor(forecast, date),
  );
  return seen && Math.round(seen);
}

/** Weighs a rival as the server would have. Null if nothing says what such a hotel should charge. */
function weighAfresh(
  view: TierView,
  rival: SurveyedRival,
  priceCents: number,
  knownLevelCents?: number,
): Omit<WeighedHotel, "change"> | null {
  const { forecast, scales } = view;
  const { name, lat, lng, rooms, brand } = rival;
  const chain = forecast.brands.find((known) => known.name === brand);
  const tier = chain?.tier ?? rival.tier;
  const own = tier && forecast.tiers[tier];
  const premium = own && (chain ?? (brand === null ? own.independent : own.anyChain));
  const levelCents =
    knownLevelCents ?? (premium && Math.round(own.levelCents * Math.exp(premium.effect)));
  if (!levelCents) return null;

  const km = distanceKm(forecast, rival);
  const deviation = Math.log(priceCents / levelCents) - locationEffect(view, storedEvidence(view));
  const weight =
    sum(scales, (scale) => scale.weight * nearness((km / scale.reachKm) ** 2)) *
    relevance(view.tier, tier, brand !== null) *
    plausibility(deviation);
  return { name, lat, lng, rooms, brand, tier, km, priceCents, levelCents, weight };
}

function correct(view: TierView, hotel: WeighedHotel, rival: SurveyedRival): WeighedHotel {
  if (rival.excluded) return { ...hotel, weight: 0, change: "excluded" };
  const priceCents = seenPrice(view.forecast, rival) ?? hotel.priceCents;
  const sameKind = rival.brand === hotel.brand && rival.tier === hotel.tier;
  if (sameKind && priceCents === hotel.priceCents) return hotel;
  const weighed = weighAfresh(view, rival, priceCents, sameKind ? hotel.levelCents : undefined);
  return { ...(weighed ?? { ...hotel, priceCents, weight: 0 }), change: "corrected" };
}

/** The stored hotels in their order, then those that the survey adds. */
export function surveyedEvidence(view: TierView, rivals: SurveyedRival[]): WeighedHotel[] {
  const unlisted = new Set(rivals);
  const listed = storedEvidence(view).map((hotel) => {
    const rival = surveyOf({ rivals }, hotel);
    if (!rival) return hotel;
    unlisted.delete(rival);
    return correct(view, hotel, rival);
  });
  const added = [...unlisted].flatMap((rival): WeighedHotel[] => {
    const priceCents = seenPrice(view.forecast, rival);
    const weighed = priceCents && !rival.excluded && weighAfresh(view, rival, priceCents);
    return weighed ? [{ ...weighed, change: "added" }] : [];
  });
  return [...listed, ...added];
}
