export * from "./area.schema.ts";
export * from "./geocode.schema.ts";
