export * from "./indicator.schema.ts";
