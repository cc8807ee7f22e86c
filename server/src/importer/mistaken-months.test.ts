import { beforeEach, expect, test } from "vitest";
import { useImports } from "../test/imports.ts";

const { take, rows, write } = useImports();

const IDS = Array.from({ length: 10 }, (_, n) => n + 1);
const RESULTS = "hotel_id,month,sold,room_revenue";

/** An achieved rate of ¥333.67. */
const results = (id: number, month = 6) => `${id},2026-0${month},2000,667340`;
const faultsOf = async (...[file, options]: [string[], Parameters<typeof take>[2]?]) =>
  (await take("hotel_months", file, options)).faults.map(
    ({ row, column, cause }) => `${row} ${column} ${cause.en}`,
  );
const each = (count: number, pattern: RegExp) => Array(count).fill(expect.stringMatching(pattern));
const pricedHotels = async () =>
  (
    await rows(`select distinct hotel_id from hotel_months
      where coalesce(list_price, weekend_price, holiday_price) is not null`)
  ).length;

beforeEach(async () => {
  await take("hotels", [
    "id,name,lng,lat,rooms,opened",
    ...IDS.map((id) => `${id},店${id},121.47,${31.2 + id / 100},100,${id === 1 ? "2026-03" : ""}`),
    ...IDS.map((id) => `N${id},馆${id},121.4,${31.2 + id / 100},,`),
  ]);
});

test.each(["房价", "Rate", "周末房价", "节假日房价"])(
  "%s is not taken for a price",
  async (name) => {
    const summary = await take("hotel_months", [`${RESULTS},${name}`, `${results(1)},315`]);
    expect(summary).toMatchObject({ outcome: "taken", files: [{ ignored: [name] }] });
    expect(await pricedHotels()).toBe(0);
  },
);

test.each([
  ["list_price", "333.67"],
  ["价格", "334"],
  ["weekend_price", "333"],
  ["holiday_price", "333.7"],
])("the achieved rate is refused as %s, written %s", async (name, rate) => {
  const file = [
    `${RESULTS},${name}`,
    ...IDS.slice(2).map((id) => `${results(id)},${rate}`),
    `${results(1)},330`,
    "2,2026-06,,,333",
  ];
  const faults = await faultsOf(file, { skipBadRows: true });
  expect(faults).toEqual(each(10, new RegExp(`${name} looks like the achieved rate`)));
  expect(await pricedHotels()).toBe(0);
});

test("so is a rate that counts hourly stays, or that follows the results in its own file", async () => {
  const hourly = [`${RESULTS},hourly_sold,list_price`, `${results(1)},100,318`];
  expect(await faultsOf(hourly)).toEqual(each(1, /achieved rate/));
  await take("hotel_months", [RESULTS, ...IDS.map((id) => results(id))]);
  const prices = ["hotel_id,month,list_price", ...IDS.map((id) => `${id},2026-06,334`)];
  expect(await faultsOf(prices)).toEqual(each(10, /achieved rate/));
});

test("sound prices hide neither one hotel's rates nor one file's, and a chance match is taken", async () => {
  const priced = (id: number) =>
    [1, 2, 3, 4, 5, 6].map(
      (month) => `${results(id, month)},${id === 2 || id * month === 1 ? 334 : 380}`,
    );
  const header = `${RESULTS},list_price`;
  const files = [
    await write([header, ...IDS.flatMap(priced)], "all.csv"),
    await write([header, `${results(3, 7)},334`, `${results(4, 7)},334`], "july.csv"),
  ];
  const { faults } = await take("hotel_months", "", { files, skipBadRows: true });
  expect(faults.map(({ file, row }) => file + row)).toEqual([
    ...[8, 9, 10, 11, 12, 13].map((row) => `all.csv${row}`),
    "july.csv2",
    "july.csv3",
  ]);
  expect(await pricedHotels()).toBe(9);
});

test("a file of one day's figures is refused, with or without room counts", async () => {
  const day = (id: number) => `${id},2026-06-30,${id === 2 ? 130 : 76},22800`;
  expect(await faultsOf([RESULTS, ...IDS.map(day)])).toEqual(each(10, /sold looks like one day's/));
  const unsized = [`${RESULTS},available`, ...IDS.map((id) => `N${day(id)},${130 + id}`)];
  expect(await faultsOf(unsized)).toEqual(each(10, /sold looks like one day's/));
});

test("nights available that are one day's are refused, except in a hotel's first month", async () => {
  const file = [
    `${RESULTS},available`,
    "1,2026-03,40,12000,100",
    "2,2026-03,76,22800,100",
    "3,2026-03,0,0,0",
  ];
  expect(await faultsOf(file)).toEqual(each(1, /^3 available .*one day's/));
});

test("a part-month, a very bad month, and bad months with their nights available are taken", async () => {
  const few = (id: number) => `${id},2026-03,60,18000`;
  expect(await faultsOf([RESULTS, few(1), few(2), few(3)])).toEqual([]);
  expect(await faultsOf([`${RESULTS},available`, ...IDS.map((id) => `${few(id)},3100`)])).toEqual(
    [],
  );
});
