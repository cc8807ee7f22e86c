/** A limit is shown with no more digits than its evidence earns. */
import type { Appraisal } from "./appraise.ts";
import { floorTo } from "./rent.ts";

export type Deal = Pick<Appraisal, "answer" | "plan" | "costs">;

/** The answer rests on an occupancy that nobody measured or chose. */
export const isRough = ({ answer, plan }: Deal): boolean =>
  answer.occupancyAssumed && plan.occupancy === undefined;

/** A rent in fen for a m² for a day, rounded down: to ten fen if the answer is rough. */
export const shownRent = (cents: number, deal: Deal): number =>
  floorTo(cents, isRough(deal) && cents >= 10 ? 10 : 1);

/** A sum rounded down to three digits, or two if the answer is rough, and at least to the yuan. */
export function shownSum(cents: number, deal: Deal): number {
  const dropped = Math.floor(Math.log10(Math.abs(cents))) - (isRough(deal) ? 1 : 2);
  return floorTo(cents, Math.max(100, 10 ** dropped));
}
