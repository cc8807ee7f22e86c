/** The hotels about the pin, north up, with the comparables numbered. It needs no map tiles. */
import { range } from "d3-array";
import { distanceKm, type Point } from "../../coordinates.ts";
import { tierColor, tierCounts, tierName } from "../../report-text/index.ts";
import type { ReportFigures, ReportHotel } from "../../report/index.ts";
import { COLORS } from "../../theme/index.ts";
import type { Language } from "../../wording.ts";
import { legendKey } from "./charts.ts";
import { html, type Markup } from "./markup.ts";
import { memoStrings } from "./memo.strings.ts";

type Spot = [x: number, y: number];
type Numbered = Pick<ReportHotel, "lat" | "lng" | "km" | "tier">;

const colors = COLORS.light;
const [HALF_SIDE, OUTER_RING, BADGE_RADIUS] = [120, 100, 7];
const REACHES_KM = [0.2, 0.4, 0.6, 1, 1.5, 2, 3, 4, 6, 10, 20, 50];
const STATIONS_SHOWN = 3;

/** The first spot, on a spiral out from `wanted`, where a badge covers none that is `taken`. */
function freeSpot([x, y]: Spot, taken: Spot[]): Spot {
  const spiral = range(60).map((step): Spot => [
    x + step * Math.cos(step),
    y + step * Math.sin(step),
  ]);
  const isFree = ([left, top]: Spot): boolean =>
    taken.every((other) => Math.hypot(other[0] - left, other[1] - top) > 2 * BADGE_RADIUS);
  return spiral.find(isFree) ?? [x, y];
}

function badges(hotels: Numbered[], spotOf: (point: Point) => Spot): Markup[] {
  const taken: Spot[] = [[0, 0]];
  return hotels.map((hotel, at) => {
    const [spot, color] = [spotOf(hotel), colors[tierColor(hotel.tier)]];
    const [x, y] = freeSpot(spot, taken);
    taken.push([x, y]);
    return html`<path d="M${spot.join()}L${x},${y}" stroke="${color}" />
      <circle
        cx="${x}"
        cy="${y}"
        r="${BADGE_RADIUS - 1}"
        fill="${colors.background}"
        stroke="${color}"
        stroke-width="2"
      />
      <text x="${x}" y="${y + 3}" fill="${colors.foreground}" font-weight="700">${at + 1}</text>`;
  });
}

export function siteMap(report: ReportFigures, numbered: Numbered[], language: Language): Markup {
  const strings = memoStrings[language];
  const farthest = numbered.at(-1)?.km ?? report.radiusKm ?? 0;
  const reachKm = REACHES_KM.find((km) => km >= farthest) ?? Math.ceil(farthest);
  const along = (sign: number, to: Point): number =>
    Math.round((10 * Math.sign(sign) * distanceKm(report, to) * OUTER_RING) / reachKm) / 10;
  const spotOf = ({ lat, lng }: Point): Spot => [
    along(lng - report.lng, { lat: report.lat, lng }),
    along(report.lat - lat, { lat, lng: report.lng }),
  ];

  const hotels = report.hotels.filter((hotel) =>
    spotOf(hotel).every((at) => Math.abs(at) < HALF_SIDE),
  );
  const dots = hotels.map((hotel) => {
    const [x, y] = spotOf(hotel);
    return html`<circle cx="${x}" cy="${y}" r="2" fill="${colors[tierColor(hotel.tier)]}" />`;
  });
  const stations = report.places
    .filter(
      ({ kind, km, planned }) => (kind === "metro" || kind === "rail") && !planned && km < reachKm,
    )
    .slice(0, STATIONS_SHOWN)
    .map((place, at) => ({ name: place.name, spot: spotOf(place), letter: "ABC"[at] }));
  const rings = [0.5, 1].map(
    (share) =>
      html`<circle
          r="${share * OUTER_RING}"
          fill="none"
          stroke="${colors["map-line"]}"
          stroke-dasharray="2 3"
        />
        <text y="${share * OUTER_RING + 10}">${share * reachKm} km</text>`,
  );
  return html`<figure>
    <svg
      class="map"
      role="img"
      aria-label="${strings.comparables}"
      viewBox="${-HALF_SIDE} ${-HALF_SIDE} ${2 * HALF_SIDE} ${2 * HALF_SIDE}"
      font-size="8.5"
      text-anchor="middle"
      fill="${colors["muted-foreground"]}"
    >
      <g opacity="0.6">${dots}</g>
      ${rings}
      ${stations.map(({ spot: [x, y], letter }) => html`<rect x="${x - 5}" y="${y - 5}" width="10" height="10" rx="2" /><text x="${x}" y="${y + 3}" fill="${colors.background}">${letter}</text>`)}
      ${badges(numbered, spotOf)}
      <path
        d="M0,-7L7,0L0,7L-7,0Z"
        fill="${colors.destructive}"
        stroke="${colors.background}"
        stroke-width="1.5"
      />
      <text x="${HALF_SIDE - 16}" y="${16 - HALF_SIDE}">↑ ${strings.north}</text>
    </svg>
    ${legendKey(colors.destructive, strings.site)}
    ${tierCounts(hotels).map(({ tier }) => legendKey(colors[tierColor(tier)], tierName(tier, language)))}
    ${stations.map(({ letter, name }) => html`<span class="key"><b>${letter}</b> ${name}</span>`)}
  </figure>`;
}
