import { expect, test } from "vitest";
import { useImports } from "../../test/imports.ts";
import { undoImport } from "../store/undo.ts";

const { take, rows, everything, server } = useImports();

const ids = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, n) => from + n);
const values = async (query: string) => (await rows(query)).map(Object.values);
const sums = () =>
  values(
    "select available, sold, room_revenue / 100 as yuan, hourly_sold from block_months order by month, block_id",
  );

const hotels = (rooms: number[], tierOf: (id: number) => string = () => "midscale,hotel") =>
  take("hotels", [
    "id,name,lat,lng,rooms,tier,kind",
    ...rooms.map(
      (count, n) => `${n + 1},店${n},${31.23 + n / 1000},121.47,${count},${tierOf(n + 1)}`,
    ),
  ]);
const months = (lines: string[], options = {}) =>
  take("hotel_months", ["hotel_id,month,sold,room_revenue,hourly_sold", ...lines], options);
const june = (hotelIds: number[], hourly = "") =>
  hotelIds.map((id) => `${id},2026-06,1000,300000,${hourly}`);

test("five hotels' month is released as one sum", async () => {
  await hotels([100, 120, 80, 60, 140]);
  await months([
    "1,2026-06,2340,678600",
    "2,2026-06,2880,921600",
    "3,2026-06,1560,390000",
    "4,2026-06,900,189000",
    "5,2026-06,3570,1320900",
  ]);
  expect(await sums()).toEqual([[15_000, 11_250, 3_500_100, null]]);
  expect(await rows("select city_code, tier, lat from blocks")).toEqual([
    { city_code: "310000", tier: "midscale", lat: expect.closeTo(31.232, 9) },
  ]);
});

test("four wait for a fifth of their tier, and then all their history is released", async () => {
  await hotels(
    Array(7).fill(100),
    (id) => ({ 5: "economy,hotel", 6: "midscale,homestay" })[id] ?? "midscale,hotel",
  );
  await months(june(ids(1, 6)));
  expect(await rows("select from blocks")).toEqual([]);
  await take("hotels", "id,name,lat,lng,tier\n5,店4,31.234,121.47,midscale");
  expect(await sums()).toEqual([[15_000, 5000, 1_500_000, null]]);
});

test("a hotel never changes block, and a newcomer doesn't join one", async () => {
  await hotels(Array(6).fill(100));
  await months(june(ids(1, 5)));
  const before = await values(
    "select * from block_members join blocks on id = block_id order by 1",
  );
  await take("hotels", "id,name,lat,lng,tier\n1,店0,31.26,121.47,luxury");
  await months(june([6]), { restate: true });
  expect(
    await values("select * from block_members join blocks on id = block_id order by 1"),
  ).toEqual(before);
});

test.each([
  [400, 1],
  [401, 0],
])("a hotel with %i of the rooms beside four of 100 leaves %i sums", async (rooms, count) => {
  await hotels([rooms, 100, 100, 100, 100]);
  await months(june(ids(1, 5)));
  expect(await sums()).toHaveLength(count);
});

test("each month and field needs its own five", async () => {
  await hotels(Array(5).fill(100));
  await months([
    ...june(ids(1, 4), "7"),
    ...june([5]),
    ...ids(1, 4).map((id) => `${id},2026-07,1000,300000,`),
  ]);
  expect(await sums()).toEqual([[15_000, 5000, 1_500_000, null]]);
  expect((await months(june([5], "7"))).lateRows).toEqual([]);
  expect(await sums()).toEqual([[15_000, 5000, 1_500_000, 35]]);
});

test("a released sum is frozen: a late row is kept and listed, and counts only when restated", async () => {
  await hotels(Array(6).fill(100));
  await months([...june(ids(1, 5)), "6,2026-05,1000,300000,"]);
  const late = ["6,2026-04,1,300,", "6,2026-06,500,100000,"];
  expect((await months(late, { dryRun: true })).lateRows).toMatchObject([{ row: 3 }]);
  expect((await months(late)).lateRows).toMatchObject([{ row: 3 }]);
  await hotels(Array(6).fill(110));
  expect(await sums()).toEqual([[15_000, 5000, 1_500_000, null]]);

  const frozen = await everything();
  await months(late, { restate: true });
  expect(await sums()).toEqual([[19_800, 5500, 1_600_000, null]]);
  await expect(undoImport(server().db, {})).rejects.toThrow("--restate");
  await undoImport(server().db, { restate: true });
  expect(await everything()).toEqual(frozen);
});

test("guests are released by dim, with values under 30 nights merged into other", async () => {
  await hotels(Array(5).fill(100));
  const guests = (lines: string[]) => take("guests", ["hotel_id,year,dim,value,nights", ...lines]);
  const released = () => values("select dim, value, nights from block_guests order by 2");
  await guests([
    ...ids(1, 5).flatMap((id) => [`${id},2025,origin,北京,6`, `${id},2025,origin,其他,10`]),
    "1,2025,origin,拉萨,29",
    ...ids(1, 4).map((id) => `${id},2025,purpose,商务,900`),
  ]);
  const expected = [
    ["origin", "110000", 30],
    ["origin", "other", 79],
  ];
  expect(await released()).toEqual(expected);
  expect((await guests(["2,2025,origin,杭州,500"])).lateRows).toHaveLength(1);
  expect(await released()).toEqual(expected);
});

test("costs are released by category, with the revenue of those who gave it", async () => {
  await hotels(Array(6).fill(100));
  await take("costs", [
    "hotel_id,month,revenue,rent,staff,energy",
    ...ids(1, 6).map((id) => `${id},2026-06,1000,200,${id < 6 ? 100 : ""},${id < 5 ? 50 : ""}`),
  ]);
  expect(
    await values(
      "select category, cost / 100 as cost, revenue / 100 as revenue from block_costs order by 1",
    ),
  ).toEqual([
    ["rent", 1200, 6000],
    ["staff", 500, 5000],
  ]);
});
