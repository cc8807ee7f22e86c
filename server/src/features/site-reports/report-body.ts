/** A report is packed once, and the same bytes are both stored and sent. */
import { promisify } from "node:util";
import { constants, gunzip, gzip } from "node:zlib";
import type { SiteReport } from "@hotel-invest/common/report";
import type { Context } from "hono";
import { acceptsGzip } from "../../http/compression.ts";

// One chunk holds a dense report, so zlib's thread never has to wait for this one.
const PACKING = { level: constants.Z_BEST_SPEED, chunkSize: 128 * 1024 };

export const packReport = (report: SiteReport): Promise<Buffer> =>
  promisify(gzip)(JSON.stringify(report), PACKING);

export const unpackReport = async (body: Buffer): Promise<SiteReport> =>
  JSON.parse((await promisify(gunzip)(body)).toString());

export async function sendPacked(
  http: Context,
  body: Buffer,
  status: 200 | 201,
): Promise<Response> {
  const headers = { "Content-Type": "application/json", Vary: "Accept-Encoding" };
  return acceptsGzip(http)
    ? http.body(new Uint8Array(body), status, { ...headers, "Content-Encoding": "gzip" })
    : http.body(new Uint8Array(await promisify(gunzip)(body)), status, headers);
}
