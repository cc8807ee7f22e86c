/** The walk-away rent as it is shown. People sign at this figure, so it is never rounded up. */
import { dailyRentPerSqm, exactYearlyLimit, yearlyRent } from "./cash.ts";
import type { LeaseTerms } from "./terms.ts";

const HUNDRED_YUAN = 10_000;
/** A smaller gap would be shown as 0.0%. */
const SMALLEST_GAP = 0.0005;

/** Whole fen for a square metre for a day. Every other form of the limit follows from this one. */
export function walkAwayRent(terms: LeaseTerms): number | null {
  const exact = exactYearlyLimit(terms);
  return exact === null ? null : Math.floor(dailyRentPerSqm(exact, terms.areaSqm));
}

export function walkAwayYearlyRent(terms: LeaseTerms): number | null {
  const cents = walkAwayRent(terms);
  return cents === null ? null : yearlyRent({ cents, per: "sqmDay" }, terms.areaSqm);
}

/** In whole hundreds of yuan. */
export function walkAwayMonthlyRent(terms: LeaseTerms): number | null {
  const yearly = walkAwayYearlyRent(terms);
  return yearly === null ? null : Math.floor(yearly / 12 / HUNDRED_YUAN) * HUNDRED_YUAN;
}

export interface RentStanding {
  /** It meets the target. */
  bearable: boolean;
  /** How far it is from the limit, as a share of it. Null if the two are level. */
  gap: number | null;
}

/** Null if there is no limit, or one of nothing, to set the rent against. */
export function rentStanding(terms: LeaseTerms, yearlyRentCents: number): RentStanding | null {
  const [limit, exact] = [walkAwayYearlyRent(terms), exactYearlyLimit(terms)];
  if (!limit || !exact) return null;
  const bearable = yearlyRentCents <= Math.max(limit, exact);
  // A rent within the part of a fen that was rounded off still pays back, and is not over.
  const gap = bearable ? 1 - yearlyRentCents / limit : yearlyRentCents / limit - 1;
  return { bearable, gap: gap < SMALLEST_GAP ? null : gap };
}
