/** What lies under everything: the operator's street tiles, or else land, water and a grid. */
import L from "leaflet";
import type { Colors } from "@/theme";
import { MAX_ZOOM } from "../geometry";
import type { MapSheet } from "../map.api";

export const tileLayer = (url: string): L.Layer => L.tileLayer(url, { maxZoom: MAX_ZOOM });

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
  const areas = land.map((rings) =>
    L.polygon(rings, {
      ...flat,
      fillColor: colors["map-land"],
      color: colors["map-line"],
      weight: 1,
    }),
  );
  // With no streets, only a grid shows that the map is moving under a finger.
  const grid = L.gridLayer({ pane: "grid", tileSize: 64, minZoom: 10, className: "map-grid" });
  return L.layerGroup([water, ...areas, grid]);
}
