import { mkdir, statfs } from "node:fs/promises";
import { refusalFor } from "../refusal.ts";

/** Two segments of the database's log. */
const LEAST_FREE_BYTES = 32 * 2 ** 20;

export async function makeDataFolder(folder: string): Promise<void> {
  await mkdir(folder, { recursive: true }).catch((error: unknown) => {
    throw refusalFor("Can't use the data folder", error);
  });
}

export async function isDiskFull(folder: string): Promise<boolean> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize < LEAST_FREE_BYTES;
}
