/** The deal's tables: what to ask for, the cash that it needs, its years, and other hotels it could be. */
import type { Alternative, Appraisal, Asks, LeaseYear } from "../lease/index.ts";
import { formatNumber, formatYuan, formatYuanCompact } from "../money.ts";
import { formatFigure } from "../report/index.ts";
import type { Language } from "../wording.ts";
import {
  chanceText,
  limitRent,
  limitSum,
  neededSum,
  paybackText,
  quotedRent,
  roundSum,
} from "./deal-figures.ts";
import { tableStrings } from "./deal-tables.strings.ts";
import { verdictStrings } from "./verdict.strings.ts";
import type { LabelledFigure } from "./verdict.ts";

export interface TextTable {
  title: string;
  hint: string;
  /** One for each cell of a row. */
  heads: string[];
  rows: { label: string; note?: string; cells: string[]; strong?: boolean }[];
}

/** Null while there is no verdict, and if the deal needs nothing more. */
export function asksTable(appraisal: Appraisal, language: Language): TextTable | null {
  const [{ answer, plan, costs }, strings] = [appraisal, tableStrings[language]];
  if (!answer.asks.opening || !plan.rent) return null;
  const columns = [
    { head: strings.openWith, asks: answer.asks.opening },
    ...(answer.asks.even ? [{ head: strings.settleFor, asks: answer.asks.even }] : []),
  ].filter(({ asks }) => Object.values(asks).some((value) => value !== null));
  const months = (count: number): string => formatFigure(count, "months", language);
  const sum = (cents: number): string => formatYuanCompact(cents, language);
  const lines: [keyof Asks, string, (value: number) => string][] = [
    ["priceCents", sum(costs.upfrontCents), (cents) => limitSum(cents, appraisal, language)],
    [
      "rentCents",
      quotedRent(plan.rent, language),
      (cents) => limitRent(cents, appraisal, language),
    ],
    ["rentFreeMonths", months(costs.rentFreeMonths), months],
    [
      "contributionCents",
      sum(costs.contributionCents),
      (cents) => neededSum(cents, appraisal, language),
    ],
  ];
  // A lease keeps its three rows, so that it shows which concessions are not worth chasing.
  const shown = lines.filter(([term]) =>
    columns.some(({ asks }) => asks[term] !== null || (!plan.takeover && term !== "priceCents")),
  );
  const hasDash = shown.some(([term]) => columns.some(({ asks }) => asks[term] === null));
  return {
    title: plan.takeover ? strings.askSeller : strings.askLandlord,
    hint: shown.length > 0 ? strings.asksHint(answer.targetMonth, hasDash) : strings.nothingToAsk,
    heads: columns.map(({ head }) => head),
    rows: shown.map(([term, now, show]) => ({
      label: strings.asks[term],
      note: strings.now(now),
      cells: columns.map(({ asks }) => (asks[term] === null ? "—" : show(asks[term]))),
    })),
  };
}

/** Empty while there is no verdict. */
export function fundingFigures(appraisal: Appraisal, language: Language): LabelledFigure[] {
  const [{ answer, costs }, { funding }] = [appraisal, tableStrings[language]];
  if (answer.verdict === "needs_terms") return [];
  const sum = (cents: number): string => neededSum(cents, appraisal, language);
  const rate = (value: number): string => formatFigure(value, "share", language);
  const figure = (name: keyof typeof funding, show: typeof sum): LabelledFigure => ({
    ...funding[name],
    value: answer[name] === null ? null : show(answer[name]),
  });
  const withLoan = [
    figure("ownCashCents", sum),
    figure("equityReturn", rate),
    figure("debtCover", (value) => formatFigure(value, "times", language)),
  ];
  return [figure("peakCashCents", sum), figure("irr", rate), ...(costs.loanCents ? withLoan : [])];
}

/** Each line of the yearly table, with the sign that it has in the owners' cash. */
const YEAR_LINES = {
  revenueCents: 1,
  feesCents: -1,
  vatCents: -1,
  runningCostCents: -1,
  rentCents: -1,
  operatingCashCents: 1,
  outlayCents: -1,
  depositCents: -1,
  loanCents: 1,
  loanPaymentCents: -1,
  netCashCents: 1,
  cumulativeCashCents: 1,
} satisfies Partial<Record<keyof LeaseYear, number>>;
type YearLine = keyof typeof YEAR_LINES;

const TOTALS: YearLine[] = ["operatingCashCents", "netCashCents", "cumulativeCashCents"];

/** 万 in Chinese, and thousands in English. */
const YEAR_UNITS: Record<Language, { cents: number; decimals: number }> = {
  zh: { cents: 1_000_000, decimals: 1 },
  en: { cents: 100_000, decimals: 0 },
};

/** A column for each year. Lines that are nil throughout are left out. */
export function yearTable({ answer: { years } }: Appraisal, language: Language): TextTable | null {
  if (years.length === 0) return null;
  const [strings, unit] = [tableStrings[language], YEAR_UNITS[language]];
  const rows: TextTable["rows"] = (Object.keys(YEAR_LINES) as YearLine[])
    .filter((line) => years.some((year) => year[line] !== 0))
    .map((line) => ({
      label: strings.yearLines[line],
      strong: TOTALS.includes(line),
      cells: years.map((year) =>
        formatNumber((YEAR_LINES[line] * year[line]) / unit.cents, unit.decimals),
      ),
    }));
  if (years[0].debtCover !== null) {
    const cells = years.map(({ debtCover }) =>
      debtCover === null ? "—" : formatFigure(debtCover, "times", language),
    );
    rows.push({ label: strings.funding.debtCover.label, cells });
  }
  const heads = years.map(({ year }) => strings.year(year));
  const hint = strings.yearsHint(years.some(({ depositCents }) => depositCents !== 0));
  return { title: strings.years, hint, heads, rows };
}

/** One column of tiers or brands side by side, in the order of `tableStrings.hotelLines`. */
function hotelCells(hotel: Alternative, language: Language): (string | null)[] {
  const { answer, costs, plan, adr } = hotel;
  const sum = (cents: number): string => roundSum(cents, language);
  const byLine = plan.upfrontCents === undefined;
  const { walkAwayRentCents: limit, chance } = answer;
  return [
    formatNumber(costs.rooms),
    byLine ? sum(costs.fitOutCents) : null,
    byLine ? sum(costs.joiningFeeCents) : null,
    sum(costs.upfrontCents),
    formatFigure(costs.revenueShare, "share", language),
    adr && formatYuan(adr.value),
    limit === null ? "—" : limitRent(limit, hotel, language, "sqmDay").split("/")[0],
    chance === null ? null : paybackText(answer.paybackMonths, language),
    chance === null ? null : chanceText(chance, hotel),
  ];
}

/** A column for each alternative. */
export function alternativeRows(hotels: Alternative[], language: Language): TextTable["rows"] {
  const columns = hotels.map((hotel) => hotelCells(hotel, language));
  const { payback, chance } = verdictStrings[language];
  return [...tableStrings[language].hotelLines, payback, chance]
    .map((label, line) => ({ label, cells: columns.map((cells) => cells[line]) }))
    .filter(({ cells }) => cells.some((cell) => cell !== null))
    .map(({ label, cells }, line, rows) => ({
      label,
      cells: cells.map((cell) => cell ?? "—"),
      strong: line === rows.length - 1,
    }));
}
