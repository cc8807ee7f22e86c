export * from "./mall-item.schema.ts";
export * from "./quote.schema.ts";
