/** Money is integer fen in code, and yuan wherever a person types or reads it. */
import type { Language } from "./wording.ts";

const TYPED_NUMBER = /^(-?(?:\d{1,3}(?:,\d{3})+|\d+)(?:\.\d*)?|-?\.\d+)\s*(万|亿)?$/;
const EXPONENTS: Record<string, number> = { 万: 4, 亿: 8 };

const normalise = (text: string): string => text.normalize("NFKC").replaceAll("。", ".").trim();

function readScaled(text: string, exponent: number): number | null {
  const match = TYPED_NUMBER.exec(text);
  if (!match) return null;
  // Moving the decimal point in the text keeps 19.99 from becoming 1998.9999999999998.
  const value = Number(`${match[1].replaceAll(",", "")}e${exponent + (EXPONENTS[match[2]] ?? 0)}`);
  return Number.isFinite(value) ? value : null;
}

/** A number as people type it (`３００。５`, `1,200`, `300万`), or null if it isn't one. */
export const parseNumber = (text: string): number | null => readScaled(normalise(text), 0);

/** Typed yuan as fen, or null. */
export function parseYuan(text: string): number | null {
  const fen = readScaled(
    normalise(text)
      .replace(/^¥\s*|元$/g, "")
      .trim(),
    2,
  );
  return fen === null ? null : Math.round(fen);
}

/** With thousands separators. Hermes has no dependable `Intl.NumberFormat`, so none is used. */
export function formatNumber(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  const [whole, fraction] = digits.split(".");
  const sign = value < 0 && Number(digits) !== 0 ? "−" : "";
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, ",") + (fraction ? `.${fraction}` : "");
}

const LARGE_UNITS: Record<Language, { from: number; size: number; suffix: string }[]> = {
  zh: [
    { from: 1e8, size: 1e8, suffix: "亿" },
    { from: 1e4, size: 1e4, suffix: "万" },
  ],
  en: [
    { from: 1e9, size: 1e9, suffix: "B" },
    { from: 1e6, size: 1e6, suffix: "M" },
  ],
};

/** Large numbers in 万 and 亿, or M and B, to at most two decimals. */
export function formatCompact(value: number, language: Language): string {
  const unit = LARGE_UNITS[language].find(({ from }) => Math.abs(value) >= from);
  if (!unit) return formatNumber(value);
  return formatNumber(value / unit.size, 2).replace(/\.?0+$/, "") + unit.suffix;
}

const withYuanSign = (amount: string): string => amount.replace(/^(−?)/, "$1¥");

export const formatYuan = (cents: number, decimals = 0): string =>
  withYuanSign(formatNumber(cents / 100, decimals));

export const formatYuanCompact = (cents: number, language: Language): string =>
  withYuanSign(formatCompact(cents / 100, language));
