import { readdir } from "node:fs/promises";
import { getTableName, is, sql } from "drizzle-orm";
import { PgTable } from "drizzle-orm/pg-core";
import { afterAll, expect, onTestFinished, test, vi } from "vitest";
import * as blockTables from "../../market/blocks.table.ts";
import * as marketTables from "../../market/market.table.ts";
import * as importTables from "../../market/store/imports.table.ts";
import { startTestServer } from "../../test/server.ts";
import { operators } from "../accounts/accounts.table.ts";
import { sweepExpired } from "../accounts/sweep.service.ts";
import { stockMarket } from "./test/market.ts";
import { createWorld, makeAll } from "./test/world.ts";

/** Every other table must hold a row of the owner's before the deletion: see `test/world.ts`. */
const NOT_ABOUT_USERS = [
  ...Object.values({ ...marketTables, ...blockTables, ...importTables })
    .filter((value) => is(value, PgTable))
    .map(getTableName),
  ...["articles", "courses", "lessons", "videos", "events", "product_offers"],
  ...["installation", "sample_content", "discarded_files", "price_results"],
  // Keyed hashes that lapse in five minutes.
  "sign_in_codes",
  // Hashes of tokens that no longer sign in.
  "deleted_sessions",
];

const server = await startTestServer();
afterAll(server.stop);
await stockMarket(server.db);

const { rows } = await server.db.execute(
  sql`select tablename from pg_tables where schemaname = 'public'`,
);
const TABLES = rows.map(({ tablename }) => tablename).sort();

async function tablesHolding(...texts) {
  const holding = [];
  for (const table of TABLES) {
    const matches = sql`lower(t::text) ~ ${texts.join("|")}`;
    if (await server.db.$count(sql`${sql.identifier(table)} t`, matches)) holding.push(table);
  }
  return holding;
}

async function filesHolding(...texts) {
  const paths = await readdir(server.storage.dataDir, { recursive: true });
  return paths.filter((path) => texts.some((text) => path.includes(text)));
}

test("deleting an account leaves no file, and no row but the nameless books", async () => {
  const world = await createWorld(server);
  const { owner, peer, secret } = world;
  await makeAll(world);
  await owner.post("/me/passkeys/challenge");
  await owner.put(`/conversations/${await world.id("enquiry")}/block`, { blocked: true });
  await owner.post(
    "/listings",
    { type: "lease", status: "draft", title: secret },
    { "idempotency-key": "a" },
  );
  await world.operator.put(`/admin/users/${owner.id}/suspension`, { suspended: true });
  await server.db.insert(operators).values({ userId: owner.id });
  const photos = [await world.id("photo"), await world.id("publicPhoto")];
  expect(await tablesHolding(owner.id, ...photos)).toEqual(
    TABLES.filter((table) => !NOT_ABOUT_USERS.includes(table)),
  );
  expect(await filesHolding(...photos)).toHaveLength(4);

  expect((await owner.delete("/me")).status).toBe(204);
  expect(await owner.get("/me")).toMatchObject({ status: 401, body: { code: "account_deleted" } });
  expect(await tablesHolding(secret, owner.email, ...photos)).toEqual([]);
  expect(await tablesHolding(owner.id)).toEqual(["audit_log", "credit_ledger", "purchases"]);
  expect(await filesHolding(owner.id, ...photos)).toEqual([]);

  const { items } = (await peer.get(`/conversations/${await world.id("enquiry")}/messages`)).body;
  expect(items).toMatchObject([{ senderId: peer.id, text: "Hi" }]);
});

test("a deletion that is rolled back keeps the photos", async () => {
  const world = await createWorld(server);
  const photo = `/uploads/${await world.id("publicPhoto")}`;
  const { features, log } = server.services;
  const failing = { routes: [], eraseUser: (tx) => tx.execute(sql`select 1 / 0`) };
  Object.assign(server.services, { features: [...features, failing] });
  onTestFinished(() => void Object.assign(server.services, { features }));
  vi.spyOn(log, "error").mockImplementationOnce(() => {});

  expect((await world.owner.delete("/me")).status).toBe(500);
  await sweepExpired(server.services);
  expect((await server.guest.get(photo)).status).toBe(200);
});

test("photos that a deletion could not remove go at the next sweep", async () => {
  const world = await createWorld(server);
  const photoId = await world.id("photo");
  const { config, log } = server.services;
  const { dataDir } = config;
  config.dataDir = `${dataDir}/\0`;
  vi.spyOn(log, "warn").mockImplementationOnce(() => {});
  const { status } = await world.owner.delete("/me").finally(() => (config.dataDir = dataDir));

  expect(status).toBe(204);
  expect(await filesHolding(photoId)).toHaveLength(2);
  await sweepExpired(server.services);
  expect(await filesHolding(photoId)).toEqual([]);
});
