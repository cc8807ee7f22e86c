/** The forecast as a report stores it, with its evidence. The report's radius plays no part. */
import { byTier, type Point } from "@hotel-invest/common";
import type { Forecast } from "@hotel-invest/common/forecast";
import { brandChoices, storedPremium, type BrandPolicy } from "./brand-choices.ts";
import type { Forecaster } from "./forecaster.ts";
import { gather, ROOMS_SLOT, SUM_COUNT } from "./layers.ts";
import {
  anyChainPremium,
  hasPrices,
  independentPremium,
  locationSpread,
  otherChainPremium,
} from "./prices/price-at.ts";
import { priceEvidence, type PriceEvidence } from "./prices/price-evidence.ts";
import { marketRate } from "./trading/block-rates.ts";

/** What a forecast carries that is the same all over its city. */
export interface CityFacts extends Pick<Forecast, "accuracy"> {
  policies: BrandPolicy[];
}

interface Place extends Point {
  sums: Float64Array;
  evidence: PriceEvidence;
  supply: Forecast["supply"];
  priceSpread(rank: number): number;
}

function forecastOf(
  { prices, trading }: Forecaster,
  place: Place,
  { policies, accuracy }: CityFacts,
): Forecast | null {
  if (prices.levelCents.every((level) => level === null)) return null;
  const { lat, lng, sums, evidence, supply } = place;
  const tiers = byTier((_, rank) => {
    const levelCents = prices.levelCents[rank];
    if (levelCents === null) return null;
    return {
      levelCents,
      ...evidence.ofTier(rank, levelCents),
      priceSpread: place.priceSpread(rank),
      anyChain: storedPremium(anyChainPremium(prices.fit, rank)),
      otherChain: storedPremium(otherChainPremium(prices.fit, rank)),
      independent: storedPremium(independentPremium(prices.fit, rank)),
      achievedShare: marketRate(trading.rates, sums, "achievedShare", rank),
      occupancy: marketRate(trading.rates, sums, "occupancy", rank),
    };
  });
  return {
    lat,
    lng,
    tiers,
    hotels: evidence.hotels,
    brands: brandChoices(prices.fit, place, policies),
    supply,
    ...trading.calendar,
    accuracy,
  };
}

/** Null where no price is in reach, or no tier has a level. */
export function pinForecast(forecaster: Forecaster, pin: Point, facts: CityFacts): Forecast | null {
  const { prices, layers } = forecaster;
  const sums = gather(layers, pin);
  if (!hasPrices(sums)) return null;
  const place: Place = {
    lat: pin.lat,
    lng: pin.lng,
    sums,
    evidence: priceEvidence(prices, pin, sums),
    supply: { openRooms: sums[ROOMS_SLOT.first], comingRooms: sums[ROOMS_SLOT.first + 1] },
    priceSpread: (rank) => locationSpread(prices.fit, sums, rank),
  };
  return forecastOf(forecaster, place, facts);
}

/** For a typical place in the city, with a range that spans its better and worse ones. */
export function cityForecast(
  forecaster: Forecaster,
  centre: Point,
  facts: CityFacts,
): Forecast | null {
  const { typical } = forecaster.prices;
  if (!typical) return null;
  const place: Place = {
    lat: centre.lat,
    lng: centre.lng,
    sums: new Float64Array(SUM_COUNT),
    evidence: {
      hotels: [],
      ofTier: () => ({ rest: { weight: 1, mean: 0 }, scales: [], centrality: 0 }),
    },
    supply: forecaster.trading.supply,
    priceSpread: () => typical.spread,
  };
  return forecastOf(forecaster, place, facts);
}
