export * from "./upload.schema.ts";
export * from "./thumbnail.ts";
