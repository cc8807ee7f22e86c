/** How a plan's numbers are typed and shown. */
import { describeIssue, faultText } from "../faults.ts";
import { formatNumber, parseNumber, parseYuan } from "../money.ts";
import type { Language, Wording } from "../wording.ts";
import type { z } from "zod";

export interface Notation {
  unit: Wording;
  /** For inside a box, if the unit would crowd a long number. */
  shortUnit?: Wording;
  /** The stored value times this is the number that is typed. */
  scale: number;
  decimals: number;
  /** The stored value for a text, or null if it is no number. */
  read(text: string): number | null;
}

export const counted = (en: string, zh: string): Notation => ({
  unit: { en, zh },
  scale: 1,
  decimals: 2,
  read: parseNumber,
});
export const YUAN: Notation = {
  unit: { en: "yuan", zh: "元" },
  shortUnit: { en: "¥", zh: "元" },
  scale: 0.01,
  decimals: 2,
  read: parseYuan,
};

/** A sum typed with its own 万, 亿 or 元 means what it says. */
export const LARGE_SUM: Notation = {
  unit: { en: "万", zh: "万元" },
  scale: 1e-6,
  decimals: 6,
  read: (text) => parseYuan(/[万亿元]/.test(text) ? text : `${text.trim()}万`),
};

/** English has no 万, so there large sums are in yuan. */
export const notationIn = (notation: Notation, language: Language): Notation =>
  notation === LARGE_SUM && language === "en" ? YUAN : notation;

export const MONTHS = counted("months", "个月");
export const YEARS = counted("years", "年");
/** Stored as whole months. */
export const MONTHS_AS_YEARS: Notation = {
  ...YEARS,
  scale: 1 / 12,
  read(text) {
    const years = parseNumber(text);
    return years === null ? null : Math.round(years * 12);
  },
};
export const PERCENT: Notation = {
  unit: { en: "%", zh: "%" },
  scale: 100,
  decimals: 2,
  read(text) {
    const percent = parseNumber(text.replace(/[%％]\s*$/, "").replace("−", "-"));
    return percent === null ? null : Math.round(percent * 1e4) / 1e6;
  },
};

export const POINTS: Notation = { ...PERCENT, unit: { en: "points", zh: "个点" } };

export const writeTerm = (value: number, { scale, decimals }: Notation): string =>
  formatNumber(value * scale, decimals).replace(/\.?0+$/, "");

export type Typed =
  { value: number | undefined; fault?: undefined } | { value?: undefined; fault: string };

/** Checks a text by the plan's own schema, and states a broken bound in the unit that was typed. */
export function readTerm(
  schema: z.ZodType<number | undefined>,
  text: string,
  notation: Notation,
  language: Language,
): Typed {
  if (text.trim() === "") return { value: undefined };
  const shown = (bound: unknown): string => writeTerm(Number(bound), notation);
  const inTypedUnit = (issue: z.core.$ZodRawIssue): string =>
    describeIssue({
      ...issue,
      minimum: shown(issue.minimum),
      maximum: shown(issue.maximum),
    } as z.core.$ZodRawIssue);
  const { data, error } = schema.safeParse(notation.read(text) ?? NaN, { error: inTypedUnit });
  return error ? { fault: faultText(error.issues[0].message, language) } : { value: data };
}
