export * from "./appraise.ts";
export type { Assumptions } from "./assumptions.ts";
export {
  cashCurve,
  dailyRentPerSqm,
  paybackMonth,
  targetMonth,
  walkAwayYearlyRent,
  yearlyEarnings,
} from "./cash.ts";
export * from "./claim.ts";
export { SEED_NAMES, type Seed } from "./seeds.ts";
export * from "./sensitivity.ts";
export type { LeaseTerms } from "./terms.ts";
export * from "./to-roi.ts";
