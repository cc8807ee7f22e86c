/** Only pixels survive an upload: what is served is always a JPEG of our own making. */
import { MAX_PHOTO_PIXELS } from "@hotel-invest/common/uploads";
import pLimit from "p-limit";
import sharp, { type Sharp } from "sharp";
import { ApiError, refusalAt } from "../../http/errors.ts";

export const PHOTO_SIZES = ["full", "thumbnail"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export interface EncodedPhoto extends Record<PhotoSize, Buffer> {
  width: number;
  height: number;
}

const LONGEST_SIDE: Record<PhotoSize, number> = { full: 1920, thumbnail: 480 };

// Users' bytes never reach the decoders of SVG, TIFF and the like.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["Jpeg", "Png", "Webp"].map((format) => `VipsForeignLoad${format}Buffer`),
});

// A progressive 50-megapixel JPEG takes 300 MB to decode, on a thread that reports need for gzip.
const oneAtATime = pLimit(1);
sharp.cache(false);
sharp.concurrency(1);

const toJpeg = (image: Sharp, size: PhotoSize): Sharp =>
  image
    .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 80 });

async function encode(bytes: Buffer): Promise<EncodedPhoto> {
  try {
    // Phones write JPEGs that draw warnings, so only errors are refused.
    const image = sharp(bytes, { autoOrient: true, failOn: "error", limitInputPixels: false });
    const header = await image.metadata();
    if (header.width * header.height > MAX_PHOTO_PIXELS) {
      throw refusalAt("photo", 413, "too_large", {
        en: "The limit is 50 megapixels",
        zh: "照片不能超过 5000 万像素",
      });
    }
    const { data, info } = await toJpeg(image, "full").toBuffer({ resolveWithObject: true });
    const thumbnail = await toJpeg(sharp(data), "thumbnail").toBuffer();
    return { full: data, thumbnail, width: info.width, height: info.height };
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw refusalAt("photo", 400, "not_an_image", {
      en: "This is not a readable JPEG, PNG or WebP image",
      zh: "这不是可读取的 JPEG、PNG 或 WebP 图片",
    });
  }
}

export const encodePhoto = (bytes: Buffer): Promise<EncodedPhoto> => oneAtATime(encode, bytes);
