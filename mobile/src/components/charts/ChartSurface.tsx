/** What line and column charts share: the read-out, the axes, touch, and the text alternative. */
import {
  CHART_FONT_SIZE,
  describeSeries,
  seriesColor,
  slotAt,
  type ChartFrame,
  type ChartInput,
  type ChartProps,
} from "@hotel-invest/common/charts";
import { useState, type ReactElement, type ReactNode } from "react";
import { Platform, View, type GestureResponderEvent } from "react-native";
import Svg, { G, Line, Text as SvgText } from "react-native-svg";
import { Text } from "@/components/ui";
import { useLanguage } from "@/i18n";
import { useColors } from "@/theme";

const HEIGHT = 168;
// A browser would otherwise set SVG text in a serif face.
const FONT_FAMILY = Platform.select({ web: "system-ui, sans-serif" });

function Axes({ frame }: { frame: ChartFrame }): ReactElement {
  const colors = useColors();
  const { left, right } = frame.plot;
  const rule = (y: number, stroke: string): ReactElement => (
    <Line x1={left} x2={right} y1={y} y2={y} stroke={stroke} />
  );
  const font = {
    fontSize: CHART_FONT_SIZE,
    fontFamily: FONT_FAMILY,
    fill: colors["muted-foreground"],
  };
  return (
    <G>
      {frame.ticks.map(({ y, text }) => (
        <G key={y}>
          {rule(y, colors.border)}
          <SvgText {...font} x={left - 6} y={y + 4} textAnchor="end">
            {text}
          </SvgText>
        </G>
      ))}
      {frame.baselineY !== null && rule(frame.baselineY, colors["muted-foreground"])}
      {frame.labels.map(({ x, text }) => (
        <SvgText {...font} key={x} x={x} y={HEIGHT - 5} textAnchor="middle">
          {text}
        </SvgText>
      ))}
    </G>
  );
}

/** Doubles as the legend, and sits above the plot, where a finger doesn't cover it. */
function ReadOut({ chart, slot }: { chart: ChartProps; slot: number }): ReactElement {
  const colors = useColors();
  return (
    <View className="gap-1" testID="chart-read-out">
      <View className="flex-row items-baseline gap-3">
        <Text variant="label" className="flex-1">
          {chart.title}
        </Text>
        <Text variant="caption">{chart.labels[slot]}</Text>
      </View>
      <View className="flex-row flex-wrap gap-x-4">
        {chart.series.map((series, index) => {
          const value = series.values[slot];
          return (
            <View key={series.name} className="flex-row items-center gap-1.5">
              <View
                className="h-1 w-3 rounded-full"
                style={{ backgroundColor: colors[seriesColor(series, index)] }}
              />
              {series.name !== chart.title && <Text variant="caption">{series.name}</Text>}
              <Text variant="label" className="font-semibold">
                {value == null ? "—" : chart.format(value)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

function lastKnownSlot({ labels, series }: ChartProps): number {
  const known = labels.map((_, slot) => series.some(({ values }) => values[slot] != null));
  return Math.max(0, known.lastIndexOf(true));
}

interface ChartSurfaceProps {
  chart: ChartProps;
  draw(input: ChartInput, slot: number): { frame: ChartFrame; marks: ReactNode };
}

export function ChartSurface({ chart, draw }: ChartSurfaceProps): ReactElement {
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const [touched, setTouched] = useState<number>();
  const { labels, axisLabels = labels, format, formatTick = format, baseline } = chart;
  const slot = Math.min(touched ?? chart.initialSlot ?? lastKnownSlot(chart), labels.length - 1);
  const drawn =
    width > 0 && slot >= 0
      ? draw({ width, height: HEIGHT, labels: axisLabels, formatTick, baseline }, slot)
      : null;
  const follow = ({ nativeEvent }: GestureResponderEvent): void => {
    if (drawn) setTouched(slotAt(drawn.frame, nativeEvent.locationX));
  };
  const inWords = chart.series.map((series) => describeSeries(series, labels, format, language));

  return (
    <View className="gap-2">
      <ReadOut chart={chart} slot={slot} />
      <View
        style={{ height: HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {drawn && (
          <Svg width={width} height={HEIGHT} aria-hidden>
            <Axes frame={drawn.frame} />
            {drawn.marks}
          </Svg>
        )}
        {/* A childless layer takes the touches, so that `locationX` is always the chart's own. */}
        <View
          accessible
          role="img"
          aria-label={[`${chart.title}.`, ...inWords].join(" ")}
          className="absolute inset-0"
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
        />
      </View>
    </View>
  );
}
