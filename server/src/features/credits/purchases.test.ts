import { randomUUID } from "node:crypto";
import { parseMonth } from "@hotel-invest/common";
import { PRODUCT_IDS, testReceipt } from "@hotel-invest/common/accounts";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";
import { loadMarket } from "../../market/store/load-market.ts";
import { startTestServer } from "../../test/server.ts";
import { spendCredit } from "./ledger.service.ts";

const PUDONG = "310115";
const HUANGPU = "310101";
const WITHOUT_DATA = "310151";

let server;
beforeAll(async () => {
  server = await startTestServer();
  await loadMarket(server.db, { source: "test", asOf: parseMonth("2026-06") }, async (loader) => {
    await loader.addHotels([
      { name: "Pudong Inn", lat: 31.22, lng: 121.55 },
      { name: "Huangpu Inn", lat: 31.225, lng: 121.48 },
    ]);
  });
});
afterAll(() => server.stop());

const receiptFor = (productId) => testReceipt(productId, randomUUID());
const confirm = (user, receipt, scope) => user.post("/entitlements/confirm", { receipt, scope });
const buy = (user, productId, scope) => confirm(user, receiptFor(productId), scope);
const daysLeft = ({ expiresAt }) => Math.round((Date.parse(expiresAt) - Date.now()) / 86_400_000);

describe("receipts", () => {
  test("each of the six products grants what it says", async () => {
    const user = await server.signUp();
    const { items } = (await server.guest.get("/products")).body;
    expect(items.map(({ id }) => id)).toEqual(PRODUCT_IDS);
    for (const { id } of items) expect((await buy(user, id, PUDONG)).status).toBe(200);
    const held = (await user.get("/entitlements")).body;
    const [finder, district, member, credits] = held.items;
    expect(held.creditsLeft).toBe(11);
    expect(credits).toMatchObject({ userId: user.id, kind: "queryCredit", creditsLeft: 11 });
    expect(district).toMatchObject({ kind: "districtUnlock", scope: PUDONG, expiresAt: null });
    expect([365, 366]).toContain(daysLeft(finder));
    expect(daysLeft(member)).toBeGreaterThanOrEqual(365 + 28);
  });

  test("renewal adds a month of China's calendar to the later of now and the expiry", async () => {
    const user = await server.signUp({ passes: ["member"] });
    const expire = (at) =>
      server.db.execute(sql`update passes set expires_at = ${at} where user_id = ${user.id}`);
    await expire("2090-03-01T02:00+08:00");
    const renewed = (await buy(user, "member-month")).body.items[0];
    expect(Date.parse(renewed.expiresAt)).toBe(Date.parse("2090-04-01T02:00+08:00"));
    await expire("2020-01-01T00:00Z");
    expect((await user.get("/entitlements")).body.items).toEqual([]);
    expect([28, 29, 30, 31]).toContain(daysLeft((await buy(user, "member-month")).body.items[0]));
  });

  test("a receipt grants once, ever", async () => {
    const [buyer, other] = [await server.signUp(), await server.signUp()];
    const receipt = receiptFor("credit-10");
    await confirm(buyer, receipt);
    expect((await confirm(buyer, receipt)).body.creditsLeft).toBe(10);
    expect((await confirm(other, receipt)).status).toBe(409);
    await buyer.delete("/me");
    expect((await confirm(other, receipt)).status).toBe(409);
    expect((await other.get("/entitlements")).body.creditsLeft).toBe(0);
  });

  test.each(["x", "test:credit-1", "test:credit-1:1", `test:gold:${randomUUID()}`])(
    "%s grants nothing",
    async (receipt) => {
      expect((await confirm(await server.signUp(), receipt)).body.code).toBe("bad_receipt");
    },
  );

  test("an unlock that can't be used leaves its receipt good", async () => {
    const user = await server.signUp();
    await buy(user, "district-unlock", PUDONG);
    const receipt = receiptFor("district-unlock");
    expect((await confirm(user, receipt)).body.fields).toHaveProperty("scope");
    expect((await confirm(user, receipt, "999999")).status).toBe(400);
    expect((await confirm(user, receipt, WITHOUT_DATA)).body.fields.scope).toContain("no data");
    expect((await confirm(user, receipt, PUDONG)).body.code).toBe("already_unlocked");
    expect((await confirm(user, receipt, HUANGPU)).body.items).toHaveLength(2);
  });

  test("restore grants what was missed, and nothing else", async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    const [own, missed, theirs] = ["district-unlock", "credit-1", "credit-10"].map(receiptFor);
    await confirm(user, own, PUDONG);
    await confirm(other, theirs);
    const receipts = [own, theirs, "junk", missed].map((receipt) => ({ receipt }));
    expect((await user.post("/entitlements/restore", { receipts })).body).toMatchObject({
      restored: 1,
      refused: 2,
      entitlements: { creditsLeft: 1 },
    });
  });

  test("history lists one's own ledger, newest first", async () => {
    const user = await server.signUp({ credits: 2 });
    await buy(user, "credit-10");
    await spendCredit(server.db, { userId: user.id, reason: "siteReport", causeId: "a-report" });
    const first = (await user.get("/entitlements/history?limit=2")).body;
    const rest = (await user.get(`/entitlements/history?cursor=${first.nextCursor}`)).body;
    expect([...first.items, ...rest.items]).toMatchObject([
      { change: -1, reason: "siteReport", causeId: "a-report" },
      { change: 10, reason: "purchase" },
      { change: 2, reason: "grant" },
    ]);
  });
});

describe("the operator", () => {
  let operator;
  beforeAll(async () => void (operator = await server.signUp({ operator: true })));
  const grant = (user, body) => operator.post(`/admin/users/${user.id}/grants`, body);

  test("grants a payment reference once, however it is typed", async () => {
    const [user, other] = [await server.signUp(), await server.signUp()];
    const order = { productId: "credit-10", quantity: 3, reference: "icbc 001" };
    expect((await grant(user, order)).status).toBe(201);
    const again = await grant(other, { ...order, reference: "ＩＣＢＣ001" });
    expect([again.status, Object.keys(again.body.fields)]).toEqual([409, ["reference"]]);
    expect((await operator.get(`/admin/users/${user.id}`)).body.creditsLeft).toBe(30);
    expect((await operator.get(`/admin/purchases?userId=${user.id}`)).body.items).toMatchObject([
      order,
    ]);
    expect((await operator.get(`/admin/ledger?userId=${user.id}`)).body.items).toMatchObject([
      { change: 30, reason: "grant" },
    ]);
    expect((await grant({ id: randomUUID() }, { ...order, reference: "2" })).status).toBe(404);
  });

  test("sets prices and takes products off sale, and the audit log says so", async () => {
    await operator.put("/admin/products/credit-1", { priceCents: 1999, onSale: true });
    await operator.put("/admin/products/credit-10", { priceCents: 5, onSale: false });
    const { items } = (await server.guest.get("/products")).body;
    expect(items.slice(0, 2)).toMatchObject([{ priceCents: 1999 }, { id: "member-month" }]);
    expect((await operator.get("/admin/audit?q=products")).body.items).toMatchObject([
      { operator: operator.email, action: "PUT /api/admin/products/credit-10" },
      { detail: { priceCents: 1999 } },
    ]);
    expect((await buy(await server.signUp(), "credit-10")).body.creditsLeft).toBe(10);
  });

  test("is the only one who can", async () => {
    const user = await server.signUp();
    const order = { productId: "credit-1", reference: "mine" };
    expect((await user.post(`/admin/users/${user.id}/grants`, order)).status).toBe(403);
    expect((await server.guest.get("/admin/users")).status).toBe(401);
  });
});
