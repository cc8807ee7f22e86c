/** What the HTTP layer and the features know of each other. */
import type { Logger } from "pino";
import type { Config } from "../config.ts";
import type { Database } from "../db/database.ts";
import type { Market } from "../market/market.ts";
import type { Context } from "hono";
import type { z } from "zod";

/** Everything that a handler may use. A process keeps no other state. */
export interface Services {
  db: Database;
  market: Market;
  config: Config;
  log: Logger;
  /** Signs codes and URLs. The same in every process on one database. */
  secret: string;
  features: Feature[];
}

export interface Caller {
  id: string;
  /** Whether this session still has console rights. */
  isOperator: boolean;
  isSuspended: boolean;
}

export type Access = "guest" | "user" | "operator";

export interface RouteSpec {
  method: "get" | "post" | "put" | "patch" | "delete";
  /** Below /api, as in `/listings/:id`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Names in lower case. */
  headers?: z.ZodObject;
  /** A JSON body. */
  body?: z.ZodType;
  /** A body of raw bytes, which the handler reads from `http.req`. */
  upload?: { maxBytes: number };
  /** Without one the reply is 204, or a `Response` of the handler's own. */
  reply?: z.ZodType;
  /** Marks a create, which an Idempotency-Key makes safe to repeat. */
  status?: 201;
  /** A changed request under a used key replaces what the key made: the handler gets `earlierId`. */
  amends?: true;
}

export interface Route<Method = RouteSpec["method"], Path = string> {
  spec: RouteSpec & { method: Method; path: Path };
  run(http: Context, caller: Caller | null, services: Services): Promise<Response>;
}

/** What a folder of `features` gives the server. */
export interface Feature {
  routes: Route[];
  /** Adds this feature's fictional content, after the market sample. */
  loadSample?(services: Services): Promise<void>;
  /** The ids of this user's uploads that the feature still shows. */
  photosInUse?(db: Database, userId: string): Promise<string[]>;
  /** Removes what has expired. Runs as a server starts, and every few minutes. */
  sweep?(services: Services): Promise<void>;
  /** Whatever foreign keys don't do when an account is deleted. Runs first, in its transaction. */
  eraseUser?(tx: Database, userId: string, services: Services): Promise<void>;
}
