export * from "./import.schema.ts";
export * from "./publishing.schema.ts";
export * from "./table-names.ts";
export * from "./vocabulary.ts";
export * from "./field-titles.ts";
