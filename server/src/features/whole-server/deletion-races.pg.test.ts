/** Every write that a user can make, held up by their account's deletion and then let go. */
import { readdir } from "node:fs/promises";
import { sql } from "drizzle-orm";
import { afterAll, expect, test, vi } from "vitest";
import { startTestServer } from "../../test/server.ts";
import { ACCESS_TABLE } from "./test/access-table.ts";
import { callFor, send } from "./test/examples.ts";
import { stockMarket } from "./test/market.ts";
import { createWorld } from "./test/world.ts";

const server = await startTestServer();
afterAll(server.stop);
await stockMarket(server.db);
server.services.log.level = "silent";

// Runs first in a deletion, just after it has locked the account.
const eraseUser = vi.fn();
server.services.features = [{ routes: [], eraseUser }, ...server.services.features];

const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;

/** Starts `write` in the middle of the deletion, which goes on once the write waits or is done. */
async function duringDeletion(user, write) {
  let writing;
  eraseUser.mockImplementationOnce(async () => {
    let done = false;
    writing = write().finally(() => (done = true));
    const waits = () => server.db.$count(sql`pg_stat_activity`, isBlocked);
    await vi.waitUntil(async () => done || (await waits()), { interval: 5, timeout: 20_000 });
  });
  expect((await user.delete("/me")).status).toBe(204);
  return writing;
}

const ownersWrites = ACCESS_TABLE.filter(
  ([route, [guest, , , owner]]) => !route.startsWith("GET") && guest === 401 && owner < 300,
);

test.each(ownersWrites)("%s never fails with a 500", async (route, statuses, example) => {
  const world = await createWorld(server);
  const call = await callFor(world, route, example);
  const write = () => send(world.owner, call);
  const { status } = await duringDeletion(world.owner, write);

  // Where the two deadlock, the loser is told to try again.
  const outcome = status === 503 ? (await write()).status : status;
  expect([statuses.at(-1), 401, 404]).toContain(outcome);
  const paths = await readdir(server.storage.dataDir, { recursive: true });
  expect(paths.filter((path) => path.includes(`${world.owner.id}/`))).toEqual([]);
});

test("a purchase is refused as signed out, and its receipt stays good", async () => {
  const { peer, stranger } = await createWorld(server);
  const claim = { receipt: `test:member-year:${peer.id}` };
  const confirm = () => stranger.post("/entitlements/confirm", claim);
  expect((await duringDeletion(stranger, confirm)).status).toBe(401);
  expect((await peer.post("/entitlements/confirm", claim)).status).toBe(200);
});

test("someone who contacts the account just then is told that it has gone", async () => {
  const { owner, stranger, id } = await createWorld(server);
  const subject = { subjectType: "listing", subjectId: await id("liveListing") };
  const reply = await duringDeletion(owner, () => stranger.post("/conversations", subject));
  expect(reply).toMatchObject({ status: 409, body: { code: "deleted_meanwhile" } });
});
