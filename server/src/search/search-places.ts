/** Place search: exact names before prefixes, then substrings; areas, then places, then hotels. */
import type { GeocodeRequest, PlaceMatch } from "@hotel-invest/common/geo";
import type { Database } from "../db/database.ts";
import type { MarketView } from "../market/market.ts";
import type { City } from "../geo/geography.ts";
import {
  MAX_MATCHES,
  partialMatches,
  wholeMatches,
  type Candidate,
  type Sources,
} from "./candidates.ts";
import { describe, pinnedMatch } from "./describe.ts";
import { directoryOf } from "./directory.ts";
import { gazetteerOf, liesIn, type Area } from "./gazetteer.ts";
import { FIT } from "./name-index.ts";
import { readAddress, type Reading } from "./read-address.ts";

/** Lower is better, and equal ranks are a tie. */
export type RankedMatch = PlaceMatch & { rank: number };

const ORDER = { province: 0, city: 0, district: 1, place: 2, town: 3, hotel: 4 };

const rankOf = (found: Candidate): number =>
  found.fit * 10 + ORDER["area" in found ? found.area.level : found.table];

/** For an address that names nothing whole: a part of it, and the area that it surely starts with. */
function fallbacks(sources: Sources, readings: Reading[], likelyCity: Area | null): Candidate[] {
  const sure = readings.filter((reading) => reading.sure);
  const shortest = Math.min(...sure.map(({ rest }) => rest.length));
  const furthest = sure.filter(({ rest }) => rest.length === shortest);
  if (furthest.length === 0) {
    return likelyCity && readings[0] ? partialMatches(sources, readings[0].rest, likelyCity) : [];
  }
  return furthest.flatMap(({ path, rest }) => {
    const area = path[path.length - 1];
    return [...partialMatches(sources, rest, area), { area, city: area.city, fit: FIT.substring }];
  });
}

/** Of equal names, the one in the bigger market is the likelier. */
const pullOf =
  (view: MarketView, likelyCity: Area | null) =>
  (city: City): number =>
    city === likelyCity?.city
      ? Number.MAX_SAFE_INTEGER
      : (view.cities.get(city.code)?.openHotels ?? 0);

function best(candidates: Candidate[], pull: (city: City) => number): Candidate[] {
  const ranked = candidates.sort((a, b) => rankOf(a) - rankOf(b) || pull(b.city) - pull(a.city));
  const distinct = new Map<unknown, Candidate>();
  for (const found of ranked) {
    const identity = "area" in found ? found.area : `${found.table} ${found.id}`;
    if (!distinct.has(identity)) distinct.set(identity, found);
    if (distinct.size === MAX_MATCHES) break;
  }
  return [...distinct.values()];
}

/** Best first; none if nothing fits. */
export async function searchPlaces(
  db: Database,
  view: MarketView,
  { address, cityCode, near }: GeocodeRequest,
): Promise<RankedMatch[]> {
  const { geography } = view;
  const pinned = pinnedMatch(geography, address);
  if (pinned) return [{ ...pinned, rank: 0 }];
  const [directory, gazetteer] = await Promise.all([directoryOf(view, db), gazetteerOf(geography)]);
  const cityArea = (code?: string): Area | null =>
    (code && gazetteer.areas.find(({ level, city }) => level === "city" && city.code === code)) ||
    null;
  const home = cityArea(cityCode && geography.cityOf(cityCode)?.code);
  const likelyCity = home ?? cityArea(near && geography.locate(near)?.city.code);
  const pull = pullOf(view, likelyCity);
  const cities = [...geography.cities].sort((a, b) => pull(b) - pull(a));
  const sources = { cities, gazetteer, directory };

  const readings = readAddress(gazetteer, address).filter(
    ({ path: [first] }) => !first || !first.district || liesIn(first, home),
  );
  const whole = readings.flatMap((reading) => wholeMatches(sources, reading, home));
  const chosen = best(whole.length > 0 ? whole : fallbacks(sources, readings, likelyCity), pull);
  const matches = await describe(db, chosen);
  return matches.flatMap((match, index) =>
    match ? { ...match, rank: rankOf(chosen[index]) } : [],
  );
}
