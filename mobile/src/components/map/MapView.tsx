import type { ReactElement } from "react";
import { View } from "react-native";
import { cn } from "@/components/ui";
import type { MapProps } from "./map.types";
import { MapSurface } from "./MapSurface";

/** The app's one map. It has no size of its own, so give it one in `className`. */
export function MapView({ className, ...map }: MapProps & { className?: string }): ReactElement {
  return (
    <View className={cn("overflow-hidden bg-map-land", className)}>
      <MapSurface {...map} />
    </View>
  );
}
