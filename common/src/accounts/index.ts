export * from "./entitlement.schema.ts";
export * from "./ledger.schema.ts";
export * from "./operator.schema.ts";
export * from "./passkey.schema.ts";
export * from "./product.schema.ts";
export * from "./service.schema.ts";
export * from "./sign-in.schema.ts";
export * from "./user.schema.ts";
