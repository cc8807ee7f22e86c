import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { startServerProcess } from "../test/process.ts";
import { createStorage } from "../test/storage.ts";
import { connect } from "./connect.ts";

let storage;
beforeEach(async () => void (storage = await createStorage()));
afterEach(() => storage.remove());

test("a second process is refused, and a crash frees the folder", async () => {
  const first = await startServerProcess(storage);
  await expect(connect(storage)).rejects.toThrow(/Another process .* console/);
  await first.stop("SIGKILL");
  await (await connect(storage)).close();
});

test("the log shrinks again within a minute of a large write", async () => {
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
  const { db, close } = await connect(storage);
  const segments = () =>
    fs.readdirSync(join(storage.dataDir, "database/pg_wal")).filter((name) => /^\d/.test(name));
  await db.execute(
    sql`create table probe as select repeat('x', 1000) from generate_series(1, 50000)`,
  );
  expect(segments().length).toBeGreaterThan(2);
  // Near a segment's end, a checkpoint also makes the next one.
  await db.execute(sql`select pg_switch_wal()`);
  vi.advanceTimersByTime(60_000).useRealTimers();
  await expect.poll(() => segments().length).toBe(1);
  await close();
});

test("each commit is synced to disk", async () => {
  const { db, close } = await connect(storage);
  await db.execute(sql`create table probe (n int)`);
  const fsync = vi.spyOn(fs, "fsyncSync");
  syncBuiltinESMExports();
  for (let n = 0; n < 3; n++) await db.execute(sql`insert into probe values (${n})`);
  expect(fsync.mock.calls.length).toBeGreaterThanOrEqual(3);
  await close();
});

test("a database that lost its PG_VERSION is refused, and left as it was", async () => {
  const folder = join(storage.dataDir, "database");
  const changeTimes = () =>
    fs
      .readdirSync(folder, { recursive: true })
      .map((name) => fs.statSync(join(folder, name)).mtimeMs);
  fs.rmSync(join(folder, "PG_VERSION"));
  const before = changeTimes();
  await expect(connect(storage)).rejects.toThrow("lost its PG_VERSION");
  expect(changeTimes()).toEqual(before);
});

test("a copy that lacks the empty folders opens", async () => {
  const folder = join(storage.dataDir, "database");
  const paths = fs.readdirSync(folder, { recursive: true }).map((name) => join(folder, name));
  for (const path of paths.sort().reverse()) {
    if (fs.statSync(path).isDirectory() && fs.readdirSync(path).length === 0) fs.rmdirSync(path);
  }
  const { db, close } = await connect(storage);
  await db.execute(sql`checkpoint`);
  expect((await db.execute(sql`select from installation`)).rows).toHaveLength(1);
  await close();
});
