import { provinceCodeOf } from "@hotel-invest/common/geo";
import { OTHER, OVERSEAS } from "@hotel-invest/common/market";
import type { Geography } from "../../geo/geography.ts";
import { englishName, shortName } from "../../geo/names.ts";
import { choice, Fault, wordKey } from "./cell.ts";

const region = choice({
  [OVERSEAS]:
    "境外 海外 入境 国外 外国 外宾 港澳台 香港 澳门 台湾 中国香港 中国澳门 中国台湾 " +
    "日本 韩国 美国 英国 德国 法国 俄罗斯 新加坡 马来西亚 泰国 澳大利亚 加拿大 international foreign",
  [OTHER]: "其他 其它 others 省外 外省 外地 其他省份 其他城市",
  local: "本市 本地 市内 同城",
  province: "省内 本省 省内其他",
});

type Origin = Geography["provinces"][number];

const UNKNOWN = new Fault(
  "is not a mainland city or province, overseas or other",
  "应为内地的城市或省份、境外或其他",
  undefined,
  (region("?", 0) as Fault).question,
);
const SEVERAL = new Fault("fits more than one city or province", "对应多个城市或省份");

function byName(areas: Origin[]): Map<string, Origin[]> {
  const named = new Map<string, Origin[]>();
  for (const area of areas) {
    const { code, name, nameEn } = area;
    const english = nameEn ? [nameEn, englishName(name)] : [];
    const short = name.endsWith("州")
      ? [shortName(name), `${shortName(name)}州`]
      : [shortName(name)];
    for (const key of [name, ...short, ...english].map(wordKey)) {
      named.set(key, [...(named.get(key) ?? []).filter((other) => other.code !== code), area]);
    }
  }
  return named;
}

/** Reads where guests come from, as a city's or province's code. A county counts for its city. */
export function originReader(geography: Geography): (cell: string, home: string) => string | Fault {
  const { provinces, cities } = geography;
  const areas = byName([...provinces, ...cities]);
  // Nobody means Qinghai's 海南州 by the bare name.
  for (const key of ["海南", "hainan"]) areas.get(key)?.splice(1);
  const counties = byName(
    cities
      .flatMap(({ districts }) => districts.filter(({ name }) => !name.endsWith("区")))
      .map(({ name, cityCode }) => ({ name, nameEn: "", code: cityCode })),
  );
  return (cell, home) => {
    const key = wordKey(cell.replace(/\.0$/, "")).replace(/^..+?(?:省|自治区)(?=.)/, "");
    if (provinces.some(({ code }) => code === key)) return key;
    if (/^\d{6}$/.test(key)) return geography.cityOf(key)?.code ?? UNKNOWN;
    const broad = region(cell, 0);
    if (broad === "local") return home;
    if (typeof broad === "string") return broad === "province" ? provinceCodeOf(home) : broad;
    const found = areas.get(key) ?? counties.get(key) ?? [];
    if (found.length < 2) return found[0]?.code ?? UNKNOWN;
    const names = found.map(({ code, name }) => geography.city(code)?.name ?? name);
    return SEVERAL.blaming(undefined, { choices: names.map((zh) => ({ en: zh, zh })) });
  };
}
