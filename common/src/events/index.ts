export * from "./event.schema.ts";
export * from "./event-status.ts";
