/** Provinces, cities, districts and towns, by every name that people type for them. */
import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import type { Point } from "@hotel-invest/common";
import { isMunicipality, provinceCodeOf } from "@hotel-invest/common/geo";
import { provinces } from "../geo/built-in-atlas.ts";
import type { City, Geography, Location } from "../geo/geography.ts";
import { rememberFor } from "../memo.ts";
import { englishName, shortName } from "../geo/names.ts";
import { placeTown, towns, type Town } from "../geo/towns.ts";
import { fold, type NameIndex } from "./name-index.ts";
import { asCountyOrCity, FORMER_NAMES, ZONES, type Zone } from "./other-names.ts";

/** A province has its capital's `city` and `centre`. */
export interface Area extends Location {
  level: "province" | "city" | "district" | "town";
  name: string;
  centre: Point;
  /** Folded. */
  keys: string[];
  approximate?: boolean;
}

export interface Gazetteer {
  areas: Area[];
  /** Line N has the keys of area N. */
  names: NameIndex;
  byKey: Map<string, Area[]>;
}

const ENGLISH_SUFFIXES = {
  province: ["province", "sheng"],
  city: ["city", "shi"],
  district: ["district", "county", "newarea", "qu", "xian", "xinqu"],
  town: [],
};

const TOWNS_PER_TURN = 500;

function toArea(
  { level, name, centre, city, district }: Omit<Area, "keys">,
  nameEn: string,
  otherNames: string[] = [],
): Area {
  const chinese = [name, ...otherNames].flatMap((name) => [name, shortName(name)]);
  return {
    level,
    name,
    centre,
    city,
    district,
    keys: [...new Set([...chinese, nameEn].map(fold))],
  };
}

const provinceAreas = (geography: Geography): Area[] =>
  provinces().flatMap(({ code, name }) => {
    const city = geography.cities.find((city) => provinceCodeOf(city.code) === code);
    if (!city || isMunicipality(code)) return [];
    const { centre } = city;
    return toArea({ level: "province", name, centre, city, district: null }, englishName(name));
  });

function cityAreas(city: City, taken: Set<string>): Area[] {
  const { name, centre } = city;
  return [
    toArea(
      { level: "city", name, centre, city, district: null },
      englishName(name),
      FORMER_NAMES[city.code],
    ),
    ...city.districts.map((district) =>
      toArea({ ...district, level: "district", city, district }, district.nameEn, [
        ...(FORMER_NAMES[district.code] ?? []),
        ...asCountyOrCity(district.name).filter((name) => !taken.has(name)),
      ]),
    ),
  ];
}

/** A zone may span districts, so it is taken to lie anywhere in its city. */
function zoneAreas({ names, nameEn, ...centre }: Zone, geography: Geography): Area[] {
  const city = geography.locate(centre)?.city;
  const [name] = names;
  if (!city || city.districts.some((district) => district.name === name)) return [];
  const keys = [...names, nameEn].map(fold);
  return [{ level: "district", name, centre, city, district: null, keys, approximate: true }];
}

function townAreas(town: Town, geography: Geography): Area[] {
  const placed = placeTown(town, geography);
  if (!placed) return [];
  const { names, nameEn, centre, city, district } = placed;
  return [toArea({ level: "town", name: names[0], centre, city, district }, nameEn, names)];
}

/** It reads every boundary file, so it gives way often, and a server goes on answering. */
async function listAreas(geography: Geography): Promise<Area[]> {
  const areas = provinceAreas(geography);
  const taken = new Set<string>();
  for (const city of geography.cities) {
    for (const { name } of [city, ...city.districts]) taken.add(name);
    await yieldToEventLoop();
  }
  areas.push(...geography.cities.flatMap((city) => cityAreas(city, taken)));
  areas.push(...ZONES.flatMap((zone) => zoneAreas(zone, geography)));
  for (const [at, town] of towns().entries()) {
    areas.push(...townAreas(town, geography));
    if (at % TOWNS_PER_TURN === 0) await yieldToEventLoop();
  }
  return areas;
}

export const gazetteerOf = rememberFor(async (geography: Geography): Promise<Gazetteer> => {
  const areas = await listAreas(geography);
  const byKey = new Map<string, Area[]>();
  for (const area of areas) {
    const suffixed = ENGLISH_SUFFIXES[area.level].map((suffix) => area.keys.at(-1) + suffix);
    for (const key of [...area.keys, ...suffixed]) {
      byKey.set(key, byKey.get(key)?.concat(area) ?? [area]);
    }
  }
  const names = areas.map(({ keys }) => `\t${keys.join("\t")}\t\n`).join("");
  return { areas, names, byKey };
});

/** Whether `inner` may lie in `outer`. A town has no outline, so it stands for its district. */
export function liesIn(inner: Location, outer: Area | null): boolean {
  if (!outer) return true;
  if (outer.level === "province") {
    return provinceCodeOf(inner.city.code) === provinceCodeOf(outer.city.code);
  }
  return inner.city === outer.city && (!outer.district || inner.district === outer.district);
}
