/** How dear a place is to staff and to build in. The classes and their levels are model-labelled. */
import type { ReportFigures } from "../report/index.ts";
import type { Wording } from "../wording.ts";

export type AreaCodes = Pick<ReportFigures, "cityCode" | "districtCode">;

/** Each level is a share of a first-tier city's. */
export interface CityClass {
  name: Wording;
  wages: number;
  works: number;
  supplies: number;
}

// prettier-ignore
export const CITY_CLASSES = {
  first: { name: { en: "first-tier city", zh: "一线城市" }, wages: 1, works: 1, supplies: 1 },
  second: { name: { en: "second-tier city", zh: "二线城市" }, wages: 0.85, works: 0.9, supplies: 0.9 },
  other: { name: { en: "smaller city", zh: "三四线城市" }, wages: 0.7, works: 0.8, supplies: 0.8 },
  county: { name: { en: "county town", zh: "县城" }, wages: 0.6, works: 0.7, supplies: 0.75 },
} satisfies Record<string, CityClass>;

/** Beijing, Shanghai, Guangzhou and Shenzhen, by the first four digits of their codes. */
const FIRST_TIER = ["1100", "3100", "4401", "4403"];

const SECOND_TIER = [
  // Tianjin, Chongqing, and the larger provincial capitals.
  "1200 5000 1301 1401 2101 2201 2301 3201 3301 3401 3501 3601 3701 4101 4201 4301 4501 5101 5201 5301 6101",
  // Dalian, Wuxi, Changzhou, Suzhou, Nantong, Ningbo, Wenzhou, Xiamen, Qingdao, Zhuhai, Foshan, Dongguan, Sanya.
  "2102 3202 3204 3205 3206 3302 3303 3502 3702 4404 4406 4419 4602",
].flatMap((codes) => codes.split(" "));

const MUNICIPAL_DISTRICT = /^(11|12|31|50)01/;

/** A city's counties are numbered from 21, and those that a province runs itself sit under 90. */
const isCounty = (code: string): boolean =>
  code.slice(2, 4) === "90" || (Number(code.slice(4)) > 20 && !MUNICIPAL_DISTRICT.test(code));

/** A county of a second-tier city, such as Kunshan, costs what a smaller city does. */
export function cityClassOf({ cityCode, districtCode }: AreaCodes): CityClass {
  const [city, county] = [cityCode.slice(0, 4), isCounty(districtCode ?? cityCode)];
  if (FIRST_TIER.includes(city)) return CITY_CLASSES.first;
  if (SECOND_TIER.includes(city)) return county ? CITY_CLASSES.other : CITY_CLASSES.second;
  return county ? CITY_CLASSES.county : CITY_CLASSES.other;
}
