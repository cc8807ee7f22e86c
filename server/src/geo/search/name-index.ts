/**
 * Substring search over many names. They are kept as one string, a line for each thing and a tab
 * between its names, because one `indexOf` over that is far quicker than a loop or a table scan.
 */

/** How well a query fits a name. Lower is better. */
export const FIT = { exact: 0, prefix: 1, substring: 2 } as const;
export type Fit = (typeof FIT)[keyof typeof FIT];

const foldLines = (text: string): string =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}\n\t]+/gu, "");

/** Drops what people write in many ways: case, width, accents, spaces and punctuation. */
export const fold = (text: string): string => foldLines(text).replace(/[\n\t]/g, "");

export function fitOf(name: string, query: string): Fit | undefined {
  const at = name.indexOf(query);
  if (at !== 0) return at > 0 ? FIT.substring : undefined;
  return name === query ? FIT.exact : FIT.prefix;
}

export interface Hit {
  line: number;
  fit: Fit;
}

export class NameIndex {
  private readonly text: string;

  constructor(lines: string) {
    this.text = `\n${foldLines(lines)}\n`;
  }

  private fitAt(at: number, length: number): Fit {
    if (this.text[at - 1] > "\n") return FIT.substring;
    return this.text[at + length] > "\n" ? FIT.prefix : FIT.exact;
  }

  /** The first `limit` accepted lines of each fit. `query` is folded and not empty. */
  find(query: string, limit: number, accept: (line: number) => boolean): Hit[] {
    const { text } = this;
    const hits: Hit[] = [];
    const counts = [0, 0, 0];
    let [line, lineEnd] = [-1, 0];
    for (let at = text.indexOf(query); at >= 0; at = text.indexOf(query, at + query.length)) {
      const fit = this.fitAt(at, query.length);
      if (counts[fit] === limit) continue;
      for (; lineEnd < at; line++) lineEnd = text.indexOf("\n", lineEnd + 1);
      if (!accept(line)) continue;
      counts[fit]++;
      hits.push({ line, fit });
    }
    return hits;
  }
}
