export * from "./article.schema.ts";
