/** A sheet as this folder describes one. `write-sheets.ts` turns it into xlsx. */
export type Value = string | number | null;

export interface RichCell {
  /** With a formula, its result: a phone's preview shows what is saved and calculates nothing. */
  value: Value;
  formula?: string;
  format?: string;
  bold?: boolean;
  /** For the reader to change, within these bounds. */
  input?: { least: number; most: number; whole: boolean };
  /** What formulas call this cell, or the `height` cells from it downwards. */
  name?: string;
  height?: number;
}

export type Row = (Value | RichCell)[];

export interface Sheet {
  widths: number[];
  /** The first is the heading. */
  rows: Row[];
  wraps?: boolean;
  /** How many columns stay in view, beside the heading. */
  frozenColumns?: number;
}

export const FORMATS = {
  whole: "#,##0",
  fen: "#,##0.00",
  percent: "0.0#%",
  times: '0.00"×"',
};

export const NONE = "—";

export const yuan = (cents: number): number => cents / 100;

export const bold = (value: Value): RichCell => ({ value, bold: true });
