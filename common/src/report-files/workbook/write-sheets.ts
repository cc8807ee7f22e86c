import type { Cell, DataValidation, NamedRange } from "hucre";
import { colToLetter, writeXlsx, type WriteSheet } from "hucre/xlsx";
import type { RichCell, Sheet } from "./sheet.ts";

type TitledSheet = Sheet & { title: string };
type PlacedCell = RichCell & { line: number; column: number };

const FONT = { name: "Calibri", size: 11 };

/** Blue on yellow is how financial models mark what may be typed over. */
const INPUT_STYLE: Cell["style"] = {
  font: { ...FONT, color: { rgb: "0000FF" } },
  fill: { type: "pattern", pattern: "solid", fgColor: { rgb: "FFF9DB" } },
};

const placedCells = ({ rows }: Sheet): PlacedCell[] =>
  rows.flatMap((row, line) =>
    row.map((cell, column) => ({
      line,
      column,
      bold: line === 0,
      ...(typeof cell === "object" && cell !== null ? cell : { value: cell }),
    })),
  );

function xlsxCell({ value, formula, format, bold, input }: RichCell, wraps = false): Partial<Cell> {
  const style: Cell["style"] = {
    ...(bold && { font: { ...FONT, bold } }),
    ...(input && INPUT_STYLE),
    ...(format && { numFmt: format, alignment: { horizontal: "right" } }),
    ...(wraps && { alignment: { wrapText: true, vertical: "top" } }),
  };
  // A name such as "#N/A" goes in as rich text, or it would become an error value.
  const looksLikeError = typeof value === "string" && value.startsWith("#");
  return {
    value,
    ...(Object.keys(style).length > 0 && { style }),
    ...(formula && { formula, formulaResult: value }),
    ...(looksLikeError && { richText: [{ text: value }] }),
  };
}

const address = (column: number, line: number): string => `$${colToLetter(column)}$${line + 1}`;

function validationOf({ input, line, column }: PlacedCell): DataValidation | [] {
  if (!input) return [];
  return {
    range: `${colToLetter(column)}${line + 1}`,
    type: input.whole ? "whole" : "decimal",
    operator: "between",
    formula1: String(input.least),
    formula2: String(input.most),
    allowBlank: true,
    showErrorMessage: true,
  };
}

function namedRange(title: string, { name, line, column, height }: PlacedCell): NamedRange | [] {
  if (!name) return [];
  const end = height ? `:${address(column, line + height - 1)}` : "";
  return { name, range: `'${title}'!${address(column, line)}${end}` };
}

const LINE_POINTS = 15;

/** Only Excel makes a row taller by itself. A Chinese character is two columns wide. */
function wrappedHeights({ widths }: Sheet, cells: PlacedCell[]): WriteSheet["rowDefs"] {
  const tall = cells.flatMap(({ value, line, column }) => {
    const lines = Math.ceil(String(value).replace(/[^ -~]/g, "  ").length / widths[column]);
    return lines > 1 ? [[line, { height: lines * LINE_POINTS }] as const] : [];
  });
  return new Map(tall);
}

function xlsxSheet(sheet: TitledSheet, cells: PlacedCell[]): WriteSheet {
  return {
    name: sheet.title,
    columns: sheet.widths.map((width) => ({ width })),
    rows: [],
    cells: new Map(
      cells.map((cell) => [`${cell.line},${cell.column}`, xlsxCell(cell, sheet.wraps)]),
    ),
    dataValidations: cells.flatMap(validationOf),
    rowDefs: sheet.wraps ? wrappedHeights(sheet, cells) : undefined,
    freezePane: { rows: 1, columns: sheet.frozenColumns },
  };
}

export function writeSheets(sheets: TitledSheet[]): Promise<Uint8Array> {
  const placed = sheets.map((sheet) => ({ sheet, cells: placedCells(sheet) }));
  return writeXlsx({
    sheets: placed.map(({ sheet, cells }) => xlsxSheet(sheet, cells)),
    namedRanges: placed.flatMap(({ sheet, cells }) =>
      cells.flatMap((cell) => namedRange(sheet.title, cell)),
    ),
  });
}
