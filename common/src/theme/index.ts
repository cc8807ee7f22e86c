export * from "./colors.ts";
export * from "./tokens.ts";
