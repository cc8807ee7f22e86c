export * from "./client-search.schema.ts";
