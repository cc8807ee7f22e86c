/**
 * Cash at the target month is linear in the rent, the outlay, ADR and occupancy. So the months are
 * added up once, and each question about the target then takes a few multiplications.
 */
import { keptShare, levelsAfter, outlay, targetMonth } from "./cash.ts";
import { dailyRentPerSqm, DAYS_A_YEAR, floorTo } from "./rent.ts";
import type { CostTerms, Trading } from "./terms.ts";

/**
 * A deal meets its target if the money is back by then, and a settled year earns its rent. Without
 * the second rule, a long rent-free time would justify a rent that the hotel could never pay.
 */
export interface Target {
  /** Cash in hand at the target, negative if short. Null if no smaller outlay would meet it. */
  spareCash(trading: Trading, yearlyRentCents: number): number | null;
  isMet(trading: Trading, yearlyRentCents: number): boolean;
  /** Fen for a m² for a day, unrounded, and negative if even no rent is too much. */
  rentLimit(trading: Trading): number;
  /** The same in whole fen. People sign at this figure, so it is never rounded up. */
  highestRent(trading: Trading): number | null;
  /** The most that `upfrontCents` could be. Null if even nothing is too much. */
  highestPrice(trading: Trading, yearlyRentCents: number): number | null;
}

export function targetOf(costs: CostTerms): Target {
  // Each is a number of settled first years' worth.
  const years = { revenue: 0, nightCosts: 0, fixedCosts: 0, rent: 0 };
  for (let elapsed = 0; elapsed < targetMonth(costs); elapsed++) {
    const level = levelsAfter(elapsed, costs);
    years.revenue += (level.nights * level.adr) / 12;
    years.nightCosts += (level.nights * level.costs) / 12;
    years.fixedCosts += level.costs / 12;
    years.rent += level.rent / 12;
  }
  const { costPerNightCents, yearlyFixedCostCents, areaSqm } = costs;
  const [roomNights, kept, spent] = [DAYS_A_YEAR * costs.rooms, keptShare(costs), outlay(costs)];
  const opensInTime = targetMonth(costs) > costs.worksMonths;

  const settledEarnings = ({ adrCents, occupancy }: Trading): number =>
    roomNights * occupancy * (adrCents * kept - costPerNightCents) - yearlyFixedCostCents;

  function spareBeforeRent({ adrCents, occupancy }: Trading): number {
    const margin = adrCents * kept * years.revenue - costPerNightCents * years.nightCosts;
    return roomNights * occupancy * margin - yearlyFixedCostCents * years.fixedCosts - spent;
  }

  const spareCash: Target["spareCash"] = (trading, rent) =>
    opensInTime && Math.round(settledEarnings(trading) - rent) >= 0
      ? spareBeforeRent(trading) - rent * years.rent
      : null;

  const rentLimit = (trading: Trading): number =>
    dailyRentPerSqm(
      Math.min(spareBeforeRent(trading) / years.rent, settledEarnings(trading)),
      areaSqm,
    );

  return {
    spareCash,
    rentLimit,
    isMet: (trading, rent) => Math.round(spareCash(trading, rent) ?? -1) >= 0,
    highestRent(trading) {
      const limit = rentLimit(trading);
      return opensInTime && limit > 0 ? floorTo(limit) : null;
    },
    highestPrice(trading, rent) {
      const price = (spareCash(trading, rent) ?? -Infinity) + costs.upfrontCents;
      return price > 0 ? floorTo(price) : null;
    },
  };
}
