export * from "./roi.schema.ts";
export * from "./roi.ts";
