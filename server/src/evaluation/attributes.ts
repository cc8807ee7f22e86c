/** The questions about a hotel that several groups of indicators ask. */
import { byTier } from "@hotel-invest/common";
import { gauge, monthly, packedGauge, trait } from "./sets/columns.ts";

const FRESH_UNDER_MONTHS = 3 * 12;

export const ROOMS = gauge((hotel) => hotel.rooms);
export const PRICE = gauge((hotel) => hotel.price);

/** Only for open hotels, which are the first rows of their city's prices. */
export const priceIn = monthly((month) =>
  packedGauge(([first]) => first.prices.in(month) ?? new Int32Array(0)),
);

export const IN_TIER = byTier((tier) => trait((hotel) => hotel.tier === tier));
export const TIER_ESTIMATED = trait(({ tier, tierOrigin }) => tier && tierOrigin !== "stated");
export const BRANDED = trait((hotel) => hotel.brand !== null);

export const freshIn = monthly((month) =>
  trait(({ refreshed }) => (refreshed === null ? null : month - refreshed < FRESH_UNDER_MONTHS)),
);
