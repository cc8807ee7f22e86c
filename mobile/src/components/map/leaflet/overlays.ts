/** What a screen puts on the map. Leaflet takes strings as HTML, so text goes in as nodes. */
import { distanceKm, type Point } from "@hotel-invest/common";
import L from "leaflet";
import type { Colors } from "@/theme";
import { CAPTION_HEIGHT } from "../captions";
import { SHADE_OPACITY } from "../geometry";
import type { MapDot, MapMarker, MapShade, PlacedCaption } from "../map.types";

type Selection = string | null | undefined;

/** One group whose members' taps reach the map as `itempress`, so that no handler is held here. */
function pressable<Item extends { id: string }>(
  items: Item[],
  draw: (item: Item, rank: number) => L.Layer,
  meantAt: (tap: Point, hit: Item) => Item = (_, hit) => hit,
): L.Layer {
  const group = L.layerGroup();
  group.beforeAdd = (map) => {
    const press = ({ id }: Item): void => void map.fire("itempress", { id });
    items.forEach((item, rank) => {
      const layer = draw(item, rank).on({
        click: ({ originalEvent }) => press(meantAt(map.mouseEventToLatLng(originalEvent), item)),
        keypress: ({ originalEvent }) => originalEvent.key === "Enter" && press(item),
      });
      group.addLayer(layer);
    });
    return group;
  };
  return group;
}

export function pinLayer(pin: Point, radiusKm: number | null | undefined, colors: Colors): L.Layer {
  const head = L.DomUtil.create("span");
  head.dataset.testid = "map-pin";
  const icon = L.divIcon({
    html: head,
    className: "map-pin",
    iconSize: [28, 34],
    iconAnchor: [14, 34],
  });
  const marker = L.marker(pin, { icon, interactive: false, keyboard: false, zIndexOffset: 1000 });
  if (!radiusKm) return marker;
  const circle = L.circle(pin, {
    pane: "circle",
    radius: radiusKm * 1000,
    color: colors.primary,
    weight: 2,
    fillOpacity: 0.08,
    interactive: false,
  });
  return L.layerGroup([circle, marker]);
}

export function dotLayer(dots: MapDot[], selectedId: Selection, colors: Colors): L.Layer {
  const selectedLast = [...dots].sort(
    (a, b) => Number(a.id === selectedId) - Number(b.id === selectedId),
  );
  const radius = dots.length > 400 ? 3 : 4.5;
  return pressable(selectedLast, (dot) =>
    L.circleMarker(dot, {
      fillColor: colors[dot.color],
      fillOpacity: 1,
      bubblingMouseEvents: false,
      ...(dot.id === selectedId
        ? { radius: 8, weight: 2, color: colors.foreground }
        : { radius, weight: 1, color: colors["map-land"] }),
    }),
  );
}

/** More than a map is high, since Leaflet stacks markers by how far down they are. */
const LEVEL = 10_000;

export function markerLayer(markers: MapMarker[], selectedId: Selection): L.Layer {
  function draw(marker: MapMarker, rank: number): L.Layer {
    const isSelected = marker.id === selectedId;
    const face = L.DomUtil.create(
      "span",
      `map-${marker.shape}-face${isSelected ? " map-selected" : ""}`,
    );
    face.textContent = marker.text;
    face.dataset.testid = `map-${marker.shape}`;
    const icon = L.divIcon({ html: face, className: "map-marker", iconSize: [44, 44] });
    return L.marker(marker, { icon, zIndexOffset: LEVEL * (isSelected ? 1 : -rank) });
  }
  // Rings are smaller than their targets, which overlap.
  const rings = markers.filter(({ shape }) => shape === "rank");
  return pressable(markers, draw, (tap, hit) =>
    rings.includes(hit) ? rings.sort((a, b) => distanceKm(tap, a) - distanceKm(tap, b))[0] : hit,
  );
}

export function captionLayer(captions: PlacedCaption[], colors: Colors): L.Layer {
  return pressable(captions, (caption) => {
    const face = L.DomUtil.create("span");
    face.textContent = caption.text;
    face.dataset.testid = "map-caption";
    const iconSize = L.point(caption.width, CAPTION_HEIGHT);
    const icon = L.divIcon({ html: face, className: "map-caption", iconSize });
    return L.featureGroup([
      L.polyline([caption, caption.centre], {
        color: colors.foreground,
        weight: 1,
        interactive: false,
      }),
      L.marker(caption.centre, { icon, keyboard: false }),
    ]);
  });
}

/** One path for each colour, so that no seam shows between its outlines. */
export function shadeLayer(shades: MapShade[], colors: Colors): L.Layer {
  const flat = { pane: "shades", interactive: false, stroke: false, smoothFactor: 0 };
  return L.layerGroup(
    shades.map(({ color, outlines }) =>
      L.polygon(
        outlines.map((outline) => [outline]),
        { ...flat, fillColor: colors[color], fillOpacity: SHADE_OPACITY },
      ),
    ),
  );
}
