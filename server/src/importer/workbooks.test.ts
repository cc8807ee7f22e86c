import { utils, write as save } from "@e965/xlsx";
import { toMonth } from "@hotel-invest/common";
import { describe, expect, test } from "vitest";
import { useImports } from "../test/imports.ts";
import { across, down, formula, workbook } from "../test/workbook.ts";
import { outlineFile } from "./inputs.ts";

const { take, rows, write } = useImports();

const HEADER = ["name", "lng", "lat", "rooms"];
const hotel = (name, rooms, ...rest) => [name, 121.47, 31.23, rooms, ...rest];
const faultsOf = ({ faults }) =>
  faults.map(({ row, value, cause }) => `${row} ${value} ${cause.en}`);
const stored = (columns: string) => rows(`select ${columns} from hotels order by lng`);

test("a merged cell counts for each of its rows, on its own sheet alone", async () => {
  const book = await workbook([
    { sheet: "说明", data: [[down("仅供内部使用", 4)], [null], [null], [null, "备注"]] },
    {
      sheet: "酒店",
      data: [
        ["品牌", "名称", "经度", "纬度", "价格", "营业状态"],
        [down("全季"), "一号店", 121.47, 31.23, down(400, 3), null],
        [null, "二号店", 121.48, 31.23, null, down("已停业")],
        [null, "三号店", 121.49, 31.23, null, null],
      ],
    },
  ]);
  await take("hotels", book);
  expect(await stored("brand, list_price, status")).toEqual([
    { brand: "全季", list_price: 40_000, status: null },
    { brand: "全季", list_price: 40_000, status: "closed" },
    { brand: null, list_price: 40_000, status: "closed" },
  ]);
});

test("a hotel's id may be merged over its months, but not their revenue", async () => {
  await take("hotels", ["id,name,lng,lat,rooms", "1,云杉酒店,121.47,31.23,100"]);
  const months = (first, second) =>
    workbook([
      ["hotel_id", "month", "sold", "客房收入"],
      [down(1), "2024-01", 400, first],
      [null, "2024-02", 500, second],
    ]);
  await expect(take("hotel_months", await months(down(90_000), null))).rejects.toThrow(
    '"客房收入" has a merged cell at row 2',
  );
  await take("hotel_months", await months(40_000, 50_000));
  expect(await rows("select sold from hotel_months order by month")).toEqual([
    { sold: 400 },
    { sold: 500 },
  ]);
});

test("a header in two rows, and hotels that are two rows tall, are read once", async () => {
  const book = await workbook([
    [down("名称"), { value: "位置", columnSpan: 2 }, null, down("客房数")],
    [null, "经度", "纬度", null],
    ["一号店", 121.47, 31.23, 80].map((value) => down(value)),
    [null, null, null, null],
    ["二号店", 121.48, 31.23, 90],
  ]);
  expect((await take("hotels", book)).totals).toMatchObject({ added: 2, merged: 0 });
  expect(await stored("rooms")).toEqual([{ rooms: 80 }, { rooms: 90 }]);
});

test("every merged cell of a long sheet is found", async () => {
  const pairs = Array.from({ length: 4000 }, (_, at) => [
    [`甲${at}`, 121.4, 31.2, down("全季")],
    [`乙${at}`, 121.4, 31.2, null],
  ]);
  await take("hotels", await workbook([["name", "lng", "lat", "brand"], ...pairs.flat()]));
  expect(await rows("select brand, count(*) from hotels group by 1")).toEqual([
    { brand: "全季", count: 8000 },
  ]);
});

test("a sum merged across two columns that are read is refused", async () => {
  await take("hotels", ["id,name,lng,lat", "1,云杉酒店,121.47,31.23"]);
  const costs = (last) =>
    workbook([
      ["hotel_id", "month", "revenue", "能耗", last],
      [1, "2024-01", 820_000, across(97_000), null],
      [across("注：未经审计", 5), null, null, null, null],
    ]);
  await expect(take("costs", await costs("物耗"))).rejects.toThrow('"能耗" has a merged cell');
  expect((await take("costs", await costs("备注"))).outcome).toBe("taken");
});

describe("formulas", () => {
  test("an error or a missing result is a fault, even in the last row and column", async () => {
    const book = await workbook([
      HEADER,
      hotel("甲", formula("#DIV/0!", "e")),
      hotel(formula("#REF!", "e"), 80),
      hotel("丙", formula()),
      [formula()],
    ]);
    expect(faultsOf(await take("hotels", book))).toEqual([
      expect.stringMatching(/^2 #DIV.0! is a formula's error/),
      expect.stringMatching(/^3 #REF! is a formula's error/),
      expect.stringMatching(/^4 .* no saved result/),
      expect.stringMatching(/^5 .* no saved result/),
    ]);
  });

  test("a 0 that stands in for a result is a fault", async () => {
    const book = await workbook([HEADER, hotel("甲", formula("0"))], { awaitsCalculation: true });
    expect(faultsOf(await take("hotels", book))).toEqual([expect.stringContaining("no saved")]);
  });

  test("results are read, #N/A and empty text are nothing, and unused columns don't count", async () => {
    const book = await workbook([
      [...HEADER, "出租率"],
      hotel("甲", formula("80"), formula("#DIV/0!", "e")),
      hotel("乙", formula("#N/A", "e"), formula()),
      hotel("丙", formula("", "str")),
      [null, null, null, null, formula("#DIV/0!", "e")],
    ]);
    expect((await take("hotels", book)).faults).toEqual([]);
    expect(await rows("select rooms from hotels order by id")).toEqual([
      { rooms: 80 },
      { rooms: null },
      { rooms: null },
    ]);
  });
});

test.each([
  ["规模", 12, '0.0"万"'],
  ["规模", 12, 'General"万㎡"'],
  ["规模(万平方米)", 12, '0.0"万"'],
  ["规模", 120_000, '0\\.0,"万"'],
  ["规模", 120_000, '0"."0000"万"'],
  ["规模", 120_000, '[>=10000]0!.0,"万";0'],
  ["规模(万平方米)", 120_000, "0\\.0,"],
  ["规模", 120_000, "#,##0"],
])("under %s, %d in the format %s is 120,000", async (header, value, format) => {
  const book = await workbook([
    ["名称", "类型", "经度", "纬度", header],
    ["甲商场", "商场", 121.47, 31.23, { value, format }],
  ]);
  await take("places", book);
  expect(await rows("select size from places")).toEqual([{ size: 120_000 }]);
});

test("a numeric id of more than 15 digits has lost some", async () => {
  const book = await workbook([
    [...HEADER, "id"],
    hotel("甲", 80, 1.23456789012346e18),
    hotel("乙", 80, 123_456_789_012_340),
  ]);
  expect(faultsOf(await take("hotels", book))).toEqual([expect.stringMatching(/^2 .*lost digits/)]);
});

describe("sheets", () => {
  const sheet = (name, hidden = false) => ({
    sheet: name,
    hidden,
    data: [HEADER, hotel(name, 80)],
  });
  const notes = { sheet: "说明", data: [["仅供内部使用"]] };

  test("a hidden one is read only by name", async () => {
    const unfit = { sheet: "新", data: [["门店", "东经", "北纬"]] };
    const book = await workbook([sheet("旧", true), unfit]);
    await expect(take("hotels", book)).rejects.toThrow('no column of sheet "新"');
    expect((await take("hotels", book, { sheet: "旧" })).totals.added).toBe(1);
    await take("hotels", await workbook([sheet("更旧", true), sheet("现用")]));
    expect(await rows("select name from hotels order by id")).toEqual([
      { name: "旧" },
      { name: "现用" },
    ]);
  });

  test("the summary names the one that is read, and all that are not", async () => {
    const book = await workbook([sheet("1月"), sheet("2月"), notes, sheet("旧", true)]);
    const columns = { name: "#1", lng: "#2", lat: "#3" };
    const [{ en }] = (await take("hotels", book, { sheet: "1月", columns })).notes;
    expect(en).toMatch(/"1月" is read.*own import: 2月\. Sheets not read: 说明\. Hidden.*: 旧\.$/);
  });

  test("an outline chooses none where several hold the table", async () => {
    const chosen = async (...sheets) =>
      (await outlineFile(await write(await workbook(sheets)), { table: "hotels" })).sheet;
    expect(await chosen(sheet("1月"), sheet("2月"))).toBeNull();
    expect(await chosen(notes, sheet("旧", true), sheet("2月"))).toBe("2月");
  });
});

test("an .xls file keeps its merges, dates, units and hidden sheets", async () => {
  const sheet = utils.aoa_to_sheet([
    [...HEADER, "品牌", "开业时间", "价格"],
    hotel(
      "甲",
      80,
      "全季",
      { t: "n", v: 43_586, z: 'yyyy"年"m"月"' },
      { t: "n", v: 0.12, z: '0.00"万"' },
    ),
    ["乙", 121.48, 31.23, 90],
  ]);
  sheet["!merges"] = [utils.decode_range("E2:E3")];
  const book = utils.book_new(utils.aoa_to_sheet([HEADER, hotel("旧", 1)]), "旧");
  utils.book_append_sheet(book, sheet, "新");
  utils.book_set_sheet_visibility(book, 0, 1);
  await take("hotels", save(book, { type: "buffer", bookType: "xls" }));
  expect(await stored("name, brand, opened, list_price")).toEqual([
    { name: "甲", brand: "全季", opened: toMonth(2019, 5), list_price: 120_000 },
    { name: "乙", brand: "全季", opened: null, list_price: null },
  ]);
});

test("a web page's table, which hotel systems save as .xls, is read", async () => {
  const lines = [HEADER, hotel("云杉酒店", 80)].map(
    (row) => `<tr><td>${row.join("</td><td>")}</td></tr>`,
  );
  await take("hotels", `<html><body><table>${lines.join("")}</table></body></html>`);
  expect(await stored("name, rooms")).toEqual([{ name: "云杉酒店", rooms: 80 }]);
});
