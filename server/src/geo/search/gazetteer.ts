/** Provinces, cities, districts and towns, by every name that people type for them. */
import type { Point } from "@hotel-invest/common";
import { isMunicipality, provinceCodeOf } from "../area-codes.ts";
import { provinces } from "../built-in-atlas.ts";
import type { Geography, Location } from "../geography.ts";
import { memoised } from "../../memo.ts";
import { englishName, shortName } from "../names.ts";
import { townsOf } from "../towns.ts";
import { fold } from "./name-index.ts";

/** A province has its capital's `city` and `centre`. */
export interface Area extends Location {
  level: "province" | "city" | "district" | "town";
  name: string;
  centre: Point;
  /** Folded. */
  keys: string[];
}

export interface Gazetteer {
  areas: Area[];
  byKey: Map<string, Area[]>;
}

const ENGLISH_SUFFIXES = {
  province: ["province", "sheng"],
  city: ["city", "shi"],
  district: ["district", "county", "newarea", "qu", "xian", "xinqu"],
  town: [],
};

function toArea(area: Omit<Area, "keys">, nameEn: string, otherNames: string[] = []): Area {
  const chinese = [area.name, ...otherNames].flatMap((name) => [name, shortName(name)]);
  return { ...area, keys: [...new Set([...chinese, nameEn].map(fold))] };
}

function listAreas(geography: Geography): Area[] {
  const ofProvinces = provinces().flatMap(({ code, name }) => {
    const city = geography.cities.find((city) => provinceCodeOf(city.code) === code);
    if (!city || isMunicipality(code)) return [];
    const { centre } = city;
    return toArea({ level: "province", name, centre, city, district: null }, englishName(name));
  });
  const ofCities = geography.cities.flatMap((city) => {
    const { name, centre } = city;
    return [
      toArea({ level: "city", name, centre, city, district: null }, englishName(name)),
      ...city.districts.map((district) => {
        const { name, nameEn, centre } = district;
        return toArea({ level: "district", name, centre, city, district }, nameEn);
      }),
    ];
  });
  const ofTowns = townsOf(geography).map(({ names: [name, ...others], nameEn, ...placed }) =>
    toArea({ ...placed, level: "town", name }, nameEn, others),
  );
  return [...ofProvinces, ...ofCities, ...ofTowns];
}

export const gazetteerOf: (geography: Geography) => Gazetteer = memoised((geography: Geography) => {
  const areas = listAreas(geography);
  const byKey = new Map<string, Area[]>();
  for (const area of areas) {
    const suffixed = ENGLISH_SUFFIXES[area.level].map((suffix) => area.keys.at(-1) + suffix);
    for (const key of [...area.keys, ...suffixed]) {
      byKey.set(key, [...(byKey.get(key) ?? []), area]);
    }
  }
  return { areas, byKey };
});

/** Whether `inner` may lie in `outer`. A town has no outline, so it stands for its district. */
export function liesIn(inner: Location, outer: Area | null): boolean {
  if (!outer) return true;
  if (outer.level === "province") {
    return provinceCodeOf(inner.city.code) === provinceCodeOf(outer.city.code);
  }
  return inner.city === outer.city && (!outer.district || inner.district === outer.district);
}
