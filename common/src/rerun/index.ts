export * from "./hotel-changes.ts";
export * from "./newer-data.schema.ts";
export * from "./changes-text.ts";
export * from "./changes.strings.ts";
