/** Ties a Leaflet map, its view and its layers to React's lifecycle. */
import L from "leaflet";
import { useEffect, useRef, useState, type RefObject } from "react";
import { FOCUS_MARGIN, MAX_ZOOM } from "../geometry";
import type { MapProps, Viewport } from "../map.types";

/** From the bottom up, all below Leaflet's own pane for dots. */
const PANES = { ground: 210, grid: 220, shades: 250, circle: 300, labels: 350 };
/** Leaflet throws if a map is removed while a redraw or a zoom is under way. */
const SETTLING_MS = 400;

function createMap(element: HTMLElement, still: boolean, crs: L.CRS): L.Map {
  const map = L.map(element, {
    crs,
    minZoom: 3,
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.1,
    wheelPxPerZoomLevel: 30,
    maxBounds: L.latLngBounds([-60, 0], [80, 180]),
    // The tolerance makes a small dot as easy to tap as a large one.
    renderer: L.canvas({ tolerance: 10 }),
    zoomControl: false,
    attributionControl: false,
    trackResize: false,
    dragging: !still,
    touchZoom: !still,
    scrollWheelZoom: !still,
    doubleClickZoom: !still,
    boxZoom: false,
    keyboard: !still,
  });
  for (const [name, zIndex] of Object.entries(PANES)) {
    map.createPane(name).style.zIndex = String(zIndex);
  }
  L.control.scale({ imperial: false }).addTo(map);
  L.control
    .attribution({ prefix: false, position: "bottomleft" })
    .addAttribution("© GeoNames")
    .addTo(map);
  return map;
}

export function viewportOf(map: L.Map): Viewport {
  const view = map.getBounds();
  const bounds = {
    south: view.getSouth(),
    west: Math.max(-180, view.getWest()),
    north: view.getNorth(),
    east: Math.min(180, view.getEast()),
  };
  return { bounds, zoom: map.getZoom() };
}

/** Undefined until `frame` has a size. */
export function useLeaflet(
  frame: RefObject<HTMLElement | null>,
  still: boolean,
  crs: L.CRS,
): L.Map | undefined {
  const [map, setMap] = useState<L.Map>();
  useEffect(() => {
    if (!frame.current) return;
    const element = L.DomUtil.create("div", "", frame.current);
    let created: L.Map | undefined;
    const observer = new ResizeObserver(() => {
      // A screen that is covered by another has no size, and must keep its view.
      if (element.clientWidth === 0 || element.clientHeight === 0) return;
      if (created) created.invalidateSize();
      else setMap((created = createMap(element, still, crs)));
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      element.remove();
      created?.off("moveend");
      setTimeout(() => created?.remove(), SETTLING_MS);
    };
  }, [frame, still, crs]);
  return map;
}

/** Shows `focus`, and keeps it in view as the map's room changes, until the user moves the map. */
export function useFocus(
  map: L.Map | undefined,
  focus: MapProps["focus"],
  inset: MapProps["inset"],
): void {
  const { south, west, north, east, visit } = focus;
  const { top = 0, bottom = 0 } = inset ?? {};
  const isHeld = useRef(true);
  useEffect(() => {
    isHeld.current = true;
  }, [map, south, west, north, east, visit]);
  useEffect(() => {
    if (!map) return;
    const release = (): void => void (isHeld.current = false);
    const fit = (): void => {
      if (!isHeld.current) return;
      map.fitBounds(L.latLngBounds([south, west], [north, east]), {
        paddingTopLeft: [FOCUS_MARGIN, top + FOCUS_MARGIN],
        paddingBottomRight: [FOCUS_MARGIN, bottom + FOCUS_MARGIN],
        animate: false,
      });
      isHeld.current = true;
    };
    const handlers = { dragstart: release, zoomstart: release, resize: fit };
    fit();
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map, south, west, north, east, visit, top, bottom]);
}
