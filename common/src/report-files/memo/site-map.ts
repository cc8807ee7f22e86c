/** The hotels about the pin, north up, with the comparables numbered. It needs no map tiles. */
import { range } from "d3-array";
import { distanceKm, type Point } from "../../coordinates.ts";
import { tierColor, tierCounts, tierName } from "../../report-text/index.ts";
import { PLACE_KIND_NAMES, type ReportFigures, type ReportHotel } from "../../report/index.ts";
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
const STATION_LETTERS = "ABC";

/** Gives each badge the first spot, on a spiral out from its own, where it covers no other nor the pin. */
function badgePlacer(): (wanted: Spot) => Spot {
  const taken: Spot[] = [[0, 0]];
  const isFree = ([x, y]: Spot): boolean =>
    taken.every((other) => Math.hypot(other[0] - x, other[1] - y) > 2 * BADGE_RADIUS);
  return ([x, y]) => {
    const spiral = range(60).map((step): Spot => [
      x + step * Math.cos(step),
      y + step * Math.sin(step),
    ]);
    const free = spiral.find(isFree) ?? [x, y];
    taken.push(free);
    return free;
  };
}

function hotelBadge(number: number, color: string, spot: Spot, [x, y]: Spot): Markup {
  return html`<path d="M${spot.join()}L${x},${y}" stroke="${color}" />
    <circle
      cx="${x}"
      cy="${y}"
      r="${BADGE_RADIUS - 1}"
      fill="${colors.background}"
      stroke="${color}"
      stroke-width="2"
    />
    <text x="${x}" y="${y + 3}" fill="${colors.foreground}" font-weight="700">${number}</text>`;
}

const stationBadge = (letter: string, [x, y]: Spot): Markup =>
  html`<rect x="${x - 5}" y="${y - 5}" width="10" height="10" rx="2" />
    <text x="${x}" y="${y + 3}" fill="${colors.background}">${letter}</text>`;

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
    .slice(0, STATION_LETTERS.length)
    .map((station, at) => ({
      name: `${PLACE_KIND_NAMES[station.kind][language]} · ${station.name}`,
      spot: spotOf(station),
      letter: STATION_LETTERS[at],
    }));
  const place = badgePlacer();
  const badges = [
    ...numbered.map((hotel, at) =>
      hotelBadge(at + 1, colors[tierColor(hotel.tier)], spotOf(hotel), place(spotOf(hotel))),
    ),
    ...stations.map(({ letter, spot }) => stationBadge(letter, place(spot))),
  ];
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
      ${rings} ${badges}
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
