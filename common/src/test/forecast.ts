import {
  ASSUMED_ACHIEVED_SHARE,
  ASSUMED_OCCUPANCY,
  brandColumns,
  type Forecast,
  type ForecastBrand,
  type TierForecast,
} from "../forecast/index.ts";
import { byTier } from "../tiers.ts";

/** Unless told otherwise, every tier lists at ¥300 in a market too large for new rooms to dilute. */
export const forecastWith = (
  tier: Partial<TierForecast> = {},
  { brands = [], ...rest }: Partial<Omit<Forecast, "brands"> & { brands: ForecastBrand[] }> = {},
): Forecast => ({
  lat: 31.23,
  lng: 121.48,
  tiers: byTier(() => ({
    levelCents: 30_000,
    centrality: 0,
    rest: { weight: 1, mean: 0 },
    scales: [{ reachKm: 2, weight: 0.1 }],
    priceSpread: 0.2,
    anyChain: { effect: 0, spread: 0.15 },
    otherChain: { effect: 0, spread: 0.15 },
    independent: { effect: -0.1, spread: 0.25 },
    achievedShare: ASSUMED_ACHIEVED_SHARE,
    occupancy: ASSUMED_OCCUPANCY,
    ...tier,
  })),
  hotels: [],
  brands: brandColumns(brands),
  supply: { openRooms: 1e18, comingRooms: 0 },
  yearPriceRatio: 1,
  seasons: null,
  weekendLift: null,
  accuracy: null,
  ...rest,
});
