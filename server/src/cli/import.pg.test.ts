import { sql } from "drizzle-orm";
import { expect, test } from "vitest";
import { useImports } from "../test/imports.ts";
import { runCommand, spawnCommand } from "../test/process.ts";

const { server, write, rows, everything, take } = useImports();
const run = (args: string[], env = {}) => runCommand(server().storage, ["import", ...args], env);
const HOTELS = "id,name,lat,lng,大床价\n1,云杉酒店,31.23,121.47,300";

test("the command says what it did, exits 0 only if it was taken, and a running server sees it", async () => {
  const args = [
    "hotels",
    (await write(`${HOTELS}\n2,望湖,31.24,121.47,面议`)).path,
    "--datum",
    "gcj02",
    "--column",
    "list_price=大床价",
  ];
  expect(await run(args)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('data.csv row 3, column 大床价: "面议" is not a number'),
  });
  const { code, stdout } = await run([...args, "--skip-bad-rows"]);
  expect([code, stdout]).toEqual([
    0,
    expect.stringMatching(/list_price=大床价[^]*上海市[^]*skipped: 1[^]*1 added/),
  ]);
  expect((await server().services.market.view()).cities.get("310000")?.openHotels).toBe(1);
  expect((await run(["undo"])).code).toBe(0);
  expect(await rows("select from hotels")).toEqual([]);
});

test("field case Import: the date cell 46447, or 2027/3/1, is 2027-03 in any time zone", async () => {
  await take("hotels", HOTELS);
  const { path } = await write("hotel_id,month,list_price\n1,46447,300\n1,2027/3/1,300");
  const ran = await Promise.all(
    ["America/Los_Angeles", "Pacific/Kiritimati"].map((TZ) =>
      run(["hotel_months", path, "--as-of", "2026-01"], { TZ }),
    ),
  );
  expect(ran.map(({ code }) => code)).toEqual([0, 0]);
  expect(await rows("select month from hotel_months")).toEqual([{ month: 2027 * 12 + 2 }]);
});

test("an import that is killed with its rows written leaves nothing behind", async () => {
  const before = await everything();
  const { path } = await write(HOTELS);
  const { db, storage } = server();
  await db.transaction(async (tx) => {
    // Holds the import at its last step.
    await tx.execute(sql`select from market_state for update`);
    const { child, ended } = spawnCommand(storage, ["import", "hotels", path, "--datum", "gcj02"]);
    const waiting = () =>
      rows(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      );
    await expect.poll(waiting, { timeout: 60_000 }).toHaveLength(1);
    child.kill("SIGKILL");
    await ended;
  });
  expect([await everything(), await rows("select from imports")]).toEqual([before, []]);
  expect((await take("hotels", HOTELS)).totals.added).toBe(1);
});

test("--hold collects results until `publish`", async () => {
  const ids = [1, 2, 3, 4, 5];
  await take("hotels", [
    "id,name,lat,lng,rooms,tier",
    ...ids.map((id) => `${id},店${id},31.23${id},121.47,100,midscale`),
  ]);
  const { path } = await write([
    "hotel_id,month,sold,room_revenue",
    ...ids.map((id) => `${id},2026-06,2100,630000`),
  ]);
  expect((await run(["hotel_months", path, "--hold"])).stdout).toContain("`publish hotel_months`");
  expect(await rows("select from block_months")).toEqual([]);
  await runCommand(server().storage, ["publish", "hotel_months", "2026-06", "--city", "310000"]);
  expect(await rows("select occupancy from block_months")).toEqual([{ occupancy: 700 }]);
});
