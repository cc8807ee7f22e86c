export * from "./upload.schema.ts";
