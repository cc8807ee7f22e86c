export * from "./entry.schema.ts";
export * from "./scores.ts";
