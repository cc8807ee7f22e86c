import { distanceKm, KM_PER_DEGREE, within, type Point } from "@hotel-invest/common";
import { memo, useEffect, useRef, useState, type ReactElement } from "react";
import { View } from "react-native";
import Map, {
  Circle,
  Marker,
  Polygon,
  Polyline,
  type LatLng,
  type Region,
} from "react-native-maps";
import { cn, Text } from "@/components/ui";
import { useColors, useScheme } from "@/theme";
import { CAPTION_HEIGHT, placeCaptions } from "./captions";
import { FOCUS_MARGIN, SHADE_OPACITY, zoomOf } from "./geometry";
import type { MapDot, MapMarker, MapProps, MapShade, PlacedCaption, Viewport } from "./map.types";

const DOT_POINTS = { plain: 4, selected: 8, tappable: 18 };
/** Each dot is a native view. Zooming in shows those that were left out. */
const MOST_DOTS = 200;

const translucent = (color: string, opacity: number): string =>
  color.replace("rgb", "rgba").replace(")", `, ${opacity})`);

const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });

const regionOf = ({ south, west, north, east }: MapProps["focus"]): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: north - south,
  longitudeDelta: east - west,
});

function viewportOf(region: Region, width: number): Viewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    zoom: zoomOf(longitudeDelta, width),
    bounds: {
      south: latitude - latitudeDelta / 2,
      north: latitude + latitudeDelta / 2,
      west: longitude - longitudeDelta / 2,
      east: longitude + longitudeDelta / 2,
    },
  };
}

function dotAt(dots: MapDot[], point: Point, reachKm: number): MapDot | undefined {
  return dots
    .map((dot) => ({ dot, km: distanceKm(dot, point) }))
    .filter(({ km }) => km <= reachKm)
    .sort((a, b) => a.km - b.km)[0]?.dot;
}

const MARKER_SHAPES = {
  count: "h-10 min-w-10",
  rank: "h-7 w-7 border-2 border-foreground px-0",
  label: "h-7",
};

function MarkerFace({ marker, selected }: { marker: MapMarker; selected: boolean }): ReactElement {
  const isFilled = selected || marker.shape === "count";
  return (
    <View className="min-h-11 min-w-11 items-center justify-center">
      <View
        className={cn(
          "items-center justify-center rounded-full border border-primary px-2.5",
          MARKER_SHAPES[marker.shape],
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

function CaptionFace({ text, width }: PlacedCaption): ReactElement {
  return (
    <View
      className="items-center justify-center rounded border border-map-line bg-card"
      style={{ width, height: CAPTION_HEIGHT }}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        className="text-[11px] font-medium leading-[16px]"
      >
        {text}
      </Text>
    </View>
  );
}

const Shade = memo(function Shade({ color, outlines }: MapShade): ReactElement[] {
  const fillColor = translucent(useColors()[color], SHADE_OPACITY);
  return outlines.map((outline, index) => (
    <Polygon
      key={index}
      coordinates={outline.map(([latitude, longitude]) => ({ latitude, longitude }))}
      fillColor={fillColor}
      strokeColor="transparent"
    />
  ));
});

/** Apple's and Google's maps of the mainland are both in GCJ-02, so positions pass as they are. */
export function NativeMap(props: MapProps): ReactElement {
  const { label, focus, pin, radiusKm, markers = [], selectedId, still, inset } = props;
  const colors = useColors();
  const map = useRef<Map>(null);
  const [size, setSize] = useState({ width: 1, height: 1 });
  const [region, setRegion] = useState(() => regionOf(focus));
  const [ready, setReady] = useState(false);
  const kmPerPoint = (region.latitudeDelta * KM_PER_DEGREE) / size.height;
  const viewport = viewportOf(region, size.width);
  const captions = placeCaptions(props.captions ?? [], viewport, props);
  const named = new Set([selectedId, ...captions.map(({ id }) => id)]);
  const dots = (props.dots ?? [])
    .filter((dot) => within(viewport.bounds, dot))
    .filter(({ id }, rank) => rank < MOST_DOTS || named.has(id));

  const { south, west, north, east, visit } = focus;
  useEffect(() => {
    if (ready) map.current?.animateToRegion(regionOf({ south, west, north, east }));
  }, [ready, south, west, north, east, visit]);

  function settle(next: Region): void {
    setRegion(next);
    props.onViewport?.(viewportOf(next, size.width));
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
      {props.shades?.map((shade) => (
        <Shade key={shade.color} {...shade} />
      ))}
      {pin && radiusKm ? (
        <Circle
          center={toLatLng(pin)}
          radius={radiusKm * 1000}
          strokeWidth={2}
          strokeColor={colors.primary}
          fillColor={translucent(colors.primary, 0.1)}
        />
      ) : null}
      {dots.map((dot) => (
        <Circle
          key={dot.id}
          center={toLatLng(dot)}
          radius={DOT_POINTS[dot.id === selectedId ? "selected" : "plain"] * kmPerPoint * 1000}
          strokeColor={colors.card}
          fillColor={colors[dot.color]}
        />
      ))}
      {captions.map((caption) => (
        <Polyline
          key={caption.id}
          coordinates={[caption, caption.centre].map(toLatLng)}
          strokeColor={colors.foreground}
        />
      ))}
      {captions.map((caption) => (
        <Marker
          key={caption.id}
          coordinate={toLatLng(caption.centre)}
          anchor={{ x: 0.5, y: 0.5 }}
          stopPropagation
          onPress={() => props.onPressItem?.(caption.id)}
        >
          <CaptionFace {...caption} />
        </Marker>
      ))}
      {markers.map((marker, rank) => (
        <Marker
          key={marker.id}
          zIndex={marker.id === selectedId ? markers.length + 1 : markers.length - rank}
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
