import { statfs } from "node:fs/promises";

/** Two segments of the database's log. */
const LEAST_FREE_BYTES = 32 * 2 ** 20;

export async function isDiskFull(folder: string): Promise<boolean> {
  const { bavail, bsize } = await statfs(folder);
  return bavail * bsize < LEAST_FREE_BYTES;
}
