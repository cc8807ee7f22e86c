/** Shoppers on a bad network, against two processes, each checked against a model of their account. */
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { randomLcg } from "d3-random";
import { sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { apiClient } from "../../test/client.ts";
import { startServerProcess } from "../../test/process.ts";
import { startTestServer } from "../../test/server.ts";
import { faultsInBooks } from "./test/books.ts";
import { CIRCLE, EMPTY_CIRCLE, stockMarket } from "./test/market.ts";

const SHOPPERS = 8;
const STEPS = Number(process.env.MODEL_STEPS ?? 100);
const [LOST, REPEATED] = [0.1, 0.1];

const server = await startTestServer();
await stockMarket(server.db);
const processes = await Promise.all([0, 1].map(() => startServerProcess(server.storage)));
afterAll(() => Promise.all(processes.map(({ stop }) => stop())).then(server.stop));

const tally = { requests: 0, lost: 0, repeated: 0 };
const receiptFor = (productId) => `test:${productId}:${randomUUID()}`;

/** Posts until a reply arrives. A retry or repeat may overtake the request that it copies. */
async function post({ clients, random }, ...request) {
  const copies = [];
  const sendCopy = () => copies.push(clients[Math.floor(random() * 2)].post(...request));
  for (;;) {
    tally.requests++;
    sendCopy();
    if (random() < REPEATED) {
      tally.repeated++;
      sendCopy();
    }
    if (random() >= LOST) break;
    tally.lost++;
    await sleep(random() * 30);
  }
  const replies = await Promise.all(copies);
  const heard = replies.at(-1);
  for (const { status, body } of replies) {
    expect([status, body.id]).toEqual([heard.status, heard.body.id]);
  }
  return heard;
}

async function buy(shopper, productId, benefit) {
  const receipt = receiptFor(productId);
  expect((await post(shopper, "/entitlements/confirm", { receipt })).status).toBe(200);
  shopper.receipts.push(receipt);
  Object.assign(shopper, benefit);
}

/** Everyone is sent the same receipts, in the same order. */
const sharedReceipts = [];
async function claimShared(shopper) {
  const shared = (sharedReceipts[shopper.claims++] ??= { receipt: receiptFor("credit-1"), won: 0 });
  const { status } = await post(shopper, "/entitlements/confirm", { receipt: shared.receipt });
  expect([200, 409]).toContain(status);
  if (status === 409) return;
  shared.won++;
  shopper.credits++;
  shopper.receipts.push(shared.receipt);
}

async function query(shopper, path, body, price) {
  const request = [path, body, { "idempotency-key": randomUUID() }];
  const reply = await post(shopper, ...request);
  expect(reply.status).toBe(shopper.credits >= price ? 201 : 402);
  if (reply.status !== 201) return;
  shopper.credits -= price;
  shopper.results.push({ request, id: reply.body.id });
}

const pick = ({ random }, items) => items[Math.floor(random() * items.length)];

async function replayOldQuery(shopper) {
  const old = pick(shopper, shopper.results);
  if (old) expect((await post(shopper, ...old.request)).body.id).toBe(old.id);
}

async function restore(shopper) {
  const receipts = shopper.receipts.slice(-3).map((receipt) => ({ receipt }));
  const { body } = await post(shopper, "/entitlements/restore", { receipts });
  expect(body).toMatchObject({ restored: 0, refused: 0 });
}

async function askOutsideCoverage(shopper) {
  expect((await post(shopper, "/site-reports", EMPTY_CIRCLE)).status).toBe(422);
}

// Spending outweighs buying, so that balances often stand at 0 and 1.
const ACTIONS = [
  [30, (s) => query(s, "/site-reports", CIRCLE, s.isMember ? 0 : 1)],
  [20, (s) => query(s, "/client-searches", CIRCLE, s.hasFinder ? 0 : 1)],
  [4, (s) => query(s, "/client-searches", EMPTY_CIRCLE, 0)],
  [20, (s) => buy(s, "credit-1", { credits: s.credits + 1 })],
  [1, (s) => buy(s, "credit-10", { credits: s.credits + 10 })],
  [10, claimShared],
  [7, replayOldQuery],
  [4, restore],
  [4, askOutsideCoverage],
].flatMap(([weight, action]) => Array(weight).fill(action));

async function shop(shopperNumber) {
  const { id, token } = await server.signUp();
  const clients = processes.map(({ url }) => apiClient(url, token));
  const random = randomLcg((shopperNumber + 1) / 100);
  const shopper = { id, clients, random, credits: 0, claims: 0, receipts: [], results: [] };
  for (let step = 0; step < STEPS; step++) {
    if (step === Math.floor(STEPS / 2)) {
      if (shopperNumber === 0) await buy(shopper, "member-month", { isMember: true });
      if (shopperNumber === 1) await buy(shopper, "client-finder-year", { hasFinder: true });
    }
    await pick(shopper, ACTIONS)(shopper);
    const { body } = await pick(shopper, clients).get("/entitlements");
    expect(body.creditsLeft, `shopper ${shopperNumber}, step ${step}`).toBe(shopper.credits);
  }
  return shopper;
}

test("with replies lost and requests repeated, everyone pays once for what they get", async () => {
  let shopping = true;
  const trips = Array.from({ length: SHOPPERS }, (_, shopperNumber) => shop(shopperNumber));
  const done = Promise.all(trips).finally(() => (shopping = false));
  const checking = (async () => {
    do expect(await faultsInBooks(server.db)).toEqual([]);
    while (await sleep(100, shopping));
  })();
  const [shoppers] = await Promise.all([done, checking]);

  for (const { id, results, receipts } of shoppers) {
    const { rows } = await server.db.execute(sql`
      select id from site_reports where user_id = ${id}
      union all select id from client_searches where user_id = ${id}`);
    expect(rows.map((row) => row.id).sort()).toEqual(results.map((result) => result.id).sort());
    expect(await server.db.$count(sql`purchases`, sql`user_id = ${id}`)).toBe(receipts.length);
  }
  expect(sharedReceipts.map(({ won }) => won)).toEqual(sharedReceipts.map(() => 1));
  expect(Math.min(tally.lost, tally.repeated) / tally.requests).toBeGreaterThan(0.07);
  console.log(tally);
}, 240_000);
