/** Hotels list guests a row for each value, or a column for each. Headers may tell the dimension. */
import { text, wordKey } from "../cells/cell.ts";
import { year } from "../cells/dates.ts";
import { GUEST_VALUE_READERS, guestDimension } from "../cells/words.ts";
import { type Fields, findColumns, required } from "../fields.ts";
import { HOTEL_FIELDS, nights } from "./hotel-period.ts";

export const GUEST_FIELDS = {
  ...HOTEL_FIELDS,
  year: required("year 年份 年度 年", year, "2025"),
  dimension: required("dim 维度 类别 dimension", guestDimension, "客源地"),
  value: required("value 取值 值 分类 项目", text(60), "杭州"),
  nights: required("nights 间夜数 间夜 间夜量 房晚 room_nights", nights, "1800"),
};

/** Every other column is a value, even an unknown one: leaving it out would raise the others' shares. */
const NO_VALUE = /^(?:|序号|备注|品牌|城市|区域|total|notes?|remarks?)$|[合总小]计|^总|占比|比例/i;
const NIGHTS_OF = "nights of ";

const wordIn = (header: string): string => header.replace(/[(（]?(?:间夜[数量]?|房晚)[)）]?$/, "");

export function guestFieldsFor(
  header: string[],
  named?: Record<string, string>,
): Fields | undefined {
  const places = findColumns(GUEST_FIELDS, header, named);
  if (places.get("dimension")?.length) return undefined;
  const { dimension, value, nights: counted, ...shared } = GUEST_FIELDS;
  const headings = header.filter((cell) => cell && typeof guestDimension(cell, 0) === "string");
  if (headings.length === 1 && places.get("nights")?.length) {
    const headed = { ...value, spellings: headings.map(wordKey) };
    return { ...GUEST_FIELDS, dimension: { ...dimension, fixed: headings[0] }, value: headed };
  }
  const taken = [...places.values()].flat();
  const others = header
    .map((cell) => cell.trim())
    .filter((cell, at) => !taken.includes(at) && !NO_VALUE.test(cell));
  const fixed = Object.entries(GUEST_VALUE_READERS).find(
    ([, read]) => others.filter((cell) => typeof read(wordIn(cell), 0) === "string").length > 1,
  )?.[0];
  if (!fixed) return undefined;
  const columns = others.map((label) => [
    NIGHTS_OF + label,
    { ...counted, name: label.toLowerCase(), label, spellings: [wordKey(label)], required: false },
  ]);
  return { ...shared, dimension: { ...dimension, fixed }, ...Object.fromEntries(columns) };
}

/** Each word that a row gives nights for, with the field that holds it. */
export function nightsByWord(values: {
  value?: string;
  nights?: number;
}): [string, string, unknown][] {
  if (values.value) return [["value", values.value, values.nights]];
  return Object.entries(values)
    .filter(([key, count]) => key.startsWith(NIGHTS_OF) && count !== undefined)
    .map(([key, count]) => [key, wordIn(key.slice(NIGHTS_OF.length)), count]);
}
