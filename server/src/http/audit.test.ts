import { randomUUID } from "node:crypto";
import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../test/server.ts";
import { auditLog } from "./audit.table.ts";
import { audited } from "./audit.ts";
import { notFound } from "./errors.ts";

const { db, stop } = await startTestServer();
afterAll(stop);

test.each([
  ["a success", async () => "changed", [true]],
  ["a success that changed nothing", async () => "unchanged", []],
  ["a refusal", () => Promise.reject(notFound()), []],
  ["a fault", () => Promise.reject(new Error("Connection terminated")), [false]],
])("the entry is there before the action starts, and shows %s", async (_, action, expected) => {
  const operatorId = randomUUID();
  const entries = async () =>
    (await db.select().from(auditLog).where(eq(auditLog.operatorId, operatorId))).map(
      ({ finished }) => finished,
    );
  let during;
  await audited(
    db,
    { operatorId, action: "POST /test", input: {} },
    async () => {
      during = await entries();
      return action();
    },
    (outcome) => outcome === "changed",
  ).catch(() => {});
  expect([during, await entries()]).toEqual([[false], expected]);
});
