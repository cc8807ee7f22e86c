/** A report is packed once, and the same bytes are both stored and sent. */
import { promisify } from "node:util";
import { constants, gunzip, gzip } from "node:zlib";
import type { SiteReport } from "@hotel-invest/common/report";
import type { Context } from "hono";

export const BODY_FORMAT = 1;

export const packReport = (report: SiteReport): Promise<Buffer> =>
  promisify(gzip)(JSON.stringify(report), { level: constants.Z_BEST_SPEED, chunkSize: 256 * 1024 });

export const unpackReport = async (body: Buffer): Promise<SiteReport> =>
  JSON.parse((await promisify(gunzip)(body)).toString());

export async function sendPacked(
  http: Context,
  body: Buffer,
  status: 200 | 201,
): Promise<Response> {
  const headers = { "Content-Type": "application/json", Vary: "Accept-Encoding" };
  return http.req.header("accept-encoding")?.includes("gzip")
    ? http.body(new Uint8Array(body), status, { ...headers, "Content-Encoding": "gzip" })
    : http.body(new Uint8Array(await promisify(gunzip)(body)), status, headers);
}
