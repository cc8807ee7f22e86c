/** The columns that a table's files may have, and how a file's headers are matched to them. */
import { fieldTitle } from "@hotel-invest/common/market";
import { type CellReader, wordKey } from "./cells/cell.ts";
import {
  readUnit,
  type Unit,
  UNITS,
  type VatNote,
  vatNoteIn,
  withoutVatNote,
} from "./cells/units.ts";
import {
  columnLabel,
  type Heading,
  type InputFile,
  type KnowsHeader,
  refuseFile,
} from "./files/sheet.ts";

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
  /** Its value in every row, in place of a column. */
  fixed?: string;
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
  /** What its header says of VAT. */
  vat?: VatNote;
}

interface Header {
  /** The keys that it may be known by. */
  keys: string[];
  unit?: Unit;
}

/** Sets a unit aside, as in 营收(万元). Any other note, as in 价格(美元), is part of the name. */
function readHeader(cell: string): Header {
  const text = withoutVatNote(cell.slice(0, 200).normalize("NFKC")).trim();
  const [, name, bracketed, suffix = ""] =
    /^(.+?)(?:[([【](.*)[)\]】]|[/_ ]?((?:百万|[千万亿])元|万人|cents|fen))$/i.exec(text) ?? [];
  // Map services nest their fields, as in biz_ext.rating.
  const keys = [wordKey(text), wordKey(text.replace(/^biz_ext\./, ""))];
  const unit = name ? readUnit(bracketed ?? suffix) : undefined;
  if (!unit) return { keys: /[$€£%]/.test(text) ? [] : keys };
  return { keys: [...keys, wordKey(name)], unit };
}

export function unitFits({ name, read }: Field, unit?: Unit): boolean {
  // A fee for each room is a sum of money, but is headed as a price is: 元/间.
  const units = name.endsWith("_per_room") ? UNITS.price : read.units;
  return !unit || !units || units.test(unit.name);
}

/** 分 is a hundredth of a yuan, but also a rating's point. */
export function exponentOf({ read }: Field, unit?: Unit): number {
  const isFen = unit && /^(?:分|fen|cents)/.test(unit.name) && read.units?.test("元");
  return isFen ? -2 : (unit?.exponent ?? 0);
}

/** Revenue and room prices carry one rate of VAT. Each cost has its own, so it can't be added back. */
export const carriesRoomVat = ({ name }: Field): boolean => /revenue|price/.test(name);

/** A column named by its number, as in #4. */
const NUMBERED = /^#(\d+)$/;

/** The choices that hold for any sheet. */
export const namedByHeader = (named: Record<string, string> = {}): Record<string, string> =>
  Object.fromEntries(Object.entries(named).filter(([, given]) => given && !NUMBERED.test(given)));

export function knowsHeader(fields: Fields, named: Record<string, string> = {}): KnowsHeader {
  const known = new Set([
    ...Object.values(fields).flatMap(({ spellings }) => spellings),
    ...Object.values(namedByHeader(named)).map(wordKey),
  ]);
  return (cell) => cell.length < 200 && readHeader(cell).keys.some((key) => key && known.has(key));
}

/** Where each field is. Several places mean that the file has its header more than once. */
export function findColumns(
  fields: Fields,
  header: string[],
  named: Record<string, string> = {},
): Map<string, number[]> {
  const headers = header.map(readHeader);
  const placesOf = (key: string): number[] =>
    headers.flatMap(({ keys }, index) => (key && keys.includes(key) ? index : []));
  function placesNamed(given: string): number[] {
    const position = Number(NUMBERED.exec(given)?.[1]);
    if (position >= 1 && position <= header.length) return [position - 1];
    const exact = header.flatMap((cell, index) => (given && cell.trim() === given ? index : []));
    return exact.length > 0 ? exact : placesOf(wordKey(given));
  }
  const taken = Object.values(named).flatMap(placesNamed);
  function recognised(field: Field): number[] {
    const found = field.spellings
      .map((spelling) => placesOf(spelling).filter((index) => !taken.includes(index)))
      .filter((places) => places.length > 0);
    const fitting = found
      .map((places) => places.filter((index) => unitFits(field, headers[index].unit)))
      .find((places) => places.length > 0);
    return fitting ?? found[0] ?? [];
  }
  return new Map(
    Object.entries(fields).map(([key, field]) => {
      if (field.fixed) return [key, []];
      return [key, field.name in named ? placesNamed(named[field.name]) : recognised(field)];
    }),
  );
}

export function matchColumns(
  file: InputFile,
  fields: Fields,
  heading: Heading,
  named: Record<string, string> = {},
): Column[] {
  const { header } = heading;
  return [...findColumns(fields, header, named)].flatMap(([key, places]) => {
    const field = fields[key];
    const [index] = places;
    const [{ name, label }, title] = [field, fieldTitle(field.name)];
    if (places.length > 1) {
      const positions = places.map((place) => `#${place + 1}`).join(", ");
      const labels = places.map((place) => columnLabel(heading, place));
      const en = `columns ${positions} (${labels.join("; ")}) could each be "${title}". Choose one.`;
      const zh = `第 ${positions} 列（${labels.join("；")}）都可能是${label}，请指定一列。`;
      throw refuseFile(file, { en, zh }, `--column "${name}=#NUMBER"`);
    }
    if (places.length === 0 && named[name] && !field.fixed) {
      throw refuseFile(file, {
        en: `there is no column "${named[name]}". Its columns are: ${header.join(", ")}.`,
        zh: `没有“${named[name]}”这一列。现有的列：${header.join("、")}。`,
      });
    }
    if (places.length === 0) return [];
    const { unit } = readHeader(header[index]);
    const vat = field.read.units?.test("元") ? vatNoteIn(columnLabel(heading, index)) : undefined;
    if (!unitFits(field, unit) || (vat === "excluded" && !carriesRoomVat(field))) {
      const en = `the unit of "${header[index]}" doesn't fit "${title}"${vat ? ", which includes VAT" : ""}. Choose another column, or leave it out.`;
      const zh = `“${header[index]}”的单位不适用于${label}${vat ? "（应含税）" : ""}。请另选一列，或不导入该字段。`;
      throw refuseFile(file, { en, zh }, `--column ${name}=`);
    }
    return { key, field, index, exponent: exponentOf(field, unit), vat };
  });
}
