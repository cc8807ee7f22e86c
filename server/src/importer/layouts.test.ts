import { readFile } from "node:fs/promises";
import { beforeEach, describe, expect, test } from "vitest";
import { useImports } from "../test/imports.ts";
import { across, down, workbook } from "../test/workbook.ts";
import { outlineFile } from "./inputs.ts";

const { take, rows, write, skippedPath } = useImports();

beforeEach(() => take("hotels", ["id,name,lng,lat,rooms", "1,云杉酒店,121.47,31.23,100"]));

const KEYS = [down("酒店ID"), down("月份")];
const twoRows = (upper, lower, figures) => [
  [...KEYS, ...upper],
  [null, null, ...lower],
  [1, "2024-01", ...figures],
];
const asCsv = (data) => data.map((row) => row.map((cell) => cell?.value ?? cell).join());
const results = () => rows("select sold, room_revenue from hotel_months order by month");
const RESULTS = [{ sold: 1200, room_revenue: 36_000_000 }];

describe.each([
  ["xlsx", workbook],
  ["CSV", asCsv],
])("a header of two rows in %s", (_, save) => {
  test.each(["经营数据", "本月实际"])("is read under %s", async (group) => {
    const data = twoRows([across(group), null], ["已售间夜", "客房收入"], [1200, 360_000]);
    expect((await take("hotel_months", await save(data))).faults).toEqual([]);
    expect(await results()).toEqual(RESULTS);
  });

  test("is refused under a heading that changes its figures, until a column is chosen", async () => {
    const file = await save(
      twoRows(
        [across("本月"), null, "本年累计"],
        ["间夜", "房费", "间夜数"],
        [1200, 360_000, 2500],
      ),
    );
    await expect(take("hotel_months", file)).rejects.toThrow('#5 is headed "本年累计 / 间夜数"');
    const { fields } = await outlineFile(await write(file), { table: "hotel_months" });
    expect(fields.find(({ name }) => name === "sold")?.column).toBeNull();
    await take("hotel_months", file, { columns: { sold: "#3" } });
    expect(await results()).toEqual(RESULTS);
  });

  test("leaves a file of skipped rows whose columns are read as its own were", async () => {
    const data = twoRows(
      [across("本月"), null, "本年累计"],
      ["间夜", "房费", "间夜数"],
      ["很多", 360_000, 2500],
    );
    const columns = { sold: "#3" };
    const sound = [1, "2024-02", 1200, 360_000, 3700];
    await take("hotel_months", await save([...data, sound]), { columns, skipBadRows: true });
    const mended = (await readFile(skippedPath(), "utf8")).replace("很多", "1200");
    await expect(take("hotel_months", mended)).rejects.toThrow('recognised as "Nights sold"');
    await take("hotel_months", mended, { columns });
    expect(await results()).toEqual([...RESULTS, ...RESULTS]);
  });

  test("is refused where one header is divided, even if bad rows are skipped", async () => {
    const file = await save(
      twoRows(
        [across("已售间夜"), null, across("客房收入"), null],
        ["去年同期", "本期", "去年同期", "本期"],
        [1000, 1200, 300_000, 360_000],
      ),
    );
    await expect(take("hotel_months", file, { skipBadRows: true })).rejects.toMatchObject({
      message: expect.stringContaining("--column"),
      wording: {
        en: expect.stringMatching(/已售间夜 \/ 本期\) could each be "Nights sold". Choose one.$/),
      },
    });
    await take("hotel_months", file, { columns: { sold: "#4", room_revenue: "#6" } });
    expect(await results()).toEqual(RESULTS);
  });

  test("takes no income for a cost", async () => {
    const data = twoRows([across("收入"), null], ["总收入", "其他"], [820_000, 9000]);
    await expect(take("costs", await save(data))).rejects.toThrow('"收入 / 其他"');
  });

  test("may have a known header as a group", async () => {
    const file = await save([
      [down("名称"), across("位置", 4), null, null, null, across("地址"), null],
      [null, "省", "区", "经度", "纬度", "城市", "详细地址"],
      ["望湖宾馆", "上海", "黄浦", 121.48, 31.24, "上海", "示例路1号"],
    ]);
    await take("hotels", file);
    expect(await rows("select address from hotels where lng = 121.48")).toEqual([
      { address: "示例路1号" },
    ]);
  });

  test.each([
    [
      [across("金额（万元）"), null],
      ["营业收入", "租金"],
    ],
    [
      ["营业收入", "租金"],
      ["万元", "万元"],
    ],
  ])("is refused with 万 outside the header cell: %j", async (upper, lower) => {
    const file = await save(twoRows(upper, lower, [820, 180]));
    await expect(take("costs", file)).rejects.toThrow('says "万元"');
  });
});

test("details of the export, right above the header, are no headings", async () => {
  const file = ["酒店,云杉,导出人,张三", "酒店ID,月份,已售间夜,客房收入", "1,2024-01,1200,360000"];
  await take("hotel_months", file);
  expect(await results()).toEqual(RESULTS);
});

describe("units", () => {
  const CENSUS = ["年份,区县代码,常住人口", "2020,310101,662030"];

  test.each([
    [["计量单位（万人）", ...CENSUS]],
    [["各区一览（人口单位为万）", ...CENSUS]],
    [[...CENSUS, "注：单位为万人"]],
    [[...CENSUS, "人口以万人计"]],
  ])("万 in a title or footnote is refused: %j", (file) =>
    expect(take("population", file, { skipBadRows: true })).rejects.toThrow("put the unit in each"),
  );

  test.each([
    "注：以万达广场（万豪酒店）和万人体育馆为中心",
    "注：全市共 2487 万人，其中外来人口一千万人",
    "注：产值单位为万元",
  ])("%s gives no unit for a head count", async (note) => {
    expect((await take("population", [note, ...CENSUS, note])).outcome).toBe("taken");
  });

  test.each(["能耗(度)", "人工(人)", "租金(元/平方米)"])("%s is not yuan", async (header) => {
    const file = [`酒店ID,月份,营业收入,${header}`, "1,2024-01,820000,60000"];
    await expect(take("costs", file)).rejects.toThrow(`the unit of "${header}" doesn't fit`);
  });

  test("a column whose unit fits is preferred, and 分 is fen only for money", async () => {
    await take("costs", ["酒店ID,月份,营收,能耗(度),水电费(分)", "1,2024-01,820000,60000,4500000"]);
    expect(await rows("select energy from costs")).toEqual([{ energy: 4_500_000 }]);
    await take("hotels", ["name,lng,lat,score(分)", "云杉酒店,121.47,31.23,4.5"]);
    expect(await rows("select rating from hotels")).toEqual([{ rating: 4.5 }]);
  });
});

describe("totals and footers", () => {
  test("are passed over, also under a merged id", async () => {
    const book = await workbook([
      ["酒店ID", "月份", "已售间夜", "客房收入"],
      [down(1), "2024-01", 1200, 360_000],
      [null, "小计", 1200, 360_000],
      ["上海区合计", "2024-01", 1200, 360_000],
      ["合 计", null, 1200, 360_000],
      ["制表人：张三", null, "审核：李四"],
    ]);
    expect((await take("hotel_months", book)).faults).toEqual([]);
    expect(await results()).toEqual(RESULTS);
    const guests = ["酒店ID,年份,维度,取值,间夜数", "1,2024,渠道,携程,900", "1,2024,渠道,小计,900"];
    expect((await take("guests", guests)).outcome).toBe("taken");
  });

  test("never hide a real hotel's faulty row", async () => {
    const { faults } = await take("hotels", [
      "name,lng,lat,price",
      "Total,121.47,31.23,面议",
      "新区合计,31.23,121.47,300",
      "百合计,,,300",
      "合计大酒店,,,300",
      "上海区合计,,,900",
    ]);
    expect(faults.map(({ row }) => row)).toEqual([2, 3, 4, 5]);
    const months = ["酒店ID,名称,月份,挂牌价", "1,百合计,2024-13,300"];
    expect((await take("hotel_months", months)).badRows).toBe(1);
  });
});
