/** The app's own figures for each cell that has a formula. Money is yuan, and what is paid is negative. */
import {
  afterLoan,
  beforeLoan,
  fundedMonths,
  levelsAfter,
  monthsHeld,
  paybackMonth,
  runningTotal,
  yearlyNights,
  type Appraisal,
  type LeaseTerms,
} from "../../lease/index.ts";
import { yuan } from "./sheet.ts";

export type Line =
  | "month"
  | "year"
  | "nights"
  | "revenue"
  | "fees"
  | "vat"
  | "runningCost"
  | "rent"
  | "operatingCash"
  | "outlay"
  | "deposit"
  | "loan"
  | "loanPayment"
  | "netCash"
  | "cumulativeCash"
  | "cashBeforeLoan"
  | "totalBeforeLoan"
  | "earnedBack"
  | "isBack"
  | "rentLevel"
  | "monthsHeld";

export interface CashModel {
  terms: LeaseTerms;
  yearlyRentCents: number;
  /** From month 0, the signing. */
  monthly: Record<Line, number[]>;
}

/** A missing rent or ADR counts as 0, as an empty cell does, so the reader can still type one. */
export function cashModel(appraisal: Appraisal): CashModel {
  const terms = appraisal.terms ?? {
    ...appraisal.costs,
    occupancy: appraisal.occupancy.value,
    adrCents: 0,
  };
  const yearlyRentCents = appraisal.yearlyRentCents ?? 0;
  const months = fundedMonths(terms, yearlyRentCents);
  const inYuan = (cents: (month: (typeof months)[number]) => number): number[] =>
    months.map(cents).map(yuan);
  const levels = months.map((_, month) =>
    month > 0 ? levelsAfter(month - 1, terms) : { nights: 0, rent: 0 },
  );

  const earnedBack = runningTotal(inYuan(({ cash, outlay }) => cash - outlay));
  const cashBeforeLoan = inYuan(beforeLoan);
  const netCash = inYuan(afterLoan);
  const backFrom = paybackMonth(terms, yearlyRentCents) ?? Infinity;
  const monthly = {
    month: months.map((_, month) => month),
    year: months.map((_, month) => Math.max(1, Math.ceil(month / 12))),
    nights: levels.map(({ nights }) => (yearlyNights(terms) * nights) / 12),
    revenue: inYuan(({ revenue }) => revenue),
    fees: inYuan(({ fees }) => -fees),
    vat: inYuan(({ vat }) => -vat),
    runningCost: inYuan(({ running }) => -running),
    rent: inYuan(({ rent }) => -rent),
    operatingCash: inYuan(({ cash }) => cash),
    outlay: inYuan(({ outlay }) => -outlay),
    deposit: inYuan(({ deposit }) => -deposit),
    loan: inYuan(({ loan }) => loan),
    loanPayment: inYuan(({ loanPayment }) => -loanPayment),
    netCash,
    cumulativeCash: runningTotal(netCash),
    cashBeforeLoan,
    totalBeforeLoan: runningTotal(cashBeforeLoan),
    earnedBack,
    isBack: earnedBack.map((sum, month) => Number(month >= backFrom && Math.round(sum * 100) >= 0)),
    rentLevel: levels.map(({ rent }) => rent),
    monthsHeld: months.map((_, month) => monthsHeld(terms, month)),
  };
  return { terms, yearlyRentCents, monthly };
}
