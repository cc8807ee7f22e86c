import { eq } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";
import { apiClient } from "../../test/client.ts";
import { addHotels, bareHotels, PEOPLES_SQUARE } from "../../test/market.ts";
import { startServerProcess } from "../../test/process.ts";
import { startTestServer } from "../../test/server.ts";
import { creditLedger } from "../credits/credits.table.ts";

let server, processes;
beforeAll(async () => {
  server = await startTestServer();
  await addHotels(server.db, bareHotels(PEOPLES_SQUARE));
  processes = await Promise.all([1, 2].map(() => startServerProcess(server.storage)));
});
afterAll(async () => {
  await Promise.all(processes.map((process) => process.stop()));
  await server.stop();
});

async function race(credits, keyOf) {
  const user = await server.signUp({ credits });
  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, at) =>
      apiClient(processes[at % 2].url, user.token).post(
        "/site-reports",
        { ...PEOPLES_SQUARE, radiusKm: 3 },
        { "idempotency-key": keyOf(at) },
      ),
    ),
  );
  const ledger = await server.db
    .select()
    .from(creditLedger)
    .where(eq(creditLedger.userId, user.id));
  return {
    replies,
    debits: ledger.filter(({ change }) => change < 0),
    reports: (await user.get("/site-reports")).body.items,
  };
}

test("50 requests racing for one credit give one report and 49 refusals", async () => {
  const { replies, debits, reports } = await race(1, (at) => `key-${at}`);
  expect(replies.map(({ status }) => status).sort()).toEqual([201, ...Array(49).fill(402)]);
  expect([debits.length, reports.length]).toEqual([1, 1]);
});

test("50 requests with one key give one report and one debit", async () => {
  const { replies, debits, reports } = await race(50, () => "key");
  expect([debits.length, reports.length]).toEqual([1, 1]);
  expect(replies.map(({ status, body }) => [status, body.id])).toEqual(
    Array(50).fill([201, reports[0].id]),
  );
});
