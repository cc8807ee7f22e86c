/** How each kind of figure is stored and shown. JSON holds fractions and fen. */
import { formatCompact, formatNumber, formatYuan, formatYuanCompact } from "../money.ts";
import type { Language, Wording } from "../wording.ts";

interface UnitRule {
  /** The stored value times this is the number that people read. */
  scale: number;
  /** The unit alone, as in a spreadsheet's column. */
  symbol: Wording;
  format(value: number, language: Language): string;
}

const same = (text: string): Wording => ({ en: text, zh: text });

const plain = (scale: number, decimals: number, symbol: Wording, gap = " "): UnitRule => ({
  scale,
  symbol,
  format: (value, language) =>
    `${formatNumber(value * scale, decimals)}${gap}${symbol[language]}`.trim(),
});

const signed = (rule: UnitRule): UnitRule => ({
  ...rule,
  format: (value, language) => rule.format(value, language).replace(/^(?=[\d.,]*[1-9])/, "+"),
});

/** A count of whole months is shown without its ".0". */
const trimmed = (rule: UnitRule): UnitRule => ({
  ...rule,
  format: (value, language) => rule.format(value, language).replace(".0 ", " "),
});

/** From a million up, digits past the fourth are noise, and make the figure too wide. */
const coarse = (value: number): number =>
  Math.abs(value) < 1e6 ? value : Number(value.toPrecision(4));

const largeYuan: UnitRule["format"] = (cents, language) =>
  formatYuanCompact(100 * coarse(cents / 100), language);

const large = (suffix: Wording): UnitRule => ({
  scale: 1,
  symbol: { en: suffix.en.trim(), zh: suffix.zh.trim() },
  format: (value, language) => formatCompact(coarse(value), language) + suffix[language],
});

/** A whole city can have well under one room to the km². */
const fine = (rule: UnitRule): UnitRule => ({
  ...rule,
  format: (value, language) =>
    value < 10
      ? formatNumber(value, 2).replace(/\.?0+$/, "") + rule.symbol[language]
      : rule.format(value, language),
});

const money = (suffix: Wording, format: UnitRule["format"]): UnitRule => ({
  scale: 0.01,
  symbol: { en: `¥${suffix.en}`, zh: `元${suffix.zh}` },
  format: (value, language) => format(value, language) + suffix[language],
});

export const UNITS = {
  count: large(same("")),
  perKm2: fine(large(same("/km²"))),
  perDay: large({ en: "/day", zh: "/日" }),
  perYear: large({ en: "/yr", zh: "/年" }),
  area: large(same(" m²")),
  rooms: large({ en: " rooms", zh: " 间" }),
  decimal: plain(1, 1, same("")),
  perRoom: plain(1, 1, { en: "/room", zh: "/间" }, ""),
  rating: plain(1, 1, same("")),
  km: plain(1, 2, same("km")),
  years: plain(1, 1, { en: "yr", zh: "年" }),
  months: trimmed(plain(1, 1, { en: "mo", zh: "个月" })),
  times: plain(1, 2, same("×"), ""),
  index: plain(100, 0, same("")),
  share: plain(100, 1, same("%"), ""),
  change: signed(plain(100, 1, same("%"), "")),
  points: signed(plain(100, 1, { en: "pt", zh: "个点" })),
  yuan: money(same(""), (cents) => formatYuan(cents)),
  yuanPerYear: money({ en: "/yr", zh: "/年" }, largeYuan),
  yuanPerRoom: money({ en: "/room", zh: "/间" }, largeYuan),
  rent: money({ en: "/m²/day", zh: "/m²/天" }, (cents) => formatYuan(cents, 2)),
} satisfies Record<string, UnitRule>;
export type Unit = keyof typeof UNITS;

export const formatFigure = (value: number, unit: Unit, language: Language): string =>
  UNITS[unit].format(value, language);

/** Whole fen for money; for the rest, more digits than any screen shows. */
export const roundFigure = (value: number, unit: Unit): number =>
  UNITS[unit].scale < 1 ? Math.round(value) : Math.round(value * 1e6) / 1e6;
