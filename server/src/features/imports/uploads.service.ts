/** Files that wait between upload and import, a folder each. They may be confidential, so they don't stay. */
import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { mkdir, readdir, readFile, rm, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { ApiError } from "../../http/errors.ts";
import type { InputFile } from "../../importer/files/sheet.ts";

const KEPT_MS = 24 * 3_600_000;

const folderOf = (dataDir: string, id = ""): string => join(dataDir, "import-files", id);

export const skippedRowsPath = (dataDir: string, id: string): string =>
  join(folderOf(dataDir, id), "skipped.csv");

export async function removeStaleUploads(dataDir: string): Promise<void> {
  for (const id of await readdir(folderOf(dataDir)).catch(() => [])) {
    const folder = await stat(folderOf(dataDir, id)).catch(() => null);
    if (folder && folder.mtimeMs < Date.now() - KEPT_MS) {
      await rm(folderOf(dataDir, id), { recursive: true, force: true });
    }
  }
}

export async function keepUpload(
  dataDir: string,
  name: string,
  content: AsyncIterable<Uint8Array> | Uint8Array[],
): Promise<string> {
  const id = randomUUID();
  const folder = folderOf(dataDir, id);
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await pipeline(content, createWriteStream(join(folder, "content")));
  // Written last, so that an upload which broke off is never found.
  await writeFile(join(folder, "name"), name);
  return id;
}

export async function uploadedFile(dataDir: string, id: string): Promise<InputFile> {
  const folder = folderOf(dataDir, id);
  const name = await readFile(join(folder, "name"), "utf8").catch(() => {
    throw new ApiError(404, "not_found", {
      en: "This upload was imported or has expired. Upload the file again.",
      zh: "该文件已导入或已过期，请重新上传。",
    });
  });
  return { name, path: join(folder, "content") };
}

/** Leaves the skipped rows, if there are any, to be downloaded. */
export async function discardUpload(dataDir: string, id: string): Promise<void> {
  for (const part of ["name", "content"])
    await rm(join(folderOf(dataDir, id), part), { force: true });
}
