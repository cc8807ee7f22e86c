import { layOutFrame, type ChartFrame, type ChartInput, type ChartValue } from "./frame.ts";

export interface ColumnShape {
  slot: number;
  x: number;
  y: number;
  width: number;
  height: number;
  /** Whether it hangs below the baseline. */
  below: boolean;
}

const MAX_COLUMN_WIDTH = 36;

/** Columns grow from the baseline, which is 0 unless one is given. A missing value has none. */
export function layOutColumns(
  input: ChartInput,
  values: readonly ChartValue[],
): { frame: ChartFrame; columns: ColumnShape[] } {
  const baseline = input.baseline ?? 0;
  const frame = layOutFrame(input, values, baseline);
  const width = Math.min(MAX_COLUMN_WIDTH, frame.slotWidth * 0.68);

  const columns = values.flatMap((value, slot) => {
    if (value === null) return [];
    const [foot, tip] = [frame.y(baseline), frame.y(value)];
    const x = frame.slots[slot] - width / 2;
    const height = Math.abs(foot - tip);
    return [{ slot, x, y: Math.min(foot, tip), width, height, below: value < baseline }];
  });
  return { frame, columns };
}
