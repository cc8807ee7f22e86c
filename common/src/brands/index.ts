export * from "./brand.schema.ts";
export * from "./match.ts";
export * from "./segments.ts";
