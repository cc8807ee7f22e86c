/** The cash that a deal ties up, and what it returns, with the deposit and any loan counted. */
import { sum } from "d3-array";
import type { LeaseYear } from "./appraisal.schema.ts";
import { outlay, runningTotal, schedule, yearlyEarnings, type LeaseMonth } from "./cash.ts";
import { yearlyIrr } from "./irr.ts";
import { floorTo } from "./rent.ts";
import type { CostTerms, LeaseTerms } from "./terms.ts";

export interface Funding {
  /** The most that is ever out of pocket, whoever puts it up. */
  peakCashCents: number;
  /** The same after the loan and its payments: what the owners must find. */
  ownCashCents: number;
  /** Null if the lease loses money and is still losing at its end, since no rate describes that. */
  irr: number | null;
  /** The IRR of the owners' cash, after the loan. */
  equityReturn: number | null;
  /** A settled year's cash after rent ÷ a year's loan payments. Null with no loan. */
  debtCover: number | null;
  years: LeaseYear[];
}

/**
 * The months of first-year rent that the landlord holds at the end of a month: the deposit, and
 * what is paid ahead. The first advance is paid at signing, and each later one as the last runs out.
 */
export function monthsHeld(costs: CostTerms, month: number): number {
  const { leaseMonths, rentFreeMonths, rentAheadMonths, depositMonths } = costs;
  if (month < 0 || month >= leaseMonths) return 0;
  const used = Math.max(0, month - rentFreeMonths);
  const left = Math.max(0, leaseMonths - rentFreeMonths - used);
  const ahead = rentAheadMonths && rentAheadMonths - (used % rentAheadMonths);
  return depositMonths + Math.min(ahead, left);
}

/** Equal monthly payments from month 1. A loan can't outlast the lease. */
export function loanPayments(costs: CostTerms): { count: number; each: number } {
  const count = Math.max(1, Math.min(costs.loanMonths, costs.leaseMonths));
  let presentValue = 0;
  for (let month = 1; month <= count; month++) presentValue += (1 + costs.loanRate / 12) ** -month;
  return { count, each: costs.loanCents / presentValue };
}

type FundedMonth = LeaseMonth & Record<"outlay" | "deposit" | "loan" | "loanPayment", number>;

const SIGNING: LeaseMonth = { revenue: 0, fees: 0, vat: 0, running: 0, rent: 0, cash: 0 };

export const beforeLoan = (month: FundedMonth): number => month.cash - month.outlay - month.deposit;
export const afterLoan = (month: FundedMonth): number =>
  beforeLoan(month) + month.loan - month.loanPayment;

const deepest = (flows: number[]): number => floorTo(0 - Math.min(0, ...runningTotal(flows)));

/** Signing counts in the first year. */
function yearRows(months: FundedMonth[]): LeaseYear[] {
  const cumulative = runningTotal(months.map(afterLoan));
  const lastMonth = months.length - 1;
  return Array.from({ length: Math.ceil(lastMonth / 12) }, (_, index) => {
    const end = Math.min(lastMonth, 12 * index + 12);
    const own = months.slice(index === 0 ? 0 : 12 * index + 1, end + 1);
    const total = (line: keyof FundedMonth): number => floorTo(sum(own, (each) => each[line]));
    const [operatingCashCents, loanPaymentCents] = [total("cash"), total("loanPayment")];
    return {
      year: index + 1,
      months: end - 12 * index,
      revenueCents: total("revenue"),
      feesCents: total("fees"),
      vatCents: total("vat"),
      runningCostCents: total("running"),
      rentCents: total("rent"),
      operatingCashCents,
      outlayCents: total("outlay"),
      depositCents: total("deposit"),
      loanCents: total("loan"),
      loanPaymentCents,
      netCashCents: floorTo(sum(own, afterLoan)),
      cumulativeCashCents: floorTo(cumulative[end]),
      debtCover: loanPaymentCents > 0 ? operatingCashCents / loanPaymentCents : null,
    };
  });
}

/** From month 0, the signing. */
export function fundedMonths(terms: LeaseTerms, yearlyRentCents: number): FundedMonth[] {
  const payments = loanPayments(terms);
  const months = [SIGNING, ...schedule(terms, yearlyRentCents)];
  // The lines are named because spreading each month took half the time of an appraisal.
  return months.map(({ revenue, fees, vat, running, rent, cash }, month) => ({
    revenue,
    fees,
    vat,
    running,
    rent,
    cash,
    outlay: month === 0 ? outlay(terms) : 0,
    deposit: ((monthsHeld(terms, month) - monthsHeld(terms, month - 1)) * yearlyRentCents) / 12,
    loan: month === 0 ? terms.loanCents : 0,
    loanPayment: month >= 1 && month <= payments.count ? payments.each : 0,
  }));
}

export function fundingOf(terms: LeaseTerms, yearlyRentCents: number): Funding {
  const payments = loanPayments(terms);
  const months = fundedMonths(terms, yearlyRentCents);
  const [whole, own] = [months.map(beforeLoan), months.map(afterLoan)];
  const losesAtEnd = months[months.length - 1].cash <= 0;
  const rate = (flows: number[]): number | null =>
    losesAtEnd && sum(flows) < 0 ? null : yearlyIrr(flows);
  const yearlyPayments = payments.each * Math.min(12, payments.count);
  return {
    peakCashCents: deepest(whole),
    ownCashCents: deepest(own),
    irr: rate(whole),
    equityReturn: rate(own),
    debtCover:
      yearlyPayments > 0 ? (yearlyEarnings(terms) - yearlyRentCents) / yearlyPayments : null,
    years: yearRows(months),
  };
}
