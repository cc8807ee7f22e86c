import { expect, test } from "vitest";
import { HEADERS, hotelCells, monthsOf, range, useTown } from "./test/town.ts";

const { server, operator, send, report, analysis } = await useTown();

const table = "hotel_months";
const month = (ids, sold, period = "2026-06", options = {}) =>
  send(
    table,
    [HEADERS[table], ...ids.map((id) => `H${id},${period},${sold},${sold * 300}`)],
    options,
  );
const collection = async () => (await operator.get(`/admin/publishing/310000/${table}`)).body;
const statuses = async (period) =>
  (await collection()).groups.flatMap(({ hotels }) => hotels.map(({ reports }) => reports[period]));
const act = (action, body) => operator.post(`/admin/publishing/${action}`, { table, ...body });
const occupancies = async () => (await report()).performanceTrend.map(({ occupancy }) => occupancy);

test("seven files that are collected one by one all count once published", async () => {
  for (const id of range(7)) {
    expect((await month([id], id < 5 ? 2208 : 1050, "2026-06", { hold: true })).held).toBe(true);
  }
  await month(range(4), 2000, "2026-07", { hold: true });
  expect((await report()).indicators.occupancy).toMatchObject({ value: null, reason: "no_data" });
  expect((await operator.get("/admin/publishing")).body.items).toMatchObject([
    { cityCode: "310000", table, held: ["2026-06", "2026-07"], latestPublished: null, hotels: 4 },
  ]);
  expect(await statuses("2026-06")).toEqual(Array(7).fill("counted"));
  expect(await statuses("2026-07")).toEqual([...Array(4).fill("too_few"), ...Array(3)]);
  expect(await occupancies()).toEqual([]);

  expect((await act("publish", { periods: ["2026-06"] })).body.released).toBe(1);
  expect((await report()).indicators.occupancy).toMatchObject({ value: 0.625, n: 7 });
  expect((await collection()).periods).toMatchObject([{ held: true }, { held: false }]);
});

test("other imports and an undo publish nothing that is held", async () => {
  await month(range(6), 2100, "2026-06", { hold: true });
  await month(range(6), 1550, "2026-05");
  const { importId } = await send("hotels", ["id,name,lat,lng,rooms", `${hotelCells(9)},90`]);
  await operator.post(`/admin/imports/${importId}/undo`, {});
  expect(await occupancies()).toEqual([0.5]);
});

test("a hotel that waits is named with the reason, and a late one joins from the next period", async () => {
  expect((await month(range(4), 2100)).said).toMatch(/form a block: 云杉0号店, .*云杉3号店\./);
  await month([4], 2100);
  expect((await month([5], 900)).said).toMatch(/from the next period: 云杉5号店\./);
  await month(range(5), 2100, "2026-09", { hold: true });
  await month([5], 900, "2026-09");
  expect(await occupancies()).toEqual([0.7, 0.635]);
  expect(await statuses("2026-06")).toEqual([...Array(5).fill("counted"), "late"]);
});

test("a corrected month is withdrawn from every reply, until it is restated by name", async () => {
  await month(range(5), 1550, "2026-05");
  await month(range(5), 1050);
  expect((await month(range(5), 2100, "2026-06", { hold: true })).said).toContain("withdrawn: 1.");
  await act("publish", {});
  expect(await occupancies()).toEqual([0.5]);
  for (const area of ["", "?cityCode=310000"]) {
    const { items } = (await server.guest.get(`/indicators${area}`)).body;
    expect(items.filter(({ indicator }) => indicator === "occupancy")).toMatchObject([
      { value: 0.5 },
    ]);
  }
  expect((await analysis(await server.signUp(), "2026-06")).tierBenchmark.toMonth).toBe("2026-05");

  const [{ blockId, figures }] = (await collection()).groups;
  expect(figures).toEqual({ "2026-05": "published", "2026-06": "withdrawn" });
  await act("restate", { blockId, period: "2026-06" });
  expect(await occupancies()).toEqual([0.5, 0.7]);
  await act("withdraw", { blockId, period: "2026-05" });
  expect(await occupancies()).toEqual([0.7]);
  expect((await act("restate", { blockId, period: "2026-04" })).body.code).toBe("not_published");
});

test("a correction too small to show withdraws nothing", async () => {
  await month(range(5), 2100);
  expect((await month([1], 2101)).said).toBe("");
  expect(await occupancies()).toEqual([0.7]);
});

test.each([
  ["an unknown word", (id) => `H${id},2025,channel,某某平台,8000`],
  ["nights that can't be read", (id) => `H${id},2025,channel,ota,约八千多`],
  ["no year", (id) => `H${id},,channel,ota,8000`],
  ["no hotel", () => ",2025,channel,ota,8000"],
  ["two counts", (id) => `H${id},2025,channel,ota,8000\nH${id},2025,channel,ota,7000`],
])("a breakdown of guests with %s is skipped whole, and counts once mended", async (_, badRow) => {
  const file = (row) => [
    HEADERS.guests,
    ...range(5).flatMap((id) => [
      row(id),
      `H${id},2025,channel,direct,2000`,
      `H${id},2025,purpose,商务,9000`,
    ]),
  ];
  const { fileId } = await send("guests", file(badRow), { skipBadRows: true });
  expect((await report()).indicators).toMatchObject({
    ota_share: { value: null },
    business_share: { value: 1 },
  });
  const skipped = await operator.get(`/admin/import-files/${fileId}/skipped`);
  expect(String(skipped.body)).toContain("H4,2025,channel,direct,2000");
  await send(
    "guests",
    file((id) => `H${id},2025,channel,ota,8000`),
  );
  expect((await report()).indicators.ota_share.value).toBe(0.8);
});

test.each([1, 12])(
  "a partner that is %i months early takes nothing from the others",
  async (ahead) => {
    async function sendAll(ids, year, months) {
      await send(table, [
        HEADERS[table],
        ...ids.flatMap((id) =>
          months.map((period, at) => `H${id},${period},${1200 + 100 * at},600000`),
        ),
      ]);
      await send("guests", [
        HEADERS.guests,
        ...ids.map((id) => `H${id},${year},purpose,商务,9000`),
      ]);
    }
    async function local() {
      const { indicators, latest, performanceTrend } = await report();
      const own = ["occupancy", "trough_occ", "business_share"].map((id) => indicators[id]);
      return {
        latest,
        performanceTrend,
        own: own.map(({ value, n, months }) => [value, n, months]),
      };
    }
    await sendAll([...range(6), ...range(5, 10)], 2024, monthsOf(2024));
    const before = await local();
    expect(before.own[1][0]).toBe(0.385);
    await sendAll(range(5, 10), 2025, monthsOf(2025).slice(0, ahead));
    expect(await local()).toEqual(before);
    expect((await report(12)).latest).toMatchObject({
      performanceMonth: monthsOf(2025)[ahead - 1],
      guestYear: 2025,
    });
  },
);
