import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";
import { startTestServer } from "../../test/server.ts";

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

function addFeature(eraseUser) {
  const { features } = server.services;
  server.services.features = [...features, { routes: [], eraseUser }];
  onTestFinished(() => void (server.services.features = features));
}

/** The tables in which any column holds the text. */
async function tablesHolding(text) {
  const { rows } = await server.db.execute(
    sql`select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const holding = [];
  for (const { tablename } of rows) {
    const hits = await server.db.execute(
      sql`select 1 from ${sql.identifier(tablename)} t where strpos(t::text, ${text}) > 0`,
    );
    if (hits.rows.length > 0) holding.push(tablename);
  }
  return holding;
}

test("a user changes their name, city and roles, and nothing else", async () => {
  const user = await server.signUp();
  const changes = {
    displayName: " 陈先生 ",
    city: "310000",
    roles: ["owner", "investor", "owner"],
  };
  await user.patch("/me", { ...changes, email: "other@example.com" });
  expect((await user.patch("/me", {})).body).toMatchObject({
    displayName: "陈先生",
    city: "310000",
    roles: ["investor", "owner"],
    email: user.email,
  });
});

test.each([{ displayName: " " }, { city: "999999" }, { roles: [] }, { roles: ["operator"] }])(
  "%j is refused at its field",
  async (changes) => {
    const { status, body } = await (await server.signUp()).patch("/me", changes);
    expect(status).toBe(400);
    expect(Object.keys(body.fields)[0]).toContain(Object.keys(changes)[0]);
  },
);

test("deleting an account leaves only the nameless ledger, purchases and audit actions", async () => {
  const [user, operator] = [
    await server.signUp({ passes: ["member"] }),
    await server.signUp({ operator: true }),
  ];
  await operator.post(`/admin/users/${user.id}/grants`, {
    productId: "credit-1",
    reference: "王五 88",
  });
  expect(await tablesHolding("王五")).toEqual(["audit_log", "purchases"]);
  const erased = [];
  addFeature(async (_, userId) => erased.push(userId));

  expect((await user.delete("/me")).status).toBe(204);
  expect(erased).toEqual([user.id]);
  expect((await user.get("/me")).status).toBe(401);
  expect(await tablesHolding("王五")).toEqual([]);
  expect(await tablesHolding(user.email)).toEqual([]);
  expect(await tablesHolding(user.id)).toEqual(["audit_log", "credit_ledger", "purchases"]);
});

test("if a feature can't erase its part, nothing is deleted", async () => {
  const user = await server.signUp({ credits: 1 });
  addFeature((tx) => tx.execute(sql`select 1 / 0`));
  server.services.log.level = "silent";
  expect((await user.delete("/me")).status).toBe(500);
  expect((await user.get("/entitlements")).body.creditsLeft).toBe(1);
});

test("the operator finds an account by name, e-mail or id, and wildcards stay text", async () => {
  const [user, operator] = [
    await server.signUp({ credits: 3 }),
    await server.signUp({ operator: true }),
  ];
  await user.patch("/me", { displayName: "100% 酒店" });
  for (const q of ["%", user.email.toUpperCase(), user.id]) {
    const { items } = (await operator.get(`/admin/users?q=${encodeURIComponent(q)}`)).body;
    expect(items).toMatchObject([{ id: user.id, creditsLeft: 3, isOperator: false }]);
  }
});
