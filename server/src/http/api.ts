/** Mounts every feature's routes behind their guards, and describes them in OpenAPI. */
import { OpenAPIHono, type RouteConfig } from "@hono/zod-openapi";
import { errorBodySchema } from "@hotel-invest/common";
import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";
import type { z } from "zod";
import { isDatabaseDown } from "./error-reply.ts";
import { ApiError, notFound } from "./errors.ts";
import { idempotencyHeadersSchema } from "./repeats.ts";
import type { Caller, RouteSpec, Services } from "./services.ts";
import { inUploadTurn } from "./upload-turns.ts";

export type Authenticate = (token: string) => Promise<Caller | "deleted" | null>;

interface Admitted {
  Variables: { caller: Caller | null };
}

const MAX_JSON_BYTES = 256 * 1024;

const json = (schema: z.ZodType): Record<string, { schema: z.ZodType }> => ({
  "application/json": { schema },
});

function describe(spec: RouteSpec): RouteConfig {
  const upload = { "application/octet-stream": { schema: { type: "string" as const } } };
  const content = spec.body ? json(spec.body) : spec.upload && upload;
  return {
    method: spec.method,
    path: spec.path.replace(/:(\w+)/g, "{$1}"),
    summary: spec.summary,
    tags: [spec.path.split("/")[1]],
    security: spec.access === "guest" ? [] : [{ bearer: [] }],
    request: {
      params: spec.params,
      query: spec.query,
      headers: spec.headers ?? (spec.status && idempotencyHeadersSchema),
      body: content && { required: true, content },
    },
    responses: {
      [spec.reply ? (spec.status ?? 200) : "2XX"]: {
        description: "Success",
        content: spec.reply && json(spec.reply),
      },
      default: { description: "Error", content: json(errorBodySchema) },
    },
  };
}

function limitBody(maxSize: number): MiddlewareHandler {
  const size = maxSize < 2 ** 20 ? `${maxSize / 1024} KB` : `${Math.round(maxSize / 2 ** 20)} MB`;
  function refuse(): never {
    throw new ApiError(413, "too_large", { en: `The limit is ${size}`, zh: `不能超过 ${size}` });
  }
  const countBytes = bodyLimit({ maxSize, onError: refuse });
  // `bodyLimit` opens the body's stream. One that is opened and left unread stalls the connection,
  // and fails the next request on it, which behind a proxy is someone else's.
  return (http, next) => {
    if (http.req.header("transfer-encoding")) return countBytes(http, next);
    return Number(http.req.header("content-length")) > maxSize ? refuse() : next();
  };
}

async function admit(
  http: Context,
  { access, status }: RouteSpec,
  authenticate: Authenticate,
): Promise<Caller | null> {
  const token = /^Bearer (.+)$/i.exec(http.req.header("authorization") ?? "")?.[1];
  const caller = token ? await authenticate(token) : null;
  if (caller === "deleted") {
    if (access === "guest") return null;
    throw new ApiError(401, "account_deleted", {
      en: "This account has been deleted",
      zh: "该账号已注销",
    });
  }
  if (access !== "guest" && !caller) {
    throw new ApiError(401, "unauthenticated", { en: "Sign in to continue", zh: "请先登录" });
  }
  if (access === "operator" && !caller?.isOperator) {
    throw new ApiError(403, "forbidden", {
      en: "This needs an operator who signed in within the last 12 hours",
      zh: "需要 12 小时内登录的运营账号",
    });
  }
  if (status === 201 && caller?.isSuspended) {
    throw new ApiError(403, "account_suspended", {
      en: "This account is suspended. Contact the operator.",
      zh: "该账号已被停用，请联系平台。",
    });
  }
  return caller;
}

export function createApi(services: Services, authenticate: Authenticate): OpenAPIHono<Admitted> {
  const api = new OpenAPIHono<Admitted>();
  for (const { spec, run } of services.features.flatMap((feature) => feature.routes)) {
    api.openAPIRegistry.registerPath(describe(spec));
    api.on(
      spec.method,
      spec.path,
      // Before the body is read, so that only those who may upload can make the server hold one.
      async (http, next) => {
        const caller = await admit(http, spec, authenticate);
        http.set("caller", caller);
        await (caller && spec.upload ? inUploadTurn(caller.id, next) : next());
      },
      limitBody(spec.upload?.maxBytes ?? MAX_JSON_BYTES),
      (http) =>
        run(http, http.get("caller"), services).catch(async (error: Error) => {
          // A request fails in odd ways if its account is deleted while it runs. That is a 401.
          const unexplained = !(error instanceof ApiError) && !isDatabaseDown(error);
          if (unexplained) await admit(http, spec, authenticate);
          throw error;
        }),
    );
  }
  api.openAPIRegistry.registerComponent("securitySchemes", "bearer", {
    type: "http",
    scheme: "bearer",
  });
  api.doc31("/openapi.json", {
    openapi: "3.1.0",
    info: { title: "Hotel Invest API", version: "1" },
    servers: [{ url: "/api" }],
  });
  api.all("*", () => {
    throw notFound();
  });
  return api;
}
