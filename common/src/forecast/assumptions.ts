/** What the forecast takes on trust. Screens call each of these an assumption. */
import type { Tier } from "../tiers.ts";
import type { MarketRate } from "./forecast.schema.ts";

export const ASSUMED_OCCUPANCY: MarketRate = { value: 0.65, source: "assumed", error: 0.12 };
export const ASSUMED_ACHIEVED_SHARE: MarketRate = { value: 0.9, source: "assumed", error: 0.08 };

/** An independent's list price against a chain's of its tier, until the data says. */
export const ASSUMED_INDEPENDENT_EFFECT = Math.log(0.9);

/** Of a hotel whose rooms no import gave. */
export const ASSUMED_ROOMS: Record<Tier, number> = {
  economy: 60,
  midscale: 100,
  upscale: 180,
  luxury: 250,
};

/** How far one hotel's yearly occupancy lies from its market's. */
export const HOTEL_OCCUPANCY_ERROR = 0.1;

/** How far one night, counted from the street, lies from that hotel's year. */
export const NIGHT_COUNT_ERROR = 0.3;

/** The share of a new hotel's guests who would not otherwise have stayed in the area. */
export const NEW_DEMAND_SHARE = 0.3;

/** Forecasts of real revenue per room, in Texas, were this far off. None claims to be closer. */
export const LEAST_REVPAR_SPREAD = 0.32;

/** A normal distribution holds 80% within this many standard deviations of its mean. */
export const RANGE_DEVIATIONS = 1.2816;
