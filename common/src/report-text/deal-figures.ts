/** A deal's figures as they are shown: with no more digits than the evidence earns, and never kinder. */
import { CHANCES, isRough, rentPer, shownRent, shownSum, type Deal } from "../lease/index.ts";
import { formatNumber, formatYuanCompact } from "../money.ts";
import { formatFigure, REASON_NAMES, type Rent } from "../report/index.ts";
import type { Language } from "../wording.ts";
import { verdictStrings } from "./verdict.strings.ts";

/** The most to pay, so it is rounded down. */
export const limitSum = (cents: number, deal: Deal, language: Language): string =>
  formatYuanCompact(shownSum(cents, deal), language);

/** The least to ask for or set aside, so it is rounded up. */
export const neededSum = (cents: number, deal: Deal, language: Language): string =>
  formatYuanCompact(-shownSum(-cents, deal), language);

/** A cost, to four digits. */
export const roundSum = (cents: number, language: Language): string =>
  formatYuanCompact(Number(cents.toPrecision(4)), language);

const perText = (per: Rent["per"], language: Language): string =>
  verdictStrings[language][per === "year" ? "perYear" : "perMonth"];

/** A rent in the unit that it was quoted in. */
export const quotedRent = ({ cents, per }: Rent, language: Language): string =>
  per === "sqmDay"
    ? formatFigure(cents, "rent", language)
    : formatYuanCompact(cents, language) + perText(per, language);

/** A limit given in fen for a m² for a day, shown in the unit of the deal's own rent. */
export function limitRent(
  cents: number,
  deal: Deal,
  language: Language,
  per = deal.plan.rent?.per ?? "sqmDay",
): string {
  const rounded = shownRent(cents, deal);
  if (per !== "sqmDay") {
    const sum = rentPer(per, { cents: rounded, per: "sqmDay" }, deal.costs.areaSqm);
    return limitSum(sum, deal, language) + perText(per, language);
  }
  const text = formatFigure(rounded, "rent", language);
  return isRough(deal) ? text.replace("0/", "/") : text;
}

export const wholePercent = (share: number): string => `${formatNumber(share * 100)}%`;

/** To 5 points, or 10 if rough. It never rounds to a certainty, or across a verdict's boundary. */
export function chanceText(chance: number, deal: Deal): string {
  const steps = isRough(deal) ? 10 : 20;
  const rounded = Math.round(chance * steps) / steps;
  if (rounded === 0) return `<${wholePercent(1 / steps)}`;
  if (rounded === 1) return `>${wholePercent(1 - 1 / steps)}`;
  if (rounded === CHANCES.poor && chance < rounded) return `<${wholePercent(rounded)}`;
  if (rounded === CHANCES.good && chance > rounded) return `>${wholePercent(rounded)}`;
  return wholePercent(rounded);
}

export const paybackText = (months: number | null, language: Language): string =>
  months === null ? REASON_NAMES.no_payback[language] : formatFigure(months, "months", language);
