/** The app's charts as SVG text, from the same data and geometry, in the light palette. */
import { distanceKm } from "../coordinates.ts";
import type { Language } from "../wording.ts";
import {
  CHART_FONT_SIZE,
  layOutColumns,
  layOutLines,
  seriesColor,
  type ChartFrame,
  type ChartInput,
  type ChartProps,
  type ShareItem,
} from "../charts/index.ts";
import { formatFigure, rivalsIn, type ReportHotel } from "../report/index.ts";
import { COLORS } from "../theme/index.ts";
import { tierColor, tierCounts, tierName } from "../report-text/index.ts";
import type { AppraisedReport } from "../lease/index.ts";
import { html, type Content, type Markup } from "./markup.ts";

const colors = COLORS.light;
const SIZE = { width: 340, height: 150 };

const key = (color: string, label: string): Markup =>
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
    chart.series.map((series, index) => key(colors[seriesColor(series, index)], series.name));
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

export function barsFigure(title: string, items: ShareItem[], language: Language): Content {
  if (items.length === 0) return null;
  const largest = Math.max(...items.map(({ value }) => value)) || 1;
  const rows = items.map(
    ({ label, value, color = "chart-2" }) =>
      html`<div class="bar">
        <span>${label}</span>
        <span><i style="width:${(100 * value) / largest}%;background:${colors[color]}"></i></span>
        <span>${formatFigure(value, "share", language)}</span>
      </div>`,
  );
  return html`<figure>
    <figcaption>${title}</figcaption>
    ${rows}
  </figure>`;
}

const PLOT_RADIUS = 150;

/** Hotels about the pin, north up, with a ring each kilometre and the rivals outlined. */
export function siteFigure({ report, appraisal }: AppraisedReport, language: Language): Content {
  const { radiusKm, hotels, lat, lng } = report;
  if (radiusKm === null) return null;
  const perKm = PLOT_RADIUS / radiusKm;
  const placed = (hotel: ReportHotel): [string, string] => [
    (Math.sign(hotel.lng - lng) * distanceKm(report, { lat, lng: hotel.lng }) * perKm).toFixed(1),
    (Math.sign(lat - hotel.lat) * distanceKm(report, { lat: hotel.lat, lng }) * perKm).toFixed(1),
  ];
  const dot = (hotel: ReportHotel, radius: number, outline = "none"): Markup => {
    const [x, y] = placed(hotel);
    return html`<circle
      cx="${x}"
      cy="${y}"
      r="${radius}"
      fill="${colors[tierColor(hotel.tier)]}"
      stroke="${outline}"
    />`;
  };
  const rings = Array.from({ length: radiusKm }, (_, ring) => ring + 1).map(
    (km) =>
      html`<circle r="${km * perKm}" fill="none" stroke="${colors.border}" /><text
          y="${-km * perKm - 2}"
          text-anchor="middle"
          >${km} km</text
        >`,
  );
  const size = hotels.length > 400 ? 1.6 : 2.6;
  return html`<figure>
    <svg viewBox="-165 -165 330 325" font-size="9" fill="${colors["muted-foreground"]}">
      ${hotels.map((hotel) => dot(hotel, size))}
      ${rivalsIn(report, appraisal.tier).map((hotel) => dot(hotel, size + 1, colors.foreground))}
      ${rings}
      <path d="M-6,0H6M0,-6V6" stroke="${colors.destructive}" stroke-width="2" />
    </svg>
    ${tierCounts(hotels).map(({ tier, count }) => key(colors[tierColor(tier)], `${tierName(tier, language)} ${count}`))}
  </figure>`;
}
