/** Photos: files in the data folder, private until an approved item shows them. */
import { createHash, randomUUID } from "node:crypto";
import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { uploadIdOf, type Upload } from "@hotel-invest/common/uploads";
import { and, eq, exists, inArray, sum } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { discardOnCommit } from "../../db/discarded-files.ts";
import { isDatabaseDown } from "../../http/error-reply.ts";
import { found, invalidFields, notFound, refusalAt } from "../../http/errors.ts";
import { countUse, type Limit } from "../../http/limits.ts";
import type { Feature, Services } from "../../http/services.ts";
import { encodePhoto, PHOTO_SIZES, type PhotoSize } from "./photo-encoding.ts";
import { signedPhotoUrl } from "./photo-urls.ts";
import { publicUploads, uploads } from "./uploads.table.ts";

const DAILY_UPLOADS: Limit = {
  name: "uploads",
  max: 300,
  per: "day",
  wording: { en: "You can upload 300 photos a day", zh: "每天最多上传 300 张照片" },
};

const QUOTA_BYTES = 500 * 2 ** 20;

async function requireRoom(db: Database, userId: string): Promise<void> {
  const [{ used }] = await db
    .select({ used: sum(uploads.bytes) })
    .from(uploads)
    .where(eq(uploads.userId, userId));
  if (Number(used) < QUOTA_BYTES) return;
  throw refusalAt("photo", 413, "quota_full", {
    en: "Your account's 500 MB for photos is full",
    zh: "您账号的 500 MB 照片空间已用完",
  });
}

type UploadRow = typeof uploads.$inferSelect;
type Original = Pick<UploadRow, "userId" | "contentHash">;

/** Within the data folder. */
const folderOf = (userId: string): string => join("uploads", userId);

const fileName = (id: string, size: PhotoSize): string => `${id}.${size}.jpg`;

async function findUpload(
  db: Database,
  { userId, contentHash }: Original,
): Promise<UploadRow | undefined> {
  const same = and(eq(uploads.userId, userId), eq(uploads.contentHash, contentHash));
  return (await db.select().from(uploads).where(same))[0];
}

/** The files are on disk before the row that names them. */
async function addUpload(
  { db, config }: Services,
  original: Original,
  bytes: Buffer,
): Promise<UploadRow> {
  await requireRoom(db, original.userId);
  await countUse(db, DAILY_UPLOADS, original.userId);
  const { width, height, ...files } = await encodePhoto(bytes);
  const id = randomUUID();
  const folder = join(config.dataDir, folderOf(original.userId));
  const pathOf = (size: PhotoSize): string => join(folder, fileName(id, size));
  const removeFiles = (): Promise<unknown> =>
    Promise.all(PHOTO_SIZES.map((size) => rm(pathOf(size), { force: true })));
  await mkdir(folder, { recursive: true });
  try {
    await Promise.all(
      PHOTO_SIZES.map((size) => writeFile(pathOf(size), files[size], { flush: true })),
    );
    const [added] = await db
      .insert(uploads)
      .values({ ...original, id, width, height, bytes: files.full.length + files.thumbnail.length })
      .onConflictDoNothing()
      .returning();
    if (added) return added;
  } catch (error) {
    // If the connection was lost the row may have committed, and a retry would be given these files.
    if (!isDatabaseDown(error as Error)) await removeFiles();
    throw error;
  }
  // A twin request got there first.
  await removeFiles();
  return found(await findUpload(db, original));
}

/** The same bytes from the same user are the same photo. Don't call it inside a transaction. */
export async function storePhoto(
  services: Services,
  userId: string,
  bytes: Buffer,
): Promise<Upload> {
  const original = { userId, contentHash: createHash("sha256").update(bytes).digest("hex") };
  const { id, width, height } =
    (await findUpload(services.db, original)) ?? (await addUpload(services, original, bytes));
  return { id, url: signedPhotoUrl(services.secret, id), width, height };
}

export async function readPhoto(
  services: Services,
  { id, size, publicOnly }: { id: string; size: PhotoSize; publicOnly: boolean },
): Promise<Buffer> {
  const { db } = services;
  const isPublic = exists(db.select().from(publicUploads).where(eq(publicUploads.uploadId, id)));
  const [row] = await db
    .select()
    .from(uploads)
    .where(and(eq(uploads.id, id), publicOnly ? isPublic : undefined));
  const upload = found(row);
  const path = join(services.config.dataDir, folderOf(upload.userId), fileName(upload.id, size));
  return readFile(path).catch((error: NodeJS.ErrnoException) => {
    // Its owner's account may have been deleted since the row was read.
    throw error.code === "ENOENT" ? notFound() : error;
  });
}

/** The ids behind `urls`, each once, or a 400 on `field` unless this user uploaded them all. */
export async function ownUploadIds(
  db: Database,
  userId: string,
  urls: string[],
  field = "photoUrls",
): Promise<string[]> {
  const ids = [...new Set(urls.map(uploadIdOf))];
  if (ids.length === 0) return ids;
  const owned = await db.$count(uploads, and(eq(uploads.userId, userId), inArray(uploads.id, ids)));
  if (owned === ids.length) return ids;
  throw invalidFields({
    [field]: { en: "Use only photos that you uploaded", zh: "只能使用您本人上传的照片" },
  });
}

/** Call whenever an item goes live, and with no photos whenever it stops being live. */
export async function setPublicPhotos(
  tx: Database,
  itemId: string,
  uploadIds: string[],
): Promise<void> {
  await tx.delete(publicUploads).where(eq(publicUploads.itemId, itemId));
  if (uploadIds.length === 0) return;
  await tx.insert(publicUploads).values(uploadIds.map((uploadId) => ({ uploadId, itemId })));
}

/** A feature's `photosInUse`, from the column that holds one id or a list of them. */
export const photosIn =
  (column: PgColumn, owner: PgColumn): Feature["photosInUse"] =>
  async (db, userId) => {
    const rows = await db
      .selectDistinct({ ids: column })
      .from(column.table)
      .where(eq(owner, userId));
    return rows.flatMap(({ ids }) => ids ?? []) as string[];
  };

/** The same bytes are one upload wherever they are used, so every feature is asked first. */
export async function discardUnusedPhotos(
  { db, features }: Services,
  userId: string,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  const unused = new Set(ids);
  for (const feature of features) {
    for (const id of (await feature.photosInUse?.(db, userId)) ?? []) unused.delete(id);
  }
  for (const id of unused) {
    await db.delete(uploads).where(and(eq(uploads.id, id), eq(uploads.userId, userId)));
    for (const size of PHOTO_SIZES)
      await discardOnCommit(db, join(folderOf(userId), fileName(id, size)));
  }
}

export const erasePhotos = (tx: Database, userId: string): Promise<void> =>
  discardOnCommit(tx, folderOf(userId));
