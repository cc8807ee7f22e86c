/** The share of the forecast's spread in which a deal meets its target. */
import { lowestPassing } from "./search.ts";
import { targetOf } from "./target.ts";
import type { LeaseTerms, Trading } from "./terms.ts";

/** Under the first a deal is one to walk away from, and over the second one to sign. */
export const CHANCES = { poor: 0.3, good: 0.7 };

/** Seven outcomes in ten lie above this many standard deviations from the median. */
const CAUTIOUS_DEVIATIONS = -0.5244;
const WIDEST_DEVIATIONS = 5;

/** Half of a change in revenue per room comes from occupancy, until the hotel is full. */
function shifted({ adrCents, occupancy }: Trading, logChange: number): Trading {
  const fuller = Math.min(Math.exp(logChange / 2), 1 / occupancy);
  return { occupancy: occupancy * fuller, adrCents: (adrCents * Math.exp(logChange)) / fuller };
}

/** The trading that the hotel beats seven times in ten. The opening offer rests on it. */
export const cautious = (terms: LeaseTerms, spread: number): LeaseTerms => ({
  ...terms,
  ...shifted(terms, CAUTIOUS_DEVIATIONS * spread),
});

/** The share of a normal distribution above `deviations`, by its power series. */
function shareAbove(deviations: number): number {
  let [total, term] = [0, deviations];
  for (let odd = 3; Math.abs(term) > 1e-12; odd += 2) {
    total += term;
    term *= deviations ** 2 / odd;
  }
  return 0.5 - (total * Math.exp(-(deviations ** 2) / 2)) / Math.sqrt(2 * Math.PI);
}

/** `spread` is the standard deviation of the log of revenue per room. */
export function chanceOf(terms: LeaseTerms, yearlyRentCents: number, spread: number): number {
  const target = targetOf(terms);
  const needed = lowestPassing(-WIDEST_DEVIATIONS, WIDEST_DEVIATIONS, (deviations) =>
    target.isMet(shifted(terms, deviations * spread), yearlyRentCents),
  );
  return needed === null ? 0 : Math.round(shareAbove(needed) * 1e4) / 1e4;
}
