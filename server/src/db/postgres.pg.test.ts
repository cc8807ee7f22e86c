import { sql } from "drizzle-orm";
import { expect, onTestFinished, test } from "vitest";
import { createStorage } from "../test/storage.ts";
import { connect } from "./connect.ts";

test("transactions that fail to begin give their connections back", async () => {
  const storage = await createStorage();
  const { db, close } = await connect(storage);
  onTestFinished(() => close().then(storage.remove));
  const selectOne = (tx) => tx.execute(sql`select 1 as one`);
  for (let count = 0; count < 25; count++) {
    const failure = await db.transaction(selectOne, { isolationLevel: "none" }).catch(String);
    expect(failure).toContain("Failed query: begin");
  }
  expect((await db.transaction(selectOne)).rows).toEqual([{ one: 1 }]);
});
