import { describe, expect, test } from "vitest";
import { useImports } from "../test/imports.ts";
import { undoImport } from "../market/store/undo.ts";

const { take, rows, everything, server } = useImports();

const SPOT = "31.23,121.47";
const values = async (query: string) => (await rows(query)).map(Object.values);
const undo = () => undoImport(server().db, { restate: true });

describe("a snapshot of an earlier month", () => {
  const snapshot = (asOf: string, columns: string, cells: string) =>
    take("hotels", `id,lat,lng,name,${columns}\n${cells}`, { asOf });

  test("fills blanks and its month's price, replaces nothing, and can be taken back", async () => {
    await snapshot("2026-06", "price,rooms,tier,status", `H1,${SPOT},云杉,500,90,高档型,停业`);
    const before = await everything();
    const { notes } = await snapshot(
      "2024-01",
      "price,rooms,tier,status,opened",
      "H1,31.231,121.47,汉庭酒店,200,50,经济型,营业,2019-01",
    );
    expect(
      await values(
        "select name, lat, list_price, rooms, tier, status, brand, opened / 12 from hotels",
      ),
    ).toEqual([["云杉", 31.23, 50_000, 90, "upscale", "closed", null, 2019]]);
    expect(await values("select list_price from hotel_months order by month")).toEqual([
      [20_000],
      [50_000],
    ]);
    expect(notes[0].en).toContain("later month: 1");
    await undo();
    expect(await everything()).toEqual(before);
  });

  test.each([
    ["closed", "2025-03", "status", "营业"],
    ["rooms", "90", "status", "筹建"],
    ["rooms", "90", "closed", "2023-05"],
    ["rooms", "90", "kind", "民宿"],
  ])(
    "leaves the standing of a hotel with %s %s, given %s %s",
    async (column, cell, oldColumn, oldCell) => {
      await snapshot("2026-06", column, `H1,${SPOT},云杉,${cell}`);
      const { totals } = await snapshot("2024-01", oldColumn, `H1,${SPOT},云杉,${oldCell}`);
      expect(totals).toMatchObject({ changed: 0, unchanged: 1 });
    },
  );

  test("is earlier than a month that changed nothing, and keeps the source's present id", async () => {
    await snapshot("2024-01", "rooms", `H1,${SPOT},云杉,90`);
    expect((await snapshot("2026-06", "rooms", `H1,${SPOT},云杉,90`)).totals.unchanged).toBe(1);
    await snapshot("2025-01", "rooms", `H7,${SPOT},云杉,50`);
    await snapshot("2025-02", "rooms", `H7,${SPOT},云杉,60`);
    expect(await values("select rooms, hotel_ids.source_id from hotels, hotel_ids")).toEqual([
      [90, "H1"],
    ]);
    await snapshot("2026-06", "rooms", `H1,${SPOT},云杉,95`);
    expect(await values("select rooms from hotels")).toEqual([[95]]);
  });

  test("adds a hotel that only it has, and says so", async () => {
    await snapshot("2026-06", "rooms", `H1,${SPOT},云杉,90`);
    const { totals, notes } = await snapshot("2024-01", "rooms", `H2,${SPOT},望湖,50`);
    expect(totals.added).toBe(1);
    expect(notes.at(-1)?.en).toContain("later files lack them: 1");
  });
});

test("words for no brand are no brand or group, and end a stored one", async () => {
  const words = [
    "自营",
    "否",
    "无品牌",
    "非连锁酒店",
    "单体店",
    "自有品牌",
    "单体（非连锁）",
    "No",
    "自由岛",
  ];
  const give = (cells: (word: string) => string) =>
    take("hotels", [
      "name,lat,lng,brand,group",
      ...words.map((word, at) => `店${at},${SPOT},${cells(word)}`),
    ]);
  await give(() => "汉庭,华住");
  await give((word) => `${word},${word}`);
  expect(
    await values(
      "select brand, brand_group from hotels where coalesce(brand, brand_group) is not null",
    ),
  ).toEqual([["自由岛", "自由岛"]]);
});

describe("a later guests file", () => {
  const give = (dimension: string, cells: string) =>
    take("guests", [
      "hotel_id,year,dim,value,nights",
      ...cells.split(" ").map((cell) => `1,2025,${dimension},${cell}`),
    ]);
  async function start(dimension: string, cells: string) {
    await take("hotels", `id,name,lat,lng\n1,甲,${SPOT}`);
    expect((await give(dimension, cells)).outcome).toBe("taken");
  }

  test.each([
    ["channel", "携程,3000 美团,2000", "美团,2500", 5500],
    ["channel", "携程,3000 美团,2000", "Ctrip,3100 飞猪,400", 5500],
    ["channel", "携程,3000 美团,2000", "OTA,4800", 4800],
    ["channel", "ota,5000", "携程,3000 美团,2000", 5000],
    ["channel", "ota,5000", "OTA,0 美团,2000", 2000],
    ["channel", "OTA,0 美团,2000", "ota,5000", 5000],
    ["channel", "协议,5000", "协议客户,5200", 5200],
    ["purpose", "商务,3000 会议,500", "商务,3200", 3700],
    ["origin", "杭州,4000", "浙江省杭州市,4100", 4100],
    ["origin", "杭州市,4000", "330100,4100", 4100],
    ["origin", "苏州,4000", "苏州,4000 昆山,300", 4300],
  ])("%s: %s, then %s, is %i nights until taken back", async (dimension, first, second, nights) => {
    await start(dimension, first);
    const before = await everything();
    await give(dimension, second);
    expect(await values("select sum(nights)::int from guests group by value")).toEqual([[nights]]);
    await undo();
    expect(await everything()).toEqual(before);
  });

  test.each([
    ["channel", "ota,5000", "美团,2500", "may overlap"],
    ["channel", "协议,5000", "OTA,5000 美团,2500", "both OTA and its platforms"],
    ["purpose", "商务,3000 会议,500", "business,3500", "may overlap"],
    ["origin", "苏州,4000", "昆山,300", "may overlap"],
    ["origin", "香港,40", "港澳台,60", "may overlap"],
  ])("%s: %s, then %s, is refused", async (dimension, first, second, cause) => {
    await start(dimension, first);
    expect((await give(dimension, second)).faults[0].cause.en).toContain(cause);
  });
});
