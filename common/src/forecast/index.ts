export * from "./assumptions.ts";
export { ENOUGH_COUNTS, type CountedNights } from "./counted-nights.ts";
export type { WeighedHotel } from "./evidence.ts";
export * from "./forecast.schema.ts";
export * from "./outlook.ts";
export * from "./rivals.ts";
export * from "./survey.schema.ts";
export * from "./weights.ts";
export * from "./survey-edits.ts";
