export * from "./import.schema.ts";
export * from "./vocabulary.ts";
