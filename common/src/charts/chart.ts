import type { Language } from "../wording.ts";
import { monthSpan } from "./months.ts";
import type { ChartValue } from "./frame.ts";
import { formatFigure, type Unit } from "../report/index.ts";
import { formatDate } from "../dates.ts";
import type { ColorName } from "../theme/index.ts";

export interface ChartSeries {
  name: string;
  /** One for each label. Null is a gap. */
  values: readonly ChartValue[];
  color?: ColorName;
  /** For what the main series is compared with. */
  dashed?: boolean;
}

export interface ChartProps {
  title: string;
  /** What the read-out calls each slot. */
  labels: readonly string[];
  /** Shorter ones for the axis. */
  axisLabels?: readonly string[];
  series: readonly ChartSeries[];
  format(value: number): string;
  formatTick?(value: number): string;
  /** A value that is always in view and drawn as a rule. Columns grow from it. */
  baseline?: number;
  /** The slot that is read out before any touch. The last with a value, unless given. */
  initialSlot?: number;
}

export interface ShareItem {
  label: string;
  /** A fraction. */
  value: number;
  /** What it is compared with, drawn as a mark on the bar. */
  reference?: number;
  color?: ColorName;
}

const SERIES_COLORS: ColorName[] = ["chart-2", "chart-1", "chart-3", "chart-4"];

export const seriesColor = (series: ChartSeries, index: number): ColorName =>
  series.color ??
  (series.dashed ? "muted-foreground" : SERIES_COLORS[index % SERIES_COLORS.length]);

export const formatsFor = (
  unit: Unit,
  language: Language,
): Pick<ChartProps, "format" | "formatTick"> => ({
  format: (value) => formatFigure(value, unit, language),
  formatTick: (value) => formatFigure(value, unit, language).replace(".0%", "%"),
});

interface MonthAxis {
  labels: string[];
  axisLabels: string[];
  /** A series' values along the axis, with a gap for each month that has no row. */
  valuesOf<Row extends { month: string }>(
    rows: readonly Row[],
    pick: (row: Row) => ChartValue,
  ): ChartValue[];
}

/** An axis over every month from the earliest row's to the latest's. */
export function monthAxis(rows: readonly { month: string }[], language: Language): MonthAxis {
  const months = monthSpan(rows.map((row) => row.month));
  return {
    labels: months.map((month) => formatDate(month, language, "month")),
    axisLabels: months.map((month) =>
      formatDate(month, language, months.length <= 12 ? "shortMonth" : "month"),
    ),
    valuesOf(seriesRows, pick) {
      const byMonth = new Map(seriesRows.map((row) => [row.month, pick(row)]));
      return months.map((month) => byMonth.get(month) ?? null);
    },
  };
}
