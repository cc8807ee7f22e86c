/** A lease month by month, before tax and loans. A month is a twelfth of a 365-day year. */
import type { Rent } from "../report/index.ts";
import type { LeaseTerms } from "./terms.ts";

export const DAYS_A_YEAR = 365;

const yearlyNights = (terms: LeaseTerms): number => DAYS_A_YEAR * terms.rooms * terms.occupancy;

export const yearlyRevenue = (terms: LeaseTerms): number =>
  yearlyNights(terms) * terms.adrCents * (1 + terms.otherIncomeShare);

/** What one more night sold leaves after fees and its own cost. */
export const nightMargin = (terms: LeaseTerms): number =>
  terms.adrCents * (1 + terms.otherIncomeShare) * (1 - terms.revenueShare) -
  terms.costPerNightCents;

/** A year's earnings before rent, at a share of the settled occupancy. */
export const yearlyEarnings = (terms: LeaseTerms, ramp = 1): number =>
  yearlyNights(terms) * ramp * nightMargin(terms) - terms.yearlyFixedCostCents;

interface LeaseMonth {
  earnings: number;
  /** The month's rent ÷ the first year's. */
  rentShare: number;
}

/** Months 1 to the lease's last. Rent rises are counted from signing, the ramp from opening. */
function schedule(terms: LeaseTerms): LeaseMonth[] {
  return Array.from({ length: terms.leaseMonths }, (_, elapsed) => {
    const monthsOpen = elapsed - terms.rentFreeMonths;
    if (monthsOpen < 0) return { earnings: 0, rentShare: 0 };
    const ramp = Math.min(1, terms.rampStart + terms.rampStep * monthsOpen);
    const rises = Math.floor(elapsed / terms.rentRiseEveryMonths);
    return {
      earnings: yearlyEarnings(terms, ramp) / 12,
      rentShare: (1 + terms.rentRise) ** rises / 12,
    };
  });
}

/** Each month's cash, from month 0, when the upfront cost is paid. */
export function cashFlows(terms: LeaseTerms, yearlyRentCents: number): number[] {
  const months = schedule(terms).map((month) => month.earnings - month.rentShare * yearlyRentCents);
  return [-terms.upfrontCents, ...months];
}

/** Cumulative cash at the end of each month, from month 0. */
export function cashCurve(terms: LeaseTerms, yearlyRentCents: number): number[] {
  let total = 0;
  return cashFlows(terms, yearlyRentCents).map((flow) => (total += flow));
}

/** The first operating month that ends with the money back, or null if none does. */
export function paybackMonth(terms: LeaseTerms, yearlyRentCents: number): number | null {
  const month = cashCurve(terms, yearlyRentCents).findIndex(
    (cash, index) => index > terms.rentFreeMonths && Math.round(cash) >= 0,
  );
  return month < 0 ? null : month;
}

/** The month by which the money must be back: the target, unless the lease ends sooner. */
export const targetMonth = (terms: LeaseTerms): number =>
  Math.min(terms.leaseMonths, Math.round(12 * terms.paybackYears));

/**
 * The first-year rent that pays back just by the target month, or null if no rent does. Cumulative
 * cash is linear in the rent, so no search is needed. What is shown comes from limit.ts.
 */
export function exactYearlyLimit(terms: LeaseTerms): number | null {
  let [spare, rentYears] = [-terms.upfrontCents, 0];
  for (const month of schedule(terms).slice(0, targetMonth(terms))) {
    spare += month.earnings;
    rentYears += month.rentShare;
  }
  return spare > 0 && rentYears > 0 ? spare / rentYears : null;
}

/** A yearly rent as leases are quoted in China: fen for a square metre for a day. */
export const dailyRentPerSqm = (yearlyRentCents: number, areaSqm: number): number =>
  yearlyRentCents / DAYS_A_YEAR / areaSqm;

const quotesAYear = (per: Rent["per"], areaSqm: number): number =>
  ({ year: 1, month: 12, sqmDay: DAYS_A_YEAR * areaSqm })[per];

export const yearlyRent = ({ cents, per }: Rent, areaSqm: number): number =>
  cents * quotesAYear(per, areaSqm);

/** To the fen by the square metre, else to the yuan. */
export function rentAsQuoted(yearlyRentCents: number, per: Rent["per"], areaSqm: number): number {
  const step = per === "sqmDay" ? 1 : 100;
  return Math.round(yearlyRentCents / quotesAYear(per, areaSqm) / step) * step;
}
