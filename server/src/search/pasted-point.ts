/** The position in a pasted map link or pair of coordinates. No other host is asked. */
import { fromBaiduMetres, toGcj02, type Datum, type Point } from "@hotel-invest/common";
import { unescape } from "node:querystring";

export interface PastedPoint extends Point {
  /** What the link calls it. */
  name?: string;
}

export const LINK = /\b(?:[a-z]+:\/\/|geo:)[^\s，。]+/gi;

/** The first that fits: a datum that is named, then the one that the service uses. */
const DATUM_SIGNS: [RegExp, Datum][] = [
  [/gcj-?02/i, "gcj02"],
  [/wgs-?84|cgcs-?2000|\bgps\b|[?&](coord_type|dev)=1\b/i, "wgs84"],
  [/bd-?09|baidu\.com|baidumap:|bdapp:|百度(坐标|地图)/i, "bd09"],
  [/\bgeo:|openstreetmap\.org|tianditu\.gov/i, "wgs84"],
];

const DEGREES_AND_MINUTES =
  /(\d{1,3})\s*[°度]\s*([\d.]{1,12})\s*['′’分](?:\s*([\d.]{1,12})\s*['′’"”秒]*)?/g;

const inDecimals = (text: string): string =>
  text.replace(DEGREES_AND_MINUTES, (_, degrees: string, minutes: string, seconds = "0") =>
    (Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600).toFixed(6),
  );

const BETWEEN = String.raw`(?:[\s,;:=&/°"()、]|[东北经纬度]|latitude|longitude|m?lat|m?lon|lng|point[xy]|[NE]){1,20}`;
const pairOf = (angle: string): string => `(${angle})${BETWEEN}(${angle})`;
const PAIR_ALONE = new RegExp(
  `^(?:${BETWEEN})?${pairOf(String.raw`-?\d{1,3}\.\d+`)}(?:${BETWEEN})?$`,
  "i",
);
/** Amid other text it takes three decimals, so that two prices aren't read as a position. */
const PAIR_IN_TEXT = new RegExp(pairOf(String.raw`(?<![\d.])-?\d{1,3}\.\d{3,}`), "i");
const PAIR_IN_LINK = new RegExp(pairOf(String.raw`(?<![\d.])-?\d{1,3}\.\d+(?![\d.])`), "i");
const BAIDU_VIEW = /baidu\.com\S*@(\d{7,8}(?:\.\d+)?),(\d{7}(?:\.\d+)?)/;
const NAME = /[?&;](?:name|title|poiname)[=:]([^&;]{1,60})/;

export function pastedPoint(pasted: string): PastedPoint | null {
  const link = unescape(pasted.match(LINK)?.[0] ?? "");
  const name = NAME.exec(link)?.[1].replace(/[+\p{Cc}]/gu, " ");
  const metres = BAIDU_VIEW.exec(link);
  if (metres) return { ...fromBaiduMetres(Number(metres[1]), Number(metres[2])), name };

  const words = inDecimals(pasted.replace(LINK, "").normalize("NFKC"));
  const pair =
    PAIR_IN_LINK.exec(link.replace(NAME, "")) ?? PAIR_ALONE.exec(words) ?? PAIR_IN_TEXT.exec(words);
  if (!pair) return null;
  // Services differ in which comes first, but in China the latitude is always the smaller.
  const [lat, lng] = [Number(pair[1]), Number(pair[2])].sort((a, b) => a - b);
  const datum = DATUM_SIGNS.find(([sign]) => sign.test(pair.input))?.[1] ?? "gcj02";
  return { ...toGcj02({ lat, lng }, datum), name };
}
