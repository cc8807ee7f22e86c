/** What the sample's landlords and sellers ask. It follows the forecast, so some deals are good and some bad. */
import { TIERS, type Point } from "@hotel-invest/common";
import {
  cityClassOf,
  costTerms,
  targetOf,
  yearlyRent,
  type Target,
} from "@hotel-invest/common/lease";
import type { LeasePlan } from "@hotel-invest/common/report";
import { estimate, type Forecaster } from "../../forecast/forecaster.ts";
import { gather } from "../../forecast/layers.ts";

interface Building extends Point {
  cityCode: string;
  rooms: number;
  areaSqm: number;
  /** Null for an empty building. */
  yearsSinceRefit: number | null;
}

const TIER = "midscale";
/** Against the most that a deal can bear. */
const GREED = [0.4, 1.05, 1.7, 0.85, 0.5, 2.1, 1.2];
/** However little a hotel could pay, others would pay this, in fen for a m² for a day. */
const LEAST_RENT_CENTS = 60;
const LEAST_PRICE_A_ROOM_CENTS = 10_000_00;

export const roundTo = (value: number, step: number): number => Math.round(value / step) * step;

export function askingTerms(
  forecaster: Forecaster,
  { cityCode, rooms, areaSqm, yearsSinceRefit, ...point }: Building,
  serial: number,
): { monthlyRentCents: number; priceCents: number | null } {
  const trading = { listPriceCents: 0, adrCents: 0, occupancy: 0 };
  estimate(forecaster, gather(forecaster.layers, point), TIERS.indexOf(TIER), rooms, trading);
  const cityClass = cityClassOf({ cityCode, districtCode: null });
  const target = (plan: LeasePlan): Target =>
    targetOf(
      costTerms(
        { tier: TIER, cityClass, brand: null, otaShare: null },
        { rooms, areaSqm, ...plan },
      ),
    );
  const monthly = (share: number): number => {
    const daily = Math.max(LEAST_RENT_CENTS, share * target({}).rentLimit(trading));
    return roundTo(yearlyRent({ cents: daily, per: "sqmDay" }, areaSqm) / 12, 1000_00);
  };

  const greed = GREED[serial % GREED.length];
  if (yearsSinceRefit === null) return { monthlyRentCents: monthly(greed), priceCents: null };
  const worth = target({ takeover: true, yearsSinceRefit }).highestPrice(trading, monthly(1) * 12);
  const price = Math.max(LEAST_PRICE_A_ROOM_CENTS * rooms, greed * (worth ?? 0));
  return { monthlyRentCents: monthly(1), priceCents: roundTo(price, 100_000_00) };
}
