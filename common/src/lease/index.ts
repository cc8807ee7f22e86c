export * from "./alternatives.ts";
export { hopefulLimit, HOPEFUL_OCCUPANCY } from "./answer.ts";
export * from "./appraisal.schema.ts";
export * from "./appraise.ts";
export type { Assumptions } from "./assumptions.ts";
export {
  cashCurve,
  outlay,
  levelsAfter,
  paybackMonth,
  runningTotal,
  yearlyEarnings,
  yearlyNights,
} from "./cash.ts";
export { CHANCES } from "./chance.ts";
export { cityClassOf } from "./city-class.ts";
export * from "./claim.ts";
export * from "./default-deal.ts";
export { DEFAULT_ROOMS } from "./defaults.ts";
export { afterLoan, beforeLoan, fundedMonths, loanPayments, monthsHeld } from "./funding.ts";
export * from "./margin.ts";
export { originName } from "./market.ts";
export * from "./precision.ts";
export { dailyRentPerSqm, rentPer, yearlyRent } from "./rent.ts";
export * from "./sensitivity.ts";
export { targetOf, type Target } from "./target.ts";
export { costTerms, LINES_OF, termApplies, type LeaseTerms, type NumericTerm } from "./terms.ts";
export * from "./to-roi.ts";
