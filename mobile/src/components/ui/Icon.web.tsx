/** The same font as on a phone. The library's component would draw each icon twice as it loads. */
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import type { ReactElement } from "react";
import { useColors } from "@/theme";
import type { IconProps } from "./Icon";
import "./icon.css";

export function Icon({ name, size = 20, color = "foreground" }: IconProps): ReactElement {
  return (
    <span aria-hidden className="ionicon" style={{ fontSize: size, color: useColors()[color] }}>
      {String.fromCodePoint(glyphs[name])}
    </span>
  );
}
