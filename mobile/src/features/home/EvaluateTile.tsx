import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Icon, Text, Touchable } from "@/components/ui";
import { useStrings } from "@/i18n";
import { ROUTES } from "@/services/routes";
import { useColors } from "@/theme";
import { homeStrings } from "./home.strings";

const SIZE = 200;
const RING_RADII = [38, 58, 78, 98];
const HOTEL_DOTS = [
  [62, 66],
  [128, 58],
  [140, 124],
  [82, 146],
  [52, 112],
  [108, 36],
  [118, 166],
];

/** The four radii around a pin, with hotels among them. */
function RadiusArt(): ReactElement {
  const ink = useColors()["primary-foreground"];
  return (
    <View aria-hidden className="absolute -right-14 bottom-0 top-0 items-center justify-center">
      <View>
        <Svg width={SIZE} height={SIZE}>
          {RING_RADII.map((r) => (
            <Circle
              key={r}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={r}
              fill={ink}
              fillOpacity={0.05}
              stroke={ink}
              strokeOpacity={0.25}
            />
          ))}
          {HOTEL_DOTS.map(([cx, cy]) => (
            <Circle key={cx} cx={cx} cy={cy} r={3.5} fill={ink} fillOpacity={0.7} />
          ))}
        </Svg>
      </View>
      <View className="absolute">
        <Icon name="location" size={36} color="primary-foreground" />
      </View>
    </View>
  );
}

export function EvaluateTile(): ReactElement {
  const strings = useStrings(homeStrings);
  return (
    <Touchable
      className="overflow-hidden rounded-lg bg-primary"
      onPress={() => router.navigate(ROUTES.evaluate)}
    >
      <RadiusArt />
      <View className="items-start gap-1.5 p-4 pr-36">
        <Text variant="title" tone="onPrimary">
          {strings.evaluate}
        </Text>
        <Text variant="label" tone="onPrimary" className="font-normal">
          {strings.evaluatePitch}
        </Text>
        <View className="mt-2 flex-row items-center gap-1 rounded-full bg-primary-foreground py-2 pl-4 pr-3">
          <Text variant="label" tone="primary" className="shrink font-semibold">
            {strings.evaluateAction}
          </Text>
          <Icon name="arrow-forward" size={16} color="primary" />
        </View>
      </View>
    </Touchable>
  );
}
