import type { ReactElement } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import type { SheetPanelProps } from "./sheet.types";

// On Android a modal is a window of its own, outside the app's gesture root.
export { GestureHandlerRootView as SheetRoot } from "react-native-gesture-handler";

const FAR_ENOUGH = 120;
/** A flick counts as the distance that it would cover in this many seconds. */
const COAST = 0.15;

/** Follows a finger that drags its header down, and closes if let go far enough. */
export function SheetPanel({ header, onClose, children, ...panel }: SheetPanelProps): ReactElement {
  const drop = useSharedValue(0);
  const drag = Gesture.Pan()
    .withTestId("sheet-drag")
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, finished) => {
      if (finished && translationY + velocityY * COAST > FAR_ENOUGH) onClose();
      drop.set(withTiming(0));
    });
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return (
    <Animated.View
      pointerEvents="box-none"
      style={[{ flex: 1, justifyContent: "flex-end" }, dropped]}
    >
      <View {...panel}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View className="mt-2 h-1 w-9 self-center rounded-full bg-border" />
            {header}
          </View>
        </GestureDetector>
        {children}
      </View>
    </Animated.View>
  );
}
