import {
  layOutLines,
  seriesColor,
  type ChartFrame,
  type ChartProps,
  type LineShape,
} from "@hotel-invest/common/charts";
import type { ReactElement } from "react";
import { Circle, G, Line, Path } from "react-native-svg";
import { useColors } from "@/theme";
import { ChartSurface } from "./ChartSurface";

interface LinesProps {
  series: ChartProps["series"];
  lines: LineShape[];
  frame: ChartFrame;
  slot: number;
}

function Lines({ series, lines, frame, slot }: LinesProps): ReactElement {
  const colors = useColors();
  const x = frame.slots[slot];
  const traces = series.map((one, index) => {
    const [color, value] = [colors[seriesColor(one, index)], one.values[slot]];
    return (
      <G key={one.name}>
        <Path
          d={lines[index].path}
          fill="none"
          stroke={color}
          strokeWidth={one.dashed ? 1.5 : 2.25}
          strokeLinejoin="round"
          strokeDasharray={one.dashed ? "4 3" : undefined}
        />
        {lines[index].dots.map((dot) => (
          <Circle key={dot.x} cx={dot.x} cy={dot.y} r={2.5} fill={color} />
        ))}
        {value != null && (
          <Circle
            cx={x}
            cy={frame.y(value)}
            r={4.5}
            fill={color}
            stroke={colors.card}
            strokeWidth={2}
          />
        )}
      </G>
    );
  });
  return (
    <G>
      <Line
        x1={x}
        x2={x}
        y1={frame.plot.top}
        y2={frame.plot.bottom}
        stroke={colors["muted-foreground"]}
        opacity={0.4}
      />
      {/* The first series is the main one, and so is drawn last. */}
      {traces.reverse()}
    </G>
  );
}

export function LineChart(chart: ChartProps): ReactElement {
  return (
    <ChartSurface
      chart={chart}
      draw={(input, slot) => {
        const { frame, lines } = layOutLines(
          input,
          chart.series.map(({ values }) => values),
        );
        return { frame, marks: <Lines series={chart.series} {...{ lines, frame, slot }} /> };
      }}
    />
  );
}
