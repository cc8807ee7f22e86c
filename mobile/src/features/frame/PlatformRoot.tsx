import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { Appearance } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useAppSelector } from "@/redux/hooks";

export function PlatformRoot({ children }: PropsWithChildren): ReactElement {
  const appearance = useAppSelector((state) => state.settings.appearance);
  // The keyboard, pickers and alerts follow the app's choice too.
  useEffect(() => {
    Appearance.setColorScheme(appearance === "system" ? "unspecified" : appearance);
  }, [appearance]);
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>{children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
