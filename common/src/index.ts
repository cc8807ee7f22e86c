export * from "./app-endpoints.ts";
export * from "./api.schema.ts";
export * from "./coordinates.ts";
export * from "./faults.ts";
export * from "./money.ts";
export * from "./months.ts";
export * from "./tiers.ts";
export * from "./wording.ts";
