export * from "./entitlement.schema.ts";
export * from "./user.schema.ts";
