import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui";
import { useColors } from "@/theme";

/** A line along the foot of a photo, on a shade that keeps it readable. */
export function PhotoCaption({ start, end }: { start: string; end?: string }): ReactElement {
  const { scrim } = useColors();
  return (
    <View className="pointer-events-none absolute inset-x-0 bottom-0 flex-row justify-between px-2.5 pb-1.5 pt-6">
      <LinearGradient
        colors={["transparent", scrim]}
        locations={[0, 0.7]}
        style={[StyleSheet.absoluteFill, { opacity: 0.65 }]}
      />
      {[start, end].map((text, side) => (
        <Text key={side} variant="caption" className="font-semibold text-scrim-foreground">
          {text}
        </Text>
      ))}
    </View>
  );
}
