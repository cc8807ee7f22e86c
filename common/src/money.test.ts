import fc from "fast-check";
import { expect, test } from "vitest";
import { formatYuan, formatYuanCompact, parseYuan } from "./money.ts";

test.each([
  ["３００。５", 30050],
  ["1,200", 120000],
  ["19.99", 1999],
  ["300万", 300000000],
  ["￥1.5 亿元", 15000000000],
])("field case Typing: %s as yuan is %d fen", (text, fen) => {
  expect(parseYuan(text)).toBe(fen);
});

test.each(["1。2。3", "", " ", "1,2", "abc", "1e3"])(
  "field case Typing: %j is no amount",
  (text) => {
    expect(parseYuan(text)).toBeNull();
  },
);

test("field case Money: large sums are shown in 万 and 亿", () => {
  expect(formatYuanCompact(2_500_000_000, "zh")).toBe("¥2,500万");
  expect(formatYuanCompact(12_340_000_000, "zh")).toBe("¥1.23亿");
  expect(formatYuanCompact(2_500_000_000, "en")).toBe("¥25M");
  expect(formatYuan(-72_000_000)).toBe("−¥720,000");
});

test("an amount survives being shown and typed back", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), (fen) => parseYuan(formatYuan(fen, 2)) === fen),
    { seed: 1 },
  );
});

test("any text is a whole number of fen or nothing", () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0123９,.。万亿元¥- e"), maxLength: 400 });
  fc.assert(
    fc.property(typed, (text) => parseYuan(text) === null || Number.isInteger(parseYuan(text))),
    { seed: 2, numRuns: 2000 },
  );
});
