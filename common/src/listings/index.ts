export * from "./abuse-report.schema.ts";
export * from "./listing-search.schema.ts";
export * from "./listing-status.ts";
export * from "./listing.schema.ts";
export * from "./address-pin.ts";
export * from "./listing-type.ts";
