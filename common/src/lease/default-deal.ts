/** The plan that nobody has typed in, prepared once so that a whole city can be appraised. */
import type { Tier } from "../tiers.ts";
import { outlay } from "./cash.ts";
import { cityClassOf, type AreaCodes } from "./city-class.ts";
import { targetOf } from "./target.ts";
import { costTerms } from "./terms.ts";

export interface DefaultDeal {
  rooms: number;
  areaSqm: number;
  /** Fit-out, fees and opening costs. The deposit and advance rent come on top. */
  outlayCents: number;
  /** Fen for a m² for a day, signed. Rounded down, it is the walk-away rent of an empty plan. */
  rentLimit(adrCents: number, occupancy: number): number;
}

export function defaultDeal(
  tier: Tier,
  { otaShare = null, ...codes }: AreaCodes & { otaShare?: number | null },
): DefaultDeal {
  const costs = costTerms({ tier, cityClass: cityClassOf(codes), brand: null, otaShare }, {});
  const target = targetOf(costs);
  return {
    rooms: costs.rooms,
    areaSqm: costs.areaSqm,
    outlayCents: outlay(costs),
    rentLimit: (adrCents, occupancy) => target.rentLimit({ adrCents, occupancy }),
  };
}
