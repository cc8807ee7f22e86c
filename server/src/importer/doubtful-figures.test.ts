import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { useImports } from "../test/imports.ts";

const { take, rows } = useImports();

const faultsOf = async (...job: Parameters<typeof take>) =>
  (await take(...job)).faults.map(({ row, column, cause }) => `${row} ${column} ${cause.en}`);
const like = (...patterns: RegExp[]) => patterns.map((pattern) => expect.stringMatching(pattern));

beforeEach(async () => {
  await take("hotels", [
    "id,name,lng,lat,rooms",
    "1,云杉酒店,121.47,31.23,100",
    "CS004,如家酒店(长沙4店),112.98,28.19,100",
  ]);
});
afterEach(() => void vi.useRealTimers());

test.each([
  ["hotel_months", "hotel_id,month,sold,room_revenue\n1,2025-12,400,80000"],
  ["hotel_months", "hotel_id,month,new_reviews\n1,2025-12,4"],
  ["costs", "hotel_id,month,revenue,物料消耗\n1,2025-12,80000,4000"],
  ["guests", "hotel_id,year,dim,value,nights\n1,2025,channel,ota,400"],
] as const)("totals in %s wait for their period to end in China", async (table, file) => {
  vi.setSystemTime("2025-12-31T23:59:00+08:00");
  expect(await faultsOf(table, file)).toEqual(like(/^2 (month|year) has not ended/));
  vi.setSystemTime("2026-01-01T00:01:00+08:00");
  expect(await take(table, file)).toMatchObject({ outcome: "taken", files: [{ ignored: [] }] });
});

test("the running month's prices are taken", async () => {
  vi.setSystemTime("2026-01-06T12:00:00+08:00");
  const file = "hotel_id,month,list_price,sold,room_revenue\n1,2026-01,300,,";
  expect((await take("hotel_months", file)).outcome).toBe("taken");
});

test("yuan under a 万元 header are refused", async () => {
  const months = [
    "hotel_id,month,sold,客房收入(万元)",
    "1,2024-06,2000,400000",
    "1,2024-07,2000,40",
  ];
  expect(await faultsOf("hotel_months", months)).toEqual(like(/^2 .*over ¥20,000 a night/));
  const costs = [
    "hotel_id,month,营业收入(万元),租金(万元)",
    "1,2024-06,800000,200000",
    "1,2024-07,80,200000",
    "1,2024-08,0,20",
  ];
  expect(await faultsOf("costs", costs)).toEqual(
    like(/^2 营业收入.*too much/, /^3 租金.*too much/),
  );
});

test("a percentage typed as a number is no rent", async () => {
  const costs = [
    "hotel_id,month,revenue,rent,other",
    "1,2024-06,800000,25,",
    "1,2024-07,800000,0,25",
  ];
  expect(await faultsOf("costs", costs)).toEqual(like(/^2 rent .*thousandth/));
});

test("an unmarked footnote is named as the cause", async () => {
  const file = ["hotel_id,month,list_price", "1,2024-01,300", "以上数据未经审计"];
  expect(await faultsOf("hotel_months", file)).toEqual(like(/^3 .*a note/));
});

test("a range of staff is taken unless it would miscount large firms", async () => {
  const ranges = ["50-99人", "500～999人", "1000人以上", "少于50人", "100-499人", "500人以上"];
  const file = ["name,lng,lat,人员规模", ...ranges.map((staff, n) => `厂${n},121.4,31.2,${staff}`)];
  expect(await faultsOf("companies", file, { skipBadRows: true })).toEqual(
    like(/^6 .*leave the column out/, /^7 .*spans/),
  );
  const stored = await rows("select staff from companies order by id");
  expect(stored.map(({ staff }) => staff)).toEqual([50, 500, 1000, null]);
});

test("a correction of both name and position makes no second hotel, and works in two steps", async () => {
  const fix = (...lines: string[]) => faultsOf("hotels", ["id,name,lng,lat", ...lines]);
  const corrected = "CS004,如家酒店(长沙四店),112.984,28.19";
  expect(await fix(corrected, "1,云杉大酒店,121.474,31.23")).toEqual(
    like(/^2 id .*separate imports/, /^3 id .*separate imports/),
  );
  expect(await fix("CS004,如家酒店(长沙四店),112.98,28.19")).toEqual([]);
  expect(await fix(corrected)).toEqual([]);
  expect(await rows("select name, lng from hotels order by id")).toEqual([
    { name: "云杉酒店", lng: 121.47 },
    { name: "如家酒店(长沙四店)", lng: 112.984 },
  ]);
});
