import { afterAll, expect, test } from "vitest";
import { startTestServer } from "../../test/server.ts";
import { spendCredit } from "./ledger.service.ts";

/** What the store says of each receipt. */
const store = new Map();
const verifyReceipt = async (receipt) => store.get(receipt) ?? null;
const server = await startTestServer();
Object.assign(server.services.config, { mode: "live", verifyReceipt });
afterAll(server.stop);

function present(user, receipt, productId, state) {
  if (state) store.set(receipt, { transactionId: receipt, productId, state });
  return user.post("/entitlements/confirm", { receipt });
}
const held = async (user) => (await user.get("/entitlements")).body;

test("a payment that is unknown, then pending, then paid and repeated is granted once", async () => {
  const user = await server.signUp();
  expect((await present(user, "late")).body.code).toBe("bad_receipt");
  expect(await present(user, "late", "credit-10", "pending")).toMatchObject({
    status: 503,
    body: { code: "payment_pending" },
  });
  expect((await held(user)).creditsLeft).toBe(0);
  await Promise.all([1, 2, 3].map(() => present(user, "late", "credit-10", "paid")));
  expect((await held(user)).creditsLeft).toBe(10);
});

test("a refund takes back the unspent credits, once, in the ledger", async () => {
  const user = await server.signUp();
  await present(user, "credits", "credit-10", "paid");
  await spendCredit(server.db, { userId: user.id, reason: "siteReport", causeId: "one" });
  await Promise.all([1, 2].map(() => present(user, "credits", "credit-10", "refunded")));
  await present(user, "credits", "credit-10", "paid");
  expect((await held(user)).creditsLeft).toBe(0);
  expect((await user.get("/entitlements/history")).body.items).toMatchObject([
    { reason: "refund", change: -9 },
    { change: -1 },
    { change: 10 },
  ]);
});

test("a refunded membership ends, and stays listed among the purchases", async () => {
  const user = await server.signUp();
  await present(user, "year", "member-year", "paid");
  const isMember = async () => (await held(user)).items.some(({ kind }) => kind === "member");
  expect(await isMember()).toBe(true);
  await present(user, "year", "member-year", "refunded");
  expect(await isMember()).toBe(false);
  expect((await user.get("/entitlements/passes")).body.items).toMatchObject([
    { productId: "member-year", revokedAt: expect.any(String) },
  ]);
});
