export * from "./chart.ts";
export * from "./columns.ts";
export * from "./frame.ts";
export * from "./lines.ts";
export * from "./months.ts";
export * from "./summary.ts";
