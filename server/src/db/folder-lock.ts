/**
 * Two processes on one embedded database would silently lose rows. The lock is a listening local
 * socket: the system frees it when its process dies, and a busy process never looks stale, as it
 * would with a lock file that needs refreshing.
 */
import { createHash } from "node:crypto";
import { once } from "node:events";
import { realpath, rm } from "node:fs/promises";
import { connect, createServer } from "node:net";
import { join } from "node:path";
import { Refusal } from "../refusal.ts";

function socketAddress(folder: string): string {
  const name = `hotel-invest-${createHash("sha256").update(folder).digest("hex").slice(0, 24)}`;
  if (process.platform === "linux") return `\0${name}`;
  return process.platform === "win32" ? `\\\\?\\pipe\\${name}` : join("/tmp", name);
}

/** On macOS the socket is a file, which outlives a crash. */
async function clearIfDead(socketFile: string): Promise<void> {
  const probe = connect(socketFile);
  await once(probe, "connect").catch(() => rm(socketFile, { force: true }));
  probe.destroy();
}

export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const address = socketAddress(await realpath(folder));
  if (address.startsWith("/")) await clearIfDead(address);
  const holder = createServer((socket) => socket.destroy()).unref();
  await once(holder.listen(address), "listening").catch((error: NodeJS.ErrnoException) => {
    if (error.code !== "EADDRINUSE") throw error;
    throw new Refusal(
      `Another process has the database in ${folder} open. Stop it first, ` +
        "or leave it running and use its console at /admin.",
    );
  });
  return async () => void (await once(holder.close(), "close"));
}
