import { AccessibilityInfo } from "react-native";
import Toast from "react-native-root-toast";
import { PALETTES } from "@/theme";

/** Clear of the header, and of the main action, which is at the foot of a screen. */
const BELOW_THE_HEADER = 120;
let shown: ReturnType<typeof Toast.show> | undefined;

/** Says briefly what was saved or went wrong. A new one replaces the last. */
export function toast(message: string): void {
  if (shown) Toast.hide(shown);
  AccessibilityInfo.announceForAccessibility(message);
  shown = Toast.show(message, {
    position: BELOW_THE_HEADER,
    duration: Math.max(Toast.durations.SHORT, message.length * 80),
    backgroundColor: PALETTES.dark.colors.border,
    textColor: PALETTES.dark.colors.foreground,
    containerStyle: { borderRadius: 10, paddingHorizontal: 16 },
    opacity: 1,
    shadow: false,
  });
}
