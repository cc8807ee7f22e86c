/** Everything that the readings of an address may mean. */
import type { City, Geography } from "../geography.ts";
import type { Directory, Listing } from "./directory.ts";
import { gazetteerOf, liesIn, type Area } from "./gazetteer.ts";
import { FIT, fitOf, type Fit } from "./name-index.ts";
import type { Reading } from "./read-address.ts";

export const MAX_MATCHES = 10;

export interface RowCandidate {
  table: Listing["table"];
  id: number;
  city: City;
  fit: Fit;
  /** The address goes on after this name, so the row only marks its neighbourhood. */
  nearby?: boolean;
}

export type Candidate = RowCandidate | { area: Area; city: City; fit: Fit };

export interface Sources {
  geography: Geography;
  directory: Directory;
}

const LONGEST_NAME = 20;

function rowsNamed(
  { geography, directory }: Sources,
  query: string,
  scope: Area | null,
): RowCandidate[] {
  const districtCode = Number(scope?.district?.code);
  const isLatin = /^[a-z]{3}/.test(query);
  return geography.cities
    .filter((city) => liesIn({ city, district: scope?.district ?? null }, scope))
    .flatMap((city) =>
      (directory.get(city.code) ?? []).flatMap(
        ({ table, ids, districtCodes, names, spellings }) => {
          const inScope = (line: number): boolean =>
            !districtCode || districtCodes[line] === districtCode;
          return (isLatin ? [names, spellings()] : [names])
            .flatMap((index) => index.find(query, MAX_MATCHES, inScope))
            .map(({ line, fit }) => ({ table, id: ids[line], city, fit }));
        },
      ),
    );
}

function areasNamed({ geography }: Sources, query: string, scope: Area | null): Candidate[] {
  const found: Candidate[] = [];
  for (const area of gazetteerOf(geography).areas) {
    if (!liesIn(area, scope) || !area.keys.some((key) => key.includes(query))) continue;
    const [fit] = area.keys.flatMap((key) => fitOf(key, query) ?? []).sort();
    found.push({ area, city: area.city, fit });
  }
  return found;
}

/** What a reading names with nothing left over. `home` bounds one that names no area. */
export function wholeMatches(
  sources: Sources,
  { path, rest }: Reading,
  home: Area | null,
): Candidate[] {
  const area = path.at(-1);
  if (area && !rest) return [{ area, city: area.city, fit: FIT.exact }];
  // A last character is more likely the end of the area's name than a name of its own.
  if (area && rest.length < 2) return [];
  return [...areasNamed(sources, rest, area ?? home), ...rowsNamed(sources, rest, area ?? home)];
}

/** The building that ends a street address, or else the place that its street is named after. */
export function partialMatches(sources: Sources, rest: string, scope: Area): Candidate[] {
  const named = (part: string): RowCandidate[] =>
    rowsNamed(sources, part, scope).filter(({ fit }) => fit === FIT.exact);
  const longest = Math.min(LONGEST_NAME, rest.length - 1);
  const lengths = Array.from({ length: Math.max(0, longest - 2) }, (_, index) => longest - index);
  return [
    ...lengths.flatMap((length) => named(rest.slice(-length))),
    ...lengths
      .flatMap((length) => named(rest.slice(0, length)))
      .map((row) => ({ ...row, fit: FIT.prefix, nearby: true })),
  ];
}
