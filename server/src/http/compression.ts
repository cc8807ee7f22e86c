import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { Context, MiddlewareHandler } from "hono";
import { accepts } from "hono/accepts";

const compress = promisify(gzip);

// Less than this fits one packet anyway.
const MIN_BYTES = 1024;

export const acceptsGzip = (http: Context): boolean =>
  accepts(http, { header: "Accept-Encoding", supports: ["gzip"], default: "" }) === "gzip";

/**
 * Gzips JSON that isn't already. Hono's own middleware can't see a reply's size here, and would
 * stream even an error message through zlib.
 */
export const compressJson: MiddlewareHandler = async (http, next) => {
  await next();
  const { headers } = http.res;
  if (!headers.get("Content-Type")?.includes("json") || headers.has("Content-Encoding")) return;
  headers.append("Vary", "Accept-Encoding");
  if (!acceptsGzip(http)) return;
  const plain = new Uint8Array(await http.res.arrayBuffer());
  const worthIt = plain.length >= MIN_BYTES;
  if (worthIt) headers.set("Content-Encoding", "gzip");
  headers.delete("Content-Length");
  http.res = new Response(worthIt ? new Uint8Array(await compress(plain)) : plain, http.res);
};
