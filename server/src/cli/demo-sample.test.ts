import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { users } from "../features/accounts/accounts.table.ts";
import type { Services } from "../http/services.ts";
import { hotels } from "../market/market.table.ts";
import { loadMarketSample } from "../market/sample/load-sample.ts";
import { loadMarket } from "../market/store/load-market.ts";
import { holdsSample } from "../market/store/state.ts";
import { runCommand } from "../test/process.ts";
import { startTestServer, type TestServer } from "../test/server.ts";
import { ensureSample } from "./demo-sample.ts";

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

const loadOneHotel = (sample: boolean) =>
  loadMarket(server.db, { source: "test", sample }, (loader) =>
    loader.addHotels([{ name: "One", lat: 31.23, lng: 121.47 }]),
  );

const startWith = (...hooks: ((services: Services) => Promise<void>)[]) =>
  ensureSample(
    { ...server.services, features: hooks.map((loadSample) => ({ routes: [], loadSample })) },
    1,
  );

async function addAuthor({ db }: Services) {
  await db.insert(users).values({ displayName: "Author" });
}

function stop(): never {
  throw new Error("Stopped");
}

test("a market sample that stops midway leaves the database empty, to be loaded again", async () => {
  await expect(loadMarketSample(server.db, { months: 2, onProgress: stop })).rejects.toThrow(
    "Stopped",
  );
  expect(await holdsSample(server.db)).toBeUndefined();
  expect(await server.db.$count(hotels)).toBe(0);
});

test("content that stopped midway is loaded by the next start, and only once", async () => {
  await loadOneHotel(true);
  const usersBefore = await server.db.$count(users);
  await expect(startWith(addAuthor, stop)).rejects.toThrow("Stopped");
  await startWith(addAuthor);
  await startWith(addAuthor);
  expect(await server.db.$count(users)).toBe(usersBefore + 1);
});

test("a database with real market data gets no sample", async () => {
  await loadOneHotel(false);
  const hook = vi.fn();
  await startWith(hook);
  expect(hook).not.toHaveBeenCalled();
  expect(await server.db.$count(hotels)).toBe(1);
});

test("a scale that is not a sensible number is refused", async () => {
  const { code, stderr } = await runCommand(server.storage, ["demo", "--sample-scale", "lots"]);
  expect([code, stderr]).toEqual([1, expect.stringContaining("A scale is a number")]);
});
