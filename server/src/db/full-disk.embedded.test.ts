import { spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { cp, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test, vi } from "vitest";
import { apiClient } from "../test/client.ts";
import { runCommand, startServerProcess } from "../test/process.ts";
import { createStorage } from "../test/storage.ts";

const DISK_MB = 120;

test("on a full disk, health says so, the server exits, and nothing bought is lost", async ({
  skip,
}) => {
  const dataDir = await mkdtemp(join(tmpdir(), "hotel-invest-disk-"));
  onTestFinished(async () => {
    spawnSync("umount", ["--lazy", dataDir]);
    await rm(dataDir, { recursive: true });
  });
  const mount = spawnSync("mount", ["-t", "tmpfs", "-o", `size=${DISK_MB}m`, "tmpfs", dataDir]);
  skip(mount.status !== 0, "It takes root on Linux to mount a small disk");
  const empty = await createStorage();
  await cp(empty.dataDir, dataDir, { recursive: true }).then(empty.remove);

  const server = await startServerProcess({ dataDir });
  onTestFinished(() => server.stop("SIGKILL"));
  const guest = apiClient(server.url);
  const email = "buyer@example.com";
  await guest.post("/auth/code", { email });
  const code = await vi.waitFor(() => /buyer@example.com: (\d{6})/.exec(server.output.stdout)[1]);
  const { token } = (await guest.post("/auth/verify", { email, code })).body;
  const buy = () =>
    apiClient(server.url, token)
      .post("/entitlements/confirm", { receipt: `test:credit-1:${randomUUID()}` })
      .catch(() => null);
  let { creditsLeft } = (await buy()).body;

  const filler = join(dataDir, "filler");
  await expect(writeFile(filler, Buffer.alloc(DISK_MB * 2 ** 20))).rejects.toThrow("ENOSPC");
  expect(await guest.get("/health")).toMatchObject({ status: 503, body: { code: "disk_full" } });
  for (let reply; (reply = await buy());) creditsLeft = reply.body.creditsLeft;
  expect(await server.ended).toBe(1);
  expect(server.output.stderr).toContain("is full");
  expect((await runCommand({ dataDir }, ["demo", "--port", "0"])).stderr).toContain("is full");

  await rm(filler);
  const again = await startServerProcess({ dataDir });
  onTestFinished(() => again.stop());
  expect((await apiClient(again.url, token).get("/entitlements")).body).toMatchObject({
    creditsLeft,
  });
});
