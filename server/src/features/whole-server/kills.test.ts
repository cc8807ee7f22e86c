/** KILLS raises the number of times that the server is killed. */
import { setTimeout as sleep } from "node:timers/promises";
import { randomLcg } from "d3-random";
import { expect, onTestFinished, test } from "vitest";
import { connect } from "../../db/connect.ts";
import { startServerProcess } from "../../test/process.ts";
import { startTestServer } from "../../test/server.ts";
import { createStorage } from "../../test/storage.ts";
import { faultsInBooks } from "./test/books.ts";
import { stockMarket } from "./test/market.ts";
import { countStored, prepareWriters, Traffic } from "./test/traffic.ts";

const KILLS = Number(process.env.KILLS ?? 2);

/** A set of writers for each kill, so that none meets a daily limit. */
async function prepare(storage) {
  const server = await startTestServer({ storage: { ...storage, remove: async () => {} } });
  await stockMarket(server.db);
  const writers = [];
  while (writers.length < KILLS) writers.push(await prepareWriters(server));
  await server.stop();
  return writers;
}

test(
  `${KILLS} kills in mid-write lose nothing acknowledged, and a retry doubles nothing`,
  async () => {
    const storage = await createStorage();
    const rounds = await prepare(storage);
    const [traffic, random] = [new Traffic(), randomLcg(0.7)];
    let server = await startServerProcess(storage);
    onTestFinished(() => server.stop("SIGKILL").then(storage.remove));

    let cutShort = 0;
    for (const writers of rounds) {
      // A new process loads the geography for its first report, while the other writes would run on.
      await fetch(`${server.url}/api/site-coverage?lat=31.23&lng=121.47&radiusKm=3`);
      const enough = traffic.acknowledged.length + 10 + random() * 40;
      const killing = async () => {
        while (traffic.acknowledged.length < enough) await sleep(1);
        await sleep(random() * 10);
        await server.stop("SIGKILL");
      };
      await Promise.all([traffic.flow(writers, server.url), killing()]);
      server = await startServerProcess(storage);
      const resent = await traffic.resend(server.url);
      expect(resent).toBeGreaterThan(0);
      cutShort += resent;
    }
    expect(await traffic.lost(server.url)).toEqual([]);
    await server.stop();

    const { db, close } = await connect(storage);
    const [stored, faults] = await Promise.all([countStored(db), faultsInBooks(db)]).finally(close);
    expect(stored).toEqual(traffic.countSent());
    expect(faults).toEqual([]);
    console.log({ kills: KILLS, writes: traffic.writes.length, cutShort });
  },
  60_000 * (KILLS + 1),
);
