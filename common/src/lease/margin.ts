/** The lowest ADR, and the lowest occupancy, that still meet the target if the other holds. */
import { lowestPassing } from "./search.ts";
import { targetOf } from "./target.ts";
import type { LeaseTerms, Trading } from "./terms.ts";

/** An ADR is shown to the yuan, and an occupancy to a tenth of a point. */
const SHOWN_STEP: Trading = { adrCents: 100, occupancy: 0.001 };
const HIGHEST: Trading = { adrCents: 10_000_000, occupancy: 1 };

export interface Margin {
  /** Rounded up, so that the figure that is shown is itself enough. */
  lowest: number;
  /** `none` if the plan is on target, but by less than can be shown. */
  room: "spare" | "none" | "short";
}

/** Null if no value would do: for an occupancy, not even a full hotel. */
export function marginIn(
  terms: LeaseTerms,
  yearlyRentCents: number,
  figure: keyof Trading,
): Margin | null {
  const target = targetOf(terms);
  const { adrCents, occupancy } = terms;
  const isEnough = (value: number): boolean =>
    target.isMet({ adrCents, occupancy, [figure]: value }, yearlyRentCents);
  const exact = lowestPassing(0, HIGHEST[figure], isEnough);
  if (exact === null) return null;
  const step = SHOWN_STEP[figure];
  const [needed, shown] = [Math.ceil(exact / step), Math.round(terms[figure] / step)];
  if (!isEnough(terms[figure])) return { lowest: needed * step, room: "short" };
  return { lowest: needed * step, room: needed < shown ? "spare" : "none" };
}
