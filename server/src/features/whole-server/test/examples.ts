/** A valid request to a route, described without a world and then filled in from one. */
import type { RouteSpec } from "../../../http/services.ts";
import type { Client, Reply } from "../../../test/client.ts";
import type { ThingName, World } from "./world.ts";

type Fields = Record<string, unknown>;
type Lookup = (world: World) => unknown;

/** Any value in it, at any depth, may be a function of the world. */
export interface Example {
  /** The thing whose id is the path's last parameter. */
  at?: ThingName;
  params?: Fields;
  query?: Fields | Lookup;
  body?: Fields | Lookup | Uint8Array;
}

export interface Call {
  /** As in `GET /listings/:id`. */
  route: string;
  params: Fields;
  query: Fields;
  body?: unknown;
}

export const of =
  (name: ThingName, field = "id"): Lookup =>
  async (world) =>
    (await world.get(name))[field];

async function fill(value: unknown, world: World): Promise<unknown> {
  if (typeof value === "function") return value(world);
  if (typeof value !== "object" || !value || value instanceof Uint8Array) return value;
  const filled = [];
  for (const [key, part] of Object.entries(value)) filled.push([key, await fill(part, world)]);
  return Array.isArray(value) ? filled.map(([, part]) => part) : Object.fromEntries(filled);
}

export async function callFor(world: World, route: string, example: Example = {}): Promise<Call> {
  const { at, params = {}, query = {}, body } = example;
  const last = at && { [route.replace(/.*:(\w+).*/, "$1")]: of(at) };
  return (await fill({ route, params: { ...params, ...last }, query, body }, world)) as Call;
}

export function send(
  client: Client,
  { route, params, query, body }: Call,
  headers?: object,
): Promise<Reply<unknown>> {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) => encodeURIComponent(String(params[name])));
  const search = new URLSearchParams(query as Record<string, string>);
  return client[method.toLowerCase() as keyof Client](`${path}?${search}`, body, headers);
}

export const routeName = ({ method, path }: RouteSpec): string => `${method.toUpperCase()} ${path}`;
