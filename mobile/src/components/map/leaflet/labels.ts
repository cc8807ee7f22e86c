/** Names on the map: as many as fit without overlapping, the most important first. */
import type { Language } from "@hotel-invest/common";
import type { MapLabel } from "@hotel-invest/common/geo";
import L from "leaflet";
import { CAPTION_HEIGHT } from "../captions";
import { textWidth } from "../geometry";
import type { PlacedCaption } from "../map.types";

const FROM_ZOOM: Record<MapLabel["kind"], number> = {
  city: 0,
  district: 8,
  airport: 9.5,
  landmark: 10.5,
  rail: 10.5,
  town: 10.5,
  metro: 11,
  scenic: 12,
  convention: 12,
  university: 12.5,
  hospital: 13,
  mall: 13,
  office: 15,
  dining: 16,
};
/** Closer than this, a city's name says nothing. */
const CITY_UP_TO_ZOOM = 10.5;
/** Seen whole, the country names only its main cities, not whichever prefecture fills a gap. */
const COUNTRY_VIEW = { upToZoom: 5, cities: 50 };
const LETTER = { height: 18, gap: 7 };

function boxOf(at: L.Point, text: string): L.Bounds {
  const half = textWidth(text) / 2 + LETTER.gap;
  return L.bounds(at.subtract([half, LETTER.gap]), at.add([half, LETTER.height + LETTER.gap]));
}

function labelMarker(label: MapLabel, text: string): L.Marker {
  const name = L.DomUtil.create("span");
  name.textContent = text;
  name.ariaHidden = "true";
  const icon = L.divIcon({
    html: name,
    className: `map-label map-label-${label.kind}`,
    iconSize: [0, 0],
  });
  return L.marker(label, { icon, pane: "labels", interactive: false, keyboard: false });
}

function placeLabels(
  map: L.Map,
  labels: MapLabel[],
  language: Language,
  captions: PlacedCaption[],
): L.Marker[] {
  const zoom = map.getZoom();
  const view = map.getBounds().pad(0.15);
  const taken = captions.map(({ centre, width }) => {
    const [at, half] = [map.project(centre), L.point(width, CAPTION_HEIGHT).divideBy(2)];
    return L.bounds(at.subtract(half), at.add(half));
  });
  return labels
    .filter(({ kind }) => zoom >= FROM_ZOOM[kind] && (kind !== "city" || zoom < CITY_UP_TO_ZOOM))
    .slice(0, zoom < COUNTRY_VIEW.upToZoom ? COUNTRY_VIEW.cities : undefined)
    .filter((label) => view.contains(label))
    .flatMap((label) => {
      const text = (language === "en" && label.nameEn) || label.name;
      const box = boxOf(map.project(label), text);
      if (taken.some((other) => other.intersects(box))) {
        // A station with no room for its name still shows where the line runs.
        const isClear = !taken.some((other) => other.contains(map.project(label)));
        return label.kind === "metro" && isClear ? labelMarker(label, "") : [];
      }
      taken.push(box);
      return labelMarker(label, text);
    });
}

/** Names give way to `captions`. */
export function labelLayer(
  labels: MapLabel[],
  language: Language,
  captions: PlacedCaption[],
): L.Layer {
  const group = L.layerGroup();
  function redraw(map: L.Map): void {
    group.clearLayers();
    for (const marker of placeLabels(map, labels, language, captions)) group.addLayer(marker);
  }
  group.getEvents = () => ({ moveend: ({ target }) => redraw(target) });
  group.beforeAdd = (map) => {
    redraw(map);
    return group;
  };
  return group;
}
