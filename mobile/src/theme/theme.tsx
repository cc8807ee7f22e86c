import type { Colors, Scheme } from "@hotel-invest/common/theme";
import type { ReactElement } from "react";
import { useColorScheme, View, type ViewProps } from "react-native";
import { useAppSelector } from "@/redux/hooks";
import { PALETTES } from "./palettes";

export function useScheme(): Scheme {
  const device = useColorScheme() === "dark" ? "dark" : "light";
  const chosen = useAppSelector((state) => state.settings.appearance);
  return chosen === "system" ? device : chosen;
}

/** For what takes a colour rather than a class: icons, SVG, maps. */
export const useColors = (): Colors => PALETTES[useScheme()].colors;

/** Gives the colour classes their values. A modal needs its own, as on the web it leaves the tree. */
export function ThemeRoot(props: Omit<ViewProps, "style">): ReactElement {
  return <View className="flex-1" {...props} style={PALETTES[useScheme()].variables} />;
}
