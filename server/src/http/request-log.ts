/** Logs name routes and kinds of failure, never what a request or another server said. */
import type { MiddlewareHandler } from "hono";
import { routePath } from "hono/route";
import { pino, type DestinationStream, type Logger } from "pino";

// The database and JSON.parse quote the value that they choked on.
const beforeAnyQuote = (reason?: string): string | undefined => reason?.replace(/["“«„].*/s, "…");

/** One JSON object a line, on standard output. */
export const liveLog = (level: string, destination?: DestinationStream): Logger =>
  pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { reason: beforeAnyQuote } },
    destination,
  );

/** A line for each API request. The route's pattern stands for its path, and the query is left out. */
export const requestLog =
  (log: Logger): MiddlewareHandler =>
  async (http, next) => {
    const started = performance.now();
    await next();
    const ms = Math.round(performance.now() - started);
    log.info(
      { method: http.req.method, route: routePath(http), status: http.res.status, ms },
      "request",
    );
  };

/** An error's code, such as `EAUTH`, or its class. Its message may quote an address or a receipt. */
export function failureCode(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  if ("code" in error && typeof error.code === "string") return error.code;
  return error.cause ? failureCode(error.cause) : error.name;
}
