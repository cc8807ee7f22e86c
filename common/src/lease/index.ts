export * from "./appraise.ts";
export { cashCurve, dailyRentPerSqm, paybackMonth, rentAsQuoted, targetMonth } from "./cash.ts";
export * from "./claim.ts";
export * from "./limit.ts";
export * from "./margin.ts";
export { seedName } from "./seeds.ts";
export * from "./sensitivity.ts";
export type { LeaseTerms } from "./terms.ts";
export * from "./to-roi.ts";
