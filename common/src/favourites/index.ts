export * from "./favourite.schema.ts";
