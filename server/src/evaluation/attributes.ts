/** The questions about a hotel that several groups of indicators ask. */
import { byTier } from "@hotel-invest/common";
import { numberColumn, monthly, packedColumn, flagColumn } from "./sets/columns.ts";

const FRESH_UNDER_MONTHS = 3 * 12;

export const ROOMS = numberColumn((hotel) => hotel.rooms);
export const PRICE = numberColumn((hotel) => hotel.price);

export const priceIn = monthly((month) =>
  packedColumn(([first]) => first.prices.in(month) ?? new Int32Array(0)),
);

export const IN_TIER = byTier((tier) => flagColumn((hotel) => hotel.tier === tier));
export const TIER_ESTIMATED = flagColumn(({ tier, tierOrigin }) => tier && tierOrigin !== "stated");
export const BRANDED = flagColumn((hotel) => hotel.brand !== null);

export const freshIn = monthly((month) =>
  flagColumn(({ refreshed }) =>
    refreshed === null ? null : month - refreshed < FRESH_UNDER_MONTHS,
  ),
);
