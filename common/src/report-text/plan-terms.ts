/** Each number of a plan: what it is called, and what stands in for it. */
import { formatNumber } from "../money.ts";
import type { Language, Wording } from "../wording.ts";
import { seedName, type Appraisal } from "../lease/index.ts";
import { BASIS_NAMES, type LeasePlan, type Rent } from "../report/index.ts";
import { counted, MONTHS, PERCENT, POINTS, writeTerm, YUAN, type Notation } from "./notation.ts";

export type Term =
  | "rooms"
  | "areaSqm"
  | "upfrontCents"
  | "yearlyFixedCostCents"
  | "costPerNightCents"
  | "revenueShare"
  | "otherIncomeShare"
  | "occupancy"
  | "adrCents"
  | "paybackYears"
  | "leaseMonths"
  | "rentFreeMonths"
  | "rentRise"
  | "rentRiseEveryMonths"
  | "rampStart"
  | "rampStep"
  | "claimedAdrCents"
  | "claimedOccupancy";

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
  rampStep: term("Ramp: monthly gain", "每月爬坡幅度", POINTS),
  claimedAdrCents: term("Claimed ADR", "卖方声称的房价", YUAN),
  claimedOccupancy: term("Claimed occupancy", "卖方声称的出租率", PERCENT),
} satisfies Record<Term, unknown>;

export const RENT_LABELS: Record<Rent["per"], Wording> = {
  month: { en: "Monthly rent", zh: "月租金" },
  year: { en: "Yearly rent", zh: "年租金" },
  sqmDay: { en: "Rent per m² a day", zh: "每平米日租金" },
};

const MARKET_DECIMALS: Partial<Record<Term, number>> = { occupancy: 1, adrCents: 0 };

/** A figure from the market is rounded as the report rounds it, so that the two agree. */
export function writeAssumed(name: Term, value: number): string {
  const { notation } = TERMS[name];
  return name in MARKET_DECIMALS
    ? formatNumber(value * notation.scale, MARKET_DECIMALS[name])
    : writeTerm(value, notation);
}

/** The value in use: the user's, else the default. A claim has none. */
export function termInUse(
  { plan, costs, occupancy, adr }: Appraisal,
  name: Term,
): number | undefined {
  const values: LeasePlan = { ...plan, ...costs, occupancy: occupancy.value, adrCents: adr?.value };
  return values[name];
}

/** Where the value in use came from. */
export function originOf(appraisal: Appraisal, name: keyof LeasePlan, language: Language): string {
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
  const { rent } = appraisal.plan;
  const terms = (Object.keys(TERMS) as Term[]).map((name) => ({
    name,
    value: termInUse(appraisal, name),
    ...TERMS[name],
  }));
  const rents = rent
    ? [{ name: "rent" as const, value: rent.cents, label: RENT_LABELS[rent.per], notation: YUAN }]
    : [];
  return [...rents, ...terms].flatMap(({ name, value, label, notation }) => {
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
