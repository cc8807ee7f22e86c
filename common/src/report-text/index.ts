/** How a report reads: its wording and chart data, the same on screen, on paper and in the command. */
export * from "./chart-data.ts";
export * from "./claim-text.ts";
export * from "./deal-figures.ts";
export * from "./deal-tables.strings.ts";
export * from "./deal-tables.ts";
export * from "./figures.strings.ts";
export * from "./grid-text.ts";
export * from "./headings.ts";
export * from "./named-rows.ts";
export * from "./notation.ts";
export * from "./plan-terms.ts";
export * from "./plan.strings.ts";
export * from "./readings.ts";
export * from "./scan-text.ts";
export * from "./topics.ts";
export * from "./verdict.strings.ts";
export * from "./verdict.ts";
