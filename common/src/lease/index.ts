export * from "./appraise.ts";
export {
  cashCurve,
  dailyRentPerSqm,
  paybackMonth,
  rentAsQuoted,
  targetMonth,
  walkAwayYearlyRent,
} from "./cash.ts";
export * from "./claim.ts";
export { seedName } from "./seeds.ts";
export * from "./sensitivity.ts";
export type { LeaseTerms } from "./terms.ts";
export * from "./to-roi.ts";
