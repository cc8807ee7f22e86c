/** The app's charts as SVG text, from the same data and geometry, in the light palette. */
import {
  CHART_FONT_SIZE,
  layOutColumns,
  layOutLines,
  seriesColor,
  type ChartFrame,
  type ChartInput,
  type ChartProps,
} from "../../charts/index.ts";
import { COLORS } from "../../theme/index.ts";
import { html, type Content, type Markup } from "./markup.ts";

const colors = COLORS.light;
const SIZE = { width: 340, height: 150 };

export const legendKey = (color: string, label: string): Markup =>
  html`<span class="key"><i style="background:${color}"></i>${label}</span>`;

const inputOf = ({
  labels,
  axisLabels = labels,
  format,
  formatTick = format,
  baseline,
}: ChartProps): ChartInput => ({
  ...SIZE,
  labels: axisLabels,
  formatTick,
  baseline,
});

function framed(
  chart: ChartProps,
  { plot, ticks, labels, baselineY }: ChartFrame,
  marks: Content,
): Markup {
  const rule = (y: number, color: string): Markup =>
    html`<path d="M${plot.left},${y}H${plot.right}" stroke="${color}" />`;
  const legend =
    chart.series.length > 1 &&
    chart.series.map((series, index) => legendKey(colors[seriesColor(series, index)], series.name));
  return html`<figure>
    <figcaption>${chart.title}</figcaption>
    <svg
      viewBox="0 0 ${SIZE.width} ${SIZE.height}"
      font-size="${CHART_FONT_SIZE - 1}"
      fill="${colors["muted-foreground"]}"
    >
      ${ticks.map(({ y, text }) => [rule(y, colors.border), html`<text x="${plot.left - 6}" y="${y + 3}" text-anchor="end">${text}</text>`])}
      ${baselineY !== null && rule(baselineY, colors["muted-foreground"])}
      ${labels.map(({ x, text }) => html`<text x="${x}" y="${SIZE.height - 6}" text-anchor="middle">${text}</text>`)}
      ${marks}
    </svg>
    ${legend}
  </figure>`;
}

export function lineFigure(chart: ChartProps | null): Content {
  if (!chart) return null;
  const { frame, lines } = layOutLines(
    inputOf(chart),
    chart.series.map(({ values }) => values),
  );
  const marks = chart.series.map((series, index) => {
    const [color, { path, dots }] = [colors[seriesColor(series, index)], lines[index]];
    return [
      html`<path
        d="${path}"
        fill="none"
        stroke="${color}"
        stroke-width="1.75"
        stroke-dasharray="${series.dashed ? "4 3" : "none"}"
      />`,
      dots.map(({ x, y }) => html`<circle cx="${x}" cy="${y}" r="2" fill="${color}" />`),
    ];
  });
  return framed(chart, frame, marks);
}

export function columnFigure(chart: ChartProps | null): Content {
  if (!chart) return null;
  const { frame, columns } = layOutColumns(inputOf(chart), chart.series[0].values);
  const marks = columns.map(
    ({ x, y, width, height, below }) =>
      html`<rect
        x="${x}"
        y="${y}"
        width="${width}"
        height="${height}"
        fill="${colors[below ? "chart-3" : "chart-2"]}"
      />`,
  );
  return framed(chart, frame, marks);
}
