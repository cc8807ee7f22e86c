/** Texts stored as numbers, so that adding up by text needs no hashing. */
import { addTo } from "../../statistics.ts";

export interface Categories {
  names: string[];
  /** For each row, a position in `names`, or -1. */
  codes: Int32Array;
}

export function categorise(texts: (string | null)[]): Categories {
  const names = [...new Set(texts)].filter((name) => name !== null);
  const codeOf = new Map<string | null, number>(names.map((name, code) => [name, code]));
  return { names, codes: new Int32Array(texts.map((text) => codeOf.get(text) ?? -1)) };
}

/** Adds each of `rows` to its name's total: its weight if that is known, or with no weights 1. */
export function addByCategory(
  totals: Map<string, number>,
  { names, codes }: Categories,
  rows: ArrayLike<number>,
  weights?: Int32Array | Float64Array,
): void {
  const byCode = new Float64Array(names.length);
  for (let at = 0; at < rows.length; at++) {
    const code = codes[rows[at]];
    if (code >= 0) byCode[code] += weights ? Math.max(0, weights[rows[at]]) : 1;
  }
  byCode.forEach((total, code) => total > 0 && addTo(totals, names[code], total));
}
