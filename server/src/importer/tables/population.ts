import { sql } from "drizzle-orm";
import { isAnyOf } from "../../db/sql-parts.ts";
import type { Geography } from "../../geo/geography.ts";
import { areaCode } from "../cells/area-code.ts";
import { Fault } from "../cells/cell.ts";
import { year } from "../cells/dates.ts";
import { people } from "../cells/numbers.ts";
import { type Field, optional, required, type ValuesOf } from "../fields.ts";
import { districtFault } from "./lost-units.ts";
import { type Area, areaMatcher } from "./population-identity.ts";
import { place, POSITION_FIELDS, POSITION_FORMS } from "./position.ts";
import { combining, firstOf, type ImportContext, type Note, tableSpec } from "./table-spec.ts";

const ageBand = (band: string, example: string): Field<number, false> =>
  optional(`age_${band.replace("-", "_")} ${band}岁 ${band}岁人口 ${band}`, people, example);

/** Repeats of a cell may differ a little in their centres, but not in their figures. */
const FIRST_CENTRE = combining(["lat", "lng", "district_code"], firstOf);

const NO_CITY = new Fault("is in no mainland city", "不属于任何内地城市", "districtCode");
const WHOLE_CITY = new Fault(
  "is a whole city, which would count its districts twice",
  "是整个城市，会与其区县重复计数",
  "districtCode",
);

function wholeDistrict(districtCode: string, geography: Geography): Area | Fault {
  const city = geography.cityOf(districtCode);
  if (!city) return NO_CITY;
  const hasDistricts = city.districts.some(({ code }) => code !== city.code);
  if (districtCode.endsWith("00") && hasDistricts) return WHOLE_CITY;
  return { lat: null, lng: null, cityCode: city.code, districtCode };
}

function areaOf(
  values: ValuesOf<typeof POSITION_FIELDS> & { districtCode?: string; residents?: number },
  context: ImportContext,
): Area | Fault {
  const { lat, lng, lngLat, latLng, districtCode, residents } = values;
  return districtCode && (lat ?? lng ?? lngLat ?? latLng) === undefined
    ? (districtFault(districtCode, residents) ?? wholeDistrict(districtCode, context.geography))
    : place(values, context);
}

const UNKNOWN_DISTRICTS: Note = {
  query({ geography }) {
    const codes = geography.cities
      .flatMap((city) => [city, ...city.districts])
      .map((it) => it.code);
    return sql`select count(distinct district_code), min(district_code) as example from staged
      where lat is null and not ${isAnyOf(sql`district_code`, codes)}`;
  },
  en: "District codes with no boundary, such as {example}: {count}. They count for their city alone.",
  zh: "{count} 个区划代码没有边界（如 {example}），只计入所在城市。",
};

export const populationSpec = tableSpec({
  fields: {
    year: required("year 年份 年度 年", year, "2025"),
    ...POSITION_FIELDS,
    districtCode: optional(
      "district_code 区县代码 行政区划代码 区划代码 adcode code",
      areaCode,
      "",
    ),
    residents: optional(
      "residents 常住人口 居住人口 人口 总人口 人口数 population",
      people,
      "21000",
    ),
    workers: optional("workers 工作人口 就业人口 办公人口", people, "34000"),
    visitors: optional("visitors 日均访客 访客 到访人口 日均客流", people, "52000"),
    weekendVisitors: optional("weekend_visitors 周末访客 周末客流", people, "61000"),
    age0To14: ageBand("0-14", "2100"),
    age15To24: ageBand("15-24", "2300"),
    age25To34: ageBand("25-34", "4400"),
    age35To44: ageBand("35-44", "3700"),
    age45To59: ageBand("45-59", "4200"),
    age60Plus: optional(
      "age_60_plus 60岁及以上 60岁以上 60岁及以上人口 age_60+ 60+",
      people,
      "4300",
    ),
    incomeLow: optional("income_low 低收入 低收入人口", people, "5000"),
    incomeMiddle: optional("income_middle 中等收入 中收入 中等收入人口", people, "11000"),
    incomeHigh: optional("income_high 高收入 高收入人口", people, "5000"),
  },
  needs: [[...POSITION_FORMS, ["districtCode"]]],
  period: "year",
  async rowMaker(context) {
    const { lookUpCities, idOf } = await areaMatcher(context);
    return async (batch) => {
      const areas = batch.map((values) => areaOf(values, context));
      await lookUpCities(areas.map((area) => (area instanceof Fault ? undefined : area.cityCode)));
      return areas.map((area, at) => {
        if (area instanceof Fault) return area;
        const row = Object.assign(batch[at], area, { city: area.cityCode });
        const id = idOf(row);
        return id instanceof Fault ? id : Object.assign(row, { id });
      });
    };
  },
  repeats: { strict: true, combine: FIRST_CENTRE },
  notes: [UNKNOWN_DISTRICTS],
});
