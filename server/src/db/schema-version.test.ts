import { expect, test, vi } from "vitest";
import { runCommand } from "../test/process.ts";
import { release1Storage } from "../test/release-1.ts";
import { createStorage } from "../test/storage.ts";
import { connect } from "./connect.ts";

test("a database that another version has migrated is refused, with the reason", async () => {
  const storage = await createStorage();
  const { db, close } = await connect(storage);
  await db.execute("insert into drizzle.__drizzle_migrations (hash, created_at) values ('', 1)");
  await close();
  const { code, stderr } = await runCommand(storage, ["operator", "add", "a@example.com"]);
  await storage.remove();
  expect(code).toBe(1);
  expect(stderr).toMatch(/^.*Another version of hotel-invest has changed this database.*\n$/);
});

test("an upgrade is announced, once", async () => {
  const storage = await release1Storage();
  const printed = vi.spyOn(console, "error").mockReturnValue();
  for (let start = 0; start < 2; start++) await (await connect(storage)).close();
  const lines = printed.mock.calls.flat();
  printed.mockRestore();
  await storage.remove();
  expect(lines).toEqual([expect.stringMatching(/^Upgrading the database/)]);
});
