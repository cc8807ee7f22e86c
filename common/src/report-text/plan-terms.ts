/** Each number of a plan: what it is called, how it is typed, and what stands in for it. */
import {
  LINES_OF,
  originName,
  termApplies,
  type Appraisal,
  type NumericTerm,
} from "../lease/index.ts";
import { formatNumber } from "../money.ts";
import { BASIS_NAMES, type LeasePlan, type Rent } from "../report/index.ts";
import type { Language, Wording } from "../wording.ts";
import {
  counted,
  LARGE_SUM,
  MONTHS,
  MONTHS_AS_YEARS,
  notationIn,
  PERCENT,
  POINTS,
  writeTerm,
  YEARS,
  YUAN,
  type Notation,
} from "./notation.ts";

type TermEntry = [en: string, zh: string, notation: Notation];

const TERMS: Record<NumericTerm, TermEntry> = {
  rooms: ["Rooms", "客房数", counted("rooms", "间")],
  areaSqm: ["Floor area", "租赁面积", counted("m²", "m²")],
  leaseMonths: ["Lease term", "租期", MONTHS_AS_YEARS],
  rentFreeMonths: ["Rent-free time", "免租期", MONTHS],
  worksMonths: ["Closed for works", "装修期", MONTHS],
  paybackYears: ["Target payback", "目标回本年限", YEARS],
  rentRise: ["Rent rise", "租金递增", PERCENT],
  rentRiseEveryMonths: ["Rises every", "递增间隔", MONTHS_AS_YEARS],
  depositMonths: ["Deposit", "押金", MONTHS],
  rentAheadMonths: ["Rent paid ahead", "每期预付租金", MONTHS],
  contributionCents: ["Landlord’s help", "业主装修补贴", LARGE_SUM],
  upfrontCents: ["Total investment", "前期投入合计", LARGE_SUM],
  fitOutCents: ["Fit-out", "装修投入", LARGE_SUM],
  joiningFeeCents: ["Joining fee", "加盟费", LARGE_SUM],
  openingCostCents: ["Opening costs", "开办费", LARGE_SUM],
  yearsSinceRefit: ["Since last refit", "距上次装修", YEARS],
  refitCents: ["Refit needed", "翻新投入", LARGE_SUM],
  occupancy: ["Occupancy", "出租率", PERCENT],
  adrCents: ["ADR", "平均房价", YUAN],
  claimedOccupancy: ["Claimed occupancy", "卖方所称出租率", PERCENT],
  claimedAdrCents: ["Claimed ADR", "卖方所称房价", YUAN],
  otherIncomeShare: ["Other income", "非房收入", PERCENT],
  rampStart: ["Ramp: first month", "首月爬坡比例", PERCENT],
  rampStep: ["Ramp: monthly gain", "每月爬坡幅度", POINTS],
  adrGrowth: ["ADR growth a year", "房价年增幅", PERCENT],
  yearlyFixedCostCents: ["Fixed cost a year", "年固定成本合计", LARGE_SUM],
  yearlyStaffCents: ["Staff a year", "年人工", LARGE_SUM],
  yearlyEnergyCents: ["Energy a year", "年能耗", LARGE_SUM],
  yearlyUpkeepCents: ["Upkeep a year", "年维修及杂费", LARGE_SUM],
  costPerNightCents: ["Cost a night sold", "单间夜变动成本", YUAN],
  costGrowth: ["Cost growth a year", "成本年增幅", PERCENT],
  revenueShare: ["Fees and reserve", "费用及准备金合计", PERCENT],
  franchiseShare: ["Franchise fees", "品牌管理费", PERCENT],
  otaShare: ["Sold through OTAs", "OTA 订单占比", PERCENT],
  otaCommission: ["OTA commission", "OTA 佣金率", PERCENT],
  reserveShare: ["Renewal reserve", "翻新准备金", PERCENT],
  vatShare: ["VAT", "增值税税负", PERCENT],
  loanCents: ["Loan", "贷款金额", LARGE_SUM],
  loanRate: ["Interest a year", "贷款年利率", PERCENT],
  loanMonths: ["Loan term", "贷款期限", MONTHS_AS_YEARS],
};

const TAKEOVER_LABELS: Partial<Record<NumericTerm, Wording>> = {
  upfrontCents: { en: "Asking price", zh: "转让价" },
  leaseMonths: { en: "Lease left", zh: "剩余租期" },
};

export function termLabel(name: NumericTerm, plan: LeasePlan, language: Language): string {
  const [en, zh] = TERMS[name];
  return ((plan.takeover && TAKEOVER_LABELS[name]) || { en, zh })[language];
}

export const termNotation = (name: NumericTerm, language: Language): Notation =>
  notationIn(TERMS[name][2], language);

export const RENT_LABELS: Record<Rent["per"], Wording> = {
  sqmDay: { en: "Rent per m² a day", zh: "每平米日租金" },
  month: { en: "Monthly rent", zh: "月租金" },
  year: { en: "Yearly rent", zh: "年租金" },
};

export const rentNotation = (per: Rent["per"], language: Language): Notation =>
  notationIn(per === "sqmDay" ? YUAN : LARGE_SUM, language);

const MARKET_DECIMALS: Partial<Record<NumericTerm, number>> = { occupancy: 1, adrCents: 0 };

/** A figure from the market is rounded as the report rounds it, so that the two agree. */
export function writeAssumed(name: NumericTerm, value: number, language: Language): string {
  const notation = termNotation(name, language);
  return name in MARKET_DECIMALS
    ? formatNumber(value * notation.scale, MARKET_DECIMALS[name])
    : writeTerm(value, notation);
}

/** The value in use: the user's, else the default. A claim and a takeover's price have none. */
export function termInUse(appraisal: Appraisal, name: NumericTerm): number | undefined {
  const { plan, costs, occupancy, adr } = appraisal;
  if (name === "upfrontCents" && plan.takeover) return plan.upfrontCents;
  const values: LeasePlan = { ...plan, ...costs, occupancy: occupancy.value, adrCents: adr?.value };
  return values[name];
}

const BY_CITY_CLASS: (keyof LeasePlan)[] = [
  "fitOutCents",
  "openingCostCents",
  "yearlyStaffCents",
  "yearlyUpkeepCents",
  "costPerNightCents",
];

const FROM_BRAND: Wording = { en: "The brand’s terms", zh: "品牌加盟政策" };
const FROM_GUESTS: Wording = { en: "Guest records in this report", zh: "本报告的客源数据" };
const FROM_LINES: Wording = { en: "The sum of its lines", zh: "各分项之和" };

/** Where the value in use came from. */
export function originOf(appraisal: Appraisal, name: keyof LeasePlan, language: Language): string {
  const { plan, brand, otaShare, cityClass } = appraisal;
  if (plan[name] !== undefined) return originName("entered", appraisal)[language];
  const figure = name === "occupancy" ? appraisal.occupancy : name === "adrCents" && appraisal.adr;
  if (figure) return originName(figure.from, appraisal)[language];
  if (name in LINES_OF) return FROM_LINES[language];
  if (name === "otaShare" && otaShare !== null) return FROM_GUESTS[language];
  const ofBrand: Partial<Record<keyof LeasePlan, number | null>> = {
    joiningFeeCents: brand?.franchiseFeeCents ?? brand?.feePerRoomCents,
    franchiseShare: brand?.franchiseShare,
  };
  if (ofBrand[name] != null) return FROM_BRAND[language];
  const assumed = BASIS_NAMES.assumed[language];
  return BY_CITY_CLASS.includes(name) ? `${assumed} · ${cityClass.name[language]}` : assumed;
}

export interface TermRow {
  name: NumericTerm | "rent";
  label: string;
  /** In the unit that people read. */
  amount: number;
  text: string;
  unit: string;
  origin: string;
}

/** Every term that has a value and an effect, for the exports. */
export function termRows(appraisal: Appraisal, language: Language): TermRow[] {
  const { plan } = appraisal;
  const row = (
    name: TermRow["name"],
    label: string,
    value: number,
    notation: Notation,
  ): TermRow => ({
    name,
    label,
    amount: Number((value * notation.scale).toFixed(notation.decimals)),
    text:
      name === "rent" || plan[name] !== undefined
        ? writeTerm(value, notation)
        : writeAssumed(name, value, language),
    unit: notation.unit[language],
    origin: originOf(appraisal, name, language),
  });
  const rows = (Object.keys(TERMS) as NumericTerm[]).flatMap((name) => {
    const value = termInUse(appraisal, name);
    if (value === undefined || !termApplies(plan, name)) return [];
    return row(name, termLabel(name, plan, language), value, termNotation(name, language));
  });
  if (!plan.rent) return rows;
  const { cents, per } = plan.rent;
  return [row("rent", RENT_LABELS[per][language], cents, rentNotation(per, language)), ...rows];
}
