/** Place search: exact names before prefixes, then substrings; areas, then places, then hotels. */
import type { Wording } from "@hotel-invest/common";
import { isRoughMatch, type GeocodeRequest, type PlaceMatch } from "@hotel-invest/common/geo";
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
import { addressesIn } from "./pasted-address.ts";
import { LINK, pastedPoint } from "./pasted-point.ts";
import { namesUncoveredArea, readAddress, type Reading } from "./read-address.ts";

/** Lower is better, and equal ranks are a tie. */
export type RankedMatch = PlaceMatch & { rank: number };

export const NOTICES = {
  area_not_covered: { en: "Area not covered yet", zh: "该区域暂未覆盖" },
  short_link: {
    en: "This link holds no position. Open it in a browser and paste the full link, or ask for the address or coordinates.",
    zh: "这个链接不含位置。请在浏览器中打开后粘贴完整链接，或请对方发送地址、经纬度。",
  },
} satisfies Record<string, Wording>;

type Searched = Pick<MarketView, "geography" | "cities">;

export interface Found {
  /** Best first; none if nothing fits. */
  matches: RankedMatch[];
  notice?: keyof typeof NOTICES;
}

const ORDER = { province: 0, city: 0, district: 1, place: 2, town: 3, hotel: 4 };

export const isExact = ({ rank }: RankedMatch): boolean => rank <= ORDER.hotel;

const AFTER_EVERY_FIT = 30;

function rankOf(found: Candidate): number {
  if ("area" in found) return found.fit * 10 + ORDER[found.area.level];
  const onlyMentionsIt = found.table === "hotel" && found.nearby;
  return found.fit * 10 + ORDER[found.table] + (onlyMentionsIt ? AFTER_EVERY_FIT : 0);
}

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
  (view: Searched, likelyCity: Area | null) =>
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

async function matchesInWords(
  db: Database,
  view: Searched,
  { address, cityCode, near }: GeocodeRequest,
): Promise<RankedMatch[]> {
  const { geography } = view;
  const [directory, gazetteer] = await Promise.all([directoryOf(view, db), gazetteerOf(geography)]);
  const cityArea = (code?: string): Area | null =>
    (code && gazetteer.areas.find(({ level, city }) => level === "city" && city.code === code)) ||
    null;
  const home = cityArea(cityCode && geography.cityOf(cityCode)?.code);
  const likelyCity = home ?? cityArea(near && geography.locate(near)?.city.code);
  const pull = pullOf(view, likelyCity);
  const cities = [...geography.cities].sort((a, b) => pull(b) - pull(a));
  const sources = { cities, gazetteer, directory };

  let chosen: Candidate[] = [];
  for (const part of addressesIn(address)) {
    const readings = readAddress(gazetteer, part).filter(
      ({ path: [first] }) => !first || !first.district || liesIn(first, home),
    );
    const whole = readings.flatMap((reading) => wholeMatches(sources, reading, home));
    chosen = best(whole.length > 0 ? whole : fallbacks(sources, readings, likelyCity), pull);
    if (chosen.length > 0) break;
  }
  const matches = await describe(db, chosen);
  return matches.flatMap((match, index) =>
    match ? { ...match, rank: rankOf(chosen[index]) } : [],
  );
}

export async function searchPlaces(
  db: Database,
  view: Searched,
  request: GeocodeRequest,
): Promise<Found> {
  const notCovered: Found = { matches: [], notice: "area_not_covered" };
  const point = pastedPoint(request.address);
  if (point) {
    const pinned = pinnedMatch(view.geography, point);
    return pinned ? { matches: [{ ...pinned, rank: 0 }] } : notCovered;
  }
  const matches = await matchesInWords(db, view, request);
  const [first] = matches;
  const isPrecise = first !== undefined && !isRoughMatch(first);
  // 香港广场 is a building in Shanghai, but 香港 doesn't mean 香港路.
  const isNamesake = isPrecise && (isExact(first) || first.kind === "hotel");
  if (!isNamesake && namesUncoveredArea(request.address)) return notCovered;
  return !isPrecise && request.address.match(LINK)
    ? { matches, notice: "short_link" }
    : { matches };
}
