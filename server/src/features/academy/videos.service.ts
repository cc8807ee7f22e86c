/** Lesson videos: files in the data folder, kept as they were uploaded. */
import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import type { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { and, eq, lt, notExists, sql } from "drizzle-orm";
import { fileTypeFromFile } from "file-type";
import { foundRow, refusalAt } from "../../http/errors.ts";
import type { Services } from "../../http/services.ts";
import { signedUrl } from "../../http/signed-url.ts";
import { lessons, videos } from "./academy.table.ts";

const URL_PERIOD_SECONDS = 3600;

const fileOf = ({ config }: Services, id: string): string => join(config.dataDir, "videos", id);

export const videoPath = (id: string): string => `/api/videos/${id}`;

export const videoUrl = ({ secret }: Services, id: string): string =>
  signedUrl(secret, videoPath(id), URL_PERIOD_SECONDS);

/** The file is on disk before the row that names it. */
export async function storeVideo(services: Services, bytes: Readable): Promise<string> {
  const id = randomUUID();
  const file = fileOf(services, id);
  await mkdir(dirname(file), { recursive: true });
  try {
    await pipeline(bytes, createWriteStream(file, { flush: true }));
    // The one container that iOS, Android and browsers all play.
    if ((await fileTypeFromFile(file))?.mime !== "video/mp4") {
      throw refusalAt("video", 400, "not_a_video", {
        en: "This is not an MP4 video",
        zh: "这不是 MP4 视频",
      });
    }
    await services.db.insert(videos).values({ id });
    return id;
  } catch (error) {
    await rm(file, { force: true });
    throw error;
  }
}

export async function videoFile(services: Services, id: string): Promise<string> {
  const video = await foundRow(services.db.select().from(videos).where(eq(videos.id, id)));
  return fileOf(services, video.id);
}

/** A video uploaded within the day stays, as it may belong to a form that isn't saved yet. */
export async function sweepUnusedVideos(services: Services): Promise<void> {
  const { db } = services;
  const unused = notExists(db.select().from(lessons).where(eq(lessons.videoId, videos.id)));
  const removed = await db
    .delete(videos)
    .where(and(unused, lt(videos.createdAt, sql`now() - interval '1 day'`)))
    .returning();
  for (const { id } of removed) await rm(fileOf(services, id), { force: true });
}
