/** What line and column charts share: the plot area, the value axis and the row of slots. */
import { scaleLinear, type ScaleLinear } from "d3-scale";

/** A missing value is null, and is drawn as a gap. */
export type ChartValue = number | null;

export interface ChartInput {
  width: number;
  height: number;
  /** One for each slot along the bottom. */
  labels: readonly string[];
  formatTick: (value: number) => string;
  /** A value that the axis must reach and that is drawn as a rule, such as 0 or an index's 100. */
  baseline?: number;
}

export interface ChartFrame {
  plot: { left: number; right: number; top: number; bottom: number };
  ticks: { y: number; text: string }[];
  /** As many of the labels as fit without touching. */
  labels: { x: number; text: string }[];
  /** The centre of each slot. */
  slots: number[];
  slotWidth: number;
  baselineY: number | null;
  y: ScaleLinear<number, number>;
}

export const CHART_FONT_SIZE = 11;
const TICK_COUNT = 4;
const GAP = 6;
const WIDE = /[%M−\u2e80-\uffff]/;
/** Labels are mostly months, so they are thinned to whole quarters, halves and years. */
const STRIDES = [1, 2, 3, 4, 6];

/** SVG can't measure text before it is drawn, so widths are estimated from the characters. */
function textWidth(text: string): number {
  const ems = [...text].reduce((sum, letter) => sum + (WIDE.test(letter) ? 1 : 0.64), 0);
  return ems * CHART_FONT_SIZE;
}

const widest = (texts: readonly string[]): number => Math.max(0, ...texts.map(textWidth));

function valueDomain(values: readonly ChartValue[], baseline?: number): [number, number] {
  const known = [...values, baseline].filter((value) => value != null);
  if (known.length === 0) return [0, 1];
  const [low, high] = [Math.min(...known), Math.max(...known)];
  if (low < high) return [low, high];
  return low === 0 ? [0, 1] : [low - Math.abs(low) / 10, high + Math.abs(high) / 10];
}

function fittingLabels(
  input: ChartInput,
  slots: number[],
  slotWidth: number,
): ChartFrame["labels"] {
  const least = (widest(input.labels) + GAP) / slotWidth;
  const stride = STRIDES.find((step) => step >= least) ?? 12 * Math.ceil(least / 12);
  const last = input.labels.length - 1;
  // Counted from the end, so that the latest slot is always named.
  return input.labels.flatMap((text, slot) =>
    (last - slot) % stride === 0 ? [{ x: slots[slot], text }] : [],
  );
}

export function layOutFrame(
  input: ChartInput,
  values: readonly ChartValue[],
  baseline = input.baseline,
): ChartFrame {
  const [top, bottom] = [GAP + 2, input.height - CHART_FONT_SIZE - 2 * GAP];
  const y = scaleLinear(valueDomain(values, baseline), [bottom, top]).nice(TICK_COUNT);
  const ticks = y
    .ticks(TICK_COUNT)
    .map((value) => ({ y: y(value), text: input.formatTick(value) }))
    // Over a narrow range, rounding would print one figure beside several rules.
    .filter((tick, index, all) => tick.text !== all[index - 1]?.text);

  const count = Math.max(1, input.labels.length);
  const left = widest(ticks.map((tick) => tick.text)) + GAP;
  const overhang = textWidth(input.labels.at(-1) ?? "") / 2 - (input.width - left) / count / 2;
  const right = Math.max(left + 1, input.width - Math.max(overhang + 1, 2));
  const slotWidth = (right - left) / count;
  const slots = input.labels.map((_, slot) => left + (slot + 0.5) * slotWidth);

  return {
    plot: { left, right, top, bottom },
    ticks,
    labels: fittingLabels(input, slots, slotWidth),
    slots,
    slotWidth,
    baselineY: baseline === undefined ? null : y(baseline),
    y,
  };
}

/** The slot under a finger. A touch beside the plot takes the nearest. */
export function slotAt({ plot, slots, slotWidth }: ChartFrame, x: number): number {
  return Math.min(slots.length - 1, Math.max(0, Math.floor((x - plot.left) / slotWidth)));
}
