import { layOutColumns, seriesColor, type ChartProps } from "@hotel-invest/common/charts";
import type { ReactElement } from "react";
import { Rect } from "react-native-svg";
import { useColors } from "@/theme";
import { ChartSurface } from "./ChartSurface";

/** Draws the first series. Columns that hang below the baseline are amber. */
export function ColumnChart(chart: ChartProps): ReactElement {
  const colors = useColors();
  const [series] = chart.series;
  return (
    <ChartSurface
      chart={chart}
      draw={(input, chosen) => {
        const { frame, columns } = layOutColumns(input, series.values);
        const marks = columns.map(({ slot, below, ...box }) => (
          <Rect
            key={slot}
            {...box}
            rx={2}
            fill={colors[below ? "chart-3" : seriesColor(series, 0)]}
            opacity={slot === chosen ? 1 : 0.6}
          />
        ));
        return { frame, marks };
      }}
    />
  );
}
