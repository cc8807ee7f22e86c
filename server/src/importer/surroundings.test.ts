import { describe, expect, test } from "vitest";
import { sumBy } from "../statistics.ts";
import { useImports } from "../test/imports.ts";
import { loadCompanies, loadPeople } from "../market/snapshot/load-surroundings.ts";
import { undoImport } from "../market/store/undo.ts";

const { take, rows, everything, server } = useImports();

const SHANGHAI = "310000";
/** This many metres north of People's Square. */
const north = (metres: number) => `${31.23 + metres / 111_195},121.47`;
const undo = () => undoImport(server().db, {});

test("places are the same by kind, name and 200 m", async () => {
  const { totals } = await take("places", [
    "name,kind,lat,lng",
    `南站,地铁站,${north(0)}`,
    `南站,metro,${north(150)}`,
    `南站,火车站,${north(0)}`,
    `南站,metro,${north(400)}`,
  ]);
  expect(totals).toMatchObject({ added: 3, merged: 1 });
});

test("population takes cells and districts, a code with no polygon too, and is as fresh as its year", async () => {
  const lines = [
    "year,district_code,lat,lng,residents",
    "2020,310101,,,10000",
    "2020,330171,,,20000",
    `2020,,${north(0)},30000`,
    "2020,330100,,,90000",
  ];
  const { faults } = await take("population", lines, { skipBadRows: true, source: "Census" });
  expect(faults).toMatchObject([{ value: "330100" }]);
  expect(
    (await rows("select city_code from population order by residents")).map(Object.values).flat(),
  ).toEqual(["310000", "330100", "310000"]);
  const { cities } = await server().services.market.view();
  expect(cities.get("330100")?.sources).toEqual([
    { table: "population", source: "Census", asOf: "2020-12" },
  ]);
});

describe("population cells", () => {
  /** A square of cells, each with `people`. `step` and `shift` are in degrees. */
  function grid(
    year: number,
    people: number,
    { side = 5, step = 0.01, shift = 0, count = "residents" } = {},
  ) {
    const along = Array.from({ length: side }, (_, at) => shift + at * step);
    const lines = along.flatMap((north) =>
      along.map((east) => `${year},${31.18 + north},${121.4 + east},${people}`),
    );
    return take("population", [`year,lat,lng,${count}`, ...lines]);
  }
  const cells = async () => (await loadPeople(server().db, SHANGHAI)).cells.items;
  const residents = async () => sumBy(await cells(), (cell) => cell.residents ?? 0);

  test("with centres 3 m apart are one cell, in a later import and in the same file", async () => {
    await grid(2025, 20_000);
    const before = await everything();
    expect((await grid(2025, 21_000, { shift: 0.00003 })).totals).toMatchObject({
      added: 0,
      changed: 25,
    });
    expect(await residents()).toBe(525_000);
    await undo();
    expect(await everything()).toEqual(before);
    const twice = ["year,lat,lng,residents", "2024,31.2,121.4,50", "2024,31.20003,121.4,50"];
    expect((await take("population", twice)).totals).toMatchObject({ added: 1, merged: 1 });
  });

  test("find last year's residents 3 m away, but not in a cell of another size", async () => {
    await grid(2024, 100, { side: 15, step: 0.002 });
    await grid(2025, 2500, { side: 3, shift: 0.004 });
    expect((await cells()).map((cell) => cell.residentsYearBefore)).toEqual(Array(9).fill(null));
    await grid(2026, 2600, { side: 3, shift: 0.00403 });
    expect((await cells()).map((cell) => cell.residentsYearBefore)).toEqual(Array(9).fill(2500));
  });

  test.each([
    ["one cell", 1100, { side: 1, shift: 0.02 }, 24_000 + 1100],
    ["one shifted cell", 1100, { side: 1, shift: 0.023 }, 24_000 + 1100],
    ["a shifted part", 1100, { side: 2, shift: 0.003 }, 21_000 + 4400],
    ["a grid shifted by half a cell", 1100, { shift: 0.005 }, 27_500],
    ["a finer part", 70, { side: 8, step: 0.0025, shift: -0.00375 }, 21_000 + 4480],
  ])("of a newer year replace only those that they lie on: %s", async (_, people, shape, total) => {
    await grid(2025, 1000);
    await grid(2026, people, shape);
    expect(await residents()).toBe(total);
  });

  test("scattered over a fine grid replace none between them", async () => {
    await grid(2025, 100, { step: 0.002 });
    await grid(2026, 110, { side: 2, step: 0.008 });
    expect(await residents()).toBe(2100 + 440);
  });

  test("of one year may lie beside stored ones, or add another count, but not count people again", async () => {
    await grid(2025, 1000);
    expect((await grid(2025, 1000, { shift: 0.003 })).faults[0].cause.en).toContain("count twice");
    expect((await grid(2025, 1000, { shift: 0.05 })).totals.added).toBe(25);
    expect((await grid(2025, 1000, { shift: 0.003, count: "workers" })).totals.added).toBe(25);
  });
});

describe("companies that no longer trade", () => {
  const registry = (...lines: string[]) =>
    take("companies", ["企业名称,登记状态,纬度,经度", ...lines]);
  const at = (firm: string) => `${firm},31.23,121.47`;

  test("are not added, and stored ones go until the import is taken back", async () => {
    await registry(...["甲,存续", "乙,存续", "丙,存续"].map(at));
    const before = await everything();
    const firms = ["甲,注销", "乙,存续", "丙,注销", "丙,在业", "丁,责令关闭", "戊,吊销，未注销"];
    const { totals, notes } = await registry(...firms.map(at), "己,注销,,");
    expect(totals).toMatchObject({ added: 0, changed: 1 });
    expect(notes[0].en).toContain("1 removed, and 3 not added");
    expect(await rows("select name from companies order by id")).toEqual([
      { name: "乙" },
      { name: "丙" },
    ]);
    expect((await loadCompanies(server().db, SHANGHAI)).index.size).toBe(2);
    await undo();
    expect(await everything()).toEqual(before);
  });

  test("need a position if one of their name is stored, and may be a whole file", async () => {
    await registry(at("甲,存续"));
    expect((await registry("甲,注销,,")).faults[0].cause.en).toBe("is empty");
    expect((await registry(at("甲,注销"))).outcome).toBe("taken");
    expect(await rows("select name from companies")).toEqual([]);
  });
});

describe("figures in 万 need their unit", () => {
  test("a district's residents", async () => {
    const lines = ["2020,310101,66.2", "2020,310115,568"];
    const { faults } = await take("population", [
      "年份,区县代码,常住人口",
      ...lines,
      "2020,460303,145",
      "2020,540173,632",
    ]);
    expect(faults.map(({ value }) => value)).toEqual(["66.2", "568"]);
    expect(faults[0].cause.en).toContain("(万人)");
    expect(
      (await take("population", ["年份,区县代码,常住人口(万人)", ...lines])).totals.added,
    ).toBe(2);
  });

  test("a building's area", async () => {
    const file = (header: string, ...cells: string[]) =>
      take("places", [
        `名称,纬度,经度,类型,${header}`,
        ...cells.map((cell) => `甲,31.23,121.47,${cell}`),
      ]);
    const { faults } = await file("规模", "商场,12", "医院,12", "写字楼,12万");
    expect(faults).toMatchObject([
      { row: 2, cause: { en: expect.stringContaining("(万平方米)") } },
    ]);
    await file("规模(万平方米)", "商场,12");
    expect(await rows("select size from places")).toEqual([{ size: 120_000 }]);
  });
});
