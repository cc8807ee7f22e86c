const HALVINGS = 60;

/** The lowest value from `low` to `high` that passes a test which every higher one passes too. */
export function lowestPassing(
  low: number,
  high: number,
  passes: (value: number) => boolean,
): number | null {
  if (!passes(high)) return null;
  for (let step = 0; step < HALVINGS; step++) {
    const middle = (low + high) / 2;
    if (passes(middle)) high = middle;
    else low = middle;
  }
  return high;
}
