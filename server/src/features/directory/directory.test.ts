import { afterAll, expect, test } from "vitest";
import { liveListing } from "../../test/listings.ts";
import { startTestServer } from "../../test/server.ts";
import { operators, users } from "../accounts/accounts.table.ts";

const server = await startTestServer();
afterAll(server.stop);

const signUpOperator = () => server.signUp({ operator: true });
const search = async (operator, list, q) =>
  (await operator.get(`/admin/${list}?q=${encodeURIComponent(q)}`)).body.items;

test("a phone number is found however it is spaced, and also inside an e-mail address", async () => {
  await server.db.insert(users).values([
    { displayName: "甲", phone: "+8613800138000" },
    { displayName: "乙", email: "13800138000@example.com" },
  ]);
  expect(await search(await signUpOperator(), "users", "+86 138 0013 8000")).toHaveLength(2);
});

test("the audit log is searched by action in any case, and by a former operator", async () => {
  const [first, second] = [await signUpOperator(), await signUpOperator()];
  await first.post("/admin/articles", { title: "Rents", body: "Up" });
  await second.put("/admin/products/credit-1", { priceCents: 100, onSale: true });
  await server.db.delete(operators);

  const reader = await signUpOperator();
  const whoDid = async (q) => (await search(reader, "audit", q)).map(({ operator }) => operator);
  expect(await whoDid("post /API/admin/articles")).toEqual([first.email]);
  for (const { email } of [first, second]) expect(await whoDid(email)).toEqual([email]);
  expect(await whoDid("brands")).toEqual([]);
});

test("an import is logged only once it is taken", async () => {
  const operator = await signUpOperator();
  const logged = () => search(operator, "audit", "/admin/imports");
  async function runImport(row, options = {}) {
    const file = Buffer.from(`name,lng,lat\n${row}`);
    const { body } = await operator.post("/admin/import-files?name=hotels.csv", file);
    const request = { fileId: body.id, table: "hotels", datum: "gcj02", ...options };
    return (await operator.post("/admin/imports", request)).body.outcome;
  }
  expect(await runImport("A,121.47,31.23", { dryRun: true })).toBe("previewed");
  expect(await runImport("A,121.47,31.23\nB,east,31.23")).toBe("faulty");
  expect(await logged()).toEqual([]);
  expect(await runImport("A,121.47,31.23")).toBe("taken");
  expect(await runImport("A,121.47,31.23")).toBe("repeated");
  expect(await logged()).toMatchObject([{ finished: true }]);
});

test("a wrong grant is revoked in the ledger, frees its reference, and is found by its user", async () => {
  const [operator, wrong, right] = [
    await signUpOperator(),
    await server.signUp(),
    await server.signUp(),
  ];
  const grant = ({ id }, productId) =>
    operator.post(`/admin/users/${id}/grants`, { productId, quantity: 100, reference: productId });
  for (const productId of ["credit-1", "member-year"]) {
    const revoke = `/admin/purchases/${(await grant(wrong, productId)).body.id}/revoke`;
    await Promise.all([operator.post(revoke), operator.post(revoke)]);
    expect((await grant(right, productId)).status).toBe(201);
  }
  expect((await wrong.get("/entitlements")).body).toMatchObject({ creditsLeft: 0, items: [] });
  expect((await operator.get(`/admin/ledger?userId=${wrong.id}`)).body.items).toMatchObject([
    { change: -100 },
    { change: 100 },
  ]);
  expect((await search(operator, "audit", right.email)).map(({ subject }) => subject)).toEqual(
    Array(2).fill(expect.stringContaining(right.email)),
  );
});

test("an upheld report stops a listing that its owner has just edited", async () => {
  const [operator, owner] = [await signUpOperator(), await server.signUp()];
  const { id } = await liveListing(owner, operator);
  const report = (
    await operator.post("/reports", { targetType: "listing", targetId: id, reason: "Already sold" })
  ).body;
  const { version } = (await owner.patch(`/listings/${id}`, { title: "Edited in haste" })).body;
  await operator.patch(`/admin/reports/${report.id}`, { status: "upheld" });
  expect((await operator.post(`/admin/listings/${id}/approve`, { version })).status).toBe(409);
  expect(await search(operator, "audit", "in haste")).toHaveLength(2);
});
