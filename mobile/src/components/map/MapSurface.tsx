import type { ReactElement } from "react";
import { Platform } from "react-native";
import { HAS_GOOGLE_MAPS_KEY } from "@/services/config";
import { DrawnMap } from "./DrawnMap";
import type { MapProps } from "./map.types";
import { NativeMap } from "./NativeMap";

/** On Android the native map crashes without a Google key, and most phones in China can't run it. */
export function MapSurface(props: MapProps): ReactElement {
  const hasNativeMap = Platform.OS === "ios" || HAS_GOOGLE_MAPS_KEY;
  return hasNativeMap ? <NativeMap {...props} /> : <DrawnMap {...props} />;
}
