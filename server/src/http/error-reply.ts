/** Turns whatever a handler threw into the API's one error shape. */
import type { ErrorBody } from "@hotel-invest/common";
import { DrizzleQueryError } from "drizzle-orm";
import type { Context } from "hono";
import type { Logger } from "pino";
import { DEADLOCK, FOREIGN_KEY_VIOLATION, sqlState } from "../db/database.ts";
import { ApiError } from "./errors.ts";
import { languageOf } from "./language.ts";

// SQLSTATE classes for a lost connection or a server going down, and the system's own codes.
const DATABASE_DOWN = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT)/;

export function isDatabaseDown(error: Error): boolean {
  const cause = error.cause instanceof Error ? error.cause : error;
  const code = "code" in cause ? String(cause.code) : "";
  return (
    DATABASE_DOWN.test(code) || /connection (terminated|error)|to connect/i.test(cause.message)
  );
}

function explain(error: Error, log: Logger): ApiError {
  if (error instanceof ApiError) return error;
  // A failed query's own message lists its parameters, which may be personal.
  const cause = error instanceof DrizzleQueryError ? error.cause : error;
  const frames = cause?.stack?.split("\n").filter((line) => line.startsWith("    at "));
  log.error({ sqlState: sqlState(error), reason: cause?.message, frames }, "request failed");
  if (sqlState(error) === FOREIGN_KEY_VIOLATION) {
    return new ApiError(409, "deleted_meanwhile", {
      en: "Something that this needs was deleted just now",
      zh: "相关内容刚刚已被删除",
    });
  }
  return isDatabaseDown(error) || sqlState(error) === DEADLOCK
    ? new ApiError(503, "unavailable", {
        en: "The service is briefly unavailable. Try again shortly.",
        zh: "服务暂时不可用，请稍后重试。",
      })
    : new ApiError(500, "internal", {
        en: "Something went wrong on our side. Try again.",
        zh: "服务器出错，请重试。",
      });
}

export function errorReply(error: Error, http: Context, log: Logger): Response {
  const { status, code, wording, details } = explain(error, log);
  const language = languageOf(http);
  const body: ErrorBody = { code, message: wording[language] };
  if (details.fields) {
    const entries = Object.entries(details.fields);
    body.fields = Object.fromEntries(entries.map(([field, text]) => [field, text[language]]));
  }
  if (details.retryAfterSeconds) http.header("Retry-After", String(details.retryAfterSeconds));
  return http.json(body, status);
}
