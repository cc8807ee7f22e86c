import { expect, test } from "vitest";
import { runCommand } from "../test/process.ts";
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
