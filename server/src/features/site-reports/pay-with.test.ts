import { afterAll, expect, test } from "vitest";
import { usageCounters } from "../../http/limits.table.ts";
import { startTestServer } from "../../test/server.ts";
import { CIRCLE, stockMarket } from "../whole-server/test/market.ts";

const server = await startTestServer();
afterAll(server.stop);
await stockMarket(server.db);

async function run(user, payWith) {
  const { status } = await user.post("/site-reports", { ...CIRCLE, payWith });
  return { status, creditsLeft: (await user.get("/entitlements")).body.creditsLeft };
}

test("a report asked for as a member never takes a credit", async () => {
  const former = await server.signUp({ credits: 1 });
  expect(await run(former, "membership")).toEqual({ status: 409, creditsLeft: 1 });
});

test("a member past 200 a day may spend a credit", async () => {
  const member = await server.signUp({ credits: 1, passes: ["member"] });
  await server.db.insert(usageCounters).values({
    subject: member.id,
    limitName: "member-reports",
    used: 200,
    resetsAt: "2100-01-01T00:00:00Z",
  });
  expect(await run(member)).toEqual({ status: 429, creditsLeft: 1 });
  expect(await run(member, "credit")).toEqual({ status: 201, creditsLeft: 0 });
});
