import { createReadStream } from "node:fs";
import { stat } from "node:fs/promises";
import { Readable } from "node:stream";
import { idParamsSchema } from "@hotel-invest/common";
import { MAX_VIDEO_BYTES } from "@hotel-invest/common/academy";
import type { Context } from "hono";
import parseRange from "range-parser";
import { notFound } from "../../http/errors.ts";
import { route } from "../../http/route.ts";
import { isSigned, signatureQuerySchema } from "../../http/signed-url.ts";
import { storeVideo, videoFile, videoPath } from "./videos.service.ts";

const UNSATISFIABLE = -1;

/** Players seek with Range, and iOS plays nothing without it. */
async function sendVideo(http: Context, file: string): Promise<Response> {
  const { size } = await stat(file);
  const ranges = parseRange(size, http.req.header("range") ?? "", { combine: true });
  if (ranges === UNSATISFIABLE) return http.body(null, 416, { "Content-Range": `bytes */${size}` });
  const part = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = part ?? { start: 0, end: size - 1 };
  const headers = {
    "Content-Type": "video/mp4",
    "Content-Length": String(end - start + 1),
    "Accept-Ranges": "bytes",
    "Cache-Control": "private, max-age=3600",
    ...(part && { "Content-Range": `bytes ${start}-${end}/${size}` }),
  };
  // Nothing would read the stream of a HEAD request, so its file would stay open.
  const bytes =
    http.req.method === "HEAD" ? null : Readable.toWeb(createReadStream(file, { start, end }));
  return new Response(bytes as ReadableStream | null, { status: part ? 206 : 200, headers });
}

export const videoRoutes = [
  route(
    {
      method: "post",
      path: "/admin/videos",
      summary: "Store an MP4 video for a lesson",
      access: "operator",
      upload: { maxBytes: MAX_VIDEO_BYTES },
      reply: idParamsSchema,
      status: 201,
    },
    async ({ http }, services) => ({
      id: await storeVideo(services, Readable.from(http.req.raw.body ?? [])),
    }),
  ),
  route(
    {
      method: "get",
      path: "/videos/:id",
      summary: "A lesson's video by its signed URL, whole or by Range",
      access: "guest",
      params: idParamsSchema,
      query: signatureQuerySchema,
    },
    async ({ params: { id }, query, http }, services) => {
      if (!isSigned(services.secret, videoPath(id), query)) throw notFound();
      return sendVideo(http, await videoFile(services, id));
    },
  ),
];
