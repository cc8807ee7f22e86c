const HALVINGS = 100;

/**
 * The yearly internal rate of return of monthly flows that start with an outlay. Null if they
 * lose money and are still losing at the end, since then no single rate describes them.
 */
export function yearlyIrr(flows: readonly number[]): number | null {
  // The value at the last month has the sign of the net present value, and needs no division.
  const endValue = (growth: number): number => flows.reduce((sum, flow) => sum * growth + flow, 0);

  const gains = endValue(1) >= 0;
  if (flows[0] >= 0 || (!gains && endValue(0) <= 0)) return null;

  let [low, high] = gains ? [1, 1 + Math.max(...flows) / -flows[0]] : [0, 1];
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (low + high) / 2;
    if (endValue(middle) >= 0) low = middle;
    else high = middle;
  }
  return low ** 12 - 1;
}
