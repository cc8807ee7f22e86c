import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from "vitest";
import { apiClient } from "../../test/client.ts";
import { startServerProcess } from "../../test/process.ts";
import { startTestServer } from "../../test/server.ts";
import { ACCESS_TABLE } from "./test/access-table.ts";
import { faultsInBooks } from "./test/books.ts";
import { hasPrograms, startCluster } from "./test/cluster.ts";
import { callFor, send } from "./test/examples.ts";
import { manualBlocks, MANUALS_DATA_DIR, runAsOperator } from "./test/manual.ts";
import { stockMarket } from "./test/market.ts";
import { countStored, prepareWriters, Traffic } from "./test/traffic.ts";
import { createWorld, makeAll } from "./test/world.ts";

describe.runIf(hasPrograms("initdb"))("on its own cluster", () => {
  let cluster, scratch;
  beforeAll(async () => {
    scratch = await mkdtemp(join(tmpdir(), "hotel-invest-recovery-"));
    cluster = await startCluster();
    await shell(`sudo -u postgres psql -c "create role hotel login password 'PASSWORD'"`);
  });
  afterAll(() => cluster.remove().finally(() => rm(scratch, { recursive: true })));

  const shell = (script, env) => runAsOperator(script, scratch, { ...cluster.env, ...env });
  const createDatabase = (name) => shell(`sudo -u postgres createdb --owner=hotel ${name}`);

  async function serverOn(database) {
    const [databaseUrl, dataDir] = [cluster.urlOf(database), join(scratch, database)];
    const server = await startTestServer({ storage: { databaseUrl, dataDir, remove() {} } });
    onTestFinished(server.stop);
    return server;
  }

  test("the server outlives restarts and crashes of its database, and loses nothing", async () => {
    await createDatabase("restarted");
    const server = await serverOn("restarted");
    await stockMarket(server.db);
    const { url, stop, child } = await startServerProcess(server.storage);
    onTestFinished(() => stop());
    const health = async () => (await apiClient(url).get("/health")).status;

    const traffic = new Traffic();
    for (const mode of ["fast", "immediate", "fast", "immediate"]) {
      const enough = traffic.acknowledged.length + 30;
      const flowing = traffic.flow(await prepareWriters(server), url);
      await expect
        .poll(() => traffic.acknowledged.length, { timeout: 30_000, interval: 5 })
        .toBeGreaterThan(enough);
      await Promise.all([cluster.stop(mode), flowing]);
      expect(await health()).toBe(503);
      await cluster.start();
      expect(await health()).toBe(200);
      expect(await traffic.resend(url)).toBeGreaterThan(0);
    }
    expect(child.exitCode).toBeNull();
    expect(await traffic.lost(url)).toEqual([]);
    expect(await countStored(server.db)).toEqual(traffic.countSent());
    expect(await faultsInBooks(server.db)).toEqual([]);
  }, 300_000);

  /** Runs the very commands that the manual gives. */
  async function backUpAndRestore({ databaseUrl, dataDir }) {
    const [backUp, restore] = await manualBlocks("## Backup and restore");
    for (const script of [backUp, restore]) expect(script).toContain(MANUALS_DATA_DIR);
    await shell(backUp.replaceAll(MANUALS_DATA_DIR, dataDir), { DATABASE_URL: databaseUrl });
    await shell(restore.replaceAll(MANUALS_DATA_DIR, join(scratch, "hotel_restored")));
  }

  test("a backup restored as the manual says has the same balances, reports and photos", async () => {
    await createDatabase("original");
    const original = await serverOn("original");
    await stockMarket(original.db);
    const world = await createWorld(original);
    await makeAll(world);
    await backUpAndRestore(original.storage);
    const restored = await serverOn("hotel_restored");

    for (const [route, , example] of ACCESS_TABLE.filter(([name]) => name.startsWith("GET"))) {
      const { token } = route.includes("/admin/") ? world.operator : world.owner;
      const call = await callFor(world, route, example);
      const [before, after] = await Promise.all(
        [original, restored].map(({ url }) => send(apiClient(url, token), call)),
      );
      expect([after.status, after.body], route).toEqual([before.status, before.body]);
    }

    // Sequences and keys came too, so that new rows don't collide with old ones.
    const newcomer = await createWorld(restored);
    await expect(makeAll(newcomer)).resolves.toContain(newcomer.owner.id);
  }, 300_000);
});
