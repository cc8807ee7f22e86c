export * from "./area-codes.ts";
export * from "./area.schema.ts";
export * from "./geocode.schema.ts";
export * from "./base-map.schema.ts";
export * from "./tiles.schema.ts";
