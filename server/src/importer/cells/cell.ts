/** What every kind of cell has in common. */
import { stripVTControlCharacters } from "node:util";
import type { Wording } from "@hotel-invest/common";
import type { UnknownWord } from "@hotel-invest/common/market";

/** Why a cell or row can't be taken. Returned, not thrown: a file may hold millions. */
export class Fault {
  readonly cause: Wording;

  /** `field` is the one to blame. With a `question`, the operator can say what the cell means. */
  constructor(
    en: string,
    zh: string,
    readonly field?: string,
    readonly question?: Pick<UnknownWord, "choices"> & Partial<UnknownWord>,
  ) {
    this.cause = { en, zh };
  }

  blaming(field?: string, question = this.question): Fault {
    return new Fault(this.cause.en, this.cause.zh, field, question);
  }
}

/**
 * Reads a cell that isn't empty. Null means that it says "unknown". `exponent` is the power of ten
 * of a unit in the header, 4 for 万元.
 */
export interface CellReader<Value> {
  (text: string, exponent: number): Value | null | Fault;
  /** It reads figures that add up over rows, as nights do and prices don't. */
  addsUp?: boolean;
  /** It reads figures, and these are the units that they may be in. */
  units?: RegExp;
}

const PLAIN_NUMBER = /^[\d.]+$/;
const EMPTY = /^(?:[-–—－/]*|\[\]|暂无.{0,4}|无|未知|不详|#?n\/a|na|nan|null|none|\\N)$/i;

/** The text without padding, or the wrappers that keep a spreadsheet from changing it. */
export function cleanCell(raw: string): string {
  if (PLAIN_NUMBER.test(raw)) return raw;
  const text = stripVTControlCharacters(raw)
    .replace(/[\u200b\ufeff]/g, "")
    .replace(/[\p{Control}\s]+/gu, " ")
    .trim()
    .replace(/^="(.*)"$|^'([=+\-@].*)$/, "$1$2");
  return EMPTY.test(text) ? "" : text;
}

export const EMPTY_CELL = new Fault("is empty", "不能为空");

const NO_RESULT = new Fault(
  "is a formula with no saved result; open the file in Excel or WPS and save it again",
  "是未保存计算结果的公式，请用 Excel 或 WPS 打开后重新保存",
);
const FORMULA_ERROR = new Fault(
  "is a formula's error; mend the formula or empty the cell",
  "是公式的错误值，请修正公式或清空该格",
);
const ERROR_VALUE = /^(?:#(?:DIV\/0!|[A-Z]{3,}[!?]|GETTING_DATA)|Err:5\d\d)$/;

/** The fault in a cell whose formula gave no value, whatever its column holds. */
export function errorIn(cell: string): Fault | undefined {
  if (cell === "#UNCALCULATED!") return NO_RESULT;
  return ERROR_VALUE.test(cell) ? FORMULA_ERROR : undefined;
}

/** For comparing words: neither case, width, spaces nor punctuation count. */
export const wordKey = (text: string): string =>
  text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{Letter}\p{Number}]/gu, "");

export const text =
  (maxLength: number): CellReader<string> =>
  (cell) => {
    if (/[\ufffd\p{Surrogate}]/u.test(cell)) {
      return new Fault(
        "has garbled characters; save the whole file as UTF-8 or GBK",
        "含有乱码，请将整个文件存为 UTF-8 或 GBK",
      );
    }
    if (cell.length <= maxLength) return cell.normalize("NFC");
    return new Fault(`is longer than ${maxLength} characters`, `超过 ${maxLength} 个字符`);
  };

/** An id or code. A spreadsheet may have made a number of it. */
export const identifier: CellReader<string> = (cell, exponent) => {
  const id = cell.normalize("NFKC").replace(/^(\d+)\.0+$/, "$1");
  if (!/^\d(\.\d+)?e\+\d+$/i.test(id)) return text(100)(id, exponent);
  return new Fault(
    "has lost digits to a spreadsheet; format the column as text and export it again",
    "已被表格软件改写为科学计数法，请将该列设为文本后重新导出",
  );
};

/** One of a closed list. `spellings` gives each value's other names, between spaces. */
export function choice<Value extends string>(spellings: Record<Value, string>): CellReader<Value> {
  const values = Object.keys(spellings) as Value[];
  const byKey = new Map(
    values.flatMap((value) =>
      [value, ...spellings[value].split(" ")].map((word) => [wordKey(word), value] as const),
    ),
  );
  const choices = values.map((en) => ({ en, zh: spellings[en].split(" ")[0] }));
  const [en, zh] = [values.join(", "), choices.map(({ zh }) => zh).join("、")];
  const unknown = new Fault(`is not one of ${en}`, `应为${zh}之一`, undefined, { choices });
  return (cell) => byKey.get(wordKey(cell)) ?? unknown;
}
