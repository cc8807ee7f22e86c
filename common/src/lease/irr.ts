import { lowestPassing } from "./search.ts";

/** The yearly internal rate of return of monthly flows. Null unless they start with an outlay. */
export function yearlyIrr(flows: readonly number[]): number | null {
  if (flows[0] >= 0) return null;
  // The value at the last month has the sign of the net present value, and needs no division.
  const endValue = (growth: number): number => flows.reduce((sum, flow) => sum * growth + flow, 0);
  const [low, high] = endValue(1) >= 0 ? [1, 2 + Math.max(...flows) / -flows[0]] : [0, 1];
  const growth = lowestPassing(low, high, (tried) => endValue(tried) < 0);
  return growth === null ? null : growth ** 12 - 1;
}
