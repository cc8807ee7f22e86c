import { boundsAround } from "@hotel-invest/common";
import { beforeAll, expect, test } from "vitest";
import { liveOffers } from "../listings/listing-offers.ts";
import { loadSampleListings } from "../listings/listings.sample.ts";
import { makeFigures } from "../site-reports/figures.service.ts";
import { loadMarket } from "../../market/store/load-market.ts";
import { undoImport } from "../../market/store/undo.ts";
import { useImports } from "../../test/imports.ts";
import { PEOPLES_SQUARE } from "../../test/market.ts";

const { take, rows, server } = useImports();
let operator;
beforeAll(async () => void (operator = await server().signUp({ operator: true })));

const HOTELS = [
  "name,lng,lat,价格",
  ...Array.from({ length: 20 }, (_, n) => `店${n},121.4737,31.23,300`),
];
const brand = (name: string) => ({ name, tier: "midscale", segment: "商务", rank: 1 }) as const;
const brandFile = (...names: string[]) => [
  "name,tier,segment,rank,franchise_fee",
  ...names.map((name) => `${name},中档,商务,1,100`),
];
const brands = () => rows("select name, franchise_fee_cents as fee from brands order by 1");

async function indicators() {
  const { db, services } = server();
  const scope = { ...PEOPLES_SQUARE, radiusKm: 5 };
  return (await makeFigures(db, await services.market.view(), scope)).indicators;
}

test("replacing the sample keeps the operator's brands, and nothing invented in a report", async () => {
  await rows("update market_state set sample = true");
  await loadMarket(server().db, { source: "sample", sample: true }, (loader) =>
    loader.add("brands", [brand("Invented")]),
  );
  await loadSampleListings(server().services);
  expect((await liveOffers(server().db, boundsAround(PEOPLES_SQUARE, 3))).length).toBeGreaterThan(
    5,
  );
  const [{ id }] = await rows("select id from brands");
  await operator.put(`/admin/brands/${id}`, brand("Invented"));
  for (const name of ["A", "B"]) await operator.post("/admin/brands", brand(name));

  await take("brands", brandFile("B"), { replaceSample: true });
  await take("hotels", HOTELS);
  expect(await brands()).toEqual([
    { name: "A", fee: null },
    { name: "B", fee: 10_000 },
  ]);
  expect((await indicators()).market_rent).toMatchObject({ value: null, n: 0 });
});

test("undo leaves a brand that the operator has edited since", async () => {
  await take("brands", brandFile("A", "B"));
  const [{ id }] = await rows("select id from brands where name = 'A'");
  await operator.put(`/admin/brands/${id}`, { ...brand("A"), franchiseFeeCents: 777 });
  await undoImport(server().db, {});
  expect(await brands()).toEqual([{ name: "A", fee: 777 }]);
});

test.each([
  [2024, 0.004],
  [2025, 0.004],
  [2025, 0],
])(
  "residents of 2024 and workers of %d, on a grid shifted by %d°, both count",
  async (year, shift) => {
    const grid = (figure: string, people: number, by: number) => [
      `lng,lat,${figure}`,
      ...Array.from(
        { length: 9 },
        (_, n) =>
          `${121.46 + (n % 3) * 0.01 + by},${31.22 + Math.floor(n / 3) * 0.009 + by},${people}`,
      ),
    ];
    await take("hotels", HOTELS);
    await take("population", grid("residents", 1000, 0), { values: { year: "2024" } });
    await take("population", grid("workers", 2000, shift), { values: { year: `${year}年` } });
    expect(await indicators()).toMatchObject({
      residents: { value: 9000 },
      workers: { value: 18_000 },
      job_ratio: { value: 2 },
    });
  },
);

test("a census with no year column is told how to give one", async () => {
  const census = ["区县代码,常住人口", "310101,662030"];
  await expect(take("population", census)).rejects.toThrow("--set year=VALUE");
  await expect(take("population", census, { values: { year: "去年" } })).rejects.toThrow(
    "not a year",
  );
  await take("population", census, { values: { year: "2020" } });
  expect(await rows("select year, residents from population")).toEqual([
    { year: 2020, residents: 662_030 },
  ]);
});

test("an older registry neither revives a dissolved firm nor removes a trading one", async () => {
  const registry = (asOf: string, first: string, second: string) =>
    take(
      "companies",
      ["name,lng,lat,登记状态", `A,121.47,31.23,${first}`, `B,121.48,31.23,${second}`],
      { asOf },
    );
  const firms = async () =>
    (await rows("select name from companies order by 1")).map(({ name }) => name);
  await registry("2025-06", "注销", "存续");
  await registry("2024-06", "存续", "停业");
  await registry("2025-01", "存续", "停业");
  expect(await firms()).toEqual(["B"]);
  await registry("2025-09", "存续", "注销");
  expect(await firms()).toEqual(["A"]);
});
