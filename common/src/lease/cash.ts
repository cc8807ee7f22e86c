/** A lease month by month, before income tax, deposits and loans. A month is a twelfth of 365 days. */
import { DAYS_A_YEAR } from "./rent.ts";
import type { CostTerms, LeaseTerms } from "./terms.ts";

/** What the investor spends at signing, and must earn back. */
export const outlay = (costs: CostTerms): number =>
  costs.upfrontCents + costs.refitCents - costs.contributionCents;

/** The month by which the money must be back: the target, unless the lease ends sooner. */
export const targetMonth = (costs: CostTerms): number =>
  Math.min(costs.leaseMonths, Math.round(12 * costs.paybackYears));

export const yearlyNights = (terms: LeaseTerms): number =>
  DAYS_A_YEAR * terms.rooms * terms.occupancy;

export const yearlyRevenue = (terms: LeaseTerms): number =>
  yearlyNights(terms) * terms.adrCents * (1 + terms.otherIncomeShare);

/** What is kept of each fen of ADR, with other income and after fees and VAT. */
export const keptShare = (costs: CostTerms): number =>
  (1 + costs.otherIncomeShare) * (1 - costs.revenueShare - costs.vatShare);

/** What one more night sold leaves after fees, VAT and its own cost. */
export const nightMargin = (terms: LeaseTerms): number =>
  terms.adrCents * keptShare(terms) - terms.costPerNightCents;

/** A settled year's earnings before rent, at the first year's prices. */
export const yearlyEarnings = (terms: LeaseTerms): number =>
  yearlyNights(terms) * nightMargin(terms) - terms.yearlyFixedCostCents;

/** How one month differs from a settled month of the first year. Each is a multiple of it. */
type MonthLevels = Record<"nights" | "adr" | "costs" | "rent", number>;

/** Rent rises and growth are counted from signing, and the ramp-up from opening. */
export function levelsAfter(elapsed: number, costs: CostTerms): MonthLevels {
  const monthsOpen = elapsed - costs.worksMonths;
  const years = Math.floor(elapsed / 12);
  const rises = Math.floor(elapsed / costs.rentRiseEveryMonths);
  return {
    nights: monthsOpen < 0 ? 0 : Math.min(1, costs.rampStart + costs.rampStep * monthsOpen),
    adr: (1 + costs.adrGrowth) ** years,
    costs: monthsOpen < 0 ? 0 : (1 + costs.costGrowth) ** years,
    rent: elapsed < costs.rentFreeMonths ? 0 : (1 + costs.rentRise) ** rises,
  };
}

export interface LeaseMonth {
  revenue: number;
  /** Franchise fees, commission and the renewal reserve. */
  fees: number;
  vat: number;
  /** Fixed costs, and those of the nights sold. */
  running: number;
  rent: number;
  /** Revenue less all of the above. */
  cash: number;
}

/** Months 1 to the lease's last. */
export function schedule(terms: LeaseTerms, yearlyRentCents: number): LeaseMonth[] {
  return Array.from({ length: terms.leaseMonths }, (_, elapsed) => {
    const level = levelsAfter(elapsed, terms);
    const nights = (yearlyNights(terms) * level.nights) / 12;
    const revenue = (yearlyRevenue(terms) * level.nights * level.adr) / 12;
    const [fees, vat] = [revenue * terms.revenueShare, revenue * terms.vatShare];
    const running =
      (nights * terms.costPerNightCents + terms.yearlyFixedCostCents / 12) * level.costs;
    const rent = (yearlyRentCents * level.rent) / 12;
    return { revenue, fees, vat, running, rent, cash: revenue - fees - vat - running - rent };
  });
}

export function runningTotal(flows: number[]): number[] {
  let total = 0;
  return flows.map((flow) => (total += flow));
}

/** Cumulative cash at the end of each month, from month 0, when the outlay is paid. */
export const cashCurve = (terms: LeaseTerms, yearlyRentCents: number): number[] =>
  runningTotal([-outlay(terms), ...schedule(terms, yearlyRentCents).map(({ cash }) => cash)]);

/**
 * The first month open that ends with the money back, or null if none does. Money that is back
 * during the rent-free time and gone again by the target was not back.
 */
export function paybackMonth(terms: LeaseTerms, yearlyRentCents: number): number | null {
  const isBack = cashCurve(terms, yearlyRentCents).map(
    (cash, month) => month > terms.worksMonths && Math.round(cash) >= 0,
  );
  const month = isBack.indexOf(true, isBack.lastIndexOf(false, targetMonth(terms)));
  return month < 0 ? null : month;
}
