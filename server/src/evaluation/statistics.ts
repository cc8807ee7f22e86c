import quickselect from "quickselect";

const ascending = (a: number, b: number): number => a - b;

/** Interpolates linearly between neighbours. Reorders `values`, which must not be empty. */
export function quantile(values: Float64Array, fraction: number): number {
  const position = (values.length - 1) * fraction;
  const below = Math.floor(position);
  quickselect(values as unknown as number[], below, 0, values.length - 1, ascending);
  if (below === position) return values[below];
  let above = Infinity;
  for (let at = below + 1; at < values.length; at++) above = Math.min(above, values[at]);
  return values[below] + (above - values[below]) * (position - below);
}

export const median = (values: Float64Array): number => quantile(values, 0.5);

/** What `pick` gives for the items that have it. */
export function knownValues<Item>(
  items: Item[],
  pick: (item: Item, at: number) => number | null,
): Float64Array {
  const values = new Float64Array(items.length);
  let count = 0;
  for (let at = 0; at < items.length; at++) {
    const value = pick(items[at], at);
    if (value !== null) values[count++] = value;
  }
  return values.subarray(0, count);
}

export function sum(values: ArrayLike<number>): number {
  let total = 0;
  for (let at = 0; at < values.length; at++) total += values[at];
  return total;
}

export function countWhere<Item>(items: Item[], test: (item: Item) => boolean): number {
  let count = 0;
  for (const item of items) if (test(item)) count++;
  return count;
}

export function addTo<Key>(totals: Map<Key, number>, key: Key, amount: number): void {
  totals.set(key, (totals.get(key) ?? 0) + amount);
}

/** Largest first; ties by key, so that the order of rows never shows. */
export const ranked = (totals: Map<string, number>): [string, number][] =>
  [...totals].sort(([keyA, a], [keyB, b]) => b - a || (keyA < keyB ? -1 : 1));
