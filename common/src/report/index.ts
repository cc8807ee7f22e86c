export * from "./catalogue/index.ts";
export * from "./labels.ts";
export * from "./plan.schema.ts";
export * from "./reading.schema.ts";
export * from "./report.schema.ts";
export * from "./rivals.ts";
export * from "./same-scope.ts";
export * from "./units.ts";
