import { expect, test } from "vitest";
import { HEADERS, hotelCells, monthsOf, range, useTown } from "./test/town.ts";

const { server, operator, send, rebuild, report, analysis } = await useTown();

const rateOf = (id, month = 0) => 251 + 13 * id + 7 * month;
const results = (ids, months = ["2026-06"]) => [
  HEADERS.hotel_months,
  ...ids.flatMap((id) =>
    months.map((month, at) => `H${id},${month},2000,${2000 * rateOf(id, at)}`),
  ),
];

test("a hotel that leaves a cost blank can have another revenue with no change to the analysis", async () => {
  async function benchmarksWith(revenue) {
    await rebuild();
    const chain = range(5).map(
      (id) => `H${id},2026-06,${601_237 + id},${150_311 + id},${41_017 + id}`,
    );
    await send("costs", [HEADERS.costs, ...chain, `H5,2026-06,${revenue},140000,`]);
    return (await analysis(await server.signUp(), "2026-06")).costs.map((cost) => cost.benchmark);
  }
  const benchmarks = await benchmarksWith(555_557);
  expect(benchmarks.map(({ ratio }) => ratio)).toEqual([0.25, 0.07]);
  expect(await benchmarksWith(575_003)).toEqual(benchmarks);
});

test("a month's missing hotel shows neither in its occupancy nor in a count of guests", async () => {
  await rebuild((id) => 83 + 7 * id);
  const year = results(range(6), monthsOf(2025));
  await send(
    "hotel_months",
    year.filter((line) => !line.startsWith("H5,2025-07")),
  );
  const guests = range(6).flatMap((id) => [
    `H${id},2025,purpose,商务,${15_001 + id}`,
    `H${id},2025,purpose,休闲,${8999 - id}`,
  ]);
  await send("guests", [HEADERS.guests, ...guests]);
  const { indicators, performanceTrend } = await report();
  expect(performanceTrend[6]).toMatchObject({ month: "2025-07", occupancy: 0.665 });
  expect(indicators.business_share).toMatchObject({ value: 0.625, n: 6 });
});

test("a restatement touches only what the operator named", async () => {
  await send("hotel_months", results(range(7), ["2026-05"]));
  await send("hotel_months", results([...range(5), ...range(5, 10)]));
  await send("hotel_months", results([5]));
  const trends = async () => [
    (await report()).performanceTrend,
    (await report(12)).performanceTrend,
  ];
  const [near] = await trends();
  await send("hotels", ["id,name,lat,lng,rooms", `${hotelCells(12)},200`], { restate: true });
  expect(await trends()).toMatchObject([near, [{ occupancy: 0.555 }]]);
  await send("hotel_months", results([15]), { restate: true });
  expect((await trends())[0]).toEqual(near);

  await send("hotel_months", results([6]), { restate: true });
  expect((await trends())[0][1].achievedAdrCents).toBe(286_00);
});

const MONTHS = monthsOf(2025);
const monthlyRates = (ids) => () =>
  send("hotel_months", [
    "hotel_id,month,list_price",
    ...ids.flatMap((id) => MONTHS.map((month, at) => `H${id},${month},${rateOf(id, at)}`)),
  ]);
const hotelsAtRateOf = (month) => () =>
  send("hotels", [
    "id,name,lat,lng,房价",
    ...range(6).map((id) => `${hotelCells(id)},${rateOf(id, month)}`),
  ]);
const yearOfResults = () => send("hotel_months", results(range(6), MONTHS));

test.each([
  ["monthly prices, then results", monthlyRates(range(6)), yearOfResults, 6],
  ["one hotel's monthly prices, then results", monthlyRates([3]), yearOfResults, 1],
  ["results, then hotels at the last month's rate", yearOfResults, hotelsAtRateOf(11), 6],
  ["results, then hotels at the year's rate", yearOfResults, hotelsAtRateOf(5.5), 6],
  ["hotels at June's rate, then results", hotelsAtRateOf(5), yearOfResults, 6],
])("achieved rates given as prices are withdrawn: %s", async (_, first, second, count) => {
  await first();
  expect((await second()).said).toContain(`prices were withdrawn: ${count}.`);
  const { hotels, priceTrend, indicators } = await report();
  const prices = [
    ...hotels.map((hotel) => hotel.adrCents),
    ...priceTrend.map((month) => month.adrCents),
  ];
  expect(Math.min(...prices.filter((price) => price !== null))).toBeGreaterThanOrEqual(700_00);
  expect(indicators.adr.value).toBeCloseTo(322_50, -2);
});

test("a price that matches by chance stays, and an undo brings back those that were withdrawn", async () => {
  const priced = async () => (await report()).hotels.filter((hotel) => hotel.adrCents).length;
  const atListPrice = (id) => `H${id},2026-06,2000,${2000 * (700 + id)}`;
  await send("hotel_months", [...results(range(5, 1)), atListPrice(0)]);
  expect(await priced()).toBe(10);
  const { importId } = await send("hotel_months", [
    HEADERS.hotel_months,
    ...range(6).map(atListPrice),
  ]);
  expect(await priced()).toBe(4);
  await operator.post(`/admin/imports/${importId}/undo`, {});
  expect(await priced()).toBe(10);
});

test("a confidential file is credited only by a source that the operator gave", async () => {
  await send("hotel_months", results(range(5)), { name: "上海某酒店2026月报.csv" });
  await send("guests", [HEADERS.guests, "H1,2025,purpose,商务,900"], {
    name: "上海某酒店客源.csv",
  });
  await send("hotel_months", results([12]), { source: "某集团" });
  const bought = await report();
  expect(JSON.stringify(bought)).not.toContain("某酒店");
  expect(bought.sources).toContainEqual({
    table: "hotel_months",
    source: "合作酒店 Partner hotels",
    asOf: "2026-06",
  });
  expect(bought.sources).toContainEqual({
    table: "hotel_months",
    source: "某集团",
    asOf: "2026-06",
  });
});
