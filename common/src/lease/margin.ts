/** The lowest ADR, and the lowest occupancy, that still pay back on time if the other holds. */
import { cashCurve, targetMonth } from "./cash.ts";
import type { LeaseTerms } from "./terms.ts";

type Lever = "adrCents" | "occupancy";

/** An ADR is shown to the yuan, and an occupancy to a tenth of a point. */
const SHOWN_STEP: Record<Lever, number> = { adrCents: 100, occupancy: 0.001 };

/** Cash at the target month is linear in either term, so two points give its zero. */
export function lowestOnTarget(
  terms: LeaseTerms,
  yearlyRentCents: number,
  lever: Lever,
): number | null {
  const probe = lever === "adrCents" ? 100_000 : 1;
  const [atZero, atProbe] = [0, probe].map(
    (value) => cashCurve({ ...terms, [lever]: value }, yearlyRentCents)[targetMonth(terms)],
  );
  return atProbe > atZero ? (probe * -atZero) / (atProbe - atZero) : null;
}

export interface Margin {
  /** Rounded up, so that the figure that is shown is itself enough. */
  lowest: number;
  /** `none` if the plan is on target, but by less than can be shown. */
  room: "spare" | "none" | "short";
}

/** Null if no value would do: for an occupancy, not even a full hotel. */
export function marginIn(terms: LeaseTerms, yearlyRentCents: number, lever: Lever): Margin | null {
  const exact = lowestOnTarget(terms, yearlyRentCents, lever);
  if (exact === null || (lever === "occupancy" && exact > 1)) return null;
  const step = SHOWN_STEP[lever];
  const [needed, shown] = [Math.ceil(exact / step), Math.round(terms[lever] / step)];
  if (exact > terms[lever]) return { lowest: needed * step, room: "short" };
  return { lowest: needed * step, room: needed < shown ? "spare" : "none" };
}
