/** Everything that the readings of an address may mean. */
import type { City } from "../geo/geography.ts";
import { LISTED_TABLES, type Directory, type ListedTable } from "./directory.ts";
import { liesIn, type Area, type Gazetteer } from "./gazetteer.ts";
import { FIT, searchFor, type Fit } from "./name-index.ts";
import { stationSpellings } from "./other-names.ts";
import type { Reading } from "./read-address.ts";

export const MAX_MATCHES = 10;

export interface RowCandidate {
  table: ListedTable;
  id: number;
  city: City;
  fit: Fit;
  /** The row isn't what was asked for, and only marks its neighbourhood. */
  nearby?: boolean;
}

export type Candidate = RowCandidate | { area: Area; city: City; fit: Fit };

export interface Sources {
  /** The likeliest first. */
  cities: City[];
  gazetteer: Gazetteer;
  directory: Directory;
}

const LONGEST_NAME = 20;
/** Without one of these, a hotel that has the words in its name only mentions the place. */
const MEANS_A_HOTEL = /店|宾馆|旅馆|旅舍|客栈|民宿|公寓|hotel|inn$|\d号/;

function rowsNamed(
  { cities, directory }: Sources,
  query: string,
  scope: Area | null,
): RowCandidate[] {
  const district = scope?.district ?? null;
  const inScope = cities.filter((city) => liesIn({ city, district }, scope));
  const isLatin = /^[a-z]{3}/.test(query);
  return LISTED_TABLES.flatMap((table) => {
    const [inNames, inSpellings] = [searchFor(query, MAX_MATCHES), searchFor(query, MAX_MATCHES)];
    const mayOnlyMention = table === "hotel" && !MEANS_A_HOTEL.test(query);
    return inScope.flatMap((city) => {
      const listing = directory.get(city.code)?.[table];
      if (!listing) return [];
      const { ids, districtCodes, names, spellings } = listing;
      const accept = (line: number): boolean =>
        !district || districtCodes[line] === Number(district.code);
      return [...inNames(names, accept), ...(isLatin ? inSpellings(spellings(), accept) : [])].map(
        ({ line, fit }) => ({
          table,
          id: ids[line],
          city,
          fit,
          nearby: mayOnlyMention && fit !== FIT.exact,
        }),
      );
    });
  });
}

function areasNamed({ gazetteer }: Sources, query: string, scope: Area | null): Candidate[] {
  const { areas, names } = gazetteer;
  const hits = searchFor(query, Infinity)(names, (line) => liesIn(areas[line], scope));
  return hits.map(({ line, fit }) => ({ area: areas[line], city: areas[line].city, fit }));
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
  const names = stationSpellings(rest).filter((name) => !area || name.length > 1);
  return names.flatMap((name) =>
    [...areasNamed(sources, name, area ?? home), ...rowsNamed(sources, name, area ?? home)].filter(
      ({ fit }) => name === rest || fit === FIT.exact,
    ),
  );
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
