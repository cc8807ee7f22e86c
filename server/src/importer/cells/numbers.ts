import { formatNumber, type Point } from "@hotel-invest/common";
import { addingUp, type CellReader, measuredIn, Fault } from "./cell.ts";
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

interface Quantity {
  /** Patterns for what may stand before and after the numeral. */
  before?: string;
  after: string;
  /** The power of ten that turns the file's unit into the stored one. */
  shift?: number;
}

function quantity({ before = "", after, shift = 0 }: Quantity): CellReader<number> {
  const pattern = new RegExp(`^(?:${before})? ?${NUMERAL} ?(百万|[千万亿])? ?(?:${after})?$`, "i");
  return (cell, headerExponent) => {
    const typed = cell.normalize("NFKC").replaceAll("。", ".").replace("−", "-");
    const match = pattern.exec(typed);
    if (!match) return /^[\d. ]+,\d+$/.test(typed) ? DECIMAL_COMMA : NOT_A_NUMBER;
    const [, numeral, power = 0, multiplier] = match;
    const exponent = Number(power) + (MULTIPLIERS[multiplier] ?? headerExponent) + shift;
    // Moving the decimal point in the text keeps 19.99 from becoming 1998.9999999999998.
    const value = Number(`${numeral.replace(/[, ]/g, "")}e${exponent}`);
    return Number.isFinite(value) ? value + 0 : NOT_A_NUMBER;
  };
}

/** Refuses values outside 0 to `max`, which the message gives divided by `per`. */
function upTo(max: number, read: CellReader<number>, per = 1): CellReader<number> {
  const limit = formatNumber(max / per);
  const tooLarge = new Fault(`is more than ${limit}`, `不能大于 ${limit}`);
  return (cell, exponent) => {
    const value = read(cell, exponent);
    if (typeof value !== "number") return value;
    if (value < 0) return NEGATIVE;
    return value > max ? tooLarge : value;
  };
}

function refined(
  read: CellReader<number>,
  refine: (value: number) => number | null | Fault,
): CellReader<number> {
  return (cell, exponent) => {
    const value = read(cell, exponent);
    return typeof value === "number" ? refine(value) : value;
  };
}

/** For whole things and sums of money, where 1.280 is more likely 1280 than 1.28. */
const unambiguous =
  (read: CellReader<number>): CellReader<number> =>
  (cell, exponent) =>
    exponent === 0 && /^[1-9]\d?\.\d{3}$/.test(cell) ? THOUSANDS_POINT : read(cell, exponent);

/** Booking and map sites write 0 where they have no price, rating or room count. */
export const zeroIsUnknown = (read: CellReader<number>): CellReader<number> =>
  Object.assign(
    refined(read, (value) => value || null),
    { addsUp: read.addsUp, units: read.units },
  );

const COUNTED = "间夜?|间客?房|人次?|[晚个条张床家名位]|rooms?|nights?|people|beds?";

function wholeNumber(max: number): CellReader<number> {
  const read = unambiguous(upTo(max, quantity({ after: COUNTED })));
  return refined(read, (value) => (Number.isInteger(value) ? value : NOT_WHOLE));
}

export const count = (max: number): CellReader<number> =>
  measuredIn(UNITS.things, addingUp(wholeNumber(max)));

/** Head counts are often modelled, and so come with fractions. */
export const headCount = measuredIn(
  UNITS.people,
  addingUp(refined(upTo(1e8, quantity({ after: COUNTED })), Math.round)),
);

export const size = measuredIn(
  UNITS.size,
  addingUp(upTo(1e10, quantity({ after: `${COUNTED}|m2|sqm|平方米|平米?` }))),
);

const yuan = quantity({
  before: "¥|rmb|cny",
  after: "(?:元|yuan|rmb|cny)? ?(?:/ ?(?:晚|间夜|间|天|night))?起?",
  shift: 2,
});

/** Yuan in the file, fen when read. */
const money = (maxCents: number): CellReader<number> =>
  refined(unambiguous(upTo(maxCents, yuan, 100)), Math.round);

export const amount = measuredIn(UNITS.amount, addingUp(money(1e13)));
export const price = measuredIn(UNITS.price, zeroIsUnknown(money(1e8)));
export const rating = measuredIn(
  UNITS.rating,
  zeroIsUnknown(upTo(5, quantity({ after: "分|/ ?5(?:\\.0)?分?" }))),
);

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
