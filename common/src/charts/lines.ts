import { line } from "d3-shape";
import { layOutFrame, type ChartFrame, type ChartInput, type ChartValue } from "./frame.ts";

export interface LineShape {
  /** SVG path data, broken wherever a value is missing. */
  path: string;
  /** Values with a gap on both sides, which a line alone would hide. */
  dots: { x: number; y: number }[];
}

export function layOutLines(
  input: ChartInput,
  series: readonly (readonly ChartValue[])[],
): { frame: ChartFrame; lines: LineShape[] } {
  const frame = layOutFrame(input, series.flat());
  const trace = line<ChartValue>()
    .defined((value) => value !== null)
    .x((_, slot) => frame.slots[slot])
    .y((value) => frame.y(value ?? 0))
    .digits(1);

  const lines = series.map((values) => ({
    path: trace(values) ?? "",
    dots: values.flatMap((value, slot) =>
      value !== null && values[slot - 1] == null && values[slot + 1] == null
        ? [{ x: frame.slots[slot], y: frame.y(value) }]
        : [],
    ),
  }));
  return { frame, lines };
}
