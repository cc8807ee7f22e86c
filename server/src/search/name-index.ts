/**
 * Substring search over many names. They are kept as one string, a line for each thing and a tab on
 * either side of each name, because one `indexOf` over that is far quicker than a loop or a table scan.
 */

/** How well a query fits a name. Lower is better. */
export const FIT = { exact: 0, prefix: 1, substring: 2 } as const;
export type Fit = (typeof FIT)[keyof typeof FIT];

export interface Hit {
  line: number;
  fit: Fit;
}

/** Folded lines of names. */
export type NameIndex = string;

export const indexNames = (lines: string): NameIndex =>
  // Normalising is slow, so it is kept from the characters that it would leave as they are.
  lines.replace(/[^\u4e00-\u9fa5a-z\d\n\t]+/g, (run) =>
    run
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[^\p{L}\p{N}]+/gu, ""),
  );

/** Drops what people write in many ways: case, width, accents, spaces and punctuation. */
export const fold = (text: string): string => indexNames(text).replace(/[\n\t]/g, "");

function fitAt(index: NameIndex, at: number, length: number): Fit {
  if (index[at - 1] !== "\t") return FIT.substring;
  return index[at + length] === "\t" ? FIT.exact : FIT.prefix;
}

/**
 * Looks for a folded `query` in one index after another. Once it has found `limit` lines of a fit,
 * it looks only for better ones, so that a common word costs little more than a rare one.
 */
export function searchFor(
  query: string,
  limit: number,
): (index: NameIndex, accept: (line: number) => boolean) => Hit[] {
  const needles = [`\t${query}\t`, `\t${query}`, query];
  const counts = [0, 0, 0];
  let wanted: number = FIT.substring;
  return (index, accept) => {
    const hits: Hit[] = [];
    for (let from = 0, line = -1, lineEnd = -1; wanted >= FIT.exact;) {
      const found = index.indexOf(needles[wanted], from);
      if (found < 0) break;
      const at = wanted === FIT.substring ? found : found + 1;
      from = at + query.length;
      for (; lineEnd < at; line++) lineEnd = index.indexOf("\n", lineEnd + 1);
      const fit = fitAt(index, at, query.length);
      const last = hits.at(-1);
      if ((last?.line === line && last.fit <= fit) || !accept(line)) continue;
      hits.push({ line, fit });
      if (++counts[fit] === limit) wanted = fit - 1;
    }
    return hits;
  };
}
