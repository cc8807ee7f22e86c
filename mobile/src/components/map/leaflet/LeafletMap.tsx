"use dom";

import "leaflet/dist/leaflet.css";
import "./map.css";
import type { Language } from "@hotel-invest/common";
import type { DOMProps } from "expo/dom";
import type { LeafletEvent, LeafletMouseEvent } from "leaflet";
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  type CSSProperties,
  type ReactElement,
} from "react";
import type { Colors } from "@/theme";
import type { MapSheet } from "../map.api";
import type { MapProps } from "../map.types";
import { groundLayer, tileLayer } from "./ground";
import { labelLayer } from "./labels";
import { dotLayer, markerLayer, pinLayer } from "./overlays";
import { useFocus, useLayer, useLeaflet, viewportOf } from "./useLeaflet";

/** All of it is JSON or a function, because on a phone it crosses into a web view. */
interface LeafletMapProps extends MapProps {
  sheet: MapSheet | undefined;
  tileUrl: string | null | undefined;
  colors: Colors;
  language: Language;
  dom?: DOMProps;
}

export default function LeafletMap(props: LeafletMapProps): ReactElement {
  const { sheet, tileUrl, colors, language, dots, markers, selectedId, radiusKm, inset } = props;
  const { lat, lng } = props.pin ?? {};
  const frame = useRef<HTMLDivElement>(null);
  const map = useLeaflet(frame, props.still === true);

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

  // Apart from the ground, or each new sheet would blank the tiles and fetch them again.
  useLayer(
    map,
    useCallback(() => (tileUrl ? tileLayer(tileUrl) : undefined), [tileUrl]),
  );
  useLayer(
    map,
    useCallback(
      () => (sheet && !tileUrl ? groundLayer(sheet, colors) : undefined),
      [tileUrl, sheet, colors],
    ),
  );
  useLayer(
    map,
    useCallback(
      () => (sheet && !tileUrl ? labelLayer(sheet.labels, language) : undefined),
      [tileUrl, sheet, language],
    ),
  );
  useLayer(
    map,
    useCallback(
      () => (lat == null || lng == null ? undefined : pinLayer({ lat, lng }, radiusKm, colors)),
      [lat, lng, radiusKm, colors],
    ),
  );
  useLayer(
    map,
    useCallback(() => dots && dotLayer(dots, selectedId, colors), [dots, selectedId, colors]),
  );
  useLayer(
    map,
    useCallback(() => markers && markerLayer(markers, selectedId), [markers, selectedId]),
  );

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
