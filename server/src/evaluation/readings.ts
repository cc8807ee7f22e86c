/** The rules for when a figure is shown and when it is a blank, which every indicator shares. */
import {
  blank,
  numberIn,
  type AreaIndicatorId,
  type Reading,
  type Series,
  type TierIndicatorId,
} from "@hotel-invest/common/report";
import { median } from "../statistics.ts";
import type { NumberColumn } from "./sets/columns.ts";
import type { HotelSet, Sum } from "./sets/hotel-set.ts";

export type Readings<Id extends AreaIndicatorId | TierIndicatorId> = Record<Id, Reading>;

export const MIN_FOR_MEDIAN = 3;
const MIN_FOR_QUANTILE = 5;
const MIN_KNOWN_SHARE = 0.7;

export const mostlyKnown = (known: number, all: number): boolean =>
  known >= all * MIN_KNOWN_SHARE - 1e-9;

export const tooFew = (n: number): Reading => blank(n === 0 ? "no_data" : "small_sample", n);

/** A ratio with nothing to divide by is a blank. */
export function measured(value: number | Series, n: number, of = n): Reading {
  if (typeof value === "number" && !Number.isFinite(value)) return blank("no_data", n);
  return of > n ? { value, n, of, basis: "observed" } : { value, n, basis: "observed" };
}

export const counted = (count: number): Reading => measured(count, count);

export const estimatedIf = (isEstimate: boolean, reading: Reading): Reading =>
  isEstimate && reading.value !== null ? { ...reading, basis: "estimated" } : reading;

export function quantileIn(hotels: HotelSet, column: NumberColumn, fraction: number): Reading {
  const { value, n } = hotels.quantile(column, fraction);
  return n < (fraction === 0.5 ? MIN_FOR_MEDIAN : MIN_FOR_QUANTILE)
    ? tooFew(n)
    : measured(value, n);
}

export const medianIn = (hotels: HotelSet, column: NumberColumn): Reading =>
  quantileIn(hotels, column, 0.5);

export function medianOf<Item>(items: Item[], pick: (item: Item) => number | null): Reading {
  const values = items.map(pick).filter((value) => value !== null);
  const n = values.length;
  return n < MIN_FOR_MEDIAN ? tooFew(n) : measured(median(values), n);
}

/** `imported` says whether a sum over no items is truly 0. */
export function summed({ total, known }: Sum, all: number, imported: boolean): Reading {
  if (!imported && known === 0) return blank("no_data");
  return mostlyKnown(known, all) ? measured(total, known, all) : tooFew(known);
}

export const sumIn = (hotels: HotelSet, column: NumberColumn, imported: boolean): Reading =>
  summed(hotels.sum(column), hotels.size, imported);

export function sumOf<Item>(
  items: Item[],
  pick: (item: Item) => number | null,
  imported: boolean,
): Reading {
  const sum = { total: 0, known: 0 };
  for (const item of items) {
    const value = pick(item);
    if (value === null) continue;
    sum.known++;
    sum.total += value;
  }
  return summed(sum, items.length, imported);
}

/** A figure worked out from others. It is blank if any of them is, and rests on the first. */
export function derived(inputs: Reading[], formula: (...values: number[]) => number): Reading {
  const missing = inputs.find(({ value }) => value === null);
  if (missing) return missing;
  const value = formula(...(inputs.map(numberIn) as number[]));
  if (!Number.isFinite(value)) return blank("no_data");
  const isEstimate = inputs.some(({ basis }) => basis === "estimated");
  return estimatedIf(isEstimate, { ...inputs[0], value });
}

export const ratio = (above: Reading, below: Reading): Reading =>
  derived([above, below], (a, b) => a / b);

export const premium = (above: Reading, below: Reading): Reading =>
  derived([above, below], (a, b) => a / b - 1);

export const sharesOf = (totals: [string, number][], whole: number): Series =>
  totals.map(([key, amount]) => ({ key, value: amount / whole }));

/** One key of a mix, as a figure of its own. */
export function partOf(mix: Reading, key: string): Reading {
  if (!Array.isArray(mix.value)) return mix;
  return { ...mix, value: mix.value.find((part) => part.key === key)?.value ?? 0 };
}

export const allOf = <Id extends string>(
  ids: readonly Id[],
  reading: Reading,
): Record<Id, Reading> => Object.fromEntries(ids.map((id) => [id, reading])) as Record<Id, Reading>;
