export * from "./hotel-changes.ts";
export * from "./newer-data.schema.ts";
