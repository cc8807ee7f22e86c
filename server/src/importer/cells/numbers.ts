import { formatNumber, type Point } from "@hotel-invest/common";
import { type CellReader, Fault } from "./cell.ts";
import { MULTIPLIERS, UNITS } from "./units.ts";

const NUMERAL = String.raw`([-+]?(?:[1-9]\d{0,2}(?:[, ]\d{3})+|\d+)?(?:\.\d*)?)(?:e([-+]?\d{1,3}))?`;
const NOT_A_NUMBER = new Fault("is not a number", "不是数字");
const NEGATIVE = new Fault("is negative", "不能为负数");
const NOT_WHOLE = new Fault("is not a whole number", "不是整数");
const DECIMAL_COMMA = new Fault(
  "has a decimal comma; write decimals with a point",
  "小数点写成了逗号",
);
const THOUSANDS_POINT = new Fault(
  "could have a decimal point or a thousands point; write it without separators",
  "无法判断句点是小数点还是千位分隔符，请去掉分隔符",
);

interface Quantity extends Pick<CellReader<number>, "addsUp" | "units"> {
  /** Patterns for what may stand before and after the numeral. */
  before?: string;
  after: string;
  /** With this, it may not be negative either. */
  max?: number;
  /** Yuan in the file, and fen when read. */
  isMoney?: boolean;
  fractions?: "refused" | "rounded";
  /** Booking and map sites write 0 where they have no price, rating or room count. */
  zeroIsUnknown?: boolean;
}

function quantity(kind: Quantity): CellReader<number> {
  const { before = "", after, max, isMoney, fractions, zeroIsUnknown, addsUp, units } = kind;
  const pattern = new RegExp(`^(?:${before})? ?${NUMERAL} ?(百万|[千万亿])? ?(?:${after})?$`, "i");
  const limit = formatNumber(max ?? 0);
  const tooLarge = new Fault(`is more than ${limit}`, `不能大于 ${limit}`);
  // For whole things and sums of money, 1.280 is more likely 1280 than 1.28.
  const doubtsPoint = isMoney || fractions === "refused";
  const read: CellReader<number> = (cell, headerExponent) => {
    if (doubtsPoint && !headerExponent && /^[1-9]\d?\.\d{3}$/.test(cell)) return THOUSANDS_POINT;
    const typed = cell.normalize("NFKC").replaceAll("。", ".").replace("−", "-");
    const match = pattern.exec(typed);
    if (!match) return /^[\d. ]+,\d+$/.test(typed) ? DECIMAL_COMMA : NOT_A_NUMBER;
    const [, numeral, power = 0, multiplier] = match;
    const exponent = Number(power) + (MULTIPLIERS[multiplier] ?? headerExponent);
    // Moving the decimal point in the text keeps 19.99 from becoming 1998.9999999999998.
    const exact = Number(`${numeral.replace(/[, ]/g, "")}e${exponent + (isMoney ? 2 : 0)}`) + 0;
    if (!Number.isFinite(exact)) return NOT_A_NUMBER;
    if (max && exact < 0) return NEGATIVE;
    if (max && exact > max * (isMoney ? 100 : 1)) return tooLarge;
    if (fractions === "refused" && !Number.isInteger(exact)) return NOT_WHOLE;
    const value = isMoney || fractions ? Math.round(exact) : exact;
    return zeroIsUnknown ? value || null : value;
  };
  return Object.assign(read, { addsUp, units });
}

const COUNTED = "间夜?|间客?房|人次?|[晚个条张床家名位]|rooms?|nights?|people|beds?";
const TOTAL = { after: COUNTED, addsUp: true };
const AREA = { after: `${COUNTED}|m2|sqm|平方米|平米?`, addsUp: true };
const PER_NIGHT = "(?:元|yuan|rmb|cny)? ?(?:/ ?(?:晚|间夜|间|天|night))?起?";
const YUAN = { before: "¥|rmb|cny", after: PER_NIGHT, isMoney: true };
const POINTS = { after: "分|/ ?5(?:\\.0)?分?", max: 5 };

export const count = (max: number, { zeroIsUnknown = false } = {}): CellReader<number> =>
  quantity({ ...TOTAL, max, zeroIsUnknown, fractions: "refused", units: UNITS.things });
/** Head counts are often modelled, and so come with fractions. */
export const people = quantity({ ...TOTAL, max: 1e8, fractions: "rounded", units: UNITS.people });
export const size = quantity({ ...AREA, max: 1e10, units: UNITS.size });
export const amount = quantity({ ...YUAN, max: 1e11, addsUp: true, units: UNITS.amount });
export const price = quantity({ ...YUAN, max: 1e6, zeroIsUnknown: true, units: UNITS.price });
export const rating = quantity({ ...POINTS, zeroIsUnknown: true, units: UNITS.rating });

const percentOrShare = quantity({ after: "%", max: 50 });

/** 7%, 7 and 0.07 are all the same share: no fee is half of revenue, or under half a percent. */
export const feeShare: CellReader<number> = (cell) => {
  const value = percentOrShare(cell, 0);
  return typeof value === "number" && (value >= 0.5 || /[%％]/.test(cell)) ? value / 100 : value;
};

const decimalDegrees = quantity({ before: "[NE]|北纬|东经", after: "[°度]? ?[NE]?" });
const SEXAGESIMAL =
  /^(\d{1,3})[°度] ?([0-5]?\d)['′分] ?([0-5]?\d(?:\.\d+)?)(?:["″秒]|′′|'')? ?[NE]?$/;

export const degrees: CellReader<number> = (cell) => {
  const parts = SEXAGESIMAL.exec(cell);
  if (!parts) return decimalDegrees(cell, 0);
  return Number(parts[1]) + Number(parts[2]) / 60 + Number(parts[3]) / 3600;
};

/** Both coordinates in one cell: `121.47,31.23`, also in brackets or as WKT. */
export const coordinatePair =
  (first: keyof Point): CellReader<Point> =>
  (cell) => {
    const parts = cell
      .normalize("NFKC")
      .replace(/^(?:point)? ?[[(] ?| ?[\])]$/gi, "")
      .split(/ ?[,;] ?| /)
      .map((part) => degrees(part, 0));
    const [a, b] = parts;
    if (parts.length !== 2 || typeof a !== "number" || typeof b !== "number") {
      return new Fault("is not a pair of coordinates", "不是一对经纬度");
    }
    return first === "lng" ? { lng: a, lat: b } : { lat: a, lng: b };
  };
