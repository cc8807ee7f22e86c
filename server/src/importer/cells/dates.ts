/** Months and years as people and spreadsheets write them. The machine's time zone plays no part. */
import { daysIn, type Month, monthAt, toMonth, yearOf } from "@hotel-invest/common";
import { type CellReader, Fault } from "./cell.ts";

const NOT_A_MONTH = new Fault("is not a month such as 2026-03", "不是月份，应写作 2026-03");
const NOT_A_YEAR = new Fault("is not a year such as 2026", "不是年份，应写作 2026");
const AMBIGUOUS = new Fault(
  "could be either of two months; write it as 2026-03",
  "无法确定是哪个月，请写作 2026-03",
);
const FAR_AHEAD = new Fault("is too far in the future", "日期过于靠后");

const MONTH_NAMES = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const DAY_MS = 86_400_000;
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const TIME_OF_DAY = /[T ]\d\d?:\d\d(?::\d\d(?:\.\d+)?)? ?(?:[AP]M)?$/i;
const ZONED = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d[\d:.]*(?:Z|[+-]\d\d:?\d\d)$/;

const thisMonth = (): Month => monthAt(new Date());

function dated(year: number, monthOfYear: number, day = 1): Month | Fault {
  const month = toMonth(year, monthOfYear);
  const exists = monthOfYear >= 1 && monthOfYear <= 12 && day >= 1 && day <= daysIn(month);
  return exists ? month : NOT_A_MONTH;
}

function named(name: string, year: string): Month | Fault {
  const number = MONTH_NAMES.indexOf(name.slice(0, 3).toLowerCase()) + 1;
  if (year.length === 4) return dated(Number(year), number);
  // Excel saves a month as Mar-26.
  const recent = 2000 + Number(year);
  return dated(recent > yearOf(thisMonth()) + 10 ? recent - 100 : recent, number);
}

function yearLast(first: number, second: number, year: number): Month | Fault {
  if (first > 12) return dated(year, second, first);
  return second > 12 || first === second ? dated(year, first, second) : AMBIGUOUS;
}

const FORMS: [RegExp, (...parts: string[]) => Month | Fault][] = [
  // As a number, October loses its last digit.
  [/^\d{4}\.1$/, () => AMBIGUOUS],
  [
    /^(\d{4}) ?[-/.年] ?(\d\d?)(?: ?月份?| ?[-/.月] ?(\d\d?) ?[日号]?)?$/,
    (year, month, day = "1") => dated(Number(year), Number(month), Number(day)),
  ],
  [
    /^(\d{4})(\d\d)(\d\d)?(?:\.0)?$/,
    (year, month, day = "1") => dated(Number(year), Number(month), Number(day)),
  ],
  [/^(\d{5})(?:\.\d+)?$/, (serial) => monthAt(new Date(SERIAL_EPOCH_MS + Number(serial) * DAY_MS))],
  [/^(\d\d?)[-/.](\d{4})$/, (month, year) => dated(Number(year), Number(month))],
  [
    /^(\d\d?)[-/.](\d\d?)[-/.](\d{4})$/,
    (first, second, year) => yearLast(Number(first), Number(second), Number(year)),
  ],
  [/^(?:\d\d?[ -])?([a-z]{3,9})\.?[ -](?:\d\d?,? )?(\d{4}|\d\d)$/i, named],
];

function readMonth(cell: string): Month | Fault {
  const typed = cell.normalize("NFKC");
  if (ZONED.test(typed)) return monthAt(new Date(typed));
  const date = typed.replace(TIME_OF_DAY, "");
  for (const [pattern, read] of FORMS) {
    const match = pattern.exec(date);
    if (match) return read(...match.slice(1));
  }
  return NOT_A_MONTH;
}

function plausible(month: Month | Fault, yearsAhead: number): Month | Fault {
  if (month instanceof Fault) return month;
  if (!(month >= toMonth(1900, 1))) return NOT_A_MONTH;
  return month > thisMonth() + 12 * yearsAhead ? FAR_AHEAD : month;
}

const bareYear = (cell: string): number | null => {
  const digits = /^((?:19|20)\d\d)(?:\.0|年度?)?$/.exec(cell.normalize("NFKC"));
  return digits && Number(digits[1]);
};

/** The month that a row's figures are for. */
export const reportMonth: CellReader<Month> = (cell) => plausible(readMonth(cell), 2);

/** When a hotel opened, was renovated or closed. A bare year counts as its middle. */
export const eventMonth: CellReader<Month> = (cell) => {
  const date = cell.replace(/ ?(?:开业|装修|翻新|停业)$/, "");
  const year = bareYear(date);
  if (year === null) return plausible(readMonth(date), 10);
  const june = toMonth(year, 6);
  return plausible(year === yearOf(thisMonth()) ? Math.min(june, thisMonth()) : june, 10);
};

export const year: CellReader<number> = (cell) => {
  const value = bareYear(cell);
  if (value === null) return NOT_A_YEAR;
  return value > yearOf(thisMonth()) + 1 ? FAR_AHEAD : value;
};
