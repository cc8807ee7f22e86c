import { monthText } from "@hotel-invest/common";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { TABLE_SPECS } from "../tables/index.ts";
import { cleanCell, identifier, Fault } from "./cell.ts";
import { eventMonth, reportMonth } from "./dates.ts";
import { amount, coordinatePair, count, degrees, feeShare, price, rating } from "./numbers.ts";
import { tier } from "./words.ts";

const SEEDED = { seed: 20270106, numRuns: 300 };
const fullWidth = (text: string) =>
  text.replace(/[!-~]/g, (c) => String.fromCharCode(c.charCodeAt(0) + 0xfee0));
const causeOf = (result: unknown) => (result instanceof Fault ? result.cause.en : result);

describe("numbers", () => {
  test.each([
    ["¥1,280", 128_000],
    ["328元起", 32_800],
    ["￥３２８．５", 32_850],
    ["19.99", 1999],
    ["1.2万", 1_200_000],
    ["RMB 300/晚", 30_000],
    ["3.28e2", 32_800],
    ["0", null],
  ])("the price %s", (cell, cents) => expect(price(cell, 0)).toBe(cents));

  test.each([
    ["-5", "negative"],
    ["$120", "not a number"],
    ["300-400", "not a number"],
    ["1.2.3", "not a number"],
    ["12,5", "decimal comma"],
    ["1.280", "thousands point"],
    ["元", "not a number"],
    ["9e99", "more than"],
  ])("the price %s is refused", (cell, cause) => expect(causeOf(price(cell, 0))).toContain(cause));

  test("a unit in the cell wins over one in the header", () => {
    expect([amount("72.5", 4), amount("72.5万", 4)]).toEqual([72_500_000, 72_500_000]);
  });

  test.each(["7%", "7％", "7", "0.07"])("a fee of %s is seven in a hundred", (cell) => {
    expect(feeShare(cell, 0)).toBe(0.07);
  });

  test("counts are whole, and ratings at most 5", () => {
    expect([count(2000)("1,200间", 0), count(2000)("12.0", 0), rating("4.7分", 0)]).toEqual([
      1200, 12, 4.7,
    ]);
    expect([count(2000)("12.5", 0), rating("9.2", 0)].map(causeOf)).toEqual([
      "is not a whole number",
      "is more than 5",
    ]);
  });

  test("coordinates", () => {
    expect(degrees("31°13′48″N", 0)).toBeCloseTo(31.23, 9);
    for (const cell of [
      "121.47,31.23",
      "121.47，31.23",
      "[121.47, 31.23]",
      "POINT(121.47 31.23)",
    ]) {
      expect(coordinatePair("lng")(cell, 0)).toEqual({ lng: 121.47, lat: 31.23 });
    }
  });

  test("any amount reads back exactly, however it is dressed", () => {
    const dress = fc.record({
      sign: fc.constantFrom("", "¥", "￥", "CNY "),
      unit: fc.constantFrom("", "元", "元起", " 元/晚"),
      grouped: fc.boolean(),
      wide: fc.boolean(),
    });
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 1e12 }),
        dress,
        (cents, { sign, unit, grouped, wide }) => {
          const yuan = Math.floor(cents / 100).toLocaleString("en", { useGrouping: grouped });
          const numeral = `${yuan}.${String(cents % 100).padStart(2, "0")}`;
          expect(
            amount(cleanCell(` ${sign}${wide ? fullWidth(numeral) : numeral}${unit}\t`), 0),
          ).toBe(cents);
        },
      ),
      SEEDED,
    );
  });
});

describe("months", () => {
  test("any day gives its month, in every spelling", () => {
    fc.assert(
      fc.property(fc.integer({ min: 25_569, max: 46_000 }), (serial) => {
        const date = new Date((serial - 25_569) * 86_400_000);
        const iso = date.toISOString().slice(0, 10);
        const [y, m, d] = iso.split("-").map(Number);
        const name = date.toLocaleString("en", { month: "short", timeZone: "UTC" });
        const spellings = [
          iso,
          iso.slice(0, 7),
          `${y}/${m}/${d} 23:59`,
          `${y}年${m}月`,
          `${y}年${m}月${d}日`,
          iso.replaceAll("-", ""),
          `${serial}`,
          `${serial}.99`,
          `${name}-${iso.slice(2, 4)}`,
          `${d} ${name} ${y}`,
          fullWidth(iso),
        ];
        expect(spellings.map((cell) => monthText(reportMonth(cell, 0) as number))).toEqual(
          spellings.map(() => iso.slice(0, 7)),
        );
      }),
      SEEDED,
    );
  });

  test("an instant counts in China's month, and a bare opening year as its middle", () => {
    expect(monthText(reportMonth("2026-02-28T16:00:00Z", 0) as number)).toBe("2026-03");
    expect(monthText(eventMonth("2019年开业", 0) as number)).toBe("2019-06");
  });

  test.each([
    ["01/02/2024", "either"],
    ["2026.1", "either"],
    ["2026-13", "not a month"],
    ["2026-02-30", "not a month"],
    ["2026", "not a month"],
    ["26-Mar", "not a month"],
    ["2099-01", "future"],
  ])("%s is refused", (cell, cause) => expect(causeOf(reportMonth(cell, 0))).toContain(cause));
});

test.each([
  ["economy", ["经济型", "二星级及以下", "2钻", "两星", "Budget"]],
  ["midscale", ["舒适型", "三星级/舒适", "★★★☆☆", "3.0", "中高端"]],
  ["upscale", ["高档型", "4 stars", "四钻", "💎💎💎💎"]],
  ["luxury", ["豪华型", "五星级酒店", "５星", "LUXURY"]],
])("tiers: %s", (expected, cells) => {
  expect(cells.map((cell) => tier(cell, 0))).toEqual(cells.map(() => expected));
});

test("the marks for nothing are empty, and text that a spreadsheet guards is unwrapped", () => {
  expect(["[]", "-", "暂无", "暂无报价", " N/A ", "\u3000"].map(cleanCell).join("")).toBe("");
  expect(['="007"', "'=1+1"].map(cleanCell)).toEqual(["007", "=1+1"]);
  expect(causeOf(identifier("1.23457E+17", 0))).toContain("lost digits");
});

test("no cell makes any field's reader throw, or give a number that can't be stored", () => {
  const readers = new Set(
    Object.values(TABLE_SPECS).flatMap(({ fields }) =>
      Object.values(fields).map(({ read }) => read),
    ),
  );
  const pieces = fc.constantFrom(
    ..."0123456789.,-+e/ :万年月日元¥°'TZ(",
    "2026",
    "Mar",
    "\0",
    "\ud800",
  );
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: pieces, maxLength: 14 })),
      (raw) => {
        const cell = cleanCell(raw);
        for (const read of cell ? readers : []) {
          const value = read(cell, 0);
          if (typeof value === "number" && !Number.isFinite(value)) throw new Error(`${value}`);
          if (typeof value === "string" && /[\0\p{Surrogate}]/u.test(value)) throw new Error(value);
        }
      },
    ),
    { ...SEEDED, numRuns: 3000 },
  );
});
