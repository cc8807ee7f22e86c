/** Opens an import's files, and settles which sheet and which columns of each are read. */
import { parse as parsePath } from "node:path";
import type { Wording } from "@hotel-invest/common";
import type { FileOutline, ImportOptions, RowPlace } from "@hotel-invest/common/market";
import { MarketRefusal } from "../market/store/refusal.ts";
import { chooseSheet, noteOnSheets, refuseRivalSheets, rivalsOf } from "./choose-sheet.ts";
import {
  doubtfulHeading,
  refuseDoubtfulHeadings,
  refuseMergedTotals,
  refuseUnitsAboveData,
} from "./doubtful-layout.ts";
import { type Column, findColumns, knowsHeader, matchColumns, namedByHeader } from "./fields.ts";
import { columnLabel, type InputFile, refuseFile, type Sheet } from "./files/sheet.ts";
import { TABLE_SPECS } from "./tables/index.ts";
import { POSITION_FORMS } from "./tables/position.ts";
import type { TableSpec } from "./tables/table-spec.ts";

export interface Input extends InputFile {
  sheet: Sheet;
  /** For a workbook: which sheets are read and which are not. */
  sheetNote?: Wording;
  /** Of the file, and of the sheet and columns that are read. */
  fingerprint: string;
  source: string;
  columns: Column[];
  /** Rows of all files are numbered in one run of lines, in which this file's follow `lineOffset`. */
  lineOffset: number;
}

type Reading = Pick<ImportOptions, "table" | "sheet" | "columns">;

const COORDINATE_KEYS = [...POSITION_FORMS.flat(), "polygons"];
const OUTLINE_ROWS = 5;

const NEEDS_DATUM = {
  en: "it has coordinates, so say which datum they are in; a wrong one moves every point by 400 to 1,400 m. Use --datum gcj02 for Amap, Tencent, Ctrip and Meituan, --datum bd09 for Baidu, and --datum wgs84 for GPS, OpenStreetMap and Tianditu.",
  zh: "文件含有坐标，请选择坐标系；选错会使每个点偏移 400 至 1,400 米。高德、腾讯、携程、美团为 GCJ-02，百度为 BD-09，GPS、OpenStreetMap、天地图为 WGS-84。",
};

export function placeOfLine(inputs: Input[], line: number): RowPlace {
  const { name, lineOffset } =
    inputs.filter((input) => input.lineOffset < line).at(-1) ?? inputs[0];
  return { file: name, row: line - lineOffset };
}

function refuseUnknownFields({ table, columns = {} }: Reading): void {
  const names = Object.values(TABLE_SPECS[table].fields).map(({ name }) => name);
  const unknown = Object.keys(columns).find((name) => !names.includes(name));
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
  refuseUnknownFields(reading);
  // Loaded late: its encoding tables would slow the start of every command.
  const { openFile } = await import("./files/open-file.ts");
  const opened = await openFile(
    file,
    knowsHeader(TABLE_SPECS[reading.table].fields, reading.columns),
  );
  return { ...opened, sheet: chooseSheet(file, opened.sheets, fits(reading), reading.sheet) };
}

/** The fields in use, given those `found`. Of several ways to give a position, only the best is. */
function withOnePosition(found: string[]): string[] {
  const form = POSITION_FORMS.find((keys) => keys.every((key) => found.includes(key)));
  const unused = POSITION_FORMS.flat().filter((key) => !form?.includes(key));
  return form ? found.filter((key) => !unused.includes(key)) : found;
}

function foundKeys({ table, columns }: Reading, { header }: Sheet): string[] {
  const places = findColumns(TABLE_SPECS[table].fields, header, columns);
  return withOnePosition([...places.keys()].filter((key) => places.get(key)?.length));
}

function missingKeys({ fields, needsOneOf = [[]] }: TableSpec, found: string[]): string[] {
  const has = (key: string): boolean => found.includes(key);
  const nearest =
    needsOneOf.find((keys) => keys.every(has)) ?? needsOneOf.find((keys) => keys.some(has));
  const required = Object.keys(fields).filter((key) => fields[key].required);
  return [...required, ...(nearest ?? needsOneOf[0])].filter((key) => !has(key));
}

const fits =
  (reading: Reading) =>
  (sheet: Sheet): boolean =>
    missingKeys(TABLE_SPECS[reading.table], foundKeys(reading, sheet)).length === 0;

function refuseMissingColumns(file: InputFile, reading: Reading, sheet: Sheet): void {
  const spec = TABLE_SPECS[reading.table];
  const missing = missingKeys(spec, foundKeys(reading, sheet)).map((key) => spec.fields[key]);
  if (missing.length === 0) return;
  const present = sheet.header.filter(Boolean).join(", ").slice(0, 600);
  const [inSheet, ofSheet] = sheet.name
    ? [` of sheet "${sheet.name}"`, `工作表“${sheet.name}”中`]
    : ["", ""];
  throw refuseFile(
    file,
    {
      en: `no column${inSheet} was recognised as ${missing.map(({ name }) => name).join(" or ")}. Its columns are: ${present}. ${spec.advice ? `${spec.advice.en} ` : ""}Choose the right column.`,
      zh: `${ofSheet}找不到“${missing.map(({ label }) => label).join("”“")}”列。现有的列：${present}。请指定对应的列。${spec.advice?.zh ?? ""}`,
    },
    `--column ${missing[0].name}=HEADER`,
  );
}

export async function openInput(file: InputFile, options: ImportOptions): Promise<Input> {
  const { sha256, sheets, sheet } = await openSheet(file, options);
  if (!options.sheet) refuseRivalSheets(file, sheet, rivalsOf(sheet, sheets, fits(options)));
  const matched = matchColumns(file, TABLE_SPECS[options.table].fields, sheet, options.columns);
  refuseMissingColumns(file, options, sheet);
  const inUse = foundKeys(options, sheet);
  if (!options.datum && inUse.some((key) => COORDINATE_KEYS.includes(key))) {
    throw refuseFile(file, NEEDS_DATUM);
  }
  const columns = matched.filter(({ key }) => inUse.includes(key));
  refuseUnitsAboveData(file, sheet, columns);
  refuseDoubtfulHeadings(file, sheet, columns, options.columns);
  refuseMergedTotals(file, sheet, columns);
  const fitsByHeader = fits({ ...options, columns: namedByHeader(options.columns) });
  return {
    ...file,
    sheet,
    sheetNote: noteOnSheets(file, sheet, sheets, rivalsOf(sheet, sheets, fitsByHeader)),
    fingerprint: [sha256, sheet.name, ...columns.map(({ key, index }) => key + index)].join("/"),
    source: options.source ?? parsePath(file.name).name,
    columns,
    lineOffset: Infinity,
  };
}

/**
 * For choosing columns before an import, so nothing that is missing or doubtful is refused yet. A
 * sheet or column that the operator has to choose is null.
 */
export async function outlineFile(file: InputFile, reading: Reading): Promise<FileOutline> {
  const { sheets, sheet } = await openSheet(file, reading);
  const { fields } = TABLE_SPECS[reading.table];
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
    fields: Object.entries(fields).map(([key, field]) => {
      const { name, label, required } = field;
      const found = inUse.includes(key) ? (places.get(key) ?? []) : [];
      const isClear = found.length === 1 && !doubtfulHeading(sheet, { field, index: found[0] });
      const column = isClear ? found[0] : null;
      return { name, label, required, holdsCoordinates: COORDINATE_KEYS.includes(key), column };
    }),
  };
}
