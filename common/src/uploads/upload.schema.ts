/** A photo is named by its URL, relative to the backend. A private one's URL carries a signature. */
import { z } from "zod";
import { idSchema } from "../api.schema.ts";
import { fault } from "../faults.ts";

export const MAX_PHOTOS = 9;
export const MAX_PHOTO_BYTES = 10 * 2 ** 20;
export const MAX_PHOTO_PIXELS = 50_000_000;

const PHOTO_URL = /^\/api\/uploads\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?:\?|$)/;

export const photoUrlSchema = z
  .string()
  .max(300)
  .regex(PHOTO_URL, fault({ en: "Upload the photo first", zh: "请先上传照片" }));

export const photoUrlsSchema = z.array(photoUrlSchema).max(MAX_PHOTOS);

export const uploadSchema = z
  .object({ id: idSchema, url: z.string(), width: z.int(), height: z.int() })
  .meta({ id: "Upload" });
export type Upload = z.infer<typeof uploadSchema>;

/** For a URL that has passed `photoUrlSchema`. */
export const uploadIdOf = (url: string): string => url.split(/[/?]/)[3];
