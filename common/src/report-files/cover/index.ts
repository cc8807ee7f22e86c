export * from "./cover.strings.ts";
export * from "./cover.ts";
