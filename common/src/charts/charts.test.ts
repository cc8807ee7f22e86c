import fc from "fast-check";
import { expect, test } from "vitest";
import { describeSeries, layOutColumns, layOutLines, monthSpan, slotAt } from "./index.ts";

const chart = (count: number) => ({
  width: 340,
  height: 180,
  labels: Array.from({ length: count }, (_, slot) => `2026-${slot + 10}`),
  formatTick: String,
});

test("a missing value breaks the line, and a value between two gaps gets a dot", () => {
  const { frame, lines } = layOutLines(chart(7), [[1, 2, null, 5, null, 3, 4]]);
  expect(lines[0].path.match(/M/g)).toHaveLength(3);
  expect(lines[0].dots).toEqual([{ x: frame.slots[3], y: frame.plot.top }]);
});

test("columns are proportional, hang below the baseline, and skip what is missing", () => {
  const { frame, columns } = layOutColumns(chart(4), [10, null, 20, -10]);
  expect(columns.map((column) => column.slot)).toEqual([0, 2, 3]);
  expect(columns[1].height).toBeCloseTo(2 * columns[0].height);
  expect(columns[2]).toMatchObject({ below: true, y: frame.baselineY });
});

test("labels are thinned to fit, keeping the latest", () => {
  const { frame } = layOutLines(chart(36), [Array(36).fill(1)]);
  expect(frame.labels.at(-1)!.text).toBe("2026-45");
  expect(frame.labels[1].x - frame.labels[0].x).toBeGreaterThan(48);
});

test("a touch picks the slot under it, or the nearest one", () => {
  const { frame } = layOutLines(chart(5), [[1, 2, 3, 4, 5]]);
  expect([-20, frame.slots[2] + 3, 999].map((x) => slotAt(frame, x))).toEqual([0, 2, 4]);
});

test("any values, flat or absent ones too, stay inside the plot", () => {
  const value = fc.option(fc.oneof(fc.constant(7), fc.integer({ min: -1e9, max: 1e9 })));
  fc.assert(
    fc.property(fc.array(value, { maxLength: 40 }), (values) => {
      const { frame, lines } = layOutLines(chart(values.length), [values]);
      expect(lines[0].path).not.toContain("NaN");
      for (const y of values.filter((known) => known !== null).map(frame.y)) {
        expect(y).toBeGreaterThanOrEqual(frame.plot.top - 1e-6);
        expect(y).toBeLessThanOrEqual(frame.plot.bottom + 1e-6);
      }
    }),
    { seed: 3 },
  );
});

test("a series is put into words, with its gaps", () => {
  const series = { name: "ADR", values: [300, null, 250, 280] };
  expect(describeSeries(series, ["Jan", "Feb", "Mar", "Apr"], (yuan) => `¥${yuan}`, "en")).toBe(
    "ADR: from Jan ¥300 to Apr ¥280; low Mar ¥250, high Jan ¥300; 1 missing.",
  );
  expect(describeSeries({ name: "房价", values: [null] }, ["1月"], String, "zh")).toBe(
    "房价：暂无数据。",
  );
});

test("months with no row keep their place on the axis", () => {
  expect(monthSpan(["2027-02", "2026-11"])).toEqual(["2026-11", "2026-12", "2027-01", "2027-02"]);
  expect(monthSpan([])).toEqual([]);
});
