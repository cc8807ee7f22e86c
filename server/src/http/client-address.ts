import type { HttpBindings } from "@hono/node-server";
import type { Context } from "hono";
import ipaddr from "ipaddr.js";
import proxyAddress from "proxy-addr";
import type { Config } from "../config.ts";

/** Whom to hold a limit against: the caller's address, or for IPv6 the /64 that one line is given. */
export function clientNetwork(http: Context, { trustedProxies = [] }: Config): string {
  const text = proxyAddress((http.env as HttpBindings).incoming, trustedProxies);
  if (!ipaddr.isValid(text)) return "unknown";
  const address = ipaddr.process(text);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(":") : address.toString();
}
