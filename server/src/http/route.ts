/** Declares a route once, for validation, access control and the OpenAPI document. */
import { describeIssue, faultText, type Wording } from "@hotel-invest/common";
import type { Context } from "hono";
import type { z } from "zod";
import { audited } from "./audit.ts";
import { ApiError, invalidFields, notFound } from "./errors.ts";
import { createOnce, idempotencyHeadersSchema } from "./repeats.ts";
import type { Caller, Route, RouteSpec, Services } from "./services.ts";

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface RouteRequest<Spec extends RouteSpec> {
  params: Parsed<Spec["params"]>;
  query: Parsed<Spec["query"]>;
  headers: Parsed<Spec["headers"]>;
  body: Parsed<Spec["body"]>;
  user: Spec["access"] extends "guest" ? Caller | null : Caller;
  http: Context;
  /** For a route that `amends`: what an earlier request with the same Idempotency-Key made. */
  earlierId?: string;
}

type Reply<Spec extends RouteSpec> = Spec["reply"] extends z.ZodType
  ? z.input<Spec["reply"]>
  : unknown;

type Handler<Spec extends RouteSpec> = (
  request: RouteRequest<Spec>,
  services: Services,
) => Promise<Response | Reply<Spec>>;

/** `input` as `schema` reads it, or a 400 that names each field at fault. */
export function validate<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return result.data;
  const fields = new Map<string, Wording>();
  for (const { path, message } of result.error.issues.slice(0, 50).reverse()) {
    const wording = { en: faultText(message, "en"), zh: faultText(message, "zh") };
    fields.set(path.join(".") || "body", wording);
  }
  throw invalidFields(Object.fromEntries([...fields].reverse()));
}

/** A filter left blank, as in `?city=&type=lease`, is no filter. */
const filledIn = (query: Record<string, string>): Record<string, string> =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));

async function readJson(http: Context): Promise<unknown> {
  try {
    return await http.req.json();
  } catch (error) {
    if (!(error instanceof SyntaxError)) throw error;
    throw new ApiError(400, "bad_input", { en: "The body is not JSON", zh: "请求内容不是 JSON" });
  }
}

/** A route that sells something names the header itself, and commits its key with the payment. */
const keyOfCreate = ({ status, headers }: RouteSpec, http: Context): string | undefined =>
  status === 201 && headers !== idempotencyHeadersSchema
    ? validate(idempotencyHeadersSchema, http.req.header())["idempotency-key"]
    : undefined;

/** `changedAnything` keeps an operator's request out of the audit log if it succeeds but does nothing. */
export function route<const Spec extends RouteSpec>(
  spec: Spec,
  handle: Handler<Spec>,
  changedAnything?: (reply: Reply<Spec>) => boolean,
): Route<Spec["method"], Spec["path"]> {
  async function run(http: Context, user: Caller | null, services: Services): Promise<Response> {
    const params = spec.params?.safeParse(http.req.param());
    if (params?.error) throw notFound();
    const request = {
      params: params?.data,
      query: spec.query && validate(spec.query, filledIn(http.req.query())),
      headers: spec.headers && validate(spec.headers, http.req.header()),
      body: spec.body && validate(spec.body, await readJson(http)),
      user,
      http,
    };
    async function answer(earlierId?: string): Promise<object> {
      const act = () =>
        handle({ ...request, earlierId } as RouteRequest<Spec>, services) as Promise<Reply<Spec>>;
      const action = `${http.req.method} ${http.req.path}`;
      const input = request.body ?? request.query;
      const result = await (user && spec.access === "operator" && spec.method !== "get"
        ? audited(services.db, { operatorId: user.id, action, input }, act, changedAnything)
        : act());
      if (result instanceof Response) return result;
      // Parsing drops every field that the schema doesn't name, so a row can't leak one.
      return spec.reply ? (spec.reply.parse(result) as object) : http.body(null, 204);
    }
    const key = keyOfCreate(spec, http);
    const asked = [request.query, request.body ?? http.req.header("content-length")];
    const reply = await (user && key
      ? createOnce(
          services.db,
          { userId: user.id, path: http.req.path, key, request: asked, amends: spec.amends },
          answer,
        )
      : answer());
    return reply instanceof Response ? reply : http.json(reply, spec.status);
  }
  return { spec, run };
}
