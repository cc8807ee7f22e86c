"use dom";

import "leaflet/dist/leaflet.css";
import "./map.css";
import type { Language } from "@hotel-invest/common";
import type { TileSettings } from "@hotel-invest/common/geo";
import type { DOMProps } from "expo/dom";
import type { LeafletEvent, LeafletMouseEvent } from "leaflet";
import { useEffect, useEffectEvent, useRef, type CSSProperties, type ReactElement } from "react";
import type { Colors } from "@/theme";
import type { MapSheet } from "../map.api";
import type { MapProps, PlacedCaption } from "../map.types";
import { groundLayer } from "./ground";
import { labelLayer } from "./labels";
import { captionLayer, dotLayer, markerLayer, pinLayer, shadeLayer } from "./overlays";
import { creditLayer, PROJECTIONS, tileLayer } from "./tiles";
import { useLayer } from "./useLayer";
import { useFocus, useLeaflet, viewportOf } from "./useLeaflet";

/** All of it is JSON or a function, because on a phone it crosses into a web view. */
interface LeafletMapProps extends MapProps {
  sheet: MapSheet | undefined;
  tiles: TileSettings | undefined;
  captions: PlacedCaption[];
  colors: Colors;
  language: Language;
  dom?: DOMProps;
}

export default function LeafletMap(props: LeafletMapProps): ReactElement {
  const { tiles, colors, language, captions, selectedId, inset } = props;
  const frame = useRef<HTMLDivElement>(null);
  const map = useLeaflet(frame, props.still === true, PROJECTIONS[tiles?.tileDatum ?? "gcj02"]);

  const reportView = useEffectEvent(() => map && props.onViewport?.(viewportOf(map)));
  const reportPress = useEffectEvent(({ latlng }: LeafletMouseEvent) =>
    props.onPressMap?.({ lat: latlng.lat, lng: latlng.wrap().lng }),
  );
  const reportItem = useEffectEvent(
    ({ id }: LeafletEvent & { id?: string }) => id && props.onPressItem?.(id),
  );
  useEffect(() => {
    map?.on("moveend", () => reportView());
    map?.on("click", (event) => reportPress(event));
    map?.on("itempress", (event) => reportItem(event));
  }, [map]);
  useFocus(map, props.focus, inset);

  const sheet = tiles?.tileUrl ? undefined : props.sheet;
  useLayer(map, tileLayer, tiles?.tileUrl, 1);
  useLayer(map, tileLayer, tiles?.labelTileUrl, 2);
  useLayer(map, creditLayer, tiles?.tileAttribution);
  useLayer(map, groundLayer, sheet, colors);
  useLayer(map, shadeLayer, props.shades, colors);
  useLayer(map, labelLayer, sheet?.labels, language, captions);
  useLayer(map, pinLayer, props.pin, props.radiusKm, colors);
  useLayer(map, dotLayer, props.dots, selectedId, colors);
  useLayer(map, captionLayer, captions, colors);
  useLayer(map, markerLayer, props.markers, selectedId);

  const variables = {
    ...Object.fromEntries(Object.entries(colors).map(([name, color]) => [`--ink-${name}`, color])),
    "--inset-bottom": `${inset?.bottom ?? 0}px`,
  } as CSSProperties;
  return (
    <div
      ref={frame}
      role="group"
      aria-label={props.label}
      data-testid="map"
      className="map-frame"
      style={variables}
    />
  );
}
