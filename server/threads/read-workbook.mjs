/** Parsing a large workbook takes seconds, so it has a thread. A thread needs a file that Node runs as it is. */
import { parentPort, workerData as content } from "node:worker_threads";
import { read, SSF } from "@e965/xlsx";

const { SheetNames, Sheets, Workbook } = read(content, {
  type: typeof content === "string" ? "string" : "array",
  ...{ dense: true, raw: true, sheetStubs: true, cellNF: true, cellText: false, cellHTML: false },
});

const ERRORS = { 0: "#NULL!", 7: "#DIV/0!", 23: "#REF!", 29: "#NAME?", 36: "#NUM!", 42: "#N/A" };
const MAY_SCALE = /[千万亿]|,(?![#0])/;
// Such a file's writer puts 0 where a formula has no result yet.
const awaitsCalculation = /1|true/.test(Workbook?.CalcPr?.fullCalcOnLoad);

function valueOf(cell) {
  const { t: type, v: value, f: formula, z: format } = cell ?? {};
  const isBlank = type === "z" || value === undefined || Number.isNaN(value);
  if (type === "e") return ERRORS[value] ?? "#VALUE!";
  if (formula && (isBlank || (awaitsCalculation && value === 0))) return "#UNCALCULATED!";
  if (isBlank) return null;
  if (type !== "n" || !format) return value;
  if (MAY_SCALE.test(format) && !SSF.is_date(format)) return { value, format };
  const date = SSF.is_date(format) && SSF.format("yyyy-mm-dd", value, Workbook?.WBProps);
  return date || value;
}

function valuesOf(sheet) {
  const rows = Array.from(sheet["!data"] ?? [], (row) => Array.from(row ?? [], valueOf));
  for (const row of rows) while (row.at(-1) === null) row.pop();
  while (rows.at(-1)?.length === 0) rows.pop();
  return rows;
}

parentPort.postMessage(
  SheetNames.map((name, at) => ({
    name,
    hidden: Boolean(Workbook?.Sheets?.[at]?.Hidden),
    merges: Sheets[name]["!merges"] ?? [],
    rows: valuesOf(Sheets[name]),
  })),
);
