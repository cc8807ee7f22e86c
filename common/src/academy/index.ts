export * from "./course.schema.ts";
