export * from "./indicator.schema.ts";
export * from "./charts.ts";
