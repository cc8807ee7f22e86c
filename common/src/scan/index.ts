/** A whole city's forecasts, as a city report stores and reads them. */
export * from "./budget.ts";
export * from "./cells.ts";
export * from "./scan.schema.ts";
export * from "./territory.ts";
