/** Opens an import's files, and settles which sheet and which columns of each are read. */
import { parse as parsePath } from "node:path";
import type { FileOutline, ImportOptions, RowPlace } from "@hotel-invest/common/market";
import { MarketRefusal } from "../store/refusal.ts";
import { type Column, findColumns, knowsHeader, matchColumns } from "./fields.ts";
import { type InputFile, likeliest, refuseFile, type Sheet } from "./files/sheet.ts";
import { TABLE_SPECS } from "./tables/index.ts";
import { POSITION_FORMS } from "./tables/position.ts";
import type { TableSpec } from "./tables/table-spec.ts";

export interface Input extends InputFile {
  sheet: Sheet;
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

/** As in 单位：万元, but not 单位：万达酒店. */
const LARGE_UNIT = /单位[:：\s]*(?:人民币)?(?:百万|[千万亿])(?:元|人|间|平方米|(?!\p{L}))/u;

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
  const named = opened.sheets.filter(
    ({ name }) => !name || !reading.sheet || name === reading.sheet,
  );
  const sheet = likeliest(named);
  if (sheet) return { ...opened, sheet };
  if (opened.sheets.length === 0)
    throw refuseFile(file, { en: "the file is empty.", zh: "文件是空的。" });
  const names = opened.sheets.map(({ name }) => name);
  throw refuseFile(file, {
    en: `there is no sheet "${reading.sheet}". Its sheets are: ${names.join(", ")}.`,
    zh: `没有工作表“${reading.sheet}”。现有：${names.join("、")}。`,
  });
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

function refuseMissingColumns(file: InputFile, reading: Reading, sheet: Sheet): void {
  const spec = TABLE_SPECS[reading.table];
  const missing = missingKeys(spec, foundKeys(reading, sheet)).map((key) => spec.fields[key]);
  if (missing.length === 0) return;
  const present = sheet.header.filter(Boolean).join(", ").slice(0, 600);
  throw refuseFile(file, {
    en: `no column was recognised as ${missing.map(({ name }) => name).join(" or ")}. Its columns are: ${present}. Name the right one with --column ${missing[0].name}=HEADER. ${spec.advice?.en ?? ""}`.trim(),
    zh: `找不到“${missing.map(({ label }) => label).join("”“")}”列。现有的列：${present}。请指定对应的列。${spec.advice?.zh ?? ""}`,
  });
}

function refuseRivalSheets(file: InputFile, reading: Reading, sheets: Sheet[]): void {
  const fitting = sheets
    .filter(
      (sheet) => missingKeys(TABLE_SPECS[reading.table], foundKeys(reading, sheet)).length === 0,
    )
    .map(({ name }) => name);
  if (reading.sheet || fitting.length < 2) return;
  throw refuseFile(file, {
    en: `several sheets hold this table: ${fitting.join(", ")}. Import each with --sheet NAME.`,
    zh: `有多个工作表符合：${fitting.join("、")}。请逐个选择导入。`,
  });
}

/** Such a title doesn't say which columns it means, and passing it over would shrink their figures. */
function refuseUnitInTitle(file: InputFile, { title = "" }: Sheet): void {
  const [unit] = LARGE_UNIT.exec(title) ?? [];
  if (!unit) return;
  throw refuseFile(file, {
    en: `a line above the header says "${unit}". Remove it, and put the unit in each header that it applies to, as in 营业收入(万元).`,
    zh: `表头上方写有“${unit}”。请删去该行，并把单位写进相应的表头，如“营业收入(万元)”。`,
  });
}

function refuseMergedTotals(file: InputFile, sheet: Sheet, columns: Column[]): void {
  const totals = columns.filter(({ field }) => field.read.addsUp).map(({ index }) => index);
  const merged = sheet.merged?.find(({ column }) => totals.includes(column));
  if (!merged) return;
  const [header, row] = [sheet.header[merged.column], merged.row];
  throw refuseFile(file, {
    en: `"${header}" has a merged cell at row ${row}, which could be each row's figure or their total. Unmerge it, and give each row its own.`,
    zh: `“${header}”列第 ${row} 行是合并单元格，无法判断是每行的数值还是合计。请取消合并，并逐行填写。`,
  });
}

export async function openInput(file: InputFile, options: ImportOptions): Promise<Input> {
  const { sha256, sheets, sheet } = await openSheet(file, options);
  refuseRivalSheets(file, options, sheets);
  const matched = matchColumns(
    file,
    TABLE_SPECS[options.table].fields,
    sheet.header,
    options.columns,
  );
  refuseMissingColumns(file, options, sheet);
  refuseUnitInTitle(file, sheet);
  const inUse = foundKeys(options, sheet);
  if (!options.datum && inUse.some((key) => COORDINATE_KEYS.includes(key))) {
    throw refuseFile(file, NEEDS_DATUM);
  }
  const columns = matched.filter(({ key }) => inUse.includes(key));
  refuseMergedTotals(file, sheet, columns);
  return {
    ...file,
    sheet,
    fingerprint: [sha256, sheet.name, ...columns.map(({ key, index }) => key + index)].join("/"),
    source: options.source ?? parsePath(file.name).name,
    columns,
    lineOffset: Infinity,
  };
}

/** For choosing columns before an import, so nothing that is missing or doubtful is refused yet. */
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
  return {
    sheets: sheets.flatMap(({ name }) => name ?? []),
    sheet: sheet.name ?? null,
    headers: sheet.header,
    firstRows,
    fields: Object.entries(fields).map(([key, { name, label, required }]) => {
      const found = inUse.includes(key) ? (places.get(key) ?? []) : [];
      const column = found.length === 1 ? found[0] : null;
      return { name, label, required, holdsCoordinates: COORDINATE_KEYS.includes(key), column };
    }),
  };
}
