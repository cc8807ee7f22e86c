import { describe, expect, test } from "vitest";
import { useImports } from "../test/imports.ts";
import { loadMarket } from "../market/store/load-market.ts";
import { undoImport } from "../market/store/undo.ts";

const { take, rows, write, everything, server } = useImports();

/** This many metres north of People's Square. */
const north = (metres: number) => `${(31.23 + metres / 111_195).toFixed(6)},121.47`;
const hotel = async (columns: string) =>
  (await rows(`select ${columns} from hotels order by id`))[0];
const undo = () => undoImport(server().db, {});

describe("two rows are one hotel", () => {
  test.each([
    ["the same name, 190 m apart", `2,云杉（一店）,${north(190)}`, 1],
    ["the same name, 210 m apart", `2,云杉(一店),${north(210)}`, 2],
    ["the same id, 190 m apart", `1,望湖,${north(190)}`, 1],
    ["the same id, 210 m apart", `1,望湖,${north(210)}`, 2],
    ["both, 4.9 km apart", `1,云杉(一店),${north(4900)}`, 1],
    ["both, 5.1 km apart", `1,云杉(一店),${north(5100)}`, 2],
    ["neither, at one spot", `2,望湖,${north(0)}`, 2],
  ])("%s", async (_, second, count) => {
    const [header, first] = ["id,name,lat,lng", `1,云杉(一店),${north(0)}`];
    const together = await take("hotels", [header, first, second], { dryRun: true });
    expect(together.totals).toMatchObject({ added: count, merged: 2 - count });
    await take("hotels", [header, first]);
    await take("hotels", [header, second]);
    expect(await rows("select id from hotels")).toHaveLength(count);
  });
});

test("repeats keep the first position and the median price, and are listed", async () => {
  const summary = await take("hotels", [
    "id,name,lat,lng,price,rooms",
    `1,云杉,${north(0)},900,`,
    `2,云杉,${north(50)},300,80`,
    `3,云杉,${north(90)},320,90`,
  ]);
  expect(await hotel("lat, list_price, rooms")).toEqual({
    lat: 31.23,
    list_price: 32_000,
    rooms: 80,
  });
  expect(summary.repeats).toMatchObject([
    { name: "云杉", rows: [{ row: 2 }, { row: 3 }, { row: 4 }] },
  ]);
  expect(summary.cities).toMatchObject([{ code: "310000", added: 1, merged: 2 }]);
  expect((await take("hotel_months", "hotel_id,month,new_reviews\n3,2026-01,5")).outcome).toBe(
    "taken",
  );
});

test("a later import wins, an empty cell erases nothing, and snapshots build the price trend", async () => {
  const snapshot = (cells: string, asOf: string) =>
    take("hotels", `name,lat,lng,price,rooms\n云杉,${north(0)},${cells}`, { asOf });
  await snapshot("300,80", "2026-02");
  expect((await snapshot("320,", "2026-03")).totals.changed).toBe(1);
  expect((await snapshot("280,", "2026-01")).totals.unchanged).toBe(1);
  expect(await hotel("list_price, rooms")).toEqual({ list_price: 32_000, rooms: 80 });
  expect(
    (await rows("select list_price from hotel_months order by month")).map(Object.values).flat(),
  ).toEqual([28_000, 30_000, 32_000]);
});

test("a file that was imported before changes nothing, unless its month or other columns are given", async () => {
  const file = (price: number) => `name,lat,lng,price\n云杉,${north(0)},${price}`;
  await take("hotels", file(300));
  await take("hotels", file(400));
  expect((await take("hotels", file(300))).outcome).toBe("repeated");
  expect(await hotel("list_price")).toEqual({ list_price: 40_000 });
  expect((await take("hotels", file(300), { asOf: "2026-01" })).outcome).toBe("taken");
  expect((await take("hotels", file(300), { columns: { list_price: "" } })).outcome).toBe("taken");
});

describe("brand and tier", () => {
  const FACTS = "brand, brand_estimated, brand_group, tier, tier_origin";
  const facts = async () => Object.values(await hotel(FACTS));
  const give = (name: string, columns = "", cells = "") =>
    take("hotels", `id,name,lat,lng,${columns}\n1,${name},${north(0)},${cells}`);

  test("are estimated from the name, then the price, and kind never", async () => {
    const prices = [199, 200, 449, 450, 899, 900];
    await take("hotels", [
      "name,lat,lng,price",
      `全季酒店(示例店),${north(0)},99`,
      ...prices.map((price) => `民宿${price},${north(0)},${price}`),
    ]);
    expect(await facts()).toEqual(["全季", true, "华住", "midscale", "brand"]);
    expect(
      (
        await rows(
          "select tier from hotels where tier_origin = 'price' and kind is null order by id",
        )
      ).map(({ tier }) => tier),
    ).toEqual(["economy", "midscale", "midscale", "upscale", "upscale", "luxury"]);
  });

  test("an estimate follows a renamed hotel, and never replaces what was stated", async () => {
    await give("汉庭酒店", "price", "500");
    await give("云杉酒店");
    expect(await facts()).toEqual([null, false, null, "upscale", "price"]);
    await give("云杉酒店", "brand,tier", "亚朵酒店,豪华型");
    await give("如家酒店");
    expect(await facts()).toEqual(["亚朵酒店", false, "亚朵", "luxury", "stated"]);
  });

  test("an empty brand cell means independent", async () => {
    await give("汉庭酒店", "brand");
    expect(await facts()).toEqual([null, false, null, null, null]);
  });
});

describe("a hotel's months", () => {
  const months = (lines: string[], options = {}) =>
    take("hotel_months", ["hotel_id,month,sold,room_revenue,available", ...lines], options);

  test("an id that fits two hotels needs its source", async () => {
    const files = [
      await write(`id,name,lat,lng,rooms\n0,沪,${north(0)},10`, "sh.csv"),
      await write("id,name,lat,lng,rooms\n0,京,39.9,116.4,10", "bj.csv"),
    ];
    await take("hotels", "", { files });
    expect((await months(["0,2026-01,10,3000,"])).faults[0].cause.en).toContain(
      "its sources: bj, sh",
    );
    expect((await months(["0,2026-01,10,3000,"], { source: "bj" })).cities).toMatchObject([
      { code: "110000", added: 1 },
    ]);
  });

  test("figures that can't be true are faults", async () => {
    await take("hotels", ["id,name,lat,lng,rooms", `1,甲,${north(0)},10`, `2,乙,${north(0)},`]);
    const { faults } = await months([
      "1,2024-02,290,87000,",
      "1,2026-02,281,84300,",
      "1,2026-03,201,60300,200",
      "1,2026-04,100,,",
      "1,2026-05,100,3,",
      "2,2026-01,10,3000,",
      "3,2026-01,10,3000,",
      "1,2026-06,10,3000,",
      "1,2026-06,11,3000,",
    ]);
    expect(faults.map(({ row, column, cause }) => `${row} ${column} ${cause.en}`)).toEqual(
      [
        /^3 sold is more than the nights/,
        /^4 sold is more/,
        /^5 room_revenue is needed/,
        /^6 .*万元/,
        /^7 sold needs the nights/,
        /^8 hotel_id is not the id/,
        /^9 sold differs/,
        /^10 sold differs/,
      ].map((pattern) => expect.stringMatching(pattern)),
    );
  });

  test.each(["(万元)", "（单位：万元）", "/万元"])(
    "a header's %s scales the column, and the latest price becomes the hotel's",
    async (unit) => {
      await take("hotels", `id,name,lat,lng,rooms\n1,甲,${north(0)},100`);
      await take(
        "hotel_months",
        `酒店ID,月份,已售间夜,客房收入${unit},挂牌价\n1,2026-02,2000,60.125,500\n1,2026-01,,,150`,
      );
      expect(await rows("select room_revenue from hotel_months where sold > 0")).toEqual([
        { room_revenue: 60_125_000 },
      ]);
      expect(await hotel("list_price, tier")).toEqual({ list_price: 50_000, tier: "upscale" });
    },
  );
});

test("guest values are put in one spelling and added up, but a repeated row counts once", async () => {
  await take("hotels", `id,name,lat,lng\n1,甲,${north(0)}`);
  const lines = [
    "渠道,携程,10",
    "渠道,携程,10",
    "渠道,美团,5",
    "origin,浙江省杭州市,1",
    "origin,Hangzhou,2",
    "origin,昆山,4",
    "origin,香港,8",
    "origin,Suzhou,1",
  ];
  const file = ["hotel_id,year,dim,value,nights", ...lines.map((line) => `1,2025,${line}`)];
  expect((await take("guests", file)).unknownWords).toMatchObject([
    { word: "Suzhou", choices: [{ zh: "苏州市" }, { zh: "宿州市" }] },
  ]);
  await take("guests", file, { words: { Suzhou: "苏州市" } });
  expect(
    (await rows("select value, sum(nights)::int from guests group by 1 order by 1")).map(
      Object.values,
    ),
  ).toEqual([
    ["320500", 5],
    ["330100", 3],
    ["ota", 15],
    ["overseas", 8],
  ]);
});

test("imported boundaries replace the built-in ones and move stored rows, until taken back", async () => {
  await take("hotels", `name,lat,lng\n甲,${north(0)}`);
  const before = await everything();
  const ring = [
    [121.4, 31.2],
    [121.5, 31.2],
    [121.5, 31.3],
    [121.4, 31.3],
    [121.4, 31.2],
  ];
  const feature = {
    properties: { adcode: 320599, name: "新区" },
    geometry: { type: "Polygon", coordinates: [ring] },
  };
  await take("boundaries", JSON.stringify({ type: "FeatureCollection", features: [feature] }));
  expect(await hotel("city_code, district_code")).toEqual({
    city_code: "320500",
    district_code: "320599",
  });
  const { geography, cities } = await server().services.market.view();
  expect([
    geography.cities.length,
    cities.get("320500")?.openHotels,
    cities.get("310000")?.openHotels,
  ]).toEqual([1, 1, 0]);
  await undo();
  expect(await everything()).toEqual(before);
  expect((await server().services.market.view()).geography.cities.length).toBeGreaterThan(300);
});

test("undo goes back through imports one by one, and a dry run changes nothing", async () => {
  const imports = [
    ["hotels", `id,name,lat,lng,price\n1,甲,${north(0)},300\n2,乙,39.9,116.4,200`],
    ["hotels", `id,name,lat,lng,price,rooms\n7,甲,${north(100)},350,90\n1,丙,30.27,120.15,,`],
    ["costs", "hotel_id,month,revenue,rent\n7,2026-01,1000,200"],
    ["brands", "name,tier,segment,rank,franchiseFeeCents\n云杉,economy,商务,1,5000"],
    ["companies", `name,lat,lng,staff\n甲公司,${north(0)},300`],
  ] as const;
  const states = [];
  for (const [table, file] of imports) {
    states.push(await everything());
    const preview = await take(table, file, { dryRun: true });
    expect(await everything()).toEqual(states.at(-1));
    expect((await take(table, file)).totals).toEqual(preview.totals);
  }
  expect(await rows("select franchise_fee_cents as fee from brands")).toEqual([{ fee: 5000 }]);
  for (const state of states.reverse()) {
    await undo();
    expect(await everything()).toEqual(state);
  }
  await expect(undo()).rejects.toThrow("no import to take back");
});

test("sample and real data never mix", async () => {
  const loadSample = () =>
    loadMarket(server().db, { source: "Sample", sample: true }, (loader) =>
      loader.addHotels([{ name: "甲", lat: 31.23, lng: 121.47, rooms: 9 }]),
    );
  await expect(loadSample()).rejects.toThrow("holds real market data");
  await rows("update market_state set sample = true");
  await loadSample();
  const file = `name,lat,lng\n甲,${north(0)}`;
  await expect(take("hotels", file)).rejects.toThrow("--replace-sample");
  await take("hotels", `${file}\n乙,0,0`, { replaceSample: true });
  expect(await hotel("rooms")).toEqual({ rooms: 9 });
  expect((await take("hotels", file, { replaceSample: true })).totals.added).toBe(1);
  expect(await rows("select rooms from hotels")).toEqual([{ rooms: null }]);
  expect((await server().services.market.view()).sample).toBe(false);
});
