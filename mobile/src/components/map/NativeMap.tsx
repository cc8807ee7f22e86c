import { distanceKm, type Point } from "@hotel-invest/common";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import Map, { Circle, Marker, type LatLng, type Region } from "react-native-maps";
import { cn, Text } from "@/components/ui";
import { useColors, useScheme } from "@/theme";
import { FOCUS_MARGIN, zoomOf } from "./geometry";
import type { MapDot, MapMarker, MapProps } from "./map.types";

const DOT_POINTS = { plain: 4, selected: 8, tappable: 18 };
const KM_PER_DEGREE = 111.2;

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const regionOf = ({ south, west, north, east }: MapProps["focus"]): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

function dotAt(dots: MapDot[], point: Point, reachKm: number): MapDot | undefined {
  return dots
    .map((dot) => ({ dot, km: distanceKm(dot, point) }))
    .filter(({ km }) => km <= reachKm)
    .sort((a, b) => a.km - b.km)[0]?.dot;
}

function MarkerFace({ marker, selected }: { marker: MapMarker; selected: boolean }): ReactElement {
  const isFilled = selected || marker.shape === "count";
  return (
    <View className="min-h-11 min-w-11 items-center justify-center">
      <View
        className={cn(
          "items-center justify-center rounded-full border border-primary px-2.5",
          marker.shape === "count" ? "h-10 min-w-10" : "h-7",
          isFilled ? "bg-primary" : "bg-card",
        )}
      >
        <Text variant="caption" tone={isFilled ? "onPrimary" : "default"} className="font-semibold">
          {marker.text}
        </Text>
      </View>
    </View>
  );
}

/** Apple's and Google's maps of the mainland are both in GCJ-02, so positions pass as they are. */
export function NativeMap(props: MapProps): ReactElement {
  const { label, focus, pin, radiusKm, dots = [], markers = [], selectedId, still, inset } = props;
  const colors = useColors();
  const map = useRef<Map>(null);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [region, setRegion] = useState(() => regionOf(focus));
  const [ready, setReady] = useState(false);
  const kmPerPoint = (region.latitudeDelta * KM_PER_DEGREE) / size.height;

  const { south, west, north, east, visit } = focus;
  useEffect(() => {
    if (ready) map.current?.animateToRegion(regionOf({ south, west, north, east }));
  }, [ready, south, west, north, east, visit]);

  function settle(next: Region): void {
    setRegion(next);
    const { latitude, longitude, latitudeDelta, longitudeDelta } = next;
    props.onViewport?.({
      zoom: zoomOf(longitudeDelta, size.width),
      bounds: {
        south: latitude - latitudeDelta / 2,
        north: latitude + latitudeDelta / 2,
        west: longitude - longitudeDelta / 2,
        east: longitude + longitudeDelta / 2,
      },
    });
  }

  function press({ latitude: lat, longitude: lng }: LatLng): void {
    const dot = props.onPressItem && dotAt(dots, { lat, lng }, DOT_POINTS.tappable * kmPerPoint);
    if (dot) props.onPressItem?.(dot.id);
    else props.onPressMap?.({ lat, lng });
  }

  return (
    <Map
      ref={map}
      accessibilityLabel={label}
      style={{ flex: 1 }}
      initialRegion={regionOf(focus)}
      userInterfaceStyle={useScheme()}
      mapPadding={{
        top: inset?.top ?? 0,
        bottom: inset?.bottom ?? 0,
        left: FOCUS_MARGIN,
        right: FOCUS_MARGIN,
      }}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsScale
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={settle}
      onPress={({ nativeEvent }) =>
        nativeEvent.action !== "marker-press" && press(nativeEvent.coordinate)
      }
    >
      {pin && radiusKm ? (
        <Circle
          center={toLatLng(pin)}
          radius={radiusKm * 1000}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={colors.primary.replace("rgb", "rgba").replace(")", ", 0.1)")}
        />
      ) : null}
      {/* Overlays rather than markers, each of which would be a view of its own. */}
      {dots.map((dot) => (
        <Circle
          key={dot.id}
          center={toLatLng(dot)}
          radius={DOT_POINTS[dot.id === selectedId ? "selected" : "plain"] * kmPerPoint * 1000}
          strokeColor={colors.card}
          fillColor={colors[dot.color]}
        />
      ))}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker)}
          anchor={{ x: 0.5, y: 0.5 }}
          stopPropagation
          onPress={() => props.onPressItem?.(marker.id)}
        >
          <MarkerFace marker={marker} selected={marker.id === selectedId} />
        </Marker>
      ))}
      {pin ? (
        <Marker testID="map-pin" coordinate={toLatLng(pin)} pinColor={colors.primary} />
      ) : null}
    </Map>
  );
}
