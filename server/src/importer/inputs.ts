/** Opens an import's files, and settles which sheet and which columns of each are read. */
import { parse as parsePath } from "node:path";
import type { Wording } from "@hotel-invest/common";
import {
  fieldTitle,
  type FileOutline,
  type ImportOptions,
  type RowPlace,
} from "@hotel-invest/common/market";
import { MarketRefusal } from "../market/store/refusal.ts";
import { EMPTY_CELL, Fault } from "./cells/cell.ts";
import { chooseSheet, noteOnSheets, refuseRivalSheets, rivalsOf } from "./choose-sheet.ts";
import {
  doubtfulHeading,
  refuseDoubtfulHeadings,
  refuseMergedTotals,
  refuseUnitsAboveData,
} from "./doubtful-layout.ts";
import {
  type Column,
  type Fields,
  findColumns,
  knowsHeader,
  matchColumns,
  namedByHeader,
} from "./fields.ts";
import { aboutFile, columnLabel, type InputFile, refuseFile, type Sheet } from "./files/sheet.ts";
import { TABLE_SPECS } from "./tables/index.ts";
import { POSITION_FORMS } from "./tables/position.ts";

export interface Input extends InputFile {
  sheet: Sheet;
  /** Other sheets and the rows above a header are passed over, and that must never go unseen. */
  notes: Wording[];
  /** Of the file, and of the sheet and columns that are read. */
  fingerprint: string;
  source: string;
  columns: Column[];
  /** Values for every row, of fields that have no column. */
  fixed: Record<string, unknown>;
  /** Rows of all files are numbered in one run of lines, in which this file's follow `lineOffset`. */
  lineOffset: number;
}

type Reading = Pick<ImportOptions, "table" | "sheet" | "columns" | "values">;

const COORDINATE_KEYS = [...POSITION_FORMS.flat(), "polygons"];
const OUTLINE_ROWS = 5;

const NEEDS_DATUM = {
  en: "it has coordinates, so say which coordinate system they are in; a wrong one moves every point by 400 to 1,400 m. It is GCJ-02 for Amap, Tencent, Ctrip and Meituan, BD-09 for Baidu, and WGS-84 for GPS, OpenStreetMap and Tianditu.",
  zh: "文件含有坐标，请选择坐标系；选错会使每个点偏移 400 至 1,400 米。高德、腾讯、携程、美团为 GCJ-02，百度为 BD-09，GPS、OpenStreetMap、天地图为 WGS-84。",
};

export function placeOfLine(inputs: Input[], line: number): RowPlace {
  const { name, lineOffset } =
    inputs.filter((input) => input.lineOffset < line).at(-1) ?? inputs[0];
  return { file: name, row: line - lineOffset };
}

function fieldsOf({ table, columns, values = {} }: Reading, { header }: Sheet): Fields {
  const spec = TABLE_SPECS[table];
  const fields = Object.entries(spec.fieldsFor?.(header, columns) ?? spec.fields);
  return Object.fromEntries(
    fields.map(([key, field]) => [key, { ...field, fixed: values[field.name] ?? field.fixed }]),
  );
}

function fixedValues(file: InputFile, fields: Fields): Input["fixed"] {
  const values: Input["fixed"] = {};
  for (const [key, { fixed, read }] of Object.entries(fields)) {
    if (!fixed) continue;
    const value = (values[key] = read(fixed, 0) ?? EMPTY_CELL);
    if (!(value instanceof Fault)) continue;
    throw refuseFile(file, {
      en: `"${fixed}" ${value.cause.en}.`,
      zh: `“${fixed}”${value.cause.zh}。`,
    });
  }
  return values;
}

function refuseUnknownFields({ table, columns, values }: Reading, fields: Fields): void {
  const names = Object.values(fields).map(({ name }) => name);
  const unknown = Object.keys({ ...columns, ...values }).find((name) => !names.includes(name));
  if (unknown === undefined) return;
  throw new MarketRefusal({
    en: `${table} has no field "${unknown}". Its fields are: ${names.join(", ")}.`,
    zh: `${table} 表没有“${unknown}”字段。可用字段：${names.join("、")}。`,
  });
}

async function openSheet(
  file: InputFile,
  reading: Reading,
): Promise<{ sha256: string; sheets: Sheet[]; sheet: Sheet }> {
  // Loaded late: its encoding tables would slow the start of every command.
  const { openFile } = await import("./files/open-file.ts");
  const knows = knowsHeader(TABLE_SPECS[reading.table].fields, reading.columns);
  const opened = await openFile(file, knows);
  return { ...opened, sheet: chooseSheet(file, opened.sheets, fits(reading), reading.sheet) };
}

/** The fields in use, given those `found`. Of several ways to give a position, only the best is. */
function withOnePosition(found: string[]): string[] {
  const form = POSITION_FORMS.find((keys) => keys.every((key) => found.includes(key)));
  const unused = POSITION_FORMS.flat().filter((key) => !form?.includes(key));
  return form ? found.filter((key) => !unused.includes(key)) : found;
}

function foundKeys(reading: Reading, sheet: Sheet): string[] {
  const fields = fieldsOf(reading, sheet);
  const places = findColumns(fields, sheet.header, reading.columns);
  const found = Object.keys(fields).filter((key) => fields[key].fixed || places.get(key)?.length);
  return withOnePosition(found);
}

function missingFields(reading: Reading, sheet: Sheet): Fields[string][] {
  const [fields, found] = [fieldsOf(reading, sheet), foundKeys(reading, sheet)];
  const has = (key: string): boolean => found.includes(key);
  const nearest = (TABLE_SPECS[reading.table].needs ?? []).flatMap(
    (sets) =>
      sets.find((keys) => keys.every(has)) ?? sets.find((keys) => keys.some(has)) ?? sets[0],
  );
  const required = Object.keys(fields).filter((key) => fields[key].required);
  return [...nearest, ...required].filter((key) => !has(key)).map((key) => fields[key]);
}

const fits = (reading: Reading) => (sheet: Sheet) => missingFields(reading, sheet).length === 0;

function refuseMissingColumns(file: InputFile, reading: Reading, sheet: Sheet): void {
  const [{ advice }, missing] = [TABLE_SPECS[reading.table], missingFields(reading, sheet)];
  if (missing.length === 0) return;
  const present = sheet.header.filter(Boolean).join(", ").slice(0, 600);
  const [inSheet, ofSheet] = sheet.name
    ? [` of sheet "${sheet.name}"`, `工作表“${sheet.name}”中`]
    : ["", ""];
  const en = `no column${inSheet} was recognised as "${missing.map(({ name }) => fieldTitle(name)).join('" or "')}". Its columns are: ${present}. ${advice ? `${advice.en} ` : ""}Choose the right column, or give one value for every row.`;
  const zh = `${ofSheet}找不到“${missing.map(({ label }) => label).join("”“")}”列。现有的列：${present}。请指定对应的列，或为所有行填写同一个值。${advice?.zh ?? ""}`;
  const [{ name }] = missing;
  throw refuseFile(file, { en, zh }, `--column ${name}=HEADER or --set ${name}=VALUE`);
}

export async function openInput(file: InputFile, options: ImportOptions): Promise<Input> {
  const { sha256, sheets, sheet } = await openSheet(file, options);
  if (!options.sheet) refuseRivalSheets(file, sheet, rivalsOf(sheet, sheets, fits(options)));
  const fields = fieldsOf(options, sheet);
  refuseUnknownFields(options, fields);
  const matched = matchColumns(file, fields, sheet, options.columns);
  refuseMissingColumns(file, options, sheet);
  const inUse = foundKeys(options, sheet);
  if (!options.datum && inUse.some((key) => COORDINATE_KEYS.includes(key))) {
    throw refuseFile(file, NEEDS_DATUM, "--datum gcj02, bd09 or wgs84");
  }
  const columns = matched.filter(({ key }) => inUse.includes(key));
  refuseUnitsAboveData(file, sheet, columns);
  refuseDoubtfulHeadings(file, sheet, columns, options.columns);
  refuseMergedTotals(file, sheet, columns);
  const fitsByHeader = fits({ ...options, columns: namedByHeader(options.columns) });
  const notes = noteOnSheets(sheet, sheets, rivalsOf(sheet, sheets, fitsByHeader));
  const row = sheet.firstHeaderRow ?? sheet.headerRow;
  const en = `the header is row ${row}, so the rows above it are not read.`;
  if (row > 1) notes.push({ en, zh: `表头在第 ${row} 行，其上各行不会读取。` });
  const read = columns.map(({ key, index }) => key + index);
  const said = Object.entries({ ...options.values, ...options.words });
  return {
    ...file,
    sheet,
    notes: notes.map((note) => aboutFile(file, note)),
    fingerprint: [sha256, sheet.name, ...read, ...said].join("/"),
    source: options.source ?? parsePath(file.name).name,
    columns,
    fixed: fixedValues(file, fields),
    lineOffset: Infinity,
  };
}

/**
 * For choosing columns before an import, so nothing that is missing or doubtful is refused yet. A
 * sheet or column that the operator has to choose is null.
 */
export async function outlineFile(file: InputFile, reading: Reading): Promise<FileOutline> {
  const { sheets, sheet } = await openSheet(file, reading);
  const fields = fieldsOf(reading, sheet);
  const places = findColumns(fields, sheet.header);
  const inUse = foundKeys(reading, sheet);
  const firstRows: string[][] = [];
  for await (const cells of sheet.rows()) {
    if (cells.some(Boolean)) firstRows.push(cells.map((cell) => cell.slice(0, 60)));
    if (firstRows.length === OUTLINE_ROWS) break;
  }
  const needsChoice = !reading.sheet && rivalsOf(sheet, sheets, fits(reading)).length > 0;
  return {
    sheets: sheets.flatMap(({ name }) => name ?? []),
    sheet: needsChoice ? null : (sheet.name ?? null),
    headers: sheet.header.map((_, index) => columnLabel(sheet, index)),
    firstRows,
    fields: Object.entries(fields).flatMap(([key, field]) => {
      const { name, label, required, fixed } = field;
      if (fixed) return [];
      const found = inUse.includes(key) ? (places.get(key) ?? []) : [];
      const isClear = found.length === 1 && !doubtfulHeading(sheet, { field, index: found[0] });
      const column = isClear ? found[0] : null;
      return { name, label, required, holdsCoordinates: COORDINATE_KEYS.includes(key), column };
    }),
  };
}
