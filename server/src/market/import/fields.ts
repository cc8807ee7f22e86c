/** The columns that a table's files may have, and how a file's headers are matched to them. */
import { type CellReader, wordKey } from "./cells/cell.ts";
import { MULTIPLIERS } from "./cells/numbers.ts";
import { type InputFile, type KnowsHeader, refuseFile } from "./files/sheet.ts";

export interface Field<Value = unknown, Required extends boolean = boolean> {
  /** As `--column` and the English template have it. */
  name: string;
  /** Its usual Chinese header. */
  label: string;
  /** The headers that it goes by, likeliest first, as `wordKey` has them. */
  spellings: string[];
  required: Required;
  read: CellReader<Value>;
  /** For the template, which leaves out a field that has none. */
  example?: string;
}

/** Keyed by the stored property that each fills. */
export type Fields = Record<string, Field>;

export type ValuesOf<Declared extends Fields> = {
  [Key in keyof Declared]: Declared[Key] extends Field<infer Value, infer Required>
    ? Value | (Required extends true ? never : undefined)
    : never;
};

/** `headers` is the field's name, its usual Chinese header and any others, between spaces. */
export function optional<Value>(
  headers: string,
  read: CellReader<Value>,
  example?: string,
): Field<Value, false> {
  const [name, label] = headers.split(" ");
  const spellings = headers.split(" ").map(wordKey);
  return { name, label, spellings, read, example, required: false };
}

export const required = <Value>(
  ...declaration: Parameters<typeof optional<Value>>
): Field<Value, true> => ({ ...optional(...declaration), required: true });

export interface Column {
  key: string;
  field: Field;
  index: number;
  /** The power of ten of a unit in its header. */
  exponent: number;
}

const UNITS =
  "元|yuan|rmb|cny|间夜|间|晚|人次|人|个|条|家|m2|平方米|度|分|5分制|满分5分|必填|选填|wgs84|gcj02|bd09";
const UNIT_NOTE = new RegExp(`^(?:单位|人民币)*(百万|[千万亿])?(?:${UNITS})*$`);

interface Header {
  /** The keys that it may be known by. */
  keys: string[];
  exponent: number;
}

/** Sets a unit aside, as in 营收(万元). Any other note, as in 价格(美元), is part of the name. */
function readHeader(cell: string): Header {
  const text = cell.normalize("NFKC").trim();
  const [, name, bracketed, suffix = ""] =
    /^(.+?)(?:[([【](.*)[)\]】]|[/_ ]?((?:百万|[千万亿])元|万人|cents|fen))$/i.exec(text) ?? [];
  const note = bracketed ?? suffix;
  const noteKey = wordKey(note);
  // Map services nest their fields, as in biz_ext.rating.
  const keys = [wordKey(text), wordKey(text.replace(/^biz_ext\./, ""))];
  if (/^(?:cents|fen)$/.test(noteKey) || (noteKey === "分" && !name.includes("分"))) {
    return { keys: [...keys, wordKey(name)], exponent: -2 };
  }
  const unit = name && !/[$€£%]/.test(note) && UNIT_NOTE.exec(noteKey);
  if (!unit) return { keys: /[$€£%]/.test(text) ? [] : keys, exponent: 0 };
  return { keys: [...keys, wordKey(name)], exponent: MULTIPLIERS[unit[1]] ?? 0 };
}

/** A column named by its number, as in #4. */
const NUMBERED = /^#(\d+)$/;

export function knowsHeader(fields: Fields, named: Record<string, string> = {}): KnowsHeader {
  const known = new Set([
    ...Object.values(fields).flatMap(({ spellings }) => spellings),
    ...Object.values(named).flatMap((given) => (NUMBERED.test(given) ? [] : wordKey(given))),
  ]);
  return (cell) => cell.length < 200 && readHeader(cell).keys.some((key) => key && known.has(key));
}

/** Where each field is. Several places mean that the file has its header more than once. */
export function findColumns(
  fields: Fields,
  header: string[],
  named: Record<string, string> = {},
): Map<string, number[]> {
  const headers = header.map((cell) => readHeader(cell.slice(0, 200)));
  const placesOf = (key: string): number[] =>
    headers.flatMap(({ keys }, index) => (key && keys.includes(key) ? index : []));
  function placesNamed(given: string): number[] {
    const position = Number(NUMBERED.exec(given)?.[1]);
    if (position >= 1 && position <= header.length) return [position - 1];
    const exact = header.flatMap((cell, index) => (given && cell.trim() === given ? index : []));
    return exact.length > 0 ? exact : placesOf(wordKey(given));
  }
  const taken = Object.values(named).flatMap(placesNamed);
  const recognised = ({ spellings }: Field): number[] =>
    spellings
      .map((spelling) => placesOf(spelling).filter((index) => !taken.includes(index)))
      .find((places) => places.length > 0) ?? [];
  return new Map(
    Object.entries(fields).map(([key, field]) => [
      key,
      field.name in named ? placesNamed(named[field.name]) : recognised(field),
    ]),
  );
}

export function matchColumns(
  file: InputFile,
  fields: Fields,
  header: string[],
  named: Record<string, string> = {},
): Column[] {
  return [...findColumns(fields, header, named)].flatMap(([key, places]) => {
    const field = fields[key];
    const [index] = places;
    if (places.length > 1) {
      const positions = places.map((place) => `#${place + 1}`).join(", ");
      throw refuseFile(file, {
        en: `columns ${positions} could each be ${field.name}. Choose one, as in --column "${field.name}=#${index + 1}".`,
        zh: `第 ${positions} 列都可能是${field.label}，请指定一列。`,
      });
    }
    if (places.length === 0 && named[field.name]) {
      throw refuseFile(file, {
        en: `there is no column "${named[field.name]}". Its columns are: ${header.join(", ")}.`,
        zh: `没有“${named[field.name]}”这一列。现有的列：${header.join("、")}。`,
      });
    }
    if (places.length === 0) return [];
    return { key, field, index, exponent: readHeader(header[index].slice(0, 200)).exponent };
  });
}
