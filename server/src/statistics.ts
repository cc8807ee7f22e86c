import quickselect from "quickselect";

/** The value at a rank from 0, interpolated if the rank is fractional. Reorders `values`. */
export function valueAt(values: number[], position: number): number {
  const below = Math.floor(position);
  quickselect(values, below);
  if (below === position) return values[below];
  let above = Infinity;
  for (let at = below + 1; at < values.length; at++) if (values[at] < above) above = values[at];
  return values[below] + (above - values[below]) * (position - below);
}

/** Reorders `values`, which must not be empty. */
export const quantile = (values: number[], fraction: number): number =>
  valueAt(values, (values.length - 1) * fraction);

export const median = (values: number[]): number => quantile(values, 0.5);

export function groupBy<Item, Key>(items: Item[], keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function sumBy<Item>(items: Item[], pick: (item: Item) => number): number {
  let total = 0;
  for (const item of items) total += pick(item);
  return total;
}

export const sum = (values: number[]): number => sumBy(values, (value) => value);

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
