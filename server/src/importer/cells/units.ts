/** The units that a header, a title or a footnote may give for a column's figures. */
import { wordKey } from "./cell.ts";

/** Powers of ten. */
export const MULTIPLIERS: Record<string, number> = { 千: 3, 万: 4, 百万: 6, 亿: 8 };

const YUAN = "元|yuan|rmb|cny|人民币|分|fen|cents";
const THINGS = "间夜|间|晚|个|条|家";
const PEOPLE = "人次|人";
const AREA = "m2|平方米";

const anyOf = (...units: string[]): RegExp => new RegExp(`^(?:${units.join("|")})*$`);

/** The units that fit each kind of figure, as `wordKey` has them: 元/间夜 is 元间夜. */
export const UNITS = {
  amount: anyOf(YUAN),
  price: anyOf(YUAN, "间夜|间|晚"),
  things: anyOf(THINGS),
  people: anyOf(PEOPLE, "个"),
  size: anyOf(THINGS, PEOPLE, AREA),
  rating: anyOf("分|5分制|满分5分"),
};

const REMARKS = /必填|选填|wgs84|gcj02|bd09/g;
const UNIT_NOTE = new RegExp(
  `^(?:单位|人民币)*(百万|[千万亿])?((?:${[YUAN, THINGS, PEOPLE, AREA].join("|")}|度|5分制|满分5分)*)$`,
);

export interface Unit {
  /** Without its multiplier. */
  name: string;
  /** The multiplier's power of ten. */
  exponent: number;
}

/** Reads a note such as 万元 or 单位：间. */
export function readUnit(note: string): Unit | undefined {
  const match = !/[$€£%]/.test(note) && UNIT_NOTE.exec(wordKey(note).replace(REMARKS, ""));
  return match ? { name: match[2], exponent: MULTIPLIERS[match[1]] ?? 0 } : undefined;
}

export const isUnit = (cell: string): boolean => cell.length < 20 && Boolean(readUnit(cell));

const MULTIPLIER = "(?:人民币)?(?:百万|千万|[千万亿])";
const MEASURE = `元|间夜?|${PEOPLE}|${AREA}`;
const LARGE_UNIT = new RegExp(
  [
    // As in 单位：万元 and 单位为万, but not 单位：万达酒店.
    String.raw`单位[:\s均为是]*${MULTIPLIER}(?:(${MEASURE})|(?!\p{L}))`,
    // As in 人口(万人) and 以万元计, but not 3.2 万人 or 万人体育馆.
    String.raw`(?<![\d一二两三四五六七八九十百千几数余多上过]\s?)${MULTIPLIER}(${MEASURE}|平米?)(?=计|为|人民币|\P{L}|$)`,
    String.raw`(?<=[(\[【])${MULTIPLIER}(?=[)\]】])|^${MULTIPLIER}$`,
    String.raw`\bin (?:thousands|millions)\b|'000\b`,
  ].join("|"),
  "giu",
);

/** Where running text says that figures are in 万 or the like. `name` is as in `Unit`. */
export const largeUnitsIn = (text: string): { said: string; name: string }[] =>
  [...text.normalize("NFKC").matchAll(LARGE_UNIT)].map(([said, stated, bare]) => ({
    said: said.replace(":", "："),
    name: (stated ?? bare ?? "").replace(/^平米?$/, "平方米"),
  }));

export type VatNote = "included" | "excluded";

/** China's general rate on lodging. */
export const ROOM_VAT = 0.06;

const WITHOUT_VAT =
  /[不未]含(?:增值)?税|[未除]税|\b(?:ex(?:cl(?:uding)?)?\.?|net of)[ -](?:vat|tax)/i;
const VAT_NOTE = new RegExp(
  `${WITHOUT_VAT.source}|含(?:增值)?税|\\bincl(?:uding)?\\.? (?:vat|tax)`,
  "i",
);

export function vatNoteIn(text: string): VatNote | undefined {
  if (WITHOUT_VAT.test(text)) return "excluded";
  return VAT_NOTE.test(text) ? "included" : undefined;
}

export const withoutVatNote = (text: string): string =>
  text.replace(VAT_NOTE, "").replace("()", "");
