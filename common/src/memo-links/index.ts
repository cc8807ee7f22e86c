export * from "./memo-link.schema.ts";
export * from "./survey-to-share.ts";
