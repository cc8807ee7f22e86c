import { expect, test } from "vitest";
import { useImports } from "../../test/imports.ts";
import { undoImport } from "../store/undo.ts";

const { take, rows, everything, server } = useImports();

const ids = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, n) => from + n);
const values = async (query: string) => (await rows(query)).map(Object.values);
/** Occupancy and hourly stays in thousandths, and ADR in yuan. */
const figures = () =>
  values(`select occupancy, adr / 100 as yuan, hourly_ratio from block_months
    where withdrawn_by is null order by month, block_id`);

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

test("five hotels' month is released rounded to half a point and ¥1", async () => {
  await hotels([100, 120, 80, 60, 140]);
  await months([
    "1,2026-06,2340,678600",
    "2,2026-06,2880,921600",
    "3,2026-06,1560,390000",
    "4,2026-06,900,189000",
    "5,2026-06,3570,1320900",
  ]);
  expect(await figures()).toEqual([[750, 311, null]]);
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
  expect(await figures()).toEqual([[335, 300, null]]);
});

test("a hotel never changes block", async () => {
  await hotels(Array(5).fill(100));
  await months(june(ids(1, 5)));
  const members = () =>
    values("select * from block_members join blocks on id = block_id order by 1");
  const before = await members();
  await take("hotels", "id,name,lat,lng,tier\n1,店0,31.26,121.47,luxury");
  expect(await members()).toEqual(before);
});

test.each([
  [400, 1],
  [401, 0],
])("a hotel with %i of the rooms beside four of 100 leaves %i figures", async (rooms, count) => {
  await hotels([rooms, 100, 100, 100, 100]);
  await months(june(ids(1, 5)));
  expect(await figures()).toHaveLength(count);
});

test("each month and field needs its own five", async () => {
  await hotels(Array(5).fill(100));
  await months([
    ...june(ids(1, 4), "7"),
    ...june([5]),
    ...ids(1, 4).map((id) => `${id},2026-07,1000,300000,`),
  ]);
  expect(await figures()).toEqual([[335, 300, null]]);
  expect((await months(june([5], "7"))).lateRows).toEqual([]);
  expect(await figures()).toEqual([[335, 300, 5]]);
});

test("a released figure is frozen: a late row is kept and listed, and counts only when restated", async () => {
  await hotels(Array(6).fill(100));
  await months([...june(ids(1, 5)), "6,2026-05,1000,300000,"]);
  const late = ["6,2026-04,1,300,", "6,2026-06,500,100000,"];
  expect((await months(late, { dryRun: true })).lateRows).toMatchObject([{ row: 3 }]);
  expect((await months(late)).lateRows).toMatchObject([{ row: 3 }]);
  expect(await figures()).toEqual([[335, 300, null]]);
  await months(late, { restate: true });
  expect(await figures()).toEqual([[305, 291, null]]);
  await undoImport(server().db, { restate: true });
  expect(await figures()).toEqual([[305, 291, null]]);
  await undoImport(server().db, { restate: true });
  expect(await figures()).toEqual([[335, 300, null]]);
});

test("an undo withdraws a figure, and only the same figure can come back", async () => {
  const undo = (restate = false) => undoImport(server().db, { restate });
  await hotels(Array(5).fill(100));
  await months(june(ids(1, 5)));
  await undo();
  expect(await figures()).toEqual([]);
  await months([...june(ids(1, 4)), "5,2026-06,2000,300000,"]);
  expect(await figures()).toEqual([]);
  await undo();
  await months(june(ids(1, 5)));
  expect(await figures()).toEqual([[335, 300, null]]);

  await undo();
  await expect(undo()).rejects.toThrow("--restate");
  await undo(true);
  expect(await rows("select from blocks")).toEqual([]);
});

test("guests are released by dimension, with values under 30 nights merged into other", async () => {
  await hotels(Array(5).fill(100));
  await take("guests", [
    "hotel_id,year,dim,value,nights",
    ...ids(1, 5).flatMap((id) => [`${id},2025,origin,北京,6`, `${id},2025,origin,其他,100`]),
    "1,2025,origin,拉萨,29",
    ...ids(1, 4).map((id) => `${id},2025,purpose,商务,900`),
    ...ids(1, 5).map((id) => `${id},2025,channel,direct,99`),
  ]);
  expect(await values("select dimension, value, share from block_guests order by 2")).toEqual([
    ["origin", "110000", 55],
    ["origin", "other", 945],
  ]);
});

test("costs are released by category, as shares of the revenue of those who gave it", async () => {
  await hotels(Array(6).fill(100));
  await take("costs", [
    "hotel_id,month,revenue,rent,staff,energy",
    ...ids(1, 6).map((id) => `${id},2026-06,1000,202,${id < 6 ? 103 : ""},${id < 5 ? 50 : ""}`),
  ]);
  expect(await values("select category, share from block_costs order by 1")).toEqual([
    ["rent", 200],
    ["staff", 105],
  ]);
});

test("a hotel that sold nothing is no reporter, and its rooms are in no figure", async () => {
  await hotels(Array(6).fill(100));
  const shut = (month: string, hotelIds: number[]) => hotelIds.map((id) => `${id},${month},0,0,0`);
  await months([
    ...ids(1, 4).map((id) => `${id},2026-04,1000,300000,`),
    ...shut("2026-04", [5, 6]),
  ]);
  expect(await rows("select from blocks")).toEqual([]);
  await months([
    ...june(ids(1, 5)),
    ...shut("2026-06", [6]),
    ...shut("2026-05", ids(1, 5)),
    "6,2026-05,2345,789123,",
  ]);
  expect(await figures()).toEqual([[335, 300, null]]);
  expect(await values("select count(*) from block_members")).toEqual([[6]]);
});

test.each([
  ["nights", "2001,300000", "125,300000", 0],
  ["revenue", "1000,1600001", "1000,100000", 0],
  ["neither", "2000,1600000", "125,100000", 1],
])("one hotel with over four fifths of %s", async (_figure, first, others, count) => {
  await hotels(Array(5).fill(100));
  await months(ids(1, 5).map((id) => `${id},2026-06,${id === 1 ? first : others},`));
  expect(await figures()).toHaveLength(count);
});

test.each([
  [[90, 0, 0, 0, 0], null],
  [[90, 1, 1, 1, 1], null],
  [[50, 40, 0, 0, 0], null],
  [[50, 40, 30, 0, 0], 25],
  [[0, 0, 0, 0, 0], 0],
])("hourly nights of %j are released as %s", async (hourly, ratio) => {
  await hotels(Array(5).fill(100));
  await months(hourly.flatMap((nights, n) => june([n + 1], String(nights))));
  expect(await figures()).toEqual([[335, 300, ratio]]);
});

test("a cost is withheld if the others give 0 for it, or have little or no revenue", async () => {
  await hotels(Array(5).fill(100));
  await take("costs", [
    "hotel_id,month,revenue,rent,franchise",
    ...ids(1, 5).flatMap((id) => [
      `${id},2026-04,${id < 5 ? 800_000 : 0},200000,`,
      `${id},2026-05,${id === 1 ? 800_000 : 600},200000,`,
      `${id},2026-06,800000,200000,${id === 1 ? 48_000 : 0}`,
    ]),
  ]);
  expect(await values("select month % 12 + 1, category from block_costs")).toEqual([[6, "rent"]]);
});

test("guests that are nearly all one hotel's become other, or withhold their dimension", async () => {
  await hotels(Array(5).fill(100));
  await take("guests", [
    "hotel_id,year,dim,value,nights",
    ...ids(1, 5).flatMap((id) => [
      `${id},2025,origin,北京,1000`,
      `${id},2025,channel,direct,1000`,
      `${id},2025,purpose,other,${id === 1 ? 9000 : 1}`,
    ]),
    "1,2025,origin,拉萨,200",
    ...["携程", "美团", "飞猪"].map((platform) => `1,2025,channel,${platform},300`),
  ]);
  expect(await values("select dimension, value, share from block_guests order by 2")).toEqual([
    ["origin", "110000", 960],
    ["origin", "other", 40],
  ]);
});

const notesOf = ({ notes }: { notes: { en: string }[] }) => notes.map(({ en }) => en).join("\n");

test("a corrected room count says which figures need restating, and other changes don't", async () => {
  await hotels(Array(5).fill(200));
  await months(june(ids(1, 5)));
  expect(notesOf(await hotels(Array(5).fill(100)))).toMatch(/: 1\..*restate/);
  expect(await figures()).toEqual([[165, 300, null]]);
  const priced = "id,name,lat,lng,rooms,list_price\n1,店0,31.23,121.47,100,300";
  expect(notesOf(await take("hotels", priced))).not.toContain("restate");
  await take("hotels", priced, { restate: true });
  expect(await figures()).toEqual([[335, 300, null]]);
});

test("a figure withheld for a mistyped room count is released once that is corrected", async () => {
  await hotels([1000, 100, 100, 100, 100]);
  await months(june(ids(1, 5)));
  await hotels(Array(5).fill(100));
  expect(await figures()).toEqual([[335, 300, null]]);
});

test("a block changes tier once all its hotels have, and undo takes that back", async () => {
  await hotels(Array(5).fill(100));
  await months(june(ids(1, 5)));
  const split = await hotels(Array(5).fill(100), (id) =>
    id < 5 ? "upscale,hotel" : "midscale,hotel",
  );
  expect(notesOf(split)).toContain("stay under the old one: 4.");
  expect(await values("select tier from blocks")).toEqual([["midscale"]]);
  const before = await everything();
  await hotels(Array(5).fill(100), () => "upscale,hotel");
  expect(await values("select tier from blocks")).toEqual([["upscale"]]);
  await undoImport(server().db, {});
  expect(await everything()).toEqual(before);
});

test("the summary counts hotels whose new prices take them out of their block's tier", async () => {
  await hotels(Array(5).fill(100), () => ",hotel");
  const prices = (yuan: number, hotelIds: number[]) =>
    take("hotel_months", [
      "hotel_id,month,list_price",
      ...hotelIds.map((id) => `${id},2026-07,${yuan}`),
    ]);
  await prices(400, ids(1, 5));
  await months(june(ids(1, 5)));
  expect(notesOf(await prices(500, [1, 2]))).toContain("stay under the old one: 2.");
  expect(notesOf(await prices(500, [3, 4, 5]))).not.toContain("old one");
  expect(await values("select tier from blocks")).toEqual([["upscale"]]);
});

test("a hotel within reach of a block that has just formed counts from the start", async () => {
  const kmNorth = [0, 0.1, 0.2, 0.3, 0.4, 2.9, -3.2];
  await take("hotels", [
    "id,name,lat,lng,rooms,tier",
    ...kmNorth.map((km, n) => `${n + 1},店${n},${31.23 + km / 111},121.47,100,midscale`),
  ]);
  expect((await months(june(ids(1, 7)))).lateRows).toEqual([]);
  expect(await values("select reporters from block_months")).toEqual([[0b1111111]]);
});
