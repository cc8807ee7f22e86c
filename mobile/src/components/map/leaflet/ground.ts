/** What lies under everything where there are no street tiles: land, water and a grid. */
import { decode } from "@googlemaps/polyline-codec";
import L from "leaflet";
import type { Colors } from "@/theme";
import type { MapSheet } from "../map.api";

/** Well inside Asia's coasts, so that the countries to the north and west aren't taken for sea. */
// prettier-ignore
const INLAND_ASIA: L.LatLngTuple[] = [
  [66, 50], [66, 135], [51, 138], [44.5, 134], [43.5, 130], [41.5, 128], [40.6, 125], [42, 118],
  [24, 106], [21, 105], [18, 104], [15, 105], [15, 99], [21, 95], [24.5, 91], [23, 86], [22, 78],
  [26, 70], [28, 58], [42, 57], [50, 55],
];

export function groundLayer({ land, bounds }: MapSheet, colors: Colors): L.Layer {
  const flat = { pane: "ground", interactive: false, fillOpacity: 1 };
  const water = L.rectangle(
    L.latLngBounds([bounds.south, bounds.west], [bounds.north, bounds.east]),
    {
      ...flat,
      stroke: false,
      fillColor: colors["map-water"],
    },
  );
  const abroad = L.polygon(INLAND_ASIA, { ...flat, stroke: false, fillColor: colors.border });
  const areas = land.map((rings) =>
    L.polygon(
      rings.map((ring) => decode(ring)),
      {
        ...flat,
        fillColor: colors["map-land"],
        color: colors["map-line"],
        weight: 1,
      },
    ),
  );
  // With no streets, only a grid shows that the map is moving under a finger.
  const grid = L.gridLayer({ pane: "grid", tileSize: 64, minZoom: 10, className: "map-grid" });
  return L.layerGroup([water, abroad, ...areas, grid]);
}
