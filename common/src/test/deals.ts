import type { ForecastBrand } from "../forecast/index.ts";
import type { LeasePlan } from "../report/index.ts";

/** Pays back ¥4,701,295 in three years, at 75% and ¥260. */
export const WORKED_TAKEOVER: LeasePlan = {
  takeover: true,
  rooms: 90,
  revenueShare: 0.14,
  costPerNightCents: 4000,
  yearlyFixedCostCents: 135_000_000,
  rent: { cents: 12_000_000, per: "month" },
  refitCents: 50_000_000,
};

export const brandWith = (given: Partial<ForecastBrand>): ForecastBrand => ({
  name: "A",
  tier: "midscale",
  effect: 0,
  spread: 0.05,
  pricedHotels: 50,
  franchiseFeeCents: null,
  feePerRoomCents: null,
  franchiseShare: null,
  minRooms: null,
  nearestKm: null,
  nearestName: null,
  ...given,
});

/** For `forecastWith`: hotel results put the ADR at ¥300 and occupancy at 80%. */
export const MEASURED = {
  achievedShare: { value: 1, source: "blocks", error: 0 },
  occupancy: { value: 0.8, source: "blocks", error: 0 },
} as const;
