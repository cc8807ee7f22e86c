/** Each number of a plan: what it is called, how it is typed and shown, and what stands in for it. */
import {
  describeIssue,
  faultText,
  formatNumber,
  parseNumber,
  parseYuan,
  type Language,
  type Wording,
} from "@hotel-invest/common";
import { seedName, type Appraisal } from "@hotel-invest/common/lease";
import { BASIS_NAMES, planSchema, type LeasePlan } from "@hotel-invest/common/report";
import type { z } from "zod";

export type Term = Exclude<keyof LeasePlan, "tier" | "brand">;

export interface Notation {
  unit: Wording;
  /** The stored value times this is the number that is typed. */
  scale: number;
  decimals: number;
  /** The stored value for a text, or null if it is no number. */
  read(text: string): number | null;
}

const counted = (en: string, zh: string): Notation => ({
  unit: { en, zh },
  scale: 1,
  decimals: 2,
  read: parseNumber,
});
const YUAN: Notation = {
  unit: { en: "yuan", zh: "元" },
  scale: 0.01,
  decimals: 2,
  read: parseYuan,
};
const MONTHS = counted("months", "个月");
const PERCENT: Notation = {
  unit: { en: "%", zh: "%" },
  scale: 100,
  decimals: 2,
  read(text) {
    const percent = parseNumber(text.replace(/[%％]\s*$/, ""));
    return percent === null ? null : Math.round(percent * 1e4) / 1e6;
  },
};

const term = (
  en: string,
  zh: string,
  notation: Notation,
): { label: Wording; notation: Notation } => ({
  label: { en, zh },
  notation,
});

export const TERMS = {
  rooms: term("Rooms", "客房数", counted("rooms", "间")),
  areaSqm: term("Floor area", "租赁面积", counted("m²", "m²")),
  monthlyRentCents: term("Monthly rent", "月租金", YUAN),
  upfrontCents: term("Upfront investment", "前期投入", YUAN),
  paybackYears: term("Target payback", "目标回本年限", counted("years", "年")),
  occupancy: term("Occupancy", "出租率", PERCENT),
  adrCents: term("ADR", "平均房价", YUAN),
  yearlyFixedCostCents: term("Fixed cost a year", "年固定成本", YUAN),
  costPerNightCents: term("Cost a night sold", "单间夜变动成本", YUAN),
  revenueShare: term("Fees and reserve", "费用及翻新准备", PERCENT),
  otherIncomeShare: term("Other income", "非房收入", PERCENT),
  leaseMonths: term("Lease term", "租期", MONTHS),
  rentFreeMonths: term("Rent-free works", "免租装修期", MONTHS),
  rentRise: term("Rent rise", "租金递增", PERCENT),
  rentRiseEveryMonths: term("Rises every", "递增间隔", MONTHS),
  rampStart: term("Ramp: first month", "首月爬坡比例", PERCENT),
  rampStep: term("Ramp: monthly gain", "每月爬坡幅度", PERCENT),
  claimedAdrCents: term("Claimed ADR", "卖方声称的房价", YUAN),
  claimedOccupancy: term("Claimed occupancy", "卖方声称的出租率", PERCENT),
} satisfies Record<Term, unknown>;

/** The monthly rent, typed as leases are quoted: yuan for a square metre for a day. */
export function dailyRentNotation(areaSqm: number): Notation {
  const monthsWorth = (areaSqm * 365) / 12;
  return {
    unit: YUAN.unit,
    scale: 0.01 / monthsWorth,
    decimals: 2,
    read(text) {
      const cents = parseYuan(text);
      return cents === null ? null : Math.round((cents * monthsWorth) / 100) * 100;
    },
  };
}

export const writeTerm = (value: number, { scale, decimals }: Notation): string =>
  formatNumber(value * scale, decimals).replace(/\.?0+$/, "");

const MARKET_DECIMALS: Partial<Record<Term, number>> = { occupancy: 1, adrCents: 0 };

/** A figure from the market is rounded as the report rounds it, so that the two agree. */
export const writeAssumed = (name: Term, value: number, notation: Notation): string =>
  name in MARKET_DECIMALS
    ? formatNumber(value * notation.scale, MARKET_DECIMALS[name])
    : writeTerm(value, notation);

export type Typed =
  { value: number | undefined; fault?: undefined } | { value?: undefined; fault: string };

/** Checks a text by the plan's own schema, and states a broken bound in the unit that was typed. */
export function readTerm(name: Term, text: string, notation: Notation, language: Language): Typed {
  if (text.trim() === "") return { value: undefined };
  const shown = (bound: unknown): string => writeTerm(Number(bound), notation);
  const inTypedUnit = (issue: z.core.$ZodRawIssue): string =>
    describeIssue({
      ...issue,
      minimum: shown(issue.minimum),
      maximum: shown(issue.maximum),
    } as z.core.$ZodRawIssue);
  const schema: z.ZodType<number | undefined> = planSchema.shape[name];
  const { data, error } = schema.safeParse(notation.read(text) ?? NaN, { error: inTypedUnit });
  return error ? { fault: faultText(error.issues[0].message, language) } : { value: data };
}

/** The value in use: the user's, else the default. A rent or a claim has none. */
export function termInUse(
  { plan, costs, occupancy, adr }: Appraisal,
  name: Term,
): number | undefined {
  const values: LeasePlan = { ...plan, ...costs, occupancy: occupancy.value, adrCents: adr?.value };
  return values[name];
}

/** Where the value in use came from. */
export function originOf(appraisal: Appraisal, name: Term, language: Language): string {
  if (appraisal.plan[name] !== undefined) return seedName("entered", appraisal)[language];
  const seed = name === "occupancy" ? appraisal.occupancy : name === "adrCents" && appraisal.adr;
  const assumed = BASIS_NAMES.assumed[language];
  return seed ? `${assumed} · ${seedName(seed.from, appraisal)[language]}` : assumed;
}

export interface TermRow {
  label: string;
  /** In the unit that people read. */
  amount: number;
  text: string;
  unit: string;
  origin: string;
}

/** Every term that has a value, for the exports. */
export function termRows(appraisal: Appraisal, language: Language): TermRow[] {
  return (Object.keys(TERMS) as Term[]).flatMap((name) => {
    const [value, { label, notation }] = [termInUse(appraisal, name), TERMS[name]];
    if (value === undefined) return [];
    return {
      label: label[language],
      amount: Number((value * notation.scale).toFixed(notation.decimals)),
      text: writeTerm(value, notation),
      unit: notation.unit[language],
      origin: originOf(appraisal, name, language),
    };
  });
}
