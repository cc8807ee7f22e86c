import { expect, test } from "vitest";
import writeXlsx from "write-excel-file/node";
import { useImports } from "../../test/imports.ts";

const { take, rows } = useImports();

const down = (value, rowSpan = 2) => ({ value, rowSpan });
const workbook = (sheets) => writeXlsx(sheets).toBuffer();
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
