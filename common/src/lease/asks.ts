/** What to ask the other side for. */
import { bisector, range } from "d3-array";
import { MAX_RENT_FREE_MONTHS } from "../report/index.ts";
import type { Asks } from "./appraisal.schema.ts";
import { targetOf } from "./target.ts";
import type { LeaseTerms } from "./terms.ts";

function fewestFreeMonths(terms: LeaseTerms, yearlyRentCents: number): number | null {
  const isEnough = (rentFreeMonths: number): boolean =>
    targetOf({ ...terms, rentFreeMonths }).isMet(terms, yearlyRentCents);
  const choices = range(MAX_RENT_FREE_MONTHS + 1);
  return choices[bisector(isEnough).left(choices, true)] ?? null;
}

/** The changes that would each meet the target. Null if it is met already. */
export function asksFor(
  terms: LeaseTerms,
  yearlyRentCents: number,
  takeover: boolean,
): Asks | null {
  const target = targetOf(terms);
  if (target.isMet(terms, yearlyRentCents)) return null;
  const shortfall = -(target.spareCash(terms, yearlyRentCents) ?? -Infinity);
  const contribution = terms.contributionCents + Math.ceil(shortfall);
  const works = takeover ? terms.refitCents : terms.upfrontCents;
  return {
    rentCents: target.highestRent(terms),
    rentFreeMonths: fewestFreeMonths(terms, yearlyRentCents),
    // No landlord pays more towards the works than they cost.
    contributionCents: contribution <= works ? contribution : null,
    priceCents: takeover ? target.highestPrice(terms, yearlyRentCents) : null,
  };
}
