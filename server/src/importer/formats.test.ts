import { readFile, truncate } from "node:fs/promises";
import { toGcj02 } from "@hotel-invest/common";
import { MARKET_TABLES } from "@hotel-invest/common/market";
import iconv from "iconv-lite";
import { describe, expect, test } from "vitest";
import { useImports } from "../test/imports.ts";
import { workbook } from "../test/workbook.ts";
import { importTemplate } from "./templates.ts";

const { take, rows, write, skippedPath } = useImports();

const CLEAN = [
  ["id", "name", "lng", "lat", "list_price", "rooms", "tier", "opened"],
  ["1", "云杉酒店", "121.4737", "31.2304", "1280", "120", "luxury", "2026-03"],
  ["2", "望湖宾馆", "121.48", "31.24", "328", "", "economy", ""],
];
const EXPECTED = [
  {
    source_id: "1",
    name: "云杉酒店",
    lng: 121.4737,
    lat: 31.2304,
    list_price: 128_000,
    rooms: 120,
    tier: "luxury",
    opened: 2026 * 12 + 2,
  },
  {
    source_id: "2",
    name: "望湖宾馆",
    lng: 121.48,
    lat: 31.24,
    list_price: 32_800,
    rooms: null,
    tier: "economy",
    opened: null,
  },
];
const stored = () => rows(`select ${Object.keys(EXPECTED[0]).join()} from hotels order by id`);
const joined = (separator = ",", lineEnd = "\n") =>
  CLEAN.map((cells) => cells.join(separator)).join(lineEnd);

describe("the same table, saved another way", () => {
  test.each(
    Object.entries({
      "UTF-8 with a mark and CRLF": () => `\ufeff${joined(",", "\r\n")}\r\n`,
      GBK: () => iconv.encode(joined(), "gbk"),
      "Excel's Unicode text": () =>
        iconv.encode(joined("\t", "\r\n"), "utf16-le", { addBOM: true }),
      "big-endian UTF-16": () => iconv.encode(joined(), "utf16-be", { addBOM: true }),
      semicolons: () => `sep=;\n${joined(";")}`,
      "bars and CR": () => joined("|", "\r"),
      "a title, gaps, the header again and totals": () =>
        [
          '"酒店\r\n清单"',
          "导出时间,2026-03-01",
          "",
          CLEAN[0],
          CLEAN[1],
          ",,,",
          CLEAN[0],
          CLEAN[2],
          "合计,,,,1608",
        ].join("\r\n"),
      "Chinese headers and typed values": () => [
        "酒店编号, 酒店名称 ,经纬度,价格（元）,房间数,星级,开业时间,备注",
        '1.0,云杉酒店,"121.4737,31.2304","¥1,280",１２０间,五钻,2026年3月,"两行\n备注"',
        '2, 望湖宾馆 ,"121.48,31.24",328元起,[],经济型,暂无,',
      ],
      "xlsx with a title, numbers, a date and a sheet of notes": () =>
        workbook([
          { sheet: "说明", data: [["仅供内部使用"]] },
          {
            sheet: "酒店",
            data: [
              ["清单"],
              CLEAN[0].map((header) => header.toUpperCase()),
              [
                1,
                "云杉酒店",
                121.4737,
                31.2304,
                1280,
                120,
                5,
                { value: new Date("2026-03-01"), format: "yyyy/m/d" },
              ],
              [2, "望湖宾馆", 121.48, 31.24, 328, null, "经济型"],
            ],
          },
        ]),
    }),
  )("%s", async (_, content) => {
    expect(await take("hotels", await content())).toMatchObject({ outcome: "taken", faults: [] });
    expect(await stored()).toEqual(EXPECTED);
  });
});

test("figures that can't be what they seem are refused, not shrunk", async () => {
  await take("hotels", joined());
  const costs = ["hotel_id,month,revenue,rent", "1,2026-03,800000,0.25", "2,2026-03,80,20"];
  const { faults } = await take("costs", [...costs, "注：未经审计"]);
  expect(faults.map(({ column }) => column)).toEqual(["rent", "revenue"]);
  await expect(take("costs", ["成本表（单位：万元）", ...costs])).rejects.toThrow("单位：万元");
  const firms = ["单位：万达", "name,lng,lat,登记状态", "甲,121.4,31.2,存续", "乙,121.4,31.2,注销"];
  expect(await take("companies", firms)).toMatchObject({ faults: [], totals: { added: 1 } });
});

test("a known id that makes a new hotel is pointed out", async () => {
  await take("hotels", joined());
  const { notes } = await take("hotels", ["id,name,lng,lat", "1,临江饭店,121.48,31.2304"]);
  expect(notes.at(-1)?.en).toContain("already gave their ids (such as 1)");
});

test("columns chosen by number never make a row of data the header", async () => {
  const file = [",店,x度,y度,a,b", "0,云杉,121.4,31.2,9,9", "1,望湖,121.5,31.2,2,3"];
  const summary = await take("hotels", file, { columns: { name: "#2", lng: "#3", lat: "#4" } });
  expect(summary.totals.added).toBe(2);
  expect(summary.notes.map(({ en }) => en)).toEqual([expect.stringContaining("has a price")]);
});

test("field case Import: a GBK file of two lines is the same as in UTF-8", async () => {
  for (const name of ["汉庭", "如家酒店", "速8", "喆啡"]) {
    await take("hotels", iconv.encode(`name,lat,lng\n${name},31.2,121.4`, "gbk"));
    expect(await rows("select name from hotels order by id desc limit 1")).toEqual([{ name }]);
  }
});

test("GBK that first shows far down a file is still read as GBK", async () => {
  const filler = `A,31.2,121.4,${"x".repeat(1000)}\n`.repeat(80);
  await take("hotels", iconv.encode(`name,lat,lng,note\n${filler}云杉酒店,31.3,121.4`, "gbk"));
  expect(await rows("select name from hotels order by id")).toEqual([
    { name: "A" },
    { name: "云杉酒店" },
  ]);
});

test.each(["wgs84", "bd09"] as const)("%s is stored as GCJ-02", async (datum) => {
  await take("hotels", joined(), { datum });
  const { lat, lng } = toGcj02({ lat: 31.2304, lng: 121.4737 }, datum);
  expect((await stored())[0]).toMatchObject({
    lat: expect.closeTo(lat, 5),
    lng: expect.closeTo(lng, 5),
  });
});

describe("a file that can't be read is refused with its cause", () => {
  test.each([
    ["no datum", joined(), { datum: undefined }, /GCJ-02 for Amap.*BD-09 for Baidu.*--datum gcj02/],
    [
      "no name column",
      "x1,lat,lng\nA,31,121",
      {},
      /recognised as "Name".*x1, lat, lng.*--column name=/,
    ],
    ["a header twice", "name,lat,lng,价格,价格\nA,31,121,1,2", {}, /#4, #5.*list_price=#NUMBER/],
    ["an unknown field", joined(), { columns: { cost: "rooms" } }, /no field "cost"/],
    ["an unknown header", joined(), { columns: { rooms: "beds" } }, /no column "beds"/],
    [
      "an open quotation mark",
      'name,lat,lng\nA,31,121\n"B,31,121\nC,31,121',
      {},
      /row 3 opens a quotation/,
    ],
    [
      "a quotation mark that swallows rows",
      'name,lat,lng,note\nA,31,121,"x\nB,31,121,y\nC,31,121,z"',
      {},
      /row 2 opens a quotation/,
    ],
    ["a row of commas", `name,lat,lng\n${",".repeat(48e6)}`, {}, /row 2 is longer than 1 MB/],
    ["a first row of commas", ",".repeat(2e6), {}, /row 1 is longer than 1 MB/],
    ["a huge cell", `name,lat,lng\n${"a".repeat(1.1e6)},31,121`, {}, /row 2 is longer than 1 MB/],
    ["deep GeoJSON", `{"features":${"[".repeat(1e5)}${"]".repeat(1e5)}}`, {}, /nested too deeply/],
    ["a dense outline", `{"coordinates":[[${"[121,31],".repeat(6e5)}`, {}, /one outline 500,000/],
    ["no rows", "name,lat,lng\n\n", {}, /no rows below the header/],
    ["nothing", "", {}, /empty/],
    [
      "an old xls",
      Buffer.from(`d0cf11e0a1b11ae1${"00".repeat(500)}`, "hex"),
      {},
      /save it as xlsx or CSV/,
    ],
    ["a web page with no table", "<html><p>请先登录</p>", {}, /save it as xlsx or CSV/],
    ["a broken xlsx", Buffer.from("PK\x03\x04broken"), {}, /save it as xlsx or CSV/],
  ])("%s", (_, content, options, message) =>
    expect(take("hotels", content, options)).rejects.toThrow(message),
  );

  test("two sheets that fit, until one is chosen", async () => {
    const book = await workbook([
      { sheet: "一月", data: CLEAN },
      { sheet: "二月", data: CLEAN.slice(0, 2) },
    ]);
    await expect(take("hotels", book)).rejects.toThrow("一月, 二月");
    expect((await take("hotels", book, { sheet: "二月" })).totals.added).toBe(1);
    expect((await take("hotels", book, { sheet: "一月" })).totals).toMatchObject({
      added: 1,
      unchanged: 1,
    });
  });

  test("a file past the limits", async () => {
    const file = await write(joined());
    await truncate(file.path, 2 ** 30 + 1);
    await expect(take("hotels", "", { files: [file] })).rejects.toThrow("may be 1 GB");
    const tall = await workbook([...CLEAN, ...Array(200_000).fill([]), CLEAN[1]]);
    await expect(take("hotels", tall)).rejects.toThrow("Save it as CSV");
  });
});

describe("bad rows", () => {
  const FILE = [
    "name,lat,lng,价格",
    "好店,31.23,121.47,300",
    "",
    "颠倒,121.47,31.23,300",
    "东京,35.68,139.69,300",
    "=cmd(),31.24,121.47,-5",
    "香港,22.30,114.17,300",
    "逗号,31.25,121.47,1,280",
    ",31.26,121.47,面议",
  ];

  test("are named together, and nothing is taken", async () => {
    const { outcome, faults } = await take("hotels", FILE);
    expect(outcome).toBe("faulty");
    expect(faults.map(({ row, column, value, cause }) => [row, column, value, cause.en])).toEqual([
      [4, "lng, lat", "31.23, 121.47", "has latitude and longitude swapped"],
      [5, "lng, lat", "139.69, 35.68", expect.stringContaining("outside mainland China")],
      [6, "价格", "-5", "is negative"],
      [7, "lng, lat", "114.17, 22.30", expect.stringContaining("outside mainland China")],
      [8, "", "", expect.stringContaining("more cells than the header")],
      [9, "name", "", "is empty"],
      [9, "价格", "面议", "is not a number"],
    ]);
    expect(await stored()).toEqual([]);
  });

  test("are listed up to 50", async () => {
    const { faults } = await take("hotels", ["name,lat,lng", ...Array(500).fill("A,0,0")]);
    expect(faults.map(({ row }) => row)).toEqual(Array.from({ length: 50 }, (_, n) => n + 2));
  });

  test("can be skipped, into a file that keeps text as text and imports once mended", async () => {
    expect(await take("hotels", FILE, { skipBadRows: true })).toMatchObject({
      badRows: 6,
      totals: { added: 1 },
    });
    const skipped = await readFile(skippedPath(), "utf8");
    expect(skipped).toContain("\n'=cmd(),31.24,121.47,'-5,data.csv:6 ");
    await take("hotels", skipped.replace("'-5", "500"), { skipBadRows: true });
    expect(await stored()).toMatchObject([
      { name: "好店" },
      { name: "=cmd()", list_price: 50_000 },
    ]);
  });
});

test.each(["zh", "en"] as const)(
  "every template in %s imports as it is, with no column ignored",
  async (language) => {
    for (const table of MARKET_TABLES) {
      expect(await take(table, importTemplate(table, language).text)).toMatchObject({
        outcome: "taken",
        totals: { added: 1 },
        files: [{ ignored: [] }],
      });
    }
  },
);
