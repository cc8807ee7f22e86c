import { OTHER, OVERSEAS } from "@hotel-invest/common/market";
import type { Geography } from "../../geo/geography.ts";
import { englishName, shortName } from "../../geo/names.ts";
import { type CellReader, choice, Fault, wordKey } from "./cell.ts";

const elsewhere = choice({
  [OVERSEAS]:
    "境外 海外 入境 国外 外国 外宾 港澳台 香港 澳门 台湾 中国香港 中国澳门 中国台湾 " +
    "日本 韩国 美国 英国 德国 法国 俄罗斯 新加坡 马来西亚 泰国 澳大利亚 加拿大 international foreign",
  [OTHER]: "其他 其它 others",
});

const UNKNOWN = new Fault(
  "is not a mainland city's name or code, overseas or other",
  "应为内地城市的名称或代码、境外或其他",
);
const SEVERAL = new Fault(
  "fits more than one city; give the city's Chinese name or its code",
  "对应多个城市，请写城市全称或代码",
);

function byName(areas: { names: string[]; cityCode: string }[]): Map<string, string | Fault> {
  const cityCodes = new Map<string, string | Fault>();
  for (const { names, cityCode } of areas) {
    for (const key of names.map(wordKey)) {
      cityCodes.set(key, (cityCodes.get(key) ?? cityCode) === cityCode ? cityCode : SEVERAL);
    }
  }
  return cityCodes;
}

/** Where guests come from, as a city code. A county such as 昆山 counts for its city. */
export function originReader(geography: Geography): CellReader<string> {
  const cities = byName(
    geography.cities.map(({ code, name, nameEn }) => ({
      names: [name, shortName(name), `${shortName(name)}州`, nameEn, englishName(name)],
      cityCode: code,
    })),
  );
  const counties = byName(
    geography.cities
      .flatMap(({ districts }) => districts)
      .filter(({ name }) => !name.endsWith("区"))
      .map(({ name, cityCode }) => ({ names: [name, shortName(name)], cityCode })),
  );
  return (cell) => {
    const key = wordKey(cell.replace(/\.0$/, "")).replace(/^.+?(?:省|自治区)(?=.)/, "");
    if (/^\d{6}$/.test(key)) return geography.cityOf(key)?.code ?? UNKNOWN;
    const abroad = elsewhere(cell, 0);
    return typeof abroad === "string" ? abroad : (cities.get(key) ?? counties.get(key) ?? UNKNOWN);
  };
}
