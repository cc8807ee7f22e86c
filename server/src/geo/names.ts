/** Short and English forms of place names. */
import type { PlaceKind } from "@hotel-invest/common/market";
import { customPinyin, pinyin } from "pinyin-pro";

// Characters that are read otherwise in a place's name.
customPinyin({
  厦门: "xia men",
  闵行: "min hang",
  番禺: "pan yu",
  蔚县: "yu xian",
  单县: "shan xian",
  浚县: "xun xian",
  歙县: "she xian",
  铅山: "yan shan",
  东阿: "dong e",
  枞阳: "zong yang",
  涡阳: "guo yang",
  乐亭: "lao ting",
  乐清: "yue qing",
  六合: "lu he",
  泌阳: "bi yang",
  中牟: "zhong mu",
  犍为: "qian wei",
  荥经: "ying jing",
  洪洞: "hong tong",
  繁峙: "fan shi",
  尉犁: "yu li",
  柞水: "zha shui",
  宕昌: "tan chang",
});

/** Places whose usual English name is not their pinyin. */
const CONVENTIONAL: Record<string, string> = {
  陕西: "Shaanxi",
  哈尔滨: "Harbin",
  齐齐哈尔: "Qiqihar",
  呼和浩特: "Hohhot",
  鄂尔多斯: "Ordos",
  呼伦贝尔: "Hulunbuir",
  巴彦淖尔: "Bayannur",
  乌兰察布: "Ulanqab",
  兴安: "Hinggan",
  锡林郭勒: "Xilingol",
  阿拉善: "Alxa",
  拉萨: "Lhasa",
  日喀则: "Shigatse",
  昌都: "Qamdo",
  林芝: "Nyingchi",
  那曲: "Nagqu",
  阿里: "Ngari",
  甘孜: "Garze",
  果洛: "Golog",
  乌鲁木齐: "Urumqi",
  克拉玛依: "Karamay",
  吐鲁番: "Turpan",
  博尔塔拉: "Bortala",
  巴音郭楞: "Bayingolin",
  阿克苏: "Aksu",
  克孜勒苏: "Kizilsu",
  喀什: "Kashgar",
  和田: "Hotan",
  伊犁: "Ili",
  阿勒泰: "Altay",
  阿拉尔: "Aral",
  图木舒克: "Tumxuk",
  可克达拉: "Kokdala",
};

const PEOPLES =
  "蒙古|朝鲜|土家|布依|哈尼|景颇|傈僳|柯尔克孜|哈萨克|维吾尔|达斡尔|鄂温克|鄂伦春|仫佬|毛南|仡佬|纳西|拉祜|布朗|" +
  "独龙|普米|裕固|东乡|保安|撒拉|锡伯|塔吉克|[回藏苗彝壮满侗瑶白傣黎佤畲水土羌怒各]族";
const SUFFIX = new RegExp(
  `(?<=..)(?:(?:(?:${PEOPLES})族?)*自治[区州县旗]|地区|林区|新区|街道|[省市区县盟镇乡])$`,
);

/** 上海 for 上海市, and 延边 for 延边朝鲜族自治州. Two characters always remain, as in 沛县. */
export const shortName = (name: string): string => name.replace(SUFFIX, "");

function romanised(name: string): string {
  const spelt = pinyin(name, { toneType: "none", type: "array", nonZh: "consecutive" })
    .map((syllable, index) => (index > 0 && /^[aeo]/.test(syllable) ? `'${syllable}` : syllable))
    .join("");
  return CONVENTIONAL[name] ?? spelt.charAt(0).toUpperCase() + spelt.slice(1);
}

export const englishName = (name: string): string => romanised(shortName(name));

/** The kinds of place that people know by their pinyin. */
export const SPELT_KINDS: PlaceKind[] = ["metro", "rail", "airport", "landmark", "scenic"];

const ENDINGS: [RegExp, string][] = [
  [/(国际)?机场$/, " Airport"],
  [/(火车)?站$/, " Station"],
  [/广场$/, " Square"],
  [/公园$/, " Park"],
  [/路$/, " Road"],
];

/** Imported places have no English names, so this is pinyin, as on signs: Hongqiao Airport. */
export function englishPlaceName(name: string, kind: PlaceKind): string | null {
  if (!SPELT_KINDS.includes(kind)) return null;
  const [ending, word] = ENDINGS.find(([ending]) => ending.test(name)) ?? ["", ""];
  return `${romanised(name.replace(ending, ""))}${word}`.trim();
}

/** Chinese text in plain pinyin letters. Anything else in it, line breaks included, is kept. */
export const spellOut = (text: string): string =>
  pinyin(text, { toneType: "none", separator: "", nonZh: "consecutive" });
